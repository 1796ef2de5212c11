import type { ChannelCategory } from "@bielora/core/channels/connector";
import { z } from "zod";

import type { EbaySite } from "./sites";
import { buildCategoryPaths, type CategoryNode } from "../common/categories";
import type { ApiClient } from "../http/client";

/** "Vehicle Parts & Accessories" on the European sites. */
const VEHICLE_PARTS_CATEGORY_ID = "131090";

const treeNodeSchema = z.object({
  category: z.object({ categoryId: z.string(), categoryName: z.string() }),
  leafCategoryTreeNode: z.boolean().default(false),
  get childCategoryTreeNodes() {
    return z.array(treeNodeSchema).optional();
  },
});

function listDescendants(parent: z.infer<typeof treeNodeSchema>): CategoryNode[] {
  return (parent.childCategoryTreeNodes ?? []).flatMap((child) => [
    {
      id: child.category.categoryId,
      parentId: parent.category.categoryId,
      name: child.category.categoryName,
      acceptsListings: child.leafCategoryTreeNode,
    },
    ...listDescendants(child),
  ]);
}

export async function fetchCategories(
  client: ApiClient,
  site: EbaySite,
): Promise<ChannelCategory[]> {
  const { categoryTreeId } = await client.fetchJson(
    { path: "/taxonomy/v1/get_default_category_tree_id", query: { marketplace_id: site.id } },
    z.object({ categoryTreeId: z.string() }),
  );
  const { categorySubtreeNode } = await client.fetchJson(
    {
      path: `/taxonomy/v1/category_tree/${categoryTreeId}/get_category_subtree`,
      query: { category_id: VEHICLE_PARTS_CATEGORY_ID },
    },
    z.object({ categorySubtreeNode: treeNodeSchema }),
  );
  return buildCategoryPaths(listDescendants(categorySubtreeNode));
}
