import { deburr, groupBy } from "es-toolkit";
import { z } from "zod";

import type { ChannelCategory } from "./connector";
import type { ListingRequirement } from "./connectorListing";
import { LANGUAGES } from "../common/language";
import { createTextSchema } from "../common/validation";
import { getPartTypeName } from "../stock/partNames";
import { findPartType, PART_TYPES } from "../stock/partTypes";

/** Key of the category for parts whose type is missing or not mapped. */
export const FALLBACK_CATEGORY_KEY = "fallback";

/** A provider's category by part type id or `FALLBACK_CATEGORY_KEY`. */
export const categoryMapSchema = z.partialRecord(
  z.enum([FALLBACK_CATEGORY_KEY, ...PART_TYPES.map((partType) => partType.id)]),
  z.object({ id: createTextSchema(200).min(1), name: createTextSchema(1000) }),
);
export type CategoryMap = z.infer<typeof categoryMapSchema>;

export function findCategoryId(categories: CategoryMap, partTypeId: string | null): string | null {
  const partType = findPartType(partTypeId);
  const category = (partType && categories[partType.id]) ?? categories[FALLBACK_CATEGORY_KEY];
  return category?.id ?? null;
}

/** True if every listing would fail because the provider requires a category and none is mapped. */
export function lacksRequiredCategories(
  categories: CategoryMap,
  requirements: readonly ListingRequirement[],
): boolean {
  return requirements.includes("category") && Object.keys(categories).length === 0;
}

/** Returns the last segment of a category path such as "Lighting › Headlights". */
export function getCategoryLeafName(category: ChannelCategory): string {
  return category.name.split("›").at(-1)?.trim() ?? "";
}

/** Removes case, accents and the common singular and plural endings of the app's languages. */
function stemName(name: string): string {
  const words = deburr(name)
    .toLowerCase()
    .match(/[a-z0-9]+/g);
  return (words ?? []).map((word) => word.replace(/[aeio]?[ns]?$/, "")).join(" ");
}

/** Maps each part type whose name, in any app language, is the name of exactly one category. */
export function suggestCategories(categories: ChannelCategory[]): CategoryMap {
  const categoriesByStem = groupBy(categories, (category) =>
    stemName(getCategoryLeafName(category)),
  );
  const suggestions: CategoryMap = {};
  for (const { id } of PART_TYPES) {
    const matches = LANGUAGES.map(
      (language) => categoriesByStem[stemName(getPartTypeName(id, language))],
    ).find((candidates) => candidates?.length === 1);
    if (matches) suggestions[id] = matches[0];
  }
  return suggestions;
}
