import type { IncomingOrder } from "@bielora/core/orders/incomingOrder";
import { sumBy } from "es-toolkit";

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
 * discount, and surcharges are added to shipping.
 */
export function reconcileAmounts(
  lines: IncomingOrder["lines"],
  shippingCents: number,
  paidCents: number,
): OrderAmounts {
  const surchargeCents =
    paidCents - shippingCents - sumBy(lines, (line) => line.qty * line.unitPriceCents);
  return {
    lines,
    pricesIncludeVat: true,
    shippingCents: shippingCents + Math.max(surchargeCents, 0),
    discountCents: Math.max(-surchargeCents, 0),
  };
}
