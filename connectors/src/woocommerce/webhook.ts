import { createHmac, randomBytes } from "node:crypto";

import type { ChannelConnection, InboundRequest } from "@bielora/core/channels/connector";
import { z } from "zod";

import { fetchAllRows } from "./api";
import { isSameSecret } from "../common/digests";
import type { ApiClient } from "../http/client";

const TOPICS = ["order.created", "order.updated"];

const webhookSchema = z.object({ id: z.int(), topic: z.string(), delivery_url: z.string() });

/** Also reactivates webhooks that WooCommerce disabled after failed deliveries. */
export async function registerWebhooks(
  client: ApiClient,
  connection: ChannelConnection,
  url: string,
): Promise<void> {
  const { webhookSecret } = await connection.updateCredentials(async (stored) => ({
    webhookSecret: randomBytes(32).toString("hex"),
    ...stored,
  }));
  const webhooks = await fetchAllRows(client, "/webhooks", webhookSchema);
  for (const topic of TOPICS) {
    const existing = webhooks.find(
      (webhook) => webhook.topic === topic && webhook.delivery_url === url,
    );
    const json = { name: "Bielora", status: "active", topic, secret: webhookSecret };
    await client.send(
      existing
        ? { method: "PUT", path: `/webhooks/${existing.id}`, json }
        : { method: "POST", path: "/webhooks", json: { ...json, delivery_url: url } },
    );
  }
}

export function verifyWebhook(
  { credentials }: ChannelConnection,
  { headers, rawBody }: InboundRequest,
): boolean {
  if (!credentials.webhookSecret) return false;
  const expected = createHmac("sha256", credentials.webhookSecret).update(rawBody).digest("base64");
  return isSameSecret(headers["x-wc-webhook-signature"], expected);
}
