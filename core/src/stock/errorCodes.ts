export const STOCK_ERROR_CODES = [
  "insufficient-stock",
  "stock-number-in-use",
  "no-parts-selected",
  "too-many-labels",
  "unknown-code",
  "part-label-required",
  "bin-required",
  "count-in-progress",
] as const;
