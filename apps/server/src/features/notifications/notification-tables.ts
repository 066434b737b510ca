import type { ApplicationStatus } from '@fach/domain/applications/application-status';
import type { NotificationData, NotificationType } from '@fach/domain/notifications/notification-data';
import type { Generated, GeneratedAlways } from 'kysely';
import type { Timestamp } from '../../database/column-types.ts';

export interface NotificationTables {
  /** Holds no text. Names and titles are joined when a row is read, so they disappear with their account. */
  notifications: {
    userId: string;
    createdAt: Timestamp;
    id: Generated<string>;
    type: GeneratedAlways<NotificationType>;
    data: NotificationData;
    /** The application's status at `createdAt`. */
    applicationStatus: ApplicationStatus | null;
    /** The qualification's or document's expiry date at `createdAt`. */
    validUntil: string | null;
    readAt: Timestamp | null;
    /** Whether the row is unread and no email digest has handled it yet. */
    isEmailPending: boolean;
  };
  /** A user without a row has the defaults. */
  notificationSettings: {
    userId: string;
    disabledTypes: Generated<NotificationType[]>;
    emailDigestEnabled: Generated<boolean>;
    lastDigestAt: Timestamp | null;
  };
  pushTokens: {
    id: GeneratedAlways<string>;
    token: string;
    platform: 'ios' | 'android';
    userId: string;
    sessionId: string;
    updatedAt: Timestamp;
  };
}
