import type { ChannelConnection } from "@bielora/core/channels/connector";
import type { Listing } from "@bielora/core/channels/connectorListing";
import { ProviderError } from "@bielora/core/channels/providerError";
import { z } from "zod";

import { buildInventoryItem, buildOffer } from "./listingPayloads";
import { getSite } from "./sites";
import { computeFingerprint } from "../common/digests";
import { ListingState } from "../common/listingState";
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

function getUnsoldQuantity({ listing, availableQuantity }: Offer): number | undefined {
  const isSoldOut = listing.soldQuantity > 0 && listing.listingStatus !== "ACTIVE";
  return isSoldOut ? 0 : availableQuantity;
}

async function fetchOffers(client: ApiClient, sku: string): Promise<Offer[]> {
  const body = await client.findJson(
    { path: OFFERS_PATH, query: { sku, format: "FIXED_PRICE" } },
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

export async function publishListing(
  client: ApiClient,
  connection: ChannelConnection,
  listing: Listing,
): Promise<void> {
  const { sku } = listing;
  const site = getSite(connection);
  const state = await ListingState.load(connection, sku);
  const offer = (await fetchOffers(client, sku)).find(
    ({ marketplaceId }) => marketplaceId === site.id,
  );
  const availableQuantity = state.getQuantityToPublish(listing, offer && getUnsoldQuantity(offer));
  if (availableQuantity === 0) return;

  const offeredListing = { ...listing, availableQuantity };
  const offerFields = buildOffer(
    connection,
    offeredListing,
    await ensureLocation(client, connection),
  );
  await state.markMayExist();
  await client.send({
    method: "PUT",
    path: `/inventory/v1/inventory_item/${encodeURIComponent(sku)}`,
    json: buildInventoryItem(offeredListing, site),
  });
  if (offer) {
    await client.send({
      method: "PUT",
      path: `${OFFERS_PATH}/${offer.offerId}`,
      json: offerFields,
    });
  }
  if (!offer || !isLive(offer)) {
    const offerId =
      offer?.offerId ??
      (await createOffer(client, { ...offerFields, sku, marketplaceId: site.id }));
    await runOfferAction(client, offerId, "publish");
  }
  await state.saveQuantity(listing.availableQuantity);
}

/** Withdraws on every site, since the connection's site may have changed after publishing. */
export async function withdrawListing(
  client: ApiClient,
  connection: ChannelConnection,
  sku: string,
): Promise<void> {
  const state = await ListingState.load(connection, sku);
  if (!state.mayExist) return;
  await state.saveQuantity(0);
  for (const { offerId } of (await fetchOffers(client, sku)).filter(isLive)) {
    await runOfferAction(client, offerId, "withdraw");
  }
}
