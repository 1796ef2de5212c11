import type { ChannelConnection, OrderPage, Shipment } from "@bielora/core/channels/connector";
import type { LocalizedText } from "@bielora/core/channels/provider";
import { getCompanyLanguage } from "@bielora/core/company/company";
import type { IncomingOrder } from "@bielora/core/orders/incomingOrder";
import { escape, unescape } from "es-toolkit";
import { z } from "zod";

import { PAGE_SIZE } from "./api";
import { pullModifiedOrders } from "../common/modifiedOrders";
import { getUnitPriceCents, reconcileAmounts } from "../common/orderAmounts";
import { centsSchema, idSchema, textSchema } from "../common/schemas";
import { joinNonEmpty } from "../common/text";
import type { ApiClient } from "../http/client";

const CANCELLED_STATUSES = ["cancelled", "refunded"];
/** Any other status counts as a sale, because shipping plugins add their own. */
const UNSOLD_STATUSES = [
  ...CANCELLED_STATUSES,
  "pending",
  "failed",
  "checkout-draft",
  "auto-draft",
];

const TRACKING_LABEL: LocalizedText = {
  en: "Tracking number",
  pt: "Número de seguimento",
  es: "Número de seguimiento",
  fr: "Numéro de suivi",
  de: "Sendungsnummer",
  it: "Numero di tracciamento",
};

const contactSchema = z.object({
  first_name: textSchema,
  last_name: textSchema,
  company: textSchema,
  address_1: textSchema,
  address_2: textSchema,
  postcode: textSchema,
  city: textSchema,
  country: textSchema,
  email: textSchema,
  phone: textSchema,
});

const orderSchema = z.object({
  id: idSchema,
  status: z.string(),
  date_created_gmt: textSchema,
  currency: z.string(),
  /** 0 for a guest. */
  customer_id: z.number().catch(0),
  total: centsSchema,
  shipping_total: centsSchema,
  shipping_tax: centsSchema,
  billing: contactSchema,
  shipping: contactSchema.prefault({}),
  line_items: z.array(
    z.object({
      sku: textSchema,
      name: textSchema,
      quantity: z.number(),
      subtotal: centsSchema,
      subtotal_tax: centsSchema,
    }),
  ),
});
type ShopOrder = z.infer<typeof orderSchema>;

function convertContact(contact: z.infer<typeof contactSchema>): IncomingOrder["customer"] {
  return {
    name: contact.company || joinNonEmpty([contact.first_name, contact.last_name], " "),
    isBusiness: contact.company !== "",
    email: contact.email,
    phone: contact.phone,
    country: contact.country,
    address: {
      street: joinNonEmpty([contact.address_1, contact.address_2], ", "),
      postcode: contact.postcode,
      city: contact.city,
    },
  };
}

function convertOrder({ billing, shipping, ...order }: ShopOrder): IncomingOrder {
  const lines = order.line_items
    .filter((item) => item.quantity > 0)
    .map((item) => ({
      sku: unescape(item.sku),
      title: unescape(item.name),
      qty: item.quantity,
      unitPriceCents: getUnitPriceCents(item.subtotal + item.subtotal_tax, item.quantity),
    }));
  return {
    externalId: order.id,
    externalBuyerId: order.customer_id === 0 ? null : String(order.customer_id),
    currency: order.currency,
    customer: convertContact(billing),
    ...(shipping.address_1 && {
      recipient: convertContact({ ...shipping, phone: shipping.phone || billing.phone }),
    }),
    ...reconcileAmounts(lines, order.shipping_total + order.shipping_tax, order.total),
  };
}

/**
 * Formats the inclusive lower bound `date` for the API's exclusive, whole-second filters. It has no
 * "Z" suffix, with which WordPress would convert it to the shop's time zone.
 */
function formatLowerBound(date: Date): string {
  return new Date(date.getTime() - 1000).toISOString().slice(0, 19);
}

export function pullOrders(
  client: ApiClient,
  connection: ChannelConnection,
  cursor: string | null,
): Promise<OrderPage> {
  return pullModifiedOrders(connection, cursor, async (modifiedSince, pageIndex) => {
    const query = {
      after: formatLowerBound(connection.connectedAt),
      modified_after: formatLowerBound(modifiedSince),
      dates_are_gmt: true,
      orderby: "id",
      order: "asc",
      page: pageIndex + 1,
      per_page: PAGE_SIZE,
    };
    const orders = await client.fetchJson({ path: "/orders", query }, z.array(orderSchema));
    const isNewSale = (order: ShopOrder): boolean =>
      order.date_created_gmt > query.after &&
      !UNSOLD_STATUSES.includes(order.status) &&
      order.line_items.some(({ sku }) => sku);
    return {
      orders: orders.filter(isNewSale).map(convertOrder),
      cancellations: orders
        .filter(({ status }) => CANCELLED_STATUSES.includes(status))
        .map(({ id, line_items }) => ({
          externalId: id,
          skus: line_items.map(({ sku }) => unescape(sku)),
        })),
      hasMore: orders.length === PAGE_SIZE,
    };
  });
}

/** WooCommerce has no tracking field, so the number reaches the buyer as an order note. */
export async function sendShipment(
  client: ApiClient,
  connection: ChannelConnection,
  { externalOrderId, carrier, trackingNumber }: Shipment,
): Promise<void> {
  const orderPath = `/orders/${encodeURIComponent(externalOrderId)}`;
  if (trackingNumber) {
    const path = `${orderPath}/notes`;
    const label = TRACKING_LABEL[getCompanyLanguage(connection.company)];
    const note = escape(`${label}: ${joinNonEmpty([carrier, trackingNumber], " ")}`);
    const notes = await client.fetchJson({ path }, z.array(z.object({ note: textSchema })));
    if (!notes.some((existing) => existing.note.includes(escape(trackingNumber)))) {
      await client.send({ method: "POST", path, json: { note, customer_note: true } });
    }
  }
  await client.fetchJson(
    { method: "PUT", path: orderPath, json: { status: "completed" } },
    orderSchema.pick({ id: true }),
  );
}
