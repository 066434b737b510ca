import type { Locale } from '@fach/domain/locales/locales';

const en = {
  subjects: {
    remove_offer: 'We have removed your offer',
    suspend_account: 'We have suspended your account',
    restore_account: 'Your account is active again',
    dismiss_report: 'Our decision on your report',
    approve_verification: 'Your company is verified',
    reject_verification: 'We could not verify your company',
  },
  measures: {
    remove_offer:
      'We have removed your offer permanently and in all countries. Nobody else can see it, and it cannot be reopened.',
    suspend_account:
      'We have suspended your account until further notice and in all countries. You cannot sign in, and your profile and any offers are hidden.',
    restore_account: 'We have lifted the suspension of your account. You can sign in again.',
    dismiss_report: 'We have reviewed your report and will take no further action.',
    approve_verification:
      'Your offers and your company page now show the badge. Changing the name or tax ID removes it.',
    reject_verification: 'We could not confirm your company’s details. You can correct them in the app and ask again.',
  },
  grounds: { terms: 'Violated clause of our terms', law: 'Violated law' },
  offer: 'Offer',
  reason: 'Reason',
  category: 'Kind of violation',
  terms: 'Our terms',
  reference: 'Reference',
  afterReport: 'The review followed a report.',
  ownInitiative: 'We carried out the review on our own initiative.',
  automation: 'A person made this decision. No automated means were used to detect or assess the content.',
  redress: (contact: string) =>
    `You can object to this decision, free of charge, within six months: ${contact}\nYou can also turn to a certified out-of-court dispute settlement body or to a court.`,
  receiptSubject: 'We have received your report',
  receipt: 'Thank you for your report. A person will review it, and we will email you the decision.',
  reportedOfferRemoved: 'Thank you for your report. We have removed the offer.',
  reportedAccountSuspended: 'Thank you for your report. We have suspended the account.',
};

export const EMAIL_TEXTS: Record<Locale, typeof en> = {
  en,
  pl: {
    subjects: {
      remove_offer: 'Usunęliśmy Twoją ofertę',
      suspend_account: 'Zawiesiliśmy Twoje konto',
      restore_account: 'Twoje konto jest znów aktywne',
      dismiss_report: 'Decyzja w sprawie Twojego zgłoszenia',
      approve_verification: 'Twoja firma jest zweryfikowana',
      reject_verification: 'Nie udało się zweryfikować Twojej firmy',
    },
    measures: {
      remove_offer:
        'Usunęliśmy Twoją ofertę na stałe i we wszystkich krajach. Nikt inny jej nie zobaczy i nie można jej wznowić.',
      suspend_account:
        'Zawiesiliśmy Twoje konto do odwołania i we wszystkich krajach. Nie możesz się zalogować, a Twój profil i ewentualne oferty są ukryte.',
      restore_account: 'Cofnęliśmy zawieszenie Twojego konta. Możesz się znów zalogować.',
      dismiss_report: 'Sprawdziliśmy Twoje zgłoszenie i nie podejmiemy dalszych działań.',
      approve_verification:
        'Przy Twoich ofertach i na stronie firmy widać już odznakę. Zmiana nazwy lub numeru NIP ją usuwa.',
      reject_verification: 'Nie udało się potwierdzić danych firmy. Możesz je poprawić w aplikacji i ponowić prośbę.',
    },
    grounds: { terms: 'Naruszony punkt regulaminu', law: 'Naruszony przepis prawa' },
    offer: 'Oferta',
    reason: 'Uzasadnienie',
    category: 'Rodzaj naruszenia',
    terms: 'Nasz regulamin',
    reference: 'Numer sprawy',
    afterReport: 'Sprawą zajęliśmy się po otrzymaniu zgłoszenia.',
    ownInitiative: 'Sprawą zajęliśmy się z własnej inicjatywy.',
    automation: 'Decyzję podjął człowiek. Do wykrycia ani oceny treści nie użyto narzędzi automatycznych.',
    redress: (contact) =>
      `Od tej decyzji możesz się bezpłatnie odwołać w ciągu sześciu miesięcy: ${contact}\nMożesz też zwrócić się do certyfikowanego organu pozasądowego rozstrzygania sporów lub do sądu.`,
    receiptSubject: 'Otrzymaliśmy Twoje zgłoszenie',
    receipt: 'Dziękujemy za zgłoszenie. Sprawdzi je człowiek, a decyzję wyślemy Ci e-mailem.',
    reportedOfferRemoved: 'Dziękujemy za zgłoszenie. Usunęliśmy tę ofertę.',
    reportedAccountSuspended: 'Dziękujemy za zgłoszenie. Zawiesiliśmy to konto.',
  },
  de: {
    subjects: {
      remove_offer: 'Wir haben Ihr Angebot entfernt',
      suspend_account: 'Wir haben Ihr Konto gesperrt',
      restore_account: 'Ihr Konto ist wieder aktiv',
      dismiss_report: 'Unsere Entscheidung zu Ihrer Meldung',
      approve_verification: 'Ihre Firma ist geprüft',
      reject_verification: 'Wir konnten Ihre Firma nicht bestätigen',
    },
    measures: {
      remove_offer:
        'Wir haben Ihr Angebot dauerhaft und in allen Ländern entfernt. Niemand sonst kann es sehen, und es lässt sich nicht wieder öffnen.',
      suspend_account:
        'Wir haben Ihr Konto bis auf Weiteres und in allen Ländern gesperrt. Sie können sich nicht anmelden, und Ihr Profil sowie etwaige Angebote sind verborgen.',
      restore_account: 'Wir haben die Sperre Ihres Kontos aufgehoben. Sie können sich wieder anmelden.',
      dismiss_report: 'Wir haben Ihre Meldung geprüft und ergreifen keine weiteren Maßnahmen.',
      approve_verification:
        'Ihre Angebote und Ihre Firmenseite zeigen jetzt das Abzeichen. Wenn Sie Name oder USt-IdNr. ändern, entfällt es.',
      reject_verification:
        'Wir konnten die Angaben zu Ihrer Firma nicht bestätigen. Sie können sie in der App korrigieren und die Prüfung erneut beantragen.',
    },
    grounds: { terms: 'Verletzte Klausel unserer Nutzungsbedingungen', law: 'Verletzte Rechtsvorschrift' },
    offer: 'Angebot',
    reason: 'Begründung',
    category: 'Art des Verstoßes',
    terms: 'Unsere Nutzungsbedingungen',
    reference: 'Vorgangsnummer',
    afterReport: 'Anlass der Prüfung war eine Meldung.',
    ownInitiative: 'Wir haben die Prüfung aus eigener Initiative vorgenommen.',
    automation:
      'Diese Entscheidung hat ein Mensch getroffen. Der Inhalt wurde weder automatisiert erkannt noch automatisiert bewertet.',
    redress: (contact) =>
      `Sie können dieser Entscheidung innerhalb von sechs Monaten kostenlos widersprechen: ${contact}\nSie können sich auch an eine zertifizierte außergerichtliche Streitbeilegungsstelle oder an ein Gericht wenden.`,
    receiptSubject: 'Wir haben Ihre Meldung erhalten',
    receipt: 'Danke für Ihre Meldung. Ein Mensch prüft sie, und wir senden Ihnen die Entscheidung per E-Mail.',
    reportedOfferRemoved: 'Danke für Ihre Meldung. Wir haben das Angebot entfernt.',
    reportedAccountSuspended: 'Danke für Ihre Meldung. Wir haben das Konto gesperrt.',
  },
};
