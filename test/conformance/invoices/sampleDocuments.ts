import type { XmlFormat } from "@bielora/core/invoices/countries/countryRules";
import { listAvailableFormats } from "@bielora/core/invoices/formats/availableFormats";
import type { IssuedInvoice } from "@bielora/core/invoices/invoice";
import { mapValues, omit, pickBy } from "es-toolkit";

import { SAMPLE_COMPANIES } from "../../../dev/seed/sampleCompanies";
import { createSampleIssuer } from "../../support/sampleInvoices";

type SampleCountry = keyof typeof SAMPLE_COMPANIES;

const SPECIAL_TEXT = "R&D; <b> “Škoda” l’atelier 🚗 ]]> #1 #2";

function buildBuyer(country: SampleCountry, overrides = {}) {
  const buyer = { id: "customer", name: SPECIAL_TEXT, isBusiness: true, eInvoiceAddress: "" };
  return { ...SAMPLE_COMPANIES[country], ...buyer, ...overrides };
}

function buildLines(treatment: string) {
  return [
    { sku: "A&1", title: SPECIAL_TEXT, qty: 3, unitPriceCents: 13_345, costCents: 5000, treatment },
    { title: "🔧", qty: 1, unitPriceCents: 999, treatment },
  ];
}

function listSales(country: SampleCountry) {
  const customer = buildBuyer(country);
  const adjustments = { discountCents: 1002, shippingCents: 790 };
  const consumerTaxId = country === "IT" ? "AAAAAA00A00A000J" : "";
  const reducedRateLine = { unitPriceCents: 2500, vatRateBps: country === "PT" ? 600 : 1000 };
  return {
    standard: {
      customer,
      lines: buildLines("standard"),
      ...adjustments,
      terms: { note: SPECIAL_TEXT },
    },
    consumer: {
      customer: buildBuyer(country, { isBusiness: false, taxId: consumerTaxId }),
      lines: [...buildLines("standard"), reducedRateLine],
      ...adjustments,
      pricesIncludeVat: true,
      terms: { isPaid: true, paymentMethod: "card" },
    },
    intraEu: {
      customer: buildBuyer(country === "IE" ? "DE" : "IE"),
      lines: buildLines("intraEu"),
      ...adjustments,
    },
    export: {
      customer: buildBuyer(country, { country: "CH", taxId: "CHE-123.456.788" }),
      lines: buildLines("export"),
      ...adjustments,
    },
    margin: {
      customer,
      lines: [...buildLines("margin"), { unitPriceCents: 2000 }],
      ...adjustments,
    },
    reverseCharge: {
      customer,
      lines: buildLines("reverseCharge"),
      terms: { paymentMethod: "cash" },
    },
    ...(country !== "IT" && { walkIn: { lines: buildLines("standard") } }),
  };
}

/** Issues an invoice and a partial credit note for each treatment, keyed by a file name. */
export function issueSampleDocuments(
  country: SampleCountry,
  companyOverrides = {},
  omittedSales = [],
): Record<string, IssuedInvoice> {
  const issuer = createSampleIssuer(country, { name: SPECIAL_TEXT, ...companyOverrides });
  const documents = {};
  for (const [name, sale] of Object.entries(omit(listSales(country), omittedSales))) {
    const invoice = issuer.issueInvoice(sale);
    const quantities = invoice.lines.map(() => 1);
    documents[`${invoice.number}-${country}-${name}`] = invoice;
    documents[`${invoice.number}-${country}-${name}-credit`] = issuer.issueCreditNote(
      invoice,
      quantities,
    );
  }
  return documents;
}

/** Builds the file of each document for which the app offers `format`. */
export function buildFiles(
  documents: Record<string, IssuedInvoice>,
  format: XmlFormat,
  buildXml: (invoice: IssuedInvoice) => string,
) {
  const offered = pickBy(documents, (invoice) => listAvailableFormats(invoice).includes(format));
  return mapValues(offered, (invoice) => buildXml(invoice));
}

/** Adds a document named `broken`: the first file, with `pattern` replaced. */
export function addBrokenCopy(files: Record<string, string>, pattern: RegExp, replacement: string) {
  return { ...files, broken: Object.values(files)[0].replace(pattern, replacement) };
}
