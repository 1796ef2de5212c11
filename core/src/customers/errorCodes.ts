export const CUSTOMERS_ERROR_CODES = [] as const;
