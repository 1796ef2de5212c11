import { getChannelPriceCents, isOnOffer } from "@bielora/core/channels/offer";
import type { OrderRequest, OrderResponse } from "@bielora/core/channels/orderApi";
import { formatDecimalAmount } from "@bielora/core/channels/stockApi";
import { computeTotals } from "@bielora/core/invoices/totals";
import type { IncomingOrder, OrderSource } from "@bielora/core/orders/incomingOrder";
import { API_CHANNEL, type Order, ORDERS } from "@bielora/core/orders/order";
import { getPartId, type Part, PARTS } from "@bielora/core/stock/part";
import { pick } from "es-toolkit";

import { ApiError } from "./apiError";
import type { ApiContext } from "./authenticateApiKey";
import { readRecordsById } from "../../../db/readRecordsById";
import { getCollection } from "../../../db/references";
import { cancelIncomingOrder, getIncomingOrderId, receiveOrder } from "../../orders/incomingOrders";

function getOrderSource({ apiKey }: ApiContext): OrderSource {
  return { channel: API_CHANNEL, apiKeyId: apiKey.id };
}

/** Omits the customer, whose record may hold data that the partner did not supply. */
function toOrderResponse(
  { company }: ApiContext,
  order: Order,
  partsById: Map<string, Part>,
): OrderResponse {
  const { netCents, vatCents, totalCents } = computeTotals(order);
  return {
    ...pick(order, ["id", "state", "flag", "pricesIncludeVat", "carrier", "trackingNumber"]),
    externalId: order.externalId ?? "",
    lines: order.lines.map(({ partId, title, qty, unitPriceCents }) => ({
      sku: partsById.get(partId ?? "")?.sku ?? null,
      title,
      qty,
      unitPrice: formatDecimalAmount(unitPriceCents),
    })),
    shipping: formatDecimalAmount(order.shippingCents),
    net: formatDecimalAmount(netCents),
    vat: formatDecimalAmount(vatCents),
    total: formatDecimalAmount(totalCents),
    currency: company.currency,
    createdAt: order.createdAt.toISOString(),
  };
}

function priceLines(
  { terms, company }: ApiContext,
  lines: OrderRequest["lines"],
  partsById: Map<string, Part>,
): IncomingOrder["lines"] {
  return lines.map(({ sku, qty }, index) => {
    const part = partsById.get(getPartId(sku));
    // A part that has only sold out is accepted, and yields a draft flagged as short of stock.
    if (!part || !isOnOffer({ ...part, quantity: qty }, terms, company.country)) {
      const field = `lines.${index}.sku`;
      const message = `${field}: No part with sku ${JSON.stringify(sku)} is on offer`;
      throw new ApiError(400, "unknown-sku", message, field);
    }
    const unitPriceCents = getChannelPriceCents(part.priceCents, terms);
    return { sku, qty, title: part.title, unitPriceCents };
  });
}

export async function placeOrder(
  context: ApiContext,
  request: OrderRequest,
): Promise<OrderResponse> {
  const source = getOrderSource(context);
  const partIds = request.lines.map((line) => getPartId(line.sku));
  const [orderSnapshot, partsById] = await Promise.all([
    getCollection(context, ORDERS).doc(getIncomingOrderId(source, request.externalId)).get(),
    readRecordsById(context, PARTS, partIds),
  ]);
  // A repeat must succeed even if its parts are no longer on offer.
  if (orderSnapshot.exists) return getOrder(context, { id: orderSnapshot.id });

  const { order } = await receiveOrder(context, source, {
    ...pick(context.company, ["currency", "pricesIncludeVat"]),
    ...pick(request, ["externalId", "customer"]),
    externalBuyerId: null,
    lines: priceLines(context, request.lines, partsById),
    shippingCents: request.shipping ?? 0,
    discountCents: 0,
  });
  return toOrderResponse(context, order, partsById);
}

export async function getOrder(
  context: ApiContext,
  { id }: { id: string },
): Promise<OrderResponse> {
  const order = (await getCollection(context, ORDERS).doc(id).get()).data();
  if (order?.apiKeyId !== context.apiKey.id) {
    throw new ApiError(404, "not-found", `This key placed no order with id "${id}"`);
  }
  return toOrderResponse(context, order, await readRecordsById(context, PARTS, order.partIds));
}

export async function cancelOrder(
  context: ApiContext,
  { id }: { id: string },
): Promise<OrderResponse> {
  const response = await getOrder(context, { id });
  const order = await cancelIncomingOrder(context, getOrderSource(context), response.externalId);
  if (order?.state !== "cancelled") {
    const message = "The order is shipped or invoiced; the seller sees the request";
    throw new ApiError(409, "cancellation-requested", message);
  }
  return { ...response, ...pick(order, ["state", "flag"]) };
}
