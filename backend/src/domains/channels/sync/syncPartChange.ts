import { isOnOffer } from "@bielora/core/channels/offer";
import { hasVisibleChange } from "@bielora/core/channels/publicPart";
import { getSyncJobId, SYNC_JOBS, type SyncPriority } from "@bielora/core/channels/syncJob";
import { getAvailableQuantity, type Part } from "@bielora/core/stock/part";
import { compact } from "es-toolkit";

import { getJobPriority, queueSyncJob, type SyncRequest } from "./queueSyncJob";
import { readSyncTargets } from "./readSyncTargets";
import { runChannelTask } from "./runChannelTask";
import { openJobSession, sendSyncJob } from "./sendSyncJob";
import type { CompanyContext } from "../../../auth/context";
import { getCollection } from "../../../db/references";

/** A bulk write fires many triggers at once. Past this backlog they leave sending to the sweep. */
const MAX_IMMEDIATE_JOB_COUNT = 20;

interface PartChange {
  /** Undefined for a new part. */
  before: Part | undefined;
  after: Part;
}

async function hasBacklog(
  context: CompanyContext,
  channelId: string,
  priority: SyncPriority,
): Promise<boolean> {
  const pendingJobs = getCollection(context, SYNC_JOBS)
    .where("channelId", "==", channelId)
    .where("priority", "==", priority)
    .where("state", "==", "pending")
    .limit(MAX_IMMEDIATE_JOB_COUNT + 1);
  return (await pendingJobs.count().get()).data().count > MAX_IMMEDIATE_JOB_COUNT;
}

async function makeFirstAttempt(context: CompanyContext, request: SyncRequest): Promise<void> {
  const { channel, part } = request;
  if (await hasBacklog(context, channel.id, getJobPriority(request))) return;
  await runChannelTask(context, channel, async () =>
    sendSyncJob(await openJobSession(context, channel.id), getSyncJobId(channel.id, part.id)),
  );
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
  // During a backfill, a channel may still list parts that only its previous terms offered.
  const targets = (await readSyncTargets(context)).filter(
    ({ channel, country }) =>
      channel.backfill !== null ||
      compact([before, after]).some((part) => isOnOffer(part, channel, country)),
  );
  if (targets.length === 0) return;
  const isSale = before && getAvailableQuantity(after) < getAvailableQuantity(before);
  const cause = isSale ? "sale" : "change";
  const requests = targets.map((target): SyncRequest => ({ ...target, part: after, cause }));

  const batch = context.firestore.batch();
  for (const request of requests) queueSyncJob(context, batch, request);
  await batch.commit();
  await Promise.all(requests.map((request) => makeFirstAttempt(context, request)));
}
