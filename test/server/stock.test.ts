import { getCollection } from "@bielora/backend/db/references";
import { type Part } from "@bielora/core/stock/part";
import { STOCK_MOVES } from "@bielora/core/stock/stockMove";
import { sumBy } from "es-toolkit";
import { describe, expect, test } from "vitest";

import { buildOrderLine, insertOrder } from "../../dev/seed/records/orders";
import { insertPart } from "../../dev/seed/records/parts";
import { createTestCompany } from "../support/backend";
import { readPart } from "../support/records";

const yard = await createTestCompany();

async function readMoves(part: Part) {
  const snapshot = await getCollection(yard, STOCK_MOVES).where("partId", "==", part.id).get();
  return snapshot.docs.map((document) => document.data());
}

describe("allocatePrefix", () => {
  test("gives concurrent devices different prefixes", async () => {
    const [first, second] = await Promise.all([
      yard.operator.call("stock", "allocatePrefix", {}),
      yard.sales.call("stock", "allocatePrefix", {}),
    ]);
    expect(first.prefix).not.toBe(second.prefix);
  });

  test("skips a prefix that imported parts use", async () => {
    const newYard = await createTestCompany();
    await insertPart(newYard, { sku: "aa-0731" });
    expect(await newYard.operator.call("stock", "allocatePrefix", {})).toEqual({ prefix: "AB" });
  });
});

describe("patchParts", () => {
  function listPart(part: Part) {
    return yard.sales.call("stock", "patchParts", {
      patches: [
        { partId: "MISSING", changes: { isUnlisted: false } },
        { partId: part.id, changes: { isUnlisted: false } },
      ],
    });
  }

  test("changes only the given fields and the version", async () => {
    const part = await insertPart(yard, { isUnlisted: true });
    await listPart(part);
    expect(await readPart(yard, part)).toEqual({
      ...part,
      isUnlisted: false,
      version: 2,
      updatedAt: expect.any(Date),
    });
  });

  test("writes nothing when repeated", async () => {
    const part = await insertPart(yard, { isUnlisted: true });
    await listPart(part);
    const expected = await readPart(yard, part);
    await listPart(part);
    expect(await readPart(yard, part)).toEqual(expected);
  });

  test("does not restore a deleted part", async () => {
    const part = await insertPart(yard, { status: "deleted", quantity: 0 });
    await yard.sales.call("stock", "patchParts", {
      patches: [{ partId: part.id, changes: { status: "active" } }],
    });
    expect((await readPart(yard, part)).status).toBe("deleted");
  });

  test("ignores a field that is not patchable", async () => {
    const part = await insertPart(yard);
    const changes = { location: "B-1", quantity: 9 };
    await yard.sales.call("stock", "patchParts", { patches: [{ partId: part.id, changes }] });
    expect(await readPart(yard, part)).toMatchObject({ location: "B-1", quantity: 1 });
  });
});

describe("removePart", () => {
  function removePart(part: Part) {
    return yard.operator.call("stock", "removePart", { partId: part.id });
  }

  test("leaves a tombstone whose ledger sums to zero", async () => {
    const part = await insertPart(yard, { quantity: 3 });
    expect(await removePart(part)).toEqual({ status: "deleted" });
    expect(await readPart(yard, part)).toMatchObject({ status: "deleted", quantity: 0 });
    expect(sumBy(await readMoves(part), (move) => move.delta)).toBe(0);
  });

  test("writes off the stock once when repeated", async () => {
    const part = await insertPart(yard);
    await removePart(part);
    await removePart(part);
    expect(await readMoves(part)).toHaveLength(2);
  });

  test("archives a part that an order uses", async () => {
    const part = await insertPart(yard, { quantity: 3 });
    await insertOrder(yard, { lines: [buildOrderLine(part)] });
    expect(await removePart(part)).toEqual({ status: "archived" });
    expect(await readPart(yard, part)).toMatchObject({ status: "archived", quantity: 3 });
  });
});
