import type { Locale } from '@fach/domain/locales/locales';
import type { LegalDocument } from './legal-document.ts';

export const PRIVACY_NOTICE: Record<Locale, LegalDocument> = {
  en: {
    title: 'Privacy notice',
    operatorHeading: 'Who is responsible for your data',
    sections: [
      {
        heading: 'What we store, and why',
        paragraphs: [
          'To provide the service (Art. 6(1)(b) GDPR): your email address, role, language and settings; your profile, qualifications, documents and CVs, or your company profile, logo and offers; applications, invitations, messages, notes, saved items, alerts and notifications; and your phone’s push token if you allow notifications. An account needs only an email address. We remove metadata, such as the GPS position, from photos; a PDF is stored unchanged.',
          'To keep Fach secure and working, which is our legitimate interest (Art. 6(1)(f)): your IP address when you ask for a code or send a report; blocks; verification requests; which company opened which profile or document; and error reports with your account ID and technical details of your phone.',
          'To handle reports, as the law requires (Art. 6(1)(c)): the report, a copy of the reported text, the decision, and the name and email address that a visitor chooses to give.',
          'Only if you turn on usage statistics in Settings (Art. 6(1)(a)): that you published an offer, applied or changed an application’s status, with your account ID. You can turn this off at any time.',
          'If you choose to use your location, the app sends one approximate position to find the nearest town. We do not store the position. We show no advertising, sell no data and make no automated decisions about you.',
        ],
      },
      {
        heading: 'Who sees it',
        paragraphs: [
          'A tradesperson’s profile is hidden until they make it visible to verified companies or to all companies. Those companies then see the profile, phone number, email address, CV and documents. A document can be limited to companies that you applied to.',
          'A company that you apply to sees the same, even if your profile is hidden, until you withdraw or for 180 days after the last status change. Blocking a company ends its access. A company is itself responsible for copies that it has downloaded.',
          'Offers and company profiles are public. A company’s contact email and phone are shown only to its applicants, and its notes on applicants only to itself. Our moderators see what is reported.',
        ],
      },
      {
        heading: 'Service providers',
        paragraphs: [
          'Our hosting, file storage and email providers process data on our behalf. Push notifications pass through Expo and Apple or Google. Error reports go to Sentry, and usage statistics to PostHog; neither receives your name, email address or documents. Expo, Apple, Google, Sentry and PostHog are based in the USA, so data may be processed there. Write to us for the safeguards that apply.',
        ],
      },
      {
        heading: 'How long we keep it',
        paragraphs: [
          'Account data: until you delete it or your account. Sign-in attempts and IP addresses: about one day. A sign-in: 180 days. Profile views and notifications: 90 days. Reports and moderation decisions: 2 years after the decision.',
          'Deleting your account removes your data and files. The other party to an application keeps its status history, their own messages, and the offer’s title and key facts. Reports and moderation decisions remain without a link to your account. Copies in backups, error reports and statistics remain until they expire.',
          'On your phone, the app keeps drafts and what you last opened, so that it works offline. Signing out removes them.',
        ],
      },
      {
        heading: 'Your rights',
        paragraphs: [
          'You have the right to access, correct, erase and transfer your data, and to restrict or object to its use. In Settings you can download your data and delete your account; without the app, use the page /account-deletion of this website. For anything else, write to the address above.',
          'You can complain to a data protection authority: in Poland the President of UODO, in Germany the authority of your federal state, in Austria the Datenschutzbehörde.',
        ],
      },
    ],
  },
  pl: {
    title: 'Polityka prywatności',
    operatorHeading: 'Administrator Twoich danych',
    sections: [
      {
        heading: 'Co przechowujemy i po co',
        paragraphs: [
          'Aby świadczyć usługę (art. 6 ust. 1 lit. b RODO): Twój adres e-mail, rolę, język i ustawienia; profil, uprawnienia, dokumenty i CV albo profil firmy, logo i oferty; aplikacje, zaproszenia, wiadomości, notatki, zapisane pozycje, alerty i powiadomienia; a także token push telefonu, jeśli zezwolisz na powiadomienia. Do założenia konta wystarczy adres e-mail. Ze zdjęć usuwamy metadane, na przykład pozycję GPS; pliki PDF zapisujemy bez zmian.',
          'Aby Fach działał bezpiecznie i poprawnie, co jest naszym prawnie uzasadnionym interesem (art. 6 ust. 1 lit. f): Twój adres IP, gdy prosisz o kod lub wysyłasz zgłoszenie; blokady; wnioski o weryfikację; informacje, która firma otworzyła który profil lub dokument; oraz raporty błędów z identyfikatorem konta i danymi technicznymi telefonu.',
          'Aby rozpatrywać zgłoszenia, czego wymaga prawo (art. 6 ust. 1 lit. c): zgłoszenie, kopię zgłoszonego tekstu, decyzję oraz imię, nazwisko i adres e-mail, jeśli poda je osoba bez konta.',
          'Tylko jeśli włączysz statystyki w Ustawieniach (art. 6 ust. 1 lit. a): fakt opublikowania oferty, aplikowania lub zmiany statusu aplikacji, z identyfikatorem konta. Możesz je wyłączyć w każdej chwili.',
          'Jeśli zdecydujesz się użyć lokalizacji, telefon wyśle jedną przybliżoną pozycję, aby znaleźć najbliższą miejscowość. Pozycji nie zapisujemy. Nie wyświetlamy reklam, nie sprzedajemy danych i nie podejmujemy wobec Ciebie zautomatyzowanych decyzji.',
        ],
      },
      {
        heading: 'Kto widzi dane',
        paragraphs: [
          'Profil fachowca jest ukryty, dopóki nie zostanie udostępniony zweryfikowanym albo wszystkim firmom. Firmy te widzą wtedy profil, numer telefonu, adres e-mail, CV i dokumenty. Dokument można ograniczyć do firm, do których aplikujesz.',
          'Firma, do której aplikujesz, widzi to samo, nawet gdy profil jest ukryty: do wycofania aplikacji albo przez 180 dni od ostatniej zmiany statusu. Zablokowanie firmy odbiera jej dostęp. Za pobrane kopie firma odpowiada sama.',
          'Oferty i profile firm są publiczne. Kontaktowy e-mail i telefon firmy widzą tylko osoby, które do niej aplikowały, a notatki o kandydatach tylko ona sama. Nasi moderatorzy widzą to, co zostało zgłoszone.',
        ],
      },
      {
        heading: 'Dostawcy usług',
        paragraphs: [
          'Dostawcy hostingu, przechowywania plików i poczty przetwarzają dane na nasze zlecenie. Powiadomienia push przechodzą przez Expo oraz Apple lub Google. Raporty błędów trafiają do Sentry, a statystyki do PostHog; żadna z tych dwóch usług nie otrzymuje Twojego nazwiska, adresu e-mail ani dokumentów. Expo, Apple, Google, Sentry i PostHog mają siedziby w USA, więc dane mogą być tam przetwarzane. Napisz do nas, aby poznać stosowane zabezpieczenia.',
        ],
      },
      {
        heading: 'Jak długo przechowujemy dane',
        paragraphs: [
          'Dane konta: dopóki nie usuniesz ich lub konta. Próby logowania i adresy IP: około doby. Sesja: 180 dni. Wyświetlenia profilu i powiadomienia: 90 dni. Zgłoszenia i decyzje moderacji: 2 lata od decyzji.',
          'Wraz z kontem usuwamy Twoje dane i pliki. Druga strona aplikacji zachowuje historię statusów, własne wiadomości oraz tytuł i podstawowe dane oferty. Zgłoszenia i decyzje moderacji pozostają bez powiązania z Twoim kontem. Dane w kopiach zapasowych, raportach błędów i statystykach pozostają do czasu ich wygaśnięcia.',
          'W telefonie Fach przechowuje wersje robocze i ostatnio otwarte treści, aby działać bez internetu. Wylogowanie je usuwa.',
        ],
      },
      {
        heading: 'Twoje prawa',
        paragraphs: [
          'Masz prawo dostępu do danych, ich sprostowania, usunięcia i przeniesienia, a także ograniczenia przetwarzania i sprzeciwu. W Ustawieniach pobierzesz swoje dane i usuniesz konto; bez telefonu usuniesz je na stronie /account-deletion tego serwisu. W innych sprawach napisz na powyższy adres.',
          'Możesz złożyć skargę do organu ochrony danych: w Polsce do Prezesa UODO, w Niemczech do organu swojego kraju związkowego, w Austrii do Datenschutzbehörde.',
        ],
      },
    ],
  },
  de: {
    title: 'Datenschutzerklärung',
    operatorHeading: 'Verantwortlich für Ihre Daten',
    sections: [
      {
        heading: 'Was wir speichern und wozu',
        paragraphs: [
          'Um den Dienst zu erbringen (Art. 6 Abs. 1 lit. b DSGVO): E-Mail-Adresse, Rolle, Sprache und Einstellungen; Profil, Qualifikationen, Dokumente und Lebensläufe oder Firmenprofil, Logo und Angebote; Bewerbungen, Einladungen, Nachrichten, Notizen, Merklisten, Suchaufträge und Mitteilungen; außerdem das Push-Token Ihres Telefons, wenn Sie Mitteilungen erlauben. Für ein Konto genügt eine E-Mail-Adresse. Aus Fotos entfernen wir Metadaten wie die GPS-Position; ein PDF speichern wir unverändert.',
          'Für den sicheren und fehlerfreien Betrieb, unser berechtigtes Interesse (Art. 6 Abs. 1 lit. f): Ihre IP-Adresse, wenn Sie einen Code anfordern oder etwas melden; Blockierungen; Anträge auf Firmenprüfung; welche Firma welches Profil oder Dokument geöffnet hat; und Fehlerberichte mit Ihrer Konto-ID und technischen Angaben zu Ihrem Telefon.',
          'Um Meldungen zu bearbeiten, wie es das Gesetz verlangt (Art. 6 Abs. 1 lit. c): die Meldung, eine Kopie des gemeldeten Texts, die Entscheidung sowie Name und E-Mail-Adresse, wenn eine Person ohne Konto sie angibt.',
          'Nur wenn Sie in den Einstellungen die Nutzungsstatistik einschalten (Art. 6 Abs. 1 lit. a): dass Sie ein Angebot veröffentlicht, sich beworben oder den Status einer Bewerbung geändert haben, mit Ihrer Konto-ID. Sie können das jederzeit ausschalten.',
          'Wenn Sie Ihren Standort verwenden, sendet die App eine ungefähre Position, um den nächsten Ort zu finden. Die Position speichern wir nicht. Wir zeigen keine Werbung, verkaufen keine Daten und treffen keine automatisierten Entscheidungen über Sie.',
        ],
      },
      {
        heading: 'Wer die Daten sieht',
        paragraphs: [
          'Das Profil einer Fachkraft ist verborgen, bis sie es für geprüfte oder für alle Firmen sichtbar macht. Diese Firmen sehen dann Profil, Telefonnummer, E-Mail-Adresse, Lebenslauf und Dokumente. Ein Dokument lässt sich auf Firmen beschränken, bei denen Sie sich beworben haben.',
          'Eine Firma, bei der Sie sich bewerben, sieht dasselbe, auch wenn Ihr Profil verborgen ist: bis Sie die Bewerbung zurückziehen oder bis 180 Tage nach der letzten Statusänderung. Wenn Sie eine Firma blockieren, endet ihr Zugriff. Für heruntergeladene Kopien ist die Firma selbst verantwortlich.',
          'Angebote und Firmenprofile sind öffentlich. Kontakt-E-Mail und Telefonnummer einer Firma sehen nur ihre Bewerber, ihre Notizen zu Bewerbern nur sie selbst. Unsere Moderation sieht, was gemeldet wird.',
        ],
      },
      {
        heading: 'Dienstleister',
        paragraphs: [
          'Unsere Anbieter für Hosting, Dateispeicher und E-Mail verarbeiten Daten in unserem Auftrag. Push-Mitteilungen laufen über Expo und Apple oder Google. Fehlerberichte gehen an Sentry, die Nutzungsstatistik an PostHog; beide erhalten weder Namen noch E-Mail-Adresse oder Dokumente. Expo, Apple, Google, Sentry und PostHog haben ihren Sitz in den USA, sodass Daten dort verarbeitet werden können. Die geltenden Garantien nennen wir Ihnen auf Anfrage.',
        ],
      },
      {
        heading: 'Wie lange wir Daten speichern',
        paragraphs: [
          'Kontodaten: bis Sie diese oder Ihr Konto löschen. Anmeldeversuche und IP-Adressen: etwa einen Tag. Eine Anmeldung: 180 Tage. Profilaufrufe und Mitteilungen: 90 Tage. Meldungen und Moderationsentscheidungen: 2 Jahre nach der Entscheidung.',
          'Mit Ihrem Konto löschen wir Ihre Daten und Dateien. Die andere Seite einer Bewerbung behält den Statusverlauf, ihre eigenen Nachrichten sowie Titel und Eckdaten des Angebots. Meldungen und Moderationsentscheidungen bleiben ohne Verknüpfung mit Ihrem Konto erhalten. Kopien in Sicherungen, Fehlerberichten und Statistiken bleiben bis zu deren Ablauf bestehen.',
          'Auf Ihrem Telefon speichert die App Entwürfe und zuletzt geöffnete Inhalte, damit sie offline funktioniert. Beim Abmelden werden sie entfernt.',
        ],
      },
      {
        heading: 'Ihre Rechte',
        paragraphs: [
          'Sie haben das Recht auf Auskunft, Berichtigung, Löschung, Datenübertragbarkeit, Einschränkung der Verarbeitung und Widerspruch. In den Einstellungen können Sie Ihre Daten herunterladen und Ihr Konto löschen; ohne die App nutzen Sie die Seite /account-deletion dieser Website. Für alles andere schreiben Sie an die oben genannte Adresse.',
          'Sie können sich bei einer Datenschutzaufsicht beschweren: in Deutschland bei der Behörde Ihres Bundeslands, in Österreich bei der Datenschutzbehörde, in Polen beim Präsidenten des UODO.',
        ],
      },
    ],
  },
};
