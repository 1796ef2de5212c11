import { median } from "es-toolkit";

export interface PriceSummary {
  count: number;
  minCents: number;
  medianCents: number;
  maxCents: number;
}

/** The company's own unit prices for one reference, net or gross like its stock prices. */
export interface PriceHistory {
  asked: PriceSummary | null;
  sold: PriceSummary | null;
}

export function summarizePrices(pricesCents: number[]): PriceSummary | null {
  if (pricesCents.length === 0) return null;
  return {
    count: pricesCents.length,
    minCents: Math.min(...pricesCents),
    medianCents: Math.round(median(pricesCents)),
    maxCents: Math.max(...pricesCents),
  };
}
