import { median } from "es-toolkit";

import type { Part } from "./part";

/** Older prices are ignored, so that suggestions follow the market. */
const MAX_SAMPLE_COUNT = 15;

type PricedPart = Pick<Part, "priceCents" | "createdAt">;

/**
 * Returns the median of the latest asking prices in the first of `comparableSets` that has any, or
 * 0. Pass the sets from the most to the least similar: same model, same make, any vehicle.
 */
export function suggestPriceCents(comparableSets: readonly (readonly PricedPart[])[]): number {
  for (const parts of comparableSets) {
    const prices = parts
      .filter((part) => part.priceCents > 0)
      .sort((first, second) => second.createdAt.getTime() - first.createdAt.getTime())
      .slice(0, MAX_SAMPLE_COUNT)
      .map((part) => part.priceCents);
    if (prices.length > 0) return Math.round(median(prices));
  }
  return 0;
}
