export const STOCK_ERROR_CODES = [
  "insufficient-stock",
  "stock-number-in-use",
  "too-many-labels",
] as const;
