import { type ColumnMap, getHeaderUnit, listMissingFields } from "./columnMap";
import { buildCustomerValues } from "./customerValues";
import type { DataRow } from "./dataRows";
import { IMPORT_FIELDS, type ImportField } from "./importFields";
import {
  type ImportEntity,
  type ImportRow,
  ROW_SCHEMAS,
  type RowError,
  type RowValues,
} from "./importRow";
import { findMisalignedRows } from "./misalignedRows";
import { type CellFormat, type CellParser, createCellParser, isEmptyCell } from "./parseCell";
import { detectDateOrder } from "./parseDate";
import { detectDecimalSeparator, isNumberKind } from "./parseNumber";
import type { Sheet } from "./readSheet";
import { getRowKey } from "./rowKey";
import { getCellText } from "./table";
import { forEachInSlices } from "./timeSlice";
import { DomainError, type ErrorDetails, getErrorDetails } from "../../common/errors";
import { getIssueDetails } from "../../common/validation";
import { type CompanyCountry, COUNTRY_DEFAULTS } from "../../company/countries";

export interface CheckedRows {
  rows: ImportRow[];
  /** A row with an error is not in `rows`. */
  errors: RowError[];
}

/** A null `decimalSeparator` or `dateOrder` is detected from the file. */
export interface CheckOptions extends Pick<
  CellFormat,
  "decimalSeparator" | "dateOrder" | "currency"
> {
  /** The company's country, which gives the time zone and a customer's default country. */
  country: CompanyCountry | null;
  columnMap: ColumnMap;
}

interface MappedColumn extends ImportField {
  index: number;
  header: string;
}

interface ParsedColumn extends MappedColumn {
  parseCell: CellParser;
}

/** Returns the convention that the text cells of `columns` prove, unless they contradict each other. */
async function detectConvention<Convention>(
  dataRows: DataRow[],
  columns: MappedColumn[],
  detectInText: (text: string) => Convention | null,
): Promise<Convention | null> {
  if (columns.length === 0) return null;
  const conventions = new Set<Convention | null>();
  await forEachInSlices(dataRows, ({ cells }) => {
    for (const { index } of columns) {
      const cell = cells[index];
      if (typeof cell === "string") conventions.add(detectInText(cell.trim()));
    }
  });
  conventions.delete(null);
  const [convention = null] = conventions;
  return conventions.size === 1 ? convention : null;
}

async function prepareColumns(
  { entity, header, dataRows }: Sheet,
  options: CheckOptions,
): Promise<ParsedColumn[]> {
  const columns = IMPORT_FIELDS[entity].flatMap((field): MappedColumn[] => {
    const index = options.columnMap[field.name];
    if (index === undefined) return [];
    return [{ ...field, index, header: header.names[index] ?? "" }];
  });
  const numberColumns = columns.filter((column) => isNumberKind(column.kind));
  const dateColumns = columns.filter((column) => column.kind === "date");
  const fileFormat = {
    currency: options.currency,
    timeZone: options.country ? COUNTRY_DEFAULTS[options.country].timeZone : "UTC",
    decimalSeparator:
      options.decimalSeparator ??
      (await detectConvention(dataRows, numberColumns, detectDecimalSeparator)),
    dateOrder:
      options.dateOrder ?? (await detectConvention(dataRows, dateColumns, detectDateOrder)),
  };
  return columns.map((column) => {
    const format = { ...fileFormat, headerUnit: getHeaderUnit(column.header) };
    return { ...column, parseCell: createCellParser(column.kind, format) };
  });
}

/** Returns the row's values, or the first error of each of its invalid cells. */
function parseRow(
  entity: ImportEntity,
  columns: ParsedColumn[],
  { rowNumber, cells }: DataRow,
  country: CompanyCountry | null,
): RowValues | RowError[] {
  const values: Record<string, unknown> = {};
  const errorsByField = new Map<unknown, ErrorDetails>();
  for (const { name, kind, index, parseCell } of columns) {
    const cell = cells[index] ?? null;
    try {
      if (!isEmptyCell(cell, kind)) values[name] = parseCell(cell);
      // An empty quantity could mean none or one.
      else if (name === "quantity") errorsByField.set(name, { code: "required", params: {} });
    } catch (error) {
      errorsByField.set(name, getErrorDetails(error));
    }
  }

  const recordValues = entity === "customers" ? buildCustomerValues(values, country) : values;
  const result = ROW_SCHEMAS[entity].safeParse(recordValues, { reportInput: true });
  if (result.success && errorsByField.size === 0) return result.data;
  for (const issue of result.error?.issues ?? []) {
    const [fieldName] = issue.path;
    const name = columns.find((column) => (column.componentOf ?? column.name) === fieldName)?.name;
    if (!errorsByField.has(name)) errorsByField.set(name, getIssueDetails(issue));
  }
  return columns.flatMap(({ name, index, header }) => {
    const details = errorsByField.get(name);
    const cell = { column: header, text: getCellText(cells[index]) };
    return details ? [{ ...details, rowNumber, cell }] : [];
  });
}

/** Converts and validates every data row of `sheet`, without blocking the event loop. */
export async function checkRows(sheet: Sheet, options: CheckOptions): Promise<CheckedRows> {
  const { entity, table, header, dataRows } = sheet;
  const missingHeaders = listMissingFields(entity, options.columnMap).map(
    (field) => field.headers[0],
  );
  if (missingHeaders.length > 0) {
    throw new DomainError("import-column-missing", { fields: missingHeaders.join(", ") });
  }
  const columns = await prepareColumns(sheet, options);
  const misalignedRows =
    table.format === "csv" ? findMisalignedRows(dataRows, header.names.length) : null;

  const rows: ImportRow[] = [];
  const errors: RowError[] = [];
  const rowNumbersByKey = new Map<string, number>();

  function addValidRow(rowNumber: number, values: RowValues): void {
    const key = getRowKey(entity, values);
    const firstRowNumber = rowNumbersByKey.get(key);
    if (firstRowNumber) {
      errors.push({ rowNumber, code: "import-duplicate-row", params: { row: firstRowNumber } });
      return;
    }
    if (key) rowNumbersByKey.set(key, rowNumber);
    rows.push({ rowNumber, values });
  }

  await forEachInSlices(dataRows, (dataRow) => {
    const code = misalignedRows?.get(dataRow);
    if (code) {
      errors.push({ rowNumber: dataRow.rowNumber, code, params: {} });
      return;
    }
    const result = parseRow(entity, columns, dataRow, options.country);
    if (Array.isArray(result)) errors.push(...result);
    else addValidRow(dataRow.rowNumber, result);
  });
  return { rows, errors };
}
