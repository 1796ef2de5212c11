import { expect, test } from "vitest";

import { multiplyAndRound } from "./money";

test.each([
  [4250, 1900, 808],
  [-4250, 1900, -808],
  [1005, 1000, 101],
  [1004, 1000, 100],
  [-1, 1000, 0],
])("%i cents at %i basis points rounds to %i", (cents, rate, expected) => {
  expect(multiplyAndRound(cents, rate, 10_000)).toBe(expected);
});

test("stays exact when the product exceeds Number.MAX_SAFE_INTEGER", () => {
  expect(multiplyAndRound(999_999_999_999, 999_999_999, 999_999_999)).toBe(999_999_999_999);
});
