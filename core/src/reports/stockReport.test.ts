import { expect, test } from "vitest";

import { buildStockReport } from "./stockReport";

const NOW = new Date("2027-01-15T12:00:00Z");
const part = {
  status: "active",
  quantity: 2,
  priceCents: 5000,
  costCents: 1000,
  createdAt: NOW,
} as const;

test("stock value multiplies price and cost by the quantity", () => {
  expect(buildStockReport([part], NOW)).toMatchObject({ priceCents: 10_000, costCents: 2000 });
});

test("sold-out and archived parts are not stock", () => {
  const parts = [part, { ...part, quantity: 0 }, { ...part, status: "archived" }] as const;
  expect(buildStockReport(parts, NOW).partCount).toBe(1);
});

test.each([
  ["2027-01-16", 0],
  ["2026-10-17", 0],
  ["2026-10-14", 3],
  ["2026-01-17", 6],
  ["2026-01-14", 12],
  ["2019-05-01", 24],
])("a part entered on %s is in the one band from %i months", (date, fromMonths) => {
  const { ageBands } = buildStockReport([{ ...part, createdAt: new Date(date) }], NOW);
  expect(ageBands.filter((band) => band.partCount > 0)).toMatchObject([{ fromMonths }]);
});
