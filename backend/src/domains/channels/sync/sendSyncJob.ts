import { hash } from "node:crypto";

import { CHANNELS, isSyncActive } from "@bielora/core/channels/channel";
import { assertListingComplete, type Listing } from "@bielora/core/channels/connectorListing";
import { isOnOffer } from "@bielora/core/channels/offer";
import {
  getSentStatus,
  getStatusAfterError,
  isChannelError,
  isJobReady,
  SYNC_JOBS,
  type SyncJob,
} from "@bielora/core/channels/syncJob";
import { getAvailableQuantity, PARTS } from "@bielora/core/stock/part";
import { addSeconds } from "date-fns/addSeconds";
import type { Timestamp } from "firebase-admin/firestore";

import { buildListing } from "./buildListing";
import type { ChannelSession } from "./channelSession";
import { tryConditionalWrite } from "../../../db/conditionalWrite";
import { getCollection, readRequired } from "../../../db/references";

/** Another worker takes over a job this long after its worker has crashed. */
export const JOB_LEASE_SECONDS = 300;

/** `superseded`: the job was queued again during the attempt, so another attempt must follow. */
type AttemptResult = "finished" | "superseded";

interface Claim {
  job: SyncJob;
  /** The write time of the lease. The job is unchanged for as long as it has this update time. */
  leaseWriteTime: Timestamp;
  /** Null withdraws the listing. */
  listing: Listing | null;
}

function computeContentHash({ connection }: ChannelSession, listing: Listing | null): string {
  const settings = Object.entries(connection.settings).sort();
  return hash("sha256", JSON.stringify(listing && [listing, settings]));
}

async function sendListing(
  { connector, connection }: ChannelSession,
  { job, listing }: Claim,
): Promise<void> {
  if (!listing) return connector.withdrawListing(connection, job.sku);
  assertListingComplete(listing, connector.requirements);
  return connector.publishListing(connection, listing);
}

/** Releases the lease and stores `remoteFields`. Stores `status` only if the job is unchanged. */
async function releaseJob(
  session: ChannelSession,
  claim: Claim,
  status: Partial<SyncJob>,
  remoteFields: Pick<SyncJob, "contentHash" | "isListed"> = {},
): Promise<AttemptResult> {
  const reference = getCollection(session, SYNC_JOBS).doc(claim.job.id);
  const release = { ...remoteFields, leaseExpiresAt: null };
  const precondition = { lastUpdateTime: claim.leaseWriteTime };
  if (await tryConditionalWrite(reference.update({ ...release, ...status }, precondition))) {
    return "finished";
  }
  await reference.update({ ...release, nextAttemptAt: session.getNow() });
  return "superseded";
}

async function sendClaimedJob(session: ChannelSession, claim: Claim): Promise<AttemptResult> {
  const contentHash = computeContentHash(session, claim.listing);
  try {
    if (contentHash !== claim.job.contentHash) await sendListing(session, claim);
  } catch (error) {
    const status = getStatusAfterError(claim.job.attempts, error, session.getNow());
    const result = await releaseJob(session, claim, status);
    if (result === "finished" && isChannelError(error)) throw error;
    return result;
  }
  const isListed = claim.listing !== null;
  return releaseJob(session, claim, getSentStatus(session.getNow()), { contentHash, isListed });
}

async function attemptJob(session: ChannelSession, jobId: string): Promise<AttemptResult> {
  const snapshot = await getCollection(session, SYNC_JOBS).doc(jobId).get();
  const job = snapshot.data();
  if (!job || !isJobReady(job, session.getNow())) return "finished";

  // Read after the job: a later change of the part queues the job again, which the writes detect.
  const [channel, partSnapshot] = await Promise.all([
    readRequired(getCollection(session, CHANNELS).doc(job.channelId)),
    getCollection(session, PARTS).doc(job.partId).get(),
  ]);
  if (!isSyncActive(channel)) return "finished";
  const part = partSnapshot.data();
  const isOffered =
    part !== undefined && isOnOffer(part, channel, session.connection.company.country);
  const listing =
    isOffered && getAvailableQuantity(part) > 0 ? await buildListing(session, channel, part) : null;

  const leaseExpiresAt = addSeconds(session.getNow(), JOB_LEASE_SECONDS);
  const lease = { leaseExpiresAt, nextAttemptAt: leaseExpiresAt, contentHash: null };
  const leaseWriteTime = await tryConditionalWrite(
    snapshot.ref.update(
      { ...lease, action: isOffered ? "upsert" : "delete" },
      { lastUpdateTime: snapshot.updateTime },
    ),
  );
  return leaseWriteTime ? sendClaimedJob(session, { job, leaseWriteTime, listing }) : "superseded";
}

/**
 * Sends the part's current state if the job is due and no other worker holds it. Every failure is
 * stored on the job; one that concerns the whole channel is also rethrown.
 */
export async function sendSyncJob(session: ChannelSession, jobId: string): Promise<void> {
  let result: AttemptResult;
  do {
    result = await attemptJob(session, jobId);
  } while (result === "superseded");
}
