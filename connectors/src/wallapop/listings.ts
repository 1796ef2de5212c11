import type { ChannelConnection } from "@bielora/core/channels/connector";
import type { Listing } from "@bielora/core/channels/connectorListing";
import { ProviderError } from "@bielora/core/channels/providerError";
import { z } from "zod";

import type { CategoryAttribute } from "./categories";
import { WALLAPOP_DESCRIPTOR } from "./descriptor";
import { buildItemFields } from "./itemPayload";
import {
  addSecondaryImages,
  findItem,
  getItemPath,
  type Item,
  replaceImages,
  searchItem,
} from "./items";
import { computeFingerprint } from "../common/digests";
import { ListingState } from "../common/listingState";
import type { ApiClient } from "../http/client";

interface Publication {
  client: ApiClient;
  state: ListingState;
  listing: Listing;
  fields: ReturnType<typeof buildItemFields>;
}

/** `pendingTitle` is set while the outcome of a create request is unknown. */
async function findOwnItem(
  client: ApiClient,
  state: ListingState,
  sku: string,
): Promise<Item | null> {
  const { itemId, pendingTitle } = state.values;
  if (!pendingTitle) return itemId ? findItem(client, itemId) : null;
  const item = await searchItem(client, sku, pendingTitle);
  if (item) await state.save({ itemId: item.id, pendingTitle: "" });
  return item;
}

/** True if the request that failed with `error` cannot have created an item. */
function isDefiniteRejection(error: unknown): boolean {
  if (!(error instanceof ProviderError)) return false;
  return !error.isRetryable || error.code === "provider-rate-limited";
}

async function createItem({ client, state, listing, fields }: Publication): Promise<string> {
  const { availableQuantity, photoUrls } = listing;
  const stock = availableQuantity > 1 ? { units: availableQuantity } : undefined;
  const json = { item: fields, main_image: { url: photoUrls[0] }, stock };
  await state.saveQuantity(0, { itemId: "", pendingTitle: fields.title, photoFingerprint: "" });
  try {
    const { id } = await client.fetchJson(
      { method: "POST", path: "/items", json },
      z.object({ id: z.string() }),
    );
    await state.saveQuantity(availableQuantity, { itemId: id, pendingTitle: "" });
    return id;
  } catch (error) {
    // The next attempt can then skip the search, which reads all of the seller's items.
    if (isDefiniteRejection(error)) await state.save({ pendingTitle: "" });
    throw error;
  }
}

/** Beyond the plan's listing limit, Wallapop leaves an item inactive without reporting an error. */
async function assertItemActive(client: ApiClient, itemId: string): Promise<void> {
  const item = await findItem(client, itemId);
  if (item?.inactive) {
    throw new ProviderError("listing-limit-reached", { provider: WALLAPOP_DESCRIPTOR.name });
  }
}

async function publishNewItem(publication: Publication): Promise<void> {
  const { client, state, listing } = publication;
  const itemId = await createItem(publication);
  await addSecondaryImages(client, itemId, listing.photoUrls);
  await state.save({ photoFingerprint: computeFingerprint(listing.photoUrls) });
  await assertItemActive(client, itemId);
}

async function updateItem(
  { client, state, listing, fields }: Publication,
  item: Item,
): Promise<void> {
  const { availableQuantity, photoUrls } = listing;
  const usesStock = Boolean(item.stock) || availableQuantity > 1;
  const units = state.getQuantityToPublish(listing, item.stock?.units);
  await client.send({
    method: "PUT",
    path: getItemPath(item.id),
    json: { item: fields, stock: usesStock ? { units } : undefined },
  });
  await state.saveQuantity(availableQuantity);

  const photoFingerprint = computeFingerprint(photoUrls);
  if (state.values.photoFingerprint !== photoFingerprint) {
    await replaceImages(client, item, photoUrls);
    await state.save({ photoFingerprint });
  }
  if (item.inactive) {
    await client.send({ method: "PUT", path: `${getItemPath(item.id)}/activate` });
    await assertItemActive(client, item.id);
  }
}

export async function publishListing(
  client: ApiClient,
  connection: ChannelConnection,
  listing: Listing,
  attributes: CategoryAttribute[],
): Promise<void> {
  const state = await ListingState.load(connection, listing.sku);
  const publication = {
    client,
    state,
    listing,
    fields: buildItemFields(connection, listing, attributes),
  };
  const item = await findOwnItem(client, state, listing.sku);
  if (item?.sold && state.hasSameQuantity(listing)) return;
  // The API cannot put a sold item back on sale.
  await (item && !item.sold ? updateItem(publication, item) : publishNewItem(publication));
}

export async function withdrawListing(
  client: ApiClient,
  connection: ChannelConnection,
  sku: string,
): Promise<void> {
  const state = await ListingState.load(connection, sku);
  if (!state.mayExist) return;
  await state.saveQuantity(0);
  const item = await findOwnItem(client, state, sku);
  if (!item || item.sold || item.inactive) return;
  await client.send({ method: "PUT", path: `${getItemPath(item.id)}/inactivate` });
}
