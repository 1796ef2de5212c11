import type { ProviderSettings } from "@bielora/core/channels/provider";
import { DomainError } from "@bielora/core/common/errors";
import { getCountryName } from "@bielora/core/company/countryNames";
import { getSdiRouting, PAYMENT_CODES } from "@bielora/core/invoices/countries/italy";
import type { OutgoingDocument } from "@bielora/core/invoices/invoicingConnector";
import { getNationalTaxId, getVatNumber } from "@bielora/core/invoices/taxNumbers";
import { escape } from "es-toolkit";
import { z } from "zod";

import { FATTURE_IN_CLOUD_DESCRIPTOR } from "./descriptor";
import {
  buildDocumentNotes,
  createMissingTaxError,
  type DocumentRow,
  getDocumentReference,
  listDocumentRows,
} from "../common/outgoingDocument";
import { textSchema } from "../common/schemas";

export const DOCUMENT_TYPES = { invoice: "invoice", creditNote: "credit_note" };

export const vatTypeSchema = z.object({
  id: z.int(),
  value: z.number(),
  description: textSchema,
  is_disabled: z.boolean().nullish(),
  default: z.boolean().nullish(),
});
export type VatType = z.infer<typeof vatTypeSchema>;

function findVatType(
  vatTypes: VatType[],
  settings: ProviderSettings,
  row: DocumentRow,
): VatType | undefined {
  const candidates = vatTypes.filter(({ value }) => Math.round(value * 100) === row.vatRateBps);
  if (row.treatment === "standard") return candidates.find((type) => type.default) ?? candidates[0];
  return candidates.find(({ id }) => String(id) === settings[`${row.treatment}VatTypeId`]);
}

function buildEntity({ buyer }: OutgoingDocument): object {
  if (!buyer) throw new DomainError("invoice-customer-required");
  const { street, postcode, city } = buyer.address;
  const isItalian = buyer.country === "IT";
  const hasVatNumber = buyer.isBusiness && (!isItalian || getVatNumber(buyer) !== null);
  const { recipientCode, pecAddress } = getSdiRouting(buyer);
  return {
    name: buyer.name,
    [hasVatNumber ? "vat_number" : "tax_code"]: getNationalTaxId(buyer),
    address_street: street,
    // SdI accepts only Italian postcodes.
    address_postal_code: isItalian ? postcode : "00000",
    address_city: isItalian ? city : `${postcode} ${city}`,
    country: getCountryName(buyer.country, "it"),
    e_invoice: true,
    ei_code: recipientCode,
    certified_email: pecAddress,
  };
}

export function buildDocumentData(
  document: OutgoingDocument,
  settings: ProviderSettings,
  vatTypes: VatType[],
): object {
  const { pricesIncludeVat, paymentMethod, original, seller } = document;
  const items = listDocumentRows(document).map((row) => {
    const vatType = findVatType(vatTypes, settings, row);
    if (!vatType) throw createMissingTaxError(FATTURE_IN_CLOUD_DESCRIPTOR.name, document, row);
    return {
      code: row.sku,
      name: row.title,
      qty: row.qty,
      [pricesIncludeVat ? "gross_price" : "net_price"]: row.amountCents / row.qty / 100,
      vat: { id: vatType.id },
    };
  });
  return {
    type: DOCUMENT_TYPES[document.kind],
    date: document.issueDate,
    // The subject is internal and is not printed.
    subject: getDocumentReference(document),
    // The notes are rendered as HTML.
    notes: escape(buildDocumentNotes(document)).replaceAll("\n", "<br>"),
    entity: buildEntity(document),
    use_gross_prices: pricesIncludeVat,
    items_list: items,
    payments_list: [
      {
        amount: Math.abs(document.totalCents) / 100,
        due_date: document.dueDate,
        status: "not_paid",
      },
    ],
    e_invoice: true,
    ei_data: {
      payment_method: PAYMENT_CODES[paymentMethod],
      bank_iban: paymentMethod === "transfer" && seller.iban ? seller.iban : undefined,
      invoice_number: original?.number,
      invoice_date: original?.issueDate,
    },
  };
}
