import { computeSha256 } from "@bielora/backend/domains/invoices/records";
import { buildFatturaPa } from "@bielora/core/invoices/formats/fatturaPa";
import { buildSaft } from "@bielora/core/invoices/formats/saft";
import { buildVerifactuXml } from "@bielora/core/invoices/formats/verifactu";
import { mapValues, sumBy } from "es-toolkit";
import { expect, test } from "vitest";

import { addBrokenCopy, buildFiles, issueSampleDocuments } from "./sampleDocuments";
import { validateXsd, validateXsd11 } from "./validators";
import { DEMO_PRODUCER } from "../../../dev/fakes/invoicing";
import { SAMPLE_COMPANIES } from "../../../dev/seed/sampleCompanies";
import { TEST_CERTIFICATION } from "../../support/portugueseCertification";

function sumElementCents(xml: string, elementName: string): number {
  const matches = [...xml.matchAll(new RegExp(`<${elementName}>([^<]+)`, "g"))];
  return sumBy(matches, ([, amount]) => Math.round(Number(amount) * 100));
}

function buildSaftFile(invoices): string {
  return buildSaft({
    company: SAMPLE_COMPANIES.PT,
    certification: TEST_CERTIFICATION,
    period: { from: "2027-03-01", to: "2027-03-31" },
    createdDate: "2027-04-01",
    invoices: invoices.map((invoice) => ({ ...invoice, createdBy: "user" })),
    computeSha256,
  });
}

const fatturaPaFiles = buildFiles(
  issueSampleDocuments("IT", { invoicePrefix: "ABCDEFGH" }),
  "fatturapa",
  buildFatturaPa,
);
const saftFile = buildSaftFile(Object.values(issueSampleDocuments("PT")));

test("only the FatturaPA file with an unknown type fails the schema", async () => {
  const files = addBrokenCopy(fatturaPaFiles, /TD01/, "TD99");
  expect(await validateXsd("fatturapa/Schema_del_file_xml_FatturaPA_v1.2.2.xsd", files)).toEqual({
    broken: [expect.stringContaining("TD99")],
  });
});

test.each(Object.entries(fatturaPaFiles))(
  "the lines of %s add up to its taxable amounts",
  (_name, xml) => {
    expect(sumElementCents(xml, "PrezzoTotale")).toBe(sumElementCents(xml, "ImponibileImporto"));
  },
);

test("a FatturaPA invoice states a supply date that precedes its issue date", () => {
  expect(Object.values(fatturaPaFiles)[0]).toContain("<DataInizioTrasporto>2027-03-12<");
});

test("only the Verifactu message with an unknown type fails the schema", async () => {
  const invoices = Object.values(issueSampleDocuments("ES"));
  const submission = {
    taxpayer: invoices[0].seller,
    producer: DEMO_PRODUCER,
    installationId: "company",
  };
  const messages = {
    prompt: buildVerifactuXml(invoices, { ...submission, isDelayed: false }),
    delayed: buildVerifactuXml(invoices, { ...submission, isDelayed: true }),
  };
  expect(
    await validateXsd("verifactu/SuministroLR.xsd", addBrokenCopy(messages, />F1</, ">F9<")),
  ).toEqual({ broken: [expect.stringContaining("F9")] });
});

test("only the SAF-T file without the legal number form fails the schema", async () => {
  const files = addBrokenCopy(
    { month: saftFile, emptyMonth: buildSaftFile([]) },
    /FT FT-2027\/00001/,
    "FT-2027-00001",
  );
  const encodedFiles = mapValues(files, (xml) => Buffer.from(xml, "latin1"));
  expect(await validateXsd11("saft-pt/saftpt1.04_01.xsd", encodedFiles)).toEqual({
    broken: [expect.stringContaining("InvoiceNo")],
  });
});

test.each(["Credit", "Debit"])("the SAF-T lines add up to Total%s", (side) => {
  expect(sumElementCents(saftFile, `${side}Amount`)).toBe(
    sumElementCents(saftFile, `Total${side}`),
  );
});
