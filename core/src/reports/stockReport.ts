import { subMonths } from "date-fns/subMonths";
import { sumBy } from "es-toolkit";

import type { Part } from "../stock/part";

/** Age in months since the part was entered; `toMonths` is exclusive and null for the oldest. */
const AGE_BANDS = [
  { fromMonths: 0, toMonths: 3 },
  { fromMonths: 3, toMonths: 6 },
  { fromMonths: 6, toMonths: 12 },
  { fromMonths: 12, toMonths: 24 },
  { fromMonths: 24, toMonths: null },
];

type ValuedPart = Pick<Part, "status" | "quantity" | "priceCents" | "costCents" | "createdAt">;

interface StockValue {
  partCount: number;
  /** Quantity × asking price. */
  priceCents: number;
  /** Quantity × cost. */
  costCents: number;
}

interface StockReport extends StockValue {
  unpricedPartCount: number;
  ageBands: (StockValue & (typeof AGE_BANDS)[number])[];
}

export function isInStock(part: Pick<Part, "status" | "quantity">): boolean {
  return part.status === "active" && part.quantity > 0;
}

function sumStockValue(parts: ValuedPart[]): StockValue {
  return {
    partCount: parts.length,
    priceCents: sumBy(parts, (part) => part.quantity * part.priceCents),
    costCents: sumBy(parts, (part) => part.quantity * part.costCents),
  };
}

export function buildStockReport(parts: readonly ValuedPart[], now: Date): StockReport {
  const stockedParts = parts.filter(isInStock);
  const ageBands = AGE_BANDS.map((band) => {
    // The first band has no upper bound, because the server's clock can be ahead of the device's.
    const latestMs = band.fromMonths === 0 ? Infinity : subMonths(now, band.fromMonths).getTime();
    const earliestMs = band.toMonths === null ? -Infinity : subMonths(now, band.toMonths).getTime();
    const bandParts = stockedParts.filter(
      ({ createdAt }) => createdAt.getTime() > earliestMs && createdAt.getTime() <= latestMs,
    );
    return { ...band, ...sumStockValue(bandParts) };
  });
  return {
    ...sumStockValue(stockedParts),
    unpricedPartCount: stockedParts.filter((part) => part.priceCents === 0).length,
    ageBands,
  };
}
