import {
  type CompanyRecord,
  createRecordConverter,
  getCollectionPath,
} from "@bielora/core/common/collection";
import type {
  CommandResult,
  DeviceScope,
  QueuedCommand,
} from "@bielora/core/offline/queuedCommand";
import { replayCommand } from "@bielora/core/offline/runCommand";
import { mapValues } from "es-toolkit";
import {
  doc,
  type DocumentReference,
  type Firestore,
  runTransaction,
  serverTimestamp,
} from "firebase/firestore";

const converter = createRecordConverter<CompanyRecord>();

/** Runs `command` and writes its receipt in one Firestore transaction. */
export function runCommandTransaction(
  firestore: Firestore,
  scope: DeviceScope,
  command: QueuedCommand,
): Promise<CommandResult> {
  const getReference = (name: string, id: string): DocumentReference =>
    doc(firestore, getCollectionPath(scope.companyId, { name }), id);
  const serverTime = new Date();

  return runTransaction(firestore, (transaction) =>
    replayCommand(command, scope, {
      serverTime,
      async readRecord(collectionName, id) {
        const snapshot = await transaction.get(getReference(collectionName, id));
        return snapshot.exists() ? converter.fromFirestore(snapshot) : null;
      },
      applyWrite({ type, collectionName, id, fields }) {
        const reference = getReference(collectionName, id);
        const data = mapValues(converter.toFirestore(fields), (value) =>
          value === serverTime ? serverTimestamp() : value,
        );
        if (type === "set") transaction.set(reference, data);
        else if (type === "update") transaction.update(reference, data);
        else transaction.delete(reference);
      },
    }),
  );
}
