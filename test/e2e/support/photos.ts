import type { FileChooser, Page } from "@playwright/test";

import { getButton } from "./ui";

/** Adds files to the open form's photo field. */
export async function chooseFromGallery(page: Page, files: Parameters<FileChooser["setFiles"]>[0]) {
  const fileChooser = page.waitForEvent("filechooser");
  await getButton(page, "Gallery").click();
  await (await fileChooser).setFiles(files);
}
