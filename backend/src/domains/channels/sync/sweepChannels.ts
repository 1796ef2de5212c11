import { type Channel, CHANNELS, isSyncActive } from "@bielora/core/channels/channel";
import { getRetryAfterMs } from "@bielora/core/channels/syncJob";
import { createRecordConverter } from "@bielora/core/common/collection";
import { attemptAsync } from "es-toolkit";
import { error as logError } from "firebase-functions/logger";

import { importOrders } from "./importOrders";
import { runChannelTask } from "./runChannelTask";
import { sendDueJobs } from "./sendDueJobs";
import { sendDueShipments } from "./sendDueShipments";
import { createSystemContext } from "../../../auth/systemContext";
import { getCompanyReference, readRequired } from "../../../db/references";
import type { Dependencies } from "../../../dependencies";

/** No job or order page starts after this time, so a run normally ends before the next one starts. */
const WORK_TIMEOUT_MS = 35_000;

async function sweepChannel(dependencies: Dependencies, channel: Channel): Promise<void> {
  const context = createSystemContext(dependencies, channel.companyId);
  const deadline = AbortSignal.timeout(WORK_TIMEOUT_MS);
  if ((await readRequired(getCompanyReference(context))).closedAt) return;

  await runChannelTask(context, channel, async () => {
    // Orders come first, so that a part sold on this channel is reserved before any job sends it.
    const [importError] = await attemptAsync(() => importOrders(context, channel.id, deadline));
    // Unless the provider is throttling, a failed import must not delay withdrawals.
    if (getRetryAfterMs(importError) === 0) {
      await sendDueShipments(context, channel.id, deadline);
      await sendDueJobs(context, channel.id, deadline);
    }
    if (importError) throw importError;
  });
}

/** Does the work that is due at `dependencies.getNow()`, on every channel concurrently. */
export async function sweepChannels(dependencies: Dependencies): Promise<void> {
  const providerIds = dependencies.channelConnectors.map(({ descriptor }) => descriptor.id);
  if (providerIds.length === 0) return;
  const connected = await dependencies.firestore
    .collectionGroup(CHANNELS.name)
    .withConverter<Channel>(createRecordConverter())
    .where("providerId", "in", providerIds)
    .where("isConnected", "==", true)
    .get();

  const sweeps = connected.docs
    .filter((snapshot) => isSyncActive(snapshot.data()))
    .map((snapshot) =>
      sweepChannel(dependencies, snapshot.data()).catch((error) =>
        logError(`Sweep of ${snapshot.ref.path} failed`, error),
      ),
    );
  await Promise.all(sweeps);
}
