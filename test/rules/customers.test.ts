import { randomUUID } from "node:crypto";

import { getCollectionPath } from "@bielora/core/common/collection";
import { buildEmptyCustomerFields, CUSTOMERS } from "@bielora/core/customers/customer";
import { assertFails, assertSucceeds } from "@firebase/rules-unit-testing";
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
import { createTestCompany } from "../support/backend";
import { connectAs, expectPermission } from "../support/rules";

const yard = await createTestCompany();
const customersPath = getCollectionPath(yard.companyId, CUSTOMERS);

function createCustomer(firestore: Firestore, fields: object = {}) {
  return setDoc(doc(firestore, customersPath, randomUUID()), {
    ...buildEmptyCustomerFields("IE"),
    name: "Harbour Garage",
    email: "parts@harbour.example",
    companyId: yard.companyId,
    status: "active",
    createdAt: serverTimestamp(),
    updatedAt: serverTimestamp(),
    version: 1,
    ...fields,
  });
}

function updateCustomer(firestore: Firestore, customerId: string, fields: object = {}) {
  return updateDoc(doc(firestore, customersPath, customerId), {
    name: "Renamed Garage",
    updatedAt: serverTimestamp(),
    version: 2,
    ...fields,
  });
}

test("admin and sales read customers", () =>
  expectPermission(yard, "customers.manage", (firestore) =>
    getDocs(collection(firestore, customersPath)),
  ));

test("admin and sales create a customer", () =>
  expectPermission(yard, "customers.manage", (firestore) => createCustomer(firestore)));

test("admin and sales update a customer", () =>
  expectPermission(yard, "customers.manage", async (firestore) =>
    updateCustomer(firestore, (await insertCustomer(yard)).id),
  ));

test("no client deletes a customer", async () => {
  const { id } = await insertCustomer(yard);
  await expectPermission(yard, null, (firestore) => deleteDoc(doc(firestore, customersPath, id)));
});

const INVALID_FIELDS = [
  { name: "" },
  { country: "Ireland" },
  { email: "Parts@Harbour.example" },
  { address: { street: "2 Harbour Street" } },
  { status: "archived" },
  { companyId: "other" },
  { createdAt: new Date(0) },
  { updatedAt: new Date(0) },
  { version: 3 },
  { creditLimit: 1 },
];

test.each(INVALID_FIELDS)("a new customer cannot have %o", async (fields) => {
  const firestore = connectAs(yard.sales);
  await assertFails(createCustomer(firestore, fields));
  await assertSucceeds(createCustomer(firestore));
});

test.each([...INVALID_FIELDS, { version: 1 }])("an update cannot write %o", async (fields) => {
  const firestore = connectAs(yard.sales);
  const { id } = await insertCustomer(yard);
  await assertFails(updateCustomer(firestore, id, fields));
  await assertSucceeds(updateCustomer(firestore, id));
});

test("a deleted customer cannot be updated, unlike an archived one", async () => {
  const firestore = connectAs(yard.sales);
  const deleted = await insertCustomer(yard, { status: "deleted" });
  const archived = await insertCustomer(yard, { status: "archived" });
  await assertFails(updateCustomer(firestore, deleted.id));
  await assertSucceeds(updateCustomer(firestore, archived.id));
});
