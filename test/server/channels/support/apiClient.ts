import { createApiApp } from "@bielora/backend/api/channels/apiApp";
import type { ApiKeyFields } from "@bielora/core/channels/apiKey";

import type { SeededCompany } from "../../../../dev/seed/accounts";
import { createTestDependencies } from "../../../support/backend";
import { startHttpFunction } from "../../../support/httpFunction";

export const API_URL = await startHttpFunction(createApiApp(createTestDependencies));

export async function sendApiRequest(key: string, method: string, path: string, body?: unknown) {
  const response = await fetch(`${API_URL}${path}`, {
    method,
    headers: { Authorization: `Bearer ${key}`, "Content-Type": "application/json" },
    body: body === undefined ? undefined : JSON.stringify(body),
  });
  return { status: response.status, body: await response.json() };
}

export async function createApiClient(yard: SeededCompany, fields: Partial<ApiKeyFields> = {}) {
  const { key, keyId } = await yard.admin.call("channels", "createApiKey", {
    label: "Test",
    scope: "stock",
    allowsChanges: false,
    ...fields,
  });
  return {
    key,
    keyId,
    get: (path: string) => sendApiRequest(key, "GET", path),
    post: (path: string, body?: unknown) => sendApiRequest(key, "POST", path, body),
  };
}

export async function saveWebsiteTerms(yard: SeededCompany, terms: object): Promise<void> {
  await yard.admin.call("channels", "createWebsiteChannel", { name: "Website" });
  await yard.admin.call("channels", "saveChannelSettings", {
    channelId: "website",
    settings: { name: "Website", markupBps: 0, conditions: ["used"], ...terms },
  });
}
