import { isPlainObject } from "es-toolkit";
import type { HttpsFunction } from "firebase-functions/https";

import { getRawBody } from "./channels/rawBody";

/** The largest real request, a full batch of imported rows, has 7 levels and at most about 3 MB. */
const MAX_DEPTH = 20;
const MAX_BODY_BYTES = 10_000_000;

/** `@type` marks a 64-bit integer, which no operation takes. */
function isDecodable(value: unknown, depth = 1): boolean {
  if (!Array.isArray(value) && !isPlainObject(value)) return true;
  if (depth > MAX_DEPTH || "@type" in value) return false;
  return Object.values(value).every((child) => isDecodable(child, depth + 1));
}

/**
 * `onCall` decodes the body recursively before its handler runs, and responds with HTTP 500 if that
 * throws. This empties such a body, or an oversized one, so the handler refuses it as `invalid-input`.
 */
export function withBodyLimits(callable: HttpsFunction): HttpsFunction {
  // A proxy keeps the deployment settings that the Firebase CLI reads from the function.
  return new Proxy(callable, {
    apply(_target, _this, [request, response]: Parameters<HttpsFunction>) {
      const isAccepted = getRawBody(request).length <= MAX_BODY_BYTES && isDecodable(request.body);
      if (!isAccepted) request.body = { data: null };
      return callable(request, response);
    },
  });
}
