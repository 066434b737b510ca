// SKELETON
export const verifications = {};
