import { describe, expect, test } from "vitest";

import {
  addLine,
  getTreatmentForCustomer,
  buildEmptyOrderFields,
  buildLine,
  previewTotals,
} from "./orderLines";

const seller = {
  country: "DE",
  defaultVatRateBps: 1900,
  pricesIncludeVat: false,
  usesMarginScheme: false,
} as const;
const terms = { seller, customer: null, pricesIncludeVat: false };
const mirror = { id: "A-1", title: "Mirror", priceCents: 4250, condition: "used" } as const;
const mirrorLine = buildLine(terms, mirror);
const order = { ...buildEmptyOrderFields(seller), lines: [mirrorLine] };
const frenchGarage = { country: "FR", isBusiness: true, taxId: "FR11123456782" };

describe("buildLine", () => {
  test("uses the part's price and the seller's VAT rate", () => {
    expect(mirrorLine).toMatchObject({ qty: 1, unitPriceCents: 4250, vatRateBps: 1900 });
  });

  test.each([
    ["used", "margin"],
    ["new", "standard"],
  ] as const)("under the margin scheme, a %s part is %s", (condition, expected) => {
    const marginTerms = { ...terms, seller: { ...seller, usesMarginScheme: true } };
    expect(buildLine(marginTerms, { ...mirror, condition }).treatment).toBe(expected);
  });

  test("adds VAT to a net price for an order whose prices include VAT", () => {
    expect(buildLine({ ...terms, pricesIncludeVat: true }, mirror).unitPriceCents).toBe(5058);
  });
});

describe("addLine", () => {
  test("increments the quantity of a part that is already on the order", () => {
    expect(addLine([mirrorLine], mirrorLine)).toEqual([{ ...mirrorLine, qty: 2 }]);
  });

  test("never merges free-text lines", () => {
    expect(addLine([buildLine(terms, null)], buildLine(terms, null))).toHaveLength(2);
  });
});

describe("getTreatmentForCustomer", () => {
  const germanGarage = { ...frenchGarage, country: "DE" };
  test.each([
    { customer: null, treatment: "standard", newCustomer: frenchGarage, expected: "intraEu" },
    { customer: frenchGarage, treatment: "intraEu", newCustomer: null, expected: "standard" },
    { customer: null, treatment: "margin", newCustomer: frenchGarage, expected: "margin" },
    { customer: germanGarage, treatment: "reverseCharge", newCustomer: null, expected: "standard" },
  ] as const)(
    "turns $treatment into $expected",
    ({ customer, treatment, newCustomer, expected }) => {
      const line = { ...mirrorLine, treatment };
      expect(getTreatmentForCustomer({ ...terms, customer }, line, mirror, newCustomer)).toBe(
        expected,
      );
    },
  );
});

describe("previewTotals", () => {
  test("totals a line that has no title yet", () => {
    expect(previewTotals({ ...order, lines: [{ ...mirrorLine, title: "" }] })?.totalCents).toBe(
      5058,
    );
  });

  test.each([NaN, null, 0.5])("is null for the quantity %s", (qty) => {
    expect(previewTotals({ ...order, lines: [{ ...mirrorLine, qty }] })).toBeNull();
  });
});
