import { expect, test } from "vitest";

import { suggestWasteEntry } from "./stepDefaults";
import { measureWaste } from "./wasteEntry";

const diesel = {
  ...suggestWasteEntry("fuel", "diesel", "2027-01-08"),
  quantityThousandths: 12_500,
};

test("converts litres to mass and keeps the unit and factor", () => {
  expect(measureWaste(diesel)).toMatchObject({
    wasteCode: "13 07 01",
    isHazardous: true,
    unit: "l",
    gramsPerUnit: 840,
    massGrams: 10_500,
  });
});

test("ignores the factor of a quantity in kilograms", () => {
  expect(measureWaste({ ...diesel, unit: "kg" }).massGrams).toBe(12_500);
});

test("a step that does not apply has no mass", () => {
  expect(measureWaste({ ...diesel, status: "na" }).massGrams).toBe(0);
});

test.each([
  ["2026-12-08", "16 06 05"],
  ["2026-12-09", "16 06 07"],
])("a traction battery removed on %s gets the code %s", (eventDate, expectedCode) => {
  expect(suggestWasteEntry("tractionBattery", "hybrid", eventDate).wasteCode).toBe(expectedCode);
});
