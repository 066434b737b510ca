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

/** A removal or a suspension, which must name its contractual or legal ground (DSA Art. 17). */
export const restrictionSchema = decisionSchema.extend({
  ground: z.enum(['terms', 'law']),
  groundReference: createTextSchema(),
});
export type Restriction = Decision & z.infer<typeof restrictionSchema>;
export type Ground = Restriction['ground'];

export const approvalSchema = decisionSchema.extend({ verificationMethod: z.enum(['phone', 'email', 'letter']) });
export type Approval = Decision & z.infer<typeof approvalSchema>;
export type VerificationMethod = Approval['verificationMethod'];
