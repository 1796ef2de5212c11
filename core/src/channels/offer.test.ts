import { expect, test } from "vitest";

import { getChannelPriceCents, getExclusionReason, isOnOffer, UNRESTRICTED_TERMS } from "./offer";
import { hasVisibleChange } from "./publicPart";
import { DEFAULT_PART_FIELDS } from "../stock/part";

const PART = {
  ...DEFAULT_PART_FIELDS,
  sku: "A-1",
  title: "Alternator",
  status: "active",
  priceCents: 8950,
  quantity: 2,
  reserved: 1,
  photos: [],
};

test.each([
  [{}, null],
  [{ reserved: 2 }, null],
  [{ status: "archived" }, "archived"],
  [{ isUnlisted: true }, "unlisted"],
  [{ quantity: 0, reserved: 0 }, "soldOut"],
  [{ priceCents: 0 }, "unpriced"],
  [{ partType: "driverAirbag" }, "restricted"],
])("a part with %o has the exclusion reason %s", (changes, reason) => {
  expect(getExclusionReason({ ...PART, ...changes }, "DE")).toBe(reason);
});

test.each([
  [{}, true],
  [{ enabled: false }, false],
  [{ conditions: ["new", "reman"] }, false],
])("a used part on a channel with %o: isOnOffer is %s", (terms, expected) => {
  expect(isOnOffer(PART, { ...UNRESTRICTED_TERMS, ...terms }, "DE")).toBe(expected);
});

test.each([
  [4250, 1900, 5058],
  [1005, 1000, 1106],
  [8950, 0, 8950],
])("%i cents with a markup of %i basis points is %i", (priceCents, markupBps, expected) => {
  expect(getChannelPriceCents(priceCents, { markupBps })).toBe(expected);
});

test.each([
  [{ location: "B-2", notes: "Scratched", costCents: 100 }, false],
  [{ quantity: 1, reserved: 0 }, false],
  [{ reserved: 2 }, true],
  [{ photos: ["photo"] }, true],
  [{ vehicleId: "vehicle" }, true],
  [{ isUnlisted: true }, true],
])("the change %o: hasVisibleChange is %s", (changes, expected) => {
  expect(hasVisibleChange(PART, { ...PART, ...changes })).toBe(expected);
});

test("creating an unlisted part is not a visible change", () => {
  expect(hasVisibleChange(undefined, { ...PART, isUnlisted: true })).toBe(false);
});
