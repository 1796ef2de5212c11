import Papa from "papaparse";

import { type DecimalSeparator, formatFixedPoint } from "../common/decimal";

/** An integer with `scale` implied decimals. */
interface FixedPointCell {
  value: number;
  scale: number;
}

/** A string is always written as text. Pass numbers as numbers, so that they get the decimal mark. */
export type CsvCell = string | number | boolean | null | FixedPointCell;

interface CsvDialect {
  delimiter: "," | ";";
  decimalSeparator: DecimalSeparator;
}

const CONTINENTAL_DIALECT: CsvDialect = { delimiter: ";", decimalSeparator: "," };
const ENGLISH_DIALECT: CsvDialect = { delimiter: ",", decimalSeparator: "." };

/** A spreadsheet takes its list separator from the computer's region, not from the app's language. */
const DIALECTS_BY_COUNTRY: Record<string, CsvDialect> = {
  CH: { delimiter: ";", decimalSeparator: "." },
  GB: ENGLISH_DIALECT,
  IE: ENGLISH_DIALECT,
  MT: ENGLISH_DIALECT,
};

/** Excel reads a file without this mark in the system's legacy code page. */
const BYTE_ORDER_MARK = "\uFEFF";
const LINE_BREAK = "\r\n";

// Leading apostrophes are part of the pattern, so that the escape can be reversed exactly.
const FORMULA_PATTERN = /^['\s]*[=+\-@＝＋－＠]/;

function escapeFormula(text: string): string {
  return FORMULA_PATTERN.test(text) ? `'${text}` : text;
}

/** Removes the apostrophe that `formatCsv` puts before text that looks like a formula. */
export function unescapeFormula(text: string): string {
  return text.startsWith("'") && FORMULA_PATTERN.test(text) ? text.slice(1) : text;
}

export function createMoneyCell(cents: number): CsvCell {
  return { value: cents, scale: 2 };
}

function formatCell(cell: CsvCell, decimalSeparator: DecimalSeparator): string {
  if (cell === null) return "";
  if (typeof cell === "string") return escapeFormula(cell);
  if (typeof cell === "object") return formatFixedPoint(cell.value, cell.scale, decimalSeparator);
  return String(cell).replace(".", decimalSeparator);
}

/** Formats rows that continue a file started by `formatCsv`. */
export function formatCsvRows(rows: readonly CsvCell[][], country: string): string {
  if (rows.length === 0) return "";
  const { delimiter, decimalSeparator } = DIALECTS_BY_COUNTRY[country] ?? CONTINENTAL_DIALECT;
  const textRows = rows.map((row) => row.map((cell) => formatCell(cell, decimalSeparator)));
  // LibreOffice splits on all three separators by default, so each of them needs quotes.
  const quotes = (text: string): boolean => /[,;\t]/.test(text) && !/^-?\d+,\d+$/.test(text);
  return Papa.unparse(textRows, { delimiter, quotes, newline: LINE_BREAK }) + LINE_BREAK;
}

/** Formats a CSV file for the spreadsheets of `country`. The first row is the header. */
export function formatCsv(rows: readonly CsvCell[][], country: string): string {
  return BYTE_ORDER_MARK + formatCsvRows(rows, country);
}
