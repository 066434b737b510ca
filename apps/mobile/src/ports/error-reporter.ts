// SKELETON
export interface ErrorReporter {}
