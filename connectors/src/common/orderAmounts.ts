import type { IncomingOrder } from "@bielora/core/orders/incomingOrder";
import { clamp, sumBy } from "es-toolkit";

type OrderAmounts = Pick<
  IncomingOrder,
  "lines" | "shippingCents" | "discountCents" | "pricesIncludeVat"
>;

/** Rounds up; `reconcileAmounts` turns the excess into a discount. */
export function getUnitPriceCents(lineTotalCents: number, quantity: number): number {
  return Math.ceil(lineTotalCents / quantity);
}

/**
 * Returns VAT-inclusive amounts that add up to exactly `paidCents`. Coupons and rounding become the
 * discount, up to the sum of the lines. Shipping takes the remaining difference.
 */
export function reconcileAmounts(
  lines: IncomingOrder["lines"],
  shippingCents: number,
  paidCents: number,
): OrderAmounts {
  const linesCents = sumBy(lines, (line) => line.qty * line.unitPriceCents);
  const discountCents = clamp(linesCents + shippingCents - paidCents, 0, linesCents);
  return {
    lines,
    pricesIncludeVat: true,
    shippingCents: paidCents - linesCents + discountCents,
    discountCents,
  };
}
