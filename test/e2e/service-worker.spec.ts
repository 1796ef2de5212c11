import { once } from "node:events";
import { mkdtemp, rm, writeFile } from "node:fs/promises";
import type { Server } from "node:http";
import type { AddressInfo } from "node:net";
import { tmpdir } from "node:os";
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
  await page.evaluate(() => navigator.serviceWorker.register("/sw.js"));
  await page.waitForFunction(() => navigator.serviceWorker.controller);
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
  const CACHED_PAGE = "<title>Release 1</title>";
  let exportDirectory: string;
  let server: Server;
  let origin: string;
  /** Null leaves the request unanswered. */
  let servedPage: string | null;

  test.beforeAll(async () => {
    exportDirectory = await mkdtemp(path.join(tmpdir(), "bielora-release-"));
    await writeFile(path.join(exportDirectory, "index.html"), CACHED_PAGE);
    await generateServiceWorker(exportDirectory);
    server = express()
      .get("/", (_request, response) => servedPage && response.send(servedPage))
      .get("/__/auth/action", (_request, response) => response.send("<title>Reset</title>"))
      .use(express.static(exportDirectory))
      .listen(0, LOOPBACK_HOST);
    await once(server, "listening");
    origin = `http://${LOOPBACK_HOST}:${(server.address() as AddressInfo).port}`;
  });

  test.afterAll(async () => {
    server.close();
    await rm(exportDirectory, { recursive: true });
  });

  test.beforeEach(async ({ page }) => {
    servedPage = CACHED_PAGE;
    await page.goto(origin);
    await installServiceWorker(page);
  });

  test("one reload runs a new release", async ({ page }) => {
    servedPage = "<title>Release 2</title>";

    await page.reload();

    await expect(page).toHaveTitle("Release 2");
  });

  test("a stalled connection falls back to the cached release", async ({ page }) => {
    servedPage = null;

    await page.reload();

    await expect(page).toHaveTitle("Release 1");
  });

  test("Firebase Hosting's password reset page still loads", async ({ page }) => {
    await page.goto(`${origin}/__/auth/action?mode=resetPassword`);

    expect(await page.title()).toBe("Reset");
  });
});
