import { CHANNELS } from "@bielora/core/channels/channel";
import { getQueuedStatus, ORDER_SYNC_JOBS, SYNC_JOBS } from "@bielora/core/channels/syncJob";

import { getRequeueChanges } from "./requeueListings";
import { runChannelTask } from "./runChannelTask";
import { openJobSession, sendSyncJob } from "./sendSyncJob";
import type { CompanyContext } from "../../../auth/context";
import { getCollection, readRequired } from "../../../db/references";
import { writeInBatches } from "../../../db/writeInBatches";

interface JobInput {
  jobId: string;
}

/** Queues the job again and makes its first attempt. */
export async function retrySyncJob(context: CompanyContext, { jobId }: JobInput): Promise<void> {
  const reference = getCollection(context, SYNC_JOBS).doc(jobId);
  const { channelId } = await readRequired(reference);
  await reference.update(getRequeueChanges(context));
  const channel = await readRequired(getCollection(context, CHANNELS).doc(channelId));
  await runChannelTask(context, channel, async () =>
    sendSyncJob(await openJobSession(context, channelId), jobId),
  );
}

/** Queues the failed jobs of one channel, or of all if `channelId` is null, for the next sweep. */
export function retryFailedSyncJobs(
  context: CompanyContext,
  channelId: string | null,
): Promise<void> {
  const failedJobs = getCollection(context, SYNC_JOBS).where("state", "==", "failed");
  return writeInBatches(
    channelId ? failedJobs.where("channelId", "==", channelId) : failedJobs,
    (batch, reference) => batch.update(reference, getRequeueChanges(context)),
  );
}

/** Queues a failed shipment notice for the next sweep. A refused import cannot be retried. */
export async function retryOrderSyncJob(
  context: CompanyContext,
  { jobId }: JobInput,
): Promise<void> {
  const reference = getCollection(context, ORDER_SYNC_JOBS).doc(jobId);
  const job = await readRequired(reference);
  if (job.action === "ship" && job.state === "failed") {
    await reference.update({ ...getQueuedStatus(context.getNow()) });
  }
}

export async function dismissOrderSyncJob(
  context: CompanyContext,
  { jobId }: JobInput,
): Promise<void> {
  const reference = getCollection(context, ORDER_SYNC_JOBS).doc(jobId);
  if ((await readRequired(reference)).state === "failed") {
    await reference.update({ state: "dismissed", updatedAt: context.getNow() });
  }
}
