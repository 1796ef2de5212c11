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
    [
      "a subtotal and a grand total",
      `${HANDLE_CSV}\n;Sous-total;;19,90\n;Total général;;19,90 EUR`,
    ],
    ["an MS-DOS end-of-file character", `${HANDLE_CSV}\r\n\u001A`],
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
    "Stock #;Part Description;Location;Retail Price",
    "Art.-Nr.;Bezeichnung;Lagerplatz;Preis in EUR",
    "Codice articolo;Descrizione;Ubicazione;Prezzo di vendita",
    "Cód. artículo;Descripción;Ubicación;P.V.P.",
  ])("recognizes the header %s", async (header) => {
    expect(await readValues("parts", HANDLE_CSV.replace(/.*/, header))).toEqual([HANDLE]);
  });

  test.each([
    ["Referência;Designação", { oeRef: "P1" }],
    ["Referência;Designação;Ref. Original", { sku: "P1" }],
  ])("reads the first column of %s", async (header, expected) => {
    expect(await readValues("parts", `${header}\nP1;Farolim`)).toMatchObject([expected]);
  });

  test("does not take a weight in grams for kilograms", async () => {
    const { ignoredColumns } = await checkCsv("parts", "title;Weight (g)\nClip;20");
    expect(ignoredColumns).toEqual(["Weight (g)"]);
  });

  test.each(["NULL", "\\N"])("reads a database's %s as an empty cell", async (nullText) => {
    const values = await readValues("parts", `title;oeRef;price\nDoor;${nullText};${nullText}`);
    expect(values).toEqual([{ title: "Door" }]);
  });

  test("reads rows whose empty last cells are omitted", async () => {
    const values = await readValues(
      "parts",
      "sku;title;bin;price\nA1;Door;B1;5\nA2;Seat;B2\nA3;Lamp;B3",
    );
    expect(values.map((part) => part.sku)).toEqual(["A1", "A2", "A3"]);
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

  test("reads the dash of an accounting format as an empty cell", async () => {
    expect(await readValues("parts", "title;cost\nDoor; -   € ")).toEqual([{ title: "Door" }]);
  });

  test("reads 1.250,- as a whole amount", async () => {
    const [engine] = await readValues("parts", "title;price\nEngine;1.250,-");
    expect(engine.priceCents).toBe(125_000);
  });

  test("rejects an amount whose header names another currency", async () => {
    const codes = await readErrorCodes("parts", "title;Price (GBP)\nDoor;20", { currency: "EUR" });
    expect(codes).toEqual(["import-other-currency"]);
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

  test("reads a UTC timestamp as the date in the company's time zone", async () => {
    const csv = buildVehicleCsv("2025-12-31T23:00:00.000Z");
    const [vehicle] = await readValues("vehicles", csv, { country: "DE" });
    expect(vehicle.entryDate).toBe("2026-01-01");
  });

  test.each(["2.003", "03/2003", "14.03.2003"])("reads the year of %s", async (text) => {
    const csv = buildVehicleCsv("2026-03-14").replace(";2003;", `;${text};`);
    expect(await readValues("vehicles", csv)).toMatchObject([{ year: 2003 }]);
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

describe("customers", () => {
  test.each([
    ["Cognome;Nome\nEsempio;Cliente", { name: "Cliente Esempio" }],
    ["Nom;Prénom\nExemple;Client", { name: "Client Exemple" }],
    ["Kunde;Vorname;Nachname\n1001;Kunde;Beispiel", { name: "Kunde Beispiel" }],
    ["Firma;Vorname;Name\nAutohaus Nord;Kunde;Beispiel", { name: "Autohaus Nord" }],
    ["Firma;Vorname;Name\n;Kunde;Beispiel", { name: "Kunde Beispiel" }],
    ["Name;Straße;Hausnr.\nGarage;Hafenweg;12a", { name: "Garage", street: "Hafenweg 12a" }],
    ["Name;Telefon;Mobil\nGarage;;0170 1234", { name: "Garage", phone: "0170 1234" }],
    [
      "Nome;Partita IVA;Codice fiscale\nGarage;;AAAAAA00A00A000J",
      { name: "Garage", taxId: "AAAAAA00A00A000J" },
    ],
  ])("combines the columns of %j", async (text, expected) => {
    expect(await readValues("customers", text, { country: "DE" })).toStrictEqual([expected]);
  });

  test("puts a French house number before the street", async () => {
    const text = "Nom;N° de rue;Rue\nGarage;12;rue du Port";
    const [customer] = await readValues("customers", text, { country: "FR" });
    expect(customer.street).toBe("12 rue du Port");
  });

  test.each([
    ["name;postcode\nGarage;8001", "ES", { postcode: "08001" }],
    ["name;postcode;country\nGarage;1067;DE", "AT", { postcode: "01067" }],
    ["name;postcode;country\nGarage;6020;AT", "DE", { postcode: "6020" }],
    ["name;taxId\nGarage;1234567897", "IT", { taxId: "01234567897" }],
  ])("restores the leading zeros of %j for a company in %s", async (text, country, expected) => {
    expect(await readValues("customers", text, { country })).toMatchObject([expected]);
  });

  test("does not identify customers by Portugal's final-consumer number", async () => {
    const values = await readValues("customers", "Nome;NIF\nOficina;999999990\nGaragem;999999990");
    expect(values).toEqual([{ name: "Oficina" }, { name: "Garagem" }]);
  });

  test("keeps a customer named Total", async () => {
    const values = await readValues("customers", "Nom;Téléphone\nTotal;0123456789\nGarage;");
    expect(values.map((customer) => customer.name)).toEqual(["Total", "Garage"]);
  });

  test("reports a missing name at its first column", async () => {
    const { errors } = await checkCsv("customers", "Vorname;Nachname;Ort\n;;Kiel");
    expect(errors).toMatchObject([{ code: "required", cell: { column: "Vorname" } }]);
  });
});

describe("row errors", () => {
  test("rejects both lines of a row that an unquoted line break splits", async () => {
    const text = "sku;title;notes;price\nA1;Door;Dent\nlower edge;19,90\nA2;Seat;;5";
    expect((await checkCsv("parts", text)).errors).toMatchObject([
      { rowNumber: 2, code: "import-missing-cells" },
      { rowNumber: 3, code: "import-missing-cells" },
    ]);
  });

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
    ["a report's footer", "title;price\nDoor;5\nPage 1 of 1", "import-missing-cells"],
    ["an unknown condition", "title;condition\nDoor;mint", "import-unknown-value"],
    ["an empty quantity", "title;quantity\nDoor;", "required"],
  ])("rejects %s", async (_name, text, code) => {
    expect(await readErrorCodes("parts", text)).toEqual([code]);
  });
});
