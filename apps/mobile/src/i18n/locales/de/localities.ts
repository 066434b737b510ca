// SKELETON
export const localities = {};
