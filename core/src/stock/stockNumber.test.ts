import { range } from "es-toolkit";
import { expect, test } from "vitest";

import { advanceSequence, formatPrefix, formatStockNumber } from "./stockNumber";

test("prefixes stay distinct past two letters", () => {
  expect(new Set(range(20_000).map(formatPrefix)).size).toBe(20_000);
});

test("the counter grows past four digits", () => {
  const sequence = advanceSequence({ prefix: "AB", counter: 9999 }, () => false);
  expect(formatStockNumber(sequence)).toBe("AB-10000");
});

test("a number that an imported part has is skipped", () => {
  const sequence = advanceSequence({ prefix: "AA", counter: 1 }, (sku) => sku === "AA-0002");
  expect(formatStockNumber(sequence)).toBe("AA-0003");
});
