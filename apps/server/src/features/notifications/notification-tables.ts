import type { ApplicationStatus } from '@fach/domain/applications/application-status';
import type { NotificationData, NotificationType } from '@fach/domain/notifications/notification-data';
import type { PushTokenInput } from '@fach/domain/notifications/notification-schemas';
import type { Generated, GeneratedAlways } from 'kysely';
import type { Timestamp } from '../../database/column-types.ts';

/** One notification, to be pushed to one phone. */
export interface PushDelivery {
  notificationId: string;
  pushTokenId: string;
}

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
    platform: PushTokenInput['platform'];
    userId: string;
    sessionId: string;
    updatedAt: Timestamp;
  };
  /** The deliveries that are still to be sent. A job that runs again finds no row for a batch that succeeded. */
  pushBatches: {
    id: GeneratedAlways<string>;
    deliveries: PushDelivery[];
    attemptCount: Generated<number>;
  };
  /** The deliveries that the push service has accepted, until their receipts are read. */
  pushTickets: {
    id: GeneratedAlways<string>;
    receiptId: string;
    delivery: PushDelivery;
    attemptCount: number;
    createdAt: Timestamp;
  };
}
