import { visitElements } from "./archive";
import type { Workbook } from "./workbook";
import { assertColumnCount, type Cell, createRowCollector } from "../table";

interface CellContent {
  valueText: string;
  inlineText: string;
  hasFormula: boolean;
}

const EMPTY_CONTENT: CellContent = { valueText: "", inlineText: "", hasFormula: false };

/** Converts the letters of a cell reference to an index: "C7" gives 2. */
function getColumnIndex(cellReference: string): number {
  let columnNumber = 0;
  for (const letter of cellReference.replace(/\d+$/, "")) {
    columnNumber = columnNumber * 26 + letter.charCodeAt(0) - "A".charCodeAt(0) + 1;
  }
  return columnNumber - 1;
}

/** A workbook stores a control character as its hexadecimal code, such as `_x000D_`. */
function unescapeText(text: string): string {
  return text.replace(/_x([0-9A-Fa-f]{4})_/g, (_escape, code: string) =>
    String.fromCharCode(parseInt(code, 16)),
  );
}

function convertCell(workbook: Workbook, content: CellContent, type = "n", styleIndex = "0"): Cell {
  const text = content.inlineText || content.valueText;
  // A program without a formula engine stores no result, which is not the same as an empty cell.
  if (text === "") return content.hasFormula && type !== "str" ? "#N/A" : null;
  switch (type) {
    case "n":
      return workbook.numberConverters[Number(styleIndex)]?.(Number(text)) ?? Number(text);
    case "s":
      return unescapeText(workbook.sharedStrings[Number(text)] ?? "#REF!");
    case "b":
      return text === "1" || text === "true";
    case "d":
      return new Date(text.slice(0, "YYYY-MM-DD".length));
    default:
      return unescapeText(text);
  }
}

export async function readWorksheet(workbook: Workbook, path: string): Promise<Cell[][]> {
  const { rows, addRow } = createRowCollector();
  let rowNumber = 0;
  let columnIndex = -1;
  let cells: Cell[] = [];
  let content = { ...EMPTY_CONTENT };

  function addCell(cell: Cell): void {
    assertColumnCount(columnIndex + 1);
    while (cells.length < columnIndex) cells.push(null);
    cells[columnIndex] = cell;
  }

  // Elements: c is a cell, with its formula f, value v or inline text t; rPh is a phonetic reading.
  // Attributes: r is the reference, t the value's type and s the style index.
  await visitElements(workbook.archive, path, ({ name, parentName, attributes, text }) => {
    if (name === "v" && parentName === "c") {
      content.valueText = text;
    } else if (name === "t" && parentName !== "rPh") {
      content.inlineText += text;
    } else if (name === "f") {
      content.hasFormula = true;
    } else if (name === "c") {
      columnIndex = attributes.r ? getColumnIndex(attributes.r) : columnIndex + 1;
      const cell = convertCell(workbook, content, attributes.t, attributes.s);
      if (cell !== null) addCell(cell);
      content = { ...EMPTY_CONTENT };
    } else if (name === "row") {
      rowNumber = Number(attributes.r ?? rowNumber + 1);
      addRow(rowNumber - 1, cells);
      cells = [];
      columnIndex = -1;
    }
  });
  return rows;
}
