import { readFile } from "node:fs/promises";

import type { Locator } from "@playwright/test";

/** Clicks `button` and returns the file that the browser downloads. */
export async function downloadFile(button: Locator) {
  const [download] = await Promise.all([button.page().waitForEvent("download"), button.click()]);
  return { name: download.suggestedFilename(), content: await readFile(await download.path()) };
}
