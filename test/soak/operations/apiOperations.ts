import { DomainError } from "@bielora/core/common/errors";
import { ORDERS } from "@bielora/core/orders/order";
import { getPartId, PARTS } from "@bielora/core/stock/part";

import type { Random } from "../../support/random";
import { ENDPOINTS } from "../../support/stack";
import { pickPart, type SoakContext } from "../soakContext";

/** Sends a GET, or a POST if `body` is given. A 4xx response is thrown as a `DomainError`. */
function sendApiRequest(context: SoakContext, path: string, body?: object) {
  const key = path.startsWith("/v1/orders") ? context.apiKeys.ecommerce : context.apiKeys.stock;
  return context.network.sendWithRetries(async () => {
    const response = await fetch(`${ENDPOINTS.functionsUrl}/api${path}`, {
      method: body ? "POST" : "GET",
      headers: { Authorization: `Bearer ${key}`, "Content-Type": "application/json" },
      body: body && JSON.stringify(body),
    });
    if (response.status >= 500) throw new Error(`HTTP ${response.status}`);
    const reply = await response.json();
    if (!response.ok) throw new DomainError(reply.error.code);
    return reply;
  });
}

function pickSku(context: SoakContext, random: Random): string {
  return pickPart(random.pickItem(context.devices), random).sku;
}

async function writeStockItem(context: SoakContext, item: object): Promise<void> {
  const { results } = await sendApiRequest(context, "/v1/stock", { items: [item] });
  if (results[0].error) throw new DomainError(results[0].error.code);
}

export async function createApiPart(context: SoakContext, random: Random): Promise<void> {
  const fields = { sku: random.fillPattern("E-????####"), title: "Headlight" };
  await writeStockItem(context, { ...fields, price: "45.00", quantity: random.nextInt(1, 5) });
  context.acknowledgements.push({ collection: PARTS, id: getPartId(fields.sku), fields });
}

export async function restockApiPart(context: SoakContext, random: Random): Promise<void> {
  const { sku, quantity } = await sendApiRequest(context, `/v1/stock/${pickSku(context, random)}`);
  await writeStockItem(context, { sku, expectedQuantity: quantity, quantity: quantity + 2 });
}

export async function placeApiOrder(context: SoakContext, random: Random): Promise<void> {
  const { id, state } = await sendApiRequest(context, "/v1/orders", {
    externalId: random.fillPattern("WEB-????####"),
    customer: { name: "Talleres del Puerto", email: random.fillPattern("taller#@buyer.example") },
    lines: [{ sku: pickSku(context, random), qty: random.nextInt(1, 2) }],
  });
  context.apiOrderIds.push(id);
  const nonNullField = state === "confirmed" ? "confirmedAt" : "createdAt";
  context.acknowledgements.push({ collection: ORDERS, id, nonNullField });
}

export async function cancelApiOrder(context: SoakContext): Promise<void> {
  const id = context.apiOrderIds.pop();
  if (!id) throw new DomainError("not-found");
  await sendApiRequest(context, `/v1/orders/${id}/cancel`, {});
  context.acknowledgements.push({ collection: ORDERS, id, fields: { state: "cancelled" } });
}
