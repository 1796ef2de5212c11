import { getCollection } from "@bielora/backend/db/references";
import { receiveOrder } from "@bielora/backend/domains/orders/incomingOrders";
import { ORDERS } from "@bielora/core/orders/order";

import { expect, test } from "./support/fixtures";
import { addPartLine, chooseCustomer } from "./support/orders";
import { fillFields, getButton, getDialog, getField, getText, signIn } from "./support/ui";
import { insertCustomer } from "../../dev/seed/records/customers";
import { buildOrderLine, insertOrder } from "../../dev/seed/records/orders";
import { insertPart } from "../../dev/seed/records/parts";
import { createTestCompany } from "../support/backend";
import { DESKTOP_VIEWPORT } from "../support/browser";

test("an order that was confirmed meanwhile cannot be saved from an open form", async ({
  page,
}) => {
  const yard = await createTestCompany();
  const wheel = await insertPart(yard, { title: "Wheel", quantity: 4 });
  const order = await insertOrder(yard, { lines: [buildOrderLine(wheel, { qty: 2 })] });
  await signIn(page, yard.sales, `/orders/${order.id}/edit`);
  await fillFields(page, { Quantity: "4" });

  await yard.admin.call("orders", "confirmOrder", { orderId: order.id, version: order.version });
  await getButton(page, "Save draft").click();

  await expect(getText(page, "Only draft orders can be changed.")).toBeVisible();
});

test("a draft that a colleague changed must be reloaded before it is saved", async ({ page }) => {
  const yard = await createTestCompany();
  const order = await insertOrder(yard);
  await signIn(page, yard.sales, `/orders/${order.id}/edit`);
  await fillFields(page, { Shipping: "5" });

  await getCollection(yard, ORDERS).doc(order.id).update({ shippingCents: 950, version: 2 });
  await getButton(page, "Save draft").click();
  await expect(getText(page, "Changed by someone else – reload")).toBeVisible();
  await getButton(page, "Reload").click();

  await expect(getField(page, "Shipping")).toHaveValue("9.50");
});

test("invalid order input gets a message at its field and is kept", async ({ page }) => {
  const yard = await createTestCompany();
  await signIn(page, yard.sales, "/orders/new");
  await getButton(page, "Save draft").click();
  await expect(getText(page, "Add at least one part or line.")).toBeVisible();

  await getButton(page, "Add a free-text line").click();
  await fillFields(page, { Description: "Fitting", "Unit price": "40", Discount: "45" });
  await getButton(page, "Save draft").click();

  await expect(page.getByRole("alert")).toHaveText(
    "The discount is more than the lines add up to.",
  );
  await expect(getField(page, "Discount")).toHaveValue("45");
});

test("choosing a business in another EU country makes the lines an intra-EU supply", async ({
  page,
}) => {
  const yard = await createTestCompany();
  await insertPart(yard, { title: "Alternator" });
  await insertCustomer(yard, { name: "Garage du Port", country: "FR", taxId: "FR11123456782" });
  await signIn(page, yard.sales, "/orders/new");
  await addPartLine(page, "Alternator");
  await expect(getButton(page, "Change VAT: VAT 23%")).toBeVisible();

  await chooseCustomer(page, "Garage du Port");

  await expect(getButton(page, "Change VAT: Intra-EU supply")).toBeVisible();
});

test("the sale after a prefilled counter sale starts empty", async ({ page }) => {
  const yard = await createTestCompany();
  const part = await insertPart(yard, { quantity: 5 });
  await signIn(page, yard.sales, `/counter-sale?partIds=${part.id},${part.id}`);
  await expect(getField(page, "Quantity")).toHaveValue("2");
  await getButton(page, "Complete sale").click();
  await getButton(getDialog(page), "Complete sale").click();

  await getButton(page, "New sale").click();

  await expect(page.getByRole("searchbox")).toBeFocused();
  await expect(getField(page, "Quantity")).toBeHidden();
});

test.describe("with a keyboard", () => {
  test.use({ viewport: DESKTOP_VIEWPORT });

  test("a scanner adds its part while a button has the focus", async ({ page }) => {
    const yard = await createTestCompany();
    const part = await insertPart(yard, { quantity: 5 });
    await signIn(page, yard.sales, `/counter-sale?partIds=${part.id}`);
    await expect(getField(page, "Quantity")).toHaveValue("1");
    await page.getByRole("radio", { name: "Card" }).click();

    await page.keyboard.type(`${part.id}\n`);

    await expect(getField(page, "Quantity")).toHaveValue("2");
  });

  test("a form dialog opens with its first field focused", async ({ page }) => {
    await signIn(page, (await createTestCompany()).sales);
    await getButton(page, "New order").click();

    await getButton(page, "New customer").click();

    await expect(getField(page, "Name")).toBeFocused();
  });
});

test("deleting a customer who has an order archives the customer", async ({ page }) => {
  const yard = await createTestCompany();
  const customer = await insertCustomer(yard);
  await insertOrder(yard, { customerId: customer.id });
  await signIn(page, yard.sales, `/customers/${customer.id}`);

  await getButton(page, "Delete").click();
  await getButton(getDialog(page), "Delete").click();

  await expect(getText(page, /^This customer is archived/)).toBeVisible();
});

test("an incoming order that is short of stock appears on the open dashboard", async ({ page }) => {
  const yard = await createTestCompany();
  const part = await insertPart(yard, { sku: "GB-1", quantity: 1 });
  await signIn(page, yard.sales);
  await expect(getButton(page, "Open orders: 0")).toBeVisible();

  await receiveOrder(
    yard,
    { channel: "api" },
    {
      externalId: "1001",
      currency: "EUR",
      pricesIncludeVat: true,
      customer: { name: "Canal Motors", email: "" },
      externalBuyerId: null,
      lines: [{ sku: part.sku, title: "", qty: 2, unitPriceCents: 4500 }],
      shippingCents: 0,
      discountCents: 0,
    },
  );

  await getButton(page, "Show orders").click();
  await getButton(page, /^Canal Motors/).click();
  await expect(getText(page, /^There was not enough stock of GB-1/)).toBeVisible();
});

test("an operator's dashboard has no order or invoice counts", async ({ page }) => {
  const yard = await createTestCompany();
  await signIn(page, yard.operator);
  await expect(getButton(page, /: 0$/)).toHaveText([
    /Parts in stock/,
    /Vehicles on site/,
    /Failed syncs/,
  ]);
});
