import { range } from "es-toolkit";
import { expect, test } from "vitest";

import { suggestPriceCents } from "./priceSuggestion";

function buildHistory(prices: number[]) {
  return prices.map((priceCents, index) => ({ priceCents, createdAt: new Date(index) }));
}

test("suggests the median of the most similar parts", () => {
  expect(suggestPriceCents([buildHistory([4000, 90_000, 5000]), buildHistory([100])])).toBe(5000);
});

test("falls back when the most similar parts are unpriced", () => {
  expect(suggestPriceCents([buildHistory([0]), buildHistory([7000])])).toBe(7000);
});

test("follows the latest prices", () => {
  const prices = range(100).map((index) => (index < 85 ? 1000 : 2000));
  expect(suggestPriceCents([buildHistory(prices)])).toBe(2000);
});

test("suggests 0 with no history", () => {
  expect(suggestPriceCents([[], []])).toBe(0);
});
