import { createHmac } from "node:crypto";

import type { ChannelConnection, InboundRequest } from "@bielora/core/channels/connector";
import { z } from "zod";

import { isSameSecret } from "../common/digests";
import type { ApiClient } from "../http/client";

const MAX_CLOCK_SKEW_MS = 5 * 60 * 1000;

const ORDER_EVENTS = [
  "DELIVERY_REQUEST_STARTED",
  "DELIVERY_REQUEST_CANCELLED",
  "DELIVERY_REQUEST_FAILED",
  "DELIVERY_REQUEST_EXPIRED",
  "TRANSACTION_CREATED",
];

const tokenSchema = z.object({ token: z.string() });

export async function registerWebhook(
  client: ApiClient,
  connection: ChannelConnection,
  url: string,
): Promise<void> {
  const path = "/webhooks";
  const webhooks = await client.fetchJson(
    { path },
    z.array(tokenSchema.extend({ url: z.string() })),
  );
  const { token } =
    webhooks.find((webhook) => webhook.url === url) ??
    (await client.fetchJson(
      { method: "POST", path, json: { url, events: ORDER_EVENTS } },
      tokenSchema,
    ));
  await connection.updateCredentials(async (stored) => ({ ...stored, webhookSecret: token }));
}

export function verifyWebhook(
  { credentials }: ChannelConnection,
  { headers, rawBody }: InboundRequest,
): boolean {
  const timestamp = headers["x-wallapop-timestamp"];
  const isRecent = Math.abs(Date.now() - Number(timestamp)) <= MAX_CLOCK_SKEW_MS;
  if (!credentials.webhookSecret || !isRecent) return false;
  const expected = createHmac("sha256", credentials.webhookSecret)
    .update(`${rawBody}:${timestamp}`)
    .digest("hex");
  return isSameSecret(headers["x-wallapop-signature"], expected);
}
