// SKELETON
export const candidates = {};
