import { memoize } from "es-toolkit";

import type { FieldKind } from "./importFields";
import { type DateOrder, parseDateCell } from "./parseDate";
import {
  isNumberKind,
  type NumberFormat,
  parseNumberCell,
  SCIENTIFIC_NOTATION_PATTERN,
} from "./parseNumber";
import { type Cell, getCellText, MAX_EXACT_NUMBER } from "./table";
import { findTerm, type VocabularyName } from "./vocabularies";
import { DomainError } from "../../common/errors";
import { parseReferenceList } from "../../stock/references";
import { unescapeFormula } from "../csv";

export interface CellFormat extends NumberFormat {
  /** Null when neither the user nor the file says whether the day or the month comes first. */
  dateOrder: DateOrder | null;
  timeZone: string;
}

/** Parses a non-empty cell, or throws a `DomainError`. */
export type CellParser = (cell: Cell) => unknown;

const FORMULA_ERROR_PATTERN = /^#(N\/[AD]|NV|[¡¿]?[A-ZÚ/0]{3,10}[!?]|#{3,})$/;

/** Some programs write `="00731"` to keep leading zeros in a spreadsheet. */
const TEXT_FORMULA_PATTERN = /^="([^"]*)"$/;

const NULL_TEXTS = ["", "NULL", "\\N"];

/** Stands for "none", and for zero in an accounting format. */
const DASH_PATTERN = /^[€£]?\s*[-–—]\s*[€£]?$/;

/** A dash is a value only in free text and codes. */
export function isEmptyCell(cell: Cell, kind: FieldKind): boolean {
  const text = getCellText(cell);
  if (NULL_TEXTS.includes(text)) return true;
  return kind !== "text" && kind !== "code" && DASH_PATTERN.test(text);
}

function parseText(cell: Cell): string {
  const text = getCellText(cell);
  if (text.includes("\uFFFD")) throw new DomainError("import-encoding");
  if (cell instanceof Date || FORMULA_ERROR_PATTERN.test(text)) {
    throw new DomainError("import-altered-cell");
  }
  const unescaped = unescapeFormula(text.replace(TEXT_FORMULA_PATTERN, "$1"));
  return /[\u0300-\u036F]/.test(unescaped) ? unescaped.normalize("NFC") : unescaped;
}

function parseCode(cell: Cell): string {
  const text = parseText(cell).replace(/\s/g, " ");
  const hasLostDigits = typeof cell === "number" && cell > MAX_EXACT_NUMBER;
  if (hasLostDigits || SCIENTIFIC_NOTATION_PATTERN.test(text)) {
    throw new DomainError("import-altered-cell");
  }
  return text;
}

function parseTerm(cell: Cell, vocabulary: VocabularyName): string | boolean {
  const value = findTerm(vocabulary, getCellText(cell));
  if (value === undefined) throw new DomainError("import-unknown-value");
  return value;
}

/** Accepts a year, or a date of first registration such as 03/2003. */
function parseYear(cell: Cell, format: CellFormat): number {
  const [year, otherYear] = getCellText(cell).match(/\b(19|20)\d\d\b/g) ?? [];
  return year && !otherYear ? Number(year) : parseNumberCell(cell, "measure", format);
}

export function createCellParser(kind: FieldKind, format: CellFormat): CellParser {
  if (kind === "text") return parseText;
  if (kind === "code") return parseCode;
  if (kind === "references") {
    return (cell) => parseReferenceList(parseCode(cell).replace(/\|/g, ","));
  }
  // The remaining kinds repeat a few values over many rows.
  if (kind === "date") {
    return memoize((cell: Cell) => parseDateCell(cell, format.dateOrder, format.timeZone));
  }
  if (kind === "year") return memoize((cell: Cell) => parseYear(cell, format));
  if (isNumberKind(kind)) return memoize((cell: Cell) => parseNumberCell(cell, kind, format));
  return memoize((cell: Cell) => parseTerm(cell, kind));
}
