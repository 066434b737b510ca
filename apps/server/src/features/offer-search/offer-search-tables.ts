// SKELETON
export interface OfferSearchTables {}
