import { getCollection, readRequired } from "@bielora/backend/db/references";
import { eraseBuyer } from "@bielora/backend/domains/customers/eraseBuyer";
import { CUSTOMERS } from "@bielora/core/customers/customer";
import { ORDERS } from "@bielora/core/orders/order";
import { expect, test } from "vitest";

import { insertCustomer } from "../../dev/seed/records/customers";
import { insertOrder } from "../../dev/seed/records/orders";
import { createTestCompany } from "../support/backend";

const yard = await createTestCompany();

function readCustomer(customerId: string) {
  return readRequired(getCollection(yard, CUSTOMERS).doc(customerId));
}

test("deleting an unused customer leaves a tombstone without personal data", async () => {
  const { id: customerId } = await insertCustomer(yard, { email: "parts@harbour.example" });
  await yard.sales.call("customers", "removeCustomer", { customerId });
  expect(await readCustomer(customerId)).toMatchObject({
    status: "deleted",
    name: "",
    email: "",
    address: { street: "" },
  });
});

test("deleting a customer who is on an order archives the customer", async () => {
  const { id: customerId } = await insertCustomer(yard);
  await insertOrder(yard, { customerId });
  await yard.sales.call("customers", "removeCustomer", { customerId });
  expect(await readCustomer(customerId)).toMatchObject({
    status: "archived",
    name: "Harbour Garage",
  });
});

test("deleting a customer who is named only on an invoice archives the customer", async () => {
  const { id: customerId } = await insertCustomer(yard);
  const walkInOrder = await insertOrder(yard, { state: "shipped" });
  await yard.sales.call("invoices", "issueInvoice", { orderId: walkInOrder.id, customerId });
  await yard.sales.call("customers", "removeCustomer", { customerId });
  expect(await readCustomer(customerId)).toMatchObject({ status: "archived" });
});

test("an archived customer can be restored", async () => {
  const { id: customerId } = await insertCustomer(yard, { status: "archived" });
  await yard.sales.call("customers", "restoreCustomer", { customerId });
  expect(await readCustomer(customerId)).toMatchObject({ status: "active" });
});

test("a deleted customer cannot be restored", async () => {
  const { id: customerId } = await insertCustomer(yard, { status: "deleted" });
  await expect(
    yard.sales.call("customers", "restoreCustomer", { customerId }),
  ).rejects.toMatchObject({
    code: "not-found",
  });
});

test("an operator cannot delete a customer", async () => {
  const { id: customerId } = await insertCustomer(yard);
  await expect(
    yard.operator.call("customers", "removeCustomer", { customerId }),
  ).rejects.toMatchObject({
    code: "permission-denied",
  });
});

test("erasing a marketplace buyer clears the order and the customer", async () => {
  const { id: customerId } = await insertCustomer(yard);
  const order = await insertOrder(yard, {
    customerId,
    channel: "marketplace",
    externalBuyerId: "b1",
  });
  await eraseBuyer(yard, order);
  expect(await readCustomer(customerId)).toMatchObject({ status: "deleted", name: "" });
  expect(await readRequired(getCollection(yard, ORDERS).doc(order.id))).toMatchObject({
    customerId: null,
    customerName: "",
    externalBuyerId: null,
  });
});

test("erasing a marketplace buyer keeps a customer who also buys at the counter", async () => {
  const { id: customerId } = await insertCustomer(yard);
  await insertOrder(yard, { customerId, channel: "counter" });
  await eraseBuyer(yard, await insertOrder(yard, { customerId, channel: "marketplace" }));
  expect(await readCustomer(customerId)).toMatchObject({
    status: "active",
    name: "Harbour Garage",
  });
});
