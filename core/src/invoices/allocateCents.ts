import { orderBy, sum, sumBy } from "es-toolkit";

/**
 * Splits `amountCents` in proportion to the non-negative `weights`, by largest remainder with ties
 * to the lower index. The shares sum to `amountCents`. All-zero weights count as equal weights.
 */
export function allocateCents(amountCents: number, weights: readonly number[]): number[] {
  if (amountCents < 0) return allocateCents(-amountCents, weights).map((share) => 0 - share);
  const effectiveWeights = sum(weights) > 0 ? weights : weights.map(() => 1);
  const totalWeight = BigInt(sum(effectiveWeights));
  const shares = effectiveWeights.map((weight) => {
    const product = BigInt(amountCents) * BigInt(weight);
    return { cents: Number(product / totalWeight), remainder: Number(product % totalWeight) };
  });
  const leftoverCents = amountCents - sumBy(shares, (share) => share.cents);
  for (const share of orderBy(shares, ["remainder"], ["desc"]).slice(0, leftoverCents)) {
    share.cents += 1;
  }
  return shares.map((share) => share.cents);
}
