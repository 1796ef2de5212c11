import AsyncStorage from "@react-native-async-storage/async-storage";

const KEY_PREFIX = "cache/";

export function readCache(key: string): Promise<string | null> {
  return AsyncStorage.getItem(KEY_PREFIX + key);
}

export function writeCache(key: string, value: string): Promise<void> {
  return AsyncStorage.setItem(KEY_PREFIX + key, value);
}

export async function clearCache(): Promise<void> {
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(keys.filter((key) => key.startsWith(KEY_PREFIX)));
}
