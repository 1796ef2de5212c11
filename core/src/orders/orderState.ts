import type { Order, OrderLine, OrderState } from "./order";
import { DomainError } from "../common/errors";
import type { MoveReason, StockMove } from "../stock/stockMove";

interface OrderTransition {
  from: OrderState[];
  to: OrderState;
  timestampField: "confirmedAt" | "shippedAt" | "cancelledAt";
  /** The stock move for each unit of a part line. */
  unitMove: { reason: MoveReason; delta: number; reservedDelta: number };
}

export type OrderAction = "confirm" | "ship" | "cancel";

export const ORDER_TRANSITIONS: Record<OrderAction, OrderTransition> = {
  confirm: {
    from: ["draft"],
    to: "confirmed",
    timestampField: "confirmedAt",
    unitMove: { reason: "reserve", delta: 0, reservedDelta: 1 },
  },
  ship: {
    from: ["confirmed"],
    to: "shipped",
    timestampField: "shippedAt",
    unitMove: { reason: "sale", delta: -1, reservedDelta: -1 },
  },
  cancel: {
    from: ["draft", "confirmed"],
    to: "cancelled",
    timestampField: "cancelledAt",
    unitMove: { reason: "cancel", delta: 0, reservedDelta: -1 },
  },
};

export const OPEN_ORDER_STATES: OrderState[] = ["draft", "confirmed"];

export function isActionAllowed(order: Pick<Order, "state">, action: OrderAction): boolean {
  return ORDER_TRANSITIONS[action].from.includes(order.state);
}

/** Sums the ordered quantity of each part, since a part can appear on several lines. */
export function getQuantitiesByPartId(
  lines: Pick<OrderLine, "partId" | "qty">[],
): Map<string, number> {
  const quantities = new Map<string, number>();
  for (const { partId, qty } of lines) {
    if (partId) quantities.set(partId, (quantities.get(partId) ?? 0) + qty);
  }
  return quantities;
}

interface TransitionPlan {
  changes: Partial<Order>;
  moves: Pick<StockMove, "partId" | "delta" | "reservedDelta" | "reason" | "refId">[];
}

/** Returns the order changes and stock moves of `action`, or throws if the order's state forbids it. */
export function planTransition(order: Order, action: OrderAction, now: Date): TransitionPlan {
  if (!isActionAllowed(order, action)) throw new DomainError("order-state-conflict");
  if (action === "cancel" && order.invoiceId) throw new DomainError("order-has-invoice");

  const { to, timestampField, unitMove } = ORDER_TRANSITIONS[action];
  const changes = { state: to, [timestampField]: now, flag: null, flaggedSkus: [] };
  // A draft holds no reservation to release.
  if (action === "cancel" && order.state === "draft") return { changes, moves: [] };

  const moves = [...getQuantitiesByPartId(order.lines)].map(([partId, quantity]) => ({
    partId,
    delta: unitMove.delta * quantity,
    reservedDelta: unitMove.reservedDelta * quantity,
    reason: unitMove.reason,
    refId: order.id,
  }));
  return { changes, moves };
}
