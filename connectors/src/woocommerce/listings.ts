import type { ChannelConnection } from "@bielora/core/channels/connector";
import type { Listing } from "@bielora/core/channels/connectorListing";
import { formatFixedPoint } from "@bielora/core/common/decimal";
import { getCompanyLanguage } from "@bielora/core/company/company";
import { escape, round, unescape } from "es-toolkit";
import { z } from "zod";

import { computeFingerprint } from "../common/digests";
import { buildHtmlDescription } from "../common/listingDescription";
import { ListingState } from "../common/listingState";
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
    description: escapeShortcodes(buildHtmlDescription(listing, connection.settings, language)),
    regular_price: formatFixedPoint(listing.priceCents, 2),
    manage_stock: true,
    backorders: "no",
    ...(categoryId && { categories: [{ id: Number(categoryId) }] }),
    ...(weightGrams && gramsPerUnit && { weight: String(round(weightGrams / gramsPerUnit, 3)) }),
  };
}

export async function publishListing(
  client: ApiClient,
  connection: ChannelConnection,
  listing: Listing,
  weightUnit: string,
): Promise<void> {
  const { availableQuantity, photoUrls } = listing;
  const state = await ListingState.load(connection, listing.sku);
  const product = await findProduct(client, listing.sku);
  // Each `src` is downloaded into the media library again, so unchanged photos are not resent.
  const photoFingerprint = computeFingerprint(photoUrls);
  const hasCurrentPhotos =
    product && (state.values.photoFingerprint ?? computeFingerprint([])) === photoFingerprint;

  await state.markMayExist();
  await saveProduct(client, product, {
    ...buildProductFields(connection, listing, weightUnit),
    stock_quantity: state.getQuantityToPublish(listing, product?.stock_quantity),
    images: hasCurrentPhotos ? undefined : photoUrls.map((src) => ({ src })),
  });
  await state.saveQuantity(availableQuantity, { photoFingerprint });
}

export async function withdrawListing(
  client: ApiClient,
  connection: ChannelConnection,
  sku: string,
): Promise<void> {
  const state = await ListingState.load(connection, sku);
  if (!state.mayExist) return;
  await state.saveQuantity(0);
  const product = await findProduct(client, sku);
  if (product) await saveProduct(client, product, { status: "draft", stock_quantity: 0 });
}
