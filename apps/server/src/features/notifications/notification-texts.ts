import type { ApplicationStatus } from '@fach/domain/applications/application-status';
import type { Locale } from '@fach/domain/locales/locales';
import type { NotificationType } from '@fach/domain/notifications/notification-data';

interface NotificationTexts {
  titles: Record<NotificationType | ApplicationStatus, string>;
  validUntil: string;
  unavailable: string;
}

export const NOTIFICATION_TEXTS: Record<Locale, NotificationTexts> = {
  pl: {
    titles: {
      application_status: 'Zmiana statusu aplikacji',
      submitted: 'Nowa aplikacja',
      shortlisted: 'Jesteś na krótkiej liście',
      accepted: 'Twoja aplikacja została przyjęta',
      rejected: 'Twoja aplikacja została odrzucona',
      withdrawn: 'Aplikacja została wycofana',
      job_alert: 'Nowa oferta dla Ciebie',
      message: 'Nowa wiadomość',
      invitation: 'Firma zaprasza Cię do aplikowania',
      invitation_declined: 'Zaproszenie zostało odrzucone',
      offer_closed: 'Oferta została zamknięta',
      offer_expiring: 'Twoja oferta wkrótce wygaśnie',
      applications_waiting: 'Kandydaci czekają na odpowiedź',
      qualification_expiring: 'Uprawnienie wkrótce wygaśnie',
      document_expiring: 'Dokument wkrótce straci ważność',
    },
    validUntil: 'ważność do',
    unavailable: 'Szczegóły nie są już dostępne',
  },
  de: {
    titles: {
      application_status: 'Neuer Stand einer Bewerbung',
      submitted: 'Neue Bewerbung',
      shortlisted: 'Sie sind in der engeren Wahl',
      accepted: 'Sie haben eine Zusage',
      rejected: 'Absage auf Ihre Bewerbung',
      withdrawn: 'Bewerbung zurückgezogen',
      job_alert: 'Neues Angebot für Sie',
      message: 'Neue Nachricht',
      invitation: 'Einladung zur Bewerbung',
      invitation_declined: 'Einladung abgelehnt',
      offer_closed: 'Das Angebot wurde geschlossen',
      offer_expiring: 'Ihr Angebot läuft bald ab',
      applications_waiting: 'Bewerbungen warten auf Antwort',
      qualification_expiring: 'Ein Nachweis läuft bald ab',
      document_expiring: 'Ein Dokument läuft bald ab',
    },
    validUntil: 'gültig bis',
    unavailable: 'Die Details sind nicht mehr verfügbar',
  },
  en: {
    titles: {
      application_status: 'Application update',
      submitted: 'New application',
      shortlisted: 'You are on the shortlist',
      accepted: 'Your application was accepted',
      rejected: 'Your application was rejected',
      withdrawn: 'Application withdrawn',
      job_alert: 'New offer for you',
      message: 'New message',
      invitation: 'You are invited to apply',
      invitation_declined: 'Invitation declined',
      offer_closed: 'The offer has closed',
      offer_expiring: 'Your offer expires soon',
      applications_waiting: 'Applicants are waiting for an answer',
      qualification_expiring: 'A qualification expires soon',
      document_expiring: 'A document expires soon',
    },
    validUntil: 'valid until',
    unavailable: 'The details are no longer available',
  },
};
