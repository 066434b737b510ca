// SKELETON
export interface CvTables {}
