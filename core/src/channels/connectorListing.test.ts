import { expect, test } from "vitest";

import { assertListingComplete, type Listing } from "./connectorListing";

const ALL_REQUIREMENTS = ["photo", "category", "brand", "vehicle"] as const;
const COMPLETE_LISTING = {
  photoUrls: ["https://photos.example/1.jpg"],
  categoryId: "1",
  brand: "",
  vehicle: { id: "vehicle-1", make: "Renault", model: "Clio", year: 2014 },
} as Listing;

test("accepts the donor vehicle's make as the brand", () => {
  expect(() => assertListingComplete(COMPLETE_LISTING, ALL_REQUIREMENTS)).not.toThrow();
});

test.each([
  ["listing-needs-photo", { photoUrls: [] }],
  ["listing-needs-category", { categoryId: null }],
  ["listing-needs-brand", { vehicle: null }],
  ["listing-needs-vehicle", { vehicle: null, brand: "Valeo" }],
])("throws %s", (code, changes) => {
  expect(() =>
    assertListingComplete({ ...COMPLETE_LISTING, ...changes }, ALL_REQUIREMENTS),
  ).toThrow(code);
});

test("ignores a requirement that the connector does not have", () => {
  expect(() =>
    assertListingComplete({ ...COMPLETE_LISTING, photoUrls: [] }, ["category"]),
  ).not.toThrow();
});
