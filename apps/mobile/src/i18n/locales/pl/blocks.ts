// SKELETON
export const blocks = {};
