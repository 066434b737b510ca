// SKELETON
export const messages = {};
