import type { Locale } from '@fach/domain/locales/locales';
import type { LegalDocument } from './legal-document.ts';

export const TERMS: Record<Locale, LegalDocument> = {
  en: {
    title: 'Terms',
    operatorHeading: 'Your agreement is with',
    sections: [
      {
        heading: 'What Fach is',
        paragraphs: [
          'Fach connects tradespeople with companies that offer work in Poland, Germany and Austria. It is free of charge. You need the app for iOS or Android, an internet connection and, for an account, an email address.',
          'Fach is not an employer or a party to your contracts, and does not guarantee work. Check the other party, the terms and the required licences yourself before you work together.',
        ],
      },
      {
        heading: 'Your account',
        paragraphs: [
          'You must be at least 18. An account belongs to a tradesperson or to a company, and that choice is final. You sign in with a code that we email you; do not share it.',
          'You can end this agreement at any time by deleting your account, in Settings or on the page /account-deletion of this website.',
        ],
      },
      {
        heading: 'Your content',
        paragraphs: [
          'You are responsible for what you publish and keep your rights to it. You allow us to store it and to show it as the privacy notice describes. Offers are public, also to search engines.',
          'Qualifications are self-declared. We do not check them, and “comparable” does not mean legally equivalent. The badge of a verified company means that we confirmed its identity; it is not a recommendation.',
          'Offers are listed newest first, and nobody can pay for a higher position. An offer closes after 60 days unless the company extends it.',
        ],
      },
      {
        heading: 'What is not allowed',
        paragraphs: [
          'Offers for work that does not exist; false identities, details or documents; asking applicants for money or for copies of identity documents.',
          'Discrimination, harassment, spam and any illegal content. An offer must follow the law of the place of work, including its rules on gender-neutral wording and on stating pay.',
          'Collecting profiles or documents in bulk, or using them for anything other than recruitment.',
        ],
      },
      {
        heading: 'Reports and moderation',
        paragraphs: [
          'Anyone can report an offer or a company, and users can also report a candidate or a message and block each other. A person decides on each report. We may remove an offer or suspend an account that breaks these terms or the law, and we email the reason.',
          'You can appeal within 6 months by writing to the address above. You may also turn to an out-of-court dispute settlement body or a court.',
        ],
      },
      {
        heading: 'Availability, complaints and changes',
        paragraphs: [
          'Daily limits on offers, applications, messages, uploads and opened profiles protect against abuse. The service may be interrupted, and may require an update of the app.',
          'Send complaints to the address above; we answer within 14 days. We tell you by email before these terms change. Your statutory rights are not affected.',
        ],
      },
    ],
  },
  pl: {
    title: 'Regulamin',
    operatorHeading: 'Usługodawca',
    sections: [
      {
        heading: 'Czym jest Fach',
        paragraphs: [
          'Fach łączy fachowców z firmami, które oferują pracę w Polsce, Niemczech i Austrii. Serwis jest bezpłatny. Potrzebujesz aplikacji na iOS lub Androida, dostępu do internetu, a do założenia konta także adresu e-mail.',
          'Fach nie jest pracodawcą ani stroną Twoich umów i nie gwarantuje zatrudnienia. Przed rozpoczęciem współpracy samodzielnie sprawdź drugą stronę, warunki i wymagane uprawnienia.',
        ],
      },
      {
        heading: 'Twoje konto',
        paragraphs: [
          'Musisz mieć co najmniej 18 lat. Konto należy do fachowca albo do firmy i tego wyboru nie można zmienić. Logujesz się kodem, który wysyłamy e-mailem; nie podawaj go nikomu.',
          'Umowę możesz rozwiązać w każdej chwili, usuwając konto w Ustawieniach lub na stronie /account-deletion tego serwisu.',
        ],
      },
      {
        heading: 'Twoje treści',
        paragraphs: [
          'Odpowiadasz za to, co publikujesz, i zachowujesz do tego prawa. Pozwalasz nam przechowywać te treści i pokazywać je tak, jak opisuje polityka prywatności. Oferty są publiczne, także dla wyszukiwarek.',
          'Uprawnienia deklarują sami użytkownicy. Nie sprawdzamy ich, a „porównywalne” nie znaczy równoważne prawnie. Odznaka zweryfikowanej firmy oznacza, że potwierdziliśmy jej tożsamość; nie jest rekomendacją.',
          'Oferty pokazujemy od najnowszych i nikt nie może zapłacić za wyższą pozycję. Oferta zamyka się po 60 dniach, chyba że firma ją przedłuży.',
        ],
      },
      {
        heading: 'Co jest zabronione',
        paragraphs: [
          'Oferty pracy, która nie istnieje; fałszywa tożsamość, dane lub dokumenty; żądanie od kandydatów pieniędzy lub kopii dokumentów tożsamości.',
          'Dyskryminacja, nękanie, spam i wszelkie treści niezgodne z prawem. Oferta musi być zgodna z prawem miejsca pracy, w tym z przepisami o języku neutralnym płciowo i o podawaniu wynagrodzenia.',
          'Masowe zbieranie profili lub dokumentów oraz używanie ich do celów innych niż rekrutacja.',
        ],
      },
      {
        heading: 'Zgłoszenia i moderacja',
        paragraphs: [
          'Każdy może zgłosić ofertę lub firmę, a użytkownicy mogą też zgłaszać kandydatów i wiadomości oraz blokować się nawzajem. Każde zgłoszenie rozpatruje człowiek. Możemy usunąć ofertę lub zawiesić konto, które narusza regulamin lub prawo; uzasadnienie wysyłamy e-mailem.',
          'Odwołanie możesz wysłać w ciągu 6 miesięcy na powyższy adres. Możesz też zwrócić się do organu pozasądowego rozstrzygania sporów lub do sądu.',
        ],
      },
      {
        heading: 'Dostępność, reklamacje i zmiany',
        paragraphs: [
          'Przed nadużyciami chronią dzienne limity ofert, aplikacji, wiadomości, przesyłanych plików i otwieranych profili. W działaniu serwisu mogą wystąpić przerwy, a korzystanie z niego może wymagać aktualizacji.',
          'Reklamacje wysyłaj na powyższy adres; odpowiadamy w ciągu 14 dni. O zmianach regulaminu uprzedzimy Cię e-mailem. Regulamin nie ogranicza Twoich praw ustawowych.',
        ],
      },
    ],
  },
  de: {
    title: 'Nutzungsbedingungen',
    operatorHeading: 'Ihr Vertragspartner',
    sections: [
      {
        heading: 'Was Fach ist',
        paragraphs: [
          'Fach bringt Fachkräfte mit Firmen zusammen, die Arbeit in Deutschland, Österreich und Polen anbieten. Die Nutzung ist kostenlos. Sie brauchen die App für iOS oder Android, eine Internetverbindung und für ein Konto eine E-Mail-Adresse.',
          'Fach ist weder Arbeitgeber noch Partei Ihrer Verträge und garantiert keine Beschäftigung. Prüfen Sie die andere Seite, die Bedingungen und die nötigen Nachweise selbst, bevor Sie zusammenarbeiten.',
        ],
      },
      {
        heading: 'Ihr Konto',
        paragraphs: [
          'Sie müssen mindestens 18 Jahre alt sein. Ein Konto gehört einer Fachkraft oder einer Firma; diese Wahl ist endgültig. Sie melden sich mit einem Code an, den wir Ihnen per E-Mail schicken. Geben Sie ihn nicht weiter.',
          'Sie können den Vertrag jederzeit beenden, indem Sie Ihr Konto in den Einstellungen oder auf der Seite /account-deletion dieser Website löschen.',
        ],
      },
      {
        heading: 'Ihre Inhalte',
        paragraphs: [
          'Sie sind für Ihre Inhalte verantwortlich und behalten die Rechte daran. Sie erlauben uns, sie zu speichern und so anzuzeigen, wie es die Datenschutzerklärung beschreibt. Angebote sind öffentlich, auch für Suchmaschinen.',
          'Qualifikationen sind Selbstauskünfte. Wir prüfen sie nicht, und „vergleichbar“ bedeutet nicht rechtlich gleichwertig. Das Abzeichen einer geprüften Firma bedeutet, dass wir ihre Identität bestätigt haben; es ist keine Empfehlung.',
          'Die neuesten Angebote stehen oben, und niemand kann eine bessere Position kaufen. Ein Angebot schließt nach 60 Tagen, wenn die Firma es nicht verlängert.',
        ],
      },
      {
        heading: 'Was nicht erlaubt ist',
        paragraphs: [
          'Angebote für Arbeit, die es nicht gibt; falsche Identitäten, Angaben oder Dokumente; von Bewerbern Geld oder Ausweiskopien zu verlangen.',
          'Diskriminierung, Belästigung, Spam und alle rechtswidrigen Inhalte. Ein Angebot muss dem Recht des Arbeitsorts entsprechen, auch den Regeln zu geschlechtsneutraler Ausschreibung und zur Angabe des Entgelts.',
          'Profile oder Dokumente massenhaft zu sammeln oder für andere Zwecke als die Personalsuche zu verwenden.',
        ],
      },
      {
        heading: 'Meldungen und Moderation',
        paragraphs: [
          'Jede Person kann ein Angebot oder eine Firma melden. Nutzer können außerdem Fachkräfte und Nachrichten melden und einander blockieren. Über jede Meldung entscheidet ein Mensch. Bei Verstößen gegen diese Bedingungen oder das Gesetz können wir ein Angebot entfernen oder ein Konto sperren; die Begründung schicken wir per E-Mail.',
          'Sie können innerhalb von 6 Monaten unter der oben genannten Adresse widersprechen. Sie können sich auch an eine außergerichtliche Streitbeilegungsstelle oder ein Gericht wenden.',
        ],
      },
      {
        heading: 'Verfügbarkeit, Beschwerden und Änderungen',
        paragraphs: [
          'Tageslimits für Angebote, Bewerbungen, Nachrichten, Uploads und geöffnete Profile schützen vor Missbrauch. Der Dienst kann unterbrochen sein und eine Aktualisierung der App erfordern.',
          'Beschwerden richten Sie an die oben genannte Adresse; wir antworten innerhalb von 14 Tagen. Änderungen dieser Bedingungen kündigen wir per E-Mail an. Ihre gesetzlichen Rechte bleiben unberührt.',
        ],
      },
    ],
  },
};
