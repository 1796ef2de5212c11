import { memoize } from "es-toolkit";
import type { App } from "firebase-admin/app";
import { type Firestore, getFirestore, GrpcStatus } from "firebase-admin/firestore";

const CLOSED_TRANSACTION_MESSAGE = "Transaction is invalid or closed";

/**
 * Returns the Firestore client of `app`, which also retries a transaction that the emulator closed
 * under contention. The Admin SDK recognizes only Firestore's wording, "transaction has expired".
 */
export const getEmulatorFirestore = memoize((app: App): Firestore => {
  const firestore = getFirestore(app);
  const runTransaction = firestore.runTransaction.bind(firestore);
  firestore.runTransaction = (updateFunction, options) =>
    runTransaction(async (transaction) => {
      try {
        return await updateFunction(transaction);
      } catch (error) {
        const isClosed =
          error instanceof Error && error.message.includes(CLOSED_TRANSACTION_MESSAGE);
        throw isClosed ? Object.assign(error, { code: GrpcStatus.ABORTED }) : error;
      }
    }, options);
  return firestore;
});
