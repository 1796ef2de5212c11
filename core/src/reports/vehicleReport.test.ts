import { expect, test } from "vitest";

import { getPeriodEndingIn } from "./salesReport";
import { buildVehicleReport } from "./vehicleReport";

const clio = { id: "clio", entryDate: "2026-12-31", pricePaidCents: 30_000 };

function buildReport(sources: object) {
  const company = { defaultVatRateBps: 2300, pricesIncludeVat: false };
  return buildVehicleReport(
    { company, vehicles: [clio], parts: [], salesMonths: [], ...sources },
    getPeriodEndingIn("2026-12"),
  );
}

test("a report covers the vehicles that arrived in the period", () => {
  const vehicles = [
    clio,
    { id: "earlier", entryDate: "2025-12-31" },
    { id: "later", entryDate: "2027-01-01" },
  ];
  expect(buildReport({ vehicles })).toMatchObject([{ id: "clio" }]);
});

test("the balance includes sales made after the period", () => {
  const salesMonths = [
    { month: "2026-12", netCentsByVehicle: { clio: 20_000, other: 99_900 } },
    { month: "2027-01" },
    { month: "2027-02", netCentsByVehicle: { clio: 25_000 } },
  ];
  expect(buildReport({ salesMonths })).toMatchObject([{ soldCents: 45_000, balanceCents: 15_000 }]);
});

test("remaining stock is the available quantity at its price without VAT", () => {
  const company = { defaultVatRateBps: 2300, pricesIncludeVat: true };
  const parts = [
    { vehicleId: "clio", status: "active", quantity: 3, reserved: 1, priceCents: 12_300 },
  ];
  expect(buildReport({ company, parts })).toMatchObject([{ stockCents: 20_000 }]);
});
