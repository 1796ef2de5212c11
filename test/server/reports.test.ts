import { getCollection } from "@bielora/backend/db/references";
import { refreshOrderRevenue } from "@bielora/backend/domains/reports/refreshOrderRevenue";
import type { Order, OrderLine } from "@bielora/core/orders/order";
import { SALES_MONTHS } from "@bielora/core/reports/revenue";
import { expect, test } from "vitest";

import { buildOrderLine, insertOrder } from "../../dev/seed/records/orders";
import { insertPart } from "../../dev/seed/records/parts";
import { createTestCompany } from "../support/backend";
import { creditInvoice, readInvoice } from "../support/invoices";

/** In March, ships two injectors of the vehicle `clio` at 100.00 each, with 10.00 for shipping. */
async function createSale(overrides: Partial<Order> = {}, lineOverrides: Partial<OrderLine> = {}) {
  const clock = { now: new Date("2026-03-10T12:00:00Z") };
  const yard = await createTestCompany({ dependencies: { getNow: () => clock.now } });
  const injector = await insertPart(yard, { vehicleId: "clio", quantity: 2, priceCents: 10_000 });
  const { id: orderId } = await insertOrder(yard, {
    state: "shipped",
    channel: "phone",
    lines: [buildOrderLine(injector, { qty: 2, ...lineOverrides })],
    shippingCents: 1000,
    ...overrides,
  });
  return {
    yard,
    clock,
    issueInvoice: () => yard.sales.call("invoices", "issueInvoice", { orderId }),
    issueCreditNote: async (invoiceId: string, quantity: number) =>
      creditInvoice(yard, await readInvoice(yard, invoiceId), { quantities: [quantity] }),
    /** Does what the triggers do, then returns each month's channel and vehicle totals. */
    async refreshTotals() {
      await refreshOrderRevenue(yard, orderId);
      const snapshot = await getCollection(yard, SALES_MONTHS).get();
      return snapshot.docs.map((document) => {
        const { month, netCentsByChannel, netCentsByVehicle } = document.data();
        return { month, ...netCentsByChannel, ...netCentsByVehicle };
      });
    },
  };
}

const MARCH_TOTALS = { month: "2026-03", phone: 21_000, clio: 20_000 };

test("a shipped order counts once, however often its trigger fires", async () => {
  const sale = await createSale();
  await sale.refreshTotals();
  expect(await sale.refreshTotals()).toEqual([MARCH_TOTALS]);
});

test("a confirmed order counts only once it is invoiced", async () => {
  const sale = await createSale({ state: "confirmed" });
  expect(await sale.refreshTotals()).toEqual([]);
  await sale.issueInvoice();
  expect(await sale.refreshTotals()).toEqual([MARCH_TOTALS]);
});

test("invoicing moves a shipped order to the invoice's month in the company's time zone", async () => {
  const sale = await createSale();
  await sale.refreshTotals();
  sale.clock.now = new Date("2026-03-31T23:30:00Z");
  await sale.issueInvoice();
  expect(await sale.refreshTotals()).toEqual([
    { month: "2026-03", phone: 0, clio: 0 },
    { ...MARCH_TOTALS, month: "2026-04" },
  ]);
});

test("a credit note is deducted in its own month, from the channel and the vehicle", async () => {
  const sale = await createSale();
  const { invoiceId } = await sale.issueInvoice();
  await sale.refreshTotals();
  sale.clock.now = new Date("2026-05-02T12:00:00Z");
  await sale.issueCreditNote(invoiceId, 1);
  expect(await sale.refreshTotals()).toEqual([
    MARCH_TOTALS,
    { month: "2026-05", phone: -10_500, clio: -10_000 },
  ]);
});

test("an invoice that is credited and issued again counts once", async () => {
  const sale = await createSale();
  const { invoiceId } = await sale.issueInvoice();
  await sale.issueCreditNote(invoiceId, 2);
  await sale.refreshTotals();
  await sale.issueInvoice();
  expect(await sale.refreshTotals()).toEqual([MARCH_TOTALS]);
});

test("a margin-scheme sale counts without the VAT inside its margin", async () => {
  const sale = await createSale(
    { shippingCents: 0 },
    { treatment: "margin", unitPriceCents: 12_300 },
  );
  expect(await sale.refreshTotals()).toEqual([{ month: "2026-03", phone: 20_000, clio: 20_000 }]);
});

test("a sale without a donor vehicle keeps the month's vehicle totals", async () => {
  const sale = await createSale();
  await sale.refreshTotals();
  const fitting = await insertOrder(sale.yard, { state: "shipped" });
  await refreshOrderRevenue(sale.yard, fitting.id);
  expect(await sale.refreshTotals()).toEqual([{ ...MARCH_TOTALS, counter: 4000 }]);
});
