import { z } from 'zod';
import { idSchema } from '../ids/id-schemas.ts';

/** What a notification is about. It holds ids and codes only, never text that a user wrote. */
export const notificationDataSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('application_status'), applicationId: idSchema }),
  z.object({ type: z.literal('job_alert'), offerId: idSchema, jobAlertId: idSchema }),
  z.object({ type: z.literal('message'), applicationId: idSchema }),
  z.object({ type: z.literal('invitation'), invitationId: idSchema, offerId: idSchema }),
  z.object({ type: z.literal('invitation_declined'), invitationId: idSchema, offerId: idSchema }),
  z.object({ type: z.literal('offer_closed'), applicationId: idSchema }),
  z.object({ type: z.literal('offer_expiring'), offerId: idSchema }),
  z.object({ type: z.literal('applications_waiting'), offerId: idSchema }),
  z.object({ type: z.literal('qualification_expiring'), code: z.string().regex(/^\w+$/) }),
  z.object({ type: z.literal('document_expiring'), documentId: idSchema }),
]);
export type NotificationData = z.infer<typeof notificationDataSchema>;
export type NotificationType = NotificationData['type'];

export const notificationTypeSchema = z.enum(notificationDataSchema.options.map((option) => option.shape.type.value));
