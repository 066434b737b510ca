export const savedOffers = {
  save: 'Zapisz ofertę',
  sections: {
    offers: 'Oferty',
    alerts: 'Alerty',
  },
  empty: {
    title: 'Brak zapisanych ofert',
    message: 'Dotknij zakładki przy ofercie, a znajdziesz ją tutaj.',
    action: 'Przeglądaj oferty',
  },
};
