import { getAvailableQuantity, type Part } from "./part";
import { type CompanyRecord, defineCollection } from "../common/collection";
import { DomainError } from "../common/errors";

export type MoveReason = "dismantle" | "adjust" | "return" | "reserve" | "sale" | "cancel";

export interface StockMove extends CompanyRecord {
  partId: string;
  delta: number;
  reservedDelta: number;
  reason: MoveReason;
  /** Id of the order, vehicle or credit note that caused the move. */
  refId: string | null;
  at: Date;
  /** A user id, or `SYSTEM_ACTOR_ID` for channels and API keys. */
  by: string;
}

export const STOCK_MOVES = defineCollection<StockMove>("stockMoves");

export const SYSTEM_ACTOR_ID = "system";

type StockLevel = Pick<Part, "quantity" | "reserved">;

/** Returns the level after `move`. Throws `insufficient-stock` unless 0 ≤ reserved ≤ quantity. */
export function applyMove(
  part: StockLevel & Pick<Part, "title">,
  move: Pick<StockMove, "delta" | "reservedDelta">,
): StockLevel {
  const quantity = part.quantity + move.delta;
  const reserved = part.reserved + move.reservedDelta;
  if (reserved < 0 || reserved > quantity) {
    throw new DomainError("insufficient-stock", {
      title: part.title,
      available: getAvailableQuantity(part),
    });
  }
  return { quantity, reserved };
}

/**
 * Returns the changes that restore an archived part when units come back to it. A part that was
 * archived with stock was taken off sale on purpose, so it stays off the channels.
 */
export function getRestockChanges(
  part: Part,
  { reason, delta }: Pick<StockMove, "reason" | "delta">,
): Partial<Part> {
  const isRestock = reason === "cancel" || (reason === "return" && delta > 0);
  if (part.status !== "archived" || !isRestock) return {};
  return {
    status: "active",
    isUnlisted: part.isUnlisted || part.quantity > 0,
    version: part.version + 1,
  };
}

export function formatDelta(delta: number): string {
  return delta < 0 ? `−${-delta}` : `+${delta}`;
}
