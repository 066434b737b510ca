// SKELETON
export interface DocumentTables {}
