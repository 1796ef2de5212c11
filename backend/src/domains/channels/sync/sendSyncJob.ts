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
import { isProviderOrder } from "@bielora/core/orders/incomingOrder";
import { ORDERS } from "@bielora/core/orders/order";
import { getAvailableQuantity, PARTS } from "@bielora/core/stock/part";
import { addSeconds } from "date-fns/addSeconds";
import { attemptAsync, once } from "es-toolkit";
import type { Timestamp } from "firebase-admin/firestore";

import { buildListing } from "./buildListing";
import { type ChannelSession, openChannelSession } from "./channelSession";
import { importOrders } from "./importOrders";
import type { CompanyContext } from "../../../auth/context";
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
  contentHash: string;
}

export interface JobSession extends ChannelSession {
  /** Imports the channel's orders on the first call. Every call has that call's outcome. */
  importOrdersOnce(): Promise<void>;
}

export async function openJobSession(
  context: CompanyContext,
  channelId: string,
): Promise<JobSession> {
  const session = await openChannelSession(context, channelId);
  return { ...session, importOrdersOnce: once(() => importOrders(session)) };
}

function computeContentHash({ connection }: ChannelSession, listing: Listing | null): string {
  const settings = Object.entries(connection.settings).sort();
  return hash("sha256", JSON.stringify(listing && [listing, settings]));
}

function isAlreadySent(job: SyncJob, contentHash: string): boolean {
  return !job.restoresSoldUnits && job.contentHash === contentHash;
}

/** Any earlier attempt may have listed the part, and a buyer may have bought it since the last poll. */
async function importPossibleSales(session: JobSession, job: SyncJob): Promise<void> {
  const wasAttempted = job.leaseExpiresAt !== undefined;
  if (wasAttempted) await session.importOrdersOnce();
}

/** True if the channel has sold units of the part in an order that could not reserve them. */
async function hasUnreservedSale(session: ChannelSession, job: SyncJob): Promise<boolean> {
  const drafts = await getCollection(session, ORDERS)
    .where("partIds", "array-contains", job.partId)
    .where("channel", "==", job.channelId)
    .where("state", "==", "draft")
    .get();
  return drafts.docs.some((draft) => isProviderOrder(draft.data()));
}

async function sendListing(session: JobSession, { job, listing }: Claim): Promise<void> {
  const { connector, connection } = session;
  if (!listing) return connector.withdrawListing(connection, job.sku);
  assertListingComplete(listing, connector.requirements);
  await importPossibleSales(session, job);
  const restoresSoldUnits = job.restoresSoldUnits && !(await hasUnreservedSale(session, job));
  return connector.publishListing(connection, listing, { restoresSoldUnits });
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

async function sendClaimedJob(session: JobSession, claim: Claim): Promise<AttemptResult> {
  const { job, listing, contentHash } = claim;
  try {
    if (!isAlreadySent(job, contentHash)) await sendListing(session, claim);
  } catch (error) {
    const status = getStatusAfterError(job.attempts, error, session.getNow());
    const result = await releaseJob(session, claim, status);
    if (result === "finished" && isChannelError(error)) throw error;
    return result;
  }
  const status = { ...getSentStatus(session.getNow()), restoresSoldUnits: false };
  return releaseJob(session, claim, status, { contentHash, isListed: listing !== null });
}

async function attemptJob(session: JobSession, jobId: string): Promise<AttemptResult> {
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
  const contentHash = computeContentHash(session, listing);

  if (listing && !isAlreadySent(job, contentHash)) {
    // An imported sale queues the job again, so the lease below fails. `sendListing` rethrows an
    // import error, so that it counts as a failed attempt.
    await attemptAsync(() => importPossibleSales(session, job));
  }

  const leaseExpiresAt = addSeconds(session.getNow(), JOB_LEASE_SECONDS);
  const lease = { leaseExpiresAt, nextAttemptAt: leaseExpiresAt, contentHash: null };
  const leaseWriteTime = await tryConditionalWrite(
    snapshot.ref.update(
      { ...lease, action: isOffered ? "upsert" : "delete" },
      { lastUpdateTime: snapshot.updateTime },
    ),
  );
  return leaseWriteTime
    ? sendClaimedJob(session, { job, leaseWriteTime, listing, contentHash })
    : "superseded";
}

/**
 * Sends the part's current state if the job is due and no other worker holds it. Every failure is
 * stored on the job; one that concerns the whole channel is also rethrown.
 */
export async function sendSyncJob(session: JobSession, jobId: string): Promise<void> {
  let result: AttemptResult;
  do {
    result = await attemptJob(session, jobId);
  } while (result === "superseded");
}
