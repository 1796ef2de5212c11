import { getCollection, readRequired } from "@bielora/backend/db/references";
import { type Order, ORDERS } from "@bielora/core/orders/order";
import { STOCK_MOVES } from "@bielora/core/stock/stockMove";
import { describe, expect, test } from "vitest";

import { buildOrderLine, insertOrder } from "../../dev/seed/records/orders";
import { insertPart } from "../../dev/seed/records/parts";
import { createTestCompany } from "../support/backend";
import { creditInvoice, readInvoice } from "../support/invoices";
import { readPart } from "../support/records";

const yard = await createTestCompany();

const readOrder = ({ id }: Order) => readRequired(getCollection(yard, ORDERS).doc(id));

async function readMoves(order: Order) {
  const snapshot = await getCollection(yard, STOCK_MOVES).where("refId", "==", order.id).get();
  return snapshot.docs.map((move) => move.data()).sort((first, second) => +first.at - +second.at);
}

function confirmOrder({ id, version }: Order, account = yard.sales) {
  return account.call("orders", "confirmOrder", { orderId: id, version });
}

function shipOrder({ id }: Order, shipment = { carrier: "", trackingNumber: "" }) {
  return yard.sales.call("orders", "shipOrder", { orderId: id, ...shipment });
}

function cancelOrder({ id }: Order) {
  return yard.sales.call("orders", "cancelOrder", { orderId: id });
}

/** Inserts 5 wheels and an order for 2 of them. */
async function insertWheelOrder(overrides: Partial<Order> = {}) {
  const wheel = await insertPart(yard, { title: "Wheel", quantity: 5 });
  const order = await insertOrder(yard, {
    lines: [buildOrderLine(wheel, { qty: 2 })],
    ...overrides,
  });
  return { wheel, order };
}

describe("confirm", () => {
  test("reserves the ordered quantity with a move", async () => {
    const { wheel, order } = await insertWheelOrder();
    await confirmOrder(order);
    expect(await readPart(yard, wheel)).toMatchObject({ quantity: 5, reserved: 2 });
    expect(await readMoves(order)).toMatchObject([
      { reason: "reserve", delta: 0, reservedDelta: 2, by: yard.sales.userId },
    ]);
  });

  test("reserves no line when one line is short", async () => {
    const wheel = await insertPart(yard, { quantity: 5 });
    const mirror = await insertPart(yard, { title: "Mirror", quantity: 2 });
    const lines = [buildOrderLine(wheel), buildOrderLine(mirror, { qty: 3 })];
    await expect(confirmOrder(await insertOrder(yard, { lines }))).rejects.toMatchObject({
      code: "insufficient-stock",
      params: { title: "Mirror", available: 2 },
    });
    expect(await readPart(yard, wheel)).toMatchObject({ reserved: 0 });
  });

  test("adds up the lines of one part", async () => {
    const part = await insertPart(yard, { quantity: 1 });
    const order = await insertOrder(yard, { lines: [buildOrderLine(part), buildOrderLine(part)] });
    await expect(confirmOrder(order)).rejects.toMatchObject({ code: "insufficient-stock" });
  });

  test("gives the last unit to only one of two concurrent orders", async () => {
    const gearbox = await insertPart(yard, { title: "Gearbox", quantity: 1 });
    const lines = [buildOrderLine(gearbox)];
    const orders = [await insertOrder(yard, { lines }), await insertOrder(yard, { lines })];

    const results = await Promise.allSettled(orders.map((order) => confirmOrder(order)));

    const states = (await Promise.all(orders.map(readOrder))).map((order) => order.state);
    expect(states.sort()).toEqual(["confirmed", "draft"]);
    expect(results.filter((result) => result.status === "rejected")).toMatchObject([
      { reason: { code: "insufficient-stock", params: { title: "Gearbox", available: 0 } } },
    ]);
    expect(await readPart(yard, gearbox)).toMatchObject({ reserved: 1 });
  });

  test("moves no stock for a free-text line", async () => {
    const order = await insertOrder(yard, { lines: [buildOrderLine(null)] });
    await confirmOrder(order);
    expect(await readMoves(order)).toEqual([]);
  });

  test("rejects a draft that changed after the user saw it", async () => {
    const order = await insertOrder(yard, { version: 2 });
    await expect(confirmOrder({ ...order, version: 1 })).rejects.toMatchObject({
      code: "version-conflict",
    });
  });

  test("rejects an archived part", async () => {
    const part = await insertPart(yard, { status: "archived" });
    const order = await insertOrder(yard, { lines: [buildOrderLine(part)] });
    await expect(confirmOrder(order)).rejects.toMatchObject({ code: "order-part-unavailable" });
  });

  test("rejects a stored line that the security rules cannot check", async () => {
    const part = await insertPart(yard);
    const order = await insertOrder(yard, { lines: [buildOrderLine(part, { qty: -1 })] });
    await expect(confirmOrder(order)).rejects.toMatchObject({
      code: "invalid-input",
      params: { field: "lines.0.qty" },
    });
  });

  test("is denied to an operator", async () => {
    await expect(confirmOrder(await insertOrder(yard), yard.operator)).rejects.toMatchObject({
      code: "permission-denied",
    });
  });
});

describe.each([null, 7, { title: {}, qty: "2", unitPriceCents: 0.5, partId: "a/b" }])(
  "a draft with the malformed line %j",
  (line) => {
    async function insertMalformedDraft() {
      const order = await insertOrder(yard);
      const changes = { lines: [...order.lines, line], partIds: [line] };
      await getCollection(yard, ORDERS).doc(order.id).update(changes);
      return order;
    }

    test("reads with an empty line in its place", async () => {
      expect(await readOrder(await insertMalformedDraft())).toMatchObject({
        lines: [{ title: "Fitting" }, { partId: null, title: "", qty: 0, unitPriceCents: 0 }],
        partIds: [],
      });
    });

    test("cannot be confirmed", async () => {
      await expect(confirmOrder(await insertMalformedDraft())).rejects.toThrow("invalid-input");
    });
  },
);

describe("ship", () => {
  test("lowers the quantity and the reservation with a sale move", async () => {
    const { wheel, order } = await insertWheelOrder({ state: "confirmed" });
    await shipOrder(order);
    expect(await readPart(yard, wheel)).toMatchObject({ quantity: 3, reserved: 0 });
    expect((await readMoves(order)).at(-1)).toMatchObject({
      reason: "sale",
      delta: -2,
      reservedDelta: -2,
    });
  });

  test("stores the carrier and tracking number", async () => {
    const order = await insertOrder(yard, { state: "confirmed" });
    const shipment = { carrier: "DPD", trackingNumber: "01234567890123" };
    await shipOrder(order, shipment);
    expect(await readOrder(order)).toMatchObject({ state: "shipped", ...shipment });
  });

  test("rejects a draft", async () => {
    await expect(shipOrder(await insertOrder(yard))).rejects.toMatchObject({
      code: "order-state-conflict",
    });
  });
});

describe("cancel", () => {
  test("releases the reservation with a move", async () => {
    const { wheel, order } = await insertWheelOrder({ state: "confirmed" });
    await cancelOrder(order);
    expect(await readPart(yard, wheel)).toMatchObject({ quantity: 5, reserved: 0 });
    expect((await readMoves(order)).at(-1)).toMatchObject({
      reason: "cancel",
      delta: 0,
      reservedDelta: -2,
    });
  });

  test("moves no stock for a draft", async () => {
    const { order } = await insertWheelOrder();
    await cancelOrder(order);
    expect(await readOrder(order)).toMatchObject({ state: "cancelled" });
    expect(await readMoves(order)).toEqual([]);
  });

  test("is rejected until the order's invoice is credited in full", async () => {
    const lines = [buildOrderLine(null, { qty: 2 })];
    const order = await insertOrder(yard, { state: "confirmed", lines });
    const { invoiceId } = await yard.sales.call("invoices", "issueInvoice", { orderId: order.id });
    const invoice = await readInvoice(yard, invoiceId);
    const creditOneUnit = () => creditInvoice(yard, invoice, { quantities: [1] });

    await creditOneUnit();
    await expect(cancelOrder(order)).rejects.toMatchObject({ code: "order-has-invoice" });
    await creditOneUnit();
    await cancelOrder(order);

    expect(await readOrder(order)).toMatchObject({ state: "cancelled" });
  });

  test("rejects a shipped order", async () => {
    const order = await insertOrder(yard, { state: "shipped" });
    await expect(cancelOrder(order)).rejects.toMatchObject({ code: "order-state-conflict" });
  });
});

test.each([
  { action: confirmOrder, state: "draft", moveCount: 1 },
  { action: shipOrder, state: "confirmed", moveCount: 2 },
  { action: cancelOrder, state: "confirmed", moveCount: 2 },
] as const)("repeating $action.name moves stock once", async ({ action, state, moveCount }) => {
  const { order } = await insertWheelOrder({ state });
  await action(order);
  await action(order);
  expect(await readMoves(order)).toHaveLength(moveCount);
});
