export const PHOTOS_ERROR_CODES = [] as const;
