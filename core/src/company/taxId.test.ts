import { expect, test } from "vitest";

import { isPlausibleTaxId } from "./taxId";

test.each([
  ["DE", "de 123456788"],
  ["PT", "599999993"],
  ["ES", "B12345674"],
  ["FR", "FR11123456782"],
  ["IT", "IT12345670017"],
  ["IE", "IE1234567T"],
])("accepts the %s tax ID %s", (country, taxId) => {
  expect(isPlausibleTaxId(country, taxId)).toBe(true);
});

test("rejects a wrong check digit", () => {
  expect(isPlausibleTaxId("PT", "599999994")).toBe(false);
});
