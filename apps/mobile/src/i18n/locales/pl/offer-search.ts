export const offerSearch = {
  empty: 'Brak ofert pasujących do tych filtrów',
};
