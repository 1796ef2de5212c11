import { getCalendarDate } from "@bielora/core/common/calendar";
import { DomainError } from "@bielora/core/common/errors";
import type { IssueResponse } from "@bielora/core/invoices/contract";
import {
  addCreditedQuantities,
  buildCreditNoteContent,
  type CreditRequest,
  getRemainingQuantities,
} from "@bielora/core/invoices/creditNote";
import type { Invoice } from "@bielora/core/invoices/invoice";
import { getOrderPartIds, type Order, ORDERS } from "@bielora/core/orders/order";
import type { Part } from "@bielora/core/stock/part";
import type { Transaction } from "firebase-admin/firestore";

import { runInvoicingTransaction } from "./invoicingTransaction";
import { readIssuerState } from "./issuer";
import { getInvoiceReference, stampChanges } from "./records";
import { writeDocument } from "./writeDocument";
import type { CompanyContext } from "../../auth/context";
import { getCollection, readRequired } from "../../db/references";
import { readPartsById, writeOrderChanges } from "../orders/writeTransition";
import { writeStockMove } from "../stock/writeStockMove";

type CreditNoteInput = CreditRequest & { invoiceId: string; creditNoteId: string };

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

function writeCreditedInvoice(
  context: CompanyContext,
  transaction: Transaction,
  { invoice, order, creditNote }: { invoice: Invoice; order: Order; creditNote: Invoice },
  quantities: number[],
): void {
  const creditedQuantities = addCreditedQuantities(invoice, quantities);
  const remainingQuantities = getRemainingQuantities({ ...invoice, creditedQuantities });
  const isFullyCredited = remainingQuantities.every((quantity) => quantity === 0);
  const isRestocked = invoice.isRestocked || creditNote.isRestocked;
  transaction.update(
    getInvoiceReference(context, invoice.id),
    stampChanges({
      state: isFullyCredited ? "credited" : invoice.state,
      creditedQuantities,
      creditedCents: invoice.creditedCents - creditNote.totalCents,
      isRestocked,
    }),
  );
  // An order whose goods came back stays linked, or they could be invoiced and restocked again.
  if (isFullyCredited && !isRestocked) {
    writeOrderChanges(context, transaction, order, { invoiceId: null });
  }
}

async function createCreditNote(
  context: CompanyContext,
  transaction: Transaction,
  input: CreditNoteInput,
): Promise<Invoice> {
  const [invoice, existingNote, issuerState] = await Promise.all([
    readRequired(getInvoiceReference(context, input.invoiceId), transaction),
    transaction.get(getInvoiceReference(context, input.creditNoteId)).then((note) => note.data()),
    readIssuerState(context, transaction),
  ]);
  if (existingNote) return existingNote;
  if (invoice.kind !== "invoice" || invoice.state === "draft")
    throw new DomainError("invoice-not-issued");

  const [order, partsById] = await Promise.all([
    readRequired(getCollection(context, ORDERS).doc(invoice.orderId), transaction),
    readPartsById(context, transaction, input.shouldRestock ? getOrderPartIds(invoice.lines) : []),
  ]);
  if (input.shouldRestock && order.state !== "shipped")
    throw new DomainError("restock-not-shipped");

  const createdAt = context.getNow();
  const issueDate = getCalendarDate(createdAt, issuerState.company.timeZone);
  const creditNote = writeDocument(context, transaction, {
    id: input.creditNoteId,
    creditOf: invoice.id,
    isRestocked: input.shouldRestock,
    createdAt,
    content: buildCreditNoteContent(invoice, input, issueDate),
    issuerState,
    // A sale has one fiscal issuer, so a credit note goes wherever its invoice was issued.
    externalIssuer: invoice.external,
  });
  writeCreditedInvoice(context, transaction, { invoice, order, creditNote }, input.quantities);
  if (input.shouldRestock) writeRestock(context, transaction, creditNote, partsById);
  return creditNote;
}

/** Idempotent for one `creditNoteId`. */
export async function issueCreditNote(
  context: CompanyContext,
  input: CreditNoteInput,
): Promise<IssueResponse> {
  const creditNote = await runInvoicingTransaction(context, (transaction) =>
    createCreditNote(context, transaction, input),
  );
  return { invoiceId: creditNote.id, number: creditNote.legalNumber };
}
