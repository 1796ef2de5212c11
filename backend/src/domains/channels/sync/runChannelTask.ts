import { type Channel, CHANNELS } from "@bielora/core/channels/channel";
import { getRetryAfterMs } from "@bielora/core/channels/syncJob";
import { DomainError, getErrorDetails } from "@bielora/core/common/errors";
import { addMilliseconds } from "date-fns/addMilliseconds";
import { differenceInMinutes } from "date-fns/differenceInMinutes";
import { error as logError } from "firebase-functions/logger";

import type { CompanyContext } from "../../../auth/context";
import { getCollection } from "../../../db/references";

/** Limits writes to the channel document, each of which every open device reads. */
const LAST_SYNC_RESOLUTION_MINUTES = 10;

function isStatusCurrent({ lastError, lastSyncAt }: Channel, now: Date): boolean {
  return (
    lastError === null &&
    lastSyncAt !== null &&
    differenceInMinutes(now, lastSyncAt) < LAST_SYNC_RESOLUTION_MINUTES
  );
}

/**
 * Runs `task` unless the channel is throttled, and records its outcome on the channel. An error of
 * `task` is not rethrown, so that it cannot affect another channel.
 */
export async function runChannelTask(
  context: CompanyContext,
  channel: Channel,
  task: () => Promise<void>,
): Promise<void> {
  if (channel.throttledUntil && channel.throttledUntil > context.getNow()) return;
  const reference = getCollection(context, CHANNELS).doc(channel.id);
  try {
    await task();
  } catch (error) {
    if (!(error instanceof DomainError)) logError(`Sync of ${reference.path} failed`, error);
    const retryAfterMs = getRetryAfterMs(error);
    await reference.update({
      lastError: getErrorDetails(error),
      ...(retryAfterMs > 0 && { throttledUntil: addMilliseconds(context.getNow(), retryAfterMs) }),
    });
    return;
  }
  const now = context.getNow();
  if (!isStatusCurrent(channel, now)) await reference.update({ lastSyncAt: now, lastError: null });
}
