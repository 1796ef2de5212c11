import { randomUUID } from "node:crypto";

import { buildEmptyOrderFields } from "@bielora/core/orders/orderLines";
import { expect, test } from "vitest";

import type { SeededCompany } from "../../../dev/seed/accounts";
import { insertCustomer } from "../../../dev/seed/records/customers";
import { buildOrderLine } from "../../../dev/seed/records/orders";
import { createTestCompany } from "../../support/backend";
import {
  connectInvoicingSoftware,
  creditInvoice,
  issueNewInvoice,
  readInvoice,
} from "../../support/invoices";

function createYard() {
  return createTestCompany({
    country: "IT",
    dependencies: { getNow: () => new Date("2027-03-15T10:00:00Z") },
  });
}

function requestWalkInSale(yard: SeededCompany) {
  return yard.sales.call("orders", "completeCounterSale", {
    orderId: randomUUID(),
    fields: { ...buildEmptyOrderFields(yard.company), lines: [buildOrderLine(null)] },
    paymentMethod: "cash",
  });
}

async function completeWalkInSale(yard: SeededCompany) {
  const { invoiceId } = await requestWalkInSale(yard);
  return readInvoice(yard, invoiceId);
}

test("the result of a walk-in counter sale says that it is a sales record", async () => {
  expect(await requestWalkInSale(await createYard())).toMatchObject({ isSalesRecord: true });
});

test("a walk-in counter sale gets a paid sales record", async () => {
  expect(await completeWalkInSale(await createYard())).toMatchObject({
    number: "FTS-2027-00001",
    isFiscal: false,
    state: "paid",
  });
});

test("a sales record leaves no gap in the invoice series", async () => {
  const yard = await createYard();
  const { country, taxId, address } = yard.company;
  const customer = await insertCustomer(yard, { country, taxId, address });
  await completeWalkInSale(yard);
  expect(await issueNewInvoice(yard, { customerId: customer.id })).toMatchObject({
    number: "FT-2027-00001",
    isFiscal: true,
  });
});

test("the return of a walk-in sale uses no credit note number", async () => {
  const yard = await createYard();
  expect(await creditInvoice(yard, await completeWalkInSale(yard))).toMatchObject({
    number: "FTS-2027-00002",
    isFiscal: false,
  });
});

test("a sales record is not sent to outside invoicing software", async () => {
  const yard = await createYard();
  await connectInvoicingSoftware(yard);
  expect(await completeWalkInSale(yard)).toMatchObject({ external: null });
});
