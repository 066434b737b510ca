// SKELETON
export const notifications = {};
