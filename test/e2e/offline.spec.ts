import { getCollection } from "@bielora/backend/db/references";
import { PHOTOS } from "@bielora/core/photos/photo";
import { STOCK_MOVES } from "@bielora/core/stock/stockMove";
import { VEHICLES } from "@bielora/core/vehicles/vehicle";
import { WASTE_ENTRIES } from "@bielora/core/waste/wasteEntry";
import type { Page } from "@playwright/test";
import { FieldValue } from "firebase-admin/firestore";

import { insertCustomer } from "../../dev/seed/records/customers";
import { insertOrder } from "../../dev/seed/records/orders";
import { insertPart } from "../../dev/seed/records/parts";
import { getSamplePhotoPath } from "../../dev/seed/records/photos";
import { insertVehicle } from "../../dev/seed/records/vehicles";
import { createTestCompany } from "../support/backend";
import { expect, test } from "./support/fixtures";
import {
  getSyncBar,
  goOffline,
  goOnline,
  readDeviceStorage,
  restartOffline,
  waitForStoredReplica,
} from "./support/network";
import { chooseFromGallery } from "./support/photos";
import { readParts, waitForStockNumberPrefix } from "./support/stock";
import { getButton, getDialog, getField, getText, signIn } from "./support/ui";
import { fillVehicleForm, recordSteps, STEP_LABELS } from "./support/vehicles";

const COMMIT_URL = /documents:commit/;

async function decreaseQuantity(page: Page): Promise<void> {
  await getButton(page, /^Adjust quantity/).click();
  await getButton(page, "Decrease").click();
  await getButton(page, "Save").click();
}

async function dismantlePartWithPhoto(page: Page, title: string, drawing: string): Promise<void> {
  await getButton(page, "Dismantle part").click();
  await getField(page, "Title").fill(title);
  await chooseFromGallery(page, getSamplePhotoPath(drawing));
  await expect(getButton(page, "Edit photo 1, Cover")).toBeVisible();
  await getButton(page, "Save").click();
  await expect(page).toHaveURL(/\/vehicles\//);
  await expect(getText(page, title)).toBeVisible();
}

test("a car, its nine steps and three parts with photos are saved offline, across a restart", async ({
  page,
}) => {
  const yard = await createTestCompany();
  await signIn(page, yard.operator, "/vehicles/new");
  await waitForStockNumberPrefix(page);
  await waitForStoredReplica(page);
  await goOffline(page);

  await fillVehicleForm(page);
  await getButton(page, "Save").click();
  await getButton(page, "Start depollution").click();
  await recordSteps(page, STEP_LABELS);
  await getButton(page, "Back to the vehicle").click();
  await dismantlePartWithPhoto(page, "Left door", "door");
  await restartOffline(page);
  await dismantlePartWithPhoto(page, "Bonnet", "bonnet");
  await dismantlePartWithPhoto(page, "Radiator", "radiator");
  await expect(getSyncBar(page)).toContainText("13 changes waiting");

  await goOnline(page);
  await expect.poll(() => readParts(yard)).toHaveLength(3);
  await expect(getSyncBar(page)).toBeHidden();
  const vehicles = await getCollection(yard, VEHICLES).get();
  const photos = await getCollection(yard, PHOTOS).get();
  const partPhotoIds = (await readParts(yard)).map((part) => part.photos[0]);
  expect(vehicles.docs.map((vehicle) => vehicle.data().state)).toEqual(["dismantling"]);
  expect((await getCollection(yard, WASTE_ENTRIES).get()).size).toBe(9);
  expect(photos.docs.map((photo) => photo.id)).toEqual(partPhotoIds.sort());
});

test("an adjustment whose reply is lost is applied once, with no conflict", async ({ page }) => {
  const yard = await createTestCompany();
  await insertPart(yard, { quantity: 5 });
  await signIn(page, yard.operator, "/stock");
  await page.route(COMMIT_URL, (route) => route.fetch().then(() => route.abort()), { times: 1 });
  const lostReply = page.waitForEvent("requestfailed", (request) => COMMIT_URL.test(request.url()));

  await decreaseQuantity(page);
  await lostReply;

  await expect(getText(page, "Pending")).toBeHidden();
  await expect(getSyncBar(page)).toBeHidden();
  expect(await readParts(yard)).toMatchObject([{ quantity: 4 }]);
  expect((await getCollection(yard, STOCK_MOVES).where("delta", "==", -1).get()).size).toBe(1);
});

test("waste on a car that a colleague closed is listed as not saved, and later edits go through", async ({
  page,
}) => {
  const yard = await createTestCompany();
  const vehicle = await insertVehicle(yard);
  const part = await insertPart(yard);
  await signIn(page, yard.operator, `/vehicles/${vehicle.id}/depollution`);
  await waitForStoredReplica(page);
  await goOffline(page);
  await recordSteps(page, ["Oil"]);
  await restartOffline(page, `/stock/${part.id}/edit`);
  await getField(page, "Bin").fill("B-7");
  await getButton(page, "Save").click();
  await expect(getSyncBar(page)).toContainText("2 changes waiting");
  await getCollection(yard, VEHICLES)
    .doc(vehicle.id)
    .update({ state: "closed", updatedAt: FieldValue.serverTimestamp() });

  await restartOffline(page);
  await goOnline(page);

  await expect.poll(() => readParts(yard)).toMatchObject([{ location: "B-7" }]);
  await getSyncBar(page).filter({ hasText: "1 change not saved" }).click();
  const entry = page.getByTestId("rejected-command");
  for (const text of ["Not saved", "Oil", vehicle.plate, /5\sL/, "This vehicle is closed"]) {
    await expect(entry).toContainText(text);
  }
  await getButton(entry, "Discard").click();
  await getButton(getDialog(page), "Discard").click();
  await expect(getText(page, "All changes are saved")).toBeVisible();
});

test("a conflicting edit is reopened with its values and saved", async ({ page }) => {
  const yard = await createTestCompany();
  const part = await insertPart(yard);
  await signIn(page, yard.operator, `/stock/${part.id}/edit`);
  await getField(page, "Title").fill("Alternator 120 A");
  await goOffline(page);
  await getButton(page, "Save").click();
  await expect(getSyncBar(page)).toContainText("1 change waiting");
  await insertPart(yard, { ...part, title: "Generator", version: 2 });
  await goOnline(page);
  // The rejection can arrive before the replica has version 2.
  await expect.poll(() => readDeviceStorage(page)).toContain("Generator");

  await getSyncBar(page).filter({ hasText: "not saved" }).click();
  await expect(getText(page, "Changed by someone else – reload")).toBeVisible();
  await getButton(page, "Reopen").click();
  await expect(getField(page, "Title")).toHaveValue("Alternator 120 A");
  await getButton(page, "Save").click();

  await expect(getText(page, "All changes are saved")).toBeVisible();
  expect(await readParts(yard)).toMatchObject([{ title: "Alternator 120 A", version: 3 }]);
});

test("two tabs show a waiting edit and send it once", async ({ page, context }) => {
  const yard = await createTestCompany();
  await insertPart(yard, { quantity: 5 });
  await signIn(page, yard.operator, "/stock");
  const otherTab = await context.newPage();
  await otherTab.goto("/stock");
  await expect(otherTab.getByTestId("part-row")).toBeVisible();
  await goOffline(page);
  await decreaseQuantity(page);
  await expect(getText(otherTab, "Pending")).toBeVisible();
  const requestUrls: string[] = [];
  context.on("request", (request) => requestUrls.push(request.url()));

  await goOnline(page);

  for (const tab of [page, otherTab]) await expect(getText(tab, "Pending")).toBeHidden();
  expect(requestUrls.filter((url) => COMMIT_URL.test(url))).toHaveLength(1);
});

test("Confirm says that it needs a connection", async ({ page }) => {
  const yard = await createTestCompany();
  const order = await insertOrder(yard, { customerId: (await insertCustomer(yard)).id });
  await signIn(page, yard.sales, `/orders/${order.id}`);
  await expect(getButton(page, "Confirm")).toBeVisible();
  await goOffline(page);

  await getButton(page, "Confirm").click();

  await expect(getText(page, /needs a connection/)).toBeVisible();
});

test("Issue says that it needs a connection", async ({ page }) => {
  const yard = await createTestCompany();
  const order = await insertOrder(yard, { state: "shipped" });
  await signIn(page, yard.sales, `/orders/${order.id}`);
  await getButton(page, "Create invoice").click();
  await expect(getButton(page, "Issue")).toBeVisible();

  await goOffline(page);

  await expect(getText(page, /needs a connection/)).toBeVisible();
});

test("sign-out warns of unsent work, and the next person sees nothing of that company", async ({
  page,
}) => {
  const [firstYard, secondYard] = [await createTestCompany(), await createTestCompany()];
  await insertPart(firstYard, { title: "Rare gearbox", quantity: 5 });
  await signIn(page, firstYard.operator, "/stock");
  await waitForStoredReplica(page);
  await goOffline(page);
  await decreaseQuantity(page);
  await expect(getSyncBar(page)).toContainText("1 change waiting");
  await restartOffline(page, "/profile");
  expect(await readDeviceStorage(page)).toContain("Rare gearbox");

  await getButton(page, "Sign out").click();
  await expect(getText(page, /1 change has not reached your team/)).toBeVisible();
  await getButton(getDialog(page), "Sign out").click();
  await expect.poll(() => readDeviceStorage(page)).not.toContain("Rare gearbox");

  await goOnline(page);
  await signIn(page, secondYard.operator, "/stock");
  await expect(getText(page, "No parts yet")).toBeVisible();
  await page.goto("/sync");
  await expect(getText(page, "All changes are saved")).toBeVisible();
  expect(await readParts(firstYard)).toMatchObject([{ quantity: 5 }]);
});
