import { get } from "es-toolkit/compat";

import type { Company } from "../../company/company";
import { type CsvCell, formatCsv, formatCsvRows } from "../csv";

interface Column {
  path: string[];
  header: string;
  /** The implied decimals of the stored integer. */
  scale: number;
}

/** A field's suffix says how its integer is stored, and becomes the header's unit. */
const UNITS = [
  { suffix: "Cents", unit: "", scale: 2 },
  { suffix: "Bps", unit: "Pct", scale: 2 },
  { suffix: "Grams", unit: "Kg", scale: 3 },
  { suffix: "Thousandths", unit: "", scale: 3 },
];

function createColumn(field: string): Column {
  const match = UNITS.find(({ suffix }) => field.endsWith(suffix));
  const header = match ? field.slice(0, -match.suffix.length) + match.unit : field;
  return { path: field.split("."), header, scale: match?.scale ?? 0 };
}

function toCell(value: unknown, scale: number, timeFormat: Intl.DateTimeFormat): CsvCell {
  if (value === null || value === undefined) return null;
  if (typeof value === "number") return scale > 0 ? { value, scale } : value;
  if (typeof value === "string" || typeof value === "boolean") return value;
  if (value instanceof Date) return timeFormat.format(value);
  const isFlatList = Array.isArray(value) && value.every((item) => typeof item !== "object");
  return isFlatList ? value.join(", ") : JSON.stringify(value);
}

/** Formats `fields` (dotted paths) of `rows` as CSV, with a header row if `startsFile` is true. */
export function formatExportRows(
  company: Pick<Company, "country" | "timeZone">,
  fields: readonly string[],
  rows: readonly object[],
  startsFile: boolean,
): string {
  const columns = fields.map(createColumn);
  // The Swedish locale gives "2027-01-31 14:05:00", which spreadsheets of every region read as a time.
  const timeFormat = new Intl.DateTimeFormat("sv-SE", {
    dateStyle: "short",
    timeStyle: "medium",
    timeZone: company.timeZone,
  });
  const cells = rows.map((row) =>
    columns.map(({ path, scale }) => toCell(get(row, path), scale, timeFormat)),
  );
  if (!startsFile) return formatCsvRows(cells, company.country);
  return formatCsv([columns.map((column) => column.header), ...cells], company.country);
}
