import { LRUCache } from "lru-cache";

import type { RateLimit } from "./rateLimit";

const MAX_SUBJECT_COUNT = 10_000;

/**
 * Returns a function that counts one request by `subject` in a fixed window, and returns false past
 * `maxCount`. It counts in this instance's memory, for requests that cost less than a Firestore write.
 */
export function createInstanceRateLimiter({
  maxCount,
  windowMs,
}: Omit<RateLimit, "name">): (subject: string, now: Date) => boolean {
  const counts = new LRUCache<string, number>({ max: MAX_SUBJECT_COUNT });
  return (subject, now) => {
    const key = `${Math.floor(now.getTime() / windowMs)}/${subject}`;
    const count = (counts.get(key) ?? 0) + 1;
    counts.set(key, count);
    return count <= maxCount;
  };
}
