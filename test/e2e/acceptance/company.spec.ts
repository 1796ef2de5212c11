import { createTestCompany } from "../../support/backend";
import { expect, test } from "../support/fixtures";
import { setUpCompany, signUp } from "../support/onboarding";
import { getButton, getText, selectOption, signIn } from "../support/ui";

test("check 1: a new German company starts with an empty dashboard in German", async ({ page }) => {
  await signUp(page);
  await setUpCompany(page, "Germany", "DE123456788");

  await expect(page.getByRole("heading", { name: "Übersicht" })).toBeVisible();
  for (const tileLabel of [
    "Teile auf Lager",
    "Fahrzeuge auf dem Hof",
    "Offene Aufträge",
    "Offene Rechnungen",
    "Fehler beim Abgleich",
  ]) {
    await expect(getButton(page, `${tileLabel}: 0`)).toBeVisible();
  }
  await page.getByRole("tab", { name: "Fahrzeuge" }).click();
  await expect(getText(page, /^Noch keine Fahrzeuge –/)).toBeVisible();
});

test("check 10: a profile language applies at once and only to its user", async ({
  page,
  openDevice,
}) => {
  const yard = await createTestCompany({ country: "DE" });
  const colleaguePage = await openDevice();
  await signIn(page, yard.admin, "/profile");
  await signIn(colleaguePage, yard.sales, "/profile");

  await selectOption(page, "Sprache", "Italiano");

  await expect(page.getByRole("heading", { name: "Profilo", exact: true })).toBeVisible();
  await colleaguePage.reload();
  await expect(
    colleaguePage.getByRole("button", { name: "Sprache: Firmensprache (Deutsch)" }),
  ).toBeVisible();
});
