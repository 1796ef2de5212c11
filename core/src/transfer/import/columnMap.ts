import { maxBy, memoize, sortBy } from "es-toolkit";
import type { z } from "zod";

import { type FieldName, IMPORT_FIELDS, type ImportField, listRecordFields } from "./importFields";
import { type ImportEntity, ROW_SCHEMAS } from "./importRow";
import { type Cell, getCellText, hasValue, HEADER_SEARCH_ROW_COUNT } from "./table";
import { normalizeTerm } from "./vocabularies";

/** The index of the column that each field is read from. */
export type ColumnMap = Partial<Record<FieldName, number>>;

export interface Header {
  rowIndex: number;
  names: string[];
  suggestedMap: ColumnMap;
  /** Orders candidates: by recognized columns first, then by filled cells. */
  score: number;
}

// Other units stay in the name, so that "Weight (g)" is not suggested for a field in kilograms.
const UNIT_SUFFIX = /[\s_([]+(in |en |em )?(€|£|eur|euros?|gbp|chf|kg|km)[)\]]?$/i;
const CONNECTIVES = /[\s_](d[aeiou]|del|della|de la)(?=[\s_])|\sd['’]/gi;
const MAX_HEADER_LENGTH = 100;

/** Also abbreviates "code", "reference" and "number", so that "Cód. postal" equals "Código postal". */
function normalizeHeader(header: string): string {
  const words = header.slice(0, MAX_HEADER_LENGTH).replace(UNIT_SUFFIX, "");
  return normalizeTerm(words.replace(CONNECTIVES, " ").replace("#", "number"))
    .replace(/codigo|codice|code/, "cod")
    .replace(/referencias?|references?|referenz|riferimento/, "ref")
    .replace(/numero|number|nummer|num|nr|no$/, "n");
}

/** Returns the lower-case unit at the end of `header`, or "". */
export function getHeaderUnit(header: string): string {
  return UNIT_SUFFIX.exec(header.slice(0, MAX_HEADER_LENGTH))?.[2]?.toLowerCase() ?? "";
}

const getNormalizedHeaders = memoize((field: ImportField) => field.headers.map(normalizeHeader));

function suggestColumnMap(entity: ImportEntity, names: string[]): ColumnMap {
  const unclaimedNames = names.map(normalizeHeader);
  const columnMap: ColumnMap = {};
  // "Reference" is the stock number only if `oeRef` has a more specific column, so `sku` goes last.
  for (const field of sortBy(IMPORT_FIELDS[entity], [({ name }) => name === "sku"])) {
    const match = getNormalizedHeaders(field).find((header) => unclaimedNames.includes(header));
    if (match === undefined) continue;
    const columnIndex = unclaimedNames.indexOf(match);
    columnMap[field.name] = columnIndex;
    unclaimedNames[columnIndex] = "";
  }
  return columnMap;
}

/** Finds the row that looks most like a header, skipping any title above it. */
export function findHeader(entity: ImportEntity, rows: Cell[][]): Header {
  const candidates = rows.slice(0, HEADER_SEARCH_ROW_COUNT).map((row, rowIndex): Header => {
    const names = row.map(getCellText);
    const suggestedMap = suggestColumnMap(entity, names);
    const filledCount = row.filter(hasValue).length;
    const score = Object.keys(suggestedMap).length + filledCount / (filledCount + 1);
    return { rowIndex, names, suggestedMap, score };
  });
  const emptyHeader = { rowIndex: 0, names: [], suggestedMap: {}, score: 0 };
  return maxBy(candidates, (candidate) => candidate.score) ?? emptyHeader;
}

/** Lists the required fields that `columnMap` reads from no column. */
export function listMissingFields(entity: ImportEntity, columnMap: ColumnMap): ImportField[] {
  const shape: Record<string, z.ZodType> = ROW_SCHEMAS[entity].shape;
  const mappedNames = IMPORT_FIELDS[entity]
    .filter(({ name }) => columnMap[name] !== undefined)
    .map(({ name, componentOf }) => componentOf ?? name);
  return listRecordFields(entity).filter(
    ({ name }) => !mappedNames.includes(name) && !shape[name]?.safeParse(undefined).success,
  );
}
