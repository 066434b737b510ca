export const offers = {
  new: 'Nowa oferta',
  edit: 'Edytuj ofertę',
  publish: 'Opublikuj ofertę',
  publishedToast: 'Oferta została opublikowana.',
  published: 'Dodano {{age}}',
  close: 'Zamknij ofertę',
  closeTitle: 'Zamknąć ofertę?',
  closeMessage: 'Zniknie z wyszukiwarki i nie przyjmie nowych aplikacji. Możesz ją później wznowić.',
  reopen: 'Wznów ofertę',
  closedNotice: 'Ta oferta jest zamknięta i nie przyjmuje nowych aplikacji.',
  applicantCount_one: '{{count}} aplikacja',
  applicantCount_few: '{{count}} aplikacje',
  applicantCount_many: '{{count}} aplikacji',
  applicantCount_other: '{{count}} aplikacji',
  types: {
    job: 'Praca',
    contract: 'Zlecenie',
  },
  statuses: {
    open: 'Otwarta',
    closed: 'Zamknięta',
  },
  groups: {
    open: 'Otwarte',
    closed: 'Zamknięte',
  },
  empty: {
    open: {
      title: 'Brak otwartych ofert',
      message: 'Dodaj ofertę, a zobaczą ją fachowcy z trzech krajów.',
    },
    closed: {
      title: 'Brak zamkniętych ofert',
      message: 'Zamknięte oferty zostają tutaj i można je wznowić.',
    },
  },
  sections: {
    position: 'Stanowisko',
    terms: 'Miejsce i warunki',
    details: 'O pracy',
  },
  fields: {
    title: 'Tytuł',
    type: 'Rodzaj',
    payText: 'Wynagrodzenie',
    startDate: 'Start',
    description: 'Opis',
    requirements: 'Wymagania',
  },
  hints: {
    title: 'Użyj nazwy neutralnej płciowo, np. „Spawacz TIG (k/m)”.',
    payText: 'Na przykład: 45–55 zł/godz. brutto',
  },
};
