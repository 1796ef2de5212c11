import { buildNewPart, type NewPart } from "@bielora/core/stock/newPart";
import { type Part, PARTS } from "@bielora/core/stock/part";
import { STOCK_MOVES } from "@bielora/core/stock/stockMove";
import { type DocumentReference, FieldValue, type WithFieldValue } from "firebase-admin/firestore";

import type { CompanyContext } from "../../auth/context";
import { getCollection } from "../../db/references";

/** A Transaction or a WriteBatch. */
interface DocumentWriter {
  set<T>(reference: DocumentReference<T>, data: WithFieldValue<T>): unknown;
}

/**
 * Writes a part with its opening move. It overwrites the document, so the caller must have
 * checked that `newPart.sku` is unused or belongs to a tombstone.
 */
export function writeNewPart(
  context: CompanyContext,
  writer: DocumentWriter,
  newPart: NewPart,
): Part {
  const moveReference = getCollection(context, STOCK_MOVES).doc();
  const { part, openingMove } = buildNewPart(newPart, {
    companyId: context.companyId,
    actorId: context.actorId,
    moveId: moveReference.id,
    now: context.getNow(),
  });
  const serverTime = FieldValue.serverTimestamp();
  writer.set(getCollection(context, PARTS).doc(part.id), {
    ...part,
    createdAt: serverTime,
    updatedAt: serverTime,
  });
  if (openingMove) writer.set(moveReference, { ...openingMove, at: serverTime });
  return part;
}
