import { z } from "zod";

import { calendarDateSchema, withErrorCode } from "../../common/validation";

/** One CSV file per entity, in the groups of the app's navigation. */
export const EXPORT_GROUPS = {
  yard: [
    "parts",
    "stockMoves",
    "vehicles",
    "vehicleHolders",
    "certificates",
    "wasteEntries",
    "wasteRegister",
    "shredderFigures",
  ],
  sales: ["customers", "orders", "orderLines", "invoices", "invoiceLines"],
  company: [
    "company",
    "members",
    "invoicingSettings",
    "channels",
    "storefront",
    "syncJobs",
    "orderSyncJobs",
    "apiKeys",
  ],
} as const;

export const EXPORT_ENTITIES = Object.values(EXPORT_GROUPS).flat();
export type ExportEntity = (typeof EXPORT_ENTITIES)[number];

const rangeEndSchema = calendarDateSchema
  .regex(/^(19|20)/, withErrorCode("invalid-date"))
  .nullable();

/** Both ends are inclusive calendar dates in the company's time zone. Null leaves an end open. */
export const exportRangeSchema = z.object({
  fromDate: rangeEndSchema,
  toDate: rangeEndSchema,
});

export const exportRequestSchema = exportRangeSchema
  .extend({
    entities: z.array(z.enum(EXPORT_ENTITIES)).min(1, withErrorCode("export-entity-required")),
  })
  .refine(({ fromDate, toDate }) => !fromDate || !toDate || fromDate <= toDate, {
    ...withErrorCode("export-range-reversed"),
    path: ["toDate"],
  });
export type ExportRequest = z.infer<typeof exportRequestSchema>;
