import { sumBy, uniqWith } from "es-toolkit";

import { allocateCents } from "./allocateCents";
import type { TaxTreatment } from "./taxTreatment";
import { BASIS_POINTS_PER_UNIT, multiplyAndRound } from "../common/money";

export interface TaxCategory {
  treatment: TaxTreatment;
  /** Ignored unless `treatment` is `standard`. */
  vatRateBps: number;
}

export interface PricedLine extends TaxCategory {
  qty: number;
  unitPriceCents: number;
}

/** An order or invoice. Discount and shipping are in the same price basis as the lines. */
interface PricedDocument {
  lines: readonly PricedLine[];
  discountCents: number;
  shippingCents: number;
  pricesIncludeVat: boolean;
}

/** The lines of one treatment and rate, with their share of the discount and shipping. */
export interface TaxGroup extends TaxCategory {
  linesCents: number;
  discountCents: number;
  shippingCents: number;
  netCents: number;
  vatCents: number;
}

export interface Totals {
  taxGroups: TaxGroup[];
  /** Sum of the line amounts, in the document's price basis. */
  linesCents: number;
  discountCents: number;
  shippingCents: number;
  netCents: number;
  vatCents: number;
  totalCents: number;
}

export function getLineAmount(line: Pick<PricedLine, "qty" | "unitPriceCents">): number {
  // Adding 0 turns the -0 of a credited free line into 0.
  return line.qty * line.unitPriceCents + 0;
}

/** Returns the rate that the invoice shows, which is 0 for every special treatment. */
export function getChargedRate({ treatment, vatRateBps }: TaxCategory): number {
  return treatment === "standard" ? vatRateBps : 0;
}

export function isSameCategory(first: TaxCategory, second: TaxCategory): boolean {
  return first.treatment === second.treatment && getChargedRate(first) === getChargedRate(second);
}

/** Splits an amount into net and VAT. A VAT-inclusive amount is kept exactly as net + VAT. */
export function splitVat(
  amountCents: number,
  vatRateBps: number,
  includesVat: boolean,
): { netCents: number; vatCents: number } {
  const denominator = BASIS_POINTS_PER_UNIT + (includesVat ? vatRateBps : 0);
  const vatCents = multiplyAndRound(amountCents, vatRateBps, denominator);
  return { netCents: includesVat ? amountCents - vatCents : amountCents, vatCents };
}

export function sumTaxGroups(taxGroups: TaxGroup[]): Totals {
  const netCents = sumBy(taxGroups, (group) => group.netCents);
  const vatCents = sumBy(taxGroups, (group) => group.vatCents);
  return {
    taxGroups,
    linesCents: sumBy(taxGroups, (group) => group.linesCents),
    discountCents: sumBy(taxGroups, (group) => group.discountCents),
    shippingCents: sumBy(taxGroups, (group) => group.shippingCents),
    netCents,
    vatCents,
    totalCents: netCents + vatCents,
  };
}

export function sumCategoryLines(lines: readonly PricedLine[], category: TaxCategory): number {
  return sumBy(
    lines.filter((line) => isSameCategory(line, category)),
    getLineAmount,
  );
}

/** Computes VAT once per treatment and rate. Every amount in `document` must be an integer. */
export function computeTotals(document: PricedDocument): Totals {
  const categories = uniqWith(document.lines, isSameCategory);
  const weights = categories.map((category) => sumCategoryLines(document.lines, category));
  const discounts = allocateCents(document.discountCents, weights);
  const shippings = allocateCents(document.shippingCents, weights);
  return sumTaxGroups(
    categories.map((category, index) => {
      const vatRateBps = getChargedRate(category);
      const linesCents = weights[index] ?? 0;
      const discountCents = discounts[index] ?? 0;
      const shippingCents = shippings[index] ?? 0;
      const amountCents = linesCents - discountCents + shippingCents;
      return {
        treatment: category.treatment,
        vatRateBps,
        linesCents,
        discountCents,
        shippingCents,
        ...splitVat(amountCents, vatRateBps, document.pricesIncludeVat),
      };
    }),
  );
}
