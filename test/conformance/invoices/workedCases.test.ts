import { getCalendarDate } from "@bielora/core/common/calendar";
import { parseFixedPoint } from "@bielora/core/common/decimal";
import { PORTUGAL, SAFT_EXEMPTION_CODES } from "@bielora/core/invoices/countries/portugal";
import { EN16931_CODES } from "@bielora/core/invoices/formats/en16931";
import { formatDecimal } from "@bielora/core/invoices/formats/xml";
import { formatLocalTime } from "@bielora/core/invoices/issueDocument";
import { computeMarginLedger } from "@bielora/core/invoices/marginScheme";
import { allocateNumber } from "@bielora/core/invoices/numbering";
import { getLineAmount } from "@bielora/core/invoices/totals";
import { groupBy, sum } from "es-toolkit";
import { describe, expect, test } from "vitest";

import { readDataFile } from "./validators";
import { createSampleIssuer } from "../../support/sampleInvoices";

const casesByKind = groupBy(JSON.parse(readDataFile("cases.json")).cases, ({ kind }) => kind);

function parseHundredths(text: string) {
  return parseFixedPoint(text, 2);
}

function issueCase(input) {
  return createSampleIssuer(input.country).issueInvoice({
    customer: {
      id: "customer",
      name: "Garage",
      isBusiness: true,
      country: input.buyerCountry ?? "IE",
      taxId: "B12345674",
      address: { street: "1 Main Street", postcode: "28021", city: "City" },
    },
    lines: input.lines.map((line, index) => ({
      sku: `P${index}`,
      qty: line.qty,
      treatment: line.treatment,
      unitPriceCents: parseHundredths(line.unitPrice),
      vatRateBps: parseHundredths(line.ratePct),
      costCents: parseHundredths(line.unitCost ?? "0"),
    })),
    discountCents: parseHundredths(input.discount),
    shippingCents: parseHundredths(input.shipping),
    pricesIncludeVat: input.pricesIncludeVat,
  });
}

/** Restates a document in the vocabulary of the cases file. */
function describeDocument(invoice) {
  const { treatment } = invoice.taxGroups[0];
  return {
    lineAmounts: invoice.lines.map((line) => formatDecimal(getLineAmount(line))),
    groups: invoice.taxGroups.map((group) => ({
      treatment: group.treatment,
      ratePct: String(group.vatRateBps / 100),
      discount: formatDecimal(group.discountCents),
      shipping: formatDecimal(group.shippingCents),
      net: formatDecimal(group.netCents),
      vat: formatDecimal(group.vatCents),
    })),
    net: formatDecimal(invoice.netCents),
    vat: formatDecimal(invoice.vatCents),
    total: formatDecimal(invoice.totalCents),
    marginLedger: computeMarginLedger(invoice, invoice.margin.vatRateBps)
      .filter((_entry, index) => invoice.lines[index].treatment === "margin")
      .map(({ baseCents, vatCents }) => ({
        margin: formatDecimal(baseCents + vatCents),
        vat: formatDecimal(vatCents),
        base: formatDecimal(baseCents),
      })),
    codes: {
      en16931Category: EN16931_CODES[treatment]?.category,
      vatex: EN16931_CODES[treatment]?.exemption,
      saftPt: SAFT_EXEMPTION_CODES[treatment],
    },
  };
}

test.each(casesByKind.invoice)("$id", ({ input, expected }) => {
  expect(describeDocument(issueCase(input))).toMatchObject(expected);
});

describe.each(casesByKind.credit)("$id", ({ input, expected }) => {
  const { creditQuantities } = input;
  const invoice = issueCase(input.invoice);
  const issuer = createSampleIssuer(input.invoice.country);

  test("the invoice has the expected amounts", () => {
    expect(describeDocument(invoice)).toMatchObject(expected.invoice);
  });

  test("each credit note has the expected amounts", () => {
    const creditNotes = creditQuantities.map((quantity, index) =>
      issuer.issueCreditNote(invoice, [quantity], [sum(creditQuantities.slice(0, index))]),
    );
    expect(creditNotes.map(describeDocument)).toMatchObject(expected.creditNotes);
  });

  test("a further credit is refused", () => {
    expect(() => issuer.issueCreditNote(invoice, [1], [sum(creditQuantities)])).toThrow(
      "credit-exceeds-invoice",
    );
  });
});

test.each(casesByKind.numbering)("$id", ({ input, expected }) => {
  const counters = {
    invoicePrefix: input.prefix,
    invoiceYear: input.lastIssued.year,
    nextInvoiceNo: input.lastIssued.seq + 1,
  };
  const events = input.events.map(({ issuedAt, timeZone }) => {
    const issueDate = getCalendarDate(new Date(issuedAt), timeZone);
    const allocated = allocateNumber(counters, "invoice", issueDate);
    return {
      localTime: formatLocalTime(new Date(issuedAt), timeZone),
      issueDate,
      number: allocated.number,
      saftInvoiceNo: PORTUGAL.formatLegalNumber("invoice", allocated),
    };
  });
  expect(events).toMatchObject(expected.events);
});
