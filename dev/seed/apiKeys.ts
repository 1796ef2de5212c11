import { createApiKey } from "@bielora/backend/domains/channels/apiKeys";

import type { DemoYard } from "./demoYard";

export async function seedApiKeys(yard: DemoYard): Promise<{ stock: string; ecommerce: string }> {
  const stock = await createApiKey(yard, {
    label: "Website",
    scope: "stock",
    allowsChanges: false,
  });
  const ecommerce = await createApiKey(yard, {
    label: "Partner",
    scope: "ecommerce",
    allowsChanges: false,
  });
  return { stock: stock.key, ecommerce: ecommerce.key };
}
