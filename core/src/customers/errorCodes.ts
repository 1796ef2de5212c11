export const CUSTOMERS_ERROR_CODES = ["customer-deleted"] as const;
