export const STOREFRONT_ERROR_CODES = [] as const;
