import { delay, mapValues, maxBy } from "es-toolkit";
import { strFromU8, strToU8, unzipSync, zipSync } from "fflate";
import {
  type Cell as WorkbookCell,
  formatValue,
  type ReadOptions,
  readXlsx,
  type Sheet,
} from "hucre";

import { findHeader, listMissingFields } from "./columnMap";
import type { ImportEntity } from "./importRow";
import {
  assertByteCount,
  type Cell,
  createRowCollector,
  MAX_EXACT_NUMBER,
  type Table,
} from "./table";
import { forEachInSlices } from "./timeSlice";
import { DomainError } from "../../common/errors";

const FORMAT_LITERALS = /"[^"]*"|\\.|[\s-]/g;

/** The lookahead keeps a cell from which the next one, having no address, takes its column. */
const EMPTY_CELL_XML = /<c r="[^<>]*\/>(?=<c r="|<\/row>)/g;

const READ_OPTIONS: ReadOptions = {
  sheets: ({ hidden, veryHidden }) => !hidden && !veryHidden,
  readStyles: true,
};

/** Checks the sizes that the ZIP entries declare, before anything is inflated. */
function assertUnpackedByteCount(bytes: Uint8Array): void {
  let unpackedByteCount = 0;
  unzipSync(bytes, {
    filter(entry) {
      unpackedByteCount += entry.originalSize;
      return false;
    },
  });
  assertByteCount(unpackedByteCount);
}

function removeEmptyCells(bytes: Uint8Array): Uint8Array {
  const entries = mapValues(unzipSync(bytes), (content, name) =>
    String(name).endsWith(".xml")
      ? strToU8(strFromU8(content).replace(EMPTY_CELL_XML, ""))
      : content,
  );
  return zipSync(entries, { level: 0 });
}

function convertCell({ value, formula, style }: WorkbookCell): Cell {
  // A program without a formula engine stores no result, which is not the same as an empty cell.
  if (formula !== undefined && value === null) return "#N/A";
  // The number 731 with the format "00000" is shown, and meant, as 00731.
  const formatCode = style?.numFmt ?? "";
  const isZeroPadded = /^0[0#]+$/.test(formatCode.replace(FORMAT_LITERALS, ""));
  const isExactInteger = Number.isInteger(value) && Number(value) <= MAX_EXACT_NUMBER;
  return isZeroPadded && isExactInteger ? formatValue(value, formatCode) : value;
}

async function convertRows(sheet: Sheet): Promise<Cell[][]> {
  const { rows, addRow } = createRowCollector();
  await forEachInSlices(sheet.rows, (values, rowIndex) => {
    const cells = values.map((value, columnIndex) => {
      // `sheet.cells` has only the cells with a formula or a style.
      const cell = sheet.cells?.get(`${rowIndex},${columnIndex}`);
      return cell ? convertCell(cell) : value;
    });
    addRow(rowIndex, cells);
  });
  return rows;
}

/** Returns the first sheet that has the required columns of `entity`, or else the longest sheet. */
function findDataSheet(entity: ImportEntity, sheets: Sheet[]): Sheet | undefined {
  const matchingSheet = sheets.find(
    ({ rows }) => listMissingFields(entity, findHeader(entity, rows).suggestedMap).length === 0,
  );
  return matchingSheet ?? maxBy(sheets, ({ rows }) => rows.length);
}

async function readVisibleSheets(bytes: Uint8Array): Promise<Sheet[]> {
  try {
    assertUnpackedByteCount(bytes);
    // `readXlsx` blocks the event loop, so the screen must draw its busy state first.
    await delay(0);
    // hucre refuses a sheet that spans over 20 million cells, and counts formatted empty ones.
    const { sheets } = await readXlsx(bytes, READ_OPTIONS).catch(() =>
      readXlsx(removeEmptyCells(bytes), READ_OPTIONS),
    );
    return sheets;
  } catch (error) {
    throw error instanceof DomainError ? error : new DomainError("import-workbook-unreadable");
  }
}

export async function readWorkbook(
  entity: ImportEntity,
  bytes: Uint8Array,
  sheetName?: string,
): Promise<Table> {
  const sheets = await readVisibleSheets(bytes);
  const sheet = sheets.find(({ name }) => name === sheetName) ?? findDataSheet(entity, sheets);
  if (!sheet) throw new DomainError("import-workbook-unreadable");
  return {
    format: "xlsx",
    rows: await convertRows(sheet),
    sheetName: sheet.name,
    sheetNames: sheets.map(({ name }) => name),
  };
}
