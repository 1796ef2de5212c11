import { CHANNELS, isSyncActive } from "@bielora/core/channels/channel";
import {
  getRetryAfterMs,
  isJobReady,
  SYNC_JOBS,
  SYNC_PRIORITIES,
  type SyncJob,
} from "@bielora/core/channels/syncJob";
import pLimit from "p-limit";

import { advanceBackfill } from "./backfill";
import { type JobSession, openJobSession, sendSyncJob } from "./sendSyncJob";
import type { CompanyContext } from "../../../auth/context";
import { getCollection, readRequired } from "../../../db/references";

const PAGE_SIZE = 100;
const CONCURRENCY = 5;

/** After this many channel errors in one page, the remaining jobs wait for the next sweep. */
const MAX_ERROR_COUNT = 10;

/** Returns a page of the due jobs that have the highest priority. */
async function findReadyJobs(context: CompanyContext, channelId: string): Promise<SyncJob[]> {
  const now = context.getNow();
  for (const priority of SYNC_PRIORITIES) {
    const page = await getCollection(context, SYNC_JOBS)
      .where("channelId", "==", channelId)
      .where("priority", "==", priority)
      .where("nextAttemptAt", "<=", now)
      .orderBy("nextAttemptAt")
      .limit(PAGE_SIZE)
      .get();
    const jobs = page.docs.map((job) => job.data()).filter((job) => isJobReady(job, now));
    if (jobs.length > 0) return jobs;
  }
  return [];
}

/** Throws if the provider throttles the channel or `MAX_ERROR_COUNT` is reached. */
async function sendJobs(
  session: JobSession,
  jobs: SyncJob[],
  deadline: AbortSignal,
): Promise<void> {
  const circuitBreaker = new AbortController();
  let errorCount = 0;
  await pLimit(CONCURRENCY).map(jobs, async (job) => {
    if (deadline.aborted || circuitBreaker.signal.aborted) return;
    try {
      await sendSyncJob(session, job.id);
    } catch (error) {
      errorCount += 1;
      if (errorCount >= MAX_ERROR_COUNT || getRetryAfterMs(error) > 0) {
        circuitBreaker.abort(error);
      }
    }
  });
  circuitBreaker.signal.throwIfAborted();
}

/**
 * Sends the channel's due jobs until none is left or `deadline` aborts. A backfill advances only
 * while no job is due, so the queue stays short and its progress reflects what has been sent.
 */
export async function sendDueJobs(
  context: CompanyContext,
  channelId: string,
  deadline: AbortSignal,
): Promise<void> {
  const channelReference = getCollection(context, CHANNELS).doc(channelId);
  while (!deadline.aborted && isSyncActive(await readRequired(channelReference))) {
    const jobs = await findReadyJobs(context, channelId);
    // Opened after the query, so that jobs queued by a settings change use the new settings.
    if (jobs.length > 0) await sendJobs(await openJobSession(context, channelId), jobs, deadline);
    else if (!(await advanceBackfill(context, channelId))) return;
  }
}
