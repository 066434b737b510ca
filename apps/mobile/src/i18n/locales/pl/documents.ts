// SKELETON
export const documents = {};
