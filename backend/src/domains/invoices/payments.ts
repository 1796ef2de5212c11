import { getCalendarDate } from "@bielora/core/common/calendar";
import { DomainError } from "@bielora/core/common/errors";
import { type Invoice, isUnpaid } from "@bielora/core/invoices/invoice";

import { getInvoiceReference, stampChanges } from "./records";
import type { CompanyContext } from "../../auth/context";
import { getCompanyReference, readRequired } from "../../db/references";

/** Idempotent: a paid invoice keeps its first payment. */
export async function markInvoicePaid(
  context: CompanyContext,
  { invoiceId, ...payment }: { invoiceId: string } & NonNullable<Invoice["payment"]>,
): Promise<void> {
  const { timeZone } = await readRequired(getCompanyReference(context));
  if (payment.date > getCalendarDate(context.getNow(), timeZone)) {
    throw new DomainError("payment-date-in-future");
  }
  const reference = getInvoiceReference(context, invoiceId);
  await context.firestore.runTransaction(async (transaction) => {
    const invoice = await readRequired(reference, transaction);
    if (invoice.state === "paid") return;
    if (!isUnpaid(invoice)) throw new DomainError("invoice-not-payable");
    transaction.update(reference, stampChanges({ state: "paid", payment }));
  });
}

export async function markInvoiceUnpaid(
  context: CompanyContext,
  { invoiceId }: { invoiceId: string },
): Promise<void> {
  const reference = getInvoiceReference(context, invoiceId);
  await context.firestore.runTransaction(async (transaction) => {
    const invoice = await readRequired(reference, transaction);
    if (invoice.state !== "paid") return;
    transaction.update(reference, stampChanges({ state: "issued", payment: null }));
  });
}
