import type { ChannelConnection } from "@bielora/core/channels/connector";
import type { Listing } from "@bielora/core/channels/connectorListing";
import { formatFixedPoint } from "@bielora/core/common/decimal";
import { getCompanyLanguage } from "@bielora/core/company/company";
import { escape, round, unescape } from "es-toolkit";
import { z } from "zod";

import { getApiUrl } from "./api";
import { fetchShopSetting } from "./shop";
import { createCache } from "../common/cache";
import { computeFingerprint } from "../common/digests";
import { buildHtmlDescription } from "../common/listingDescription";
import type { ListingApi } from "../common/listingMethods";
import type { ApiClient } from "../http/client";

const GRAMS_PER_UNIT: Record<string, number> = { g: 1, kg: 1000, oz: 28.3495, lbs: 453.592 };

const productSchema = z.object({
  id: z.int(),
  sku: z.string(),
  stock_quantity: z.number().nullish(),
});
type Product = z.infer<typeof productSchema>;

/** The `sku` filter splits on commas and ignores case, so its results are filtered again. */
async function findProduct(client: ApiClient, sku: string): Promise<Product | undefined> {
  const products = await client.fetchJson(
    { path: "/products", query: { sku } },
    z.array(productSchema),
  );
  return products.find((product) => unescape(product.sku).toUpperCase() === sku.toUpperCase());
}

/** Parses the response because WordPress reports PHP errors and maintenance pages with status 200. */
async function saveProduct(
  client: ApiClient,
  product: Product | undefined,
  json: object,
): Promise<void> {
  await client.fetchJson(
    product
      ? { method: "PUT", path: `/products/${product.id}`, json }
      : { method: "POST", path: "/products", json },
    productSchema,
  );
}

/** WordPress would run text in square brackets as a shortcode. */
function escapeShortcodes(markup: string): string {
  return markup.replaceAll("[", "&#91;").replaceAll("]", "&#93;");
}

function buildProductFields(
  connection: ChannelConnection,
  listing: Listing,
  weightUnit: string,
): object {
  const language = getCompanyLanguage(connection.company);
  const gramsPerUnit = GRAMS_PER_UNIT[weightUnit];
  const { categoryId, weightGrams } = listing;
  return {
    sku: listing.sku,
    status: "publish",
    name: escapeShortcodes(escape(listing.title)),
    description: escapeShortcodes(buildHtmlDescription(listing, connection, language)),
    regular_price: formatFixedPoint(listing.priceCents, 2),
    manage_stock: true,
    stock_quantity: listing.availableQuantity,
    backorders: "no",
    ...(categoryId && { categories: [{ id: Number(categoryId) }] }),
    ...(weightGrams && gramsPerUnit && { weight: String(round(weightGrams / gramsPerUnit, 3)) }),
  };
}

export function createShopListingApi(): ListingApi<ApiClient, Product | undefined> {
  const weightUnitCache = createCache<string>();
  return {
    fetchRemote: ({ client, state }) => findProduct(client, state.sku),
    getUnsoldQuantity: (_context, product) => product?.stock_quantity ?? undefined,
    async publishRemote({ client, connection, state }, product, listing) {
      const weightUnit = await weightUnitCache(getApiUrl(connection), () =>
        fetchShopSetting(client, "products", "weight_unit"),
      );
      // Each `src` is downloaded into the media library again, so unchanged photos are not resent.
      const photoFingerprint = computeFingerprint(listing.photoUrls);
      const hasCurrentPhotos =
        product && (state.values.photoFingerprint ?? computeFingerprint([])) === photoFingerprint;
      await saveProduct(client, product, {
        ...buildProductFields(connection, listing, weightUnit),
        images: hasCurrentPhotos ? undefined : listing.photoUrls.map((src) => ({ src })),
      });
      await state.save({ photoFingerprint });
    },
    async withdrawRemote({ client }, product) {
      if (product) await saveProduct(client, product, { status: "draft", stock_quantity: 0 });
    },
  };
}
