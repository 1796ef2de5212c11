import { delay, sortBy } from "es-toolkit";
import { type Unzipped, unzipSync, zipSync } from "fflate";
import { readXlsx, streamXlsxRows } from "hucre/xlsx";

import { needsCellDetails, readDisplayedTexts } from "./cellDetails";
import { findHeader, listMissingFields } from "./columnMap";
import type { ImportEntity } from "./importRow";
import { assertByteCount, type Cell, createRowCollector, type Table } from "./table";
import { DomainError } from "../../common/errors";

const CHUNK_BYTE_COUNT = 512 * 1024;

interface Archive {
  bytes: Uint8Array;
  hasCellDetails: boolean;
}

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

async function readSheetRows(archive: Archive, sheetName: string): Promise<Cell[][]> {
  const { bytes, hasCellDetails } = archive;
  const texts = hasCellDetails ? await readDisplayedTexts(bytes, sheetName) : null;
  const { rows, addRow } = createRowCollector();
  for await (const row of streamXlsxRows(createChunkStream(bytes), { sheet: sheetName })) {
    const cells = row.values.map((value, column) => texts?.get(`${row.index},${column}`) ?? value);
    addRow(row.index, cells);
  }
  return rows;
}

/** Returns the first sheet that has the required columns of `entity`, or else the longest sheet. */
async function findDataSheet(
  entity: ImportEntity,
  archive: Archive,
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
    // Unpacking blocks the event loop, so the screen must draw its busy state first.
    await delay(0);
    const entries = unpackWorkbook(bytes);
    const sheetNames = await listVisibleSheetNames(entries);
    await delay(0);
    const archive = { bytes: packForStreaming(entries), hasCellDetails: needsCellDetails(entries) };
    const sheet = await findDataSheet(entity, archive, sheetName ? [sheetName] : sheetNames);
    return { ...sheet, format: "xlsx", sheetNames };
  } catch (error) {
    throw error instanceof DomainError ? error : new DomainError("import-workbook-unreadable");
  }
}
