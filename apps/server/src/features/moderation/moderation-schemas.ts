import { reportReasonSchema } from '@fach/domain/reports/report-reasons';
import { createTextSchema } from '@fach/domain/text/text-schemas';
import { z } from 'zod';

const MAX_REASON_LENGTH = 2000;

export type ModerationActionType =
  | 'remove_offer'
  | 'suspend_account'
  | 'restore_account'
  | 'dismiss_report'
  | 'approve_verification'
  | 'reject_verification';

export const decisionSchema = z.object({ reason: createTextSchema(1, MAX_REASON_LENGTH) });
export type Decision = z.infer<typeof decisionSchema> & { operatorEmail: string };

/** Article 17 of the Digital Services Act requires a restriction to name its contractual or legal ground. */
const violationSchema = z.object({
  category: reportReasonSchema,
  ground: z.enum(['terms', 'law']),
  /** The clause of the terms, or the statute. */
  provision: createTextSchema(),
});
export type Violation = z.infer<typeof violationSchema>;

/** A removal or a suspension. */
export const restrictionSchema = decisionSchema.extend(violationSchema.shape);
export type Restriction = Decision & Violation;

export const approvalSchema = decisionSchema.extend({ verificationMethod: z.enum(['phone', 'email', 'letter']) });
export type Approval = Decision & z.infer<typeof approvalSchema>;
export type VerificationMethod = Approval['verificationMethod'];
