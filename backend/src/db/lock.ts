import { hash } from "node:crypto";
import { setTimeout as sleep } from "node:timers/promises";

import { type CompanyRecord, defineCollection } from "@bielora/core/common/collection";
import { randomInt } from "es-toolkit";
import type { DocumentReference, Timestamp } from "firebase-admin/firestore";

import { tryConditionalWrite } from "./conditionalWrite";
import { type CompanyScope, getCollection } from "./references";

interface Lock extends CompanyRecord {
  expiresAt: Date;
}

const LOCKS = defineCollection<Lock>("locks");

/** The lock of a crashed process is free again after this time. */
const LOCK_DURATION_MS = 120_000;
const ACQUIRE_TIMEOUT_MS = 45_000;

/** Returns the lock document's write time, or null if another process holds the lock. */
async function tryAcquireLock(
  reference: DocumentReference<Lock>,
  companyId: string,
): Promise<Timestamp | null> {
  const snapshot = await reference.get();
  const storedLock = snapshot.data();
  if (storedLock && storedLock.expiresAt.getTime() > Date.now()) return null;
  const expiresAt = new Date(Date.now() + LOCK_DURATION_MS);
  return tryConditionalWrite(
    storedLock
      ? reference.update({ expiresAt }, { lastUpdateTime: snapshot.updateTime })
      : reference.create({ id: reference.id, companyId, expiresAt }),
  );
}

/** Runs `task` exactly once while holding the company's cross-process lock named `name`. */
export async function runWithLock<Result>(
  scope: CompanyScope,
  name: string,
  task: () => Promise<Result>,
): Promise<Result> {
  const reference = getCollection(scope, LOCKS).doc(hash("sha256", name));
  const timeout = AbortSignal.timeout(ACQUIRE_TIMEOUT_MS);
  let lastUpdateTime = await tryAcquireLock(reference, scope.companyId);
  while (!lastUpdateTime) {
    timeout.throwIfAborted();
    await sleep(randomInt(50, 250));
    lastUpdateTime = await tryAcquireLock(reference, scope.companyId);
  }
  try {
    return await task();
  } finally {
    await tryConditionalWrite(reference.delete({ lastUpdateTime }));
  }
}
