import { isChangedBy, type PartPatch } from "@bielora/core/stock/bulkChange";
import { PARTS } from "@bielora/core/stock/part";

import { writePartChanges } from "./writePartChanges";
import type { CompanyContext } from "../../auth/context";
import { getCollection } from "../../db/references";

/** Applies one page of a bulk change. Skips parts that are missing, deleted or already up to date. */
export async function patchParts(
  context: CompanyContext,
  { patches }: { patches: PartPatch[] },
): Promise<void> {
  const parts = getCollection(context, PARTS);
  await context.firestore.runTransaction(async (transaction) => {
    const snapshots = await transaction.getAll(...patches.map(({ partId }) => parts.doc(partId)));
    for (const [index, { changes }] of patches.entries()) {
      const part = snapshots[index]?.data();
      if (!part || part.status === "deleted" || !isChangedBy(part, changes)) continue;
      writePartChanges(context, transaction, part, changes);
    }
  });
}
