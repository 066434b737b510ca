// SKELETON
export interface VerificationTables {}
