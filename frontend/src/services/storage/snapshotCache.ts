import { parse, stringify } from "devalue";

import { cacheBackend } from "./cacheBackend";

const KEY_PREFIX = "snapshot/v1/";

export const MAX_SNAPSHOT_COUNT = 200;
export const MAX_SNAPSHOT_LENGTH = 500_000;

/** The stored keys, least recently written first. Those of earlier runs count as the oldest. */
let snapshotIndex: Promise<Set<string>> | null = null;

async function loadSnapshotIndex(): Promise<Set<string>> {
  return new Set((await cacheBackend.getKeys()).filter((key) => key.startsWith(KEY_PREFIX)));
}

/** Also cancels the writes that have not started, so that none outlives a sign-out. */
export function resetSnapshotIndex(): void {
  snapshotIndex = null;
}

/** Returns the cached value, with its Dates restored. An unreadable entry is a cache miss. */
export async function readSnapshot<T>(key: string): Promise<T | undefined> {
  try {
    const [serialized] = await cacheBackend.getValues([KEY_PREFIX + key]);
    return serialized ? parse(serialized) : undefined;
  } catch {
    return undefined;
  }
}

/** Best effort: the server still holds a value that is too large or does not fit. */
export async function writeSnapshot(key: string, value: unknown): Promise<void> {
  try {
    const serialized = stringify(value);
    if (serialized.length > MAX_SNAPSHOT_LENGTH) return;
    const pendingIndex = (snapshotIndex ??= loadSnapshotIndex());
    const storedKeys = await pendingIndex;
    if (pendingIndex !== snapshotIndex) return;

    const storageKey = KEY_PREFIX + key;
    storedKeys.delete(storageKey);
    storedKeys.add(storageKey);
    const evictedKeys = [...storedKeys].slice(0, -MAX_SNAPSHOT_COUNT);
    for (const evictedKey of evictedKeys) storedKeys.delete(evictedKey);
    await Promise.all([
      cacheBackend.removeKeys(evictedKeys),
      cacheBackend.setEntries([[storageKey, serialized]]),
    ]);
  } catch (error) {
    console.warn(`Could not cache snapshot ${key}:`, error);
  }
}
