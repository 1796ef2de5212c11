import type { Page } from "@playwright/test";

import { expect, test } from "./support/fixtures";
import { getButton, getDialog, getField, getText, signIn } from "./support/ui";
import { connectSampleCatalogue } from "../../dev/seed/records/catalogue";
import { insertPart } from "../../dev/seed/records/parts";
import { createTestCompany } from "../support/backend";

async function lookUpReference(page: Page, reference: string): Promise<void> {
  await getField(page, "OE reference").fill(reference);
  await getButton(page, "Catalogue lookup").click();
}

test("a catalogue match fills the form, beside the yard's own prices", async ({ page }) => {
  const yard = await createTestCompany();
  await connectSampleCatalogue(yard);
  await insertPart(yard, { oeRef: "1K0 615 301 AA", priceCents: 1800 });
  await signIn(page, yard.sales, "/stock/new");

  await lookUpReference(page, "1k0615301aa");
  await expect(getDialog(page)).toContainText("Asked, 1 part€18.00");
  await getButton(page, /New-part price €42.50/).click();

  await expect(getField(page, "OE reference")).toHaveValue("1K0 615 301 AA");
  await expect(getField(page, "IAM references")).toHaveValue(/BD-3120/);
  await expect(getField(page, "Price")).toHaveValue("42.50");
});

test("a missing catalogue and a missing reference get different messages", async ({ page }) => {
  const yard = await createTestCompany();
  await signIn(page, yard.admin, "/stock/new");
  await lookUpReference(page, "UNKNOWN");
  await expect(getText(page, /^No parts catalogue is set up/)).toBeVisible();

  await connectSampleCatalogue(yard);
  await getButton(page, "Search").click();
  await expect(getText(page, "No reference found")).toBeVisible();
});

test("an admin connects a catalogue in Settings", async ({ page }) => {
  const yard = await createTestCompany();
  await signIn(page, yard.admin, "/settings/catalogue");
  await getButton(page, /^Demo Catalogue/).click();
  await getButton(page, "Test and save").click();
  await expect(getText(page, "The connection to Demo Catalogue works")).toBeVisible();
});
