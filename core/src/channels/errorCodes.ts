import { PROVIDER_ERROR_CODES } from "./providerErrorCodes";

export const CHANNELS_ERROR_CODES = [
  ...PROVIDER_ERROR_CODES,
  "channel-conditions-required",
  "channel-currency-mismatch",
  "channel-not-connected",
  "channel-categories-required",
  "channel-still-enabled",
  "channel-still-withdrawing",
  "channel-limit-reached",
  "channel-invoicing-exists",
  "connection-provider-missing",
  "connection-address-fixed",
  "connection-authorization-expired",
] as const;
