import { CHANNELS, isSyncActive } from "@bielora/core/channels/channel";
import type { InboundRequest, ProviderEndpointResult } from "@bielora/core/channels/connector";
import { createRecordConverter } from "@bielora/core/common/collection";
import { type Order, ORDERS } from "@bielora/core/orders/order";

import { findChannelConnector } from "./connection/providers";
import { openChannelSession } from "./sync/channelSession";
import { importOrders } from "./sync/importOrders";
import { runChannelTask } from "./sync/runChannelTask";
import type { CompanyContext } from "../../auth/context";
import { getCollection } from "../../db/references";
import type { Dependencies } from "../../dependencies";
import { eraseBuyer } from "../customers/eraseBuyer";

/** Imports the channel's orders after a verified notification. Returns the HTTP status. */
export async function handleChannelWebhook(
  context: CompanyContext,
  channelId: string,
  request: InboundRequest,
): Promise<number> {
  const channel = (await getCollection(context, CHANNELS).doc(channelId).get()).data();
  if (!channel?.isConnected) return 404;
  // Providers unsubscribe a webhook after repeated errors, so a disabled channel acknowledges it.
  if (!isSyncActive(channel)) return 200;

  const session = await openChannelSession(context, channelId);
  const { connector, connection } = session;
  if (connection.company.closedAt) return 404;
  if (!connector.webhook?.verify(connection, request)) return 401;
  await runChannelTask(context, channel, () => importOrders(session));
  return 200;
}

/** Erases the buyer from the orders that any company received through `providerId`. */
async function eraseProviderBuyer(
  { firestore }: Dependencies,
  providerId: string,
  externalBuyerId: string,
): Promise<void> {
  const orders = await firestore
    .collectionGroup(ORDERS.name)
    .withConverter<Order>(createRecordConverter())
    .where("externalBuyerId", "==", externalBuyerId)
    .get();
  for (const order of orders.docs.map((snapshot) => snapshot.data())) {
    const scope = { firestore, companyId: order.companyId };
    const channel = (await getCollection(scope, CHANNELS).doc(order.channel).get()).data();
    if (channel?.providerId === providerId) await eraseBuyer(scope, order);
  }
}

export async function handleProviderRequest(
  dependencies: Dependencies,
  providerId: string,
  request: InboundRequest,
): Promise<ProviderEndpointResult> {
  const connector = findChannelConnector(dependencies, providerId);
  const result = (await connector?.handleProviderRequest?.(request)) ?? { status: 404 };
  for (const externalBuyerId of result.deletedBuyerIds ?? []) {
    await eraseProviderBuyer(dependencies, providerId, externalBuyerId);
  }
  return result;
}
