import { expect, test } from "vitest";

import { getAxisTicks } from "./axisTicks";

test.each([
  { amounts: [0], expected: [0, 100] },
  { amounts: [12_000, 173_450], expected: [0, 50_000, 100_000, 150_000, 200_000] },
  { amounts: [-4250, 30_000], expected: [-10_000, 0, 10_000, 20_000, 30_000] },
])("the axis for $amounts is $expected", ({ amounts, expected }) => {
  expect(getAxisTicks(amounts)).toEqual(expected);
});
