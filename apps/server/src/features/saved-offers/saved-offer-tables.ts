// SKELETON
export interface SavedOfferTables {}
