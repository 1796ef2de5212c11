export const ORDERS_ERROR_CODES = [] as const;
