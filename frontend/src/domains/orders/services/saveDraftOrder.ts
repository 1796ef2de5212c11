import { DomainError } from "@bielora/core/common/errors";
import { CUSTOMERS } from "@bielora/core/customers/customer";
import {
  buildDraftOrder,
  getOrderPartIds,
  type OrderFields,
  ORDERS,
} from "@bielora/core/orders/order";
import { serverTimestamp, type Transaction } from "firebase/firestore";

import { getRecordReference } from "../../../services/firestore";
import { runOnlineTransaction } from "../../../store/onlineTransaction";
import { requireActiveSession } from "../../../store/session";

async function readCustomerName(
  transaction: Transaction,
  companyId: string,
  customerId: string | null,
): Promise<string> {
  if (!customerId) return "";
  const customer = (
    await transaction.get(getRecordReference(companyId, CUSTOMERS, customerId))
  ).data();
  if (!customer || customer.status === "deleted") throw new DomainError("customer-deleted");
  return customer.name;
}

/**
 * `expectedVersion` is the version that the form loaded, or null for a new order.
 * Saving a new order again after a lost reply updates the same document.
 */
export function saveDraftOrder(
  id: string,
  expectedVersion: number | null,
  fields: OrderFields,
): Promise<void> {
  const { company, userId } = requireActiveSession();
  const reference = getRecordReference(company.id, ORDERS, id);
  return runOnlineTransaction(async (transaction) => {
    const [snapshot, customerName] = await Promise.all([
      transaction.get(reference),
      readCustomerName(transaction, company.id, fields.customerId),
    ]);
    const stored = snapshot.data();
    if (!stored) {
      const identity = {
        id,
        companyId: company.id,
        customerName,
        createdBy: userId,
        createdAt: new Date(),
      };
      transaction.set(reference, {
        ...buildDraftOrder(fields, identity),
        createdAt: serverTimestamp(),
        updatedAt: serverTimestamp(),
      });
      return;
    }
    if (stored.state !== "draft") throw new DomainError("order-not-draft");
    if (expectedVersion !== null && stored.version !== expectedVersion) {
      throw new DomainError("version-conflict");
    }
    transaction.update(reference, {
      ...fields,
      customerName,
      partIds: getOrderPartIds(fields.lines),
      updatedAt: serverTimestamp(),
      version: stored.version + 1,
    });
  });
}
