import type { OrderCancellation, OrderPage, Shipment } from "@bielora/core/channels/connector";
import type { IncomingOrder } from "@bielora/core/orders/incomingOrder";
import { differenceBy, uniqBy } from "es-toolkit";
import { z } from "zod";

import { findItem, getItemSku } from "./items";
import { reconcileAmounts } from "../common/orderAmounts";
import { centsSchema, parseJson, textSchema } from "../common/schemas";
import type { ApiClient } from "../http/client";

const CANCELLED_REQUEST_STATUS = /cancel|expired|failed|rejected/i;
/** A delivery's "failed" status means only that the carrier sent an unknown status. */
const CANCELLED_DELIVERY_STATUS = /cancel|expired/i;

const saleFieldsSchema = z.object({
  id: z.string(),
  item_id: textSchema,
  item_ids: z.array(z.string()).nullish(),
  buyer_user_id: textSchema,
  seller_revenue: z.object({ item_price: z.object({ amount: centsSchema, currency: z.string() }) }),
  buyer_information: z.record(z.string(), textSchema).catch({}),
});

const transactionSchema = saleFieldsSchema.extend({
  request_id: z.string(),
  delivery_id: textSchema,
  delivery_status: textSchema,
});
type Transaction = z.infer<typeof transactionSchema>;

/** A purchase starts as a shipping request and gains a transaction when the seller accepts it. */
type Sale = z.infer<typeof saleFieldsSchema> & { requestId: string; transactionId: string | null };

/** The API lists only open sales, so the cursor holds those of the previous pull. */
const cursorSchema = z
  .array(z.object({ requestId: z.string(), transactionId: z.string().nullable() }))
  .catch([]);
type SaleIds = z.infer<typeof cursorSchema>[number];

async function fetchOpenTransactions(client: ApiClient): Promise<Transaction[]> {
  const { transactions } = await client.fetchJson(
    { path: "/transactions/pending" },
    z.object({ transactions: z.array(transactionSchema).default([]) }),
  );
  return transactions;
}

/** Reads requests first, so that one accepted between the two calls is not missed. */
async function fetchOpenSales(client: ApiClient): Promise<Sale[]> {
  const { requests } = await client.fetchJson(
    { path: "/transactions/requests/pending" },
    z.object({ requests: z.array(saleFieldsSchema).default([]) }),
  );
  const transactions = await fetchOpenTransactions(client);
  const sales = [
    ...transactions.map((sale) => ({
      ...sale,
      requestId: sale.request_id,
      transactionId: sale.id,
    })),
    ...requests.map((sale) => ({ ...sale, requestId: sale.id, transactionId: null })),
  ];
  return uniqBy(sales, (sale) => sale.requestId);
}

async function fetchOutcome(
  client: ApiClient,
  { requestId, transactionId }: SaleIds,
): Promise<"cancelled" | "completed" | "open"> {
  if (transactionId) {
    const transaction = await client.findJson(
      { path: `/transactions/${transactionId}` },
      transactionSchema.pick({ delivery_status: true }),
    );
    return CANCELLED_DELIVERY_STATUS.test(transaction?.delivery_status ?? "")
      ? "cancelled"
      : "completed";
  }
  const request = await client.findJson(
    { path: `/transactions/requests/${requestId}` },
    z.object({ status: textSchema }),
  );
  if (!request || /accepted/i.test(request.status)) return "completed";
  return CANCELLED_REQUEST_STATUS.test(request.status) ? "cancelled" : "open";
}

async function fetchLine(
  client: ApiClient,
  itemId: string,
): Promise<IncomingOrder["lines"][number]> {
  const item = await findItem(client, itemId);
  if (!item) return { sku: "", title: itemId, qty: 1, unitPriceCents: 0 };
  return {
    sku: getItemSku(item),
    title: item.title,
    qty: 1,
    unitPriceCents: item.price.cash_amount,
  };
}

/** The buyer pays delivery and fees to Wallapop, so the order's total is the agreed item price. */
async function fetchOrder(client: ApiClient, sale: Sale): Promise<IncomingOrder> {
  const lines = await Promise.all(
    (sale.item_ids ?? [sale.item_id]).map((itemId) => fetchLine(client, itemId)),
  );
  const { amount, currency } = sale.seller_revenue.item_price;
  const {
    name,
    street = "",
    postal_code = "",
    city = "",
    country,
    phone_number,
  } = sale.buyer_information;
  return {
    externalId: sale.requestId,
    externalBuyerId: sale.buyer_user_id || null,
    currency,
    customer: {
      name: name || `Wallapop ${sale.buyer_user_id}`,
      email: "",
      phone: phone_number,
      country,
      address: { street, postcode: postal_code, city },
    },
    ...reconcileAmounts(lines, 0, amount),
  };
}

export async function pullOrders(client: ApiClient, cursor: string | null): Promise<OrderPage> {
  const previousSales = cursorSchema.parse(parseJson(cursor ?? ""));
  const openSales = await fetchOpenSales(client);
  const getRequestId = (sale: SaleIds): string => sale.requestId;

  const orders: IncomingOrder[] = [];
  for (const sale of differenceBy(openSales, previousSales, getRequestId)) {
    const order = await fetchOrder(client, sale);
    if (order.lines.some(({ sku }) => sku)) orders.push(order);
  }

  const nextCursor = openSales.map(({ requestId, transactionId }) => ({
    requestId,
    transactionId,
  }));
  const cancellations: OrderCancellation[] = [];
  for (const sale of differenceBy(previousSales, openSales, getRequestId)) {
    const outcome = await fetchOutcome(client, sale);
    if (outcome === "cancelled") cancellations.push({ externalId: sale.requestId, skus: [] });
    if (outcome === "open") nextCursor.push(sale);
  }
  return { orders, cancellations, cursor: JSON.stringify(nextCursor), hasMore: false };
}

/** Applies only to sellers who use their own carrier; Wallapop tracks its own labels. */
export async function sendShipment(
  client: ApiClient,
  { externalOrderId, trackingNumber }: Shipment,
): Promise<void> {
  if (!trackingNumber) return;
  const transactions = await fetchOpenTransactions(client);
  const transaction = transactions.find(({ request_id }) => request_id === externalOrderId);
  if (transaction?.delivery_status !== "pending registration" || transaction.delivery_id) return;
  await client.send({
    method: "POST",
    path: `/transactions/${transaction.id}/delivery/register`,
    json: { shipment_to_buyer: { tracking_code: trackingNumber } },
  });
}
