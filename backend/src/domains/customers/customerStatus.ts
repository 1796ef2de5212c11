import { DomainError } from "@bielora/core/common/errors";
import { buildEmptyCustomerFields, CUSTOMERS } from "@bielora/core/customers/customer";
import { ORDERS } from "@bielora/core/orders/order";
import { FieldValue } from "firebase-admin/firestore";

import type { CompanyContext } from "../../auth/context";
import { getCollection, readRequired } from "../../db/references";

/**
 * Archives a customer who is on an order, which covers every invoice. Any other customer becomes
 * a tombstone without personal data.
 */
export function removeCustomer(
  context: CompanyContext,
  { customerId }: { customerId: string },
): Promise<{ status: "archived" | "deleted" }> {
  const reference = getCollection(context, CUSTOMERS).doc(customerId);
  const ordersQuery = getCollection(context, ORDERS).where("customerId", "==", customerId).limit(1);
  return context.firestore.runTransaction(async (transaction) => {
    const customer = await readRequired(reference, transaction);
    const isInUse = !(await transaction.get(ordersQuery)).empty;
    const status = isInUse ? "archived" : "deleted";
    transaction.update(reference, {
      ...(isInUse ? {} : buildEmptyCustomerFields(customer.country)),
      status,
      updatedAt: FieldValue.serverTimestamp(),
    });
    return { status };
  });
}

export function restoreCustomer(
  context: CompanyContext,
  { customerId }: { customerId: string },
): Promise<void> {
  const reference = getCollection(context, CUSTOMERS).doc(customerId);
  return context.firestore.runTransaction(async (transaction) => {
    const customer = await readRequired(reference, transaction);
    if (customer.status === "deleted") throw new DomainError("not-found");
    transaction.update(reference, { status: "active", updatedAt: FieldValue.serverTimestamp() });
  });
}
