import { buildFrenchCii, buildXRechnung } from "@bielora/core/invoices/formats/cii";
import { buildUbl } from "@bielora/core/invoices/formats/ubl";
import { pickBy } from "es-toolkit";
import { expect, test } from "vitest";

import { addBrokenCopy, buildFiles, issueSampleDocuments } from "./sampleDocuments";
import { validateSchematron, validateXsd } from "./validators";

const germanDocuments = {
  ...issueSampleDocuments("DE"),
  // A seller with a Steuernummer and no VAT number cannot make an intra-EU supply.
  ...issueSampleDocuments("DE", { invoicePrefix: "STNR", taxId: "314/5678/9012" }, ["intraEu"]),
};
const xRechnungFiles = buildFiles(germanDocuments, "xrechnung", buildXRechnung);
const frenchFiles = buildFiles(issueSampleDocuments("FR"), "cii", buildFrenchCii);
const ciiFiles = { ...xRechnungFiles, ...frenchFiles };
const ublFiles = buildFiles(
  { ...issueSampleDocuments("IE"), ...issueSampleDocuments("ES"), ...germanDocuments },
  "ubl",
  buildUbl,
);

const SCHEMA_ERROR = { broken: [expect.stringContaining("Schemas validity error")] };

test.each([
  ["DE", "xrechnung"],
  ["FR", "cii"],
  ["IE", "ubl"],
])(
  "%s offers %s for the invoice and credit note of each of the six sales with a buyer",
  (country, format) => {
    expect(Object.keys(buildFiles(issueSampleDocuments(country), format, String))).toHaveLength(12);
  },
);

test("only the broken CII file fails the schema", async () => {
  const files = addBrokenCopy(ciiFiles, /ram:TypeCode/g, "ram:KindCode");
  expect(
    await validateXsd("en16931/xsd/cii-d16b/CrossIndustryInvoice_100pD16B.xsd", files),
  ).toEqual(SCHEMA_ERROR);
});

test.each(["Invoice", "CreditNote"])("only the broken UBL %s fails the schema", async (root) => {
  const files = addBrokenCopy(
    pickBy(ublFiles, (xml) => xml.includes(`<${root} `)),
    /cbc:IssueDate/g,
    "cbc:Date",
  );
  expect(await validateXsd(`en16931/xsd/ubl-2.1/maindoc/UBL-${root}-2.1.xsd`, files)).toEqual(
    SCHEMA_ERROR,
  );
});

test("only the CII file with a wrong total fails the EN 16931 rules", async () => {
  const files = addBrokenCopy(ciiFiles, /<ram:GrandTotalAmount>/, "$&9");
  expect(
    await validateSchematron("en16931/rules/EN16931-CII-validation-preprocessed.sch", files),
  ).toEqual({
    broken: expect.arrayContaining(["BR-CO-15"]),
  });
});

test("only the UBL file with a wrong total fails the EN 16931 rules", async () => {
  const files = addBrokenCopy(ublFiles, /<cbc:TaxInclusiveAmount[^>]*>/, "$&9");
  expect(
    await validateSchematron("en16931/rules/EN16931-UBL-validation-preprocessed.sch", files),
  ).toEqual({
    broken: expect.arrayContaining(["BR-CO-15"]),
  });
});

test("only the file without a buyer reference fails the XRechnung rules", async () => {
  const files = addBrokenCopy(xRechnungFiles, /<ram:BuyerReference>.*<\/ram:BuyerReference>/, "");
  expect(
    await validateSchematron("en16931/rules/xrechnung/cii/XRechnung-CII-validation.sch", files),
  ).toEqual({ broken: ["BR-DE-15"] });
});

test("only the file without the seller's SIREN fails the French rules", async () => {
  const files = addBrokenCopy(
    frenchFiles,
    /<ram:SpecifiedLegalOrganization>.*?<\/ram:SpecifiedLegalOrganization>/,
    "",
  );
  expect(
    await validateSchematron("en16931/rules/france/BR-FR-Flux2-Schematron-CII.sch", files),
  ).toEqual({
    broken: [expect.stringContaining("BR-FR-10")],
  });
});
