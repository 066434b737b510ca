export const savedOffers = {
  save: 'Angebot merken',
  sections: {
    offers: 'Angebote',
    alerts: 'Suchaufträge',
  },
  empty: {
    title: 'Noch nichts gemerkt',
    message: 'Tippen Sie bei einem Angebot auf das Lesezeichen, dann finden Sie es hier wieder.',
    action: 'Angebote ansehen',
  },
};
