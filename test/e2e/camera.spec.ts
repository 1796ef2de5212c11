import path from "node:path";

import type { Page } from "@playwright/test";

import { expect, test } from "./support/fixtures";
import { getButton, getRadio, signIn } from "./support/ui";
import { insertPart } from "../../dev/seed/records/parts";
import { PROJECT_ROOT } from "../../scripts/paths";
import { createTestCompany } from "../support/backend";
import { BROWSER_LAUNCH_OPTIONS } from "../support/browser";

/** Chromium's fake camera plays this file. One JPEG is a valid single-frame MJPEG stream. */
const CAMERA_FEED_PATH = path.join(PROJECT_ROOT, "test-results", "camera.mjpeg");

test.use({
  launchOptions: {
    ...BROWSER_LAUNCH_OPTIONS,
    args: [
      ...BROWSER_LAUNCH_OPTIONS.args,
      "--use-fake-device-for-media-stream",
      "--use-fake-ui-for-media-stream",
      `--use-file-for-fake-video-capture=${CAMERA_FEED_PATH}`,
    ],
  },
});

/** Photographs the printed label into the fake camera's feed. */
async function writeCameraFeed(page: Page) {
  const labelPage = await page.context().newPage();
  await labelPage.setViewportSize({ width: 640, height: 480 });
  await labelPage.setContent(String(await page.locator("#print-frame").getAttribute("srcdoc")));
  await labelPage.screenshot({ path: CAMERA_FEED_PATH, type: "jpeg" });
  await labelPage.close();
}

test("a printed label scanned through the camera opens its part", async ({ page }) => {
  const yard = await createTestCompany();
  const part = await insertPart(yard, { title: "Door mirror" });
  await signIn(page, yard.operator, `/stock/${part.id}`);
  await getButton(page, "Print label").click();
  await getRadio(page, "Roll, 62 × 29 mm").click();
  await getButton(page, "Print").click();
  await writeCameraFeed(page);

  await page.goto("/scan");

  await expect(page.getByRole("heading", { name: "Door mirror" })).toBeVisible();
});
