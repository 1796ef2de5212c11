import { hash } from "node:crypto";
import { setTimeout as sleep } from "node:timers/promises";

import { type CompanyRecord, defineCollection } from "@bielora/core/common/collection";
import { attemptAsync, noop, randomInt } from "es-toolkit";
import type { DocumentReference, Timestamp } from "firebase-admin/firestore";

import { tryConditionalWrite } from "./conditionalWrite";
import { LockTimeoutError } from "./contention";
import { type CompanyScope, getCollection } from "./references";

interface Lock extends CompanyRecord {
  expiresAt: Date;
}

const LOCKS = defineCollection<Lock>("locks");

/** The holder renews its lease, so only the lock of a crashed process expires. */
const LEASE_DURATION_MS = 15_000;
const RENEWAL_INTERVAL_MS = 3000;
const ACQUIRE_TIMEOUT_MS = 45_000;

/** Returns the lock document's write time, or null if another process holds the lock. */
async function tryAcquireLock(
  reference: DocumentReference<Lock>,
  companyId: string,
): Promise<Timestamp | null> {
  const snapshot = await reference.get();
  const storedLock = snapshot.data();
  if (storedLock && storedLock.expiresAt.getTime() > Date.now()) return null;
  const expiresAt = new Date(Date.now() + LEASE_DURATION_MS);
  return tryConditionalWrite(
    storedLock
      ? reference.update({ expiresAt }, { lastUpdateTime: snapshot.updateTime })
      : reference.create({ id: reference.id, companyId, expiresAt }),
  );
}

/** Renews the lease until `signal` aborts. Returns the time of this process's last write. */
async function renewLease(
  reference: DocumentReference<Lock>,
  acquireTime: Timestamp,
  signal: AbortSignal,
): Promise<Timestamp> {
  let lastUpdateTime = acquireTime;
  while (true) {
    await sleep(RENEWAL_INTERVAL_MS, undefined, { signal }).catch(noop);
    if (signal.aborted) return lastUpdateTime;
    const expiresAt = new Date(Date.now() + LEASE_DURATION_MS);
    // A failed renewal must not fail the task. The next one may still precede the expiry.
    const [, result] = await attemptAsync(() =>
      reference.update({ expiresAt }, { lastUpdateTime }),
    );
    lastUpdateTime = result?.writeTime ?? lastUpdateTime;
  }
}

/**
 * Runs `task` exactly once while holding the company's cross-process lock named `name`. Throws
 * `LockTimeoutError` if the lock stays taken for `ACQUIRE_TIMEOUT_MS`.
 */
export async function runWithLock<Result>(
  scope: CompanyScope,
  name: string,
  task: () => Promise<Result>,
): Promise<Result> {
  const reference = getCollection(scope, LOCKS).doc(hash("sha256", name));
  const deadlineMs = Date.now() + ACQUIRE_TIMEOUT_MS;
  let acquireTime = await tryAcquireLock(reference, scope.companyId);
  while (!acquireTime) {
    if (Date.now() > deadlineMs) throw new LockTimeoutError(name);
    await sleep(randomInt(50, 250));
    acquireTime = await tryAcquireLock(reference, scope.companyId);
  }
  const taskEnd = new AbortController();
  const renewal = renewLease(reference, acquireTime, taskEnd.signal);
  try {
    return await task();
  } finally {
    taskEnd.abort();
    await tryConditionalWrite(reference.delete({ lastUpdateTime: await renewal }));
  }
}
