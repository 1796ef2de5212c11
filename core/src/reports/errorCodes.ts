export const REPORTS_ERROR_CODES = [] as const;
