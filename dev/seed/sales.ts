import { getCollection } from "@bielora/backend/db/references";
import { refreshOrderRevenue } from "@bielora/backend/domains/reports/refreshOrderRevenue";
import type { Customer } from "@bielora/core/customers/customer";
import { MANUAL_CHANNELS, ORDERS, type OrderState } from "@bielora/core/orders/order";
import { buildLine } from "@bielora/core/orders/orderLines";
import { getAvailableQuantity, type Part, PARTS } from "@bielora/core/stock/part";
import { getSaleRestriction } from "@bielora/core/waste/saleRestriction";
import { pull, range } from "es-toolkit";

import type { DemoYard } from "./demoYard";
import { insertCustomer } from "./records/customers";
import { insertOrder } from "./records/orders";
import { listSampleCustomers } from "./sampleCustomers";

const DAY_MS = 24 * 60 * 60 * 1000;
const SHIPPED_ORDER_COUNTS = { full: 60, small: 3 };

/** A prime, so that successive orders take parts of different vehicles. */
const PART_INDEX_STEP = 37;

interface OrderPlan {
  state: OrderState;
  daysAgo: number;
}

/** Oldest first. Sales grow over the year, so recent weeks have the most orders. */
function planOrders({ size }: DemoYard): OrderPlan[] {
  const shippedCount = SHIPPED_ORDER_COUNTS[size];
  const shippedPlans = range(shippedCount, 0, -1).map((rank): OrderPlan => ({
    state: "shipped",
    daysAgo: Math.ceil(340 * (rank / SHIPPED_ORDER_COUNTS.full) ** 1.5),
  }));
  const openStates: OrderState[] =
    size === "full" ? ["cancelled", "confirmed", "confirmed", "draft", "confirmed"] : ["confirmed"];
  return [
    ...shippedPlans,
    ...openStates.map((state, index) => ({ state, daysAgo: openStates.length - 1 - index })),
  ];
}

/** Removes from `unsoldParts`, and returns, parts that were already in stock on `date`. */
function takeParts(unsoldParts: Part[], date: Date, orderIndex: number): Part[] {
  const candidates = unsoldParts.filter((part) => part.createdAt <= date);
  const startIndex = (orderIndex * PART_INDEX_STEP) % Math.max(candidates.length, 1);
  const parts = candidates.slice(startIndex, startIndex + (orderIndex % 4 === 0 ? 2 : 1));
  pull(unsoldParts, parts);
  return parts;
}

async function readSellableParts(yard: DemoYard): Promise<Part[]> {
  const snapshot = await getCollection(yard, PARTS).where("status", "==", "active").get();
  return snapshot.docs
    .map((document) => document.data())
    .filter((part) => getAvailableQuantity(part) > 0 && part.priceCents > 0)
    .filter((part) => !getSaleRestriction(part, yard.company.country));
}

export async function seedSales(yard: DemoYard): Promise<void> {
  const customers = await Promise.all(
    listSampleCustomers(yard.size).map((fields) => insertCustomer(yard, fields)),
  );
  const unsoldParts = await readSellableParts(yard);
  const seller = { ...yard.company, usesMarginScheme: false };

  for (const [index, { state, daysAgo }] of planOrders(yard).entries()) {
    const date = new Date(yard.getNow().getTime() - daysAgo * DAY_MS);
    const parts = takeParts(unsoldParts, date, index);
    if (parts.length === 0) continue;

    const customer = customers[index % customers.length] as Customer;
    const isDomestic = customer.country === seller.country;
    const channel = isDomestic ? MANUAL_CHANNELS[index % MANUAL_CHANNELS.length] : "email";
    const delivery = {
      shippingCents: 1250,
      carrier: "DPD",
      trackingNumber: `DEMO${4_820_000 + index}`,
    };
    await insertOrder(
      { ...yard, actorId: yard.sales.userId, getNow: () => date },
      {
        state,
        channel,
        customerId: customer.id,
        lines: parts.map((part) => buildLine({ seller, customer, pricesIncludeVat: false }, part)),
        ...(channel !== "counter" && delivery),
      },
    );
  }
}

/** Does the work of the revenue triggers, which are disabled while the demo is seeded. */
export async function seedSalesTotals(yard: DemoYard): Promise<void> {
  for (const order of await getCollection(yard, ORDERS).listDocuments()) {
    await refreshOrderRevenue(yard, order.id);
  }
}
