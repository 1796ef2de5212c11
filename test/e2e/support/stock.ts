import { type CompanyScope, getCollection } from "@bielora/backend/db/references";
import { PARTS } from "@bielora/core/stock/part";
import { expect, type Page } from "@playwright/test";

import { readDeviceStorage } from "./network";

/** Reads every part of a company from the server, in stock number order. */
export async function readParts(company: CompanyScope) {
  const snapshot = await getCollection(company, PARTS).get();
  return snapshot.docs.map((document) => document.data());
}

/** Types `code` and Enter into the screen's search field, as a keyboard scanner does. */
export async function scanWithKeyboard(page: Page, code: string) {
  const field = page.getByRole("searchbox");
  await field.pressSequentially(code);
  await field.press("Enter");
}

/** A device can create parts offline only after it has stored its stock number prefix. */
export async function waitForStockNumberPrefix(page: Page) {
  await expect.poll(() => readDeviceStorage(page)).toContain("stockNumbers/");
}
