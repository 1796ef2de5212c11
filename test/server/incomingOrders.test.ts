import { randomUUID } from "node:crypto";

import { getCollection, getCompanyReference, readRequired } from "@bielora/backend/db/references";
import { cancelIncomingOrder, receiveOrder } from "@bielora/backend/domains/orders/incomingOrders";
import { CUSTOMERS } from "@bielora/core/customers/customer";
import { computeTotals } from "@bielora/core/invoices/totals";
import type { IncomingOrder } from "@bielora/core/orders/incomingOrder";
import { ORDERS } from "@bielora/core/orders/order";
import { describe, expect, test } from "vitest";

import { insertCustomer } from "../../dev/seed/records/customers";
import { insertPart } from "../../dev/seed/records/parts";
import { createTestCompany, createUniqueEmail } from "../support/backend";
import { readPart } from "../support/records";

const yard = await createTestCompany();
const bulb = await insertPart(yard, { title: "Bulb", quantity: 1000 });
const SOURCE = { channel: "marketplace-a" };

function buildLine(sku: string, qty = 1) {
  return { sku, qty, title: "Listing title", unitPriceCents: 4500 };
}

function buildIncomingOrder(overrides: Partial<IncomingOrder> = {}): IncomingOrder {
  return {
    externalId: randomUUID(),
    currency: "EUR",
    pricesIncludeVat: true,
    customer: { name: "Canal Motors", email: createUniqueEmail() },
    externalBuyerId: null,
    lines: [buildLine(bulb.sku)],
    shippingCents: 0,
    discountCents: 0,
    ...overrides,
  };
}

async function sendOrder(overrides: Partial<IncomingOrder> = {}, source = SOURCE) {
  return (await receiveOrder(yard, source, buildIncomingOrder(overrides))).order;
}

test("an incoming order is confirmed and totals what the buyer paid", async () => {
  const order = await sendOrder({ shippingCents: 990 });
  expect(order.state).toBe("confirmed");
  expect(computeTotals(order).totalCents).toBe(5490);
});

test("an order is delivered to its recipient instead of the buyer's address", async () => {
  const address = { street: "Kai 3", postcode: "20457", city: "Hamburg" };
  const recipient = { name: "Depot Nord", email: "", country: "DE", address };
  const order = await sendOrder({ recipient });
  expect(order.recipient).toEqual({ name: "Depot Nord", phone: "", country: "DE", address });
});

test("an external id identifies one order per channel", async () => {
  const part = await insertPart(yard, { quantity: 5 });
  const incoming = { externalId: "1001", lines: [buildLine(part.sku)] };

  const first = await sendOrder(incoming, { channel: "a" });
  const otherChannel = await sendOrder(incoming, { channel: "b" });
  const repeated = await sendOrder(incoming, { channel: "a" });

  expect(otherChannel.id).not.toBe(first.id);
  expect(repeated.id).toBe(first.id);
  expect(await readPart(yard, part)).toMatchObject({ reserved: 2 });
});

test("an order in another currency is rejected", async () => {
  await expect(sendOrder({ currency: "GBP" })).rejects.toMatchObject({
    code: "order-currency-mismatch",
    params: { currency: "GBP", companyCurrency: "EUR" },
  });
});

test("a fractional quantity is rejected with its field", async () => {
  await expect(sendOrder({ lines: [buildLine(bulb.sku, 1.5)] })).rejects.toMatchObject({
    code: "invalid-input",
    params: { field: "lines.0.qty" },
  });
});

test("a closed company receives no order", async () => {
  const closedYard = await createTestCompany();
  await getCompanyReference(closedYard).update({ closedAt: new Date() });
  await expect(receiveOrder(closedYard, SOURCE, buildIncomingOrder())).rejects.toMatchObject({
    code: "not-found",
  });
});

describe("flags", () => {
  test("short stock leaves a flagged draft and reserves no line", async () => {
    const wheel = await insertPart(yard, { quantity: 4 });
    const gearbox = await insertPart(yard, { quantity: 1 });
    const order = await sendOrder({ lines: [buildLine(wheel.sku), buildLine(gearbox.sku, 2)] });
    expect(order).toMatchObject({
      state: "draft",
      flag: "insufficient-stock",
      flaggedSkus: [gearbox.sku],
    });
    expect(await readPart(yard, wheel)).toMatchObject({ reserved: 0 });
  });

  test.each(["NO-SUCH-SKU", "", "a/b", "x".repeat(2000)])(
    "an unknown stock number becomes a free-text line of a flagged draft (%#)",
    async (sku) => {
      expect(await sendOrder({ lines: [buildLine(sku)] })).toMatchObject({
        state: "draft",
        flag: "unknown-sku",
        lines: [{ partId: null, title: "Listing title" }],
      });
    },
  );

  test("confirming a flagged draft clears the flag", async () => {
    const { id: orderId, version } = await sendOrder({ lines: [buildLine("NO-SUCH-SKU")] });
    await yard.sales.call("orders", "confirmOrder", { orderId, version });
    expect(await readRequired(getCollection(yard, ORDERS).doc(orderId))).toMatchObject({
      flag: null,
    });
  });
});

describe("customers", () => {
  test("an e-mail address matches regardless of case, and the stored details stay", async () => {
    const customer = await insertCustomer(yard, { email: createUniqueEmail() });
    const order = await sendOrder({
      customer: { name: "Other Name", email: customer.email.toUpperCase() },
    });
    expect(order).toMatchObject({ customerId: customer.id, customerName: customer.name });
  });

  test("a blank e-mail address matches nobody", async () => {
    const first = await sendOrder({ customer: { name: "Canal Motors", email: "" } });
    const second = await sendOrder({ customer: { name: "Canal Motors", email: "" } });
    expect(second.customerId).not.toBe(first.customerId);
  });

  test("concurrent first orders of a buyer create one customer", async () => {
    const customer = { name: "Canal Motors", email: createUniqueEmail() };
    const [first, second] = await Promise.all([sendOrder({ customer }), sendOrder({ customer })]);
    expect(second.customerId).toBe(first.customerId);
  });

  test("a customer whose address was edited no longer matches the old one", async () => {
    const customer = { name: "Canal Motors", email: createUniqueEmail() };
    const { customerId } = await sendOrder({ customer });
    await getCollection(yard, CUSTOMERS).doc(customerId).update({ email: createUniqueEmail() });
    expect((await sendOrder({ customer })).customerId).not.toBe(customerId);
  });

  test("malformed buyer details do not lose the order", async () => {
    const { customerId } = await sendOrder({
      customer: { name: "N".repeat(500), email: "Invalid Request", country: "Ireland" },
    });
    expect(await readRequired(getCollection(yard, CUSTOMERS).doc(customerId))).toMatchObject({
      name: "N".repeat(120),
      email: "",
      country: "IE",
    });
  });
});

describe("VAT treatment", () => {
  const address = { street: "Seestrasse 1", postcode: "8002", city: "Zürich" };

  test("a delivery outside the EU is an export", async () => {
    const order = await sendOrder({
      customer: { name: "Seegarage AG", email: "", country: "CH", address },
    });
    expect(order.lines).toMatchObject([{ treatment: "export" }]);
  });

  test("a foreign customer's order without a delivery abroad carries VAT", async () => {
    const customer = await insertCustomer(yard, { email: createUniqueEmail(), country: "CH" });
    const order = await sendOrder({ customer: { name: customer.name, email: customer.email } });
    expect(order.lines).toMatchObject([{ treatment: "standard", vatRateBps: 2300 }]);
  });

  test.each([
    ["38001", "export"],
    ["28001", "standard"],
  ])("a Canary Islands buyer's delivery to postcode %s is %s", async (postcode, treatment) => {
    const buildContact = (contactPostcode: string) => ({
      name: "Talleres Atlántico",
      email: "",
      country: "ES",
      address: { street: "Calle Mayor 1", postcode: contactPostcode, city: "" },
    });
    const { order } = await receiveOrder(
      await createTestCompany({ country: "ES" }),
      SOURCE,
      buildIncomingOrder({ customer: buildContact("35001"), recipient: buildContact(postcode) }),
    );
    expect(order.lines).toMatchObject([{ treatment }]);
  });
});

describe("cancellation", () => {
  test("releases the stock once, however often it arrives", async () => {
    const part = await insertPart(yard, { quantity: 2 });
    await sendOrder({ lines: [buildLine(part.sku)] });
    const { externalId } = await sendOrder({ lines: [buildLine(part.sku)] });
    await cancelIncomingOrder(yard, SOURCE, externalId);
    await cancelIncomingOrder(yard, SOURCE, externalId);
    expect(await readPart(yard, part)).toMatchObject({ reserved: 1 });
  });

  test("is not undone by a late repeat of the order", async () => {
    const { externalId } = await sendOrder();
    await cancelIncomingOrder(yard, SOURCE, externalId);
    expect(await sendOrder({ externalId })).toMatchObject({ state: "cancelled" });
  });

  test("flags an order that has already shipped", async () => {
    const { id: orderId, externalId } = await sendOrder();
    await yard.sales.call("orders", "shipOrder", { orderId, carrier: "", trackingNumber: "" });
    expect(await cancelIncomingOrder(yard, SOURCE, externalId)).toMatchObject({
      state: "shipped",
      flag: "cancellation-requested",
    });
  });

  test("flags an order that has a live invoice", async () => {
    const { id: orderId, externalId } = await sendOrder({
      customer: { name: "Canal Motors", email: "", address: yard.company.address },
    });
    await yard.sales.call("invoices", "issueInvoice", { orderId });
    expect(await cancelIncomingOrder(yard, SOURCE, externalId)).toMatchObject({
      state: "confirmed",
      flag: "cancellation-requested",
    });
  });

  test("does not find another channel's order", async () => {
    const { externalId } = await sendOrder();
    expect(await cancelIncomingOrder(yard, { channel: "other" }, externalId)).toBeNull();
  });
});
