import { CHANNELS, isSyncActive } from "@bielora/core/channels/channel";
import { SYNC_JOBS } from "@bielora/core/channels/syncJob";
import { DomainError } from "@bielora/core/common/errors";
import type { Transaction } from "firebase-admin/firestore";

import { type CompanyScope, getCollection } from "../../db/references";

/** Throws if a channel is enabled, or has not finished withdrawing its listings. */
export async function assertChannelsIdle(
  scope: CompanyScope,
  transaction: Transaction,
): Promise<void> {
  const snapshot = await transaction.get(getCollection(scope, CHANNELS));
  const channels = snapshot.docs.map((document) => document.data());
  if (channels.some(({ enabled }) => enabled)) throw new DomainError("company-has-channels");
  for (const channel of channels.filter(isSyncActive)) {
    const listedJobs = await transaction.get(
      getCollection(scope, SYNC_JOBS)
        .where("channelId", "==", channel.id)
        .where("isListed", "==", true)
        .limit(1),
    );
    if (!listedJobs.empty) throw new DomainError("company-has-listings");
  }
}
