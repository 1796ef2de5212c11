import { ACCESS_ERROR_CODES } from "../access/errorCodes";
import { CATALOGUE_ERROR_CODES } from "../catalogue/errorCodes";
import { CHANNELS_ERROR_CODES } from "../channels/errorCodes";
import { COMPANY_ERROR_CODES } from "../company/errorCodes";
import { CUSTOMERS_ERROR_CODES } from "../customers/errorCodes";
import { INVOICES_ERROR_CODES } from "../invoices/errorCodes";
import { OFFLINE_ERROR_CODES } from "../offline/errorCodes";
import { ORDERS_ERROR_CODES } from "../orders/errorCodes";
import { PHOTOS_ERROR_CODES } from "../photos/errorCodes";
import { STOCK_ERROR_CODES } from "../stock/errorCodes";
import { STOREFRONT_ERROR_CODES } from "../storefront/errorCodes";
import { TRANSFER_ERROR_CODES } from "../transfer/errorCodes";
import { VEHICLES_ERROR_CODES } from "../vehicles/errorCodes";
import { WASTE_ERROR_CODES } from "../waste/errorCodes";

const COMMON_ERROR_CODES = [
  "unauthenticated",
  "permission-denied",
  "not-found",
  "invalid-input",
  "version-conflict",
  "connection-required",
  "rate-limited",
  "server-busy",
  "unexpected",
  "required",
  "invalid-value",
  "invalid-number",
  "invalid-email",
  "invalid-date",
  "invalid-characters",
  "text-too-short",
  "text-too-long",
  "number-too-small",
  "number-too-large",
  "too-many-items",
] as const;

export const ERROR_CODES = [
  ...COMMON_ERROR_CODES,
  ...ACCESS_ERROR_CODES,
  ...COMPANY_ERROR_CODES,
  ...VEHICLES_ERROR_CODES,
  ...WASTE_ERROR_CODES,
  ...STOCK_ERROR_CODES,
  ...PHOTOS_ERROR_CODES,
  ...OFFLINE_ERROR_CODES,
  ...CATALOGUE_ERROR_CODES,
  ...CUSTOMERS_ERROR_CODES,
  ...ORDERS_ERROR_CODES,
  ...INVOICES_ERROR_CODES,
  ...CHANNELS_ERROR_CODES,
  ...STOREFRONT_ERROR_CODES,
  ...TRANSFER_ERROR_CODES,
] as const;

/** Each code has a translation under `errors` in its area's locale files. */
export type ErrorCode = (typeof ERROR_CODES)[number];

export type ErrorParams = Record<string, string | number>;

/** The serializable form of a `DomainError`. */
export interface ErrorDetails {
  code: ErrorCode;
  params: ErrorParams;
}

export function isErrorCode(value: unknown): value is ErrorCode {
  return ERROR_CODES.some((code) => code === value);
}

/** An expected business failure. The app translates `code` and interpolates `params`. */
export class DomainError extends Error {
  readonly code: ErrorCode;
  readonly params: ErrorParams;

  constructor(code: ErrorCode, params: ErrorParams = {}) {
    super(`${code} ${JSON.stringify(params)}`);
    this.name = "DomainError";
    this.code = code;
    this.params = params;
  }
}

/** Maps any thrown value to serializable details; errors of other types become `unexpected`. */
export function getErrorDetails(error: unknown): ErrorDetails {
  return error instanceof DomainError
    ? { code: error.code, params: error.params }
    : { code: "unexpected", params: {} };
}
