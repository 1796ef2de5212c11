export const WASTE_ERROR_CODES = [
  "step-already-recorded",
  "waste-code-not-valid",
  "load-exceeds-balance",
  "load-already-recorded",
  "entry-already-corrected",
  "entry-not-correctable",
  "shares-exceed-total",
] as const;
