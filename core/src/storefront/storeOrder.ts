import { z } from "zod";

import { type CompanyRecord, defineCollection } from "../common/collection";
import { addressSchema, emailSchema } from "../common/validation";
import { customerFieldsSchema } from "../customers/customer";
import type { Order } from "../orders/order";

export const MAX_ORDER_QUANTITY = 10;
export const LINK_LIFETIME_MINUTES = 60;
export const RESERVATION_DAYS = 14;

const buyerSchema = z.object({
  name: customerFieldsSchema.shape.name,
  email: emailSchema,
  phone: customerFieldsSchema.shape.phone.default(""),
  quantity: z.coerce.number().int().min(1).max(MAX_ORDER_QUANTITY),
});

export const orderFormSchema = z.discriminatedUnion("delivery", [
  buyerSchema.extend({ delivery: z.literal("collection") }),
  buyerSchema.extend({
    delivery: z.literal("shipping"),
    street: addressSchema.shape.street.min(1),
    postcode: addressSchema.shape.postcode.min(1),
    city: addressSchema.shape.city.min(1),
    country: customerFieldsSchema.shape.country,
  }),
]);
export type OrderForm = z.infer<typeof orderFormSchema>;

/** An order that waits for its mailed link. It reserves nothing. Its id is a hash of the link's token. */
export interface OrderRequest extends CompanyRecord {
  form: OrderForm;
  sku: string;
  title: string;
  unitPriceCents: number;
  shippingCents: number;
  expiresAt: Date;
}

export const ORDER_REQUESTS = defineCollection<OrderRequest>("storeOrderRequests");

/** The order's `externalId`, which the buyer quotes in a bank transfer. */
export function getRequestReference(request: OrderRequest): string {
  return `W${request.id.slice(0, 10).toUpperCase()}`;
}

export function getRequestTotalCents(request: OrderRequest): number {
  return request.form.quantity * request.unitPriceCents + request.shippingCents;
}

/** Returns when a store order is flagged unless it is shipped or invoiced, or else null. */
export function getReservationDeadline(order: Order): Date | null {
  const isWaiting = order.state === "confirmed" && order.invoiceId === null;
  return isWaiting ? (order.reservedUntil ?? null) : null;
}

/** Maps the aliases of one mailbox ("a.b+1@…", "ab+2@…") to one key, so that they share its limits. */
export function getMailboxKey(email: string): string {
  const [localPart = "", domain] = email.split("@");
  return `${localPart.replace(/\+.*|\./g, "")}@${domain}`;
}
