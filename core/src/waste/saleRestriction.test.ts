import { expect, test } from "vitest";

import { getSaleRestriction, isRegulatedSafetyPart } from "./saleRestriction";

test.each([
  ["driverAirbag", "used", "DE", "barred"],
  ["driverAirbag", "new", "DE", "tradeOnly"],
  ["beltPretensioner", "used", "PT", "tradeOnly"],
  ["airbagControlUnit", "used", "DE", null],
] as const)("%s (%s) in %s is %s", (partType, condition, country, expected) => {
  expect(getSaleRestriction({ partType, condition, title: "Airbag" }, country)).toBe(expected);
});

test.each(["Fahrerairbag Golf", "Prétensionneur avant", "Pré-tensor do cinto"])(
  "a part with no type is restricted by its title %s",
  (title) => {
    expect(getSaleRestriction({ partType: null, condition: "used", title }, "FR")).toBe(
      "tradeOnly",
    );
  },
);

test("an Italian safety part gets advice but no restriction", () => {
  const part = { partType: "steeringRack", condition: "used", title: "Scatola sterzo" } as const;
  expect(isRegulatedSafetyPart(part, "IT")).toBe(true);
  expect(getSaleRestriction(part, "IT")).toBeNull();
});
