import { z } from "zod";

import { amountInputSchema, decimalAmountSchema } from "./stockApi";
import { createTextSchema } from "../common/validation";
import { customerFieldsSchema } from "../customers/customer";
import { MAX_ORDER_LINES, ORDER_FLAGS, ORDER_STATES, orderLineSchema } from "../orders/order";
import { skuSchema } from "../stock/part";

const lineSchema = z.object({ sku: skuSchema, qty: orderLineSchema.shape.qty });

export const orderRequestSchema = z.object({
  externalId: createTextSchema(100)
    .min(1)
    .describe("Your id of the order. Repeating it returns the order that was stored first."),
  customer: customerFieldsSchema
    .pick({ phone: true, isBusiness: true, taxId: true, country: true, address: true })
    .partial()
    .extend(customerFieldsSchema.pick({ name: true, email: true }).shape),
  lines: z.array(lineSchema).min(1).max(MAX_ORDER_LINES),
  shipping: amountInputSchema.optional(),
});
export type OrderRequest = z.infer<typeof orderRequestSchema>;

export const orderResponseSchema = z.object({
  id: z.string(),
  externalId: z.string(),
  state: z.enum(ORDER_STATES).describe("`draft` means that nothing is reserved; see `flag`."),
  flag: z.enum(ORDER_FLAGS).nullable(),
  lines: z.array(
    lineSchema.extend({
      sku: skuSchema.nullable().describe("Null for a free-text line that the seller added."),
      title: z.string(),
      unitPrice: decimalAmountSchema,
    }),
  ),
  shipping: decimalAmountSchema,
  net: decimalAmountSchema,
  vat: decimalAmountSchema,
  total: decimalAmountSchema,
  currency: z.string(),
  pricesIncludeVat: z.boolean().describe("Applies to `unitPrice` and `shipping`."),
  carrier: z.string(),
  trackingNumber: z.string(),
  createdAt: z.iso.datetime(),
});
export type OrderResponse = z.infer<typeof orderResponseSchema>;
