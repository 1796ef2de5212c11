import { parse, stringify } from "devalue";

import { readCache, writeCache } from "./cacheStorage";

/** Returns the cached value, with its Dates restored. An unreadable entry is a cache miss. */
export async function readSnapshot<T>(key: string): Promise<T | undefined> {
  try {
    const serialized = await readCache(key);
    return serialized === null ? undefined : parse(serialized);
  } catch {
    return undefined;
  }
}

/** Best effort: the server still holds the value when storage is full. */
export async function writeSnapshot(key: string, value: unknown): Promise<void> {
  try {
    await writeCache(key, stringify(value));
  } catch (error) {
    console.warn(`Could not cache snapshot ${key}:`, error);
  }
}
