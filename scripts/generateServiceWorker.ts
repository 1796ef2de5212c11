import { copyFile } from "node:fs/promises";
import path from "node:path";

import { generateSW, type RuntimeCaching } from "workbox-build";

/** The app's bundle exceeds Workbox's default of 2 MiB. */
const MAX_FILE_BYTES = 20 * 1024 * 1024;

/** A copy of `index.html`. Cached under that name, it would answer `/` even while online. */
const FALLBACK_FILE_NAME = "offline.html";

/** A page load tries the network first, so that a reload always runs the latest release. */
const NAVIGATION_ROUTE: RuntimeCaching = {
  // Firebase Hosting serves the password reset page under the reserved path `/__/`.
  urlPattern: ({ request, url }) => request.mode === "navigate" && !url.pathname.startsWith("/__/"),
  handler: "NetworkOnly",
  options: {
    precacheFallback: { fallbackURL: FALLBACK_FILE_NAME },
    // `generateSW` accepts `networkTimeoutSeconds` only for NetworkFirst. It copies this function's
    // source into the worker, so the timeout must be a literal.
    plugins: [
      {
        requestWillFetch: async ({ request }) =>
          new Request(request, { signal: AbortSignal.timeout(3000) }),
      },
    ],
  },
};

/** Writes `sw.js`, which lets a browser load the web app in `exportDirectory` with no network. */
export async function generateServiceWorker(exportDirectory: string): Promise<void> {
  await copyFile(
    path.join(exportDirectory, "index.html"),
    path.join(exportDirectory, FALLBACK_FILE_NAME),
  );
  const { warnings } = await generateSW({
    swDest: path.join(exportDirectory, "sw.js"),
    globDirectory: exportDirectory,
    globPatterns: ["**/*.{css,html,ico,js,png,ttf,wasm}"],
    globIgnores: ["index.html"],
    maximumFileSizeToCacheInBytes: MAX_FILE_BYTES,
    runtimeCaching: [NAVIGATION_ROUTE],
    // Otherwise the cached copy stays outdated until every tab has closed.
    skipWaiting: true,
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
  });
  if (warnings.length > 0) {
    throw new Error(`sw.js omits files of ${exportDirectory}: ${warnings.join(" ")}`);
  }
}
