import { z } from 'zod';
import { createNullableTextSchema } from '../text/text-schemas.ts';

export const verificationInputSchema = z.object({
  /** Required if the company's profile has no tax ID. */
  registerNumber: createNullableTextSchema().default(null),
});
export type VerificationInput = z.infer<typeof verificationInputSchema>;

export const verificationSchema = z.object({
  status: z.enum(['unverified', 'pending', 'rejected', 'verified']),
  registerNumber: z.string().nullable(),
  rejectionReason: z.string().nullable(),
});
export type Verification = z.infer<typeof verificationSchema>;
