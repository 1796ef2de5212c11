/** Failures that a later attempt may not repeat. */
export const RETRYABLE_PROVIDER_ERROR_CODES = [
  "provider-unavailable",
  "provider-rate-limited",
  "provider-invalid-response",
] as const;

export const PROVIDER_ERROR_CODES = [
  ...RETRYABLE_PROVIDER_ERROR_CODES,
  "provider-unauthorized",
  "provider-rejected",
  "provider-settings-incomplete",
  "provider-address-refused",
  "provider-redirected",
  "provider-manufacturer-invalid",
  "provider-tax-missing",
  "provider-exemptions-mixed",
  "listing-needs-photo",
  "listing-needs-category",
  "listing-needs-vehicle",
  "listing-needs-brand",
  "listing-needs-company-address",
  "listing-model-unknown",
  "listing-limit-reached",
] as const;

export type ProviderErrorCode = (typeof PROVIDER_ERROR_CODES)[number];
