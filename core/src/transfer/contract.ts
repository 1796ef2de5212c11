import { z } from "zod";

import { EXPORT_ENTITIES, exportRangeSchema } from "./export/exportRequest";
import { IMPORT_BATCH_SIZE, type ImportResult, importSettingsSchema } from "./import/importBatch";
import { type ImportRow, ROW_SCHEMAS } from "./import/importRow";
import type { Contract } from "../common/operation";
import { createTextSchema } from "../common/validation";

function createRowsSchema<Values>(
  valuesSchema: z.ZodType<Values, Values>,
): z.ZodType<ImportRow<Values>[], ImportRow<Values>[]> {
  const rowSchema = z.object({ rowNumber: z.int().min(1).max(9_999_999), values: valuesSchema });
  return z.array(rowSchema).min(1).max(IMPORT_BATCH_SIZE);
}

/** `fileKey` derives from the file's content. With a row number it identifies a row that has no key. */
const batchSchema = importSettingsSchema.extend({ fileKey: z.string().regex(/^[0-9A-F]{8}$/) });

/** The last document of a page: its id and, if the export has a date range, its date field. */
const exportCursorSchema = z.object({
  id: createTextSchema(400).regex(/^(?!__|\.\.?$)[^/]+$/),
  date: z
    .union([
      createTextSchema(10),
      z.tuple([z.int().min(0).max(1e11), z.int().min(0).max(999_999_999)]),
    ])
    .nullable(),
});
export type ExportCursor = z.infer<typeof exportCursorSchema>;

export interface ExportPage {
  /** The first page starts with the header row. */
  csv: string;
  rowCount: number;
  nextCursor: ExportCursor | null;
}

export const transferContract = {
  exportPage: {
    access: "transfer.manage",
    input: exportRangeSchema.extend({
      entity: z.enum(EXPORT_ENTITIES),
      cursor: exportCursorSchema.nullable(),
    }),
    output: z.custom<ExportPage>(),
  },
  importRows: {
    access: "transfer.manage",
    input: z.discriminatedUnion("entity", [
      batchSchema.extend({ entity: z.literal("parts"), rows: createRowsSchema(ROW_SCHEMAS.parts) }),
      batchSchema.extend({
        entity: z.literal("vehicles"),
        rows: createRowsSchema(ROW_SCHEMAS.vehicles),
      }),
      batchSchema.extend({
        entity: z.literal("customers"),
        rows: createRowsSchema(ROW_SCHEMAS.customers),
      }),
    ]),
    output: z.custom<ImportResult>(),
  },
} satisfies Contract;

export type ExportPageRequest = z.infer<typeof transferContract.exportPage.input>;
export type ImportBatch = z.infer<typeof transferContract.importRows.input>;
