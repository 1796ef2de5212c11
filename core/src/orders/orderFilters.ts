import { type Order, ORDER_FLAGS, ORDER_STATES, ORDERS } from "./order";
import { OPEN_ORDER_STATES } from "./orderState";
import type { QuerySpec } from "../common/query";

export const ORDER_FILTERS = ["all", "open", "flagged", ...ORDER_STATES] as const;
type OrderFilter = (typeof ORDER_FILTERS)[number];

function getConditions(filter: OrderFilter): QuerySpec<Order>["where"] {
  switch (filter) {
    case "all":
      return [];
    case "open":
      return [["state", "in", OPEN_ORDER_STATES]];
    case "flagged":
      return [["flag", "in", ORDER_FLAGS]];
    default:
      return [["state", "==", filter]];
  }
}

/** Returns the query of the orders that match `filter`, newest first. */
export function getOrdersQuery(filter: OrderFilter): QuerySpec<Order> {
  return { collection: ORDERS, where: getConditions(filter), orderBy: ["createdAt", "desc"] };
}
