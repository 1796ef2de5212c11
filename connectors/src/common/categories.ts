import type { ChannelCategory } from "@bielora/core/channels/connector";

export interface CategoryNode {
  id: string;
  parentId: string | null;
  name: string;
  acceptsListings: boolean;
}

/** Bounds the walk to the root, so that a cycle in a provider's data cannot hang it. */
const MAX_CATEGORY_DEPTH = 10;

/** Returns the nodes that accept listings, each named by its full path, in path order. */
export function buildCategoryPaths(nodes: CategoryNode[]): ChannelCategory[] {
  const nodesById = new Map<string | null, CategoryNode>(nodes.map((node) => [node.id, node]));

  function getPath(node: CategoryNode | undefined, depth: number): string[] {
    if (!node || depth === MAX_CATEGORY_DEPTH) return [];
    return [...getPath(nodesById.get(node.parentId), depth + 1), node.name];
  }

  return nodes
    .filter((node) => node.acceptsListings)
    .map((node) => ({ id: node.id, name: getPath(node, 0).join(" › ") }))
    .sort((left, right) => left.name.localeCompare(right.name));
}
