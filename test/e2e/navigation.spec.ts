import type { Page } from "@playwright/test";

import { expect, test } from "./support/fixtures";
import { getButton, getField, signIn } from "./support/ui";
import { insertVehicles } from "../../dev/seed/records/vehicles";
import { createTestCompany } from "../support/backend";
import { DESKTOP_VIEWPORT } from "../support/browser";

/** Unlike `page.goBack`, does not wait for a navigation, which the app may cancel. */
async function pressBrowserBack(page: Page): Promise<void> {
  const session = await page.context().newCDPSession(page);
  const { entries, currentIndex } = await session.send("Page.getNavigationHistory");
  const previousEntry = entries[currentIndex - 1];
  if (!previousEntry) throw new Error(`No history entry before index ${currentIndex}`);
  await session.send("Page.navigateToHistoryEntry", { entryId: previousEntry.id });
}

test("the browser tab is named after the screen that Back returns to", async ({ page }) => {
  await signIn(page, (await createTestCompany()).operator);
  await getButton(page, "Add a part").click();
  await expect(page).toHaveTitle("New part · Bielora");

  await getButton(page, "Back").click();

  await expect(page).toHaveTitle("Dashboard · Bielora");
});

test("the browser's back button asks before it discards typed text", async ({ page }) => {
  await signIn(page, (await createTestCompany()).operator);
  await getButton(page, "Add a part").click();
  await getField(page, "Title").fill("Alternator");

  await pressBrowserBack(page);
  await getButton(page, "Keep editing").click();

  await expect(getField(page, "Title")).toHaveValue("Alternator");
});

test("Discard completes the browser's back navigation", async ({ page }) => {
  // A return to the first page loaded is also intercepted by the router, which must not ask again.
  await signIn(page, (await createTestCompany()).operator, "/");
  await getButton(page, "Add a part").click();
  await getField(page, "Title").fill("Alternator");

  await pressBrowserBack(page);
  await getButton(page, "Discard").click();

  await expect(page.getByRole("heading", { name: "Dashboard" })).toBeVisible();
});

test("the browser's back button closes only the topmost dialog", async ({ page }) => {
  await signIn(page, (await createTestCompany()).sales);
  await getButton(page, "New order").click();
  await getButton(page, "New customer").click();
  await getButton(page, /^Country:/).click();
  const countryOption = page.getByRole("radio", { name: "Austria" });
  await expect(countryOption).toBeVisible();

  await pressBrowserBack(page);

  await expect(countryOption).toBeHidden();
  await expect(page.getByRole("dialog", { name: "New customer" })).toBeVisible();
});

test("a link to a filtered list scrolls that filter into view", async ({ page }) => {
  const yard = await createTestCompany();
  await insertVehicles(yard, [{ state: "dismantling" }]);

  await signIn(page, yard.operator, "/vehicles?state=dismantling");

  await expect(page.getByRole("radio", { name: "Dismantling" })).toBeInViewport({ ratio: 1 });
});

test.describe("the sidebar", () => {
  test.use({ viewport: DESKTOP_VIEWPORT });

  test("the browser's back button retraces its sections", async ({ page }) => {
    await signIn(page, (await createTestCompany()).sales);
    for (const section of ["Stock", "Vehicles", "Customers", "Invoices", "Orders"]) {
      await getButton(page.getByRole("navigation"), section).click();
      await expect(page).toHaveTitle(`${section} · Bielora`);
    }

    for (const section of ["Invoices", "Customers", "Vehicles", "Stock", "Dashboard"]) {
      await page.goBack();
      await expect(page).toHaveTitle(`${section} · Bielora`);
    }
  });

  test("it asks before it discards typed text", async ({ page }) => {
    await signIn(page, (await createTestCompany()).operator);
    await getButton(page, "Add a part").click();
    await getField(page, "Title").fill("Alternator");

    await getButton(page.getByRole("navigation"), "Vehicles").click();
    await getButton(page, "Keep editing").click();

    await expect(getField(page, "Title")).toHaveValue("Alternator");
  });
});
