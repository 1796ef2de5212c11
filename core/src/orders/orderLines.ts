import { z } from "zod";

import { type OrderFields, orderFieldsSchema, type OrderLine, orderLineSchema } from "./order";
import type { Company } from "../company/company";
import { listTreatments, suggestTreatment, type TaxCustomer } from "../invoices/taxTreatment";
import { computeTotals, splitVat, type Totals } from "../invoices/totals";
import type { Part } from "../stock/part";

interface LineTerms {
  seller: Pick<Company, "country" | "defaultVatRateBps" | "pricesIncludeVat">;
  customer: TaxCustomer;
  /** The order's price basis. An incoming order's can differ from the seller's. */
  pricesIncludeVat: boolean;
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
export function buildLine(
  { seller, customer, pricesIncludeVat }: LineTerms,
  part: Pick<Part, "id" | "title" | "priceCents"> | null,
): OrderLine {
  const price = splitVat(part?.priceCents ?? 0, seller.defaultVatRateBps, seller.pricesIncludeVat);
  return {
    partId: part?.id ?? null,
    title: part?.title ?? "",
    qty: 1,
    unitPriceCents: price.netCents + (pricesIncludeVat ? price.vatCents : 0),
    vatRateBps: seller.defaultVatRateBps,
    treatment: suggestTreatment(seller.country, customer),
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

/** Suggests each line's treatment again for `customer`, keeping a manual choice that still applies. */
export function applyCustomerTreatment(
  lines: OrderLine[],
  sellerCountry: string,
  customer: TaxCustomer,
): OrderLine[] {
  const allowsReverseCharge = listTreatments(sellerCountry, customer).includes("reverseCharge");
  return lines.map((line) => {
    if (line.treatment === "reverseCharge" && allowsReverseCharge) return line;
    const isMarginEligible = line.treatment === "margin";
    return { ...line, treatment: suggestTreatment(sellerCountry, customer, { isMarginEligible }) };
  });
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
