import { clear, createStore, get, set } from "idb-keyval";

const store = createStore("bielora-cache", "entries");

export async function readCache(key: string): Promise<string | null> {
  return (await get<string>(key, store)) ?? null;
}

export function writeCache(key: string, value: string): Promise<void> {
  return set(key, value, store);
}

export function clearCache(): Promise<void> {
  return clear(store);
}
