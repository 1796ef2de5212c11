import { INVOICES } from "@bielora/core/invoices/invoice";
import { ORDERS } from "@bielora/core/orders/order";
import {
  getRevenueEntries,
  ORDER_REVENUES,
  type RevenueEntry,
  SALES_MONTHS,
} from "@bielora/core/reports/revenue";
import { groupBy, isEqual, mapValues, sumBy } from "es-toolkit";
import { FieldValue, type Transaction } from "firebase-admin/firestore";

import {
  type CompanyScope,
  getCollection,
  getCompanyReference,
  readRequired,
} from "../../db/references";
import { readPartsById } from "../orders/writeTransition";

function buildIncrements(
  entries: RevenueEntry[],
  key: "channel" | "vehicleId",
): Record<string, FieldValue> {
  return mapValues(
    groupBy(entries, (entry) => String(entry[key])),
    (group) => FieldValue.increment(sumBy(group, (entry) => entry.netCents)),
  );
}

function addToSalesMonths(
  scope: CompanyScope,
  transaction: Transaction,
  entries: RevenueEntry[],
): void {
  for (const [month, monthEntries] of Object.entries(groupBy(entries, (entry) => entry.month))) {
    const donorEntries = monthEntries.filter((entry) => entry.vehicleId !== null);
    transaction.set(
      getCollection(scope, SALES_MONTHS).doc(month),
      {
        companyId: scope.companyId,
        month,
        netCentsByChannel: buildIncrements(monthEntries, "channel"),
        // A merge replaces the stored map when it is given an empty one.
        ...(donorEntries.length > 0 && {
          netCentsByVehicle: buildIncrements(donorEntries, "vehicleId"),
        }),
      },
      { merge: true },
    );
  }
}

/**
 * Replaces an order's contribution to the monthly sales totals with its current revenue.
 * It reads the current state, so triggers may repeat and arrive in any order.
 */
export async function refreshOrderRevenue(scope: CompanyScope, orderId: string): Promise<void> {
  const company = await readRequired(getCompanyReference(scope));
  const revenueReference = getCollection(scope, ORDER_REVENUES).doc(orderId);
  await scope.firestore.runTransaction(async (transaction) => {
    const [order, invoiceSnapshot, revenueSnapshot] = await Promise.all([
      readRequired(getCollection(scope, ORDERS).doc(orderId), transaction),
      transaction.get(getCollection(scope, INVOICES).where("orderId", "==", orderId)),
      transaction.get(revenueReference),
    ]);
    const invoices = invoiceSnapshot.docs.map((document) => document.data());
    const parts = await readPartsById(scope, transaction, order.partIds);
    const entries = getRevenueEntries({ company, order, invoices, parts });
    const previousEntries = revenueSnapshot.data()?.entries ?? [];
    if (isEqual(entries, previousEntries)) return;

    const reversals = previousEntries.map((entry) => ({ ...entry, netCents: -entry.netCents }));
    addToSalesMonths(scope, transaction, [...reversals, ...entries]);
    transaction.set(revenueReference, { id: orderId, companyId: scope.companyId, entries });
  });
}
