import { lacksRequiredCategories } from "@bielora/core/channels/categoryMap";
import {
  type Channel,
  CHANNELS,
  type ChannelSettings,
  isSyncActive,
} from "@bielora/core/channels/channel";
import { DomainError } from "@bielora/core/common/errors";
import { xor } from "es-toolkit";
import type { Transaction } from "firebase-admin/firestore";

import { getConnectionReference } from "./connection/connectionRecord";
import { findChannelConnector } from "./connection/providers";
import { createBackfill } from "./sync/backfill";
import { retryFailedSyncJobs } from "./sync/retryJobs";
import type { CompanyContext } from "../../auth/context";
import { getCollection, readRequired } from "../../db/references";

interface ChannelInput {
  channelId: string;
}

interface ChannelUpdate {
  changes?: Partial<Channel>;
  /** Which listings a new backfill sends. `none` leaves a running backfill as it is. */
  resend: "none" | "changed" | "all";
}

/** `storedChannel` must have been read in `transaction`. */
export async function writeChannelUpdate(
  context: CompanyContext,
  transaction: Transaction,
  storedChannel: Channel,
  { changes, resend }: ChannelUpdate,
): Promise<void> {
  const channel = { ...storedChannel, ...changes, updatedAt: context.getNow() };
  if (!isSyncActive(channel)) {
    channel.backfill = null;
  } else if (resend !== "none") {
    const isForced = resend === "all" || storedChannel.backfill?.isForced === true;
    channel.backfill = await createBackfill(context, { isForced });
  }
  transaction.set(getCollection(context, CHANNELS).doc(channel.id), channel);
}

/** Applies the result of `getUpdate` to the stored channel in a transaction. */
export function updateChannel(
  context: CompanyContext,
  channelId: string,
  getUpdate: (channel: Channel) => ChannelUpdate,
): Promise<void> {
  const reference = getCollection(context, CHANNELS).doc(channelId);
  return context.firestore.runTransaction(async (transaction) => {
    const storedChannel = await readRequired(reference, transaction);
    if (storedChannel.removedAt) throw new DomainError("not-found");
    await writeChannelUpdate(context, transaction, storedChannel, getUpdate(storedChannel));
  });
}

export function saveChannelSettings(
  context: CompanyContext,
  { channelId, settings }: ChannelInput & { settings: ChannelSettings },
): Promise<void> {
  return updateChannel(context, channelId, ({ markupBps, conditions }) => {
    const hasSameTerms =
      markupBps === settings.markupBps && xor(conditions, settings.conditions).length === 0;
    return { changes: settings, resend: hasSameTerms ? "none" : "changed" };
  });
}

async function lacksCategories(context: CompanyContext, channelId: string): Promise<boolean> {
  const record = (await getConnectionReference(context, channelId).get()).data();
  if (!record) return false;
  const requirements = findChannelConnector(context, record.providerId)?.requirements ?? [];
  return lacksRequiredCategories(record.categories, requirements);
}

export async function enableChannel(
  context: CompanyContext,
  { channelId }: ChannelInput,
): Promise<void> {
  if (await lacksCategories(context, channelId))
    throw new DomainError("channel-categories-required");
  await updateChannel(context, channelId, ({ providerId, isConnected, enabled }) => {
    if (providerId !== null && !isConnected) throw new DomainError("channel-not-connected");
    return {
      changes: { enabled: true, withdrawsListings: false },
      resend: enabled ? "none" : "all",
    };
  });
}

export async function disableChannel(
  context: CompanyContext,
  { channelId, withdrawsListings }: ChannelInput & { withdrawsListings: boolean },
): Promise<void> {
  await updateChannel(context, channelId, () => ({
    changes: { enabled: false, withdrawsListings, lastError: null },
    resend: "changed",
  }));
  // Pending jobs of an inactive channel wait for it, and no longer count as failed.
  if (!withdrawsListings) await retryFailedSyncJobs(context, channelId);
}

export function resendStock(context: CompanyContext, { channelId }: ChannelInput): Promise<void> {
  return updateChannel(context, channelId, () => ({ resend: "all" }));
}
