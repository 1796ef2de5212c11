import { sumBy } from "es-toolkit";
import fc from "fast-check";
import { expect, test } from "vitest";

import {
  addCreditedQuantities,
  buildCreditNoteContent,
  getRemainingQuantities,
} from "./creditNote";
import { buildInvoiceContent } from "./invoiceContent";
import { DEFAULT_INVOICING_SETTINGS } from "./invoicingSettings";
import { getNetBreakdown, toPositiveAmounts } from "./netLines";
import { TAX_TREATMENTS } from "./taxTreatment";
import { getLineAmount } from "./totals";

const lineArbitrary = fc.record({
  partId: fc.constant("part"),
  qty: fc.integer({ min: 1, max: 7 }),
  unitPriceCents: fc.nat(50_000),
  vatRateBps: fc.constantFrom(0, 600, 1900, 2300, 2550),
  treatment: fc.constantFrom("standard", ...TAX_TREATMENTS),
});

const invoiceArbitrary = fc
  .record({
    lines: fc.array(lineArbitrary, { minLength: 1, maxLength: 6 }),
    discountCents: fc.nat(3000),
    shippingCents: fc.nat(3000),
    pricesIncludeVat: fc.boolean(),
  })
  .filter((order) => order.discountCents <= sumBy(order.lines, getLineAmount))
  .map((order) => {
    const records = {
      company: { country: "DE", taxId: "", timeZone: "Europe/Berlin", defaultVatRateBps: 1900 },
      settings: DEFAULT_INVOICING_SETTINGS,
      order,
      customer: null,
      parts: new Map([["part", { sku: "A1", costCents: 1234 }]]),
    };
    return {
      ...buildInvoiceContent(records, {}, new Date(0)),
      creditedQuantities: order.lines.map(() => 0),
    };
  });

/** Credits up to `maxQuantity` of each line per note until nothing is left. */
function creditCompletely(invoice, maxQuantity: number) {
  const quantities = getRemainingQuantities(invoice).map((remaining) =>
    Math.min(remaining, maxQuantity),
  );
  if (quantities.every((quantity) => quantity === 0)) return [];
  const creditedQuantities = addCreditedQuantities(invoice, quantities);
  return [
    buildCreditNoteContent(invoice, { quantities, reason: "" }, "2027-01-01"),
    ...creditCompletely({ ...invoice, creditedQuantities }, maxQuantity),
  ];
}

function assertForAllCredits(check: (invoice, creditNotes) => void): void {
  const property = fc.property(
    invoiceArbitrary,
    fc.integer({ min: 1, max: 7 }),
    (invoice, maxQuantity) => check(invoice, creditCompletely(invoice, maxQuantity)),
  );
  fc.assert(property, { seed: 1, numRuns: 500 });
}

test("an invoice and its credit notes sum to zero", () =>
  assertForAllCredits((invoice, creditNotes) => {
    const documents = [invoice, ...creditNotes];
    const lines = documents.flatMap((document) => document.lines);
    expect({
      net: sumBy(documents, (document) => document.netCents),
      vat: sumBy(documents, (document) => document.vatCents),
      total: sumBy(documents, (document) => document.totalCents),
      marginVat: sumBy(documents, (document) => document.margin.vatCents),
      lineRevenue: sumBy(lines, (line) => line.netCents),
    }).toEqual({ net: 0, vat: 0, total: 0, marginVat: 0, lineRevenue: 0 });
  }));

test("no credit note charges the buyer", () =>
  assertForAllCredits((_invoice, creditNotes) => {
    expect(creditNotes.filter((note) => note.netCents > 0 || note.vatCents > 0)).toEqual([]);
  }));

test("the net lines, less discount and plus shipping, equal each document's net amount", () =>
  assertForAllCredits((invoice, creditNotes) => {
    for (const document of [invoice, ...creditNotes].map(toPositiveAmounts)) {
      const { lines, taxGroups } = getNetBreakdown(document);
      const adjustmentCents = sumBy(
        taxGroups,
        (group) => group.shippingCents - group.discountCents,
      );
      expect(sumBy(lines, (line) => line.amountCents) + adjustmentCents).toBe(document.netCents);
    }
  }));

test("no net line, discount or shipping amount of an e-invoice is negative", () =>
  assertForAllCredits((invoice, creditNotes) => {
    for (const document of [invoice, ...creditNotes].map(toPositiveAmounts)) {
      const { lines, taxGroups } = getNetBreakdown(document);
      const amounts = [
        ...lines.map((line) => line.amountCents),
        ...taxGroups.flatMap((group) => [group.discountCents, group.shippingCents]),
      ];
      expect(Math.min(...amounts)).toBeGreaterThanOrEqual(0);
    }
  }));
