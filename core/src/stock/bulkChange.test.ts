import { expect, test } from "vitest";

import { planBulkChange } from "./bulkChange";

const PART = {
  id: "A",
  location: "A-1",
  priceCents: 4250,
  isUnlisted: false,
  status: "active",
} as const;

test("parts that already have the value are left out", () => {
  const parts = [PART, { ...PART, id: "B", location: "B-2" }];
  expect(planBulkChange(parts, { kind: "set", changes: { location: "B-2" } })).toEqual([
    { partId: "A", changes: { location: "B-2" } },
  ]);
});

test("a percentage becomes an absolute price, rounded half up", () => {
  expect(planBulkChange([PART], { kind: "scalePrice", changeBps: -1500 })).toEqual([
    { partId: "A", changes: { priceCents: 3613 } },
  ]);
});

test("a percentage leaves an unpriced part unpriced", () => {
  expect(
    planBulkChange([{ ...PART, priceCents: 0 }], { kind: "scalePrice", changeBps: 1000 }),
  ).toEqual([]);
});
