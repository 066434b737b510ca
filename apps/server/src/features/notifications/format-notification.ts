import type { ApplicationStatus } from '@fach/domain/applications/application-status';
import { formatDate } from '@fach/domain/dates/date-formats';
import type { Locale } from '@fach/domain/locales/locales';
import type { Notification } from '@fach/domain/notifications/notification-schemas';
import type { OfferStatus } from '@fach/domain/offers/offer-schemas';
import { getQualificationLabel } from '@fach/domain/qualifications/qualification-catalogue';
import { NOTIFICATION_TEXTS } from './notification-texts.ts';

type NotificationText = Pick<Notification, 'title' | 'body'>;

export interface NotificationDetails extends Omit<Notification, keyof NotificationText> {
  applicationStatus: ApplicationStatus | null;
  validUntil: string | null;
  offerTitle: string | null;
  offerCity: string | null;
  offerStatus: OfferStatus | null;
  documentTitle: string | null;
  otherPartyName: string | null;
}

function listBodyParts(notification: NotificationDetails, locale: Locale): (string | null)[] {
  const { data, validUntil, offerTitle, offerCity, documentTitle, otherPartyName } = notification;
  const validity = validUntil && `${NOTIFICATION_TEXTS[locale].validUntil} ${formatDate(validUntil, locale)}`;
  switch (data.type) {
    case 'qualification_expiring':
      return [getQualificationLabel(data.code, locale), validity];
    case 'document_expiring':
      return documentTitle ? [documentTitle, validity] : [];
    case 'job_alert':
      return [offerTitle, otherPartyName, offerCity];
    default:
      return [otherPartyName, offerTitle];
  }
}

/** The inbox, the push and the email digest show the same text. It never quotes a message. */
export function formatNotification(notification: NotificationDetails, locale: Locale): NotificationText {
  const { type, applicationStatus } = notification;
  const { titles, unavailable } = NOTIFICATION_TEXTS[locale];
  const bodyParts = listBodyParts(notification, locale).filter(Boolean);
  return {
    title: titles[type === 'application_status' && applicationStatus ? applicationStatus : type],
    body: bodyParts.length > 0 ? bodyParts.join(' · ') : unavailable,
  };
}
