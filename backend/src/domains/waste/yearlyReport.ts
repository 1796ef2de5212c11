import { SHREDDER_FIGURES, type ShredderShares } from "@bielora/core/waste/massBalance";
import { type RegisterEntry, WASTE_REGISTER } from "@bielora/core/waste/register";
import { buildYearlyReport, type YearlyReport } from "@bielora/core/waste/yearlyReport";
import { chunk, pick, uniq, uniqBy } from "es-toolkit";
import { FieldValue, type Transaction } from "firebase-admin/firestore";

import { updateRegister } from "./registerTasks";
import { readRecords, readTotals } from "./registerTransaction";
import type { CompanyContext } from "../../auth/context";
import { type CompanyScope, getCollection } from "../../db/references";

const MAX_IN_FILTER_VALUES = 30;

/** Reads the year's entries, plus the history of each vehicle whose hulk left in it. */
async function readReportEntries(
  scope: CompanyScope,
  transaction: Transaction,
  year: number,
): Promise<RegisterEntry[]> {
  const register = getCollection(scope, WASTE_REGISTER);
  const entries = await readRecords(
    transaction,
    register.where("reportYears", "array-contains", year),
  );
  const sentVehicleIds = entries
    .filter(({ kind }) => kind === "hulkSent")
    .map((entry) => entry.vehicleId);
  const histories = await Promise.all(
    chunk(uniq(sentVehicleIds), MAX_IN_FILTER_VALUES).map((vehicleIds) =>
      readRecords(transaction, register.where("vehicleId", "in", vehicleIds)),
    ),
  );
  return uniqBy([...entries, ...histories.flat()], (entry) => entry.number);
}

export async function getYearlyReport(
  context: CompanyContext,
  { year }: { year: number },
): Promise<YearlyReport> {
  await updateRegister(context);
  const figures = (await getCollection(context, SHREDDER_FIGURES).doc(String(year)).get()).data();
  const shredderShares = figures ? pick(figures, ["recycledBps", "energyRecoveredBps"]) : null;
  // A read-only transaction sees the totals and the entries at one instant, without taking locks.
  return context.firestore.runTransaction(
    async (transaction) => {
      const totals = await readTotals(context, transaction);
      const entries = await readReportEntries(context, transaction, year);
      return buildYearlyReport({ year, entries, totals, shredderShares });
    },
    { readOnly: true },
  );
}

export async function saveShredderShares(
  context: CompanyContext,
  { year, shares }: { year: number; shares: ShredderShares | null },
): Promise<void> {
  const reference = getCollection(context, SHREDDER_FIGURES).doc(String(year));
  if (!shares) {
    await reference.delete();
    return;
  }
  await reference.set({
    ...shares,
    id: reference.id,
    companyId: context.companyId,
    updatedAt: FieldValue.serverTimestamp(),
    updatedBy: context.actorId,
  });
}
