import { CHANNELS, isSyncActive } from "@bielora/core/channels/channel";
import { isOnOffer } from "@bielora/core/channels/offer";
import { hasVisibleChange } from "@bielora/core/channels/publicPart";
import { getSyncJobId } from "@bielora/core/channels/syncJob";
import type { Part } from "@bielora/core/stock/part";
import { compact } from "es-toolkit";

import { openChannelSession } from "./channelSession";
import { queueSyncJob } from "./queueSyncJob";
import { runChannelTask } from "./runChannelTask";
import { sendSyncJob } from "./sendSyncJob";
import type { CompanyContext } from "../../../auth/context";
import { getCollection, getCompanyReference, readRequired } from "../../../db/references";

export interface PartChange {
  /** Undefined for a new part. */
  before: Part | undefined;
  after: Part;
}

/**
 * Queues a job on each channel that the change concerns, and makes the first attempts concurrently.
 * Changes may be repeated and out of order.
 */
export async function syncPartChange(
  context: CompanyContext,
  { before, after }: PartChange,
): Promise<void> {
  if (!hasVisibleChange(before, after)) return;
  const connected = await getCollection(context, CHANNELS).where("isConnected", "==", true).get();
  const activeChannels = connected.docs.map((snapshot) => snapshot.data()).filter(isSyncActive);
  if (activeChannels.length === 0) return;
  const { country, closedAt } = await readRequired(getCompanyReference(context));
  if (closedAt) return;

  // During a backfill, a channel may still list parts that only its previous terms offered.
  const channels = activeChannels.filter(
    (channel) =>
      channel.backfill !== null ||
      compact([before, after]).some((part) => isOnOffer(part, channel, country)),
  );
  if (channels.length === 0) return;
  const batch = context.firestore.batch();
  for (const channel of channels) {
    queueSyncJob(context, batch, { channel, part: after, country, priority: "change" });
  }
  await batch.commit();

  await Promise.all(
    channels.map((channel) =>
      runChannelTask(context, channel, async () => {
        const session = await openChannelSession(context, channel.id);
        await sendSyncJob(session, getSyncJobId(channel.id, after.id));
      }),
    ),
  );
}
