import { BASIS_POINTS_PER_UNIT, multiplyAndRound } from "../common/money";

interface VatConversion {
  vatRateBps: number;
  sourceIncludesVat: boolean;
  targetIncludesVat: boolean;
}

/** Converts one price between net and gross, for previews and suggestions. Invoices do not use it. */
export function convertPriceCents(
  priceCents: number,
  { vatRateBps, sourceIncludesVat, targetIncludesVat }: VatConversion,
): number {
  return multiplyAndRound(
    priceCents,
    BASIS_POINTS_PER_UNIT + (targetIncludesVat ? vatRateBps : 0),
    BASIS_POINTS_PER_UNIT + (sourceIncludesVat ? vatRateBps : 0),
  );
}
