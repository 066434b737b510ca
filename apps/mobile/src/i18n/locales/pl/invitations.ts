// SKELETON
export const invitations = {};
