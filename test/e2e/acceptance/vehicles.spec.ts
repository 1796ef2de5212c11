import { getCollection } from "@bielora/backend/db/references";
import { VEHICLES } from "@bielora/core/vehicles/vehicle";

import { insertVehicle } from "../../../dev/seed/records/vehicles";
import { createTestCompany } from "../../support/backend";
import { expect, test } from "../support/fixtures";
import { fillFields, getButton, getDialog, getField, getText, signIn } from "../support/ui";
import { fillVehicleForm, recordSteps, STEP_LABELS } from "../support/vehicles";

const NOT_DEPOLLUTED_MESSAGE = "This vehicle is not depolluted yet. Complete the checklist first.";

test("check 2: a part can be dismantled only once the checklist is complete", async ({ page }) => {
  const yard = await createTestCompany();
  const vehicle = await insertVehicle(yard);
  await signIn(page, yard.operator, `/vehicles/${vehicle.id}`);
  await getButton(page, "Dismantle part").click();
  await expect(getText(page, NOT_DEPOLLUTED_MESSAGE)).toBeVisible();

  await getButton(page, "Start depollution").click();
  await recordSteps(page, STEP_LABELS.slice(0, -1));
  await getButton(page, "Mark depolluted").click();
  await getButton(getDialog(page), "Mark depolluted").click();
  await expect(getDialog(page)).toContainText(NOT_DEPOLLUTED_MESSAGE);
  await getButton(getDialog(page), "Cancel").click();

  await recordSteps(page, ["Catalyst"], "N/A");
  await getButton(page, "Back to the vehicle").click();
  await expect(getText(page, "Depolluted")).toBeVisible();

  await getButton(page, "Dismantle part").click();
  await fillFields(page, { Title: "Alternator", Price: "80" });
  await getButton(page, "Save").click();
  await expect
    .poll(async () => (await getCollection(yard, VEHICLES).doc(vehicle.id).get()).get("state"))
    .toBe("dismantling");
  await page.goto(`/vehicles/${vehicle.id}`);
  await expect(getText(page, "Alternator")).toBeVisible();
});

test("check 3: a VIN with the letter O blocks saving", async ({ page }) => {
  const yard = await createTestCompany();
  await signIn(page, yard.operator, "/vehicles/new");
  await fillVehicleForm(page, { VIN: "WVWZZZ1JZ3W38625O", Make: "Volkswagen" });
  await getButton(page, "Save").click();

  await expect(getText(page, "A VIN has 17 letters and digits, with no I, O or Q.")).toBeVisible();
  await expect(getField(page, "VIN")).toHaveValue("WVWZZZ1JZ3W38625O");
  expect((await getCollection(yard, VEHICLES).get()).size).toBe(0);
});
