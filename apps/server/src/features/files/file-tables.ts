// SKELETON
export interface FileTables {}
