export const offers = {
  new: 'Neues Angebot',
  edit: 'Angebot bearbeiten',
  publish: 'Veröffentlichen',
  publishedToast: 'Ihr Angebot ist veröffentlicht.',
  published: 'Veröffentlicht: {{age}}',
  close: 'Schließen',
  closeTitle: 'Angebot schließen?',
  closeMessage:
    'Es verschwindet aus der Suche und nimmt keine Bewerbungen mehr an. Sie können es später wieder öffnen.',
  reopen: 'Wieder öffnen',
  closedNotice: 'Dieses Angebot ist geschlossen und nimmt keine Bewerbungen mehr an.',
  applicantCount_one: '{{count}} Bewerbung',
  applicantCount_other: '{{count}} Bewerbungen',
  types: {
    job: 'Anstellung',
    contract: 'Auftrag',
  },
  statuses: {
    open: 'Offen',
    closed: 'Geschlossen',
  },
  groups: {
    open: 'Offen',
    closed: 'Geschlossen',
  },
  empty: {
    open: {
      title: 'Keine offenen Angebote',
      message: 'Veröffentlichen Sie ein Angebot, und Fachkräfte aus drei Ländern können sich bewerben.',
    },
    closed: {
      title: 'Keine geschlossenen Angebote',
      message: 'Geschlossene Angebote bleiben hier und lassen sich wieder öffnen.',
    },
  },
  sections: {
    position: 'Stelle',
    terms: 'Ort und Konditionen',
    details: 'Über die Arbeit',
  },
  fields: {
    title: 'Titel',
    type: 'Art',
    payText: 'Bezahlung',
    startDate: 'Beginn',
    description: 'Beschreibung',
    requirements: 'Anforderungen',
  },
  hints: {
    title: 'Bitte geschlechtsneutral, z. B. „WIG-Schweißer (m/w/d)“.',
    payText: 'Zum Beispiel: 21–24 €/Std. brutto',
  },
};
