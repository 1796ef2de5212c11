import type { LockRunner } from "@bielora/core/offline/ports";
import { memoize, Mutex, noop } from "es-toolkit";

const getMutex = memoize((_lockName: string) => new Mutex());

/** A phone runs one instance of the app, but a closed database may still be finishing a task. */
export const runWithLock: LockRunner = async (lockName, task) => {
  const mutex = getMutex(lockName);
  await mutex.acquire();
  try {
    await task();
  } finally {
    mutex.release();
  }
};

/** No other process writes a phone app's storage. */
export function watchQueueStorage(_onChange: () => void): () => void {
  return noop;
}
