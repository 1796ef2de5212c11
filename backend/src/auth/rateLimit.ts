import { DomainError } from "@bielora/core/common/errors";

import { getRootCollection } from "../db/references";
import type { Dependencies } from "../dependencies";
import { computeKeyedHash } from "./crypto";

export interface RateLimit {
  name: string;
  maxCount: number;
  windowMs: number;
}

interface RateLimitWindow {
  id: string;
  count: number;
  expiresAt: Date;
}

/** Counts one request by `subject` in a fixed window. Throws `rate-limited` past `maxCount`. */
export async function consumeRateLimit(
  { firestore, getNow, secretKey }: Dependencies,
  limit: RateLimit,
  subject: string,
): Promise<void> {
  const reference = getRootCollection<RateLimitWindow>(firestore, "rateLimits").doc(
    computeKeyedHash(secretKey, `rate-limit:${limit.name}`, subject),
  );
  await firestore.runTransaction(async (transaction) => {
    const nowMs = getNow().getTime();
    const stored = (await transaction.get(reference)).data();
    const window =
      stored && stored.expiresAt.getTime() > nowMs
        ? stored
        : { id: reference.id, count: 0, expiresAt: new Date(nowMs + limit.windowMs) };
    if (window.count >= limit.maxCount) {
      const minutes = Math.ceil((window.expiresAt.getTime() - nowMs) / 60_000);
      throw new DomainError("rate-limited", { minutes });
    }
    transaction.set(reference, { ...window, count: window.count + 1 });
  });
}
