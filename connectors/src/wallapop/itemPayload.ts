import { getListingBrand, type Listing } from "@bielora/core/channels/connectorListing";
import type { ProviderConnection } from "@bielora/core/channels/provider";
import { getCompanyLanguage } from "@bielora/core/company/company";
import type { PartCondition } from "@bielora/core/stock/part";

import type { CategoryAttribute } from "./categories";
import { buildTextDescription } from "../common/listingDescription";
import { truncateText } from "../common/text";

/** Apply unless the category's attributes state other limits. */
const DEFAULT_MAX_LENGTHS = { title: 50, description: 640 };
const WEIGHT_TIERS_KG = [1, 2, 5, 10, 20, 30];

const CONDITIONS: Record<PartCondition, string> = {
  new: "new",
  reman: "as_good_as_new",
  used: "good",
};

/** Returns `value` in the form that `attribute` accepts, or undefined if it has no such option. */
function convertAttributeValue(attribute: CategoryAttribute, value: string): string | undefined {
  if (attribute.type === "text") return truncateText(value, attribute.max_length ?? value.length);
  return attribute.options?.values.find(({ id }) => id.toLowerCase() === value.toLowerCase())?.id;
}

function buildAttributes(listing: Listing, attributes: CategoryAttribute[]): object {
  const values: Record<string, string> = {
    external_id: listing.sku,
    brand: getListingBrand(listing),
    condition: listing.grade === "C" ? "fair" : CONDITIONS[listing.condition],
  };
  return Object.fromEntries(
    attributes.flatMap((attribute) => {
      const value = values[attribute.id];
      return value ? [[attribute.id, convertAttributeValue(attribute, value)]] : [];
    }),
  );
}

/** A part without a weight, or heavier than the highest tier, is offered for collection only. */
function buildDelivery({ weightGrams }: Listing): object {
  const tierKg = WEIGHT_TIERS_KG.find(
    (limitKg) => weightGrams !== null && weightGrams <= limitKg * 1000,
  );
  return { allowed_by_user: tierKg !== undefined, max_weight_kg: tierKg };
}

export function buildItemFields(
  connection: ProviderConnection,
  listing: Listing,
  attributes: CategoryAttribute[],
): { title: string } & Record<string, unknown> {
  const getMaxLength = (field: keyof typeof DEFAULT_MAX_LENGTHS): number =>
    attributes.find(({ id }) => id === field)?.max_length ?? DEFAULT_MAX_LENGTHS[field];
  const description = buildTextDescription(
    listing,
    connection,
    getCompanyLanguage(connection.company),
  );
  return {
    category_leaf_id: listing.categoryId,
    title: truncateText(listing.title, getMaxLength("title")),
    description: truncateText(description, getMaxLength("description")),
    price: { cash_amount: listing.priceCents / 100, currency: "EUR" },
    attributes: buildAttributes(listing, attributes),
    delivery: buildDelivery(listing),
  };
}
