// SKELETON
export const cv = {};
