import { expect, type Page } from "@playwright/test";

import { getButton, getDialog, getText } from "./ui";

/** Chooses an existing customer on the open order form or counter sale. */
export async function chooseCustomer(page: Page, name: string): Promise<void> {
  await getButton(page, /^Customer:/).click();
  await getDialog(page).getByRole("button", { name }).click();
}

/** Finds a part by its title and adds it to the open order form or counter sale. */
export async function addPartLine(page: Page, title: string): Promise<void> {
  await page.getByRole("searchbox").fill(title);
  await page.getByRole("button", { name: title }).filter({ hasText: "available" }).click();
}

/** Ships the open order as a collection. */
export async function shipOpenOrder(page: Page): Promise<void> {
  await getButton(page, "Ship").click();
  await getButton(getDialog(page), "Ship").click();
  await expect(getText(page, "Shipped")).toBeVisible();
}
