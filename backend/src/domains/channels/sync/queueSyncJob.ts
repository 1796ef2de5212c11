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

export interface SyncRequest {
  channel: Channel;
  part: Part;
  country: string;
  cause: Exclude<SyncPriority, "withdrawal">;
  /** True sends the listing even if its content has not changed. */
  isForced?: boolean;
}

export function getJobPriority({ channel, part, country, cause }: SyncRequest): SyncPriority {
  const isForSale = isOnOffer(part, channel, country) && getAvailableQuantity(part) > 0;
  return isForSale || cause === "sale" ? cause : "withdrawal";
}

/** Creates or resets the part's job on the channel. It leaves a running worker's lease intact. */
export function queueSyncJob(
  context: CompanyContext,
  batch: WriteBatch,
  request: SyncRequest,
): void {
  const { channel, part, country, isForced } = request;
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
      action: isOnOffer(part, channel, country) ? "upsert" : "delete",
      priority: getJobPriority(request),
      revision: FieldValue.increment(1),
    },
    { merge: true },
  );
}
