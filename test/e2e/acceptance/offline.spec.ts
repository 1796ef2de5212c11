import { insertPart } from "../../../dev/seed/records/parts";
import { createTestCompany } from "../../support/backend";
import { expect, test } from "../support/fixtures";
import { getSyncBar, goOffline, goOnline } from "../support/network";
import { readParts } from "../support/stock";
import { getButton, getField, getText, signIn } from "../support/ui";

test("check 8: an offline adjustment shows as pending until it syncs", async ({ page }) => {
  const yard = await createTestCompany();
  await insertPart(yard, { title: "Alternator", quantity: 5 });
  await signIn(page, yard.operator, "/stock");
  const row = page.getByTestId("part-row");
  const quantityButton = getButton(row, /^Adjust quantity: Alternator/);
  await expect(quantityButton).toContainText("5");

  await goOffline(page);
  await quantityButton.click();
  await getButton(page, "Decrease").click();
  await getButton(page, "Save").click();
  await expect(quantityButton).toContainText("4");
  await expect(getText(row, "Pending")).toBeVisible();
  expect(await readParts(yard)).toMatchObject([{ quantity: 5 }]);

  await goOnline(page);
  await expect(getText(row, "Pending")).toBeHidden();
  await expect(getSyncBar(page)).toBeHidden();
  await expect(quantityButton).toContainText("4");
  expect(await readParts(yard)).toMatchObject([{ quantity: 4 }]);
});

test("check 12: with the camera denied, the part saves without photos", async ({
  page,
  context,
}) => {
  const yard = await createTestCompany();
  // Granting an empty list denies every permission.
  await context.grantPermissions([]);
  await signIn(page, yard.operator, "/stock/new");

  await getButton(page, "Camera").click();
  await expect(
    getText(page, /not allowed to use the camera.*settings.*without photos/),
  ).toBeVisible();
  await getField(page, "Title").fill("Door mirror");
  await getButton(page, "Save").click();

  await expect.poll(() => readParts(yard)).toMatchObject([{ title: "Door mirror", photos: [] }]);
});
