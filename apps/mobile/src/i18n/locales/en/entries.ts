// SKELETON
export const entries = {};
