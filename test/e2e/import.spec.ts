import { range } from "es-toolkit";

import { downloadFile } from "./support/downloads";
import { expect, test } from "./support/fixtures";
import { chooseImportFile } from "./support/importFile";
import { getButton, getText, selectOption, signIn } from "./support/ui";
import { createTestCompany } from "../support/backend";

const PARTS_CSV = [
  "Bestand Januar",
  "",
  "Art.-Nr.;Bezeichnung;Wo;Menge;Preis",
  "00731;Türgriff;Armazém 2;1;19,90",
  "00732;Motor;Halle 1;zwei;1.250,00 €",
].join("\r\n");

test.beforeEach(async ({ page }) => {
  await signIn(page, (await createTestCompany()).admin, "/settings/import");
});

test("a CSV file is mapped, previewed and imported", async ({ page }) => {
  await chooseImportFile(page, "bestand.csv", PARTS_CSV);
  await expect(getButton(page, "Art.-Nr.: Stock number")).toBeVisible();
  await selectOption(page, "Wo", "Bin");
  await getButton(page, "Check rows").click();

  await expect(getText(page, "Rows ready to import: 1 of 2")).toBeVisible();
  await expect(getText(page, "00731")).toBeVisible();
  await expect(getText(page, "€19.90")).toBeVisible();
  await getButton(page, "Start import").click();
  await getButton(page, "Open the list").click();

  await expect(getText(page, "Türgriff")).toBeVisible();
  await expect(getText(page, /Armazém 2/)).toBeVisible();
});

test("the rejected rows can be saved, corrected and imported", async ({ page }) => {
  await chooseImportFile(page, "bestand.csv", PARTS_CSV);
  await getButton(page, "Check rows").click();
  await expect(getText(page, "Row 5 · Menge")).toBeVisible();
  await expect(getText(page, "This is not a whole number.")).toBeVisible();
  const { name, content } = await downloadFile(getButton(page, "Save rejected rows"));

  await page.reload();
  await chooseImportFile(page, name, content.toString().replace("zwei", "2"));
  await getButton(page, "Check rows").click();

  await expect(getText(page, "Rows ready to import: 1 of 1")).toBeVisible();
  await expect(getText(page, "€1,250.00")).toBeVisible();
});

test("a workbook with an ambiguous date is imported once the user settles it", async ({ page }) => {
  const { writeXlsx } = await import("hucre/xlsx");
  const rows = [
    ["Matrícula", "Bastidor", "Marca", "Modelo", "Año", "Combustible", "Peso", "Fecha de entrada"],
    ["1234 BCD", "VSSZZZ6LZ4R123456", "Seat", "Ibiza", 2004, "Gasolina", 1050, "01/02/2024"],
  ];
  await page.getByRole("radio", { name: "Vehicles" }).click();
  await chooseImportFile(
    page,
    "coches.xlsx",
    await writeXlsx({ sheets: [{ name: "Hoja1", rows }] }),
  );
  await getButton(page, "Check rows").click();

  await expect(getText(page, /Either the day or the month could come first/)).toBeVisible();
  await page.getByRole("radio", { name: "Day/month/year" }).click();
  await getButton(page, "Start import").click();
  await getButton(page, "Open the list").click();

  await expect(getText(page, "Seat Ibiza 2004")).toBeVisible();
});

test("a Windows-1252 file gets a message that names the encoding", async ({ page }) => {
  await chooseImportFile(page, "bestand.csv", Buffer.from(PARTS_CSV, "latin1"));
  await expect(getText(page, /The text encoding is not UTF-8/)).toBeVisible();
});

test("an interrupted import continues after a restart", async ({ page }) => {
  const csv = ["Name", ...range(600).map((index) => `Garage ${index}`)].join("\n");
  async function startImport() {
    await page.getByRole("radio", { name: "Customers" }).click();
    await chooseImportFile(page, "customers.csv", csv);
    await getButton(page, "Check rows").click();
    await getButton(page, "Start import").click();
  }
  await page.route("**/transfer", (route) =>
    route.request().postData()?.includes("Garage 599") ? route.abort() : route.continue(),
  );
  await startImport();
  await expect(getText(page, /This needs a connection/)).toBeVisible();

  await page.unrouteAll();
  await page.reload();
  await expect(getText(page, /customers\.csv stopped after 400 of 600 rows/)).toBeVisible();
  await startImport();

  await expect(getText(page, "Added").locator("..")).toHaveText("Added600");
});
