import { expect, test } from "vitest";

import { allocateNumber } from "./numbering";

const COUNTERS = {
  invoicePrefix: "FT",
  nextInvoiceNo: 413,
  invoiceYear: 2026,
  nextCreditNoteNo: 7,
  creditNoteYear: 2026,
};

test("the first invoice takes the starting number that the admin set", () => {
  expect(allocateNumber({ ...COUNTERS, invoiceYear: null }, "invoice", "2027-05-01").number).toBe(
    "FT-2027-00413",
  );
});

test("credit notes count in their own series", () => {
  expect(allocateNumber(COUNTERS, "creditNote", "2026-05-01")).toMatchObject({
    number: "FTC-2026-00007",
    counterChanges: { nextCreditNoteNo: 8 },
  });
});

test("a company without a simplified counter starts that series at 1", () => {
  expect(allocateNumber(COUNTERS, "simplified", "2026-05-01").number).toBe("FTS-2026-00001");
});

test("a simplified document fixes the year of the starting number", () => {
  const counters = { ...COUNTERS, invoiceYear: null };
  expect(allocateNumber(counters, "simplified", "2026-05-01").counterChanges.invoiceYear).toBe(
    2026,
  );
});

test("a lagging clock does not reopen the previous year", () => {
  expect(allocateNumber(COUNTERS, "invoice", "2025-12-31").number).toBe("FT-2026-00413");
});
