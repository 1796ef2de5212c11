export const CHANNELS_ERROR_CODES = [] as const;
