import { CHANNELS } from "@bielora/core/channels/channel";
import { listMarkupChanges } from "@bielora/core/channels/vatMarkup";
import type { VatSettings } from "@bielora/core/company/company";
import { FieldValue } from "firebase-admin/firestore";

import type { CompanyContext } from "../../auth/context";
import { getCollection, getCompanyReference, readRequired } from "../../db/references";
import { writeChannelUpdate } from "../channels/updateChannel";

/** Stores `changes` and rebases the channels' markups in one transaction. Idempotent. */
export function updateVatSettings(
  context: CompanyContext,
  changes: Partial<VatSettings>,
): Promise<void> {
  const reference = getCompanyReference(context);
  return context.firestore.runTransaction(async (transaction) => {
    const company = await readRequired(reference, transaction);
    const snapshot = await transaction.get(getCollection(context, CHANNELS));
    const channels = snapshot.docs.map((document) => document.data());
    const settings = { ...company, ...changes };

    for (const { channel, markupBps } of listMarkupChanges(channels, company, settings)) {
      await writeChannelUpdate(context, transaction, channel, {
        changes: { markupBps },
        resend: "changed",
      });
    }
    const hasNewBasis = settings.pricesIncludeVat !== company.pricesIncludeVat;
    transaction.update(reference, {
      ...changes,
      ...(hasNewBasis && { vatBasisChangedAt: FieldValue.serverTimestamp() }),
      updatedAt: FieldValue.serverTimestamp(),
    });
  });
}
