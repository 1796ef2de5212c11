import type { ChannelConnection } from "@bielora/core/channels/connector";
import type { Listing } from "@bielora/core/channels/connectorListing";
import { ProviderError } from "@bielora/core/channels/providerError";
import { z } from "zod";

import { buildInventoryItem, buildOffer } from "./listingPayloads";
import { getSite } from "./sites";
import { computeFingerprint } from "../common/digests";
import type { ListingApi, ListingContext } from "../common/listingMethods";
import { textSchema } from "../common/schemas";
import type { ApiClient } from "../http/client";

const OFFERS_PATH = "/inventory/v1/offer";

const offerSchema = z.object({
  offerId: z.string(),
  marketplaceId: z.string(),
  status: z.string(),
  availableQuantity: z.int().optional(),
  listing: z
    .object({ listingStatus: textSchema, soldQuantity: z.number().default(0) })
    .prefault({}),
});
type Offer = z.infer<typeof offerSchema>;

function isLive({ status, listing }: Offer): boolean {
  return status === "PUBLISHED" && !["ENDED", "EBAY_ENDED"].includes(listing.listingStatus);
}

function findSiteOffer(connection: ChannelConnection, offers: Offer[]): Offer | undefined {
  return offers.find(({ marketplaceId }) => marketplaceId === getSite(connection).id);
}

function getUnsoldQuantity(
  { connection }: ListingContext<ApiClient>,
  offers: Offer[],
): number | undefined {
  const offer = findSiteOffer(connection, offers);
  if (!offer) return undefined;
  const { soldQuantity, listingStatus } = offer.listing;
  return soldQuantity > 0 && listingStatus !== "ACTIVE" ? 0 : offer.availableQuantity;
}

async function fetchOffers({ client, state }: ListingContext<ApiClient>): Promise<Offer[]> {
  const body = await client.findJson(
    { path: OFFERS_PATH, query: { sku: state.sku, format: "FIXED_PRICE" } },
    z.object({ offers: z.array(offerSchema).default([]) }),
  );
  return body?.offers ?? [];
}

/** Returns the key of the inventory location at the company's address, creating it if needed. */
async function ensureLocation(client: ApiClient, connection: ChannelConnection): Promise<string> {
  const {
    name,
    country,
    address: { postcode, city },
  } = connection.company;
  if (!postcode || !city) throw new ProviderError("listing-needs-company-address");
  const address = { postalCode: postcode, city, country };
  const locationKey = `bielora-${computeFingerprint(address)}`;
  if ((await connection.getRemoteState("location")).locationKey === locationKey) return locationKey;

  await connection.runWithLock("location", async () => {
    const path = `/inventory/v1/location/${locationKey}`;
    if (await client.findJson({ path }, z.object({}))) return;
    const json = { name, location: { address }, locationTypes: ["WAREHOUSE"] };
    await client.send({ method: "POST", path, json });
  });
  await connection.setRemoteState("location", { locationKey });
  return locationKey;
}

async function createOffer(client: ApiClient, json: object): Promise<string> {
  const { offerId } = await client.fetchJson(
    { method: "POST", path: OFFERS_PATH, json: { ...json, format: "FIXED_PRICE" } },
    offerSchema.pick({ offerId: true }),
  );
  return offerId;
}

/** eBay reports a failed publication or withdrawal by omitting `listingId` from a 200 response. */
async function runOfferAction(
  client: ApiClient,
  offerId: string,
  action: "publish" | "withdraw",
): Promise<void> {
  const path = `${OFFERS_PATH}/${offerId}/${action}`;
  await client.fetchJson({ method: "POST", path }, z.object({ listingId: z.string() }));
}

/**
 * Withdraws on the site where this connection published, since another channel may use the same
 * account on another site. A state from release 1.0 has no `siteId`, and so covers every site.
 */
async function withdrawOffers(
  { client, state }: ListingContext<ApiClient>,
  offers: Offer[],
): Promise<void> {
  const { siteId } = state.values;
  const ownOffers = siteId ? offers.filter((offer) => offer.marketplaceId === siteId) : offers;
  for (const { offerId } of ownOffers.filter(isLive)) {
    await runOfferAction(client, offerId, "withdraw");
  }
}

/** Stores the connection's site, and withdraws the listing from the site that was stored before. */
async function saveSite(context: ListingContext<ApiClient>, offers: Offer[]): Promise<void> {
  const { connection, state } = context;
  const siteId = getSite(connection).id;
  const storedSiteId = state.values.siteId;
  const isLiveElsewhere = offers.some((offer) => isLive(offer) && offer.marketplaceId !== siteId);
  // Such an offer may be this channel's, so the state must keep covering every site.
  if (!storedSiteId && !state.isNew && isLiveElsewhere) return;
  if (storedSiteId && storedSiteId !== siteId) await withdrawOffers(context, offers);
  await state.save({ siteId });
}

async function publishOffer(
  context: ListingContext<ApiClient>,
  offers: Offer[],
  listing: Listing,
): Promise<void> {
  const { client, connection } = context;
  const { sku } = listing;
  const site = getSite(connection);
  await saveSite(context, offers);
  const offerFields = buildOffer(connection, listing, await ensureLocation(client, connection));

  await client.send({
    method: "PUT",
    path: `/inventory/v1/inventory_item/${encodeURIComponent(sku)}`,
    json: buildInventoryItem(listing, site),
  });
  const offer = findSiteOffer(connection, offers);
  if (offer) {
    const path = `${OFFERS_PATH}/${offer.offerId}`;
    await client.send({ method: "PUT", path, json: offerFields });
    if (isLive(offer)) return;
  }
  const offerId =
    offer?.offerId ?? (await createOffer(client, { ...offerFields, sku, marketplaceId: site.id }));
  await runOfferAction(client, offerId, "publish");
}

export const EBAY_LISTING_API: ListingApi<ApiClient, Offer[]> = {
  fetchRemote: fetchOffers,
  getUnsoldQuantity,
  publishRemote: publishOffer,
  withdrawRemote: withdrawOffers,
};
