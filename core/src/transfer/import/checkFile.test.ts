import { range } from "es-toolkit";
import { describe, expect, test } from "vitest";

import { checkFile } from "./checkFile";

function checkCsv(entity, text: string, format = {}) {
  return checkFile(entity, { name: "file.csv", bytes: new TextEncoder().encode(text) }, format);
}

async function readValues(entity, text: string, format = {}) {
  const { rows, errors } = await checkCsv(entity, text, format);
  expect(errors).toEqual([]);
  return rows.map((row) => row.values);
}

async function readErrorCodes(entity, text: string, format = {}) {
  return (await checkCsv(entity, text, format)).errors.map((error) => error.code);
}

function buildVehicleCsv(...entryDates: string[]) {
  const rows = entryDates.map(
    (date, index) => `B-AB ${index};WVWZZZ1JZ3W386752;VW;Golf;2003;Diesel;1.250;${date}`,
  );
  return ["plate;vin;make;model;year;fuel;massKg;entryDate", ...rows].join("\n");
}

const HANDLE_CSV = "sku;title;location;price\n00731;Türgriff;Armazém 2;19,90";
const HANDLE = { sku: "00731", title: "Türgriff", location: "Armazém 2", priceCents: 1990 };

describe("layout", () => {
  test.each([
    ["UTF-8", HANDLE_CSV],
    ["a byte order mark and CRLF", `\uFEFF${HANDLE_CSV.replace("\n", "\r\n")}\r\n`],
    ["tabs", HANDLE_CSV.replaceAll(";", "\t")],
    ["commas", 'sku,title,location,price\n00731,Türgriff,Armazém 2,"19,90"'],
    ["a title and a sep line", `sep=;\nStock, January, all bins\n\n${HANDLE_CSV}`],
    ["empty rows", `${HANDLE_CSV.replace("\n", "\n;;;\n  \n")}\n\n`],
    ["a ruled line", HANDLE_CSV.replace("\n", "\n---;---;---;---\n")],
    ["a repeated header", `${HANDLE_CSV}\nsku;title;location;price`],
    ["a total row", `${HANDLE_CSV}\n;Total;;19,90`],
    ["a trailing delimiter", `${HANDLE_CSV};`],
    ["decomposed accents", HANDLE_CSV.normalize("NFD")],
    ["a text formula", HANDLE_CSV.replace("00731", '="00731"')],
  ])("reads a file with %s", async (_name, text) => {
    expect(await readValues("parts", text)).toEqual([HANDLE]);
  });

  test.each([
    "Nº de stock;Designação;Localização;Preço de venda",
    "Código;Denominación;Ubicación;PVP",
    "N° de stock;Désignation;Emplacement;Prix (€)",
    "STOCK NO.;Part name;Bin;Selling price",
    "Art.-Nr.;Bezeichnung;Lagerplatz;Preis in EUR",
    "Codice articolo;Descrizione;Ubicazione;Prezzo di vendita",
  ])("recognizes the header %s", async (header) => {
    expect(await readValues("parts", HANDLE_CSV.replace(/.*/, header))).toEqual([HANDLE]);
  });

  test("does not take a weight in grams for kilograms", async () => {
    const { ignoredColumns } = await checkCsv("parts", "title;Weight (g)\nClip;20");
    expect(ignoredColumns).toEqual(["Weight (g)"]);
  });

  test("reads quoted line breaks across chunk boundaries", async () => {
    const lines = range(20_000).map((index) => `${index};"Door;\n""left"""`);
    const values = await readValues("parts", ["sku;title", ...lines].join("\n"));
    expect(values).toEqual(
      range(20_000).map((index) => ({ sku: `${index}`, title: 'Door;\n"left"' })),
    );
  });
});

describe("unusable files", () => {
  test("names the encoding of a Windows-1252 file", async () => {
    const file = { name: "file.csv", bytes: Buffer.from(HANDLE_CSV, "latin1") };
    await expect(checkFile("parts", file)).rejects.toMatchObject({ code: "import-encoding" });
  });

  test.each([
    ["import-no-rows", "", {}],
    ["import-no-rows", "sku;title\n", {}],
    ["import-column-missing", "sku;price\nA1;5", { fields: "title" }],
    ["import-unclosed-quote", 'sku;title\nA1;Door\nA2;"Seat\nA3;Lamp', { row: 3 }],
    ["import-too-many-columns", `title${";x".repeat(500)}\nDoor`, { maximum: 500 }],
    ["import-too-many-rows", `title${"\nx".repeat(250_001)}`, { maximum: 250_000 }],
  ])("rejects with %s", async (code, text, params) => {
    await expect(checkCsv("parts", text)).rejects.toMatchObject({ code, params });
  });

  test("rejects more than 100 MB", async () => {
    const file = { name: "file.csv", bytes: new Uint8Array(100_000_001) };
    await expect(checkFile("parts", file)).rejects.toMatchObject({ code: "import-file-too-large" });
  });
});

describe("numbers", () => {
  test.each([
    "1234.50",
    "1.234,50",
    "1,234.5",
    "1 234,50 €",
    "€1234.50",
    "EUR 1’234.50",
    "1.2345E+03",
  ])("reads the price %s", async (price) => {
    expect(await readValues("parts", `title;price\nEngine;${price}`)).toMatchObject([
      { priceCents: 123_450 },
    ]);
  });

  test.each([
    ["1.250", "import-ambiguous-number"],
    ["8,9,5", "import-not-a-number"],
    ["19,9999", "import-not-a-number"],
    ["about 20", "import-not-a-number"],
    ["£20", "import-other-currency"],
    ["-5", "number-too-small"],
  ])("rejects the price %s with %s", async (price, code) => {
    expect(
      await readErrorCodes("parts", `title;price\nDoor;${price}`, { currency: "EUR" }),
    ).toEqual([code]);
  });

  test("settles 1.250 by the file's other numbers", async () => {
    const [engine] = await readValues("parts", "title;price\nEngine;1.250\nDoor;19,90");
    expect(engine.priceCents).toBe(125_000);
  });

  test("settles 1.250 by the chosen separator", async () => {
    const [clip] = await readValues("parts", "title;price\nClip;1.250", { decimalSeparator: "." });
    expect(clip.priceCents).toBe(125);
  });

  test("does not settle 1.250 in a file that mixes conventions", async () => {
    const codes = await readErrorCodes("parts", "title;price\nA;1.250\nB;19,90\nC;5.50");
    expect(codes).toEqual(["import-ambiguous-number"]);
  });
});

describe("dates", () => {
  test.each([
    "2026-03-14",
    "2026-03-14T09:30:00",
    "20260314",
    "14.03.2026",
    "14/3/26 09:30",
    "03/14/2026",
    "14. März 2026",
    "14 de marzo de 2026",
    "March 14th, 2026",
    "14-mar-26",
    "46095",
  ])("reads %s", async (date) => {
    expect(await readValues("vehicles", buildVehicleCsv(date))).toMatchObject([
      { entryDate: "2026-03-14" },
    ]);
  });

  test.each([
    ["01/02/2026", "import-ambiguous-date"],
    ["31.02.2026", "import-not-a-date"],
    ["March 2026", "import-not-a-date"],
  ])("rejects %s with %s", async (date, code) => {
    expect(await readErrorCodes("vehicles", buildVehicleCsv(date))).toEqual([code]);
  });

  test("settles 01/02/2026 by the file's other dates", async () => {
    const [vehicle] = await readValues("vehicles", buildVehicleCsv("01/02/2026", "03/14/2026"));
    expect(vehicle.entryDate).toBe("2026-01-02");
  });
});

describe("terms", () => {
  test("reads conditions in any language and case", async () => {
    const values = await readValues("parts", "title;condition\nA;GEBRAUCHT\nB;neuf\nC;Rigenerato");
    expect(values.map((part) => part.condition)).toEqual(["used", "new", "reman"]);
  });

  test.each(["de", "DEU", "Allemagne", "Deutschland"])("reads the country %s", async (country) => {
    expect(await readValues("customers", `name;country\nGarage;${country}`)).toMatchObject([
      { country: "DE" },
    ]);
  });
});

describe("row errors", () => {
  test("names the row, column and text of each invalid cell", async () => {
    const { errors } = await checkCsv("parts", "Stock\nTitel;Menge\nTür;1\n\n;zwei");
    expect(errors).toMatchObject([
      { rowNumber: 5, cell: { column: "Titel", text: "" }, code: "required" },
      { rowNumber: 5, cell: { column: "Menge", text: "zwei" }, code: "import-not-an-integer" },
    ]);
  });

  test.each([
    ["a repeated stock number", "sku;title\na1;Door\nA1;Seat", "import-duplicate-row"],
    ["an unquoted decimal comma", "title,price,notes\nDoor,19,90,\nSeat,5,", "import-extra-cells"],
    ["a reference in scientific notation", "title;oeRef\nDoor;8,2E+11", "import-altered-cell"],
    ["an unknown condition", "title;condition\nDoor;mint", "import-unknown-value"],
    ["an empty quantity", "title;quantity\nDoor;", "required"],
  ])("rejects %s", async (_name, text, code) => {
    expect(await readErrorCodes("parts", text)).toEqual([code]);
  });
});
