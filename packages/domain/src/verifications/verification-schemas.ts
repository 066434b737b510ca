import { z } from 'zod';
import { withErrorCode } from '../errors/field-errors.ts';
import { createNullableTextSchema } from '../text/text-schemas.ts';

export const verificationInputSchema = z.object({ registerNumber: createNullableTextSchema().default(null) });
export type VerificationInput = z.infer<typeof verificationInputSchema>;

/** An operator finds a company by the `taxId` of its profile or by its register number. */
export function hasCompanyIdentifier(taxId: string | null, { registerNumber }: VerificationInput): boolean {
  return taxId !== null || registerNumber !== null;
}

export function createVerificationInputSchema(taxId: string | null): typeof verificationInputSchema {
  return verificationInputSchema.refine(
    (input) => hasCompanyIdentifier(taxId, input),
    withErrorCode('required', 'registerNumber'),
  );
}

export const verificationSchema = z.object({
  status: z.enum(['unverified', 'pending', 'rejected', 'verified']),
  taxId: z.string().nullable(),
  registerNumber: z.string().nullable(),
  rejectionReason: z.string().nullable(),
});
export type Verification = z.infer<typeof verificationSchema>;
