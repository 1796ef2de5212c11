import { expect, test } from "vitest";

import { listTreatments, suggestTreatment } from "./taxTreatment";

const BUSINESS = { isBusiness: true, taxId: "123456789", address: { postcode: "28001" } };

test.each([
  ["a walk-in buyer", "DE", null, "standard"],
  ["a domestic business", "DE", { ...BUSINESS, country: "DE" }, "standard"],
  ["an EU business", "DE", { ...BUSINESS, country: "FR" }, "intraEu"],
  [
    "an EU business without a VAT number",
    "DE",
    { ...BUSINESS, country: "FR", taxId: "" },
    "standard",
  ],
  ["an EU consumer", "DE", { ...BUSINESS, country: "FR", isBusiness: false }, "standard"],
  ["a buyer outside the EU", "DE", { ...BUSINESS, country: "CH" }, "export"],
  ["a British seller's EU buyer", "GB", { ...BUSINESS, country: "IE" }, "export"],
  ["a French seller's buyer in Monaco", "FR", { ...BUSINESS, country: "MC" }, "standard"],
])("suggests the treatment for %s", (_name, sellerCountry, customer, expected) => {
  expect(suggestTreatment(sellerCountry, customer)).toBe(expected);
});

test.each([
  ["FR", "margin"],
  ["CH", "export"],
])("a margin-scheme part sold from DE to %s is %s", (country, expected) => {
  expect(suggestTreatment("DE", { ...BUSINESS, country }, { isMarginEligible: true })).toBe(
    expected,
  );
});

test.each([
  ["ES", "35001"],
  ["ES", "52001"],
  ["DE", "38001"],
])("a sale from %s to the Spanish postcode %s is an export", (sellerCountry, postcode) => {
  const customer = { ...BUSINESS, country: "ES", address: { postcode } };
  expect(suggestTreatment(sellerCountry, customer)).toBe("export");
});

test("reverse charge is offered for a domestic business", () => {
  expect(listTreatments("ES", { ...BUSINESS, country: "ES" })).toEqual([
    "standard",
    "margin",
    "reverseCharge",
  ]);
});
