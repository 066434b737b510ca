// SKELETON
export interface ProfileViewTables {}
