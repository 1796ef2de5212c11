import { LRUCache } from "lru-cache";

/** Returns the value cached under `key`, calling `load` on a miss. Failures are not cached. */
export type Cache<Value> = (key: string, load: () => Promise<Value>) => Promise<Value>;

const CACHE_TTL_MS = 60 * 60 * 1000;

/** Creates a per-process cache for rarely changing provider data that is not confidential. */
export function createCache<Value extends object | string>(): Cache<Value> {
  const cache = new LRUCache<string, Value>({ max: 500, ttl: CACHE_TTL_MS });
  // Concurrent loads are not shared, so that one company's failure never reaches another company.
  return async (key, load) => {
    const value = cache.get(key) ?? (await load());
    if (!cache.has(key)) cache.set(key, value);
    return value;
  };
}
