export const candidates = {
  searchTitle: 'Fachowcy',
  profileTitle: 'Profil fachowca',
  empty: 'Nikt nie pasuje do tych filtrów',
  experienceYears_one: '{{count}} rok doświadczenia',
  experienceYears_few: '{{count}} lata doświadczenia',
  experienceYears_many: '{{count}} lat doświadczenia',
  experienceYears_other: '{{count}} roku doświadczenia',
  filters: {
    city: 'Miejscowość (bez okolic)',
    trade: 'Zawód',
    availability: 'Dostępność',
    qualification: 'Uprawnienia',
    language: 'Język',
    workCountry: 'Kraj pracy',
    region: 'Region',
  },
  availability: {
    available_now: 'Od zaraz',
    available_from: 'W późniejszym terminie',
    not_available: 'Nie szuka pracy',
  },
  qualificationStatus: {
    met: 'Deklaruje to uprawnienie',
    comparable: 'Porównywalne uprawnienie',
  },
  dailyLimit: {
    title: 'Na dziś to wszystkie nowe profile',
    explanation:
      'Dzienny limit chroni dane fachowców. Nie obejmuje osób, które do Ciebie aplikują, a zweryfikowane firmy mają wyższy.',
  },
  saved: {
    save: 'Zapisz: {{name}}',
    remove: 'Usuń z zapisanych: {{name}}',
    removed: 'Usunięto: {{name}}',
    undo: 'Cofnij',
    empty: 'Brak zapisanych fachowców',
    emptyMessage: 'Dotknij zakładki przy fachowcu, aby mieć go pod ręką.',
    search: 'Szukaj fachowców',
  },
};
