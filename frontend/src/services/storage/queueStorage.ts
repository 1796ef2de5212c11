import { createPrefixedStorage } from "./asyncStorage";

export const QUEUE_KEY_PREFIX = "queue/";

/** Holds unsent work, so neither eviction nor sign-out clears it. */
export const queueStorage = createPrefixedStorage(QUEUE_KEY_PREFIX);
