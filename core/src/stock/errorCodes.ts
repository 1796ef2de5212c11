export const STOCK_ERROR_CODES = ["insufficient-stock"] as const;
