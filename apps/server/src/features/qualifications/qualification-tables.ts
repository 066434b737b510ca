import type { NotificationData } from '@fach/domain/notifications/notification-data';

export interface QualificationTables {
  qualifications: {
    userId: string;
    code: string;
    validUntil: string | null;
    scopeText: string | null;
    documentId: string | null;
  };
  /** The reminders already sent. A renewal changes `validUntil`, so its reminders are new rows. */
  expiryReminders: {
    userId: string;
    data: NotificationData;
    validUntil: string;
    noticeDayCount: number;
  };
}
