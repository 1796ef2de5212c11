import type { Page } from "@playwright/test";

import { fillFields, getButton, selectOption } from "./ui";
import { createUniqueEmail } from "../../support/backend";

export async function signUp(page: Page, email = createUniqueEmail()): Promise<void> {
  await page.goto("/");
  await getButton(page, "Create an account").click();
  await fillFields(page, { "Your name": "Owner", "E-mail": email, Password: "a long password" });
  await getButton(page, "Sign up").click();
}

export async function setUpCompany(page: Page, countryName: string, taxId: string): Promise<void> {
  await selectOption(page, "Country", countryName);
  await fillFields(page, {
    "Company name": "Kanal Recycling",
    "Tax ID": taxId,
    "Waste-operator licence number": "EFB-0815",
    "Invoice series prefix": "RE",
  });
  await getButton(page, "Create company").click();
}
