import { addCreditedQuantities, isFullCredit } from "@bielora/core/invoices/creditNote";
import type { Invoice } from "@bielora/core/invoices/invoice";
import { getOrderPartIds, type Order, ORDERS } from "@bielora/core/orders/order";
import type { Part } from "@bielora/core/stock/part";
import type { Transaction } from "firebase-admin/firestore";

import { getInvoiceReference, stampChanges } from "./records";
import type { CompanyContext } from "../../auth/context";
import { getCollection, readRequired } from "../../db/references";
import { readPartsById, writeOrderChanges } from "../orders/writeTransition";
import { writeStockMove } from "../stock/writeStockMove";

/** The records that a credit note changes. */
export interface CreditedSale {
  invoice: Invoice;
  order: Order;
  partsById: Map<string, Part>;
}

export async function readCreditedSale(
  context: CompanyContext,
  transaction: Transaction,
  invoiceId: string,
): Promise<CreditedSale> {
  const invoice = await readRequired(getInvoiceReference(context, invoiceId), transaction);
  const [order, partsById] = await Promise.all([
    readRequired(getCollection(context, ORDERS).doc(invoice.orderId), transaction),
    readPartsById(context, transaction, getOrderPartIds(invoice.lines)),
  ]);
  return { invoice, order, partsById };
}

function writeRestock(
  context: CompanyContext,
  transaction: Transaction,
  creditNote: Invoice,
  partsById: Map<string, Part>,
): void {
  for (const line of creditNote.lines) {
    const part = line.partId && partsById.get(line.partId);
    if (!part) continue;
    const move = {
      delta: -line.qty,
      reservedDelta: 0,
      reason: "return",
      refId: creditNote.id,
    } as const;
    partsById.set(part.id, writeStockMove(context, transaction, part, move));
  }
}

/**
 * Updates the invoice, its order and the stock. Must run once, in the transaction in which
 * `creditNote` becomes issued, so that a draft has no effect to reverse.
 */
export function applyCreditNote(
  context: CompanyContext,
  transaction: Transaction,
  { invoice, order, partsById }: CreditedSale,
  creditNote: Invoice,
): void {
  const isFullyCredited = isFullCredit(invoice, creditNote.creditedQuantities);
  const isRestocked = invoice.isRestocked || creditNote.isRestocked;
  transaction.update(
    getInvoiceReference(context, invoice.id),
    stampChanges({
      state: isFullyCredited ? "credited" : invoice.state,
      creditedQuantities: addCreditedQuantities(invoice, creditNote.creditedQuantities),
      creditedCents: invoice.creditedCents - creditNote.totalCents,
      isRestocked,
    }),
  );
  // An order whose goods came back stays linked, or they could be invoiced and restocked again.
  if (isFullyCredited && !isRestocked) {
    writeOrderChanges(context, transaction, order, { invoiceId: null });
  }
  if (creditNote.isRestocked) writeRestock(context, transaction, creditNote, partsById);
}
