export const PHOTOS_ERROR_CODES = ["camera-denied", "photo-unreadable", "too-many-photos"] as const;
