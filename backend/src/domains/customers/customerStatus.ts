import { DomainError } from "@bielora/core/common/errors";
import { buildEmptyCustomerFields, CUSTOMERS } from "@bielora/core/customers/customer";
import { INVOICES } from "@bielora/core/invoices/invoice";
import { ORDERS } from "@bielora/core/orders/order";
import { FieldValue, Filter } from "firebase-admin/firestore";

import type { CompanyContext } from "../../auth/context";
import { getCollection, readRequired } from "../../db/references";

/**
 * Archives a customer who is on an order or an invoice. Any other customer becomes a tombstone
 * without personal data.
 */
export function removeCustomer(
  context: CompanyContext,
  { customerId }: { customerId: string },
): Promise<{ status: "archived" | "deleted" }> {
  const reference = getCollection(context, CUSTOMERS).doc(customerId);
  const customerFilter = Filter.where("customerId", "==", customerId);
  return context.firestore.runTransaction(async (transaction) => {
    const [customer, orders, invoices] = await Promise.all([
      readRequired(reference, transaction),
      transaction.get(getCollection(context, ORDERS).where(customerFilter).limit(1)),
      transaction.get(getCollection(context, INVOICES).where(customerFilter).limit(1)),
    ]);
    if (customer.status === "deleted") return { status: "deleted" };
    const isInUse = !orders.empty || !invoices.empty;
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
