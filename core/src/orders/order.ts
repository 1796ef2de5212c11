import { compact, sumBy, uniq } from "es-toolkit";
import { z } from "zod";

import { type CompanyRecord, defineCollection } from "../common/collection";
import {
  amountCentsSchema,
  createTextSchema,
  documentIdSchema,
  MAX_AMOUNT_CENTS,
  vatRateBpsSchema,
  withErrorCode,
} from "../common/validation";
import type { CustomerFields } from "../customers/customer";
import { TAX_TREATMENTS } from "../invoices/taxTreatment";
import { getLineAmount } from "../invoices/totals";

export const ORDER_STATES = ["draft", "confirmed", "shipped", "cancelled"] as const;
export type OrderState = (typeof ORDER_STATES)[number];

/** Values of `Order.channel` for sales that staff take themselves. */
export const MANUAL_CHANNELS = ["counter", "phone", "email"] as const;

/** `Order.channel` of an order placed with an e-commerce API key. */
export const API_CHANNEL = "api";

export const ORDER_FLAGS = [
  "unknown-sku",
  "insufficient-stock",
  "cancellation-requested",
  "reservation-expired",
] as const;
type OrderFlag = (typeof ORDER_FLAGS)[number];

export const MAX_ORDER_LINES = 100;

export const orderLineSchema = z.object({
  /** Null for a free-text line, which moves no stock. */
  partId: documentIdSchema.nullable(),
  title: createTextSchema(200).min(1),
  qty: z.int().min(1).max(10_000),
  unitPriceCents: amountCentsSchema,
  vatRateBps: vatRateBpsSchema,
  treatment: z.enum(TAX_TREATMENTS),
});
export type OrderLine = z.infer<typeof orderLineSchema>;

/** The fields that a person edits while the order is a draft; `Order.version` guards them. */
export const orderFieldsSchema = z
  .object({
    /** Null for a walk-in sale. */
    customerId: documentIdSchema.nullable(),
    /** One of `MANUAL_CHANNELS`, `API_CHANNEL`, or the id of a Channel. */
    channel: documentIdSchema,
    lines: z
      .array(orderLineSchema)
      .min(1, withErrorCode("order-lines-required"))
      .max(MAX_ORDER_LINES),
    discountCents: amountCentsSchema,
    shippingCents: amountCentsSchema,
    pricesIncludeVat: z.boolean(),
  })
  .refine((order) => order.discountCents <= sumBy(order.lines, getLineAmount), {
    ...withErrorCode("discount-too-large"),
    path: ["discountCents"],
  })
  .refine((order) => sumBy(order.lines, getLineAmount) <= MAX_AMOUNT_CENTS, {
    ...withErrorCode("order-total-too-large"),
    path: ["lines"],
  });
export type OrderFields = z.infer<typeof orderFieldsSchema>;

/** Both fields may be empty, for example when the buyer collects. */
export const shipmentSchema = z.object({
  carrier: createTextSchema(60),
  trackingNumber: createTextSchema(80),
});
export type Shipment = z.infer<typeof shipmentSchema>;

export interface Order extends CompanyRecord, OrderFields, Shipment {
  /** The customer's name when the order was last saved. Empty for a walk-in sale. */
  customerName: string;
  /** The distinct part ids of `lines`, for `array-contains` queries. */
  partIds: string[];
  /** The order's id at its channel. Null for an order that staff entered. */
  externalId: string | null;
  externalBuyerId: string | null;
  /** The API key that placed the order. Only that key may read or cancel it. */
  apiKeyId: string | null;
  /** Delivery details as the channel sent them; they can differ from the matched customer's. */
  recipient: Pick<CustomerFields, "name" | "phone" | "country" | "address"> | null;
  state: OrderState;
  /** Why an incoming order needs a person's attention. */
  flag: OrderFlag | null;
  /** The stock numbers that caused an `unknown-sku` or `insufficient-stock` flag. */
  flaggedSkus: string[];
  /** Issuing sets it. A full credit without restocking clears it, so the order can be invoiced again. */
  invoiceId: string | null;
  /** A user id, or `SYSTEM_ACTOR_ID` for an incoming order. */
  createdBy: string;
  createdAt: Date;
  confirmedAt: Date | null;
  /** The payment deadline of a store order. Cleared when it sets the `reservation-expired` flag. */
  reservedUntil?: Date | null;
  shippedAt: Date | null;
  cancelledAt: Date | null;
  updatedAt: Date;
  version: number;
}

export function getOrderPartIds(lines: Pick<OrderLine, "partId">[]): string[] {
  return uniq(compact(lines.map((line) => line.partId)));
}

/** A malformed line becomes free text with a `qty` of 0, which displays but cannot be confirmed. */
function sanitizeLine(line: unknown): OrderLine {
  const result = orderLineSchema.safeParse(line);
  if (result.success) return result.data;
  const title = orderLineSchema.pick({ title: true }).safeParse(line).data?.title ?? "";
  return { partId: null, title, qty: 0, unitPriceCents: 0, vatRateBps: 0, treatment: "standard" };
}

/** Security rules cannot iterate over a list, so `lines` and `partIds` are unchecked until Confirm. */
function sanitizeOrder(order: Order): Order {
  if (order.confirmedAt !== null) return order;
  const lines = order.lines.map(sanitizeLine);
  return { ...order, lines, partIds: getOrderPartIds(lines) };
}

export const ORDERS = defineCollection<Order>("orders", sanitizeOrder);

/** Returns the short reference that people quote for an order. */
export function getOrderReference(order: Pick<Order, "id" | "externalId">): string {
  return order.externalId ?? order.id.slice(0, 6).toUpperCase();
}

type OrderIdentity = Pick<Order, "id" | "companyId" | "customerName" | "createdBy" | "createdAt">;

export function buildDraftOrder(fields: OrderFields, identity: OrderIdentity): Order {
  return {
    ...fields,
    ...identity,
    partIds: getOrderPartIds(fields.lines),
    externalId: null,
    externalBuyerId: null,
    apiKeyId: null,
    recipient: null,
    state: "draft",
    flag: null,
    flaggedSkus: [],
    invoiceId: null,
    carrier: "",
    trackingNumber: "",
    confirmedAt: null,
    shippedAt: null,
    cancelledAt: null,
    updatedAt: identity.createdAt,
    version: 1,
  };
}
