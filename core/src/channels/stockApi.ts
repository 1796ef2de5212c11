import { z } from "zod";

import { formatFixedPoint, parseFixedPoint } from "../common/decimal";
import { createTextSchema } from "../common/validation";
import { getPartId, partFieldsSchema, quantitySchema, skuSchema } from "../stock/part";
import { PART_TYPES } from "../stock/partTypes";
import { vehicleFieldsSchema } from "../vehicles/vehicle";

const MAX_ITEM_COUNT = 1000;

export const decimalAmountSchema = z
  .string()
  .describe('An amount as a decimal string, such as "89.50".');

/** Parses a decimal string into cents. */
export const amountInputSchema = decimalAmountSchema
  .regex(/^\d{1,7}(\.\d{1,2})?$/, 'Expected a decimal string such as "89.50"')
  .transform((text) => parseFixedPoint(text, 2) as number);

export function formatDecimalAmount(cents: number): string {
  return formatFixedPoint(cents, 2);
}

export const apiErrorSchema = z.object({
  code: z.string(),
  message: z.string(),
  field: z.string().optional().describe("Path of the invalid field, such as `items.3.price`."),
});

const descriptiveFieldsSchema = partFieldsSchema
  .pick({
    title: true,
    condition: true,
    oeRef: true,
    iamRefs: true,
    side: true,
    grade: true,
    brand: true,
    weightGrams: true,
  })
  .extend({ partType: z.enum(PART_TYPES.map((partType): string => partType.id)).nullable() });

const WRITABLE_KEY_ONLY = "Only for a key that allows changes.";

export const stockItemSchema = z.object({
  sku: skuSchema,
  ...descriptiveFieldsSchema.shape,
  available: quantitySchema.describe("The quantity minus the reserved units."),
  price: decimalAmountSchema,
  currency: z.string(),
  priceIncludesVat: z.boolean(),
  photos: z.array(z.url()),
  vehicle: vehicleFieldsSchema
    .pick({ make: true, model: true, year: true, fuel: true, engineCode: true })
    .nullable(),
  updatedAt: z.iso.datetime(),
  quantity: quantitySchema.optional().describe(WRITABLE_KEY_ONLY),
  listed: z.boolean().optional().describe(WRITABLE_KEY_ONLY),
  archived: z.boolean().optional().describe(WRITABLE_KEY_ONLY),
});
export type StockItem = z.infer<typeof stockItemSchema>;

const removedItemSchema = z.object({
  sku: skuSchema,
  removed: z.literal(true),
  available: z.literal(0),
  updatedAt: z.iso.datetime(),
});

export const stockQuerySchema = z
  .object({
    limit: z.coerce.number().int().min(1).max(MAX_ITEM_COUNT).default(100),
    cursor: z.string().max(1000).optional().describe("`nextCursor` of the previous page."),
    changedSince: z.iso
      .datetime({ offset: true })
      .regex(/^[0-8]/, "Expected a year before 9000")
      .optional()
      .describe("Returns only the parts changed or removed since this time."),
    reference: createTextSchema(60)
      .min(1)
      .optional()
      .describe("An OE or IAM reference. Case, spaces and punctuation are ignored."),
  })
  .refine(({ changedSince, reference }) => !(changedSince && reference), {
    path: ["reference"],
    error: "Cannot be combined with changedSince",
  });
export type StockQuery = z.infer<typeof stockQuerySchema>;

export const stockPageSchema = z.object({
  items: z.array(z.union([stockItemSchema, removedItemSchema])),
  nextCursor: z.string().nullable().describe("Null on the last page."),
  nextChangedSince: z.iso
    .datetime()
    .describe("Take it from the first page, and pass it as `changedSince` in the next sync."),
});
export type StockPage = z.infer<typeof stockPageSchema>;

const stockChangeSchema = z.strictObject({
  sku: skuSchema,
  ...descriptiveFieldsSchema.partial().shape,
  location: partFieldsSchema.shape.location.optional().describe("The bin. It is never returned."),
  price: amountInputSchema.optional(),
  listed: z.boolean().optional().describe("False keeps the part off every sales channel."),
  quantity: quantitySchema.optional().describe("The new quantity, including reserved units."),
  expectedQuantity: quantitySchema
    .optional()
    .describe("Fails the item unless the stored quantity equals this."),
});
export type StockChange = z.infer<typeof stockChangeSchema>;

export const stockBatchSchema = z
  .strictObject({ items: z.array(stockChangeSchema).min(1).max(MAX_ITEM_COUNT) })
  .superRefine(({ items }, context) => {
    const seenPartIds = new Set<string>();
    for (const [index, { sku }] of items.entries()) {
      if (seenPartIds.has(getPartId(sku))) {
        context.addIssue({
          code: "custom",
          path: ["items", index, "sku"],
          message: "Duplicate sku",
        });
      }
      seenPartIds.add(getPartId(sku));
    }
  });

const stockResultSchema = z.object({
  sku: skuSchema,
  status: z.enum(["created", "updated", "unchanged", "failed"]),
  error: apiErrorSchema.optional(),
});
export type StockResult = z.infer<typeof stockResultSchema>;

export const stockResultsSchema = z.object({ results: z.array(stockResultSchema) });
