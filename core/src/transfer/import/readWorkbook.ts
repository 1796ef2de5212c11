import { delay, sortBy } from "es-toolkit";
import { strFromU8, type Unzipped, unzipSync, zipSync } from "fflate";
import { readXlsx, streamXlsxRows } from "hucre/xlsx";

import { findHeader, listMissingFields } from "./columnMap";
import type { ImportEntity } from "./importRow";
import { assertByteCount, type Cell, createRowCollector, type Table } from "./table";
import { DomainError } from "../../common/errors";

const CHUNK_BYTE_COUNT = 512 * 1024;

/** Checks the declared sizes before inflating. fflate never writes more than an entry declares. */
function unpackWorkbook(bytes: Uint8Array): Unzipped {
  let unpackedByteCount = 0;
  return unzipSync(bytes, {
    filter(entry) {
      unpackedByteCount += entry.originalSize;
      assertByteCount(unpackedByteCount);
      return /\.(xml|rels)$/.test(entry.name);
    },
  });
}

/**
 * Hermes has no DecompressionStream. Without it, hucre parses a worksheet in chunks only if the
 * worksheet is uncompressed and comes after the workbook's other entries.
 */
function packForStreaming(entries: Unzipped): Uint8Array {
  const worksheetsLast = sortBy(Object.entries(entries), [
    ([name]) => Number(name.startsWith("xl/worksheets/sheet")),
  ]);
  return zipSync(Object.fromEntries(worksheetsLast), { level: 0 });
}

/** Lets the event loop draw the screen before each chunk. */
function createChunkStream(bytes: Uint8Array): ReadableStream<Uint8Array> {
  let offset = 0;
  return new ReadableStream({
    async pull(controller) {
      await delay(0);
      controller.enqueue(bytes.subarray(offset, offset + CHUNK_BYTE_COUNT));
      offset += CHUNK_BYTE_COUNT;
      if (offset >= bytes.length) controller.close();
    },
  });
}

async function listVisibleSheetNames(entries: Unzipped): Promise<string[]> {
  const outline = Object.entries(entries).filter(
    ([name]) => !/worksheets|sharedStrings/.test(name),
  );
  const sheetNames: string[] = [];
  await readXlsx(zipSync(Object.fromEntries(outline), { level: 0 }), {
    sheets(sheet) {
      if (!sheet.hidden && !sheet.veryHidden) sheetNames.push(sheet.name);
      return false;
    },
  });
  return sheetNames;
}

async function readSheetRows(archive: Uint8Array, sheetName: string): Promise<Cell[][]> {
  const { rows, addRow } = createRowCollector();
  for await (const row of streamXlsxRows(createChunkStream(archive), { sheet: sheetName })) {
    addRow(row.index, row.values);
  }
  return rows;
}

function hasZeroPaddedFormat(entries: Unzipped): boolean {
  const styles = entries["xl/styles.xml"];
  return styles !== undefined && /formatCode="00+"/.test(strFromU8(styles));
}

/** The number 731 with the format "00000" is shown, and meant, as 00731. The row stream has no formats. */
async function restoreLeadingZeros(archive: Uint8Array, table: Table): Promise<void> {
  const workbook = await readXlsx(archive, { sheets: [table.sheetName ?? 0], readStyles: true });
  for (const [address, { value, style }] of workbook.sheets[0]?.cells ?? []) {
    const format = style?.numFmt ?? "";
    if (!Number.isInteger(value) || !/^00+$/.test(format)) continue;
    const [rowIndex = 0, columnIndex = 0] = address.split(",").map(Number);
    table.rows[rowIndex]?.splice(columnIndex, 1, String(value).padStart(format.length, "0"));
  }
}

/** Returns the first sheet that has the required columns of `entity`, or else the longest sheet. */
async function findDataSheet(
  entity: ImportEntity,
  archive: Uint8Array,
  sheetNames: string[],
): Promise<Pick<Table, "rows" | "sheetName">> {
  let longestSheet: Pick<Table, "rows" | "sheetName"> = { sheetName: null, rows: [] };
  for (const sheetName of sheetNames) {
    const sheet = { sheetName, rows: await readSheetRows(archive, sheetName) };
    const { suggestedMap } = findHeader(entity, sheet.rows);
    if (listMissingFields(entity, suggestedMap).length === 0) return sheet;
    if (sheet.rows.length > longestSheet.rows.length) longestSheet = sheet;
  }
  return longestSheet;
}

export async function readWorkbook(
  entity: ImportEntity,
  bytes: Uint8Array,
  sheetName?: string,
): Promise<Table> {
  try {
    const entries = unpackWorkbook(bytes);
    const sheetNames = await listVisibleSheetNames(entries);
    await delay(0);
    const archive = packForStreaming(entries);
    const sheet = await findDataSheet(entity, archive, sheetName ? [sheetName] : sheetNames);
    const table: Table = { ...sheet, format: "xlsx", sheetNames };
    if (hasZeroPaddedFormat(entries)) await restoreLeadingZeros(archive, table);
    return table;
  } catch (error) {
    throw error instanceof DomainError ? error : new DomainError("import-workbook-unreadable");
  }
}
