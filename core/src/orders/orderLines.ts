import { z } from "zod";

import { type OrderFields, orderFieldsSchema, type OrderLine, orderLineSchema } from "./order";
import type { Company } from "../company/company";
import type { InvoicingSettings } from "../invoices/invoicingSettings";
import {
  listTreatments,
  suggestTreatment,
  type TaxCustomer,
  type TaxTreatment,
} from "../invoices/taxTreatment";
import { computeTotals, splitVat, type Totals } from "../invoices/totals";
import type { Part } from "../stock/part";

export type LineSeller = Pick<Company, "country" | "defaultVatRateBps" | "pricesIncludeVat"> &
  Pick<InvoicingSettings, "usesMarginScheme">;

interface LineTerms {
  seller: LineSeller;
  customer: TaxCustomer;
  /** The order's price basis. An incoming order's can differ from the seller's. */
  pricesIncludeVat: boolean;
}

/** Null stands for a free-text line. */
type LinePart = Pick<Part, "id" | "title" | "priceCents" | "condition"> | null;

function suggestLineTreatment({ seller, customer }: LineTerms, part: LinePart): TaxTreatment {
  const isMarginEligible = seller.usesMarginScheme && part?.condition === "used";
  return suggestTreatment(seller.country, customer, { isMarginEligible });
}

export function buildEmptyOrderFields(company: Pick<Company, "pricesIncludeVat">): OrderFields {
  return {
    customerId: null,
    channel: "counter",
    lines: [],
    discountCents: 0,
    shippingCents: 0,
    pricesIncludeVat: company.pricesIncludeVat,
  };
}

/** Builds a line for one unit of `part`, or an empty free-text line if `part` is null. */
export function buildLine(terms: LineTerms, part: LinePart): OrderLine {
  const { seller, pricesIncludeVat } = terms;
  const price = splitVat(part?.priceCents ?? 0, seller.defaultVatRateBps, seller.pricesIncludeVat);
  return {
    partId: part?.id ?? null,
    title: part?.title ?? "",
    qty: 1,
    unitPriceCents: price.netCents + (pricesIncludeVat ? price.vatCents : 0),
    vatRateBps: seller.defaultVatRateBps,
    treatment: suggestLineTreatment(terms, part),
  };
}

/** Appends `newLine`, or adds its quantity to the line that already holds its part. */
export function addLine(lines: OrderLine[], newLine: OrderLine): OrderLine[] {
  const existingLine = lines.find((line) => line.partId !== null && line.partId === newLine.partId);
  if (!existingLine) return [...lines, newLine];
  // `qty` is null or NaN while its field is empty or malformed.
  return lines.map((line) =>
    line === existingLine ? { ...line, qty: (line.qty || 0) + newLine.qty } : line,
  );
}

/** Returns a line's treatment for `newCustomer`. A manual choice stays for as long as it applies. */
export function getTreatmentForCustomer(
  terms: LineTerms,
  { treatment }: OrderLine,
  part: LinePart,
  newCustomer: TaxCustomer,
): TaxTreatment {
  const isManualChoice = treatment !== suggestLineTreatment(terms, part);
  const isApplicable = listTreatments(terms.seller.country, newCustomer).includes(treatment);
  if (isManualChoice && isApplicable) return treatment;
  return suggestLineTreatment({ ...terms, customer: newCustomer }, part);
}

const pricedOrderSchema = z.object({
  ...orderFieldsSchema.shape,
  lines: z.array(orderLineSchema.omit({ title: true })).min(1),
});

/** Returns the totals of unvalidated fields, or null while an amount is missing or malformed. */
export function previewTotals(fields: unknown): Totals | null {
  const result = pricedOrderSchema.safeParse(fields);
  return result.success ? computeTotals(result.data) : null;
}
