// SKELETON
export interface SavedCandidateTables {}
