export const offerSearch = {
  empty: 'No offers match these filters',
};
