import {
  type Company,
  type CompanySettings,
  vatSettingsSchema,
} from "@bielora/core/company/company";
import { isEqual, omit, pick, pickBy } from "es-toolkit";
import { serverTimestamp } from "firebase/firestore";

import { callOperation } from "../../../services/callOperation";
import { getCompanyReference } from "../../../services/firestore";
import { runOnlineTransaction } from "../../../store/onlineTransaction";

const VAT_FIELDS = vatSettingsSchema.keyof().options;

/** Writes only the changed fields, so that another admin's edit of other fields is kept. */
export async function saveCompanySettings(
  original: Company,
  settings: CompanySettings,
): Promise<void> {
  const changes = pickBy(settings, (value, key) => !isEqual(value, original[key]));
  await runOnlineTransaction(async (transaction) => {
    transaction.update(getCompanyReference(original.id), {
      ...omit(changes, VAT_FIELDS),
      updatedAt: serverTimestamp(),
    });
  });
  if (VAT_FIELDS.some((field) => field in changes)) {
    await callOperation("company", "updateVatSettings", pick(changes, VAT_FIELDS));
  }
}
