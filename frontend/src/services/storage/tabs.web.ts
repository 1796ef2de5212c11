import type { LockRunner } from "@bielora/core/offline/ports";
import { throttle } from "es-toolkit";

import { QUEUE_KEY_PREFIX } from "./queueStorage";

const RELOAD_INTERVAL_MS = 250;

/** Web Locks need a secure context. Without them, receipts still prevent a repeated command. */
export const runWithLock: LockRunner = async (lockName, task) => {
  await (window.isSecureContext ? navigator.locks.request(lockName, task) : task());
};

/** Calls `onChange` when another tab changes the command queue. Returns unsubscribe. */
export function watchQueueStorage(onChange: () => void): () => void {
  const controller = new AbortController();
  const { signal } = controller;
  const notifyChange = throttle(onChange, RELOAD_INTERVAL_MS, { signal });
  window.addEventListener(
    "storage",
    ({ key }) => {
      if (key?.startsWith(QUEUE_KEY_PREFIX)) notifyChange();
    },
    { signal },
  );
  return () => controller.abort();
}
