// SKELETON
export interface ReportTables {}
