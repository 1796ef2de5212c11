import { range } from "es-toolkit";
import { expect, test } from "vitest";

import { formatPrefix, takeStockNumbers } from "./stockNumber";

test("prefixes stay distinct past two letters", () => {
  expect(new Set(range(20_000).map(formatPrefix)).size).toBe(20_000);
});

test("numbers continue from the sequence", () => {
  expect(takeStockNumbers({ prefix: "AB", nextCounter: 9999 }, 2, () => false)).toEqual({
    skus: ["AB-9999", "AB-10000"],
    sequence: { prefix: "AB", nextCounter: 10_001 },
  });
});

test("a number that an imported part has is skipped", () => {
  const { skus } = takeStockNumbers(
    { prefix: "AA", nextCounter: 1 },
    2,
    (sku) => sku === "AA-0002",
  );
  expect(skus).toEqual(["AA-0001", "AA-0003"]);
});
