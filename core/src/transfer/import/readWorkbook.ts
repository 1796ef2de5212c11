import { findHeader, listMissingFields } from "./columnMap";
import type { ImportEntity } from "./importRow";
import type { Table } from "./table";
import { readWorksheet } from "./xlsx/readWorksheet";
import { openWorkbook, type Workbook } from "./xlsx/workbook";
import { DomainError } from "../../common/errors";

type Worksheet = Pick<Table, "rows" | "sheetName">;

/** Without a `selectedName`, returns the first sheet with the required columns, or else the longest. */
async function findDataSheet(
  entity: ImportEntity,
  workbook: Workbook,
  selectedName?: string,
): Promise<Worksheet> {
  let longestSheet: Worksheet = { sheetName: null, rows: [] };
  for (const [sheetName, path] of workbook.sheetPathsByName) {
    if (selectedName && sheetName !== selectedName) continue;
    const sheet = { sheetName, rows: await readWorksheet(workbook, path) };
    const { suggestedMap } = findHeader(entity, sheet.rows);
    if (listMissingFields(entity, suggestedMap).length === 0) return sheet;
    if (sheet.rows.length > longestSheet.rows.length) longestSheet = sheet;
  }
  return longestSheet;
}

/**
 * Streams an xlsx file through a ZIP and an XML parser. Workbook libraries parse the shared strings
 * in one step, which blocks the screen for seconds, and Hermes has no workers to run them in.
 */
export async function readWorkbook(
  entity: ImportEntity,
  bytes: Uint8Array,
  sheetName?: string,
): Promise<Table> {
  try {
    const workbook = await openWorkbook(bytes);
    const sheet = await findDataSheet(entity, workbook, sheetName);
    return { ...sheet, format: "xlsx", sheetNames: [...workbook.sheetPathsByName.keys()] };
  } catch (error) {
    throw error instanceof DomainError ? error : new DomainError("import-workbook-unreadable");
  }
}
