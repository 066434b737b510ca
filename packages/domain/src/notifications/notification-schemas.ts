import { z } from 'zod';
import type { Role } from '../accounts/account-schemas.ts';
import { timestampSchema } from '../dates/dates.ts';
import { idSchema } from '../ids/id-schemas.ts';
import { localeSchema } from '../locales/locales.ts';
import { pageQuerySchema } from '../pagination/page-schemas.ts';
import { createTextSchema } from '../text/text-schemas.ts';
import { notificationDataSchema, type NotificationType, notificationTypeSchema } from './notification-data.ts';

/** An unread notification goes into an email digest after this time. */
export const EMAIL_DIGEST_DELAY_MINUTES = 15;

/** The Android notification channel that the app creates and the server addresses. */
export const ANDROID_CHANNEL_ID = 'default';

const MAX_PUSH_TOKEN_LENGTH = 255;

export const NOTIFICATION_TYPES_BY_ROLE: Record<Role, NotificationType[]> = {
  tradesperson: [
    'application_status',
    'message',
    'invitation',
    'job_alert',
    'offer_closed',
    'qualification_expiring',
    'document_expiring',
  ],
  company: ['application_status', 'message', 'invitation_declined', 'applications_waiting', 'offer_expiring'],
};

/** `locale` defaults to the account's. */
export const notificationQuerySchema = pageQuerySchema.extend({ locale: localeSchema.optional() });
export type NotificationQuery = z.infer<typeof notificationQuerySchema>;

export const notificationSchema = z.object({
  id: idSchema,
  type: notificationTypeSchema,
  data: notificationDataSchema,
  title: z.string(),
  body: z.string(),
  readAt: timestampSchema.nullable(),
  createdAt: timestampSchema,
});
export type Notification = z.infer<typeof notificationSchema>;

export const unreadCountSchema = z.object({ unreadCount: z.number() });
export type UnreadCount = z.infer<typeof unreadCountSchema>;

/** Selects the notifications with this `data`, or all of them. */
export const notificationSelectionSchema = z.object({ data: notificationDataSchema.optional() });
export type NotificationSelection = z.infer<typeof notificationSelectionSchema>;

export const notificationSettingsSchema = z.object({
  /** These types reach the inbox only, with no push and no email. */
  disabledTypes: z.array(notificationTypeSchema).max(notificationTypeSchema.options.length),
  emailDigestEnabled: z.boolean(),
});
export type NotificationSettings = z.infer<typeof notificationSettingsSchema>;

export const pushTokenInputSchema = z.object({
  token: createTextSchema(1, MAX_PUSH_TOKEN_LENGTH),
  platform: z.enum(['ios', 'android']),
});
export type PushTokenInput = z.infer<typeof pushTokenInputSchema>;
