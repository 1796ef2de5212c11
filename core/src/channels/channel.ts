import { z } from "zod";

import { type CompanyRecord, defineCollection } from "../common/collection";
import type { ErrorDetails } from "../common/errors";
import { createTextSchema, withErrorCode } from "../common/validation";
import { PART_CONDITIONS } from "../stock/part";

export type ChannelKind = "marketplace" | "store" | "website" | "invoicing";

/** Fixed id of the company's own storefront, which has no provider. */
export const STORE_CHANNEL_ID = "store";

/** Fixed id of the channel whose terms the HTTPS API applies. It has no provider. */
export const WEBSITE_CHANNEL_ID = "website";

/** A negative markup removes the VAT from VAT-inclusive stock prices, for a shop that adds it. */
export const MIN_MARKUP_BPS = -5000;
export const MAX_MARKUP_BPS = 50_000;

export const channelSettingsSchema = z.object({
  name: createTextSchema(40).min(1),
  markupBps: z.int().min(MIN_MARKUP_BPS).max(MAX_MARKUP_BPS),
  conditions: z
    .array(z.enum(PART_CONDITIONS))
    .min(1, withErrorCode("channel-conditions-required"))
    .max(PART_CONDITIONS.length),
});
export type ChannelSettings = z.infer<typeof channelSettingsSchema>;

/** A pass over all parts that queues a SyncJob for each one that the channel must show or withdraw. */
export interface Backfill {
  /** Distinguishes a restarted pass from the one that a worker has read. */
  id: string;
  /** True resends listings whose content has not changed. */
  isForced: boolean;
  lastPartId: string | null;
  scannedCount: number;
  totalCount: number;
}

export interface Channel extends CompanyRecord, ChannelSettings {
  kind: ChannelKind;
  /** Null for the built-in store and website channels, which read parts directly. */
  providerId: string | null;
  enabled: boolean;
  /** True once the provider has accepted the connection. Required for `enabled` with a provider. */
  isConnected: boolean;
  /** As the provider reported it when the connection was last saved. See `hasGrossPrices`. */
  pricesIncludeVat: boolean;
  /** True if the channel was disabled with the option to withdraw its listings. */
  withdrawsListings: boolean;
  backfill: Backfill | null;
  /** The provider's `Retry-After` time. No request is sent before it. */
  throttledUntil: Date | null;
  lastSyncAt: Date | null;
  lastError: ErrorDetails | null;
  /** A removed channel is kept so that its orders still resolve its name. */
  removedAt: Date | null;
  createdAt: Date;
  /** Time of the last change to `enabled` or the settings. */
  updatedAt: Date;
}

export const CHANNELS = defineCollection<Channel>("channels");

type ChannelIdentity = Pick<
  Channel,
  "id" | "companyId" | "kind" | "providerId" | "name" | "createdAt"
>;

/** Builds a disabled channel that takes every condition with no markup. */
export function buildChannel(identity: ChannelIdentity): Channel {
  return {
    ...identity,
    markupBps: 0,
    conditions: [...PART_CONDITIONS],
    enabled: false,
    isConnected: false,
    pricesIncludeVat: false,
    withdrawsListings: false,
    backfill: null,
    throttledUntil: null,
    lastSyncAt: null,
    lastError: null,
    removedAt: null,
    updatedAt: identity.createdAt,
  };
}

/** True for a marketplace or an outside store, whose listings a `ChannelConnector` maintains. */
export function hasListings(channel: Pick<Channel, "kind" | "providerId">): boolean {
  return channel.providerId !== null && channel.kind !== "invoicing";
}

/** True if the sync engine exchanges listings and orders with the channel. */
export function isSyncActive(channel: Channel): boolean {
  return (
    hasListings(channel) && channel.isConnected && (channel.enabled || channel.withdrawsListings)
  );
}

/** True if buyers pay exactly the listed price. The website channel follows the company's setting. */
export function hasGrossPrices(channel: Channel, company: { pricesIncludeVat: boolean }): boolean {
  return channel.kind === "website" ? company.pricesIncludeVat : channel.pricesIncludeVat;
}
