import { ORDER_SYNC_JOBS, SYNC_JOBS } from "@bielora/core/channels/syncJob";
import { getCollectionPath } from "@bielora/core/common/collection";
import { DomainError } from "@bielora/core/common/errors";

import { getConnectionReference } from "./connection/connectionRecord";
import { REMOTE_STATES } from "./connection/openConnection";
import { updateChannel } from "./updateChannel";
import type { CompanyContext } from "../../auth/context";
import { writeInBatches } from "../../db/writeInBatches";

/**
 * Deletes a disabled channel's jobs and credentials. `removedAt` is set last, so that a call that
 * times out on a large channel can be repeated.
 */
export async function removeChannel(
  context: CompanyContext,
  { channelId }: { channelId: string },
): Promise<void> {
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
