import { createStore, get, update } from "idb-keyval";

const store = createStore("bielora-device", "entries");

export function readDeviceValue<T>(key: string): Promise<T | undefined> {
  return get<T>(key, store);
}

/** An IndexedDB transaction is atomic across tabs; localStorage is not. */
export async function updateDeviceValue<T>(
  key: string,
  getNextValue: (value: T | undefined) => T,
): Promise<T> {
  let nextValue!: T;
  await update<T>(
    key,
    (value) => {
      nextValue = getNextValue(value);
      return nextValue;
    },
    store,
  );
  return nextValue;
}
