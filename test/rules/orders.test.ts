import { getCollectionPath } from "@bielora/core/common/collection";
import { ORDER_STATES, ORDERS } from "@bielora/core/orders/order";
import { assertFails, assertSucceeds } from "@firebase/rules-unit-testing";
import { without } from "es-toolkit";
import {
  collection,
  deleteDoc,
  doc,
  type Firestore,
  getDocs,
  serverTimestamp,
  setDoc,
  updateDoc,
} from "firebase/firestore";
import { test } from "vitest";

import { insertCustomer } from "../../dev/seed/records/customers";
import { buildOrder, buildOrderLine, insertOrder } from "../../dev/seed/records/orders";
import { insertPart } from "../../dev/seed/records/parts";
import { createTestCompany } from "../support/backend";
import { connectAs, expectPermission } from "../support/rules";

const yard = await createTestCompany();
const ordersPath = getCollectionPath(yard.companyId, ORDERS);

function createOrder(firestore: Firestore, fields: object = {}) {
  const { id, ...order } = buildOrder(yard, { createdBy: yard.sales.userId });
  return setDoc(doc(firestore, ordersPath, id), {
    ...order,
    createdAt: serverTimestamp(),
    updatedAt: serverTimestamp(),
    ...fields,
  });
}

function updateOrder(firestore: Firestore, orderId: string, fields: object = {}) {
  return updateDoc(doc(firestore, ordersPath, orderId), {
    shippingCents: 950,
    updatedAt: serverTimestamp(),
    version: 2,
    ...fields,
  });
}

test("admin and sales read orders", () =>
  expectPermission(yard, "orders.manage", (firestore) =>
    getDocs(collection(firestore, ordersPath)),
  ));

test("admin and sales create a draft", () =>
  expectPermission(yard, "orders.manage", (firestore, userId) =>
    createOrder(firestore, { createdBy: userId }),
  ));

test("admin and sales update a draft", () =>
  expectPermission(yard, "orders.manage", async (firestore) =>
    updateOrder(firestore, (await insertOrder(yard)).id),
  ));

test("no client deletes an order", async () => {
  const { id } = await insertOrder(yard);
  await expectPermission(yard, null, (firestore) => deleteDoc(doc(firestore, ordersPath, id)));
});

const INVALID_FIELDS = [
  { state: "confirmed" },
  { flag: "unknown-sku" },
  { externalId: "1001" },
  { apiKeyId: "key" },
  { invoiceId: "invoice" },
  { shippedAt: new Date(0) },
  { createdBy: "another-user" },
  { companyId: "other" },
  { lines: [] },
  { discountCents: -1 },
  { customerId: "missing" },
  { updatedAt: new Date(0) },
  { version: 3 },
  { priority: "high" },
];

test.each(INVALID_FIELDS)("a new draft cannot have %o", async (fields) => {
  const firestore = connectAs(yard.sales);
  await assertFails(createOrder(firestore, fields));
  await assertSucceeds(createOrder(firestore));
});

test.each([...INVALID_FIELDS, { version: 1 }])("an update cannot write %o", async (fields) => {
  const firestore = connectAs(yard.sales);
  const { id } = await insertOrder(yard);
  await assertFails(updateOrder(firestore, id, fields));
  await assertSucceeds(updateOrder(firestore, id));
});

test.each(without(ORDER_STATES, "draft"))(
  "the lines of a %s order cannot change",
  async (state) => {
    const firestore = connectAs(yard.sales);
    const wheel = await insertPart(yard, { title: "Wheel", quantity: 4 });
    const lines = [buildOrderLine(wheel, { qty: 2 })];
    const changes = { lines: [buildOrderLine(wheel, { qty: 4 })] };
    await assertFails(
      updateOrder(firestore, (await insertOrder(yard, { lines, state })).id, changes),
    );
    await assertSucceeds(updateOrder(firestore, (await insertOrder(yard, { lines })).id, changes));
  },
);

test("a draft cannot name a deleted customer", async () => {
  const firestore = connectAs(yard.sales);
  const deleted = await insertCustomer(yard, { status: "deleted" });
  const active = await insertCustomer(yard);
  await assertFails(createOrder(firestore, { customerId: deleted.id }));
  await assertSucceeds(createOrder(firestore, { customerId: active.id }));
});

test("an incoming draft keeps its channel", async () => {
  const firestore = connectAs(yard.sales);
  const incoming = await insertOrder(yard, { channel: "marketplace", externalId: "1001" });
  const manual = await insertOrder(yard);
  await assertFails(updateOrder(firestore, incoming.id, { channel: "phone" }));
  await assertSucceeds(updateOrder(firestore, manual.id, { channel: "phone" }));
});
