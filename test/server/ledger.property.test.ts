import { randomUUID } from "node:crypto";

import { getCollection, readRequired } from "@bielora/backend/db/references";
import { receiveOrder } from "@bielora/backend/domains/orders/incomingOrders";
import { DomainError } from "@bielora/core/common/errors";
import { ORDERS } from "@bielora/core/orders/order";
import { buildEmptyOrderFields } from "@bielora/core/orders/orderLines";
import { type Part, PARTS } from "@bielora/core/stock/part";
import { STOCK_MOVES } from "@bielora/core/stock/stockMove";
import { sumBy } from "es-toolkit";
import fc from "fast-check";
import type { Firestore } from "firebase/firestore";
import { expect, test } from "vitest";

import { buildOrderLine, insertOrder } from "../../dev/seed/records/orders";
import { insertParts } from "../../dev/seed/records/parts";
import { runCommandTransaction } from "../../frontend/src/services/offline/commandTransaction";
import { createTestCompany } from "../support/backend";
import { connectAs } from "../support/rules";

const yard = await createTestCompany();
const { call } = yard.sales;

interface Step {
  clientFirestore: Firestore;
  items: { part: Part; qty: number }[];
  delta: number;
  /** An existing order of the sequence. */
  orderId: string;
}

function buildLines({ items }: Pick<Step, "items">) {
  return items.map(({ part, qty }) => buildOrderLine(part, { qty }));
}

/** An operation that creates an order returns its id. */
const OPERATIONS: Record<string, (step: Step) => Promise<string | void>> = {
  async adjustQuantity({ clientFirestore, items, delta }) {
    const scope = { companyId: yard.companyId, userId: yard.operator.userId };
    const result = await runCommandTransaction(clientFirestore, scope, {
      id: randomUUID(),
      type: "adjustQuantity",
      input: { partId: items[0].part.id, delta, reason: "adjust" },
      submittedAt: new Date(),
      sequence: 1,
      writes: [],
      status: "pending",
    });
    if (result.status === "rejected") throw new DomainError(result.error.code);
  },
  createDraft: async (step) => (await insertOrder(yard, { lines: buildLines(step) })).id,
  confirmOrder: ({ orderId }) => call("orders", "confirmOrder", { orderId, version: 1 }),
  shipOrder: ({ orderId }) =>
    call("orders", "shipOrder", { orderId, carrier: "", trackingNumber: "" }),
  cancelOrder: ({ orderId }) => call("orders", "cancelOrder", { orderId }),
  async receiveIncomingOrder({ items }) {
    const incoming = {
      externalId: randomUUID(),
      currency: "EUR",
      pricesIncludeVat: true,
      customer: { name: "Canal Motors", email: "" },
      externalBuyerId: null,
      lines: items.map(({ part, qty }) => ({ sku: part.sku, title: "", qty, unitPriceCents: 100 })),
      shippingCents: 0,
      discountCents: 0,
    };
    return (await receiveOrder(yard, { channel: "marketplace" }, incoming)).order.id;
  },
  async completeCounterSale(step) {
    const orderId = randomUUID();
    const fields = { ...buildEmptyOrderFields(yard.company), lines: buildLines(step) };
    await call("orders", "completeCounterSale", { orderId, fields, paymentMethod: "cash" });
    return orderId;
  },
  async creditAndRestock({ orderId }) {
    const { lines } = await readRequired(getCollection(yard, ORDERS).doc(orderId));
    const { invoiceId } = await call("invoices", "issueInvoice", { orderId });
    await call("invoices", "issueCreditNote", {
      invoiceId,
      creditNoteId: randomUUID(),
      quantities: lines.map(() => 1),
      reason: "Returned",
      shouldRestock: true,
    });
  },
};

const stepArbitrary = fc.record({
  operation: fc.constantFrom(...Object.keys(OPERATIONS)),
  items: fc.array(fc.record({ partIndex: fc.nat(1), qty: fc.integer({ min: 1, max: 3 }) }), {
    minLength: 1,
    maxLength: 3,
  }),
  delta: fc.integer({ min: -4, max: 4 }),
  orderIndex: fc.nat(),
});

async function expectBalancedLedger(partId: string) {
  const [part, moves, orders] = await Promise.all([
    readRequired(getCollection(yard, PARTS).doc(partId)),
    getCollection(yard, STOCK_MOVES).where("partId", "==", partId).get(),
    getCollection(yard, ORDERS).where("state", "==", "confirmed").get(),
  ]);
  const confirmedLines = orders.docs
    .flatMap((order) => order.data().lines)
    .filter((line) => line.partId === partId);
  expect(part.quantity).toBe(sumBy(moves.docs, (move) => move.data().delta));
  expect(part.reserved).toBe(sumBy(moves.docs, (move) => move.data().reservedDelta));
  expect(part.reserved).toBe(sumBy(confirmedLines, (line) => line.qty));
  expect(part.reserved).toBeLessThanOrEqual(part.quantity);
}

test("any sequence of stock and order operations keeps the ledger equal to the stock levels", async () => {
  const clientFirestore = connectAs(yard.operator);
  const succeededOperations = new Set<string>();
  const sequenceArbitrary = fc.array(stepArbitrary, { maxLength: 30, size: "max" });

  await fc.assert(
    fc.asyncProperty(sequenceArbitrary, async (steps) => {
      const parts = await insertParts(yard, [{ quantity: 4 }, { quantity: 12 }]);
      const orderIds = [(await insertOrder(yard, { lines: [buildOrderLine(parts[0])] })).id];
      for (const { operation, items, delta, orderIndex } of steps) {
        try {
          const newOrderId = await OPERATIONS[operation]({
            clientFirestore,
            items: items.map(({ partIndex, qty }) => ({ part: parts[partIndex], qty })),
            delta,
            orderId: orderIds[orderIndex % orderIds.length],
          });
          if (newOrderId) orderIds.push(newOrderId);
          succeededOperations.add(operation);
        } catch (error) {
          if (!(error instanceof DomainError)) throw error;
        }
      }
      await Promise.all(parts.map((part) => expectBalancedLedger(part.id)));
    }),
    { seed: 20_270_108, numRuns: 10 },
  );

  expect(succeededOperations).toEqual(new Set(Object.keys(OPERATIONS)));
});
