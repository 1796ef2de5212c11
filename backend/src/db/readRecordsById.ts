import type { CollectionDefinition, CompanyRecord } from "@bielora/core/common/collection";
import { compact, uniq } from "es-toolkit";

import { type CompanyScope, getCollection } from "./references";

/** Reads the documents in one request. The result has no entry for a missing document. */
export async function readRecordsById<T extends CompanyRecord>(
  scope: CompanyScope,
  definition: CollectionDefinition<T>,
  ids: readonly string[],
): Promise<Map<string, T>> {
  if (ids.length === 0) return new Map();
  const collection = getCollection(scope, definition);
  const snapshots = await scope.firestore.getAll(...uniq(ids).map((id) => collection.doc(id)));
  const records = compact(snapshots.map((snapshot) => snapshot.data() as T | undefined));
  return new Map(records.map((record) => [record.id, record]));
}
