import { ProviderError } from "@bielora/core/channels/providerError";
import { getCountryName } from "@bielora/core/company/countryNames";
import { allocateCents } from "@bielora/core/invoices/allocateCents";
import { getTaxRegion, SAFT_EXEMPTION_CODES } from "@bielora/core/invoices/countries/portugal";
import type { OutgoingDocument } from "@bielora/core/invoices/invoicingConnector";
import { getNationalTaxId } from "@bielora/core/invoices/taxNumbers";
import { isSameCategory } from "@bielora/core/invoices/totals";
import { sumBy } from "es-toolkit";
import { z } from "zod";

import { INVOICEXPRESS_DESCRIPTOR } from "./descriptor";
import { computeFingerprint } from "../common/digests";
import {
  buildDocumentNotes,
  createMissingTaxError,
  type DocumentRow,
  getDocumentReference,
  getNetUnitPriceMicros,
  listDocumentRows,
} from "../common/outgoingDocument";
import { textSchema } from "../common/schemas";

/** Common destinations whose name at InvoiceXpress is not the usual English one. */
const COUNTRY_NAMES: Record<string, string> = {
  BA: "Bosnia-Herzegovina",
  CN: "China",
  GB: "UK",
  MD: "Moldova",
  MK: "Macedonia (Former Yug. Rep.)",
  RU: "Russia",
  SN: "Sénégal",
  ST: "São Tomé and Príncipe",
  TR: "Turkey",
  US: "United States",
};

export const taxSchema = z.object({
  name: z.string(),
  value: z.coerce.number(),
  region: textSchema,
});
type Tax = z.infer<typeof taxSchema>;

/** InvoiceXpress replaces an unknown tax name with the default tax, so the name is never guessed. */
function getTaxName(taxes: Tax[], document: OutgoingDocument, row: DocumentRow): string {
  const region = getTaxRegion(row.vatRateBps, document.seller);
  const candidates = taxes.filter(({ value }) => Math.round(value * 100) === row.vatRateBps);
  const tax = candidates.find((candidate) => candidate.region === region) ?? candidates[0];
  if (!tax) throw createMissingTaxError(INVOICEXPRESS_DESCRIPTOR.name, document, row);
  return tax.name;
}

function getExemptionCode({ taxGroups }: OutgoingDocument): string | undefined {
  const codes = taxGroups.flatMap(({ treatment }) =>
    treatment === "standard" ? [] : [SAFT_EXEMPTION_CODES[treatment]],
  );
  if (codes.length > 1) {
    throw new ProviderError("provider-exemptions-mixed", {
      provider: INVOICEXPRESS_DESCRIPTOR.name,
    });
  }
  return codes[0];
}

/** A Portuguese document cannot have a negative line, so the discount lowers the other rows. */
function listDiscountedRows(document: OutgoingDocument): DocumentRow[] {
  const allRows = listDocumentRows(document);
  return document.taxGroups.flatMap((group) => {
    const groupRows = allRows.filter((row) => isSameCategory(row, group));
    const chargeRows = groupRows.filter((row) => row.amountCents >= 0);
    const amounts = allocateCents(
      sumBy(groupRows, (row) => row.amountCents),
      chargeRows.map((row) => row.amountCents),
    );
    return chargeRows.map((row, index) => ({ ...row, amountCents: amounts[index] ?? 0 }));
  });
}

function formatDate(calendarDate: string): string {
  return calendarDate.split("-").reverse().join("/");
}

export function buildCustomerPayload({
  buyer,
  customerId,
}: OutgoingDocument): { code: string } & Record<string, string> {
  if (!buyer) return { code: "consumidor-final", name: "Consumidor Final" };
  return {
    code: computeFingerprint(customerId),
    name: buyer.name,
    fiscal_id: getNationalTaxId(buyer),
    email: buyer.email,
    address: buyer.address.street,
    postal_code: buyer.address.postcode,
    city: buyer.address.city,
    country: COUNTRY_NAMES[buyer.country] ?? getCountryName(buyer.country, "en"),
  };
}

export function buildDocumentPayload(document: OutgoingDocument, taxes: Tax[]): object {
  const invoice = {
    date: formatDate(document.issueDate),
    due_date: formatDate(document.dueDate),
    reference: getDocumentReference(document),
    observations: buildDocumentNotes(document),
    tax_exemption: getExemptionCode(document),
    owner_invoice_id: document.originalDocumentId ? Number(document.originalDocumentId) : undefined,
    client: buildCustomerPayload(document),
    items: listDiscountedRows(document).map((row) => ({
      // `name` identifies the item in the account's catalogue.
      name: row.sku || row.title,
      description: row.title,
      quantity: row.qty,
      unit_price: getNetUnitPriceMicros(row, document.pricesIncludeVat) / 1e6,
      tax: { name: getTaxName(taxes, document, row) },
    })),
  };
  return { invoice, proprietary_uid: computeFingerprint(invoice) };
}
