import { expect, test } from "vitest";

import { buildSalesReport, getPeriodEndingIn } from "./salesReport";

function buildMonth(month: string, netCentsByChannel: Record<string, number>) {
  return { id: month, companyId: "yard", month, netCentsByChannel };
}

const report = buildSalesReport(
  [
    buildMonth("2026-02", { counter: 10_000, phone: 30_000 }),
    buildMonth("2027-01", { counter: -2500 }),
    buildMonth("2027-02", { email: 99_900 }),
  ],
  getPeriodEndingIn("2027-01"),
);

test("a report lists twelve months, with zero for a month without sales", () => {
  expect(report.months).toHaveLength(12);
  expect(report.months.slice(0, 2)).toEqual([
    { month: "2026-02", netCents: 40_000 },
    { month: "2026-03", netCents: 0 },
  ]);
});

test("the total leaves out months after the period", () => {
  expect(report.netCents).toBe(37_500);
});

test("channels are summed over the period, largest first", () => {
  expect(report.channels).toEqual([
    { channel: "phone", netCents: 30_000 },
    { channel: "counter", netCents: 7500 },
  ]);
});
