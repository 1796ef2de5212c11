import { randomUUID } from "node:crypto";

import { getCollection } from "@bielora/backend/db/references";
import { DomainError } from "@bielora/core/common/errors";
import { INVOICES } from "@bielora/core/invoices/invoice";
import { buildDraftOrder, type OrderFields, ORDERS } from "@bielora/core/orders/order";
import { range } from "es-toolkit";
import { doc, runTransaction, serverTimestamp } from "firebase/firestore";

import { buildOrderLine } from "../../../dev/seed/records/orders";
import type { Random } from "../../support/random";
import type { ClientSession } from "../clientSession";
import type { Device } from "../device";
import { pickDevice, pickPart, type SoakContext } from "../soakContext";

/** Small, so that two clients often act on the same record. */
const CANDIDATE_COUNT = 5;

function pickOnlineDevice(context: SoakContext, random: Random): Device {
  const devices = context.devices.filter((device) => device.isOnline);
  return pickDevice({ ...context, devices }, random, "orders.manage");
}

/**
 * Picks one of the newest records in `state`, or throws `not-found`. It uses the Admin SDK, because
 * a client query opens a Listen target; see `EMPTY_MESSAGE_ASSERTION` in ../listener.ts.
 */
async function pickRecord(
  { yard }: SoakContext,
  random: Random,
  collection: { name: string },
  state: string,
) {
  const { docs } = await getCollection(yard, collection)
    .where("state", "==", state)
    .orderBy("createdAt", "desc")
    .limit(CANDIDATE_COUNT)
    .get();
  if (docs.length === 0) throw new DomainError("not-found");
  return random.pickItem(docs).data();
}

function buildOrderFields(device: Device, random: Random): OrderFields {
  const lines = range(random.nextInt(1, 2)).map(() =>
    buildOrderLine(pickPart(device, random), { qty: random.pickItem([1, 1, 2]), vatRateBps: 2100 }),
  );
  const amounts = { discountCents: 0, shippingCents: 0, pricesIncludeVat: true };
  return { ...amounts, customerId: null, channel: "counter", lines };
}

function acknowledgeInvoice(context: SoakContext, id: string, legalNumber: string): void {
  context.acknowledgements.push({ collection: INVOICES, id, fields: { legalNumber } });
}

/** Like the app, it saves in a transaction that is safe to repeat. */
function saveDraftOrder(session: ClientSession, id: string, fields: OrderFields): Promise<void> {
  const { companyId, userId: createdBy } = session.scope;
  const identity = { id, companyId, createdBy, customerName: "", createdAt: serverTimestamp() };
  const reference = doc(session.getCollection(ORDERS), id);
  return runTransaction(session.firestore, async (transaction) => {
    const snapshot = await transaction.get(reference);
    if (!snapshot.exists()) transaction.set(reference, buildDraftOrder(fields, identity));
  });
}

export async function confirmOrder(context: SoakContext, random: Random): Promise<void> {
  const device = pickOnlineDevice(context, random);
  const id = randomUUID();
  const fields = buildOrderFields(device, random);
  await context.network.sendWithRetries(() => saveDraftOrder(device.session, id, fields));
  context.acknowledgements.push({ collection: ORDERS, id, fields });
  await device.session.call("orders", "confirmOrder", { orderId: id, version: 1 });
  context.acknowledgements.push({ collection: ORDERS, id, nonNullField: "confirmedAt" });
}

export async function shipOrder(context: SoakContext, random: Random): Promise<void> {
  const { session } = pickOnlineDevice(context, random);
  const { id } = await pickRecord(context, random, ORDERS, "confirmed");
  await session.call("orders", "shipOrder", { orderId: id, carrier: "", trackingNumber: "" });
  context.acknowledgements.push({ collection: ORDERS, id, fields: { state: "shipped" } });
}

export async function cancelOrder(context: SoakContext, random: Random): Promise<void> {
  const { session } = pickOnlineDevice(context, random);
  const { id } = await pickRecord(context, random, ORDERS, "confirmed");
  await session.call("orders", "cancelOrder", { orderId: id });
  context.acknowledgements.push({ collection: ORDERS, id, fields: { state: "cancelled" } });
}

export async function issueInvoice(context: SoakContext, random: Random): Promise<void> {
  const { session } = pickOnlineDevice(context, random);
  const { id: orderId } = await pickRecord(context, random, ORDERS, "shipped");
  const { invoiceId, number } = await session.call("invoices", "issueInvoice", { orderId });
  acknowledgeInvoice(context, invoiceId, number);
}

export async function issueCreditNote(context: SoakContext, random: Random): Promise<void> {
  const { session } = pickOnlineDevice(context, random);
  const invoice = await pickRecord(context, random, INVOICES, "paid");
  const { invoiceId, number } = await session.call("invoices", "issueCreditNote", {
    invoiceId: invoice.id,
    creditNoteId: randomUUID(),
    quantities: invoice.lines.map(() => 1),
    reason: "Returned",
    shouldRestock: random.pickItem([true, false]),
  });
  acknowledgeInvoice(context, invoiceId, number);
}

export async function completeCounterSale(context: SoakContext, random: Random): Promise<void> {
  const device = pickOnlineDevice(context, random);
  const id = randomUUID();
  const sale = await device.session.call("orders", "completeCounterSale", {
    orderId: id,
    fields: buildOrderFields(device, random),
    paymentMethod: "cash",
  });
  context.acknowledgements.push({ collection: ORDERS, id, fields: { state: "shipped" } });
  acknowledgeInvoice(context, sale.invoiceId, sale.invoiceNumber);
}
