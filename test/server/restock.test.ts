import { type Part } from "@bielora/core/stock/part";
import { expect, test } from "vitest";

import { buildOrderLine, insertOrder } from "../../dev/seed/records/orders";
import { insertPart } from "../../dev/seed/records/parts";
import { createTestCompany } from "../support/backend";
import { creditInvoice, issueNewInvoice } from "../support/invoices";
import { readPart } from "../support/records";
import { commitCommand } from "../support/vehicleCommands";

const yard = await createTestCompany();

const removePart = ({ id }: Part) => yard.admin.call("stock", "removePart", { partId: id });

test("a credit note puts a part that was archived after its sale back on sale", async () => {
  const part = await insertPart(yard);
  const invoice = await issueNewInvoice(yard, { state: "shipped", lines: [buildOrderLine(part)] });
  await removePart(part);
  await creditInvoice(yard, invoice, { shouldRestock: true });
  expect(await readPart(yard, part)).toMatchObject({
    status: "active",
    isUnlisted: false,
    quantity: 1,
  });
});

test("a cancellation restores a part that was archived with stock, but holds it back", async () => {
  const part = await insertPart(yard);
  const order = await insertOrder(yard, { state: "confirmed", lines: [buildOrderLine(part)] });
  await removePart(part);
  await yard.sales.call("orders", "cancelOrder", { orderId: order.id });
  expect(await readPart(yard, part)).toMatchObject({ status: "active", isUnlisted: true });
});

test.each([
  ["return", "active"],
  ["adjust", "archived"],
])("adding a unit with the reason %s leaves an archived part %s", async (reason, status) => {
  const part = await insertPart(yard, { status: "archived", quantity: 0 });
  await commitCommand(yard, {
    type: "adjustQuantity",
    input: { partId: part.id, delta: 1, reason },
  });
  expect(await readPart(yard, part)).toMatchObject({ status, quantity: 1 });
});
