import { sum } from "es-toolkit";
import fc from "fast-check";
import { expect, test } from "vitest";

import { allocateCents } from "./allocateCents";
import { computeTotals } from "./totals";

function computeLineTotals(line, pricesIncludeVat = false) {
  const lines = [{ qty: 1, treatment: "standard", ...line }];
  return computeTotals({ lines, discountCents: 0, shippingCents: 0, pricesIncludeVat });
}

test("VAT of exactly half a cent rounds up", () => {
  expect(computeLineTotals({ unitPriceCents: 4250, vatRateBps: 1900 })).toMatchObject({
    vatCents: 808,
    totalCents: 5058,
  });
});

test.each([
  { qty: 1, netCents: 3659, vatCents: 841 },
  { qty: 2, netCents: 7317, vatCents: 1683 },
])("$qty at 45.00 including 23% VAT is $netCents + $vatCents cents", ({ qty, ...expected }) => {
  expect(computeLineTotals({ qty, unitPriceCents: 4500, vatRateBps: 2300 }, true)).toMatchObject(
    expected,
  );
});

test("a special treatment ignores the line's rate", () => {
  const line = { unitPriceCents: 1000, vatRateBps: 2300, treatment: "export" };
  expect(computeLineTotals(line)).toMatchObject({ vatCents: 0, totalCents: 1000 });
});

test("allocated shares always sum to the amount", () => {
  const weightLists = fc.array(fc.nat(999_999_999), { minLength: 1 });
  fc.assert(
    fc.property(fc.integer(), weightLists, (amountCents, weights) => {
      expect(sum(allocateCents(amountCents, weights))).toBe(amountCents);
    }),
    { seed: 1 },
  );
});
