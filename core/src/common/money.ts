/** Amounts are integer cents and rates are integer basis points (19% = 1900). */
export const BASIS_POINTS_PER_UNIT = 10_000;

/** Returns `value × numerator / denominator`, rounded half away from zero. Integers only. */
export function multiplyAndRound(value: number, numerator: number, denominator: number): number {
  const dividend = BigInt(Math.abs(value)) * BigInt(Math.abs(numerator));
  const divisor = BigInt(Math.abs(denominator));
  const magnitude = (2n * dividend + divisor) / (2n * divisor);
  const isNegative = Math.sign(value) * Math.sign(numerator) * Math.sign(denominator) < 0;
  return Number(isNegative ? -magnitude : magnitude);
}
