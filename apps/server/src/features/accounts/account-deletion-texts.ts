import type { Locale } from '@fach/domain/locales/locales';

const en = {
  title: 'Delete your account',
  introduction:
    'You can delete your Fach account here, without the app. We will email you a code to confirm that the account is yours.',
  deletedHeading: 'What is deleted',
  deletedData:
    'Your email address, profile, documents, CVs, logo, cover notes, messages, notes, alerts, saved items and notifications. Your open applications are withdrawn, and your offers are closed.',
  retainedHeading: 'What remains',
  retainedData:
    'The other party to an application keeps its status history and the offer’s title and key facts, marked “Deleted account”. Reports and moderation decisions are kept for 2 years after the decision, without a link to your account.',
  sendCode: 'Send code',
  codeSent: 'We sent you a code. If you cannot find it, look in your spam folder.',
  confirmation: 'I understand that this cannot be undone.',
  deleteAccount: 'Delete for good',
  requestNewCode: 'Ask for a new code',
  deleted: 'Your account has been deleted. You can register again with the same address at any time.',
  noAccount: 'There is no Fach account with this email address.',
};

export const ACCOUNT_DELETION_TEXTS: Record<Locale, typeof en> = {
  en,
  pl: {
    title: 'Usuń konto',
    introduction:
      'Tutaj usuniesz konto w Fach bez użycia aplikacji. Wyślemy Ci e-mailem kod, aby potwierdzić, że konto należy do Ciebie.',
    deletedHeading: 'Co usuwamy',
    deletedData:
      'Twój adres e-mail, profil, dokumenty, CV, logo, wiadomości (także dołączone do aplikacji), notatki, alerty, zapisane pozycje i powiadomienia. Otwarte aplikacje wycofujemy, a Twoje oferty zamykamy.',
    retainedHeading: 'Co zostaje',
    retainedData:
      'Druga strona aplikacji zachowuje historię statusów oraz tytuł i podstawowe dane oferty, z oznaczeniem, że konto usunięto. Zgłoszenia i decyzje moderacji przechowujemy przez 2 lata od decyzji, bez powiązania z Twoim kontem.',
    sendCode: 'Wyślij kod',
    codeSent: 'Wysłaliśmy Ci kod. Jeśli go nie widzisz, zajrzyj do spamu.',
    confirmation: 'Rozumiem, że tego nie da się cofnąć.',
    deleteAccount: 'Usuń na zawsze',
    requestNewCode: 'Poproś o nowy kod',
    deleted: 'Twoje konto zostało usunięte. W każdej chwili możesz założyć nowe na ten sam adres.',
    noAccount: 'W Fach nie ma konta z tym adresem e-mail.',
  },
  de: {
    title: 'Konto löschen',
    introduction:
      'Hier löschen Sie Ihr Fach-Konto ohne die App. Wir schicken Ihnen per E-Mail einen Code, mit dem Sie bestätigen, dass es Ihr Konto ist.',
    deletedHeading: 'Was gelöscht wird',
    deletedData:
      'E-Mail-Adresse, Profil, Dokumente, Lebensläufe, Logo, Anschreiben, Nachrichten, Notizen, Suchaufträge, Merklisten und Mitteilungen. Offene Bewerbungen werden zurückgezogen und Ihre Angebote geschlossen.',
    retainedHeading: 'Was bleibt',
    retainedData:
      'Die andere Seite einer Bewerbung behält den Statusverlauf sowie Titel und Eckdaten des Angebots, mit dem Hinweis, dass das Konto gelöscht wurde. Meldungen und Moderationsentscheidungen bewahren wir nach der Entscheidung 2 Jahre auf, ohne Verknüpfung mit Ihrem Konto.',
    sendCode: 'Code senden',
    codeSent: 'Wir haben Ihnen einen Code geschickt. Sehen Sie auch im Spam-Ordner nach.',
    confirmation: 'Mir ist klar, dass sich das nicht rückgängig machen lässt.',
    deleteAccount: 'Endgültig löschen',
    requestNewCode: 'Neuen Code anfordern',
    deleted: 'Ihr Konto wurde gelöscht. Sie können sich jederzeit mit derselben Adresse neu registrieren.',
    noAccount: 'Zu dieser E-Mail-Adresse gibt es kein Fach-Konto.',
  },
};
