import { describePrintedInvoice } from "@bielora/core/invoices/print/printedInvoice";
import { renderInvoiceHtml } from "@bielora/core/invoices/print/renderInvoiceHtml";
import { describe, expect, test } from "vitest";

import { insertCustomer } from "../../../dev/seed/records/customers";
import { buildOrderLine } from "../../../dev/seed/records/orders";
import { insertPart } from "../../../dev/seed/records/parts";
import { createTestCompany, createUniqueEmail } from "../../support/backend";
import { readLatestMessage } from "../../support/inbox";
import { creditInvoice, issueNewInvoice } from "../../support/invoices";

const dependencies = { getNow: () => new Date("2027-03-15T10:00:00Z") };
const yard = await createTestCompany({ country: "DE", dependencies });
const customer = await insertCustomer(yard, {
  country: "DE",
  email: createUniqueEmail(),
  name: "R&D; <b>",
});
const invoice = await issueNewInvoice(yard, { customerId: customer.id });

test("an e-mail carries the PDF and the country's e-invoice", async () => {
  await yard.sales.call("invoices", "emailInvoice", { invoiceId: invoice.id, to: customer.email });
  const { subject, attachments } = await readLatestMessage(customer.email);
  expect(subject).toBe(`Rechnung RE-2027-00001 – ${yard.company.name}`);
  expect(
    attachments.map(({ filename, contentBase64 }) => [filename, atob(contentBase64).slice(0, 5)]),
  ).toEqual([
    ["RE-2027-00001.pdf", "%PDF-"],
    ["RE-2027-00001-xrechnung.xml", "<?xml"],
  ]);
});

test("a buyer's name stays text in the printed invoice", () => {
  expect(renderInvoiceHtml(invoice)).toContain("R&amp;D; &lt;b&gt;");
});

test("a printed line separates its title from its stock number", () => {
  const lines = [{ ...invoice.lines[0], title: "Golf 2015", sku: "1000" }];
  const text = renderInvoiceHtml({ ...invoice, lines }).replace(/(<[^>]+>|\s)+/g, " ");
  expect(text).toContain("Golf 2015 · 1000");
});

test("an invoice with VAT-inclusive prices states the unit price without VAT", async () => {
  const lines = [buildOrderLine(null, { unitPriceCents: 11_900, vatRateBps: 1900 })];
  const order = { customerId: customer.id, pricesIncludeVat: true, lines };
  const [row] = describePrintedInvoice(await issueNewInvoice(yard, order)).rows;
  expect(row.details).toMatch(/^Einzelpreis netto 100,00/);
});

test("an intra-EU invoice states both VAT numbers with their country prefix", async () => {
  const seller = await createTestCompany({ country: "ES" });
  const buyer = await insertCustomer(seller, { country: "PT", taxId: "599 999 993" });
  const order = { customerId: buyer.id, lines: [buildOrderLine(null, { treatment: "intraEu" })] };
  expect(renderInvoiceHtml(await issueNewInvoice(seller, order))).toMatch(
    /PT599999993.*ESB12345674/s,
  );
});

test("another country's format is refused", async () => {
  const input = { invoiceId: invoice.id, format: "fatturapa" };
  await expect(yard.sales.call("invoices", "getInvoiceFile", input)).rejects.toThrow(
    "invoice-format-unavailable",
  );
});

describe("the VAT summary", async () => {
  const seller = await createTestCompany({ dependencies });
  const part = await insertPart(seller, { priceCents: 22_300, costCents: 10_000 });
  const sale = await issueNewInvoice(seller, {
    lines: [buildOrderLine(null, { qty: 3 }), buildOrderLine(part, { treatment: "margin" })],
  });
  await creditInvoice(seller, sale, { quantities: [1, 0] });

  const readSummary = (from: string, to: string) =>
    seller.sales.call("invoices", "getVatSummary", { from, to });

  test("subtracts credit notes", async () => {
    expect((await readSummary("2027-03-15", "2027-03-15")).rows[0]).toMatchObject({
      treatment: "standard",
      taxableCents: 8000,
      vatCents: 1840,
    });
  });

  test("reports the VAT inside the margin", async () => {
    expect((await readSummary("2027-03-01", "2027-03-31")).rows[1]).toMatchObject({
      treatment: "margin",
      taxableCents: 10_000,
      vatCents: 2300,
      totalCents: 22_300,
    });
  });

  test("leaves out other periods", async () => {
    expect(await readSummary("2027-03-16", "2027-03-31")).toEqual({
      rows: [],
      invoiceCount: 0,
      creditNoteCount: 0,
    });
  });

  test("covers at most a year", async () => {
    await expect(readSummary("2025-01-01", "2027-01-01")).rejects.toThrow("invalid-input");
  });
});
