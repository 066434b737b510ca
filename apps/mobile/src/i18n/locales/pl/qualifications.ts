// SKELETON
export const qualifications = {};
