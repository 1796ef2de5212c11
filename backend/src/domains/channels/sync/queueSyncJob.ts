import type { Channel } from "@bielora/core/channels/channel";
import { isOnOffer } from "@bielora/core/channels/offer";
import {
  getQueuedStatus,
  getSyncJobId,
  SYNC_JOBS,
  type SyncPriority,
} from "@bielora/core/channels/syncJob";
import { getAvailableQuantity, type Part } from "@bielora/core/stock/part";
import { FieldValue, type WriteBatch } from "firebase-admin/firestore";

import type { CompanyContext } from "../../../auth/context";
import { getCollection } from "../../../db/references";

interface SyncRequest {
  channel: Channel;
  part: Part;
  country: string;
  /** Applies unless the job withdraws the listing. */
  priority: SyncPriority;
  /** True sends the listing even if its content has not changed. */
  isForced?: boolean;
}

/** Creates or resets the part's job on the channel. It leaves a running worker's lease intact. */
export function queueSyncJob(
  context: CompanyContext,
  batch: WriteBatch,
  { channel, part, country, priority, isForced }: SyncRequest,
): void {
  const isOffered = isOnOffer(part, channel, country);
  batch.set(
    getCollection(context, SYNC_JOBS).doc(getSyncJobId(channel.id, part.id)),
    {
      ...getQueuedStatus(context.getNow()),
      ...(isForced && { contentHash: null }),
      companyId: context.companyId,
      channelId: channel.id,
      partId: part.id,
      sku: part.sku,
      title: part.title,
      action: isOffered ? "upsert" : "delete",
      priority: isOffered && getAvailableQuantity(part) > 0 ? priority : "withdrawal",
      revision: FieldValue.increment(1),
    },
    { merge: true },
  );
}
