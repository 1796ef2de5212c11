export const VEHICLES_ERROR_CODES = [
  "invalid-vin",
  "duplicate-vehicle",
  "vehicle-not-depolluted",
  "vehicle-closed",
  "vehicle-not-deletable",
  "certificate-exists",
  "certificate-data-missing",
  "certificate-state-issued",
  "date-in-future",
  "date-before-entry",
] as const;
