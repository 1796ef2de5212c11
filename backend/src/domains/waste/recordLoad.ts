import { DomainError } from "@bielora/core/common/errors";
import {
  getAvailableGrams,
  getLoadSourceKey,
  type LoadFields,
  planLoadChanges,
} from "@bielora/core/waste/load";
import { type RegisterEntry, WASTE_REGISTER } from "@bielora/core/waste/register";
import { minBy, omit } from "es-toolkit";
import { isMatch } from "es-toolkit/compat";
import type { Transaction } from "firebase-admin/firestore";

import { updateRegister } from "./registerTasks";
import { readRecords, runRegisterTransaction } from "./registerTransaction";
import { requirePastDate } from "./requirePastDate";
import type { CompanyContext } from "../../auth/context";
import { getCollection } from "../../db/references";

/** Reads the current entries of the load's code that are dated after it. */
async function readLaterEntries(
  context: CompanyContext,
  transaction: Transaction,
  { wasteCode, eventDate }: LoadFields,
): Promise<RegisterEntry[]> {
  const entries = await readRecords(
    transaction,
    getCollection(context, WASTE_REGISTER)
      .where("wasteCode", "==", wasteCode)
      .where("eventDate", ">", eventDate),
  );
  const firstEntry = minBy(entries, (entry) => entry.number);
  if (!firstEntry) return [];
  // A correction can have another code or date than the entry that it replaces.
  const corrections = await readRecords(
    transaction,
    getCollection(context, WASTE_REGISTER).where("correctsNumber", ">=", firstEntry.number),
  );
  const replacedNumbers = new Set(corrections.map((correction) => correction.correctsNumber));
  return entries.filter((entry) => !replacedNumbers.has(entry.number));
}

export async function recordLoad(
  context: CompanyContext,
  { loadId, fields }: { loadId: string; fields: LoadFields },
): Promise<void> {
  await requirePastDate(context, fields.eventDate);
  await updateRegister(context);
  const sameLoad = getCollection(context, WASTE_REGISTER).where(
    "sourceKey",
    "==",
    getLoadSourceKey(loadId),
  );
  await runRegisterTransaction(context, async ({ transaction, getTotals, append }) => {
    const [recordedLoad] = await readRecords(transaction, sameLoad);
    if (!recordedLoad) {
      const laterEntries = await readLaterEntries(context, transaction, fields);
      const availableGrams = getAvailableGrams(getTotals(), fields.wasteCode, laterEntries);
      append(planLoadChanges(availableGrams, loadId, fields, context.actorId));
    } else if (!isMatch(recordedLoad, omit(fields, ["clearsBalance"]))) {
      // The first reply was lost, and the user changed the form before sending it again.
      throw new DomainError("load-already-recorded", { number: recordedLoad.number });
    }
  });
}
