import { getErrorDetails } from "@bielora/core/common/errors";
import type { StoreTextKey } from "@bielora/core/storefront/storeTexts";
import { error as logError } from "firebase-functions/logger";

/** An expected failure, shown to the buyer as the text `textKey` with the HTTP status `status`. */
export class StoreError extends Error {
  readonly status: number;
  readonly textKey: StoreTextKey;

  constructor(status: number, textKey: StoreTextKey) {
    super(`${status} ${textKey}`);
    this.name = "StoreError";
    this.status = status;
    this.textKey = textKey;
  }
}

/** Maps any thrown value to a `StoreError`, and logs it if it was not expected. */
export function toStoreError(error: unknown): StoreError {
  if (error instanceof StoreError) return error;
  // Express throws this for a path with a malformed percent escape.
  if (error instanceof URIError) return new StoreError(404, "pageNotFound");
  const { code } = getErrorDetails(error);
  if (code === "rate-limited") return new StoreError(429, "tooManyOrders");
  if (code === "mail-unavailable") return new StoreError(503, "mailFailed");
  logError("Store request failed", error);
  return new StoreError(500, "unexpectedError");
}
