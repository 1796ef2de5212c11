import { pick, sumBy } from "es-toolkit";
import { z } from "zod";

import { getCountryRules } from "./countries/getCountryRules";
import type { Buyer, InvoiceContent, Seller } from "./invoice";
import { INVOICE_TEXTS } from "./invoiceTexts";
import type { InvoicingSettings } from "./invoicingSettings";
import { computeMarginLedger } from "./marginScheme";
import { allocateLineRevenue, type UnallocatedLine } from "./netLines";
import { PAYMENT_METHODS } from "./paymentMethod";
import { getVatNumber, type TaxParty } from "./taxNumbers";
import { computeTotals, getChargedRate, type TaxGroup } from "./totals";
import { getCalendarDate, getStartOfDay } from "../common/calendar";
import { calendarDateSchema, createTextSchema } from "../common/validation";
import { type Company, getCompanyLanguage } from "../company/company";
import type { Customer } from "../customers/customer";
import type { Order, OrderFields } from "../orders/order";
import type { Part } from "../stock/part";

/** What the issuer chooses on the draft. */
export const invoiceTermsSchema = z.object({
  paymentMethod: z.enum(PAYMENT_METHODS),
  isPaid: z.boolean(),
  /** Null applies the company's payment term. */
  dueDate: calendarDateSchema.nullable(),
  note: createTextSchema(200),
});
export type InvoiceTerms = z.infer<typeof invoiceTermsSchema>;

/** The records from which an invoice is generated. */
export interface InvoiceRecords {
  company: Company;
  settings: InvoicingSettings;
  order: OrderFields & Pick<Order, "id" | "shippedAt">;
  customer: Customer | null;
  parts: ReadonlyMap<string, Pick<Part, "sku" | "vehicleId" | "costCents">>;
}

function buildSeller({ company, settings }: InvoiceRecords): Seller {
  return {
    ...pick(company, ["name", "taxId", "wasteLicence", "country", "address", "email", "phone"]),
    ...pick(settings, ["iban", "registration"]),
  };
}

function buildBuyer(customer: Customer): Buyer {
  const { name, isBusiness, taxId, country, email, phone, address, eInvoiceAddress } = customer;
  return { name, isBusiness, taxId, country, email, phone, address, eInvoiceAddress };
}

/** An intra-EU supply must state both VAT numbers with their country prefix, however they were typed. */
function buildParties(records: InvoiceRecords): Pick<InvoiceContent, "seller" | "buyer"> {
  const { company, customer, order } = records;
  const isIntraEu = order.lines.some((line) => line.treatment === "intraEu");
  const getTaxId = (party: TaxParty): string => (isIntraEu && getVatNumber(party)) || party.taxId;
  return {
    seller: { ...buildSeller(records), taxId: getTaxId(company) },
    buyer: customer && { ...buildBuyer(customer), taxId: getTaxId(customer) },
  };
}

function buildLines({ order, parts }: InvoiceRecords): UnallocatedLine[] {
  return order.lines.map((line) => {
    const part = line.partId ? parts.get(line.partId) : undefined;
    return {
      ...pick(line, ["partId", "title", "qty", "unitPriceCents", "treatment"]),
      vatRateBps: getChargedRate(line),
      sku: part?.sku ?? "",
      vehicleId: part?.vehicleId ?? null,
      unitCostCents: part?.costCents ?? 0,
    };
  });
}

function selectMentions(company: Company, taxGroups: TaxGroup[]): InvoiceContent["mentions"] {
  const mentions = {
    ...INVOICE_TEXTS[getCompanyLanguage(company)].mentions,
    ...getCountryRules(company.country).mentions,
  };
  const treatments = taxGroups.map((group) => group.treatment);
  return pick(
    mentions,
    treatments.filter((treatment) => treatment !== "standard"),
  );
}

/** Generates the content of the invoice that Issue would freeze at the instant `now`. */
export function buildInvoiceContent(
  records: InvoiceRecords,
  { paymentMethod = "transfer", isPaid = false, dueDate, note = "" }: Partial<InvoiceTerms>,
  now: Date,
): InvoiceContent {
  const { company, settings, order, customer } = records;
  const { timeZone, defaultVatRateBps } = company;
  const issueDate = getCalendarDate(now, timeZone);
  const termEnd = getStartOfDay(issueDate, timeZone, settings.paymentTermDays);
  const suppliedAt = order.shippedAt && order.shippedAt < now ? order.shippedAt : now;
  const amounts = { ...computeTotals(order), pricesIncludeVat: order.pricesIncludeVat };
  const lines = allocateLineRevenue({ ...amounts, lines: buildLines(records) });
  const marginLedger = computeMarginLedger({ ...amounts, lines }, defaultVatRateBps);
  const parties = buildParties(records);
  return {
    ...amounts,
    ...parties,
    kind: "invoice",
    orderId: order.id,
    customerId: customer?.id ?? null,
    language: getCompanyLanguage(company),
    currency: company.currency,
    issueDate,
    supplyDate: getCalendarDate(suppliedAt, timeZone),
    dueDate: isPaid ? issueDate : (dueDate ?? getCalendarDate(termEnd, timeZone)),
    paymentMethod,
    isPrepaid: isPaid,
    lines,
    mentions: selectMentions(company, amounts.taxGroups),
    legalNotes: getCountryRules(company.country).listLegalNotes?.(parties) ?? [],
    note,
    margin: {
      vatRateBps: defaultVatRateBps,
      baseCents: sumBy(marginLedger, (entry) => entry.baseCents),
      vatCents: sumBy(marginLedger, (entry) => entry.vatCents),
    },
    original: null,
  };
}

export function isInvoiceable(order: Pick<Order, "state">): boolean {
  return order.state === "confirmed" || order.state === "shipped";
}
