import type { PublishOptions } from "@bielora/core/channels/connector";
import { getQueuedStatus, getSyncJobId, SYNC_JOBS } from "@bielora/core/channels/syncJob";
import { FieldValue } from "firebase-admin/firestore";

import type { CompanyContext } from "../../../auth/context";
import { tryConditionalWrite } from "../../../db/conditionalWrite";
import { getCollection } from "../../../db/references";

export function getRequeueChanges(context: CompanyContext): object {
  return { ...getQueuedStatus(context.getNow()), revision: FieldValue.increment(1) };
}

/**
 * Queues the existing jobs of `partIds` after a sale or cancellation. That changes the listings at
 * the provider, so they must be sent even if the parts are unchanged.
 */
export async function requeueListings(
  context: CompanyContext,
  channelId: string,
  partIds: string[],
  options: PublishOptions = {},
): Promise<void> {
  const jobs = getCollection(context, SYNC_JOBS);
  const changes = { ...getRequeueChanges(context), ...options, contentHash: null };
  await Promise.all(
    partIds.map((partId) =>
      tryConditionalWrite(jobs.doc(getSyncJobId(channelId, partId)).update(changes)),
    ),
  );
}
