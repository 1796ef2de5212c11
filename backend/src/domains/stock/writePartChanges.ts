import { type Part, PARTS } from "@bielora/core/stock/part";
import { getReferenceKeys } from "@bielora/core/stock/references";
import { FieldValue, type Transaction } from "firebase-admin/firestore";

import { type CompanyScope, getCollection } from "../../db/references";

/** Writes an edit of `part` and increments its `version`. Quantities need `writeStockMove`. */
export function writePartChanges(
  scope: CompanyScope,
  transaction: Transaction,
  part: Part,
  changes: Partial<Omit<Part, "quantity" | "reserved">>,
): void {
  transaction.update(getCollection(scope, PARTS).doc(part.id), {
    ...changes,
    referenceKeys: getReferenceKeys({ ...part, ...changes }),
    version: part.version + 1,
    updatedAt: FieldValue.serverTimestamp(),
  });
}
