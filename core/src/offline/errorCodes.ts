export const OFFLINE_ERROR_CODES = [] as const;
