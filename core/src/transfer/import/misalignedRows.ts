import type { DataRow } from "./dataRows";
import { hasValue } from "./table";

type AlignmentErrorCode = "import-extra-cells" | "import-missing-cells";

/**
 * An unquoted delimiter, such as a decimal comma, shifts the following cells to the right. Empty
 * cells past the header are harmless only if every row has as many.
 */
function listShiftedRows(dataRows: DataRow[], columnCount: number): DataRow[] {
  const minCellCount = dataRows.reduce((min, row) => Math.min(min, row.cells.length), Infinity);
  return dataRows.filter(
    ({ cells }) =>
      cells.length > columnCount &&
      (cells.length > minCellCount || cells.slice(columnCount).some(hasValue)),
  );
}

/**
 * An unquoted line break splits a row into short ones whose delimiters add up to those of one row.
 * If any do not add up, the file omits empty cells at the end of its rows, which is harmless.
 */
function listSplitRows(dataRows: DataRow[], columnCount: number): DataRow[] {
  const shortRows = dataRows.filter(({ cells }) => cells.length < columnCount);
  if (shortRows.length === dataRows.length) return [];
  const delimitersPerRow = columnCount - 1;
  let delimiterCount = 0;
  for (const { cells } of dataRows) {
    delimiterCount += Math.min(cells.length - 1, delimitersPerRow);
    if (delimiterCount === delimitersPerRow) delimiterCount = 0;
  }
  return delimiterCount === 0 ? shortRows : [];
}

/** Finds the rows of a CSV file whose cells are not under the header's `columnCount` columns. */
export function findMisalignedRows(
  dataRows: DataRow[],
  columnCount: number,
): Map<DataRow, AlignmentErrorCode> {
  const errorCodes = new Map<DataRow, AlignmentErrorCode>();
  for (const row of listShiftedRows(dataRows, columnCount))
    errorCodes.set(row, "import-extra-cells");
  for (const row of listSplitRows(dataRows, columnCount))
    errorCodes.set(row, "import-missing-cells");
  return errorCodes;
}
