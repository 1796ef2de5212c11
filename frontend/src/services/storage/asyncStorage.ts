import type { KeyValueStorage } from "@bielora/core/offline/ports";
import AsyncStorage from "@react-native-async-storage/async-storage";

/** The AsyncStorage keys that start with `prefix`. Empty batches are skipped: the library rejects them. */
export function createPrefixedStorage(prefix: string): KeyValueStorage {
  const addPrefix = (key: string): string => prefix + key;
  return {
    async getKeys() {
      const keys = await AsyncStorage.getAllKeys();
      return keys.filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length));
    },
    async getValues(keys) {
      if (keys.length === 0) return [];
      const entries = await AsyncStorage.multiGet(keys.map(addPrefix));
      return entries.map(([, value]) => value ?? null);
    },
    async setEntries(entries) {
      if (entries.length === 0) return;
      await AsyncStorage.multiSet(entries.map(([key, value]) => [addPrefix(key), value]));
    },
    async removeKeys(keys) {
      if (keys.length > 0) await AsyncStorage.multiRemove(keys.map(addPrefix));
    },
  };
}
