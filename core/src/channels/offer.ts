import type { Channel } from "./channel";
import { BASIS_POINTS_PER_UNIT, multiplyAndRound } from "../common/money";
import { type Part, PART_CONDITIONS } from "../stock/part";
import { getSaleRestriction } from "../waste/saleRestriction";

export type OfferTerms = Pick<Channel, "enabled" | "conditions" | "markupBps">;

export const UNRESTRICTED_TERMS: OfferTerms = {
  enabled: true,
  conditions: [...PART_CONDITIONS],
  markupBps: 0,
};

type OfferedPart = Pick<
  Part,
  "status" | "quantity" | "priceCents" | "condition" | "isUnlisted" | "partType" | "title"
>;

type ExclusionReason = "archived" | "restricted" | "unlisted" | "soldOut" | "unpriced";

/** Returns why `part` is excluded from every channel, or null. `country` is the company's. */
export function getExclusionReason(part: OfferedPart, country: string): ExclusionReason | null {
  return getStockExclusionReason(part) ?? (getSaleRestriction(part, country) && "restricted");
}

/** The part of `getExclusionReason` that needs no company data. */
export function getStockExclusionReason(part: OfferedPart): ExclusionReason | null {
  if (part.status !== "active") return "archived";
  if (part.isUnlisted) return "unlisted";
  if (part.quantity === 0) return "soldOut";
  return part.priceCents === 0 ? "unpriced" : null;
}

/** A fully reserved part is still on offer, with an available quantity of 0. */
export function isOnOffer(part: OfferedPart, terms: OfferTerms, country: string): boolean {
  return (
    terms.enabled &&
    terms.conditions.includes(part.condition) &&
    getExclusionReason(part, country) === null
  );
}

export function getChannelPriceCents(
  priceCents: number,
  { markupBps }: Pick<OfferTerms, "markupBps">,
): number {
  return multiplyAndRound(priceCents, BASIS_POINTS_PER_UNIT + markupBps, BASIS_POINTS_PER_UNIT);
}
