import type { KeyValueStorage } from "@bielora/core/offline/ports";

/** `isWritable` returning false drops writes, as a process that was killed would. */
export function createMemoryStorage(
  entries: Map<string, string>,
  isWritable = () => true,
): KeyValueStorage {
  return {
    getKeys: async () => [...entries.keys()],
    getValues: async (keys) => keys.map((key) => entries.get(key) ?? null),
    async setEntries(newEntries) {
      if (isWritable()) for (const [key, value] of newEntries) entries.set(key, value);
    },
    async removeKeys(keys) {
      if (isWritable()) for (const key of keys) entries.delete(key);
    },
  };
}
