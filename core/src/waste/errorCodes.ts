export const WASTE_ERROR_CODES = [] as const;
