import { createTestCompany } from "../../support/backend";
import { expect, test } from "../support/fixtures";
import { selectOption, signIn } from "../support/ui";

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
