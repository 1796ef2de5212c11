import { ORDERS } from "@bielora/core/orders/order";
import { getReservationDeadline } from "@bielora/core/storefront/storeOrder";
import { error as logError } from "firebase-functions/logger";

import type { CompanyContext } from "../../auth/context";
import { createSystemContext } from "../../auth/systemContext";
import { getCollection, readRequired } from "../../db/references";
import type { Dependencies } from "../../dependencies";
import { writeOrderChanges } from "../orders/writeTransition";

function flagExpiredOrder(context: CompanyContext, orderId: string): Promise<void> {
  return context.firestore.runTransaction(async (transaction) => {
    const order = await readRequired(getCollection(context, ORDERS).doc(orderId), transaction);
    // Staff may have shipped, invoiced or cancelled the order since the query.
    if (!getReservationDeadline(order)) return;
    // Clearing `reservedUntil` keeps the next run from restoring a dismissed flag.
    writeOrderChanges(context, transaction, order, {
      flag: "reservation-expired",
      reservedUntil: null,
    });
  });
}

/**
 * Flags the store orders of every company whose `getReservationDeadline` has passed. They keep
 * their reservation, because a bank transfer is not recorded and the order may be paid.
 */
export async function flagExpiredOrders(dependencies: Dependencies): Promise<void> {
  const expiredOrders = await dependencies.firestore
    .collectionGroup(ORDERS.name)
    .where("invoiceId", "==", null)
    .where("state", "==", "confirmed")
    .where("reservedUntil", "<=", dependencies.getNow())
    .get();
  for (const snapshot of expiredOrders.docs) {
    const context = createSystemContext(dependencies, snapshot.get("companyId"));
    await flagExpiredOrder(context, snapshot.id).catch((error) =>
      logError(`Flagging ${snapshot.ref.path} failed`, error),
    );
  }
}
