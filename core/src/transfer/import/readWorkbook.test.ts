import { range } from "es-toolkit";
import { zipSync } from "fflate";
import { writeXlsx } from "hucre/xlsx";
import { afterEach, expect, test, vi } from "vitest";

import { checkFile } from "./checkFile";
import { readWorkbook } from "./readWorkbook";

afterEach(() => vi.unstubAllGlobals());

async function checkWorkbook(entity, ...sheets: object[]) {
  const namedSheets = sheets.map((sheet, index) => ({ name: `Sheet ${index + 1}`, ...sheet }));
  return checkFile(entity, { name: "FILE.XLSX", bytes: await writeXlsx({ sheets: namedSheets }) });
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

test("keeps the leading zeros that a number format shows", async () => {
  const { rows } = await checkWorkbook("parts", {
    rows: [
      ["sku", "title"],
      [731, "Door"],
    ],
    cells: new Map([["1,0", { value: 731, style: { numFmt: "00000" } }]]),
  });
  expect(rows[0].values.sku).toBe("00731");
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

test("yields to the event loop on a runtime without DecompressionStream", async () => {
  const rows = [["title", "price"], ...range(30_000).map((index) => ["Door", index])];
  const bytes = await writeXlsx({ sheets: [{ name: "Parts", rows }] });
  vi.stubGlobal("DecompressionStream", undefined);
  let tickCount = 0;
  const timer = setInterval(() => (tickCount += 1), 0);
  const table = await readWorkbook("parts", bytes);
  clearInterval(timer);
  expect(table.rows).toHaveLength(30_001);
  expect(tickCount).toBeGreaterThan(2);
});
