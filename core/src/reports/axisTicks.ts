import { range } from "es-toolkit";

const TARGET_INTERVAL_COUNT = 4;
const MIN_STEP_CENTS = 100;

/** Returns at least two round amounts that span zero and every one of `amountsCents`. */
export function getAxisTicks(amountsCents: number[]): number[] {
  const minCents = Math.min(0, ...amountsCents);
  const maxCents = Math.max(MIN_STEP_CENTS, ...amountsCents);
  const exactStep = Math.max(MIN_STEP_CENTS, (maxCents - minCents) / TARGET_INTERVAL_COUNT);
  const magnitude = 10 ** Math.floor(Math.log10(exactStep));
  const step = magnitude * ([1, 2, 5].find((factor) => factor * magnitude >= exactStep) ?? 10);
  return range(Math.floor(minCents / step), Math.ceil(maxCents / step) + 1).map(
    (index) => index * step,
  );
}
