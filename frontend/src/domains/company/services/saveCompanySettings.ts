import type { Company, CompanySettings } from "@bielora/core/company/company";
import { isEqual, pickBy } from "es-toolkit";
import { serverTimestamp } from "firebase/firestore";

import { getCompanyReference } from "../../../services/firestore";
import { runOnlineTransaction } from "../../../store/onlineTransaction";

/** Writes only the changed fields, so that another admin's edit of other fields is kept. */
export function saveCompanySettings(original: Company, settings: CompanySettings): Promise<void> {
  const changes = pickBy(settings, (value, key) => !isEqual(value, original[key]));
  return runOnlineTransaction(async (transaction) => {
    transaction.update(getCompanyReference(original.id), {
      ...changes,
      updatedAt: serverTimestamp(),
    });
  });
}
