import { randomUUID } from "node:crypto";

import type { CompanyContext } from "@bielora/backend/auth/context";
import { getCollection, readRequired } from "@bielora/backend/db/references";
import {
  listCategories,
  saveCategories,
} from "@bielora/backend/domains/channels/connection/categories";
import { updateStoredCredentials } from "@bielora/backend/domains/channels/connection/connectionRecord";
import { saveConnection } from "@bielora/backend/domains/channels/connection/saveConnection";
import { createChannel } from "@bielora/backend/domains/channels/createChannel";
import { sendDueJobs } from "@bielora/backend/domains/channels/sync/sendDueJobs";
import { enableChannel, updateChannel } from "@bielora/backend/domains/channels/updateChannel";
import { FALLBACK_CATEGORY_KEY, suggestCategories } from "@bielora/core/channels/categoryMap";
import { type Channel, CHANNELS, type ChannelSettings } from "@bielora/core/channels/channel";
import type { ProviderDescriptor } from "@bielora/core/channels/provider";
import { getPartId } from "@bielora/core/stock/part";

import { getSellerAccountId, OTHER_PARTS_CATEGORY } from "../../fakes/channels";
import { DEMO_API_KEY, DEMO_AUCTIONS, DEMO_MARKET } from "../../fakes/marketplace/descriptors";
import { createMarketplaceStore, type MarketplaceListing } from "../../fakes/marketplace/store";

interface FakeChannelOptions {
  provider?: ProviderDescriptor;
  seller?: string;
  settings?: Partial<ChannelSettings>;
  /** False leaves the existing stock to the next sweep. */
  sendsStock?: boolean;
}

export interface FakeChannel extends Channel {
  /** Returns what the fake marketplace currently shows for `sku`. */
  findListing(sku: string): Promise<MarketplaceListing | undefined>;
}

async function authorizeAuctions(
  context: CompanyContext,
  channelId: string,
  seller: string,
): Promise<void> {
  await updateStoredCredentials(context, channelId, async () => ({ accessToken: seller }));
  const categories = {
    ...suggestCategories(await listCategories(context, { channelId })),
    [FALLBACK_CATEGORY_KEY]: OTHER_PARTS_CATEGORY,
  };
  await saveCategories(context, { channelId, categories });
}

/** Connects and enables a channel on the fake marketplace, and lists the existing stock there. */
export async function connectFakeChannel(
  context: CompanyContext,
  {
    provider = DEMO_MARKET,
    seller = context.companyId,
    settings,
    sendsStock = true,
  }: FakeChannelOptions = {},
): Promise<FakeChannel> {
  const channelId = randomUUID();
  await createChannel(context, { channelId, providerId: provider.id });
  if (provider === DEMO_AUCTIONS) await authorizeAuctions(context, channelId, seller);
  const values = { seller, apiKey: DEMO_API_KEY, shippingProfile: "parcel" };
  await saveConnection(context, { connectionId: channelId, values });
  await updateChannel(context, channelId, () => ({ changes: settings, resend: "none" }));
  await enableChannel(context, { channelId });
  if (sendsStock) await sendDueJobs(context, channelId, new AbortController().signal);

  const store = createMarketplaceStore(context.firestore);
  const listings = store.getListings(getSellerAccountId(provider.id, seller));
  return {
    ...(await readRequired(getCollection(context, CHANNELS).doc(channelId))),
    findListing: async (sku) => (await listings.doc(getPartId(sku)).get()).data(),
  };
}
