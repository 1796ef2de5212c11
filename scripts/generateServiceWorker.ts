import path from "node:path";

import { generateSW } from "workbox-build";

/** The app's bundle exceeds Workbox's default of 2 MiB. */
const MAX_FILE_BYTES = 20 * 1024 * 1024;

/**
 * Writes `sw.js`, which serves the web app in `exportDirectory` from the browser's cache. Each page
 * load checks for a new release, and the first load after its download runs it.
 */
export async function generateServiceWorker(exportDirectory: string): Promise<void> {
  const { warnings } = await generateSW({
    swDest: path.join(exportDirectory, "sw.js"),
    globDirectory: exportDirectory,
    globPatterns: ["**/*.{css,html,ico,js,png,ttf,wasm}"],
    globIgnores: ["_expo/static/js/{android,ios}/**"],
    maximumFileSizeToCacheInBytes: MAX_FILE_BYTES,
    navigateFallback: "/index.html",
    // Firebase Hosting serves the password reset page under this reserved path.
    navigateFallbackDenylist: [/^\/__\//],
    // Otherwise a new release waits until every tab of the old one has closed.
    skipWaiting: true,
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
  });
  if (warnings.length > 0) {
    throw new Error(`sw.js omits files of ${exportDirectory}: ${warnings.join(" ")}`);
  }
}
