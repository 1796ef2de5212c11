import { randomUUID } from "node:crypto";

import { createRecordConverter, getCollectionPath } from "@bielora/core/common/collection";
import type { ChangesListener } from "@bielora/core/offline/ports";
import { attempt, noop } from "es-toolkit";
import { deleteApp, initializeApp } from "firebase/app";
import {
  collection,
  connectFirestoreEmulator,
  type Firestore,
  getFirestore,
  limit,
  onSnapshot,
  orderBy,
  query,
  where,
} from "firebase/firestore";

import { getPorts, LOOPBACK_HOST, PROJECT_ID } from "../../dev/endpoints";
import type { Account } from "../../dev/seed/accounts";
import { BASE_PORT } from "../support/stack";

/**
 * Under load the emulator can send an empty Listen message. The client SDK then throws this
 * assertion as an uncaught error, and that instance is unusable. So each listener has its own.
 */
const EMPTY_MESSAGE_ASSERTION = "(ID: 2d51)";

/** Thrown by each later use of the failed instance, with the first error as its context. */
const FAILED_INSTANCE_ASSERTION = "(ID: b815)";

/** A failed instance also rethrows its first error for each later message. */
const handledErrors = new WeakSet<Error>();

const activeListeners = new Set<ChangesListener>();

export function isEmptyMessageError(error: Error): boolean {
  return error.message.includes(EMPTY_MESSAGE_ASSERTION);
}

/** `error` does not name its listener, so every replica gets it and listens again. */
export function restartListeners(error: Error): void {
  if (handledErrors.has(error) || error.message.includes(FAILED_INSTANCE_ASSERTION)) return;
  handledErrors.add(error);
  console.warn("The emulator sent an empty Listen message. Restarting the listeners.");
  for (const listener of [...activeListeners]) listener.onError(error);
}

function connectFirestore({ token: { userId, authTime, companyId, role } }: Account): Firestore {
  const firestore = getFirestore(initializeApp({ projectId: PROJECT_ID }, randomUUID()));
  connectFirestoreEmulator(firestore, LOOPBACK_HOST, getPorts(BASE_PORT).firestore, {
    mockUserToken: { sub: userId, auth_time: authTime, companyId, role },
  });
  return firestore;
}

export function watchChanges(account: Account, listener: ChangesListener): () => void {
  const firestore = connectFirestore(account);
  const path = getCollectionPath(account.token.companyId!, { name: listener.collectionName });
  const changes = query(
    collection(firestore, path).withConverter(createRecordConverter()),
    where("updatedAt", ">", new Date(listener.sinceMs)),
    orderBy("updatedAt", "desc"),
    limit(listener.limit),
  );
  const forwardSnapshot = (snapshot) => {
    const documentChanges = snapshot.docChanges().filter(({ type }) => type !== "removed");
    const changedRecords = documentChanges.map((change) => change.doc.data());
    const isCurrent = !snapshot.metadata.fromCache;
    listener.onSnapshot({ changedRecords, size: snapshot.size, isCurrent });
  };
  const options = { includeMetadataChanges: true };
  const unsubscribe = onSnapshot(changes, options, forwardSnapshot, listener.onError);
  activeListeners.add(listener);
  return () => {
    activeListeners.delete(listener);
    // Both calls throw on a failed instance.
    attempt(unsubscribe);
    deleteApp(firestore.app).catch(noop);
  };
}
