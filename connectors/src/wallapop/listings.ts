import type { Listing } from "@bielora/core/channels/connectorListing";
import { ProviderError } from "@bielora/core/channels/providerError";
import { z } from "zod";

import { type CategoryAttribute, fetchAttributes } from "./categories";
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
import { createCache } from "../common/cache";
import { computeFingerprint } from "../common/digests";
import type { ListingApi, ListingContext } from "../common/listingMethods";
import type { ApiClient } from "../http/client";

interface Publication extends ListingContext<ApiClient> {
  listing: Listing;
  fields: ReturnType<typeof buildItemFields>;
}

/** `pendingTitle` is set while the outcome of a create request is unknown. */
async function findOwnItem({ client, state }: ListingContext<ApiClient>): Promise<Item | null> {
  const { itemId, pendingTitle } = state.values;
  if (!pendingTitle) return itemId ? findItem(client, itemId) : null;
  const item = await searchItem(client, state.sku, pendingTitle);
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
  await state.save({ itemId: "", pendingTitle: fields.title, photoFingerprint: "" });
  try {
    const { id } = await client.fetchJson(
      { method: "POST", path: "/items", json },
      z.object({ id: z.string() }),
    );
    await state.save({ itemId: id, pendingTitle: "" });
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
  await client.send({
    method: "PUT",
    path: getItemPath(item.id),
    json: { item: fields, stock: usesStock ? { units: availableQuantity } : undefined },
  });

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

export function createWallapopListingApi(): ListingApi<ApiClient, Item | null> {
  const attributeCache = createCache<CategoryAttribute[]>();
  return {
    fetchRemote: findOwnItem,
    getUnsoldQuantity: (_context, item) => (item?.sold ? 0 : item?.stock?.units),
    async publishRemote(context, item, listing) {
      const categoryId = listing.categoryId ?? "";
      const attributes = await attributeCache(categoryId, () =>
        fetchAttributes(context.client, categoryId),
      );
      const fields = buildItemFields(context.connection, listing, attributes);
      const publication = { ...context, listing, fields };
      // The API cannot put a sold item back on sale.
      await (item && !item.sold ? updateItem(publication, item) : publishNewItem(publication));
    },
    async withdrawRemote({ client }, item) {
      if (!item || item.sold || item.inactive) return;
      await client.send({ method: "PUT", path: `${getItemPath(item.id)}/inactivate` });
    },
  };
}
