import { expect, test } from "./support/fixtures";
import { fillFields, getButton, getDialog, getField, getText, signIn } from "./support/ui";
import { fillVehicleForm } from "./support/vehicles";
import { insertVehicle } from "../../dev/seed/records/vehicles";
import { createTestCompany } from "../support/backend";

test("the VIN suggests a make but never replaces a typed one", async ({ page }) => {
  await signIn(page, (await createTestCompany()).operator, "/vehicles/new");
  await fillFields(page, { VIN: "W0L0SDL68C4123456" });
  await expect(getField(page, "Make")).toHaveValue("Opel");

  await fillFields(page, { Make: "Vauxhall", VIN: "W0L0SDL68C4123457" });
  await expect(getField(page, "Make")).toHaveValue("Vauxhall");
});

test("a registered plate and VIN cannot be saved again", async ({ page }) => {
  const yard = await createTestCompany();
  const { vin } = await insertVehicle(yard, { plate: "141-D-77" });
  await signIn(page, yard.operator, "/vehicles/new");
  await fillVehicleForm(page, { Plate: "141 d 77", VIN: vin });
  await expect(getText(page, /Vehicle 141-D-77 has the same VIN/)).toBeVisible();

  await getButton(page, "Save").click();
  await expect(
    getText(page, "A vehicle with this plate and VIN is already registered."),
  ).toBeVisible();
});

test("marking a vehicle depolluted records its open steps as not applicable", async ({ page }) => {
  const yard = await createTestCompany();
  await signIn(page, yard.operator, `/vehicles/${(await insertVehicle(yard)).id}`);
  await getButton(page, "Mark depolluted").click();
  await getDialog(page).getByRole("switch").click();
  await getButton(getDialog(page), "Mark depolluted").click();

  await expect(getText(page, "Depolluted")).toBeVisible();
  await expect(page.getByRole("img", { name: /: Not applicable$/ })).toHaveCount(9);
});
