import { CHANNELS, isSyncActive } from "@bielora/core/channels/channel";
import { ORDER_SYNC_JOBS, SYNC_JOBS } from "@bielora/core/channels/syncJob";
import { getCollectionPath } from "@bielora/core/common/collection";
import { DomainError } from "@bielora/core/common/errors";

import { getConnectionReference } from "./connection/connectionRecord";
import { REMOTE_STATES } from "./connection/openConnection";
import { updateChannel } from "./updateChannel";
import type { CompanyContext } from "../../auth/context";
import { getCollection, readRequired } from "../../db/references";
import { writeInBatches } from "../../db/writeInBatches";

/** False if the provider refuses the credentials, because no listing can be withdrawn then. */
async function isWithdrawing(context: CompanyContext, channelId: string): Promise<boolean> {
  const channel = await readRequired(getCollection(context, CHANNELS).doc(channelId));
  if (channel.enabled || !isSyncActive(channel)) return false;
  if (channel.lastError?.code === "provider-unauthorized") return false;
  if (channel.backfill) return true;
  const pendingJobs = await getCollection(context, SYNC_JOBS)
    .where("channelId", "==", channelId)
    .where("state", "==", "pending")
    .limit(1)
    .get();
  return !pendingJobs.empty;
}

/**
 * Deletes a disabled channel's jobs and credentials. `removedAt` is set last, so that a call that
 * times out on a large channel can be repeated.
 */
export async function removeChannel(
  context: CompanyContext,
  { channelId }: { channelId: string },
): Promise<void> {
  if (await isWithdrawing(context, channelId)) throw new DomainError("channel-still-withdrawing");
  await updateChannel(context, channelId, ({ enabled }) => {
    if (enabled) throw new DomainError("channel-still-enabled");
    return { changes: { isConnected: false }, resend: "none" };
  });
  await Promise.all(
    [SYNC_JOBS, ORDER_SYNC_JOBS, REMOTE_STATES].map((collection) =>
      writeInBatches(
        context.firestore
          .collection(getCollectionPath(context.companyId, collection))
          .where("channelId", "==", channelId),
        (batch, reference) => batch.delete(reference),
      ),
    ),
  );
  await getConnectionReference(context, channelId).delete();
  await updateChannel(context, channelId, () => ({
    changes: { removedAt: context.getNow() },
    resend: "none",
  }));
}
