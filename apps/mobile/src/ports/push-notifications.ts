// SKELETON
export interface PushNotifications {}
