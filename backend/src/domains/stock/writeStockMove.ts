import { type Part, PARTS } from "@bielora/core/stock/part";
import {
  applyMove,
  getRestockChanges,
  STOCK_MOVES,
  type StockMove,
} from "@bielora/core/stock/stockMove";
import { FieldValue, type Transaction } from "firebase-admin/firestore";

import type { CompanyContext } from "../../auth/context";
import { getCollection } from "../../db/references";

/**
 * Writes `move` together with the part's new stock level, and returns the updated part.
 * `part` must have been read in `transaction`.
 */
export function writeStockMove(
  context: CompanyContext,
  transaction: Transaction,
  part: Part,
  move: Pick<StockMove, "delta" | "reservedDelta" | "reason" | "refId">,
): Part {
  const moveReference = getCollection(context, STOCK_MOVES).doc();
  const changes = {
    ...applyMove(part, move),
    ...getRestockChanges(part, move),
    lastMoveId: moveReference.id,
  };
  transaction.create(moveReference, {
    ...move,
    id: moveReference.id,
    companyId: context.companyId,
    partId: part.id,
    at: FieldValue.serverTimestamp(),
    by: context.actorId,
  });
  transaction.update(getCollection(context, PARTS).doc(part.id), {
    ...changes,
    updatedAt: FieldValue.serverTimestamp(),
  });
  return { ...part, ...changes };
}
