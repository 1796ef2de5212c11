import { CHANNELS } from "@bielora/core/channels/channel";
import { DomainError } from "@bielora/core/common/errors";
import { CUSTOMERS } from "@bielora/core/customers/customer";
import type { InvoicePreview, InvoiceTarget, IssueResponse } from "@bielora/core/invoices/contract";
import { type Invoice, INVOICES } from "@bielora/core/invoices/invoice";
import {
  buildInvoiceContent,
  type InvoiceRecords,
  type InvoiceTerms,
  isInvoiceable,
} from "@bielora/core/invoices/invoiceContent";
import {
  findIssueError,
  isSalesRecord,
  type IssuerState,
} from "@bielora/core/invoices/issueDocument";
import { getOrderPartIds, type Order, ORDERS } from "@bielora/core/orders/order";
import type { Part } from "@bielora/core/stock/part";
import type { Transaction } from "firebase-admin/firestore";

import { runInvoicingTransaction } from "./invoicingTransaction";
import {
  type ExternalIssuer,
  findExternalIssuer,
  getInvoicingStatus,
  readIssuerState,
} from "./issuer";
import { getInvoiceReference } from "./records";
import { writeDocument } from "./writeDocument";
import type { CompanyContext } from "../../auth/context";
import { getCollection, readRequired } from "../../db/references";
import { readPartsById, writeOrderChanges } from "../orders/writeTransition";

interface InvoiceSource extends IssuerState, Pick<InvoiceRecords, "customer"> {
  parts: Map<string, Part>;
  externalIssuer: ExternalIssuer | null;
}

/** The read half of Issue. `order` need not be stored yet. */
export async function readInvoiceSource(
  context: CompanyContext,
  transaction: Transaction,
  { customerId, lines }: Pick<Order, "customerId" | "lines">,
): Promise<InvoiceSource> {
  const [issuerState, customer, parts, externalIssuer] = await Promise.all([
    readIssuerState(context, transaction),
    customerId
      ? readRequired(getCollection(context, CUSTOMERS).doc(customerId), transaction)
      : null,
    readPartsById(context, transaction, getOrderPartIds(lines)),
    findExternalIssuer(context),
  ]);
  if (customer?.status === "deleted") throw new DomainError("customer-deleted");
  return { ...issuerState, customer, parts, externalIssuer };
}

/** The write half of Issue. It updates `order`, so a new order must be written first. */
export function writeInvoice(
  context: CompanyContext,
  transaction: Transaction,
  source: InvoiceSource,
  order: Order,
  terms: Partial<InvoiceTerms>,
): Invoice {
  if (!isInvoiceable(order)) throw new DomainError("order-not-invoiceable");
  const createdAt = context.getNow();
  const content = buildInvoiceContent({ ...source, order }, terms, createdAt);
  if (content.dueDate < content.issueDate) throw new DomainError("due-date-in-past");
  const invoice = writeDocument(context, transaction, {
    id: getCollection(context, INVOICES).doc().id,
    creditOf: null,
    creditedQuantities: content.lines.map(() => 0),
    isRestocked: false,
    createdAt,
    content,
    issuerState: source,
    externalIssuer: isSalesRecord(content, source) ? null : source.externalIssuer,
  });
  writeOrderChanges(context, transaction, order, { invoiceId: invoice.id });
  return invoice;
}

async function readOrder(
  context: CompanyContext,
  transaction: Transaction,
  target: InvoiceTarget,
): Promise<Order> {
  const order = await readRequired(getCollection(context, ORDERS).doc(target.orderId), transaction);
  return { ...order, customerId: order.customerId ?? target.customerId ?? null };
}

/** Idempotent: an order that has a live invoice gets that invoice. */
export async function issueInvoice(
  context: CompanyContext,
  input: InvoiceTarget & Partial<InvoiceTerms>,
): Promise<IssueResponse> {
  const invoice = await runInvoicingTransaction(context, async (transaction) => {
    const order = await readOrder(context, transaction, input);
    if (order.invoiceId)
      return readRequired(getInvoiceReference(context, order.invoiceId), transaction);
    const source = await readInvoiceSource(context, transaction, order);
    return writeInvoice(context, transaction, source, order, input);
  });
  return { invoiceId: invoice.id, number: invoice.legalNumber };
}

/** Generates an order's draft invoice, and stores nothing. */
export function previewInvoice(
  context: CompanyContext,
  target: InvoiceTarget,
): Promise<InvoicePreview> {
  return context.firestore.runTransaction(
    async (transaction) => {
      const order = await readOrder(context, transaction, target);
      if (!isInvoiceable(order)) throw new DomainError("order-not-invoiceable");
      const [source, status, channel] = await Promise.all([
        readInvoiceSource(context, transaction, order),
        getInvoicingStatus(context),
        getCollection(context, CHANNELS).doc(order.channel).get(),
      ]);
      const content = buildInvoiceContent({ ...source, order }, {}, context.getNow());
      const error = findIssueError(content, source.externalIssuer ? null : source);
      return { content, error, status, isMarketplaceOrder: channel.data()?.kind === "marketplace" };
    },
    { readOnly: true },
  );
}
