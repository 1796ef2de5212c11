import type { OrderCancellation, OrderPage } from "@bielora/core/channels/connector";

export type OrderEvents = Pick<OrderPage, "orders" | "cancellations">;

function getCancellationKey({ externalId }: OrderCancellation): string {
  return `${externalId}:cancelled`;
}

/** Returns the keys that a cursor stores, so that an overlapping read can omit `events`. */
export function listEventKeys({ orders, cancellations }: OrderEvents): string[] {
  return [...orders.map((order) => order.externalId), ...cancellations.map(getCancellationKey)];
}

export function omitReportedEvents(events: OrderEvents, reportedKeys: string[]): OrderEvents {
  const keys = new Set(reportedKeys);
  return {
    orders: events.orders.filter((order) => !keys.has(order.externalId)),
    cancellations: events.cancellations.filter((event) => !keys.has(getCancellationKey(event))),
  };
}
