import { mapValues } from "es-toolkit";
import { strToU8, zipSync } from "fflate";
import { writeXlsx } from "hucre/xlsx";
import { expect, test } from "vitest";

import { checkFile } from "./checkFile";
import { parseDateCell } from "./parseDate";
import { readWorkbook } from "./readWorkbook";

const RELATIONSHIP_NAMESPACE =
  "http://schemas.openxmlformats.org/officeDocument/2006/relationships";

async function checkWorkbook(entity, ...sheets: object[]) {
  const namedSheets = sheets.map((sheet, index) => ({ name: `Sheet ${index + 1}`, ...sheet }));
  return checkFile(entity, { name: "FILE.XLSX", bytes: await writeXlsx({ sheets: namedSheets }) });
}

/** Builds a workbook of one row, with markup that `writeXlsx` does not produce. */
function buildWorkbook(cellsXml: string, propertiesXml = "") {
  const entries = {
    "[Content_Types].xml": "<Types/>",
    "_rels/.rels": `<Relationships>
      <Relationship Id="1" Type="${RELATIONSHIP_NAMESPACE}/officeDocument" Target="xl/workbook.xml"/>
    </Relationships>`,
    "xl/workbook.xml": `<workbook>${propertiesXml}<sheets><sheet name="A" r:id="1"/></sheets></workbook>`,
    "xl/_rels/workbook.xml.rels": `<Relationships>
      <Relationship Id="1" Type="${RELATIONSHIP_NAMESPACE}/worksheet" Target="/xl/sheet.xml"/>
      <Relationship Id="2" Type="${RELATIONSHIP_NAMESPACE}/sharedStrings" Target="sharedStrings.xml"/>
      <Relationship Id="3" Type="${RELATIONSHIP_NAMESPACE}/styles" Target="styles.xml"/>
    </Relationships>`,
    "xl/sharedStrings.xml": `<sst><si>
      <r><t>Tür </t></r><r><rPr><b/></rPr><t>&amp; Tor</t></r><rPh><t>phonetic</t></rPh>
    </si></sst>`,
    "xl/styles.xml": `<styleSheet>
      <cellStyleXfs><xf numFmtId="0"/></cellStyleXfs>
      <cellXfs><xf numFmtId="0"/><xf numFmtId="14"/></cellXfs>
    </styleSheet>`,
    "xl/sheet.xml": `<worksheet><sheetData><row>${cellsXml}</row></sheetData></worksheet>`,
  };
  return zipSync(mapValues(entries, (xml) => strToU8(xml)));
}

test("reads a number cell without its binary noise", async () => {
  const { rows } = await checkWorkbook("parts", {
    rows: [
      ["title", "price"],
      ["Door", 0.1 + 0.2],
    ],
  });
  expect(rows).toEqual([{ rowNumber: 2, values: { title: "Door", priceCents: 30 } }]);
});

test("reads a date cell", async () => {
  const { rows } = await checkWorkbook("vehicles", {
    rows: [
      ["plate", "vin", "make", "model", "year", "fuel", "mass", "date"],
      ["AB-12", "VF32AKFWA12345678", "Peugeot", 206, 2004, "essence", 950, new Date("2026-01-02")],
    ],
  });
  expect(rows[0].values.entryDate).toBe("2026-01-02");
});

test.each([
  ["00000", 731, "00731"],
  ["0000\\-000", 1_000_001, "1000-001"],
  ['"A-"0000', 12, "A-0012"],
  ["#,##0.00", 1234, "1234"],
])("reads a code in the number format %s", async (numFmt, value, expected) => {
  const { rows } = await checkWorkbook("parts", {
    rows: [
      ["sku", "title"],
      [value, "Door"],
    ],
    cells: new Map([["1,0", { value, style: { numFmt } }]]),
  });
  expect(rows[0].values.sku).toBe(expected);
});

test.each([
  ["a shared string with formatted runs", '<c t="s"><v>0</v></c>', ["Tür & Tor"]],
  ["an inline string", '<c t="inlineStr"><is><t>a_x000A_b</t></is></c>', ["a\nb"]],
  ["an inline string beside a value", '<c t="inlineStr"><v>1.0</v><is><t>1.</t></is></c>', ["1."]],
  ["a namespace prefix", '<x:c r="A1"><x:v>5</x:v></x:c>', [5]],
  ["a cell after omitted ones", '<c r="A1"/><c r="C1" t="b"><v>1</v></c>', [null, null, true]],
  ["a formula's result", "<c><f>2*3</f><v>6</v></c>", [6]],
  ["a formula's empty text", '<c t="str"><f>""</f><v></v></c><c><v>1</v></c>', ["", 1]],
  ["a formula without a result", "<c><f>2*3</f><v/></c>", ["#N/A"]],
])("reads %s", async (_name, cellsXml, expected) => {
  expect((await readWorkbook("parts", buildWorkbook(cellsXml))).rows).toEqual([expected]);
});

test.each([
  ["a serial number with a time", '<c s="1"><v>46095.5</v></c>'],
  ["an ISO date cell", '<c t="d"><v>2026-03-14T00:00:00</v></c>'],
])("reads the date of %s", async (_name, cellXml) => {
  const { rows } = await readWorkbook("parts", buildWorkbook(cellXml));
  expect(parseDateCell(rows[0][0], null, "Europe/Madrid")).toBe("2026-03-14");
});

test("reads the 1904 date system of older Mac workbooks", async () => {
  const bytes = buildWorkbook('<c s="1"><v>44633</v></c>', '<workbookPr date1904="1"/>');
  expect((await readWorkbook("parts", bytes)).rows).toEqual([[new Date("2026-03-14")]]);
});

test("rejects a bin that the spreadsheet turned into a date", async () => {
  const { errors } = await checkWorkbook("parts", {
    rows: [
      ["title", "bin"],
      ["Door", new Date("2026-02-01")],
    ],
  });
  expect(errors).toMatchObject([{ code: "import-altered-cell", cell: { column: "bin" } }]);
});

test("skips a cover sheet", async () => {
  const { rows } = await checkWorkbook(
    "parts",
    { rows: [["Stock list"]] },
    { rows: [["title"], ["Door"]] },
  );
  expect(rows).toMatchObject([{ values: { title: "Door" } }]);
});

test("skips a hidden sheet", async () => {
  const { rows } = await checkWorkbook(
    "parts",
    { rows: [["title"], ["Seat"]], hidden: true },
    { rows: [["title"], ["Door"]] },
  );
  expect(rows).toMatchObject([{ values: { title: "Door" } }]);
});

test("reads a sheet with a formatted empty cell in its last possible row", async () => {
  const bytes = buildWorkbook(
    '<c r="A1"><v>1</v></c></row><row r="1048576"><c r="Z1048576" s="1"/>',
  );
  expect((await readWorkbook("parts", bytes)).rows).toEqual([[1]]);
});

test("rejects a file that is not a workbook", async () => {
  const file = { name: "file.xls", bytes: new Uint8Array([0xd0, 0xcf, 0x11, 0xe0]) };
  await expect(checkFile("parts", file)).rejects.toMatchObject({
    code: "import-workbook-unreadable",
  });
});

test("rejects a workbook that unpacks to more than 100 MB", async () => {
  const bytes = Buffer.from(zipSync({ "xl/workbook.xml": new Uint8Array(1) }, { level: 0 }));
  const uncompressedSizeOffset = bytes.lastIndexOf("PK\x01\x02") + 24;
  bytes.writeUInt32LE(100_000_001, uncompressedSizeOffset);
  await expect(readWorkbook("parts", bytes)).rejects.toMatchObject({
    code: "import-file-too-large",
  });
});

test("rejects a truncated file", async () => {
  const bytes = buildWorkbook("<c><v>1</v></c>").subarray(0, -100);
  await expect(readWorkbook("parts", bytes)).rejects.toMatchObject({
    code: "import-workbook-unreadable",
  });
});
