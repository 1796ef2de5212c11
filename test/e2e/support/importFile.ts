import type { Page } from "@playwright/test";

import { getButton } from "./ui";

/** Picks a file on the import screen. */
export async function chooseImportFile(page: Page, name: string, content: string | Uint8Array) {
  const [chooser] = await Promise.all([
    page.waitForEvent("filechooser"),
    getButton(page, "Choose file").click(),
  ]);
  await chooser.setFiles({
    name,
    mimeType: "application/octet-stream",
    buffer: Buffer.from(content),
  });
}
