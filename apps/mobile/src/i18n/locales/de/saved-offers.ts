// SKELETON
export const savedOffers = {};
