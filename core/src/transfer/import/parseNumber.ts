import type { NumberKind } from "./importFields";
import { type Cell, getCellText } from "./table";
import { type DecimalSeparator, parseFixedPoint } from "../../common/decimal";
import { DomainError } from "../../common/errors";

export interface NumberFormat {
  /** Null when neither the user nor the file says which mark separates decimals. */
  decimalSeparator: DecimalSeparator | null;
  /** The company's currency. Null accepts every currency sign. */
  currency: string | null;
  /** The lower-case unit that the column's header names, or "". */
  headerUnit: string;
}

const SCALES: Record<NumberKind, number> = { money: 2, kilograms: 3, count: 0, measure: 0 };

export function isNumberKind(kind: string): kind is NumberKind {
  return kind in SCALES;
}

const SIGNS_BY_CURRENCY: Record<string, string[]> = {
  EUR: ["eur", "€", "euro", "euros"],
  GBP: ["gbp", "£"],
  USD: ["usd", "$"],
  CHF: ["chf", "fr"],
  CZK: ["czk", "kč"],
  DKK: ["dkk", "kr"],
  HUF: ["huf", "ft"],
  NOK: ["nok", "kr"],
  PLN: ["pln", "zł"],
  RON: ["ron", "lei"],
  SEK: ["sek", "kr"],
};

const UNITS: Record<NumberKind, string[]> = {
  money: Object.values(SIGNS_BY_CURRENCY).flat(),
  kilograms: ["kg"],
  count: ["x", "pc", "pcs", "st", "stk", "stück", "un", "ud", "uds", "pz"],
  measure: ["kg", "km"],
};

const MAX_NUMBER_LENGTH = 40;
const UNIT_PATTERN = /^[^\d.,+−-]+\.?(?=\s)|^[^\d.,+−-]+|[^\d.,-]+\.?$/;

/** "1.234" is a decimal in one convention and a thousand in the other. */
const AMBIGUOUS_PATTERN = /^[1-9]\d{0,2}[.,]\d{3}$/;

export const SCIENTIFIC_NOTATION_PATTERN = /^\d([.,]\d+E[+-]|E\+)\d+$/i;

function splitUnit(text: string): { digits: string; unit: string } {
  const unit = UNIT_PATTERN.exec(text.slice(0, MAX_NUMBER_LENGTH))?.[0] ?? "";
  return {
    // "19,-" is the German spelling of a whole amount.
    digits: text
      .replace(unit, "")
      .replace(/[.,]-+$/, "")
      .replace(/’/g, "'")
      .trim(),
    unit: unit.replace(".", "").trim().toLowerCase(),
  };
}

/** Returns the decimal separator that `text` proves, or null if it fits both conventions or neither. */
export function detectDecimalSeparator(text: string): DecimalSeparator | null {
  const match = /([.,])(\d{1,2}|\d{4,}|-)(?![\d.,])|(?:^0|[.,]\d{3})([.,])\d{3}(?![\d.,])/.exec(
    text,
  );
  if (!match) return null;
  const separator = (match[1] ?? match[3]) as DecimalSeparator;
  const isRepeated = text.indexOf(separator) !== text.lastIndexOf(separator);
  return isRepeated ? null : separator;
}

/** Seven decimals drop the binary noise of a formula's result, as in 19.900000000000002. */
function toFixedPoint(value: number, scale: number): number | null {
  return parseFixedPoint(value.toFixed(7), scale);
}

function parseDigits(
  digits: string,
  kind: NumberKind,
  decimalSeparator: DecimalSeparator | null,
): number | null {
  const scale = SCALES[kind];
  if (SCIENTIFIC_NOTATION_PATTERN.test(digits)) {
    return toFixedPoint(Number(digits.replace(",", ".")), scale);
  }
  if (!AMBIGUOUS_PATTERN.test(digits)) {
    return parseFixedPoint(digits, scale, ".") ?? parseFixedPoint(digits, scale, ",");
  }
  if (kind === "measure") return Number(digits.replace(/\D/, ""));
  if (!decimalSeparator) throw new DomainError("import-ambiguous-number");
  return parseFixedPoint(digits, scale, decimalSeparator);
}

function assertCurrency(unit: string, { currency }: NumberFormat): void {
  if (currency && UNITS.money.includes(unit) && !SIGNS_BY_CURRENCY[currency]?.includes(unit)) {
    throw new DomainError("import-other-currency", { currency });
  }
}

function parseNumberText(text: string, kind: NumberKind, format: NumberFormat): number | null {
  const { digits, unit } = splitUnit(text);
  if (unit && !UNITS[kind].includes(unit)) return null;
  assertCurrency(unit, format);
  return parseDigits(digits, kind, format.decimalSeparator);
}

/** Parses a cell into cents, grams or a plain integer. It never rounds. */
export function parseNumberCell(cell: Cell, kind: NumberKind, format: NumberFormat): number {
  assertCurrency(format.headerUnit, format);
  const scale = SCALES[kind];
  const value =
    typeof cell === "number"
      ? toFixedPoint(cell, scale)
      : parseNumberText(getCellText(cell), kind, format);
  if (value !== null) return value;
  throw scale === 0
    ? new DomainError("import-not-an-integer")
    : new DomainError("import-not-a-number", { decimals: scale });
}
