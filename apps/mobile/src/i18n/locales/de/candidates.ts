export const candidates = {
  searchTitle: 'Fachkräfte',
  profileTitle: 'Fachkraft',
  empty: 'Keine Fachkraft passt zu diesen Filtern',
  experienceYears_one: '{{count}} Jahr Erfahrung',
  experienceYears_other: '{{count}} Jahre Erfahrung',
  filters: {
    city: 'Wohnort (ohne Umkreis)',
    trade: 'Beruf',
    availability: 'Verfügbarkeit',
    qualification: 'Nachweis',
    language: 'Sprache',
    workCountry: 'Einsatzland',
    region: 'Region',
  },
  availability: {
    available_now: 'Sofort verfügbar',
    available_from: 'Später verfügbar',
    not_available: 'Nicht verfügbar',
  },
  qualificationStatus: {
    met: 'Nachweis angegeben',
    comparable: 'Vergleichbarer Nachweis',
  },
  dailyLimit: {
    title: 'Heute keine weiteren Profile',
    explanation:
      'Das Tageslimit schützt die Daten der Fachkräfte. Bewerbungen zählen nicht mit, und geprüfte Firmen haben ein höheres Limit.',
  },
  saved: {
    save: '{{name}} merken',
    remove: '{{name}} nicht mehr merken',
    removed: '{{name}} entfernt',
    undo: 'Rückgängig',
    empty: 'Noch niemand gemerkt',
    emptyMessage: 'Tippen Sie bei einer Fachkraft auf das Lesezeichen, um sie hier wiederzufinden.',
    search: 'Fachkräfte suchen',
  },
};
