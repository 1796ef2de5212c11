export const COMPANY_ERROR_CODES = ["invalid-invoice-prefix", "invoice-series-in-use"] as const;
