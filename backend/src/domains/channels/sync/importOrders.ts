import {
  getStatusAfterError,
  getSyncJobId,
  ORDER_SYNC_JOBS,
  SYNC_JOBS,
} from "@bielora/core/channels/syncJob";
import { DomainError } from "@bielora/core/common/errors";
import type { IncomingOrder } from "@bielora/core/orders/incomingOrder";
import { getPartId, skuSchema } from "@bielora/core/stock/part";

import { type ChannelSession, openChannelSession } from "./channelSession";
import type { CompanyContext } from "../../../auth/context";
import { tryConditionalWrite } from "../../../db/conditionalWrite";
import { runWithLock } from "../../../db/lock";
import { getCollection } from "../../../db/references";
import { cancelIncomingOrder, getIncomingOrderId, receiveOrder } from "../../orders/incomingOrders";
import { getConnectionReference } from "../connection/connectionRecord";

/** A sale changes the listing at the provider, so the next job must not be skipped as unchanged. */
async function invalidateListings(session: ChannelSession, order: IncomingOrder): Promise<void> {
  const skus = order.lines.map(({ sku }) => sku).filter((sku) => skuSchema.safeParse(sku).success);
  for (const sku of skus) {
    const jobId = getSyncJobId(session.channelId, getPartId(sku));
    await tryConditionalWrite(
      getCollection(session, SYNC_JOBS).doc(jobId).update({ contentHash: null }),
    );
  }
}

/** A refused order is stored as a failed job, so that it neither blocks the cursor nor goes unseen. */
async function importOrder(session: ChannelSession, order: IncomingOrder): Promise<void> {
  const source = { channel: session.channelId };
  await invalidateListings(session, order);
  try {
    await receiveOrder(session, source, order);
  } catch (error) {
    if (!(error instanceof DomainError)) throw error;
    const id = getIncomingOrderId(source, order.externalId);
    await tryConditionalWrite(
      getCollection(session, ORDER_SYNC_JOBS)
        .doc(id)
        .create({
          ...getStatusAfterError(0, error, session.getNow()),
          id,
          companyId: session.companyId,
          channelId: session.channelId,
          action: "import",
          externalOrderId: order.externalId,
          carrier: "",
          trackingNumber: "",
        }),
    );
  }
}

/** Imports orders and cancellations from the saved cursor until the last page or `deadline`. */
export function importOrders(
  context: CompanyContext,
  channelId: string,
  deadline: AbortSignal,
): Promise<void> {
  // Without the lock, a concurrent run could apply a cancellation before its order is stored.
  return runWithLock(context, `importOrders/${channelId}`, async () => {
    const session = await openChannelSession(context, channelId);
    let cursor = session.connection.record.orderCursor;
    while (!deadline.aborted) {
      const page = await session.connector.pullOrders(session.connection, cursor);
      const cancelOrders = async (): Promise<void> => {
        for (const externalId of page.cancelledExternalIds) {
          await cancelIncomingOrder(context, { channel: channelId }, externalId);
        }
      };
      // Before the imports, to release stock that they need; after, for orders of this same page.
      await cancelOrders();
      for (const order of page.orders) await importOrder(session, order);
      if (page.orders.length > 0) await cancelOrders();

      if (page.cursor !== cursor) {
        await getConnectionReference(context, channelId).update({ orderCursor: page.cursor });
      }
      if (!page.hasMore) return;
      cursor = page.cursor;
    }
  });
}
