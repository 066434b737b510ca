export const accounts = {
  settings: 'Ustawienia',
  language: 'Język',
  account: 'Konto',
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
