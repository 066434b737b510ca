export const offerSearch = {
  empty: 'Keine Angebote passen zu diesen Filtern',
};
