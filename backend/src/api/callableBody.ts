import { isPlainObject } from "es-toolkit";
import type { HttpsFunction } from "firebase-functions/https";

/** Real requests reach 7 levels, and about 35,000 values in a full batch of imported rows. */
const MAX_DEPTH = 20;
const MAX_VALUE_COUNT = 100_000;

function isContainer(value: unknown): value is object {
  return Array.isArray(value) || isPlainObject(value);
}

/** Walks `body` level by level. `@type` marks a 64-bit integer, which no operation takes. */
export function isDecodableBody(body: unknown): boolean {
  let containers = [body].filter(isContainer);
  let valueCount = 0;
  for (let depth = 1; containers.length > 0; depth++) {
    if (depth > MAX_DEPTH || containers.some((container) => "@type" in container)) return false;
    const values = containers.flatMap((container) => Object.values(container));
    valueCount += values.length;
    if (valueCount > MAX_VALUE_COUNT) return false;
    containers = values.filter(isContainer);
  }
  return true;
}

/**
 * `onCall` decodes the body recursively before its handler runs, and responds with HTTP 500 if that
 * throws. This replaces such a body with an empty one, which the handler refuses as `invalid-input`.
 */
export function withBodyLimits(callable: HttpsFunction): HttpsFunction {
  // A proxy keeps the deployment settings that the Firebase CLI reads from the function.
  return new Proxy(callable, {
    apply(_target, _this, [request, response]: Parameters<HttpsFunction>) {
      if (!isDecodableBody(request.body)) request.body = { data: null };
      return callable(request, response);
    },
  });
}
