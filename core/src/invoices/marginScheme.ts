import { allocateCents } from "./allocateCents";
import type { InvoiceContent } from "./invoice";
import { getLineAmount, splitVat } from "./totals";

export interface MarginEntry {
  baseCents: number;
  vatCents: number;
}

/** Taxes each unit on its own, so that a loss on one item never offsets another's margin. */
function computeLineMargin(
  line: { qty: number; unitCostCents: number },
  revenueCents: number,
  vatRateBps: number,
): MarginEntry {
  const lowerPriceCents = Math.floor(revenueCents / line.qty);
  const higherPriceCount = revenueCents % line.qty;
  const lowerPriceCount = line.qty - higherPriceCount;
  const lower = splitVat(Math.max(0, lowerPriceCents - line.unitCostCents), vatRateBps, true);
  const higher = splitVat(Math.max(0, lowerPriceCents + 1 - line.unitCostCents), vatRateBps, true);
  return {
    baseCents: lowerPriceCount * lower.netCents + higherPriceCount * higher.netCents,
    vatCents: lowerPriceCount * lower.vatCents + higherPriceCount * higher.vatCents,
  };
}

/**
 * Returns the taxable margin and its VAT for each line of an invoice; zero for other treatments.
 * A line's selling price includes its share of the discount and shipping.
 */
export function computeMarginLedger(
  { lines, taxGroups }: Pick<InvoiceContent, "lines" | "taxGroups">,
  vatRateBps: number,
): MarginEntry[] {
  const marginLines = lines.filter((line) => line.treatment === "margin");
  const group = taxGroups.find(({ treatment }) => treatment === "margin");
  const revenues = allocateCents(group?.netCents ?? 0, marginLines.map(getLineAmount));
  return lines.map((line) =>
    computeLineMargin(line, revenues[marginLines.indexOf(line)] ?? 0, vatRateBps),
  );
}
