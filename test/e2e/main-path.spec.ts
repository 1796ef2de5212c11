import { expect, test } from "./support/fixtures";
import { setUpCompany, signUp } from "./support/onboarding";
import { addPartLine, shipOpenOrder } from "./support/orders";
import { fillFields, getButton, getDialog, getText } from "./support/ui";
import { fillVehicleForm, recordSteps, STEP_LABELS } from "./support/vehicles";

test("a new yard goes from sign-up and a scrap car to a paid invoice", async ({ page }) => {
  await test.step("sign up and set up the company", async () => {
    await signUp(page);
    await setUpCompany(page, "Ireland", "IE1234567T");
  });

  await test.step("register and depollute a car", async () => {
    await getButton(page, "Register a vehicle").click();
    await fillVehicleForm(page);
    await getButton(page, "Save").click();
    await getButton(page, "Start depollution").click();
    await recordSteps(page, STEP_LABELS);
    await getButton(page, "Back to the vehicle").click();
    await expect(getText(page, "Depolluted")).toBeVisible();
  });

  await test.step("take a part", async () => {
    await getButton(page, "Dismantle part").click();
    await fillFields(page, { Title: "Alternator", Price: "80" });
    await getButton(page, "Save").click();
    await expect(getButton(page, "Save")).toBeHidden();
    await page.goto("/");
    await expect(getButton(page, "Parts in stock: 1")).toBeVisible();
  });

  await test.step("sell it to a new customer and ship it", async () => {
    await getButton(page, "New order").click();
    await getButton(page, "New customer").click();
    await fillFields(getDialog(page), {
      Name: "Harbour Garage",
      "Street and number": "2 Harbour Street",
      Postcode: "H91 X000",
      City: "Galway",
    });
    await getButton(getDialog(page), "Save").click();
    await expect(getButton(page, "Customer: Harbour Garage")).toBeVisible();
    await addPartLine(page, "Alternator");
    await fillFields(page, { Shipping: "20" });
    await getButton(page, "Save draft").click();
    await getButton(page, "Confirm").click();
    await shipOpenOrder(page);
  });

  await test.step("issue the invoice, which asks once for the company's address", async () => {
    await getButton(page, "Create invoice").click();
    await getButton(page, "Issue").click();
    await fillFields(getDialog(page), {
      "Street and number": "14 Quarry Road",
      Postcode: "N37 X000",
      City: "Athlone",
    });
    await getButton(getDialog(page), "Save").click();
    await getButton(getDialog(page), "Issue invoice").click();
    await expect(page.getByRole("heading", { name: /RE-\d{4}-00001/ })).toBeVisible();
    await expect(getText(page, "€123.00").first()).toBeVisible();
  });

  await test.step("share its PDF", async () => {
    await getButton(page, "Share PDF").click();
    await expect(page.frameLocator("#print-frame").locator("body")).toContainText("EFB-0815");
  });

  await test.step("mark it paid", async () => {
    await getButton(page, "Mark paid").click();
    await getButton(getDialog(page), "Mark paid").click();
    await expect(getText(page, "Paid")).toBeVisible();
  });

  await test.step("see the sale in the car's report", async () => {
    await page.goto("/reports");
    await page.getByRole("radio", { name: "Per vehicle" }).click();
    await expect(getButton(page, /Golf/)).toContainText("Sold€80.00");
  });
});
