import { expect, test } from "vitest";

import { getNationalTaxId, getVatNumber } from "./taxNumbers";

test.each([
  ["PT", "599 999 993", "PT599999993"],
  ["ES", "es-b12345674", "ESB12345674"],
  ["GR", "094259216", "EL094259216"],
  ["FR", "123 456 782 00010", "FR11123456782"],
  ["DE", "314/5678/9012", null],
  ["IT", "AAAAAA00A00A000J", null],
  ["CH", "CHE-123.456.788", null],
  ["IE", "", null],
])("the VAT number of %s %j is %s", (country, taxId, expected) => {
  expect(getVatNumber({ country, taxId })).toBe(expected);
});

test("a non-EU tax ID keeps letters that equal its country code", () => {
  expect(getNationalTaxId({ country: "CH", taxId: "CHE-123.456.788" })).toBe("CHE123456788");
});
