import { DomainError, getErrorDetails } from "@bielora/core/common/errors";
import {
  createEmptyResult,
  type ImportResult,
  type RowOutcome,
} from "@bielora/core/transfer/import/importBatch";
import type { ImportRow } from "@bielora/core/transfer/import/importRow";
import { chunk, compact, isEqual, pickBy, uniq } from "es-toolkit";
import type { CollectionReference, Transaction } from "firebase-admin/firestore";

/** Firestore's limit on the values of an `in` filter. */
const MAX_IN_VALUES = 30;

/** A row with the id of the document that it creates or updates. */
export interface KeyedRow<Values> extends ImportRow<Values> {
  documentId: string;
}

/**
 * Calls `writeRow` once per document and tallies the outcomes. `writeRow` rejects a row by throwing
 * a `DomainError` before it writes.
 */
export function writeRows<Values>(
  rows: KeyedRow<Values>[],
  writeRow: (row: KeyedRow<Values>) => RowOutcome,
): ImportResult {
  const result = createEmptyResult();
  const rowNumbersById = new Map<string, number>();
  for (const row of rows) {
    try {
      const firstRowNumber = rowNumbersById.get(row.documentId);
      if (firstRowNumber) throw new DomainError("import-duplicate-row", { row: firstRowNumber });
      result.counts[writeRow(row)] += 1;
      rowNumbersById.set(row.documentId, row.rowNumber);
    } catch (error) {
      if (!(error instanceof DomainError)) throw error;
      result.errors.push({ ...getErrorDetails(error), rowNumber: row.rowNumber });
    }
  }
  return result;
}

export async function readRowRecords<T>(
  transaction: Transaction,
  collection: CollectionReference<T>,
  rows: KeyedRow<unknown>[],
): Promise<Map<string, T | undefined>> {
  const snapshots = await transaction.getAll(...rows.map((row) => collection.doc(row.documentId)));
  return new Map(snapshots.map((snapshot) => [snapshot.id, snapshot.data()]));
}

/** Finds the records whose `field` equals any non-empty entry of `values`. */
export async function findByFieldValues<T>(
  collection: CollectionReference<T>,
  field: keyof T & string,
  values: (string | undefined)[],
): Promise<T[]> {
  const snapshots = await Promise.all(
    chunk(uniq(compact(values)), MAX_IN_VALUES).map((page) =>
      collection.where(field, "in", page).get(),
    ),
  );
  return snapshots.flatMap((snapshot) => snapshot.docs.map((document) => document.data()));
}

/** Returns the entries of `fields` that differ from `record`, or null if none does. */
export function getChangedFields<Fields extends object>(
  record: NoInfer<Fields>,
  fields: Fields,
): Partial<Fields> | null {
  const changes = pickBy(fields, (value, key) => !isEqual(value, record[key as keyof Fields]));
  return Object.keys(changes).length > 0 ? changes : null;
}
