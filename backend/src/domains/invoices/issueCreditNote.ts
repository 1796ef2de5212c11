import { getCalendarDate } from "@bielora/core/common/calendar";
import { DomainError } from "@bielora/core/common/errors";
import type { IssueResponse } from "@bielora/core/invoices/contract";
import {
  buildCreditNoteContent,
  type CreditRequest,
  isFullCredit,
} from "@bielora/core/invoices/creditNote";
import { type Invoice, INVOICES } from "@bielora/core/invoices/invoice";
import type { Transaction } from "firebase-admin/firestore";

import { applyCreditNote, type CreditedSale, readCreditedSale } from "./applyCreditNote";
import { runInvoicingTransaction } from "./invoicingTransaction";
import { readIssuerState } from "./issuer";
import { getInvoiceReference } from "./records";
import { writeDocument } from "./writeDocument";
import type { CompanyContext } from "../../auth/context";
import { getCollection } from "../../db/references";

type CreditNoteInput = CreditRequest & { invoiceId: string; creditNoteId: string };

function assertCreditAllowed({ invoice, order }: CreditedSale, request: CreditRequest): void {
  if (invoice.kind !== "invoice" || invoice.state === "draft") {
    throw new DomainError("invoice-not-issued");
  }
  if (order.state === "shipped") return;
  if (request.shouldRestock) throw new DomainError("restock-not-shipped");
  // Shipping takes every ordered unit out of stock, which would include the credited ones.
  const creditsPart = invoice.lines.some((line, index) => line.partId && request.quantities[index]);
  if (creditsPart && !isFullCredit(invoice, request.quantities)) {
    throw new DomainError("partial-credit-not-shipped");
  }
}

/** A draft is not counted in `invoice.creditedQuantities`, so a second note could exceed the invoice. */
async function assertNoDraftCreditNote(
  context: CompanyContext,
  transaction: Transaction,
  invoice: Invoice,
): Promise<void> {
  const drafts = await transaction.get(
    getCollection(context, INVOICES)
      .where("orderId", "==", invoice.orderId)
      .where("state", "==", "draft")
      .limit(1),
  );
  if (!drafts.empty) throw new DomainError("credit-note-pending");
}

async function createCreditNote(
  context: CompanyContext,
  transaction: Transaction,
  input: CreditNoteInput,
): Promise<Invoice> {
  const [sale, existingNote, issuerState] = await Promise.all([
    readCreditedSale(context, transaction, input.invoiceId),
    transaction.get(getInvoiceReference(context, input.creditNoteId)).then((note) => note.data()),
    readIssuerState(context, transaction),
  ]);
  if (existingNote) return existingNote;
  const { invoice } = sale;
  assertCreditAllowed(sale, input);
  if (invoice.external) await assertNoDraftCreditNote(context, transaction, invoice);

  const createdAt = context.getNow();
  const issueDate = getCalendarDate(createdAt, issuerState.company.timeZone);
  const creditNote = writeDocument(context, transaction, {
    id: input.creditNoteId,
    creditOf: invoice.id,
    creditedQuantities: input.quantities,
    isRestocked: input.shouldRestock,
    createdAt,
    content: buildCreditNoteContent(invoice, input, issueDate),
    issuerState,
    // A sale has one fiscal issuer, so a credit note goes wherever its invoice was issued.
    externalIssuer: invoice.external,
  });
  if (creditNote.state !== "draft") applyCreditNote(context, transaction, sale, creditNote);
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
