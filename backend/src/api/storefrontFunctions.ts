import { onRequest } from "firebase-functions/https";

import type { DependenciesProvider } from "../dependencies";
import type { ScheduledTask } from "./scheduledTask";
import { createStoreApp } from "./storefront/storeApp";
import { flagExpiredOrders } from "../domains/storefront/flagExpiredOrders";

export const STOREFRONT_TASKS: ScheduledTask[] = [
  { name: "flagExpiredOrders", intervalMinutes: 60, run: flagExpiredOrders },
];

export function createStorefrontFunctions(
  getDependencies: DependenciesProvider,
): Record<string, unknown> {
  // The memory holds the search indexes. The timeout covers a large store's first index build.
  const options = { memory: "2GiB", timeoutSeconds: 300 } as const;
  return { store: onRequest(options, createStoreApp(getDependencies)) };
}
