// SKELETON
export interface EntryTables {}
