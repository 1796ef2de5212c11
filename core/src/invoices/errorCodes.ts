export const INVOICES_ERROR_CODES = [] as const;
