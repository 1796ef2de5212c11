import { z } from "zod";

import { type CompanyRecord, defineCollection } from "../common/collection";
import {
  amountCentsSchema,
  createTextSchema,
  documentIdSchema,
  vatRateBpsSchema,
} from "../common/validation";
import { TAX_TREATMENTS } from "../invoices/taxTreatment";

export const ORDER_STATES = ["draft", "confirmed", "shipped", "cancelled"] as const;
export type OrderState = (typeof ORDER_STATES)[number];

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

export const orderFieldsSchema = z.object({
  /** Null for a walk-in sale. */
  customerId: documentIdSchema.nullable(),
  /** A manual source (`counter`, `phone`, `email`), `api`, or the id of a Channel. */
  channel: documentIdSchema,
  lines: z.array(orderLineSchema).min(1).max(100),
  discountCents: amountCentsSchema,
  shippingCents: amountCentsSchema,
  pricesIncludeVat: z.boolean(),
});
export type OrderFields = z.infer<typeof orderFieldsSchema>;

export interface Order extends CompanyRecord, OrderFields {
  externalId: string | null;
  state: OrderState;
  createdAt: Date;
  updatedAt: Date;
  version: number;
}

export const ORDERS = defineCollection<Order>("orders");
