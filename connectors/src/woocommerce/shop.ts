import type { ChannelCategory, ChannelPricing } from "@bielora/core/channels/connector";
import { unescape } from "es-toolkit";
import { z } from "zod";

import { fetchAllRows } from "./api";
import { buildCategoryPaths } from "../common/categories";
import { idSchema } from "../common/schemas";
import type { ApiClient } from "../http/client";

export async function fetchShopSetting(
  client: ApiClient,
  group: string,
  name: string,
): Promise<string> {
  const path = `/settings/${group}/woocommerce_${name}`;
  const { value } = await client.fetchJson({ path }, z.object({ value: z.string() }));
  return value;
}

export async function fetchPricing(client: ApiClient): Promise<ChannelPricing> {
  const currency = await fetchShopSetting(client, "general", "currency");
  const isTaxAdded =
    (await fetchShopSetting(client, "general", "calc_taxes")) === "yes" &&
    (await fetchShopSetting(client, "tax", "prices_include_tax")) === "no";
  return { currency, pricesIncludeVat: !isTaxAdded };
}

export async function fetchCategories(client: ApiClient): Promise<ChannelCategory[]> {
  const categorySchema = z.object({ id: idSchema, parent: idSchema, name: z.string() });
  const categories = await fetchAllRows(client, "/products/categories", categorySchema);
  return buildCategoryPaths(
    categories.map(({ id, parent, name }) => ({
      id,
      parentId: parent,
      name: unescape(name),
      acceptsListings: true,
    })),
  );
}
