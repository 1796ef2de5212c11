export const CATALOGUE_ERROR_CODES = [] as const;
