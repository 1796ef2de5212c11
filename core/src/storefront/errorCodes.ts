export const STOREFRONT_ERROR_CODES = ["invalid-store-address", "store-address-taken"] as const;
