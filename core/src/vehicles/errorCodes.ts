export const VEHICLES_ERROR_CODES = ["invalid-vin"] as const;
