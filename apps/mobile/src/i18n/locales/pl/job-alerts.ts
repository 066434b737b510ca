// SKELETON
export const jobAlerts = {};
