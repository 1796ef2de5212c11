import { EXPORT_ENTITIES } from "@bielora/core/transfer/export/exportRequest";
import { unzipSync } from "fflate";

import { insertParts } from "../../../dev/seed/records/parts";
import { insertVehicles } from "../../../dev/seed/records/vehicles";
import { createTestCompany } from "../../support/backend";
import { downloadFile } from "../support/downloads";
import { expect, test } from "../support/fixtures";
import { getButton, getText, signIn } from "../support/ui";

async function downloadLines(page, buttonName: string) {
  const { name, content } = await downloadFile(getButton(page, buttonName));
  expect(name).toMatch(/\.csv$/);
  const [header, ...rows] = content.toString().trim().split("\r\n");
  return { header, rows };
}

test("check 11: exported parts and vehicles have header rows and the row counts of the lists", async ({
  page,
}) => {
  const yard = await createTestCompany();
  await insertParts(yard, [{}, {}, { quantity: 0 }]);
  await insertVehicles(yard, [{}, { state: "closed" }]);
  await signIn(page, yard.admin, "/settings/export");

  await page.getByRole("checkbox", { name: "Parts", exact: true }).click();
  await page.getByRole("checkbox", { name: "Vehicles", exact: true }).click();
  await getButton(page, "Create files").click();
  const parts = await downloadLines(page, "Share Parts");
  const vehicles = await downloadLines(page, "Share Vehicles");

  expect(parts.header).toMatch(/^sku,title,condition,/);
  expect(vehicles.header).toMatch(/^plate,vin,make,/);
  expect([parts.rows.length, vehicles.rows.length]).toEqual([3, 2]);
  await page.goto("/stock");
  await expect(getText(page, "3 parts")).toBeVisible();
  await page.goto("/vehicles");
  await expect(getText(page, "2 vehicles")).toBeVisible();
});

test("a full export is shared as one archive with a file per entity", async ({ page }) => {
  await signIn(page, (await createTestCompany()).admin, "/settings/export");

  await getButton(page, "Select all").click();
  await getButton(page, "Create files").click();
  const { content } = await downloadFile(getButton(page, "Share as ZIP"));

  expect(Object.keys(unzipSync(content))).toEqual(EXPORT_ENTITIES.map((entity) => `${entity}.csv`));
});
