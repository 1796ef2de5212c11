import type { ProviderConnection } from "@bielora/core/channels/provider";
import { z } from "zod";

import { PENNYLANE_DESCRIPTOR } from "./descriptor";
import { getRequiredValue, textSchema } from "../common/schemas";
import { ApiClient } from "../http/client";
import type { HttpTransport } from "../http/transport";

const errorSchema = z
  .object({ message: textSchema, error: textSchema })
  .transform(({ message, error }) => message || error);

export function createCompanyClient(
  transport: HttpTransport,
  { credentials }: ProviderConnection,
): ApiClient {
  const apiToken = getRequiredValue(credentials, "apiToken");
  return new ApiClient({
    transport,
    providerName: PENNYLANE_DESCRIPTOR.name,
    baseUrl: "https://app.pennylane.com/api/external/v2",
    headers: { authorization: `Bearer ${apiToken}` },
    getSecrets: () => [apiToken],
    errorSchema,
  });
}

/** Pennylane keeps `external_reference` unique within a collection. */
export async function findByReference<Item>(
  client: ApiClient,
  path: string,
  reference: string,
  itemSchema: z.ZodType<Item>,
): Promise<Item | undefined> {
  const filter = JSON.stringify([
    { field: "external_reference", operator: "eq", value: reference },
  ]);
  const { items } = await client.fetchJson(
    { path, query: { filter } },
    z.object({ items: z.array(itemSchema) }),
  );
  return items[0];
}
