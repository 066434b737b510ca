// SKELETON
export interface NotificationTables {}
