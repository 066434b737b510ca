// SKELETON
export const reports = {};
