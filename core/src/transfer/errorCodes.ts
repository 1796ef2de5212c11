export const TRANSFER_ERROR_CODES = [] as const;
