import type { OrderCancellation, OrderPage } from "@bielora/core/channels/connector";
import { getStatusAfterError, ORDER_SYNC_JOBS } from "@bielora/core/channels/syncJob";
import { DomainError } from "@bielora/core/common/errors";
import type { IncomingOrder } from "@bielora/core/orders/incomingOrder";
import { union } from "es-toolkit";

import type { ChannelSession } from "./channelSession";
import { requeueListings } from "./requeueListings";
import { tryConditionalWrite } from "../../../db/conditionalWrite";
import { runWithLock } from "../../../db/lock";
import { getCollection, readRequired } from "../../../db/references";
import {
  cancelIncomingOrder,
  getIncomingOrderId,
  getValidPartIds,
  receiveOrder,
} from "../../orders/incomingOrders";
import { getConnectionReference } from "../connection/connectionRecord";

/** No further page is requested after this time. */
const IMPORT_TIMEOUT_MS = 20_000;

/** A refused order is stored as a failed job, so that it neither blocks the cursor nor goes unseen. */
async function importOrder(session: ChannelSession, order: IncomingOrder): Promise<void> {
  const source = { channel: session.channelId };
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
  // After the reservation, so that a worker that read a part before it must read the part again.
  const partIds = getValidPartIds(order.lines.map((line) => line.sku));
  await requeueListings(session, session.channelId, partIds);
}

async function importCancellations(
  session: ChannelSession,
  cancellations: OrderCancellation[],
): Promise<void> {
  const { channelId } = session;
  for (const { externalId, skus } of cancellations) {
    const order = await cancelIncomingOrder(session, { channel: channelId }, externalId);
    const partIds = union(order?.partIds ?? [], getValidPartIds(skus));
    await requeueListings(session, channelId, partIds, { restoresSoldUnits: true });
  }
}

/**
 * Imports `page`, which was pulled from `cursor`, unless another process has moved the cursor since.
 * Returns the stored cursor.
 */
function importPage(
  session: ChannelSession,
  cursor: string | null,
  page: OrderPage,
): Promise<string | null> {
  const reference = getConnectionReference(session, session.channelId);
  // Without the lock and the cursor check, an order could be stored after its cancellation.
  return runWithLock(session, `importOrders/${session.channelId}`, async () => {
    const { orderCursor } = await readRequired(reference);
    if (orderCursor !== cursor) return orderCursor;

    // Before the orders, to release stock that they need; after, for orders of this same page.
    await importCancellations(session, page.cancellations);
    for (const order of page.orders) await importOrder(session, order);
    if (page.orders.length > 0) await importCancellations(session, page.cancellations);
    await reference.update({ orderCursor: page.cursor });
    return page.cursor;
  });
}

/** Imports orders and cancellations from the saved cursor. Finding none costs no Firestore request. */
export async function importOrders(session: ChannelSession): Promise<void> {
  const deadline = AbortSignal.timeout(IMPORT_TIMEOUT_MS);
  let cursor = session.connection.record.orderCursor;
  while (!deadline.aborted) {
    const page = await session.connector.pullOrders(session.connection, cursor);
    const isEmpty = page.orders.length === 0 && page.cancellations.length === 0;
    if (isEmpty && page.cursor === cursor) return;
    cursor = await importPage(session, cursor, page);
    if (cursor === page.cursor && !page.hasMore) return;
  }
}
