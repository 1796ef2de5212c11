import { memoize } from "es-toolkit";

import type { ItemGroup, SearchIndex } from "./searchIndex";
import { type Language, LANGUAGES } from "../common/language";
import type { PartFields, PartSide } from "../stock/part";
import { getPartTypeName, getSideName } from "../stock/partNames";

type GroupedFields = Pick<PartFields, "partType" | "side" | "brand">;

function joinTranslations(getName: (language: Language) => string): string {
  return LANGUAGES.map(getName).join(" ");
}

/**
 * Returns a function that gives a part's groups in `index`: one each for its type, side and brand,
 * and one for each of `tags`. Types and sides are searchable in every language.
 */
export function createPartGrouper<T>(
  index: SearchIndex<T>,
  getPartTypeTags: (partType: string | null) => string[],
): (part: GroupedFields, tags: string[]) => ItemGroup[] {
  const getTagGroup = memoize((tag: string) => index.createGroup("", [tag]));
  const getBrandGroup = memoize((brand: string) => index.createGroup(brand));
  const getSideGroup = memoize((side: PartSide) =>
    index.createGroup(joinTranslations((language) => getSideName(side, language))),
  );
  const getPartTypeGroup = memoize((partType: string | null) =>
    index.createGroup(
      joinTranslations((language) => getPartTypeName(partType, language)),
      getPartTypeTags(partType),
    ),
  );
  return ({ partType, side, brand }, tags) => {
    const groups = [getPartTypeGroup(partType)];
    if (side) groups.push(getSideGroup(side));
    if (brand) groups.push(getBrandGroup(brand));
    for (const tag of tags) groups.push(getTagGroup(tag));
    return groups;
  };
}
