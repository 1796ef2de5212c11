import { ORDERS } from "@bielora/core/orders/order";
import { getReservationDeadline } from "@bielora/core/storefront/storeOrder";
import { error as logError } from "firebase-functions/logger";

import type { CompanyContext } from "../../auth/context";
import { createSystemContext } from "../../auth/systemContext";
import { getCollection, readRequired } from "../../db/references";
import type { Dependencies } from "../../dependencies";
import { cancelInTransaction } from "../orders/orderActions";

function cancelExpiredOrder(context: CompanyContext, orderId: string): Promise<void> {
  return context.firestore.runTransaction(async (transaction) => {
    const order = await readRequired(getCollection(context, ORDERS).doc(orderId), transaction);
    // Staff may have shipped or invoiced the order since the query.
    if (getReservationDeadline(order)) await cancelInTransaction(context, transaction, order);
  });
}

/** Cancels the store orders of every company whose `getReservationDeadline` has passed. */
export async function cancelExpiredOrders(dependencies: Dependencies): Promise<void> {
  const expiredOrders = await dependencies.firestore
    .collectionGroup(ORDERS.name)
    .where("invoiceId", "==", null)
    .where("state", "==", "confirmed")
    .where("reservedUntil", "<=", dependencies.getNow())
    .get();
  for (const snapshot of expiredOrders.docs) {
    const context = createSystemContext(dependencies, snapshot.get("companyId"));
    await cancelExpiredOrder(context, snapshot.id).catch((error) =>
      logError(`Cancellation of ${snapshot.ref.path} failed`, error),
    );
  }
}
