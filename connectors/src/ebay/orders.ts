import type { ChannelConnection, OrderPage, Shipment } from "@bielora/core/channels/connector";
import type { IncomingOrder } from "@bielora/core/orders/incomingOrder";
import { partition } from "es-toolkit";
import { z } from "zod";

import { pullModifiedOrders } from "../common/modifiedOrders";
import { getUnitPriceCents, reconcileAmounts } from "../common/orderAmounts";
import { centsSchema, textSchema } from "../common/schemas";
import { joinNonEmpty, splitWords } from "../common/text";
import type { ApiClient } from "../http/client";

const ORDERS_PATH = "/fulfillment/v1/order";
const PAGE_SIZE = 100;
const CARRIER_CODES = [
  "Chronopost",
  "DHL",
  "DPD",
  "FedEx",
  "GLS",
  "Hermes",
  "MRW",
  "Nacex",
  "Seur",
  "TNT",
  "UPS",
];

const amountSchema = z.object({ value: centsSchema, currency: z.string() });

const contactSchema = z.object({
  fullName: textSchema,
  companyName: textSchema,
  email: textSchema,
  primaryPhone: z.object({ phoneNumber: textSchema }).prefault({}),
  contactAddress: z
    .object({
      addressLine1: textSchema,
      addressLine2: textSchema,
      postalCode: textSchema,
      city: textSchema,
      countryCode: textSchema,
    })
    .prefault({}),
});

const orderSchema = z.object({
  orderId: z.string(),
  creationDate: z.coerce.date(),
  orderPaymentStatus: textSchema,
  cancelStatus: z.object({ cancelState: textSchema }).prefault({}),
  buyer: z.object({
    username: textSchema,
    taxIdentifier: z.object({ taxpayerId: textSchema }).prefault({}),
    buyerRegistrationAddress: contactSchema.prefault({}),
  }),
  fulfillmentStartInstructions: z
    .array(z.object({ shippingStep: z.object({ shipTo: contactSchema.optional() }).optional() }))
    .default([]),
  lineItems: z.array(
    z.object({
      lineItemId: z.string(),
      lineItemFulfillmentStatus: textSchema,
      sku: textSchema,
      title: textSchema,
      quantity: z.int().min(1),
      lineItemCost: amountSchema,
    }),
  ),
  pricingSummary: z.object({
    deliveryCost: amountSchema.optional(),
    deliveryDiscount: amountSchema.optional(),
    total: amountSchema,
  }),
});
type EbayOrder = z.infer<typeof orderSchema>;

const orderPageSchema = z.object({ orders: z.array(orderSchema).default([]), next: textSchema });

function isCancelled({ cancelStatus, orderPaymentStatus }: EbayOrder): boolean {
  return cancelStatus.cancelState === "CANCELED" || orderPaymentStatus === "FULLY_REFUNDED";
}

function convertBuyer({
  buyer,
  fulfillmentStartInstructions,
}: EbayOrder): IncomingOrder["customer"] {
  const registration = buyer.buyerRegistrationAddress;
  const contact = fulfillmentStartInstructions[0]?.shippingStep?.shipTo ?? registration;
  const { addressLine1, addressLine2, postalCode, city, countryCode } = contact.contactAddress;
  return {
    name: contact.companyName || contact.fullName || buyer.username,
    isBusiness: contact.companyName !== "",
    taxId: buyer.taxIdentifier.taxpayerId,
    email: contact.email || registration.email,
    phone: contact.primaryPhone.phoneNumber,
    country: countryCode,
    address: {
      street: joinNonEmpty([addressLine1, addressLine2], ", "),
      postcode: postalCode,
      city,
    },
  };
}

function convertOrder(order: EbayOrder): IncomingOrder {
  const { deliveryCost, deliveryDiscount, total } = order.pricingSummary;
  const shippingCents = (deliveryCost?.value ?? 0) - Math.abs(deliveryDiscount?.value ?? 0);
  const lines = order.lineItems.map(({ sku, title, quantity, lineItemCost }) => ({
    sku,
    title,
    qty: quantity,
    unitPriceCents: getUnitPriceCents(lineItemCost.value, quantity),
  }));
  return {
    externalId: order.orderId,
    externalBuyerId: order.buyer.username || null,
    currency: total.currency,
    customer: convertBuyer(order),
    ...reconcileAmounts(lines, shippingCents, total.value),
  };
}

export function pullOrders(
  client: ApiClient,
  connection: ChannelConnection,
  cursor: string | null,
): Promise<OrderPage> {
  return pullModifiedOrders(connection, cursor, async (modifiedSince, pageIndex) => {
    const query = {
      filter: `lastmodifieddate:[${modifiedSince.toISOString()}..]`,
      limit: PAGE_SIZE,
      offset: pageIndex * PAGE_SIZE,
    };
    const { orders, next } = await client.fetchJson({ path: ORDERS_PATH, query }, orderPageSchema);
    const relevantOrders = orders.filter(
      (order) =>
        order.creationDate >= connection.connectedAt && order.lineItems.some(({ sku }) => sku),
    );
    const [cancelledOrders, openOrders] = partition(relevantOrders, isCancelled);
    return {
      orders: openOrders.map(convertOrder),
      cancellations: cancelledOrders.map(({ orderId, lineItems }) => ({
        externalId: orderId,
        skus: lineItems.map(({ sku }) => sku),
      })),
      hasMore: next !== "",
    };
  });
}

function getCarrierCode(carrier: string): string {
  const words = splitWords(carrier);
  return CARRIER_CODES.find((code) => words.includes(code.toLowerCase())) ?? "Other";
}

export async function sendShipment(client: ApiClient, shipment: Shipment): Promise<void> {
  const orderPath = `${ORDERS_PATH}/${encodeURIComponent(shipment.externalOrderId)}`;
  const order = await client.fetchJson({ path: orderPath }, orderSchema);
  const lineItems = order.lineItems
    .filter((lineItem) => lineItem.lineItemFulfillmentStatus !== "FULFILLED")
    .map(({ lineItemId, quantity }) => ({ lineItemId, quantity }));
  if (lineItems.length === 0) return;

  // eBay accepts only letters and digits, and only together with a carrier.
  const trackingNumber = shipment.trackingNumber.replace(/[^A-Za-z0-9]/g, "");
  const tracking = { trackingNumber, shippingCarrierCode: getCarrierCode(shipment.carrier) };
  await client.send({
    method: "POST",
    path: `${orderPath}/shipping_fulfillment`,
    json: { lineItems, ...(trackingNumber && tracking) },
  });
}
