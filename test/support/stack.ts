import { randomUUID } from "node:crypto";

import { getEndpoints, PROJECT_ID } from "../../dev/endpoints";

/** First of the ten ports that a test run uses. */
export const BASE_PORT = Number(process.env.BIELORA_TEST_PORT ?? 18080);

export const ENDPOINTS = getEndpoints(BASE_PORT);

/**
 * Scheduled tasks process every company, so each Vitest file gets its own Firestore project.
 * The browser, bench and soak runs share the project that the Functions emulator serves.
 */
export const FIRESTORE_PROJECT_ID = process.env.VITEST
  ? `demo-${randomUUID().slice(0, 8)}`
  : PROJECT_ID;
