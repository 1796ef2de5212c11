import type { CompanyContext } from "@bielora/backend/auth/context";
import { getCollection, readRequired } from "@bielora/backend/db/references";
import { cancelOrder, confirmOrder, shipOrder } from "@bielora/backend/domains/orders/orderActions";
import { CUSTOMERS } from "@bielora/core/customers/customer";
import { buildDraftOrder, type Order, type OrderLine, ORDERS } from "@bielora/core/orders/order";
import type { Part } from "@bielora/core/stock/part";

/** One unit of `part` at its price and 23% VAT. A null `part` gives a free-text line. */
export function buildOrderLine(part: Part | null, overrides: Partial<OrderLine> = {}): OrderLine {
  return {
    partId: part?.id ?? null,
    title: part?.title ?? "Fitting",
    qty: 1,
    unitPriceCents: part?.priceCents ?? 4000,
    vatRateBps: 2300,
    treatment: "standard",
    ...overrides,
  };
}

/** Builds an order without storing it. By default it is a walk-in draft with one free-text line. */
export function buildOrder(context: CompanyContext, overrides: Partial<Order> = {}): Order {
  const draft = buildDraftOrder(
    {
      customerId: null,
      channel: "counter",
      lines: overrides.lines ?? [buildOrderLine(null)],
      discountCents: 0,
      shippingCents: 0,
      pricesIncludeVat: false,
    },
    {
      id: getCollection(context, ORDERS).doc().id,
      companyId: context.companyId,
      customerName: "",
      createdBy: context.actorId,
      createdAt: context.getNow(),
    },
  );
  return { ...draft, ...overrides };
}

/** Stores a draft and takes it to `overrides.state` through the use cases, so the ledger balances. */
export async function insertOrder(
  context: CompanyContext,
  { state = "draft", carrier = "", trackingNumber = "", ...overrides }: Partial<Order> = {},
): Promise<Order> {
  const customer = overrides.customerId
    ? await readRequired(getCollection(context, CUSTOMERS).doc(overrides.customerId))
    : null;
  const draft = buildOrder(context, { customerName: customer?.name ?? "", ...overrides });
  const { id: orderId, version } = draft;
  const reference = getCollection(context, ORDERS).doc(orderId);
  await reference.set(draft);

  if (state === "confirmed" || state === "shipped")
    await confirmOrder(context, { orderId, version });
  if (state === "shipped") await shipOrder(context, { orderId, carrier, trackingNumber });
  if (state === "cancelled") await cancelOrder(context, { orderId });
  return readRequired(reference);
}
