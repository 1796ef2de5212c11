import fc from "fast-check";
import { expect, test } from "vitest";

import { formatFixedPoint, parseFixedPoint, parseTypedNumber } from "./decimal";

test.each([
  ["89,50", 8950],
  ["89.50", 8950],
  ["89,5", 8950],
  [",5", 50],
  ["1.234,50", 123450],
  ["1 234,50", 123450],
  ["1.234", 123400],
  ["-3", -300],
])("parses %s as %i cents in a decimal-comma locale", (text, expected) => {
  expect(parseTypedNumber(text, 2, ",")).toBe(expected);
});

test.each(["8,9,5", "1,234", "1.250", "1e3", "abc", "-", ",", "12.34.56"])(
  "rejects malformed or ambiguous amount %s in a decimal-comma locale",
  (text) => {
    expect(parseTypedNumber(text, 2, ",")).toBeNull();
  },
);

test("parseFixedPoint inverts formatFixedPoint", () => {
  fc.assert(
    fc.property(fc.integer(), fc.integer({ min: 0, max: 4 }), (value, scale) => {
      expect(parseFixedPoint(formatFixedPoint(value, scale), scale)).toBe(value);
    }),
    { seed: 1 },
  );
});
