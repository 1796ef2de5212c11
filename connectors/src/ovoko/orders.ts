import type { ChannelConnection, OrderPage } from "@bielora/core/channels/connector";
import { getCalendarDate } from "@bielora/core/common/calendar";
import type { IncomingOrder } from "@bielora/core/orders/incomingOrder";
import { tz } from "@date-fns/tz";
import { addDays } from "date-fns/addDays";
import { max } from "date-fns/max";
import { min } from "date-fns/min";
import { parseISO } from "date-fns/parseISO";
import { startOfHour } from "date-fns/startOfHour";
import { partition } from "es-toolkit";
import { z } from "zod";

import { getCurrency, type OvokoClient } from "./api";
import { getUnitSku } from "./units";
import { listEventKeys, omitReportedEvents } from "../common/orderEvents";
import { centsSchema, idSchema, parseJson, textSchema } from "../common/schemas";

/** The API does not state its time zone; this is the one of Ovoko's head office. */
const TIME_ZONE = "Europe/Vilnius";
/** Orders can be filtered only by order date, so this many days are reread for cancellations. */
const LOOKBACK_DAYS = 14;
const MAX_WINDOW_DAYS = 30;

const priceSchema = z.object({ seller: z.object({ amount: centsSchema, currency: textSchema }) });

const orderSchema = z.object({
  order_id: idSchema,
  order_date: z
    .string()
    .transform((text): Date => parseISO(text, { in: tz(TIME_ZONE) }))
    .pipe(z.date()),
  order_status: textSchema,
  client_name: textSchema,
  client_email: textSchema,
  client_phone: textSchema,
  client_address_street: textSchema,
  client_address_zip_code: textSchema,
  client_address_city: textSchema,
  client_address_country: textSchema,
  company_title: textSchema,
  company_vat_code: textSchema,
  shipping_price: priceSchema.nullable().catch(null),
  item_list: z
    .array(z.object({ external_id: textSchema, name: textSchema, sell_price: priceSchema }))
    .default([]),
});
type OvokoOrder = z.infer<typeof orderSchema>;

const cursorSchema = z.object({
  readUntilMs: z.number(),
  /** The event keys of the previous window. */
  reportedKeys: z.array(z.string()),
});
type Cursor = z.infer<typeof cursorSchema>;

function isCancelled(order: OvokoOrder): boolean {
  return /cancel/i.test(order.order_status);
}

function convertOrder(order: OvokoOrder, defaultCurrency: string): IncomingOrder {
  return {
    externalId: order.order_id,
    externalBuyerId: null,
    currency: order.item_list[0]?.sell_price.seller.currency || defaultCurrency,
    pricesIncludeVat: true,
    customer: {
      name: order.company_title || order.client_name,
      isBusiness: order.company_title !== "",
      taxId: order.company_vat_code,
      email: order.client_email,
      phone: order.client_phone,
      country: order.client_address_country,
      address: {
        street: order.client_address_street,
        postcode: order.client_address_zip_code,
        city: order.client_address_city,
      },
    },
    lines: order.item_list.map((item) => ({
      sku: getUnitSku(item.external_id),
      title: item.name,
      qty: 1,
      unitPriceCents: item.sell_price.seller.amount,
    })),
    shippingCents: order.shipping_price?.seller.amount ?? 0,
    discountCents: 0,
  };
}

export async function pullOrders(
  client: OvokoClient,
  connection: ChannelConnection,
  cursor: string | null,
): Promise<OrderPage> {
  const { connectedAt } = connection;
  const { readUntilMs, reportedKeys } = cursorSchema
    .catch({ readUntilMs: connectedAt.getTime(), reportedKeys: [] })
    .parse(parseJson(cursor ?? ""));
  const now = new Date();
  const windowStart = max([connectedAt, addDays(readUntilMs, -LOOKBACK_DAYS)]);
  const windowEnd = min([now, addDays(windowStart, MAX_WINDOW_DAYS)]);
  const path = `/v2/get/orders/${getCalendarDate(windowStart, TIME_ZONE)}/${getCalendarDate(windowEnd, TIME_ZONE)}`;

  const orders = (await client.fetchRows({ path }, orderSchema)).filter(
    (order) => order.order_date >= connectedAt && order.item_list.some((item) => item.external_id),
  );
  const [cancelledOrders, openOrders] = partition(orders, isCancelled);
  const events = {
    orders: openOrders.map((order) => convertOrder(order, getCurrency(connection))),
    cancellations: cancelledOrders.map((order) => ({
      externalId: order.order_id,
      skus: order.item_list.map((item) => getUnitSku(item.external_id)),
    })),
  };
  const nextCursor: Cursor = {
    // Rounded, so that the cursor of an idle channel changes only once an hour.
    readUntilMs: startOfHour(windowEnd).getTime(),
    reportedKeys: listEventKeys(events),
  };
  return {
    ...omitReportedEvents(events, reportedKeys),
    cursor: JSON.stringify(nextCursor),
    hasMore: windowEnd < now,
  };
}
