import type { Page } from "@playwright/test";

import { buildOrderLine, insertOrder } from "../../../dev/seed/records/orders";
import { createTestCompany } from "../../support/backend";
import { issueNewInvoice } from "../../support/invoices";
import { expect, test } from "../support/fixtures";
import { getButton, getText, signIn } from "../support/ui";

async function readSequence(page: Page): Promise<string> {
  const number = await page.getByRole("heading", { name: /^INV-\d{4}-\d{5}$/ }).innerText();
  return number.slice(-5);
}

test("check 6: invoices issued from two devices at once get consecutive numbers", async ({
  page,
  openDevice,
}) => {
  const yard = await createTestCompany();
  const pages = [page, await openDevice()];
  for (const [index, account] of [yard.admin, yard.sales].entries()) {
    const order = await insertOrder(yard, { state: "shipped" });
    await signIn(pages[index], account, `/orders/${order.id}`);
    await getButton(pages[index], "Create invoice").click();
    await getButton(pages[index], "Issue").click();
    await expect(getButton(pages[index], "Issue invoice")).toBeVisible();
  }

  await Promise.all(pages.map((devicePage) => getButton(devicePage, "Issue invoice").click()));

  expect((await Promise.all(pages.map(readSequence))).sort()).toEqual(["00001", "00002"]);
});

test("check 7: an issued invoice cannot be edited, and its credit note is negative", async ({
  page,
}) => {
  const yard = await createTestCompany();
  const lines = [buildOrderLine(null, { unitPriceCents: 4250, vatRateBps: 1900 })];
  const invoice = await issueNewInvoice(yard, { lines });
  await signIn(page, yard.sales, `/invoices/${invoice.id}`);
  await expect(getText(page, /^An issued invoice cannot be edited/)).toBeVisible();
  await expect(page.getByRole("textbox").or(getButton(page, /Edit|Delete/))).toHaveCount(0);

  await getButton(page, "Credit note").click();
  await getButton(page, "Issue").click();
  await getButton(page, "Issue credit note").click();

  await expect(page.getByRole("heading", { name: /^INVC-\d{4}-00001$/ })).toBeVisible();
  await expect(getText(page, "-€8.08")).toBeVisible();
  await expect(getText(page, "-€50.58").first()).toBeVisible();
});
