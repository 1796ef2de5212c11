import { planShortfallChanges } from "@bielora/core/waste/correction";
import {
  applyChanges,
  createEmptyTotals,
  REGISTER_TOTALS,
  REGISTER_TOTALS_ID,
  type RegisterChange,
  type RegisterEntry,
  type RegisterTotals,
  WASTE_REGISTER,
} from "@bielora/core/waste/register";
import type { Query, Transaction } from "firebase-admin/firestore";

import type { CompanyContext } from "../../auth/context";
import { type CompanyScope, getCollection } from "../../db/references";

/** Every writer of a company's register contends for its totals document. */
const MAX_ATTEMPTS = 15;

export interface RegisterWriter {
  transaction: Transaction;
  getTotals(): RegisterTotals;
  /** Numbers and creates the entries. Firestore allows no read after the first call. */
  append(changes: readonly RegisterChange[]): RegisterEntry[];
}

export async function readRecords<T>(transaction: Transaction, query: Query<T>): Promise<T[]> {
  return (await transaction.get(query)).docs.map((document) => document.data());
}

export async function readTotals(
  scope: CompanyScope,
  transaction: Transaction,
): Promise<RegisterTotals> {
  const snapshot = await transaction.get(
    getCollection(scope, REGISTER_TOTALS).doc(REGISTER_TOTALS_ID),
  );
  return snapshot.data() ?? createEmptyTotals(scope.companyId);
}

/** The only way to write the register. Numbers, entries and totals commit together. */
export function runRegisterTransaction(
  context: CompanyContext,
  update: (register: RegisterWriter) => Promise<unknown>,
): Promise<void> {
  return context.firestore.runTransaction(
    async (transaction) => {
      const initialTotals = await readTotals(context, transaction);
      let totals = initialTotals;
      const appendedChanges: RegisterChange[] = [];

      function appendChanges(changes: readonly RegisterChange[]): RegisterEntry[] {
        const result = applyChanges(totals, changes, context.getNow());
        totals = result.totals;
        appendedChanges.push(...changes);
        for (const entry of result.entries) {
          transaction.create(getCollection(context, WASTE_REGISTER).doc(entry.id), entry);
        }
        return result.entries;
      }

      await update({ transaction, getTotals: () => totals, append: appendChanges });
      appendChanges(planShortfallChanges(totals, appendedChanges));
      if (totals.lastNumber !== initialTotals.lastNumber) {
        transaction.set(getCollection(context, REGISTER_TOTALS).doc(totals.id), totals);
      }
    },
    { maxAttempts: MAX_ATTEMPTS },
  );
}
