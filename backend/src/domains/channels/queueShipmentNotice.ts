import { getQueuedStatus, ORDER_SYNC_JOBS } from "@bielora/core/channels/syncJob";
import { isProviderOrder } from "@bielora/core/orders/incomingOrder";
import type { Order, Shipment } from "@bielora/core/orders/order";
import type { Transaction } from "firebase-admin/firestore";

import type { CompanyContext } from "../../auth/context";
import { getCollection } from "../../db/references";

/** Queues `shipment` for the provider that `order` came from. Does nothing for any other order. */
export function queueShipmentNotice(
  context: CompanyContext,
  transaction: Transaction,
  order: Order,
  { carrier, trackingNumber }: Shipment,
): void {
  if (!isProviderOrder(order)) return;
  transaction.set(getCollection(context, ORDER_SYNC_JOBS).doc(order.id), {
    ...getQueuedStatus(context.getNow()),
    id: order.id,
    companyId: context.companyId,
    channelId: order.channel,
    action: "ship",
    externalOrderId: order.externalId,
    carrier,
    trackingNumber,
  });
}
