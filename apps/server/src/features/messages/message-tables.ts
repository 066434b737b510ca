// SKELETON
export interface MessageTables {}
