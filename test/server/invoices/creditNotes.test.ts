import { randomUUID } from "node:crypto";

import { getCollection, getCompanyReference, readRequired } from "@bielora/backend/db/references";
import { getOutstandingAmount } from "@bielora/core/invoices/invoice";
import { PARTS } from "@bielora/core/stock/part";
import { expect, test } from "vitest";

import { buildOrderLine } from "../../../dev/seed/records/orders";
import { insertPart } from "../../../dev/seed/records/parts";
import { createTestCompany } from "../../support/backend";
import { creditInvoice, issueNewInvoice, readInvoice } from "../../support/invoices";

const yard = await createTestCompany();

async function sellTwoInjectors(state = "shipped") {
  const part = await insertPart(yard, { title: "Injector", quantity: 2 });
  const invoice = await issueNewInvoice(yard, { state, lines: [buildOrderLine(part, { qty: 2 })] });
  return { invoice, readPart: () => readRequired(getCollection(yard, PARTS).doc(part.id)) };
}

function reissueOrder(orderId: string) {
  return yard.sales.call("invoices", "issueInvoice", { orderId });
}

test("a full credit note negates the invoice", async () => {
  const lines = [buildOrderLine(null, { unitPriceCents: 4250, vatRateBps: 1900 })];
  const invoice = await issueNewInvoice(yard, { lines });
  const creditNote = await creditInvoice(yard, invoice);
  expect(await readInvoice(yard, invoice.id)).toMatchObject({
    state: "credited",
    vatCents: 808,
    totalCents: 5058,
  });
  expect(creditNote).toMatchObject({ creditOf: invoice.id, vatCents: -808, totalCents: -5058 });
});

test("a credit beyond what was sold is refused, uses no number and moves no stock", async () => {
  const { invoice, readPart } = await sellTwoInjectors();
  const creditOneUnit = () =>
    creditInvoice(yard, invoice, { quantities: [1], shouldRestock: true });
  await creditOneUnit();
  const secondNote = await creditOneUnit();

  await expect(creditOneUnit()).rejects.toThrow("credit-exceeds-invoice");
  expect(await readRequired(getCompanyReference(yard))).toMatchObject({
    nextCreditNoteNo: secondNote.sequence + 1,
  });
  expect(await readPart()).toMatchObject({ quantity: 2 });
});

test("a repeated request credits and restocks once", async () => {
  const { invoice, readPart } = await sellTwoInjectors();
  const request = { creditNoteId: randomUUID(), quantities: [1], shouldRestock: true };
  await Promise.all([creditInvoice(yard, invoice, request), creditInvoice(yard, invoice, request)]);
  expect(await readInvoice(yard, invoice.id)).toMatchObject({ creditedQuantities: [1] });
  expect(await readPart()).toMatchObject({ quantity: 1 });
});

test("a partial credit lowers the amount due", async () => {
  const { invoice } = await sellTwoInjectors();
  const creditNote = await creditInvoice(yard, invoice, { quantities: [1] });
  expect(getOutstandingAmount(await readInvoice(yard, invoice.id))).toBe(
    invoice.totalCents + creditNote.totalCents,
  );
});

test("stock stays as it is without the restock option", async () => {
  const { invoice, readPart } = await sellTwoInjectors();
  await creditInvoice(yard, invoice);
  expect(await readPart()).toMatchObject({ quantity: 0 });
});

test("parts that were never shipped cannot be restocked", async () => {
  const { invoice } = await sellTwoInjectors("confirmed");
  await expect(creditInvoice(yard, invoice, { shouldRestock: true })).rejects.toThrow(
    "restock-not-shipped",
  );
});

test("one of two reserved units cannot be credited before shipping", async () => {
  const { invoice } = await sellTwoInjectors("confirmed");
  await expect(creditInvoice(yard, invoice, { quantities: [1] })).rejects.toThrow(
    "partial-credit-not-shipped",
  );
});

test("all reserved units can be credited before shipping", async () => {
  const { invoice } = await sellTwoInjectors("confirmed");
  expect((await creditInvoice(yard, invoice)).totalCents).toBe(-invoice.totalCents);
});

test("a credit note cannot be credited", async () => {
  const creditNote = await creditInvoice(yard, await issueNewInvoice(yard));
  await expect(creditInvoice(yard, creditNote, { quantities: [1] })).rejects.toThrow(
    "invoice-not-issued",
  );
});

test("an order gets a new invoice after a full credit", async () => {
  const invoice = await issueNewInvoice(yard);
  await creditInvoice(yard, invoice);
  expect((await reissueOrder(invoice.orderId)).invoiceId).not.toBe(invoice.id);
});

test("an order whose goods were restocked gets no new invoice", async () => {
  const { invoice } = await sellTwoInjectors();
  await creditInvoice(yard, invoice, { shouldRestock: true });
  expect((await reissueOrder(invoice.orderId)).invoiceId).toBe(invoice.id);
});
