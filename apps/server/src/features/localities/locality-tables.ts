// SKELETON
export interface LocalityTables {}
