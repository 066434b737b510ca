import type { Locale } from '@fach/domain/locales/locales';

interface EmailDigestTexts {
  subject: string;
  omittedCount: string;
  openApp: string;
  unsubscribe: string;
  unsubscribeExplanation: string;
  unsubscribed: string;
}

export const EMAIL_DIGEST_TEXTS: Record<Locale, EmailDigestTexts> = {
  pl: {
    subject: 'Nieprzeczytane powiadomienia w Fach',
    omittedCount: 'Pozostałe powiadomienia',
    openApp: 'Otwórz aplikację Fach, aby zobaczyć szczegóły i odpowiedzieć.',
    unsubscribe: 'Wyłącz te e-maile',
    unsubscribeExplanation:
      'Powiadomienia nadal zobaczysz w aplikacji. E-maile możesz włączyć ponownie w jej ustawieniach.',
    unsubscribed: 'E-maile z powiadomieniami są wyłączone',
  },
  de: {
    subject: 'Ungelesene Mitteilungen in Fach',
    omittedCount: 'Weitere Mitteilungen',
    openApp: 'Öffnen Sie die Fach-App, um die Details zu sehen und zu antworten.',
    unsubscribe: 'Diese E-Mails abbestellen',
    unsubscribeExplanation:
      'Mitteilungen sehen Sie weiterhin in der App. In den Einstellungen der App können Sie die E-Mails wieder einschalten.',
    unsubscribed: 'E-Mails zu Mitteilungen sind abbestellt',
  },
  en: {
    subject: 'Unread notifications in Fach',
    omittedCount: 'More notifications',
    openApp: 'Open the Fach app to see the details and reply.',
    unsubscribe: 'Turn off these emails',
    unsubscribeExplanation:
      'You will still see notifications in the app. You can turn the emails back on in its settings.',
    unsubscribed: 'Notification emails are turned off',
  },
};
