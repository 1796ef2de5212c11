import { expect, test } from "vitest";

import { buildPartTitle, getPartTypeName } from "./partNames";
import { PART_TYPES } from "./partTypes";
import { LANGUAGES } from "../common/language";

test.each(LANGUAGES)("every part type has its own name in %s", (language) => {
  const names = PART_TYPES.map(({ id }) => getPartTypeName(id, language)).filter(Boolean);
  expect(new Set(names).size).toBe(PART_TYPES.length);
});

test("a title names the type, the side and the donor", () => {
  const vehicle = { make: "Renault", model: "Clio", year: 2014 };
  expect(buildPartTitle({ partType: "headlight", side: "left" }, vehicle, "de")).toBe(
    "Scheinwerfer links Renault Clio 2014",
  );
});

test("a title omits an absent side and donor", () => {
  expect(buildPartTitle({ partType: "alternator", side: null }, undefined, "pt")).toBe(
    "Alternador",
  );
});
