import { defineConfig } from "@playwright/test";

import { BROWSER_LAUNCH_OPTIONS, PHONE_VIEWPORT } from "./test/support/browser";
import { ENDPOINTS } from "./test/support/stack";

export default defineConfig({
  testDir: "test/e2e",
  globalSetup: "./test/support/fullStack.ts",
  workers: 1,
  forbidOnly: true,
  // Generous, because each emulated function starts its own process on its first call.
  timeout: 240_000,
  expect: { timeout: 45_000 },
  reporter: "list",
  use: {
    baseURL: ENDPOINTS.appUrl,
    viewport: PHONE_VIEWPORT,
    locale: "en-GB",
    actionTimeout: 45_000,
    screenshot: "only-on-failure",
    launchOptions: BROWSER_LAUNCH_OPTIONS,
  },
});
