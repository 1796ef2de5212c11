import { type Channel, CHANNELS, isSyncActive } from "@bielora/core/channels/channel";
import { getRetryAfterMs, ORDER_SYNC_JOBS, SYNC_JOBS } from "@bielora/core/channels/syncJob";
import { createRecordConverter } from "@bielora/core/common/collection";
import type { Company } from "@bielora/core/company/company";
import { attemptAsync, groupBy, once } from "es-toolkit";
import { error as logError } from "firebase-functions/logger";

import { openChannelSession } from "./channelSession";
import { importOrders } from "./importOrders";
import { runChannelTask } from "./runChannelTask";
import { sendDueJobs } from "./sendDueJobs";
import { sendDueShipments } from "./sendDueShipments";
import type { CompanyContext } from "../../../auth/context";
import { createSystemContext } from "../../../auth/systemContext";
import { getCollection, getCompanyReference, readRequired } from "../../../db/references";
import type { Dependencies } from "../../../dependencies";

/** No job starts after this time, so a run normally ends before the next one starts. */
const WORK_TIMEOUT_MS = 35_000;

interface DueWork {
  hasJobs: boolean;
  hasShipments: boolean;
}

/** What the channels of one company share in a sweep, so that an idle channel costs two reads. */
interface CompanySweep extends CompanyContext {
  company: Company;
  findDueWorkOnce(): Promise<DueWork>;
}

async function findDueWork(context: CompanyContext, channels: Channel[]): Promise<DueWork> {
  const channelIds = channels.map((channel) => channel.id);
  const now = context.getNow();
  const [jobs, shipments] = await Promise.all([
    getCollection(context, SYNC_JOBS)
      .where("channelId", "in", channelIds)
      .where("nextAttemptAt", "<=", now)
      .limit(1)
      .get(),
    getCollection(context, ORDER_SYNC_JOBS)
      .where("channelId", "in", channelIds)
      .where("nextAttemptAt", "<=", now)
      .limit(1)
      .get(),
  ]);
  return { hasJobs: !jobs.empty, hasShipments: !shipments.empty };
}

async function sweepChannel(sweep: CompanySweep, channel: Channel): Promise<void> {
  const deadline = AbortSignal.timeout(WORK_TIMEOUT_MS);
  const session = await openChannelSession(sweep, channel.id, { company: sweep.company });
  const [importError] = await attemptAsync(() => importOrders(session));
  // Unless the provider is throttling, a failed import must not delay withdrawals.
  if (getRetryAfterMs(importError) === 0) {
    const { hasJobs, hasShipments } = await sweep.findDueWorkOnce();
    if (hasShipments) await sendDueShipments(sweep, channel.id, deadline);
    if (hasJobs || channel.backfill) await sendDueJobs(sweep, channel.id, deadline);
  }
  if (importError) throw importError;
}

async function sweepCompany(context: CompanyContext, channels: Channel[]): Promise<void> {
  const company = await readRequired(getCompanyReference(context));
  if (company.closedAt) return;
  const findDueWorkOnce = once(() => findDueWork(context, channels));
  const sweep = { ...context, company, findDueWorkOnce };
  await Promise.all(
    channels.map((channel) =>
      runChannelTask(context, channel, () => sweepChannel(sweep, channel)).catch((error) =>
        logError(`Status update of channel ${channel.id} failed`, error),
      ),
    ),
  );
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

  const activeChannels = connected.docs.map((snapshot) => snapshot.data()).filter(isSyncActive);
  const channelsByCompanyId = groupBy(activeChannels, (channel) => channel.companyId);
  await Promise.all(
    Object.entries(channelsByCompanyId).map(([companyId, channels]) =>
      sweepCompany(createSystemContext(dependencies, companyId), channels).catch((error) =>
        logError(`Channel sweep of company ${companyId} failed`, error),
      ),
    ),
  );
}
