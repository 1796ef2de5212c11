import { expect, test } from "vitest";

import { findCategoryId, suggestCategories } from "./categoryMap";

const CATEGORIES = {
  alternator: { id: "1", name: "Alternators" },
  fallback: { id: "2", name: "Other parts" },
};

test.each([
  ["alternator", "1"],
  ["headlight", "2"],
  [null, "2"],
])("the part type %s gets the category %s", (partTypeId, expected) => {
  expect(findCategoryId(CATEGORIES, partTypeId)).toBe(expected);
});

test.each(["Electrics › Alternators", "Elektrik › Lichtmaschinen", "Eléctrico › Alternadores"])(
  "%s is suggested for alternators",
  (name) => {
    expect(suggestCategories([{ id: "1", name }])).toEqual({ alternator: { id: "1", name } });
  },
);

test("a name that two categories share is not suggested", () => {
  const categories = [
    { id: "1", name: "Cars › Alternators" },
    { id: "2", name: "Boats › Alternators" },
  ];
  expect(suggestCategories(categories)).toEqual({});
});
