export const CATALOGUE_ERROR_CODES = ["catalogue-not-connected"] as const;
