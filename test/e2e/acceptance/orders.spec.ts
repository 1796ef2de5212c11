import { insertCustomer } from "../../../dev/seed/records/customers";
import { buildOrderLine, insertOrder } from "../../../dev/seed/records/orders";
import { insertPart } from "../../../dev/seed/records/parts";
import { createTestCompany } from "../../support/backend";
import { expect, test } from "../support/fixtures";
import { addPartLine, chooseCustomer, shipOpenOrder } from "../support/orders";
import { fillFields, getButton, getText, signIn } from "../support/ui";

test("check 4: with 2 in stock, an order for 3 is refused and an order for 2 leaves 0 available", async ({
  page,
}) => {
  const yard = await createTestCompany();
  await insertPart(yard, { title: "Alternator", quantity: 2 });
  await insertCustomer(yard, { name: "Harbour Garage" });
  await signIn(page, yard.sales, "/orders/new");
  await chooseCustomer(page, "Harbour Garage");
  await addPartLine(page, "Alternator");
  await fillFields(page, { Quantity: "3" });
  await expect(getText(page, "This is more than is available.")).toBeVisible();
  await getButton(page, "Save draft").click();

  await getButton(page, "Confirm").click();
  await expect(getText(page, "Not enough stock of “Alternator”: 2 available.")).toBeVisible();
  await expect(getText(page, "Draft")).toBeVisible();

  await getButton(page, "Edit").click();
  await fillFields(page, { Quantity: "2" });
  await getButton(page, "Save draft").click();
  await expect(getText(page, /^2 × €89.50/)).toBeVisible();
  await getButton(page, "Confirm").click();
  await expect(getText(page, "Confirmed")).toBeVisible();

  await getButton(page, /^Alternator/).click();
  await expect(page.getByRole("group", { name: "Reserved: 2" })).toBeVisible();
  await expect(page.getByRole("group", { name: "Available: 0" })).toBeVisible();
});

test("check 5: shipping the order brings the quantity to 0 with a sale move", async ({ page }) => {
  const yard = await createTestCompany();
  const part = await insertPart(yard, { title: "Alternator", quantity: 2 });
  const order = await insertOrder(yard, {
    state: "confirmed",
    lines: [buildOrderLine(part, { qty: 2 })],
  });
  await signIn(page, yard.sales, `/orders/${order.id}`);

  await shipOpenOrder(page);

  await getButton(page, /^Alternator/).click();
  await expect(page.getByRole("group", { name: "In stock: 0" })).toBeVisible();
  await expect(getButton(page, /^Sale/)).toContainText(/[-−]2/);
});
