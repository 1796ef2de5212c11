import { mapValues, range } from "es-toolkit";
import { strToU8, unzipSync, zipSync } from "fflate";
import { writeXlsx } from "hucre/xlsx";
import { afterEach, expect, test, vi } from "vitest";

import { checkFile } from "./checkFile";
import { readWorkbook } from "./readWorkbook";

afterEach(() => vi.restoreAllMocks());

async function checkWorkbook(entity, ...sheets: object[]) {
  const namedSheets = sheets.map((sheet, index) => ({ name: `Sheet ${index + 1}`, ...sheet }));
  return checkFile(entity, { name: "FILE.XLSX", bytes: await writeXlsx({ sheets: namedSheets }) });
}

/** Builds a workbook of one row, with markup that `writeXlsx` does not produce. */
function buildWorkbook(cellsXml: string, propertiesXml = "") {
  const entries = {
    "_rels/.rels": `<Relationships>
      <Relationship Type="relationships/officeDocument" Target="xl/workbook.xml"/>
    </Relationships>`,
    "xl/workbook.xml": `<workbook>${propertiesXml}<sheets><sheet name="A" r:id="1"/></sheets></workbook>`,
    "xl/_rels/workbook.xml.rels": `<Relationships>
      <Relationship Id="1" Type="relationships/worksheet" Target="/xl/sheet.xml"/>
      <Relationship Id="2" Type="relationships/sharedStrings" Target="sharedStrings.xml"/>
      <Relationship Id="3" Type="relationships/styles" Target="styles.xml"/>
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
  ["a formula's empty text", '<c t="str"><f>""</f><v></v></c><c><v>1</v></c>', [null, 1]],
  ["a formula without a result", "<c><f>2*3</f><v/></c>", ["#N/A"]],
  ["a built-in date format", '<c s="1"><v>46095.5</v></c>', [new Date("2026-03-14")]],
  ["an ISO date", '<c t="d"><v>2026-03-14T00:00:00</v></c>', [new Date("2026-03-14")]],
])("reads %s", async (_name, cellsXml, expected) => {
  expect((await readWorkbook("parts", buildWorkbook(cellsXml))).rows).toEqual([expected]);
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

test("rejects a workbook whose worksheet is cut off", async () => {
  const entries = unzipSync(buildWorkbook("<c><v>1</v></c>"));
  const bytes = zipSync({ ...entries, "xl/sheet.xml": entries["xl/sheet.xml"].subarray(0, -24) });
  await expect(readWorkbook("parts", bytes)).rejects.toMatchObject({
    code: "import-workbook-unreadable",
  });
});

test("yields to the event loop while it inflates and parses the shared strings", async () => {
  const items = range(50_000).map((index) => `<si><t>Door ${index}</t></si>`);
  const bytes = zipSync({
    ...unzipSync(buildWorkbook('<c t="s"><v>0</v></c>')),
    "xl/sharedStrings.xml": strToU8(`<sst>${items.join("")}</sst>`),
  });
  // Each reading of this clock ends a time slice, so the count does not depend on the machine.
  let nowMs = 0;
  vi.spyOn(Date, "now").mockImplementation(() => (nowMs += 1000));
  const setTimeoutSpy = vi.spyOn(globalThis, "setTimeout");
  await readWorkbook("parts", bytes);
  expect(setTimeoutSpy.mock.calls.length).toBeGreaterThan(50);
});
