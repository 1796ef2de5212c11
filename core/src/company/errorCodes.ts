export const COMPANY_ERROR_CODES = [
  "app-outdated",
  "invalid-invoice-prefix",
  "invoice-series-in-use",
] as const;
