import { type ProviderErrorCode, RETRYABLE_PROVIDER_ERROR_CODES } from "./providerErrorCodes";
import { DomainError, type ErrorParams } from "../common/errors";

/** A failed provider call. `params` never contains a secret, so it is safe to store and show. */
export class ProviderError extends DomainError {
  /** False when a retry cannot succeed until the user changes the part or the settings. */
  readonly isRetryable: boolean;
  /** The minimum delay before a retry, if the provider sent `Retry-After`. */
  readonly retryAfterMs: number | null;

  constructor(
    code: ProviderErrorCode,
    params: ErrorParams = {},
    retryAfterMs: number | null = null,
  ) {
    super(code, params);
    this.name = "ProviderError";
    this.isRetryable = RETRYABLE_PROVIDER_ERROR_CODES.some((retryable) => retryable === code);
    this.retryAfterMs = retryAfterMs;
  }
}
