import { randomUUID } from "node:crypto";

import { readRequired } from "@bielora/backend/db/references";
import { getInvoiceReference } from "@bielora/backend/domains/invoices/records";
import { type Invoice } from "@bielora/core/invoices/invoice";
import { type Order } from "@bielora/core/orders/order";

import { createFakeInvoicingConnector } from "../../dev/fakes/invoicing";
import { type SeededCompany } from "../../dev/seed/accounts";
import { insertOrder } from "../../dev/seed/records/orders";

export function readInvoice(yard: SeededCompany, invoiceId: string): Promise<Invoice> {
  return readRequired(getInvoiceReference(yard, invoiceId));
}

/** Stores a shipped order, by default of one free-text line, and issues its invoice. */
export async function issueNewInvoice(
  yard: SeededCompany,
  order: Partial<Order> = {},
): Promise<Invoice> {
  const { id: orderId } = await insertOrder(yard, { state: "shipped", ...order });
  const { invoiceId } = await yard.sales.call("invoices", "issueInvoice", { orderId });
  return readInvoice(yard, invoiceId);
}

/** Credits the whole of `invoice`, unless `request` says otherwise. */
export async function creditInvoice(
  yard: SeededCompany,
  invoice: Invoice,
  request = {},
): Promise<Invoice> {
  const { invoiceId } = await yard.sales.call("invoices", "issueCreditNote", {
    invoiceId: invoice.id,
    creditNoteId: randomUUID(),
    quantities: invoice.lines.map((line) => line.qty),
    reason: "",
    shouldRestock: false,
    ...request,
  });
  return readInvoice(yard, invoiceId);
}

/** Connects and enables the fake invoicing software, and returns the channel's id. */
export async function connectInvoicingSoftware(yard: SeededCompany): Promise<string> {
  const channelId = randomUUID();
  const providerId = createFakeInvoicingConnector(yard.company.country).descriptor.id;
  await yard.admin.call("channels", "createChannel", { channelId, providerId });
  await yard.admin.call("channels", "saveConnection", { connectionId: channelId, values: {} });
  await yard.admin.call("channels", "enableChannel", { channelId });
  return channelId;
}
