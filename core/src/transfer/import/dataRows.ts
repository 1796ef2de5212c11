import type { Header } from "./columnMap";
import { assertRowCount, type Cell, getCellText, hasValue, type Table } from "./table";
import { forEachInSlices } from "./timeSlice";
import { DomainError } from "../../common/errors";

export interface DataRow {
  rowNumber: number;
  cells: Cell[];
}

const TOTAL_LABEL_PATTERN = /^(grand total|totals?|totale|totaux|sum|summe|gesamt(summe)?):?$/i;

/** False for an empty cell and for a ruled line such as "-----". */
function hasContent(cell: Cell): boolean {
  return /[^\s`*_=-]/.test(getCellText(cell));
}

/** Reports that are printed in pages repeat their header. */
function isRepeatedHeader(cells: Cell[], header: Header): boolean {
  return header.names.every((name, columnIndex) => getCellText(cells[columnIndex]) === name);
}

/** A label such as "Total" followed only by numbers. */
function isTotalRow({ cells }: DataRow): boolean {
  const [label = "", ...amounts] = cells.filter(hasValue).map(getCellText);
  return (
    TOTAL_LABEL_PATTERN.test(label) &&
    amounts.length > 0 &&
    amounts.every((amount) => /^[\d\s.,'€£-]+$/.test(amount))
  );
}

/** Lists the rows under the header, without empty rows, repeated headers and a closing total. */
export async function listDataRows(table: Table, header: Header): Promise<DataRow[]> {
  const dataRows: DataRow[] = [];
  await forEachInSlices(table.rows, (cells, rowIndex) => {
    if (rowIndex > header.rowIndex && cells.some(hasContent) && !isRepeatedHeader(cells, header)) {
      dataRows.push({ rowNumber: rowIndex + 1, cells });
    }
  });
  const lastRow = dataRows.at(-1);
  if (lastRow && isTotalRow(lastRow)) dataRows.pop();
  if (dataRows.length === 0) throw new DomainError("import-no-rows");
  assertRowCount(dataRows.length);
  return dataRows;
}
