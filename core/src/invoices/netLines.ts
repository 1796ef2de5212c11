import { maxBy, sumBy } from "es-toolkit";

import { allocateCents } from "./allocateCents";
import type { InvoiceContent, InvoiceLine } from "./invoice";
import { getLineAmount, isSameCategory, splitVat, sumTaxGroups, type TaxGroup } from "./totals";

type DocumentAmounts<Line = InvoiceLine> = Pick<
  InvoiceContent,
  "taxGroups" | "pricesIncludeVat"
> & {
  lines: Line[];
};

export type UnallocatedLine = Omit<InvoiceLine, "netCents">;

function getNetAmount(amountCents: number, group: TaxGroup, pricesIncludeVat: boolean): number {
  return splitVat(amountCents, group.vatRateBps, pricesIncludeVat).netCents;
}

/** Sets each line's `netCents`: its share of its tax group's net amount, without shipping. */
export function allocateLineRevenue(document: DocumentAmounts<UnallocatedLine>): InvoiceLine[] {
  const lines = document.lines.map((line) => ({ ...line, netCents: 0 }));
  for (const group of document.taxGroups) {
    const groupLines = lines.filter((line) => isSameCategory(line, group));
    const shares = allocateCents(
      group.netCents - getNetAmount(group.shippingCents, group, document.pricesIncludeVat),
      groupLines.map((line) => Math.abs(getLineAmount(line))),
    );
    for (const [index, line] of groupLines.entries()) line.netCents = shares[index] ?? 0;
  }
  return lines;
}

export interface NetBreakdown {
  /** In document order. `amountCents` is the line's amount without VAT, before the discount. */
  lines: (InvoiceLine & { amountCents: number })[];
  /** `linesCents`, `discountCents` and `shippingCents` are without VAT. */
  taxGroups: TaxGroup[];
}

/**
 * Restates a document without VAT, so that in each group lines − discount + shipping equals
 * `netCents` exactly. The largest line of a group takes the cents that rounding leaves over.
 */
export function getNetBreakdown(document: DocumentAmounts): NetBreakdown {
  const lines = document.lines.map((line) => ({
    ...line,
    amountCents: splitVat(getLineAmount(line), line.vatRateBps, document.pricesIncludeVat).netCents,
  }));
  const taxGroups = document.taxGroups.map((group) => {
    const discountCents = getNetAmount(group.discountCents, group, document.pricesIncludeVat);
    const shippingCents = getNetAmount(group.shippingCents, group, document.pricesIncludeVat);
    const linesCents = group.netCents + discountCents - shippingCents;
    return { ...group, linesCents, discountCents, shippingCents };
  });
  for (const group of taxGroups) {
    const groupLines = lines.filter((line) => isSameCategory(line, group));
    const leftoverCents = group.linesCents - sumBy(groupLines, (line) => line.amountCents);
    const largestLine = maxBy(groupLines, (line) => Math.abs(line.amountCents));
    if (largestLine) largestLine.amountCents += leftoverCents;
  }
  return { lines, taxGroups };
}

/** Makes a credit note's quantities and amounts positive, as most file formats require. */
export function toPositiveAmounts<Content extends InvoiceContent>(content: Content): Content {
  if (content.kind === "invoice") return content;
  const taxGroups = content.taxGroups.map((group) => ({
    ...group,
    linesCents: 0 - group.linesCents,
    discountCents: 0 - group.discountCents,
    shippingCents: 0 - group.shippingCents,
    netCents: 0 - group.netCents,
    vatCents: 0 - group.vatCents,
  }));
  const lines = content.lines.map((line) => ({
    ...line,
    qty: 0 - line.qty,
    netCents: 0 - line.netCents,
  }));
  return { ...content, ...sumTaxGroups(taxGroups), lines };
}
