import { expect, test } from "vitest";

import { findContentError, listMissingDetails } from "./issueChecks";
import { EMPTY_ADDRESS } from "../common/validation";

const TAX_IDS = {
  DE: "DE123456788",
  ES: "B12345674",
  FR: "123456782",
  IT: "12345670017",
  PT: "599999993",
};

function buildParty(country: string) {
  const address = { street: "1 Main Street", postcode: "20142", city: "City" };
  return {
    country,
    taxId: TAX_IDS[country],
    address,
    email: "a@b.example",
    phone: "123",
    isBusiness: true,
  };
}

function findError(country: string, { seller, buyer, group, totalCents = 30_000 } = {}) {
  const content = {
    seller: { ...buildParty(country), ...seller },
    buyer: buyer === null ? null : { ...buildParty(country), ...buyer },
    taxGroups: [{ treatment: "standard", vatRateBps: 2000, ...group }],
    totalCents,
  };
  return findContentError(content, {});
}

test.each(Object.keys(TAX_IDS))("a complete invoice can be issued in %s", (country) => {
  expect(findError(country)).toBeNull();
});

test.each([
  ["DE", { buyer: { address: EMPTY_ADDRESS } }, ["buyerAddress"]],
  ["DE", { buyer: { address: EMPTY_ADDRESS, isBusiness: false } }, []],
  ["DE", { seller: { phone: "" }, buyer: { email: "" } }, ["sellerPhone", "buyerEmail"]],
  ["DE", { buyer: { email: "" }, totalCents: 25_000 }, []],
  ["DE", { buyer: { country: "FR", taxId: "" }, group: { treatment: "intraEu" } }, ["buyerTaxId"]],
  ["FR", { buyer: { taxId: "" } }, ["buyerTaxId"]],
  ["IT", { buyer: { taxId: "", isBusiness: false } }, ["buyerTaxId"]],
  ["ES", { buyer: { taxId: "", isBusiness: false } }, []],
  ["ES", { buyer: { taxId: "", isBusiness: false }, totalCents: 300_001 }, ["buyerTaxId"]],
  ["PT", { seller: { taxId: "123" } }, ["sellerTaxId"]],
])("%s with %j asks for %j", (country, overrides, expected) => {
  expect(listMissingDetails(findError(country, overrides))).toEqual(expected);
});

test.each([
  ["IT", { buyer: null, group: { treatment: "export" } }, "invoice-customer-required"],
  ["ES", { buyer: null, totalCents: 300_001 }, "invoice-customer-required"],
  ["DE", { group: { treatment: "intraEu" } }, "invoice-treatment-not-applicable"],
  ["PT", { group: { vatRateBps: 0 } }, "invoice-zero-rate"],
  ["DE", { totalCents: -1 }, "invoice-total-out-of-range"],
])("%s with %j is refused as %s", (country, overrides, code) => {
  expect(findError(country, overrides)).toMatchObject({ code });
});
