import { DomainError } from "@bielora/core/common/errors";
import { type Invoice, INVOICES } from "@bielora/core/invoices/invoice";
import type { CounterSale, CounterSaleResult } from "@bielora/core/orders/contract";
import { buildDraftOrder, type Order, orderFieldsSchema, ORDERS } from "@bielora/core/orders/order";
import { isEqual } from "es-toolkit";
import type { Transaction } from "firebase-admin/firestore";

import { writeNewOrder, writeTransition } from "./writeTransition";
import type { CompanyContext } from "../../auth/context";
import { getCollection, readRequired } from "../../db/references";
import { runInvoicingTransaction } from "../invoices/invoicingTransaction";
import { readInvoiceSource, writeInvoice } from "../invoices/issueInvoice";

async function writeCounterSale(
  context: CompanyContext,
  transaction: Transaction,
  { orderId, fields, paymentMethod }: CounterSale,
): Promise<Invoice> {
  const source = await readInvoiceSource(context, transaction, fields);
  const draft = buildDraftOrder(fields, {
    id: orderId,
    companyId: context.companyId,
    customerName: source.customer?.name ?? "",
    createdBy: context.actorId,
    createdAt: context.getNow(),
  });
  writeNewOrder(context, transaction, draft);
  const confirmed = writeTransition(
    context,
    transaction,
    { order: draft, partsById: source.parts },
    "confirm",
  );
  const shipped = writeTransition(context, transaction, confirmed, "ship");
  return writeInvoice(context, transaction, source, shipped.order, { paymentMethod, isPaid: true });
}

/** Answers a repeated request, unless the user changed the sale after the reply was lost. */
function readCompletedSale(
  context: CompanyContext,
  transaction: Transaction,
  order: Order,
  { fields }: CounterSale,
): Promise<Invoice> {
  if (!order.invoiceId || !isEqual(orderFieldsSchema.parse(order), fields)) {
    throw new DomainError("counter-sale-already-completed");
  }
  return readRequired(getCollection(context, INVOICES).doc(order.invoiceId), transaction);
}

/** Creates, confirms and ships an order and issues its paid invoice, in one transaction. */
export async function completeCounterSale(
  context: CompanyContext,
  sale: CounterSale,
): Promise<CounterSaleResult> {
  const invoice = await runInvoicingTransaction(context, async (transaction) => {
    const order = (await transaction.get(getCollection(context, ORDERS).doc(sale.orderId))).data();
    return order
      ? readCompletedSale(context, transaction, order, sale)
      : writeCounterSale(context, transaction, sale);
  });
  return {
    invoiceId: invoice.id,
    invoiceNumber: invoice.legalNumber,
    totalCents: invoice.totalCents,
    isSalesRecord: !invoice.isFiscal,
  };
}
