import { readFile, stat } from "node:fs/promises";
import { parseArgs } from "node:util";

import { formatFixedPoint } from "@bielora/core/common/decimal";
import { DomainError, type ErrorDetails } from "@bielora/core/common/errors";
import { COMPANY_COUNTRIES } from "@bielora/core/company/countries";
import { DEFAULT_PART_FIELDS } from "@bielora/core/stock/part";
import { checkFile } from "@bielora/core/transfer/import/checkFile";
import { type ImportField, listRecordFields } from "@bielora/core/transfer/import/importFields";
import {
  DEFAULT_IMPORT_QUANTITY,
  IMPORT_ENTITIES,
  type ImportEntity,
  type RowError,
  type RowValues,
} from "@bielora/core/transfer/import/importRow";
import { assertByteCount } from "@bielora/core/transfer/import/table";
import { z } from "zod";

import { runMain } from "./runMain";
import { CATALOGS } from "../frontend/src/i18n/catalogs";

const USAGE =
  "Usage: npm run -s import:check -- parts|vehicles|customers FILE [--decimal-separator ,|.] [--date-order dayFirst|monthFirst] [--currency EUR] [--country DE]";

const argumentsSchema = z.object({
  positionals: z.tuple([z.enum(IMPORT_ENTITIES), z.string()]),
  values: z.object({
    "decimal-separator": z.enum([",", "."]).optional(),
    "date-order": z.enum(["dayFirst", "monthFirst"]).optional(),
    currency: z.string().length(3).toUpperCase().optional(),
    country: z.enum(COMPANY_COUNTRIES).optional(),
  }),
});

const ERROR_MESSAGES: Record<string, string> = Object.assign(
  {},
  ...Object.values<object>(CATALOGS.en).map((area) => ("errors" in area ? area.errors : {})),
);

function formatValue({ kind }: ImportField, value: unknown): unknown {
  if (value === undefined) return kind === "text" || kind === "code" ? "" : null;
  if (typeof value !== "number") return value;
  if (kind === "money") return formatFixedPoint(value, 2);
  return kind === "kilograms" ? formatFixedPoint(value, 3) : value;
}

/** Names the values by the export's headers, and fills in the defaults of a new part. */
function formatRow(entity: ImportEntity, values: RowValues): object {
  const defaults = { ...DEFAULT_PART_FIELDS, quantity: DEFAULT_IMPORT_QUANTITY, status: "active" };
  const allValues: Record<string, unknown> = { ...defaults, ...values };
  return Object.fromEntries(
    listRecordFields(entity).map((field) => [
      field.headers[0],
      formatValue(field, allValues[field.name]),
    ]),
  );
}

function formatError({ rowNumber, cell, code, params }: ErrorDetails & Partial<RowError>): object {
  const message = ERROR_MESSAGES[code]?.replace(/{{(\w+)[^}]*}}/g, (_match, name: string) =>
    String(params[name]),
  );
  return { row: rowNumber, column: cell?.column, value: cell?.text, code, message };
}

async function buildReport({
  positionals: [entity, filePath],
  values: options,
}: z.infer<typeof argumentsSchema>): Promise<{ rows: object[]; errors: object[] }> {
  try {
    assertByteCount((await stat(filePath)).size);
    const file = { name: filePath, bytes: new Uint8Array(await readFile(filePath)) };
    const { rows, errors, ignoredColumns } = await checkFile(entity, file, {
      decimalSeparator: options["decimal-separator"],
      dateOrder: options["date-order"],
      currency: options.currency,
      country: options.country,
    });
    if (ignoredColumns.length > 0) console.error(`Ignored columns: ${ignoredColumns.join(", ")}`);
    return {
      rows: rows.map((row) => formatRow(entity, row.values)),
      errors: errors.map(formatError),
    };
  } catch (error) {
    if (!(error instanceof DomainError)) throw error;
    return { rows: [], errors: [formatError(error)] };
  }
}

runMain(async () => {
  const textOption = { type: "string" } as const;
  const parsedArguments = argumentsSchema.safeParse(
    parseArgs({
      allowPositionals: true,
      options: {
        "decimal-separator": textOption,
        "date-order": textOption,
        currency: textOption,
        country: textOption,
      },
    }),
  );
  if (!parsedArguments.success) throw new Error(USAGE);
  // npm runs scripts in the project's root, and keeps the caller's directory in INIT_CWD.
  process.chdir(process.env.INIT_CWD ?? ".");
  const report = await buildReport(parsedArguments.data);
  console.log(JSON.stringify(report, null, 2));
  if (report.errors.length > 0) process.exitCode = 1;
});
