import { expect, test } from "./support/fixtures";
import { readParts } from "./support/stock";
import { fillFields, getButton, getDialog, getField, getText, signIn } from "./support/ui";
import { insertPart, insertParts } from "../../dev/seed/records/parts";
import { createTestCompany } from "../support/backend";
import { DESKTOP_VIEWPORT } from "../support/browser";

test("a change on one device appears in another device's list", async ({ page, openDevice }) => {
  const yard = await createTestCompany();
  await insertPart(yard, { title: "Injector", quantity: 4 });
  const counter = await openDevice({ viewport: DESKTOP_VIEWPORT });
  await Promise.all([signIn(page, yard.operator, "/stock"), signIn(counter, yard.sales, "/stock")]);
  await expect(getButton(counter, /^Adjust quantity: Injector/)).toContainText("4");

  await getButton(page, /^Adjust quantity: Injector/).click();
  await getButton(page, "Decrease").click();
  await getButton(page, "Save").click();

  await expect(getButton(counter, /^Adjust quantity: Injector/)).toContainText("3");
});

test("a stale form is refused until it is reloaded", async ({ page, openDevice }) => {
  const yard = await createTestCompany();
  const { id } = await insertPart(yard);
  const counter = await openDevice({ viewport: DESKTOP_VIEWPORT });
  await Promise.all([
    signIn(page, yard.operator, `/stock/${id}/edit`),
    signIn(counter, yard.sales, `/stock/${id}/edit`),
  ]);
  await getField(page, "Bin").fill("B-2");
  await getField(counter, "Price").fill("95");
  await getButton(counter, "Save").click();
  await expect.poll(() => readParts(yard)).toMatchObject([{ priceCents: 9500 }]);

  await expect(getText(page, "Changed by someone else – reload")).toBeVisible();
  await getButton(page, "Save").click();
  await expect(page.getByRole("alert")).toContainText("Changed by someone else – reload");
  await expect(getField(page, "Bin")).toHaveValue("B-2");

  await getButton(page, "Reload").click();
  await expect(getField(page, "Price")).toHaveValue("95.00");
  await getButton(page, "Save").click();
  await expect.poll(() => readParts(yard)).toMatchObject([{ priceCents: 9500, location: "B-2" }]);
});

test("a German price keeps its decimal comma, and a malformed one is refused", async ({ page }) => {
  const yard = await createTestCompany({ country: "DE" });
  await signIn(page, yard.operator, "/stock");
  await getButton(page, "Teil hinzufügen").click();
  await fillFields(page, { Bezeichnung: "Türgriff", Preis: "89,50" });
  await getButton(page, "Speichern").click();
  await expect.poll(() => readParts(yard)).toMatchObject([{ priceCents: 8950, version: 1 }]);

  await getText(page, "Türgriff").click();
  await getButton(page, "Bearbeiten").click();
  await expect(getField(page, "Preis")).toHaveValue("89,50");
  await getButton(page, "Speichern").click();
  await expect.poll(() => readParts(yard)).toMatchObject([{ priceCents: 8950, version: 2 }]);

  await getButton(page, "Bearbeiten").click();
  await getField(page, "Preis").fill("8,9,5");
  await getButton(page, "Speichern").click();
  await expect(page.getByRole("alert")).toContainText("gültige Zahl");
  await expect(getField(page, "Preis")).toHaveValue("8,9,5");
});

test("two tabs that save at once take different stock numbers", async ({ page, context }) => {
  const yard = await createTestCompany();
  await signIn(page, yard.operator, "/stock/new");
  const secondTab = await context.newPage();
  await secondTab.goto("/stock/new");
  const tabs = [page, secondTab];
  for (const tab of tabs) await getField(tab, "Title").fill("Bonnet");

  await Promise.all(tabs.map((tab) => getButton(tab, "Save").click()));

  await expect
    .poll(() => readParts(yard))
    .toMatchObject([
      { sku: expect.stringMatching(/-0001$/) },
      { sku: expect.stringMatching(/-0002$/) },
    ]);
});

test("every held-back part is listed in one action", async ({ page }) => {
  const yard = await createTestCompany();
  await insertParts(yard, [{ isUnlisted: true }, { isUnlisted: true }, { isUnlisted: false }]);
  await signIn(page, yard.admin, "/stock?unlisted=true");
  await expect(getText(page, "2 parts")).toBeVisible();

  await getButton(page, "Select").click();
  await getButton(page, "Select all").click();
  await getButton(page, "List on channels").click();
  await getButton(getDialog(page), "List on channels").click();

  await expect.poll(() => readParts(yard)).toMatchObject(Array(3).fill({ isUnlisted: false }));
});

test("selected parts are repriced by a percentage", async ({ page }) => {
  const yard = await createTestCompany();
  await insertParts(yard, [
    { sku: "1", title: "Bonnet", priceCents: 12_000 },
    { sku: "2", title: "Radiator", priceCents: 5000 },
  ]);
  await signIn(page, yard.sales, "/stock");

  await getButton(page, "Select").click();
  await page.getByRole("checkbox", { name: "Bonnet" }).click();
  await getButton(page, "Reprice").click();
  await getField(page, "Percentage").fill("10");
  await getButton(page, "Save").click();

  await expect
    .poll(() => readParts(yard))
    .toMatchObject([{ priceCents: 10_800 }, { priceCents: 5000 }]);
});

test("a deleted part leaves the list", async ({ page }) => {
  const yard = await createTestCompany();
  await insertPart(yard, { title: "Bonnet" });
  await signIn(page, yard.operator, "/stock");

  await getText(page, "Bonnet").click();
  await getButton(page, "Delete").click();
  await getButton(getDialog(page), "Delete").click();

  await expect(getText(page, "No parts yet")).toBeVisible();
});
