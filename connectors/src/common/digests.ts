import { createHash, timingSafeEqual } from "node:crypto";

function computeSha256(text: string): Buffer {
  return createHash("sha256").update(text).digest();
}

/** Returns 24 hex characters that change whenever the JSON form of `value` changes. */
export function computeFingerprint(value: unknown): string {
  return computeSha256(JSON.stringify(value)).toString("hex").slice(0, 24);
}

/** Compares in constant time. A missing or empty value never matches. */
export function isSameSecret(actual: string | undefined, expected: string | undefined): boolean {
  if (!actual || !expected) return false;
  return timingSafeEqual(computeSha256(actual), computeSha256(expected));
}
