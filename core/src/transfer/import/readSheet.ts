import { findHeader, type Header } from "./columnMap";
import { type DataRow, listDataRows } from "./dataRows";
import type { ImportEntity } from "./importRow";
import { readCsv } from "./readCsv";
import { assertByteCount, type Table } from "./table";

export interface ImportFile {
  name: string;
  bytes: Uint8Array<ArrayBuffer>;
}

export interface Sheet {
  entity: ImportEntity;
  table: Table;
  header: Header;
  dataRows: DataRow[];
}

// The formats other than xlsx go to the workbook reader too, whose error says how to convert them.
const WORKBOOK_EXTENSION = /\.(xls[xmb]?|ods|numbers)$/i;

async function readTable(
  entity: ImportEntity,
  { name, bytes }: ImportFile,
  sheetName?: string,
): Promise<Table> {
  if (!WORKBOOK_EXTENSION.test(name)) return readCsv(entity, bytes);
  const { readWorkbook } = await import("./readWorkbook");
  return readWorkbook(entity, bytes, sheetName);
}

/** Reads the cells of a CSV or xlsx file. Throws a `DomainError` if the whole file is unusable. */
export async function readSheet(
  entity: ImportEntity,
  file: ImportFile,
  sheetName?: string,
): Promise<Sheet> {
  assertByteCount(file.bytes.length);
  const table = await readTable(entity, file, sheetName);
  const header = findHeader(entity, table.rows);
  return { entity, table, header, dataRows: await listDataRows(entity, table, header) };
}
