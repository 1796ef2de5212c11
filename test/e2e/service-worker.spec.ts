import { once } from "node:events";
import { mkdir, writeFile } from "node:fs/promises";
import type { Server } from "node:http";
import type { AddressInfo } from "node:net";
import path from "node:path";

import type { Page } from "@playwright/test";
import express from "express";

import { expect, test } from "./support/fixtures";
import { goOffline, waitForStoredReplica } from "./support/network";
import { getText, signIn } from "./support/ui";
import { LOOPBACK_HOST } from "../../dev/endpoints";
import { insertPart } from "../../dev/seed/records/parts";
import { generateServiceWorker } from "../../scripts/generateServiceWorker";
import { PROJECT_ROOT } from "../../scripts/paths";
import { createTestCompany } from "../support/backend";

/** Only the production entry registers the worker, so the tests do that themselves. */
async function installServiceWorker(page: Page): Promise<void> {
  await page.evaluate(async () => {
    const controllerChange = new Promise((resolve) =>
      navigator.serviceWorker.addEventListener("controllerchange", resolve),
    );
    const registration = await navigator.serviceWorker.register("/sw.js");
    await registration.update();
    await controllerChange;
  });
}

async function writeRelease(exportDirectory: string, title: string): Promise<void> {
  await mkdir(exportDirectory, { recursive: true });
  await writeFile(path.join(exportDirectory, "index.html"), `<title>${title}</title>`);
  await generateServiceWorker(exportDirectory);
}

test("a browser with no network loads the app and shows its stock", async ({ page }) => {
  await generateServiceWorker(path.join(PROJECT_ROOT, "dev/dist"));
  const yard = await createTestCompany();
  await insertPart(yard, { title: "Alternator" });
  await signIn(page, yard.operator);
  await installServiceWorker(page);
  await waitForStoredReplica(page);
  await goOffline(page);

  await page.goto("/stock");

  await expect(getText(page, "Alternator")).toBeVisible();
});

test.describe("with a cached release", () => {
  let exportDirectory: string;
  let server: Server;
  let origin: string;

  test.beforeEach(async ({ page }) => {
    exportDirectory = test.info().outputPath("dist");
    await writeRelease(exportDirectory, "Release 1");
    server = express()
      .get("/__/auth/action", (_request, response) => response.send("<title>Reset</title>"))
      .use(express.static(exportDirectory))
      .listen(0, LOOPBACK_HOST);
    await once(server, "listening");
    origin = `http://${LOOPBACK_HOST}:${(server.address() as AddressInfo).port}`;
    await page.goto(origin);
    await installServiceWorker(page);
  });

  test.afterEach(() => {
    server.close();
  });

  test("a new release replaces it while its tab stays open", async ({ page }) => {
    await writeRelease(exportDirectory, "Release 2");
    await installServiceWorker(page);
    await page.reload();

    await expect(page).toHaveTitle("Release 2");
  });

  test("Firebase Hosting's password reset page still loads", async ({ page }) => {
    await page.goto(`${origin}/__/auth/action?mode=resetPassword`);

    expect(await page.title()).toBe("Reset");
  });
});
