import { maxBy } from "es-toolkit";
import type { Firestore, WriteBatch } from "firebase-admin/firestore";

/** One atomic change to a restored database. Planning again after it is applied no longer lists it. */
export interface Repair {
  description: string;
  addWrites(batch: WriteBatch): void;
  /** Does the work of the triggers, which are not deployed during a restore. */
  runAfterCommit?(): Promise<void>;
}

interface NumberedRecord {
  number: string;
  createdAt: Date;
}

/** Copying into a database that has issued a document since the restore could store a number twice. */
export function assertSourceIsNewer(
  sourceRecords: NumberedRecord[],
  targetRecords: NumberedRecord[],
): void {
  const [sourceRecord, targetRecord] = [sourceRecords, targetRecords].map((records) =>
    maxBy(records, (record) => record.createdAt.getTime()),
  );
  if (targetRecord && (!sourceRecord || targetRecord.createdAt > sourceRecord.createdAt)) {
    throw new Error(
      `${targetRecord.number} is newer than every such document in the source database`,
    );
  }
}

export async function applyRepairs(firestore: Firestore, repairs: Repair[]): Promise<void> {
  for (const repair of repairs) {
    const batch = firestore.batch();
    repair.addWrites(batch);
    await batch.commit();
    await repair.runAfterCommit?.();
  }
}
