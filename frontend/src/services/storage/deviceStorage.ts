import AsyncStorage from "@react-native-async-storage/async-storage";
import { Mutex } from "es-toolkit";

const KEY_PREFIX = "device/";

const updateMutex = new Mutex();

/** Reads a small JSON value that neither cache eviction nor sign-out removes. */
export async function readDeviceValue<T>(key: string): Promise<T | undefined> {
  const serialized = await AsyncStorage.getItem(KEY_PREFIX + key);
  return serialized ? JSON.parse(serialized) : undefined;
}

/** Replaces a value atomically and returns the new value. */
export async function updateDeviceValue<T>(
  key: string,
  getNextValue: (value: T | undefined) => T,
): Promise<T> {
  await updateMutex.acquire();
  try {
    const nextValue = getNextValue(await readDeviceValue<T>(key));
    await AsyncStorage.setItem(KEY_PREFIX + key, JSON.stringify(nextValue));
    return nextValue;
  } finally {
    updateMutex.release();
  }
}
