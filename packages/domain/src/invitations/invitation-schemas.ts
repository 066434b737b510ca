import { z } from 'zod';
import { offerReferenceSchema } from '../applications/application-schemas.ts';
import { timestampSchema } from '../dates/dates.ts';
import { idSchema } from '../ids/id-schemas.ts';
import { pageQuerySchema } from '../pagination/page-schemas.ts';

export const newInvitationSchema = z.object({ id: idSchema.optional(), offerId: idSchema, candidateId: idSchema });
export type NewInvitation = z.infer<typeof newInvitationSchema>;

/** `expired` means that the offer closed before the candidate answered. Reopening the offer makes it `pending` again. */
const invitationStatusSchema = z.enum(['pending', 'applied', 'declined', 'expired']);
export type InvitationStatus = z.infer<typeof invitationStatusSchema>;

export const invitationQuerySchema = pageQuerySchema.extend({
  status: invitationStatusSchema.optional(),
  offerId: idSchema.optional(),
  candidateId: idSchema.optional(),
});
export type InvitationQuery = z.infer<typeof invitationQuerySchema>;

export const invitationSchema = z.object({
  id: idSchema,
  offerId: idSchema,
  candidateId: idSchema,
  status: invitationStatusSchema,
  createdAt: timestampSchema,
  offer: offerReferenceSchema,
  /** `null` for the tradesperson, and for a company that may no longer see the candidate. */
  candidateName: z.string().nullable(),
  applicationId: idSchema.nullable(),
});
export type Invitation = z.infer<typeof invitationSchema>;
