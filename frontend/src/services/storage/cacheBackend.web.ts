import type { KeyValueStorage } from "@bielora/core/offline/ports";
import { createStore, delMany, getMany, keys, setMany } from "idb-keyval";

const store = createStore("bielora-cache", "entries");

/** IndexedDB, because a browser's AsyncStorage holds only about 5 MB. */
export const cacheBackend: KeyValueStorage = {
  getKeys: () => keys<string>(store),
  async getValues(requestedKeys) {
    const values = await getMany<string | undefined>(requestedKeys, store);
    return values.map((value) => value ?? null);
  },
  setEntries: (entries) => setMany(entries, store),
  removeKeys: (removedKeys) => delMany(removedKeys, store),
};

export const IS_QUOTA_SHARED: boolean = false;
