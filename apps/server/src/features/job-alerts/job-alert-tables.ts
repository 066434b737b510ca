// SKELETON
export interface JobAlertTables {}
