import { ORDERS } from "@bielora/core/orders/order";
import { PARTS } from "@bielora/core/stock/part";
import { FieldValue } from "firebase-admin/firestore";

import { writeStockMove } from "./writeStockMove";
import type { CompanyContext } from "../../auth/context";
import { getCollection, readRequired } from "../../db/references";

/**
 * Archives a part that an order refers to, which includes every invoiced part. Any other part is
 * written off in the ledger and becomes a tombstone.
 */
export function removePart(
  context: CompanyContext,
  { partId }: { partId: string },
): Promise<{ status: "archived" | "deleted" }> {
  const reference = getCollection(context, PARTS).doc(partId);
  const ordersQuery = getCollection(context, ORDERS)
    .where("partIds", "array-contains", partId)
    .limit(1);
  return context.firestore.runTransaction(async (transaction) => {
    const part = await readRequired(reference, transaction);
    if (part.status === "deleted") return { status: "deleted" };

    const revision = { version: part.version + 1, updatedAt: FieldValue.serverTimestamp() };
    if (!(await transaction.get(ordersQuery)).empty) {
      transaction.update(reference, { ...revision, status: "archived" });
      return { status: "archived" };
    }
    if (part.quantity > 0) {
      writeStockMove(context, transaction, part, {
        delta: -part.quantity,
        reservedDelta: 0,
        reason: "adjust",
        refId: null,
      });
    }
    transaction.update(reference, { ...revision, status: "deleted", photos: [] });
    return { status: "deleted" };
  });
}
