import type { Header } from "./columnMap";
import type { ImportEntity } from "./importRow";
import { assertRowCount, type Cell, getCellText, hasValue, type Table } from "./table";
import { forEachInSlices } from "./timeSlice";
import { normalizeTerm } from "./vocabularies";
import { DomainError } from "../../common/errors";

export interface DataRow {
  rowNumber: number;
  cells: Cell[];
}

/** Matches text that `normalizeTerm` has normalized. */
const TOTAL_LABEL_PATTERN =
  /^((grand|sub|sous)?total[es]?(geral|generale?|complessivo)?|totaux|sum|suma|soma|gesamt|(gesamt|zwischen)?(summe|ergebnis))$/;

const AMOUNT_PATTERN = /^[\d\s.,'€£-]+(EUR)?$/;

/** False for an empty cell, a ruled line such as "-----", and MS-DOS's end-of-file character. */
function hasContent(cell: Cell): boolean {
  return /[^\s`*_=\u001A-]/.test(getCellText(cell));
}

/** Reports that are printed in pages repeat their header. */
function isRepeatedHeader(cells: Cell[], header: Header): boolean {
  return header.names.every((name, columnIndex) => getCellText(cells[columnIndex]) === name);
}

/** A label such as "Total" followed only by numbers. */
function isTotalRow(cells: Cell[]): boolean {
  const [label = "", ...amounts] = cells.filter(hasValue).map(getCellText);
  return (
    amounts.length > 0 &&
    amounts.every((amount) => AMOUNT_PATTERN.test(amount)) &&
    TOTAL_LABEL_PATTERN.test(normalizeTerm(label))
  );
}

/** Lists the rows under the header, without empty rows, repeated headers and totals. */
export async function listDataRows(
  entity: ImportEntity,
  table: Table,
  header: Header,
): Promise<DataRow[]> {
  const dataRows: DataRow[] = [];
  await forEachInSlices(table.rows, (cells, rowIndex) => {
    if (rowIndex <= header.rowIndex || !cells.some(hasContent) || isRepeatedHeader(cells, header))
      return;
    // A customer list has no subtotals, and a customer can be named Total.
    const canBeTotal = entity !== "customers" || rowIndex === table.rows.length - 1;
    if (!canBeTotal || !isTotalRow(cells)) dataRows.push({ rowNumber: rowIndex + 1, cells });
  });
  if (dataRows.length === 0) throw new DomainError("import-no-rows");
  assertRowCount(dataRows.length);
  return dataRows;
}
