import type { ChannelCategory } from "@bielora/core/channels/connector";
import { z } from "zod";

import { buildCategoryPaths, type CategoryNode } from "../common/categories";
import type { ApiClient } from "../http/client";

const categorySchema = z.object({
  id: z.number(),
  name: z.string(),
  assignable_to_item: z.boolean().default(false),
  get subcategories() {
    return z.array(categorySchema).optional();
  },
});

const attributeSchema = z.object({
  id: z.string(),
  type: z.string(),
  max_length: z.int().optional(),
  options: z.object({ values: z.array(z.object({ id: z.string() })) }).optional(),
});
export type CategoryAttribute = z.infer<typeof attributeSchema>;

function flattenCategories(
  categories: z.infer<typeof categorySchema>[],
  parentId: string | null,
): CategoryNode[] {
  return categories.flatMap(({ id, name, assignable_to_item, subcategories = [] }) => [
    { id: String(id), parentId, name, acceptsListings: assignable_to_item },
    ...flattenCategories(subcategories, String(id)),
  ]);
}

export async function fetchCategories(client: ApiClient): Promise<ChannelCategory[]> {
  const { categories } = await client.fetchJson(
    { path: "/items/categories" },
    z.object({ categories: z.array(categorySchema) }),
  );
  return buildCategoryPaths(flattenCategories(categories, null));
}

export async function fetchAttributes(
  client: ApiClient,
  categoryId: string,
): Promise<CategoryAttribute[]> {
  const { attributes } = await client.fetchJson(
    { path: `/items/categories/${encodeURIComponent(categoryId)}/attributes` },
    z.object({ attributes: z.array(attributeSchema).default([]) }),
  );
  return attributes;
}
