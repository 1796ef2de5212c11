import { onRequest } from "firebase-functions/https";

import type { DependenciesProvider } from "../dependencies";
import { createStoreApp } from "./storefront/storeApp";

export function createStorefrontFunctions(
  getDependencies: DependenciesProvider,
): Record<string, unknown> {
  // The memory holds the search indexes. The timeout covers a large store's first index build.
  const options = { memory: "2GiB", timeoutSeconds: 300 } as const;
  return { store: onRequest(options, createStoreApp(getDependencies)) };
}
