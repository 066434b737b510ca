// SKELETON
export interface QualificationTables {}
