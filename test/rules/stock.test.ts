import { randomUUID } from "node:crypto";

import { getCollectionPath } from "@bielora/core/common/collection";
import { buildNewPart } from "@bielora/core/stock/newPart";
import {
  type Part,
  PART_CONDITIONS,
  PART_GRADES,
  PART_SIDES,
  PARTS,
} from "@bielora/core/stock/part";
import { STOCK_MOVES } from "@bielora/core/stock/stockMove";
import { PREFIX_COUNTERS } from "@bielora/core/stock/stockNumber";
import { VEHICLE_STATES, VEHICLES } from "@bielora/core/vehicles/vehicle";
import { canTakePart } from "@bielora/core/vehicles/vehicleState";
import { assertFails, assertSucceeds } from "@firebase/rules-unit-testing";
import { omit } from "es-toolkit";
import {
  collection,
  deleteDoc,
  doc,
  type Firestore,
  getDoc,
  getDocs,
  serverTimestamp,
  setDoc,
  updateDoc,
  writeBatch,
} from "firebase/firestore";
import { describe, test } from "vitest";

import { insertPart } from "../../dev/seed/records/parts";
import { insertVehicle } from "../../dev/seed/records/vehicles";
import { createTestCompany } from "../support/backend";
import { connectAs, expectPermission } from "../support/rules";

const yard = await createTestCompany();

interface WriteOptions {
  firestore?: Firestore;
  userId?: string;
  partOverrides?: object;
  /** Null omits the move. */
  moveOverrides?: object | null;
}

function getReference(firestore: Firestore, definition: { name: string }, id: string) {
  return doc(firestore, getCollectionPath(yard.companyId, definition), id);
}

function buildCreation({
  firestore = connectAs(yard.operator),
  userId = yard.operator.userId,
  partOverrides,
  moveOverrides,
  vehicleId = null,
  quantity = 2,
}: WriteOptions & { vehicleId?: string | null; quantity?: number } = {}) {
  const { part, openingMove } = buildNewPart(
    { sku: randomUUID().toUpperCase(), quantity, fields: { title: "Bonnet", vehicleId } },
    { companyId: yard.companyId, actorId: userId, moveId: randomUUID(), now: new Date() },
  );
  const batch = writeBatch(firestore).set(getReference(firestore, PARTS, part.id), {
    ...omit(part, ["id"]),
    createdAt: serverTimestamp(),
    updatedAt: serverTimestamp(),
    ...partOverrides,
  });
  if (!openingMove || moveOverrides === null) return batch;
  return batch.set(getReference(firestore, STOCK_MOVES, openingMove.id), {
    ...omit(openingMove, ["id"]),
    at: serverTimestamp(),
    ...moveOverrides,
  });
}

function buildMove(part: Part, delta: number, userId = yard.operator.userId) {
  return {
    companyId: yard.companyId,
    partId: part.id,
    delta,
    reservedDelta: 0,
    reason: "adjust",
    refId: null,
    at: serverTimestamp(),
    by: userId,
  };
}

function adjustQuantity(
  part: Part,
  delta: number,
  { firestore = connectAs(yard.operator), userId, partOverrides, moveOverrides }: WriteOptions = {},
) {
  const moveId = randomUUID();
  const batch = writeBatch(firestore).update(getReference(firestore, PARTS, part.id), {
    quantity: part.quantity + delta,
    lastMoveId: moveId,
    updatedAt: serverTimestamp(),
    ...partOverrides,
  });
  if (moveOverrides !== null) {
    batch.set(getReference(firestore, STOCK_MOVES, moveId), {
      ...buildMove(part, delta, userId),
      ...moveOverrides,
    });
  }
  return batch.commit();
}

function editPart(part: Part, fields: object, firestore = connectAs(yard.operator)) {
  return updateDoc(getReference(firestore, PARTS, part.id), {
    title: "Renamed",
    version: part.version + 1,
    updatedAt: serverTimestamp(),
    ...fields,
  });
}

const INVALID_FIELDS = [
  { reserved: 1 },
  { plan: "premium" },
  { companyId: "other" },
  { sku: "OTHER" },
  { status: "deleted" },
  { version: 7 },
  { createdAt: new Date(0) },
  { updatedAt: new Date(0) },
  { title: "" },
  { condition: "broken" },
  { priceCents: 89.5 },
  { costCents: -1 },
  { notes: "x".repeat(2001) },
  { iamRefs: [1] },
  { iamRefs: ["x".repeat(61)] },
  { photos: ["../other"] },
  { vehicleId: "missing" },
];

test.each([PARTS, STOCK_MOVES])("members read $name", (definition) =>
  expectPermission(yard, "stock.read", (firestore) =>
    getDocs(collection(firestore, getCollectionPath(yard.companyId, definition))),
  ),
);

describe("creating a part", () => {
  test("is allowed for members", () =>
    expectPermission(yard, "stock.write", (firestore, userId) =>
      buildCreation({ firestore, userId }).commit(),
    ));

  test.each(INVALID_FIELDS)("is denied with invalid fields %#", async (partOverrides) => {
    await assertFails(buildCreation({ partOverrides }).commit());
    await assertSucceeds(buildCreation().commit());
  });

  test("needs an opening move unless the quantity is 0", async () => {
    await assertFails(buildCreation({ moveOverrides: null }).commit());
    await assertFails(
      buildCreation({ moveOverrides: null, partOverrides: { lastMoveId: null } }).commit(),
    );
    await assertSucceeds(buildCreation({ quantity: 0 }).commit());
  });

  test("needs an opening move of the whole quantity", async () => {
    await assertFails(buildCreation({ quantity: 2, moveOverrides: { delta: 1 } }).commit());
    await assertSucceeds(buildCreation({ quantity: 2, moveOverrides: { delta: 2 } }).commit());
  });

  test.each(VEHICLE_STATES)("from a %s vehicle follows the state table", async (state) => {
    const vehicle = await insertVehicle(yard, { state });
    const firestore = connectAs(yard.operator);
    const batch = buildCreation({ firestore, vehicleId: vehicle.id });
    if (state !== "dismantling") {
      batch.update(getReference(firestore, VEHICLES, vehicle.id), {
        state: "dismantling",
        updatedAt: serverTimestamp(),
      });
    }
    await (canTakePart(vehicle) ? assertSucceeds : assertFails)(batch.commit());
  });

  test.each(["received", "depolluted", "closed"] as const)(
    "is denied if its donor stays %s",
    async (state) => {
      const vehicle = await insertVehicle(yard, { state });
      await assertFails(buildCreation({ vehicleId: vehicle.id }).commit());
      await assertSucceeds(buildCreation().commit());
    },
  );
});

describe("editing a part", () => {
  test("is allowed for members", () =>
    expectPermission(yard, "stock.write", async (firestore) =>
      editPart(await insertPart(yard), {}, firestore),
    ));

  test.each([...INVALID_FIELDS, { version: 1 }, { quantity: 9 }, { lastMoveId: "other" }])(
    "is denied with invalid fields %#",
    async (fields) => {
      const part = await insertPart(yard);
      await assertFails(editPart(part, fields));
      await assertSucceeds(editPart(part, {}));
    },
  );

  test.each([
    ...PART_CONDITIONS.map((condition) => ({ condition })),
    ...PART_SIDES.map((side) => ({ side })),
    ...PART_GRADES.map((grade) => ({ grade })),
    { iamRefs: ["0 986 049 460", "LRA02291"], referenceKeys: ["0986049460", "LRA02291"] },
    { photos: [randomUUID(), randomUUID()] },
    { status: "archived" },
  ])("accepts valid fields %#", async (fields) => {
    await assertSucceeds(editPart(await insertPart(yard), fields));
  });

  test("is allowed after its donor is closed", async () => {
    const vehicle = await insertVehicle(yard, { state: "closed" });
    await assertSucceeds(editPart(await insertPart(yard, { vehicleId: vehicle.id }), {}));
  });

  test("is denied for a tombstone", async () => {
    await assertFails(
      editPart(await insertPart(yard, { status: "deleted" }), { status: "active" }),
    );
    await assertSucceeds(
      editPart(await insertPart(yard, { status: "archived" }), { status: "active" }),
    );
  });
});

describe("adjusting a quantity", () => {
  test("is allowed for members", () =>
    expectPermission(yard, "stock.write", async (firestore, userId) =>
      adjustQuantity(await insertPart(yard), 1, { firestore, userId }),
    ));

  test.each([
    null,
    { delta: 2 },
    { reservedDelta: 1 },
    { reason: "sale" },
    { reason: "dismantle" },
    { refId: "order" },
    { partId: "OTHER" },
    { by: "other" },
    { at: new Date(0) },
    { companyId: "other" },
    { plan: "premium" },
  ])("is denied with the move %o", async (moveOverrides) => {
    const part = await insertPart(yard);
    await assertFails(adjustQuantity(part, 1, { moveOverrides }));
    await assertSucceeds(adjustQuantity(part, 1));
  });

  test("cannot go below the reserved quantity", async () => {
    const part = await insertPart(yard, { quantity: 3, reserved: 2 });
    await assertFails(adjustQuantity(part, -2));
    await assertSucceeds(adjustQuantity(part, -1));
  });

  test("cannot reuse an earlier move", async () => {
    const part = await insertPart(yard);
    await assertFails(
      adjustQuantity(part, 1, {
        moveOverrides: null,
        partOverrides: { lastMoveId: part.lastMoveId },
      }),
    );
    await assertSucceeds(adjustQuantity(part, 1));
  });

  test("a move without its part's change is denied", async () => {
    const part = await insertPart(yard);
    await assertFails(
      setDoc(getReference(connectAs(yard.operator), STOCK_MOVES, randomUUID()), buildMove(part, 1)),
    );
    await assertSucceeds(adjustQuantity(part, 1));
  });
});

describe("no client", async () => {
  const part = await insertPart(yard);
  const moveId = String(part.lastMoveId);

  test("deletes a part", () =>
    expectPermission(yard, null, (firestore) =>
      deleteDoc(getReference(firestore, PARTS, part.id)),
    ));

  test("updates a move", () =>
    expectPermission(yard, null, (firestore) =>
      updateDoc(getReference(firestore, STOCK_MOVES, moveId), { reason: "return" }),
    ));

  test("deletes a move", () =>
    expectPermission(yard, null, (firestore) =>
      deleteDoc(getReference(firestore, STOCK_MOVES, moveId)),
    ));

  test("reads the prefix counter", () =>
    expectPermission(yard, null, (firestore) =>
      getDoc(getReference(firestore, PREFIX_COUNTERS, "devices")),
    ));

  test("writes the prefix counter", () =>
    expectPermission(yard, null, (firestore) =>
      setDoc(getReference(firestore, PREFIX_COUNTERS, "devices"), { nextIndex: 0 }),
    ));
});
