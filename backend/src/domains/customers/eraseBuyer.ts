import { buildEmptyCustomerFields, CUSTOMERS } from "@bielora/core/customers/customer";
import { type Order, ORDERS } from "@bielora/core/orders/order";
import { FieldValue, type Transaction } from "firebase-admin/firestore";

import { type CompanyScope, getCollection, readRequired } from "../../db/references";
import { writeOrderChanges } from "../orders/writeTransition";

async function hasOrdersOnOtherChannels(
  scope: CompanyScope,
  transaction: Transaction,
  { customerId, channel }: Order,
): Promise<boolean> {
  const snapshot = await transaction.get(
    getCollection(scope, ORDERS).where("customerId", "==", customerId).select("channel"),
  );
  return snapshot.docs.some((document) => document.get("channel") !== channel);
}

/**
 * Erases the personal data that a channel supplied with `order`. Issued invoices are kept, and so
 * is a customer whom the company also knows from another channel.
 */
export function eraseBuyer(scope: CompanyScope, order: Order): Promise<void> {
  const erasedFields = { recipient: null, externalBuyerId: null };
  return scope.firestore.runTransaction(async (transaction) => {
    if (!order.customerId || (await hasOrdersOnOtherChannels(scope, transaction, order))) {
      writeOrderChanges(scope, transaction, order, erasedFields);
      return;
    }
    const reference = getCollection(scope, CUSTOMERS).doc(order.customerId);
    const { country } = await readRequired(reference, transaction);
    transaction.update(reference, {
      ...buildEmptyCustomerFields(country),
      status: "deleted",
      updatedAt: FieldValue.serverTimestamp(),
    });
    writeOrderChanges(scope, transaction, order, {
      ...erasedFields,
      customerId: null,
      customerName: "",
    });
  });
}
