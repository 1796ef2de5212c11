import { DomainError } from "@bielora/core/common/errors";
import { runTransaction, type Transaction } from "firebase/firestore";

import { selectIsOnline, useConnectivityStore } from "./connectivity";
import { getServices } from "../services/services";

/**
 * For writes that bypass the offline queue. Unlike `setDoc` and `updateDoc`, which wait in memory
 * while offline and are lost on restart, it fails at once with `connection-required`.
 */
export async function runOnlineTransaction<T>(
  update: (transaction: Transaction) => Promise<T>,
): Promise<T> {
  if (!selectIsOnline(useConnectivityStore.getState()))
    throw new DomainError("connection-required");
  return runTransaction(getServices().firestore, update);
}
