import { type CheckedRows, type CheckOptions, checkRows } from "./checkRows";
import type { ImportEntity } from "./importRow";
import { type ImportFile, readSheet } from "./readSheet";

interface CheckedFile extends CheckedRows {
  /** The headers that match no field. */
  ignoredColumns: string[];
}

/** Reads and checks a file with the suggested column map. */
export async function checkFile(
  entity: ImportEntity,
  file: ImportFile,
  {
    decimalSeparator = null,
    dateOrder = null,
    currency = null,
    country = null,
  }: Partial<Omit<CheckOptions, "columnMap">> = {},
): Promise<CheckedFile> {
  const sheet = await readSheet(entity, file);
  const { names, suggestedMap: columnMap } = sheet.header;
  const mappedIndexes = Object.values(columnMap);
  return {
    ...(await checkRows(sheet, { columnMap, decimalSeparator, dateOrder, currency, country })),
    ignoredColumns: names.filter((name, index) => name && !mappedIndexes.includes(index)),
  };
}
