import { PARTS } from "@bielora/core/stock/part";
import { formatPrefix, PREFIX_COUNTERS } from "@bielora/core/stock/stockNumber";
import { FieldPath } from "firebase-admin/firestore";

import type { CompanyContext } from "../../auth/context";
import { getCollection } from "../../db/references";

function takeNextPrefix(context: CompanyContext): Promise<string> {
  const reference = getCollection(context, PREFIX_COUNTERS).doc("devices");
  return context.firestore.runTransaction(async (transaction) => {
    const index = (await transaction.get(reference)).data()?.nextIndex ?? 0;
    transaction.set(reference, {
      id: reference.id,
      companyId: context.companyId,
      nextIndex: index + 1,
    });
    return formatPrefix(index);
  });
}

async function hasPartsWithPrefix(context: CompanyContext, prefix: string): Promise<boolean> {
  // "." follows "-" in ASCII, so the range covers exactly the ids that start with `${prefix}-`.
  const snapshot = await getCollection(context, PARTS)
    .orderBy(FieldPath.documentId())
    .startAt(`${prefix}-`)
    .endBefore(`${prefix}.`)
    .limit(1)
    .get();
  return !snapshot.empty;
}

/** Allocates a stock number prefix that no other device and no imported part uses. */
export async function allocatePrefix(context: CompanyContext): Promise<{ prefix: string }> {
  let prefix = await takeNextPrefix(context);
  while (await hasPartsWithPrefix(context, prefix)) prefix = await takeNextPrefix(context);
  return { prefix };
}
