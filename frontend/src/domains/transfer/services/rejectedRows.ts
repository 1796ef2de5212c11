import { type CsvCell, formatCsv, unescapeFormula } from "@bielora/core/transfer/csv";
import type { RowError } from "@bielora/core/transfer/import/importRow";
import { type Cell, getCellText } from "@bielora/core/transfer/import/table";
import { groupBy } from "es-toolkit";

import { shareCsv } from "./exportFiles";
import type { ImportSource } from "./importSource";
import { i18n, translateError } from "../../../i18n/i18n";

export function countRejectedRows(errors: RowError[]): number {
  return new Set(errors.map((error) => error.rowNumber)).size;
}

function toCsvCell(cell: Cell): CsvCell {
  return typeof cell === "number" ? cell : unescapeFormula(getCellText(cell));
}

function describeError(error: RowError): string {
  const message = translateError(error);
  return error.cell ? `${error.cell.column}: ${message}` : message;
}

/** Shares the rejected rows with their reasons, as a file that can be corrected and imported. */
export function shareRejectedRows(
  { entity, table, header }: ImportSource,
  errors: RowError[],
  country: string,
): Promise<void> {
  const rows = Object.entries(groupBy(errors, (error) => error.rowNumber)).map(
    ([rowNumber, rowErrors]) => [
      rowNumber,
      rowErrors.map(describeError).join(" "),
      ...(table.rows[Number(rowNumber) - 1] ?? []).map(toCsvCell),
    ],
  );
  const headers = [i18n.t("transfer.import.rowColumn"), i18n.t("transfer.import.problemColumn")];
  return shareCsv(`${entity}-rejected`, [
    formatCsv([[...headers, ...header.names], ...rows], country),
  ]);
}
