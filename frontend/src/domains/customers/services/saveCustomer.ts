import { DomainError } from "@bielora/core/common/errors";
import { type CustomerFields, CUSTOMERS } from "@bielora/core/customers/customer";
import { serverTimestamp } from "firebase/firestore";

import { getRecordReference } from "../../../services/firestore";
import { runOnlineTransaction } from "../../../store/onlineTransaction";
import { requireActiveSession } from "../../../store/session";

/**
 * `expectedVersion` is the version that the form loaded, or null for a new customer.
 * Saving a new customer again after a lost reply updates the same document.
 */
export function saveCustomer(
  id: string,
  expectedVersion: number | null,
  fields: CustomerFields,
): Promise<void> {
  const companyId = requireActiveSession().company.id;
  const reference = getRecordReference(companyId, CUSTOMERS, id);
  const changes = { ...fields, updatedAt: serverTimestamp() };
  return runOnlineTransaction(async (transaction) => {
    const stored = (await transaction.get(reference)).data();
    if (!stored) {
      const createdAt = serverTimestamp();
      transaction.set(reference, {
        ...changes,
        id,
        companyId,
        status: "active",
        createdAt,
        version: 1,
      });
      return;
    }
    if (stored.status === "deleted") throw new DomainError("not-found");
    if (expectedVersion !== null && stored.version !== expectedVersion) {
      throw new DomainError("version-conflict");
    }
    transaction.update(reference, { ...changes, version: stored.version + 1 });
  });
}
