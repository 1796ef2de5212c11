import { randomUUID } from "node:crypto";

import { getCollection, getCompanyReference, readRequired } from "@bielora/backend/db/references";
import { INVOICES } from "@bielora/core/invoices/invoice";
import type { CounterSale } from "@bielora/core/orders/contract";
import { type OrderLine, ORDERS } from "@bielora/core/orders/order";
import { buildEmptyOrderFields } from "@bielora/core/orders/orderLines";
import { type Part, PARTS } from "@bielora/core/stock/part";
import { expect, test } from "vitest";

import { buildOrderLine } from "../../dev/seed/records/orders";
import { insertPart } from "../../dev/seed/records/parts";
import { createTestCompany } from "../support/backend";

const yard = await createTestCompany();

function buildSale(line: OrderLine): CounterSale {
  const fields = { ...buildEmptyOrderFields(yard.company), lines: [line] };
  return { orderId: randomUUID(), fields, paymentMethod: "card" };
}

function completeSale(sale: CounterSale) {
  return yard.sales.call("orders", "completeCounterSale", sale);
}

async function readEffects(sale: CounterSale, part: Part) {
  const order = (await getCollection(yard, ORDERS).doc(sale.orderId).get()).data();
  const { quantity, reserved } = await readRequired(getCollection(yard, PARTS).doc(part.id));
  const { nextInvoiceNo } = await readRequired(getCompanyReference(yard));
  return { orderState: order?.state, quantity, reserved, nextInvoiceNo };
}

test("a counter sale issues a paid invoice", async () => {
  const sale = buildSale(buildOrderLine(await insertPart(yard, { priceCents: 4000 })));
  const { invoiceId } = await completeSale(sale);
  expect(await readRequired(getCollection(yard, INVOICES).doc(invoiceId))).toMatchObject({
    orderId: sale.orderId,
    state: "paid",
    payment: { method: "card" },
    totalCents: 4920,
  });
});

test("a sale sent twice ships once and uses one invoice number", async () => {
  const part = await insertPart(yard, { quantity: 2 });
  const sale = buildSale(buildOrderLine(part));
  const { nextInvoiceNo } = await readEffects(sale, part);

  const [first, second] = await Promise.all([completeSale(sale), completeSale(sale)]);

  expect(second).toEqual(first);
  expect(await readEffects(sale, part)).toEqual({
    orderState: "shipped",
    quantity: 1,
    reserved: 0,
    nextInvoiceNo: nextInvoiceNo + 1,
  });
});

test.each([
  { line: { qty: 2 }, code: "insufficient-stock" },
  { line: { treatment: "export" }, code: "invoice-customer-required" },
])("a sale that fails with $code changes nothing", async ({ line, code }) => {
  const part = await insertPart(yard, { quantity: 1 });
  const sale = buildSale(buildOrderLine(part, line));
  const effectsBefore = await readEffects(sale, part);

  await expect(completeSale(sale)).rejects.toMatchObject({ code });

  expect(await readEffects(sale, part)).toEqual(effectsBefore);
});

test("a completed sale that is sent again with changes is rejected", async () => {
  const sale = buildSale(buildOrderLine(null));
  await completeSale(sale);
  await expect(
    completeSale({ ...sale, fields: { ...sale.fields, discountCents: 100 } }),
  ).rejects.toMatchObject({
    code: "counter-sale-already-completed",
  });
});
