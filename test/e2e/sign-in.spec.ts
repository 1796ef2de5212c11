import { createTestCompany } from "../support/backend";
import { ENDPOINTS } from "../support/stack";
import { expect, test } from "./support/fixtures";
import { fillFields, getButton, getField, getText } from "./support/ui";

test("a wrong password shows an error, and a reset link can be requested", async ({ page }) => {
  const { email } = (await createTestCompany()).admin;
  await page.goto("/");
  await fillFields(page, { "E-mail": email, Password: "not the password" });
  await getButton(page, "Sign in").click();
  await expect(getText(page, "The e-mail address or the password is wrong.")).toBeVisible();

  await getButton(page, "Forgot your password?").click();
  await expect(getField(page, "E-mail")).toHaveValue(email);
  await getButton(page, "Send reset link").click();
  await expect(getText(page, /a link to set a new password is on its way/)).toBeVisible();

  await page.goto(`${ENDPOINTS.fakesUrl}/inbox`);
  await expect(page.getByRole("link", { name: `PASSWORD_RESET: ${email}` })).toBeVisible();
});
