import { randomUUID } from "node:crypto";

import { type Backfill, type Channel, CHANNELS } from "@bielora/core/channels/channel";
import { isOnOffer } from "@bielora/core/channels/offer";
import { getSyncJobId, SYNC_JOBS } from "@bielora/core/channels/syncJob";
import { type Part, PARTS } from "@bielora/core/stock/part";
import { isEqual } from "es-toolkit";
import { FieldPath } from "firebase-admin/firestore";

import { queueSyncJob } from "./queueSyncJob";
import type { CompanyContext } from "../../../auth/context";
import { readRecordsById } from "../../../db/readRecordsById";
import { getCollection, getCompanyReference, readRequired } from "../../../db/references";

const PAGE_SIZE = 100;

export async function createBackfill(
  context: CompanyContext,
  { isForced }: Pick<Backfill, "isForced">,
): Promise<Backfill> {
  const totalCount = (await getCollection(context, PARTS).count().get()).data().count;
  return { id: randomUUID(), isForced, lastPartId: null, scannedCount: 0, totalCount };
}

/** Queues the parts that are on offer, and those whose earlier listing is not yet deleted. */
async function queueParts(context: CompanyContext, channel: Channel, parts: Part[]): Promise<void> {
  const jobIds = parts.map((part) => getSyncJobId(channel.id, part.id));
  const [{ country }, jobsById] = await Promise.all([
    readRequired(getCompanyReference(context)),
    readRecordsById(context, SYNC_JOBS, jobIds),
  ]);
  const isForced = channel.backfill?.isForced;
  const batch = context.firestore.batch();
  for (const part of parts) {
    const job = jobsById.get(getSyncJobId(channel.id, part.id));
    const mayBeListed = job !== undefined && (job.action === "upsert" || job.state !== "sent");
    if (mayBeListed || isOnOffer(part, channel, country)) {
      queueSyncJob(context, batch, { channel, part, country, cause: "backfill", isForced });
    }
  }
  await batch.commit();
}

/** Queues the next page of the channel's backfill. Returns false if it has no backfill. */
export async function advanceBackfill(
  context: CompanyContext,
  channelId: string,
): Promise<boolean> {
  const reference = getCollection(context, CHANNELS).doc(channelId);
  const channel = await readRequired(reference);
  const { backfill } = channel;
  if (!backfill) return false;

  const query = getCollection(context, PARTS).orderBy(FieldPath.documentId()).limit(PAGE_SIZE);
  const page = await (backfill.lastPartId ? query.startAfter(backfill.lastPartId) : query).get();
  const parts = page.docs.map((snapshot) => snapshot.data());
  await queueParts(context, channel, parts);

  const nextBackfill = {
    ...backfill,
    lastPartId: parts.at(-1)?.id ?? null,
    scannedCount: backfill.scannedCount + parts.length,
  };
  await context.firestore.runTransaction(async (transaction) => {
    // A settings change restarts the backfill, and that restart must not be overwritten.
    if (!isEqual((await readRequired(reference, transaction)).backfill, backfill)) return;
    transaction.update(reference, { backfill: parts.length < PAGE_SIZE ? null : nextBackfill });
  });
  return true;
}
