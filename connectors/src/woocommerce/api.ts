import type { ProviderConnection } from "@bielora/core/channels/provider";
import { ProviderError } from "@bielora/core/channels/providerError";
import { trimEnd } from "es-toolkit";
import { z } from "zod";

import { WOOCOMMERCE_DESCRIPTOR } from "./descriptor";
import { getRequiredValue, messageSchema } from "../common/schemas";
import { ApiClient, encodeBasicCredentials } from "../http/client";
import type { HttpTransport } from "../http/transport";

export const PAGE_SIZE = 100;
const MAX_PAGE_COUNT = 100;

export function getApiUrl({ settings: { shopUrl = "" } }: ProviderConnection): string {
  const url = URL.parse(shopUrl);
  if (url?.protocol !== "https:") throw new ProviderError("provider-address-refused");
  return `${url.origin}${trimEnd(url.pathname, "/")}/wp-json/wc/v3`;
}

export function createShopClient(
  transport: HttpTransport,
  connection: ProviderConnection,
): ApiClient {
  const basicCredentials = encodeBasicCredentials(
    getRequiredValue(connection.credentials, "consumerKey"),
    getRequiredValue(connection.credentials, "consumerSecret"),
  );
  return new ApiClient({
    transport,
    providerName: WOOCOMMERCE_DESCRIPTOR.name,
    baseUrl: getApiUrl(connection),
    headers: { authorization: `Basic ${basicCredentials}` },
    getSecrets: () => [basicCredentials, ...Object.values(connection.credentials)],
    errorSchema: messageSchema,
  });
}

/** Reads up to 10,000 rows of a collection. */
export async function fetchAllRows<Row>(
  client: ApiClient,
  path: string,
  rowSchema: z.ZodType<Row>,
): Promise<Row[]> {
  const rows: Row[] = [];
  for (let page = 1; page <= MAX_PAGE_COUNT; page++) {
    const query = { page, per_page: PAGE_SIZE, orderby: "id" };
    const pageRows = await client.fetchJson({ path, query }, z.array(rowSchema));
    rows.push(...pageRows);
    if (pageRows.length !== PAGE_SIZE) break;
  }
  return rows;
}
