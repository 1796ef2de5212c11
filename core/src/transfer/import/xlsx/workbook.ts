import type JSZip from "jszip";
import { format as formatNumber, isDateFormat } from "numfmt";

import { openArchive, visitElements } from "./archive";
import { convertSerialToDate } from "../parseDate";
import { type Cell, MAX_EXACT_NUMBER } from "../table";

/** Converts a stored number to the value that its cell's format stands for. */
type NumberConverter = (value: number) => Cell;

export interface Workbook {
  archive: JSZip;
  /** The archive path of each visible worksheet, in tab order. */
  sheetPathsByName: Map<string, string>;
  sharedStrings: string[];
  /** By style index. */
  numberConverters: NumberConverter[];
}

interface Relationship {
  id: string | undefined;
  type: string | undefined;
  path: string;
}

/** A workbook does not store the codes of these built-in date and time formats. */
const DATE_FORMAT_IDS = ["14", "15", "16", "17", "18", "19", "20", "21", "22", "45", "46", "47"];

/** The days from the 1900 date system's epoch to that of the 1904 system. */
const EPOCH_1904_OFFSET_DAYS = 1462;

const FORMAT_LITERALS = /"[^"]*"|\\.|[\s-]/g;

/** Lists the entries to which the entry at `sourcePath` refers. "" stands for the archive itself. */
async function readRelationships(archive: JSZip, sourcePath: string): Promise<Relationship[]> {
  const directory = sourcePath.slice(0, sourcePath.lastIndexOf("/") + 1);
  const fileName = sourcePath.slice(directory.length);
  const relationships: Relationship[] = [];
  await visitElements(archive, `${directory}_rels/${fileName}.rels`, ({ attributes }) => {
    const { Id: id, Type: typeUri, Target: target } = attributes;
    if (!target) return;
    const path = target.startsWith("/") ? target.slice(1) : directory + target;
    relationships.push({ id, type: typeUri?.split("/").at(-1), path });
  });
  return relationships;
}

async function readSharedStrings(archive: JSZip, path: string): Promise<string[]> {
  const sharedStrings: string[] = [];
  let itemText = "";
  await visitElements(archive, path, ({ name, parentName, text }) => {
    // `rPh` holds a phonetic reading, which the cell does not show.
    if (name === "t" && parentName !== "rPh") itemText += text;
    if (name === "si") {
      sharedStrings.push(itemText);
      itemText = "";
    }
  });
  return sharedStrings;
}

function createNumberConverter(
  formatId: string,
  formatCode: string,
  epochOffsetDays: number,
): NumberConverter {
  if (DATE_FORMAT_IDS.includes(formatId) || isDateFormat(formatCode)) {
    return (serial) => convertSerialToDate(serial + epochOffsetDays);
  }
  // The number 731 with the format "00000" is shown, and meant, as 00731.
  const isZeroPadded = /^0[0#]+$/.test(formatCode.replace(FORMAT_LITERALS, ""));
  return (value) =>
    isZeroPadded && Number.isInteger(value) && value <= MAX_EXACT_NUMBER
      ? formatNumber(formatCode, value)
      : value;
}

async function readNumberConverters(
  archive: JSZip,
  path: string,
  epochOffsetDays: number,
): Promise<NumberConverter[]> {
  const formatCodesById = new Map<string, string | undefined>();
  const converters: NumberConverter[] = [];
  await visitElements(archive, path, ({ parentName, attributes }) => {
    const formatId = attributes.numFmtId ?? "0";
    if (parentName === "numFmts") formatCodesById.set(formatId, attributes.formatCode);
    if (parentName === "cellXfs") {
      const formatCode = formatCodesById.get(formatId) ?? "General";
      converters.push(createNumberConverter(formatId, formatCode, epochOffsetDays));
    }
  });
  return converters;
}

/** Reads the list of sheets of an xlsx file, and the strings and formats that they share. */
export async function openWorkbook(bytes: Uint8Array): Promise<Workbook> {
  const archive = await openArchive(bytes);
  const root = (await readRelationships(archive, "")).find(({ type }) => type === "officeDocument");
  if (!root) throw new Error("The archive has no officeDocument relationship");
  const relationships = await readRelationships(archive, root.path);
  const sheetPathsByName = new Map<string, string>();
  let epochOffsetDays = 0;
  await visitElements(archive, root.path, ({ attributes }) => {
    const { name, state = "visible", date1904 } = attributes;
    if (date1904 === "1" || date1904 === "true") epochOffsetDays = EPOCH_1904_OFFSET_DAYS;
    const relationshipId = Object.entries(attributes).find(([key]) => key.endsWith(":id"))?.[1];
    const sheet = relationships.find(
      ({ id, type }) => id === relationshipId && type === "worksheet",
    );
    if (sheet && name && state === "visible") sheetPathsByName.set(name, sheet.path);
  });
  const strings = relationships.find(({ type }) => type === "sharedStrings");
  const styles = relationships.find(({ type }) => type === "styles");
  return {
    archive,
    sheetPathsByName,
    sharedStrings: strings ? await readSharedStrings(archive, strings.path) : [],
    numberConverters: styles
      ? await readNumberConverters(archive, styles.path, epochOffsetDays)
      : [],
  };
}
