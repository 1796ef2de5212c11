import { DomainError } from "../../common/errors";

/** A CSV file has only strings; a workbook keeps each cell's type. */
export type Cell = string | number | boolean | Date | null;

export interface Table {
  format: "csv" | "xlsx";
  /** `rows[index]` is the spreadsheet's row `index + 1`, so empty rows are kept. */
  rows: Cell[][];
  /** Null for a CSV file. */
  sheetName: string | null;
  sheetNames: string[];
}

export const MAX_ROW_COUNT = 250_000;
export const MAX_FILE_MEGABYTES = 100;
const MAX_COLUMN_COUNT = 500;
const MAX_SPREADSHEET_ROW_COUNT = 1_048_576;

/** A spreadsheet keeps 15 significant digits of a number. */
export const MAX_EXACT_NUMBER = 999_999_999_999_999;

/** Shared by all empty rows, to save memory. */
const EMPTY_ROW: never[] = [];

/** The header must be within this many rows of the top. */
export const HEADER_SEARCH_ROW_COUNT = 50;

export function assertByteCount(byteCount: number): void {
  if (byteCount > MAX_FILE_MEGABYTES * 1_000_000) {
    throw new DomainError("import-file-too-large", { maximum: MAX_FILE_MEGABYTES });
  }
}

export function assertRowCount(rowCount: number): void {
  if (rowCount > MAX_ROW_COUNT) {
    throw new DomainError("import-too-many-rows", { maximum: MAX_ROW_COUNT });
  }
}

function assertColumnCount(columnCount: number): void {
  if (columnCount > MAX_COLUMN_COUNT) {
    throw new DomainError("import-too-many-columns", { maximum: MAX_COLUMN_COUNT });
  }
}

export function getCellText(cell: Cell | undefined): string {
  if (typeof cell === "string") return cell.trim();
  // `toJSON` returns null for a serial number outside the range of `Date`.
  if (cell instanceof Date) return cell.toJSON()?.slice(0, 10) ?? "#NUM!";
  return String(cell ?? "");
}

export function hasValue(cell: Cell | undefined): boolean {
  return getCellText(cell) !== "";
}

interface RowCollector {
  rows: Cell[][];
  addRow(rowIndex: number, cells: Cell[]): void;
}

/** Collects rows in ascending order of index, and throws as soon as one passes a limit. */
export function createRowCollector(): RowCollector {
  const rows: Cell[][] = [];
  let filledRowCount = 0;

  function addRow(rowIndex: number, cells: Cell[]): void {
    if (rowIndex > MAX_SPREADSHEET_ROW_COUNT) assertRowCount(rowIndex);
    const lastFilledIndex = cells.findLastIndex(hasValue);
    if (lastFilledIndex === -1) return;
    assertColumnCount(lastFilledIndex + 1);
    filledRowCount += 1;
    assertRowCount(filledRowCount - HEADER_SEARCH_ROW_COUNT);
    while (rows.length < rowIndex) rows.push(EMPTY_ROW);
    rows.push(cells.length > MAX_COLUMN_COUNT ? cells.slice(0, MAX_COLUMN_COUNT) : cells);
  }

  return { rows, addRow };
}
