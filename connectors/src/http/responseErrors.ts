import { ProviderError } from "@bielora/core/channels/providerError";
import { clamp, compact } from "es-toolkit";

import type { HttpResponse } from "./transport";
import { truncateText } from "../common/text";

const MAX_REASON_LENGTH = 400;
const MAX_RETRY_AFTER_MS = 24 * 60 * 60 * 1000;

/** Reads `Retry-After` in either of its forms: a number of seconds or an HTTP date. */
export function getRetryAfterMs(response: Pick<HttpResponse, "headers">): number | null {
  const header = response.headers["retry-after"];
  if (typeof header !== "string") return null;
  const delayMs = /^\d+$/.test(header) ? Number(header) * 1000 : Date.parse(header) - Date.now();
  return Number.isNaN(delayMs) ? null : clamp(delayMs, 0, MAX_RETRY_AFTER_MS);
}

/** Returns `secret` as it appears in plain text, a URL, a form body and a JSON string. */
function listEncodings(secret: string): string[] {
  const formValue = new URLSearchParams({ "": secret }).toString().slice("=".length);
  return [secret, encodeURIComponent(secret), formValue, JSON.stringify(secret).slice(1, -1)];
}

/** Providers can echo a request in an error text. */
export function redactSecrets(text: string, secrets: string[]): string {
  return compact(secrets)
    .flatMap(listEncodings)
    .sort((left, right) => right.length - left.length)
    .reduce((result, secret) => result.replaceAll(secret, "***"), text);
}

/** Classifies a failed response. `reason` must already be redacted. */
export function createResponseError(
  providerName: string,
  response: Pick<HttpResponse, "status" | "headers">,
  reason: string,
): ProviderError {
  const { status } = response;
  const params = { provider: providerName };
  const retryAfterMs = getRetryAfterMs(response);
  // Some providers report an exhausted quota as 403 with Retry-After.
  if (status === 429 || (status === 403 && retryAfterMs !== null)) {
    return new ProviderError("provider-rate-limited", params, retryAfterMs);
  }
  if (status >= 500 || status === 408 || status === 409) {
    return new ProviderError("provider-unavailable", params, retryAfterMs);
  }
  if (status === 401 || status === 403) return new ProviderError("provider-unauthorized", params);
  if (status >= 300 && status < 400) return new ProviderError("provider-redirected", params);
  return new ProviderError("provider-rejected", {
    ...params,
    reason: truncateText(reason, MAX_REASON_LENGTH) || `HTTP ${status}`,
  });
}
