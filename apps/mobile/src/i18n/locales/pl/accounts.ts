export const accounts = {
  settings: 'Ustawienia',
  language: 'Język',
  account: 'Konto',
  privacy: 'Prywatność',
  analytics: {
    title: 'Udostępniaj statystyki',
    description: 'Pozwala nam liczyć oferty, aplikacje i decyzje – z identyfikatorem konta, bez nazwisk i treści.',
  },
  export: {
    title: 'Pobierz moje dane',
    description: 'Plik ZIP z Twoimi danymi i plikami',
  },
  legal: {
    title: 'O aplikacji',
    terms: 'Regulamin',
    privacy: 'Polityka prywatności',
    imprint: 'Dane operatora',
    acceptance: 'Zakładając konto, akceptujesz regulamin. Polityka prywatności wyjaśnia, jak używamy Twoich danych.',
  },
  deletion: {
    title: 'Usuń konto',
    question: 'Usunąć konto na zawsze?',
    confirm: 'Usuń na zawsze',
    effects: {
      tradesperson:
        'Usuniemy Twój profil, dokumenty, CV, wiadomości, alerty i zapisane oferty, a otwarte aplikacje wycofamy. Tego nie da się cofnąć.',
      company:
        'Usuniemy profil firmy, logo, wiadomości, notatki i zapisanych kandydatów, a Twoje oferty zamkniemy. Tego nie da się cofnąć.',
      newAccount: 'Usuniemy Twój adres e-mail. W każdej chwili możesz założyć konto ponownie.',
    },
    done: 'Twoje konto zostało usunięte.',
  },
  update: {
    title: 'Czas zaktualizować Fach',
    message:
      'Ta wersja już nie działa. Zainstaluj nową ze sklepu z aplikacjami. Twoje konto i dane pozostaną bez zmian.',
    openStore: 'Zaktualizuj',
  },
  crash: {
    title: 'Nie udało się wyświetlić tego ekranu',
    message: 'To błąd po naszej stronie. Wszystkie zapisane dane są bezpieczne.',
  },
  role: {
    title: 'Jak chcesz korzystać z Fach?',
    introduction: 'Dla tego adresu e-mail wybierasz tylko raz.',
    tradesperson: {
      title: 'Fachowiec',
      description: 'Szukam pracy lub zlecenia.',
    },
    company: {
      title: 'Firma',
      description: 'Publikujemy oferty i zatrudniamy.',
    },
    acceptDisclaimer: 'Rozumiem i akceptuję',
  },
};
