import { expect, type Locator, type Page } from "@playwright/test";

import { ENDPOINTS } from "../../support/stack";

const SERVER_URLS = new RegExp(
  `^(${ENDPOINTS.authUrl}|${ENDPOINTS.firestoreUrl}|${ENDPOINTS.functionsUrl})/`,
);

export function getSyncBar(page: Page): Locator {
  return page.getByTestId("sync-bar");
}

/** Cuts the connection and waits until the app says so. */
export async function goOffline(page: Page): Promise<void> {
  await page.context().route(SERVER_URLS, (route) => route.abort("internetdisconnected"));
  await page.context().setOffline(true);
  await expect(getSyncBar(page)).toContainText("Offline");
}

/** After `goOffline`, loads the app again with the server still unreachable, as on a phone. */
export async function restartOffline(page: Page, path = page.url()): Promise<void> {
  await page.context().setOffline(false);
  await page.goto(path);
  await expect(getSyncBar(page)).toContainText("Offline");
  await page.context().setOffline(true);
}

export async function goOnline(page: Page): Promise<void> {
  await page.context().unroute(SERVER_URLS);
  await page.context().setOffline(false);
}

/** Returns all of the device's stored data as text. */
export async function readDeviceStorage(page: Page): Promise<string> {
  return JSON.stringify(await page.context().storageState({ indexedDB: true }));
}

/** Waits until the replica is complete in storage, so that an offline restart finds it. */
export async function waitForStoredReplica(page: Page): Promise<void> {
  await expect
    .poll(() => readDeviceStorage(page))
    .toMatch(/parts\/manifest[^}]*isComplete\\":true.*vehicles\/manifest[^}]*isComplete\\":true/);
}
