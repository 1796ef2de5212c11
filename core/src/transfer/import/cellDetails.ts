// hucre's row stream has no formats or formulas. They take a second, blocking read of the sheet.
import { unescape } from "es-toolkit";
import { strFromU8, type Unzipped } from "fflate";
import { type Cell as WorkbookCell, formatValue, readXlsx } from "hucre";

import { MAX_EXACT_NUMBER } from "./table";

const FORMAT_LITERALS = /"[^"]*"|\\.|[\s-]/g;
const FORMAT_CODE_XML = /formatCode="([^"]*)"/g;
const FORMULA_WITHOUT_RESULT_XML = /<\/f>(?!<v>[^<])/;

/** The number 731 with the format "00000" is shown, and meant, as 00731. */
function isZeroPadded(formatCode: string): boolean {
  return /^0[0#]+$/.test(formatCode.replace(FORMAT_LITERALS, ""));
}

export function needsCellDetails(entries: Unzipped): boolean {
  return Object.values(entries).some((bytes) => {
    const xml = strFromU8(bytes);
    const formatCodes = [...xml.matchAll(FORMAT_CODE_XML)].map(([, code = ""]) => unescape(code));
    return formatCodes.some(isZeroPadded) || FORMULA_WITHOUT_RESULT_XML.test(xml);
  });
}

/** Returns null if the cell's plain value is what the user sees. */
function getDisplayedText({ value, formula, style }: WorkbookCell): string | null {
  // A program without a formula engine stores no result, which is not the same as an empty cell.
  if (formula !== undefined && value === null) return "#N/A";
  const formatCode = style?.numFmt ?? "";
  const isExactInteger = Number.isInteger(value) && Number(value) <= MAX_EXACT_NUMBER;
  return isExactInteger && isZeroPadded(formatCode) ? formatValue(value, formatCode) : null;
}

/** Returns the text of each cell whose format or formula changes its meaning, by "row,column". */
export async function readDisplayedTexts(
  archive: Uint8Array,
  sheetName: string,
): Promise<Map<string, string>> {
  const workbook = await readXlsx(archive, { sheets: [sheetName], readStyles: true });
  const textsByAddress = new Map<string, string>();
  for (const [address, cell] of workbook.sheets[0]?.cells ?? []) {
    const text = getDisplayedText(cell);
    if (text !== null) textsByAddress.set(address, text);
  }
  return textsByAddress;
}
