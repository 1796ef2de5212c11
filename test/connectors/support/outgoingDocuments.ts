import { COUNTRY_DEFAULTS } from "@bielora/core/company/countries";
import { buildCreditNoteContent } from "@bielora/core/invoices/creditNote";
import { buildInvoiceContent } from "@bielora/core/invoices/invoiceContent";
import type { OutgoingDocument } from "@bielora/core/invoices/invoicingConnector";
import { DEFAULT_INVOICING_SETTINGS } from "@bielora/core/invoices/invoicingSettings";

export type IssuerCountry = "PT" | "IT" | "FR";

const ADDRESS = { street: "1 Quay Road", postcode: "20100", city: "Porto" };
const TAX_IDS = { PT: "500999888", IT: "01234567897", FR: "FR40303265045" };

/** Builds the invoice of an order for 2 lamps at 45.00. Each of `lines` overrides that line. */
export function buildOutgoingInvoice(
  country: IssuerCountry,
  { lines = [{}], buyer = {}, ...orderFields } = {},
): OutgoingDocument {
  const { vatRateBps, currency, timeZone } = COUNTRY_DEFAULTS[country];
  const party = { country, taxId: TAX_IDS[country], address: ADDRESS, email: "", phone: "" };
  const line = {
    partId: "L-1",
    title: "Lamp “R&D; <b>” 🚗",
    qty: 2,
    unitPriceCents: 4500,
    vatRateBps,
    treatment: "standard",
  };
  const records = {
    company: {
      ...party,
      name: "Harbour Auto Parts",
      wasteLicence: "WL-1",
      currency,
      timeZone,
      defaultVatRateBps: vatRateBps,
    },
    settings: DEFAULT_INVOICING_SETTINGS,
    customer: buyer && {
      ...party,
      id: "customer-1",
      name: "Garage Central",
      isBusiness: true,
      eInvoiceAddress: "",
      ...buyer,
    },
    order: {
      id: "order-1",
      lines: lines.map((fields) => ({ ...line, ...fields })),
      discountCents: 0,
      shippingCents: 0,
      pricesIncludeVat: false,
      ...orderFields,
    },
    parts: new Map([["L-1", { sku: "L-1", vehicleId: null, costCents: 0 }]]),
  };
  const content = buildInvoiceContent(records, {}, new Date("2027-03-05T10:00:00Z"));
  return { ...content, id: "invoice-1", originalDocumentId: null, payment: null };
}

/** Builds the credit note for one unit of the first line of `invoice`, which the provider issued as `original`. */
export function buildOutgoingCreditNote(invoice: OutgoingDocument, original): OutgoingDocument {
  const issuedInvoice = {
    ...invoice,
    legalNumber: original.number,
    creditedQuantities: invoice.lines.map(() => 0),
  };
  const content = buildCreditNoteContent(
    issuedInvoice,
    { quantities: [1], reason: "Returned" },
    "2027-03-08",
  );
  return {
    ...content,
    id: "credit-note-1",
    originalDocumentId: original.documentId,
    payment: null,
  };
}
