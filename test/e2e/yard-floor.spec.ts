import { getCollection, readRequired } from "@bielora/backend/db/references";
import { formatLabelPayload } from "@bielora/core/labels/labelPayload";
import { STOCK_MOVES } from "@bielora/core/stock/stockMove";
import { VEHICLES } from "@bielora/core/vehicles/vehicle";
import type { Locator, Page } from "@playwright/test";

import { expect, test } from "./support/fixtures";
import { readParts, scanWithKeyboard, waitForStockNumberPrefix } from "./support/stock";
import { getButton, getDialog, getField, getRadio, getText, signIn } from "./support/ui";
import { insertPart, insertParts } from "../../dev/seed/records/parts";
import { insertVehicle } from "../../dev/seed/records/vehicles";
import { createTestCompany } from "../support/backend";

function createTapCounter() {
  return {
    tapCount: 0,
    async tap(target: Locator) {
      this.tapCount += 1;
      await target.click();
    },
  };
}

function getPrintedLabels(page: Page) {
  return page.frameLocator("#print-frame").locator(".label");
}

test("20 parts are taken from one car and labelled in at most 30 taps, offline", async ({
  page,
  context,
}) => {
  const yard = await createTestCompany();
  const vehicle = await insertVehicle(yard, { state: "depolluted" });
  const counter = createTapCounter();
  await signIn(page, yard.operator, `/vehicles/${vehicle.id}`);
  await waitForStockNumberPrefix(page);

  await counter.tap(getButton(page, /^Dismantle several parts/));
  await context.setOffline(true);
  await counter.tap(getField(page, "Bin"));
  await page.keyboard.type("A-01");
  for (const area of ["Lighting", "Body"]) {
    await counter.tap(getRadio(page, area));
    const checkboxes = await page.getByRole("checkbox").all();
    for (const checkbox of checkboxes.slice(0, 10)) await counter.tap(checkbox);
  }
  await counter.tap(getButton(page, "Add 20 parts"));
  await counter.tap(getButton(page, "Print labels"));
  await counter.tap(getButton(page, "Print"));

  expect(counter.tapCount).toBeLessThanOrEqual(30);
  await expect(getPrintedLabels(page).filter({ hasText: vehicle.vin })).toHaveCount(20);
  await context.setOffline(false);
  await expect.poll(() => readParts(yard)).toHaveLength(20);
  expect(await readParts(yard)).toContainEqual(
    expect.objectContaining({
      title: "Headlight left Renault Clio 2014",
      location: "A-01",
      grade: "B",
    }),
  );
  expect((await readRequired(getCollection(yard, VEHICLES).doc(vehicle.id))).state).toBe(
    "dismantling",
  );
});

test("the next dismantling starts with the last bin and price", async ({ page }) => {
  const yard = await createTestCompany();
  const vehicle = await insertVehicle(yard, { state: "depolluted" });
  await signIn(page, yard.operator, `/stock/dismantle?vehicleId=${vehicle.id}`);
  await getField(page, "Bin").fill("E-07");
  await page.getByRole("checkbox", { name: "Ignition coil" }).click();
  await getField(page, "Price").fill("18.50");
  await getButton(page, "Add 1 part").click();
  await expect(getText(page, "1 part added to stock")).toBeVisible();

  await page.reload();
  await page.getByRole("checkbox", { name: "Ignition coil (taken)" }).click();

  await expect(getField(page, "Bin")).toHaveValue("E-07");
  await expect(getField(page, "Price")).toHaveValue("18.50");
});

test("parts scanned after a bin's label move to that bin", async ({ page }) => {
  const yard = await createTestCompany();
  await insertParts(yard, [{ sku: "00731" }, { sku: "00732" }]);
  await signIn(page, yard.operator, "/scan");

  await getRadio(page, "Shelve").click();
  await scanWithKeyboard(page, formatLabelPayload({ kind: "bin", location: "Armazém 2" }));
  await scanWithKeyboard(page, "00731");
  await scanWithKeyboard(page, "00732");

  await expect
    .poll(() => readParts(yard))
    .toMatchObject([{ location: "Armazém 2" }, { location: "Armazém 2" }]);
});

test("a bin count posts its reviewed differences as moves", async ({ page }) => {
  const yard = await createTestCompany();
  await insertParts(yard, [
    { sku: "FOUND", location: "A-1" },
    { sku: "MISPLACED", location: "B-2" },
    { sku: "MISSING", location: "A-1" },
  ]);
  await signIn(page, yard.operator, "/scan");

  await getRadio(page, "Count").click();
  await scanWithKeyboard(page, formatLabelPayload({ kind: "bin", location: "A-1" }));
  await scanWithKeyboard(page, "FOUND");
  await scanWithKeyboard(page, "MISPLACED");
  await expect(getText(page, "From another bin")).toBeVisible();
  await expect(getText(page, "A-1: 1 of 2 counted")).toBeVisible();
  await getButton(page, "Review").click();
  await expect(getText(page, "Quantity changes from 1 to 0.")).toBeVisible();
  await getButton(page, "Post differences").click();

  await expect
    .poll(() => readParts(yard))
    .toMatchObject([
      { sku: "FOUND", quantity: 1 },
      { sku: "MISPLACED", quantity: 1, location: "A-1" },
      { sku: "MISSING", quantity: 0 },
    ]);
  const writeOffs = await getCollection(yard, STOCK_MOVES).where("delta", "<", 0).get();
  expect(writeOffs.docs.map((move) => move.data())).toMatchObject([
    { partId: "MISSING", delta: -1 },
  ]);
});

test("scanned parts become the lines of a new order", async ({ page }) => {
  const yard = await createTestCompany();
  const part = await insertPart(yard, { title: "Door mirror" });
  await signIn(page, yard.sales, "/scan");

  await getRadio(page, "Sell").click();
  await scanWithKeyboard(page, part.sku);
  await getButton(page, "New order").click();

  await expect(page).toHaveURL(/orders\/new/);
  await expect(getText(page, "Door mirror")).toBeVisible();
});

test("a counter sale takes at most 4 taps after the scan", async ({ page }) => {
  const yard = await createTestCompany();
  const part = await insertPart(yard, { title: "Door mirror", priceCents: 4500 });
  const counter = createTapCounter();
  await signIn(page, yard.sales, "/counter-sale");
  await scanWithKeyboard(page, part.sku);
  await expect(page.getByRole("searchbox")).toHaveValue("");

  await counter.tap(getRadio(page, "Card"));
  await counter.tap(getButton(page, "Complete sale"));
  await counter.tap(getButton(getDialog(page), "Complete sale"));

  await expect(getText(page, "Sale completed")).toBeVisible();
  expect(counter.tapCount).toBeLessThanOrEqual(4);
  expect(await readParts(yard)).toMatchObject([{ quantity: 0, reserved: 0 }]);
});

test("a scanned code replaces an unknown code that is still in the field", async ({ page }) => {
  const yard = await createTestCompany();
  const part = await insertPart(yard, { title: "Door mirror" });
  await signIn(page, yard.operator, "/stock");

  await scanWithKeyboard(page, "4012345678901");
  await scanWithKeyboard(page, part.sku);

  await expect(page.getByRole("heading", { name: "Door mirror" })).toBeVisible();
});
