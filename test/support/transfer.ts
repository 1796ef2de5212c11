import type { OperationCaller } from "@bielora/core/contracts";
import { checkFile } from "@bielora/core/transfer/import/checkFile";
import {
  createEmptyResult,
  DEFAULT_IMPORT_SETTINGS,
  IMPORT_BATCH_SIZE,
  mergeResults,
} from "@bielora/core/transfer/import/importBatch";
import { chunk } from "es-toolkit";

/** Requests every page of one entity, as the app does. */
export async function exportCsv(call: OperationCaller, entity, range = {}) {
  let csv = "";
  let rowCount = 0;
  let cursor = null;
  do {
    const request = { entity, cursor, fromDate: null, toDate: null, ...range };
    const page = await call("transfer", "exportPage", request);
    csv += page.csv;
    rowCount += page.rowCount;
    cursor = page.nextCursor;
  } while (cursor);
  return { csv, rowCount };
}

/** Reads `csv` and sends its rows in batches, as the app does. */
export async function importCsv(call: OperationCaller, entity, csv: string, settings = {}) {
  const checked = await checkFile(entity, { name: "file.csv", bytes: Buffer.from(csv) });
  let result = { ...createEmptyResult(), errors: checked.errors };
  for (const rows of chunk(checked.rows, IMPORT_BATCH_SIZE)) {
    const batch = { ...DEFAULT_IMPORT_SETTINGS, entity, rows, fileKey: "0A1B2C3D", ...settings };
    result = mergeResults(result, await call("transfer", "importRows", batch));
  }
  return result;
}
