// SKELETON
export interface ModerationTables {}
