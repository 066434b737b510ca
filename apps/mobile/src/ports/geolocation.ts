// SKELETON
export interface Geolocation {}
