import { createPrefixedStorage } from "./asyncStorage";

export const cacheBackend = createPrefixedStorage("cache/");

/** The cache and the command queue are both in AsyncStorage. */
export const IS_QUOTA_SHARED: boolean = true;
