import { DomainError } from "@bielora/core/common/errors";
import { parseInput } from "@bielora/core/common/validation";
import { isProviderOrder } from "@bielora/core/orders/incomingOrder";
import { getOrderPartIds, type Order, ORDERS, type Shipment } from "@bielora/core/orders/order";
import { createOrderSchema } from "@bielora/core/orders/orderSchema";
import { ORDER_TRANSITIONS, type OrderAction } from "@bielora/core/orders/orderState";
import type { Transaction } from "firebase-admin/firestore";

import { readPartsById, writeOrderChanges, writeTransition } from "./writeTransition";
import type { CompanyContext } from "../../auth/context";
import { getCollection, getCompanyReference, readRequired } from "../../db/references";
import { queueShipmentNotice } from "../channels/queueShipmentNotice";
import { requeueListings } from "../channels/sync/requeueListings";

/**
 * Calls `applyAction` in a transaction, unless the order is already in the target state of `action`.
 * Returns the order as it was before.
 */
function runOrderAction(
  context: CompanyContext,
  orderId: string,
  action: OrderAction,
  applyAction: (transaction: Transaction, order: Order) => Promise<unknown>,
): Promise<Order> {
  return context.firestore.runTransaction(async (transaction) => {
    const order = await readRequired(getCollection(context, ORDERS).doc(orderId), transaction);
    if (order.state !== ORDER_TRANSITIONS[action].to) await applyAction(transaction, order);
    return order;
  });
}

export async function confirmOrder(
  context: CompanyContext,
  { orderId, version }: { orderId: string; version: number },
): Promise<void> {
  const { country } = await readRequired(getCompanyReference(context));
  await runOrderAction(context, orderId, "confirm", async (transaction, order) => {
    if (order.version !== version) throw new DomainError("version-conflict");
    // `lines` and `partIds` are written back, because the stored ones are unchecked client input.
    const { lines } = parseInput(createOrderSchema(country), order);
    const partIds = getOrderPartIds(lines);
    const partsById = await readPartsById(context, transaction, partIds);
    writeTransition(context, transaction, { order, partsById }, "confirm", { lines, partIds });
  });
}

export async function shipOrder(
  context: CompanyContext,
  { orderId, ...shipment }: { orderId: string } & Shipment,
): Promise<void> {
  await runOrderAction(context, orderId, "ship", async (transaction, order) => {
    const partsById = await readPartsById(context, transaction, order.partIds);
    writeTransition(context, transaction, { order, partsById }, "ship", shipment);
    queueShipmentNotice(context, transaction, order, shipment);
  });
}

/** Reads the parts that `order` has reserved, then cancels it. Must precede the transaction's writes. */
export async function cancelInTransaction(
  context: CompanyContext,
  transaction: Transaction,
  order: Order,
): Promise<Order> {
  const reservedPartIds = order.state === "confirmed" ? order.partIds : [];
  const partsById = await readPartsById(context, transaction, reservedPartIds);
  return writeTransition(context, transaction, { order, partsById }, "cancel").order;
}

export async function cancelOrder(
  context: CompanyContext,
  { orderId }: { orderId: string },
): Promise<void> {
  const order = await runOrderAction(context, orderId, "cancel", (transaction, storedOrder) =>
    cancelInTransaction(context, transaction, storedOrder),
  );
  if (isProviderOrder(order)) {
    await requeueListings(context, order.channel, order.partIds, { restoresSoldUnits: true });
  }
}

export function dismissOrderFlag(
  context: CompanyContext,
  { orderId }: { orderId: string },
): Promise<void> {
  return context.firestore.runTransaction(async (transaction) => {
    const order = await readRequired(getCollection(context, ORDERS).doc(orderId), transaction);
    writeOrderChanges(context, transaction, order, { flag: null, flaggedSkus: [] });
  });
}
