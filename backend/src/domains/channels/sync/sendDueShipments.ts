import {
  getRetryAfterMs,
  getSentStatus,
  getStatusAfterError,
  ORDER_SYNC_JOBS,
} from "@bielora/core/channels/syncJob";
import { pick } from "es-toolkit";

import { openChannelSession } from "./channelSession";
import type { CompanyContext } from "../../../auth/context";
import { getCollection } from "../../../db/references";

const PAGE_SIZE = 50;

/** Reports shipped orders to the provider. `sendShipment` is idempotent, so jobs need no lease. */
export async function sendDueShipments(
  context: CompanyContext,
  channelId: string,
  deadline: AbortSignal,
): Promise<void> {
  const page = await getCollection(context, ORDER_SYNC_JOBS)
    .where("channelId", "==", channelId)
    .where("nextAttemptAt", "<=", context.getNow())
    .orderBy("nextAttemptAt")
    .limit(PAGE_SIZE)
    .get();
  if (page.empty) return;

  const { connector, connection } = await openChannelSession(context, channelId);
  for (const snapshot of page.docs) {
    if (deadline.aborted) return;
    const job = snapshot.data();
    try {
      const shipment = pick(job, ["externalOrderId", "carrier", "trackingNumber"]);
      await connector.sendShipment?.(connection, shipment);
      await snapshot.ref.update(getSentStatus(context.getNow()));
    } catch (error) {
      await snapshot.ref.update({ ...getStatusAfterError(job.attempts, error, context.getNow()) });
      if (getRetryAfterMs(error) > 0) throw error;
    }
  }
}
