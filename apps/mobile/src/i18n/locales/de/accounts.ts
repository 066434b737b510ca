export const accounts = {
  settings: 'Einstellungen',
  language: 'Sprache',
  account: 'Konto',
  role: {
    title: 'Wie nutzen Sie Fach?',
    introduction: 'Diese Wahl gilt dauerhaft für diese E-Mail-Adresse.',
    tradesperson: {
      title: 'Fachkraft',
      description: 'Ich suche eine Stelle oder einen Auftrag.',
    },
    company: {
      title: 'Firma',
      description: 'Wir veröffentlichen Angebote und stellen ein.',
    },
    acceptDisclaimer: 'Verstanden und akzeptiert',
  },
};
