import { randomUUID } from "node:crypto";

import { STORED_PAGES } from "@bielora/backend/domains/offline/storedPages";
import { getCollectionPath } from "@bielora/core/common/collection";
import { COMMAND_RECEIPTS } from "@bielora/core/offline/runCommand";
import { assertFails, assertSucceeds } from "@firebase/rules-unit-testing";
import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  serverTimestamp,
  setDoc,
} from "firebase/firestore";
import { test } from "vitest";

import { createTestCompany } from "../support/backend";
import { connectAs, expectPermission } from "../support/rules";

const yard = await createTestCompany();
const receiptsPath = getCollectionPath(yard.companyId, COMMAND_RECEIPTS);
const storedPagePath = `${getCollectionPath(yard.companyId, STORED_PAGES)}/v1-parts`;

function buildReceipt(by: string) {
  return { companyId: yard.companyId, by, committedAt: serverTimestamp(), expiresAt: new Date() };
}

async function createAsAdmin(overrides = {}, id = randomUUID()) {
  const receipt = { ...buildReceipt(yard.admin.userId), ...overrides };
  await setDoc(doc(connectAs(yard.admin), receiptsPath, id), receipt);
  return id;
}

test("members create their own receipts", () =>
  expectPermission(yard, "company.read", (firestore, userId) =>
    setDoc(doc(firestore, receiptsPath, randomUUID()), buildReceipt(userId)),
  ));

test("members check that a receipt does not exist", () =>
  expectPermission(yard, "company.read", (firestore) =>
    getDoc(doc(firestore, receiptsPath, "absent")),
  ));

test("only its author reads a receipt", async () => {
  const id = await createAsAdmin();
  await assertFails(getDoc(doc(connectAs(yard.operator), receiptsPath, id)));
  await assertSucceeds(getDoc(doc(connectAs(yard.admin), receiptsPath, id)));
});

test.each([
  { by: "another-user" },
  { companyId: "other" },
  { committedAt: new Date(0) },
  { expiresAt: null },
  { plan: "premium" },
])("a receipt cannot have %o", async (overrides) => {
  await assertFails(createAsAdmin(overrides));
  await assertSucceeds(createAsAdmin());
});

test("a receipt cannot be written twice", async () => {
  await assertFails(createAsAdmin({}, await createAsAdmin()));
});

test("no client deletes a receipt", async () => {
  const id = await createAsAdmin();
  await expectPermission(yard, null, (firestore) => deleteDoc(doc(firestore, receiptsPath, id)));
});

test("no client lists receipts", () =>
  expectPermission(yard, null, (firestore) => getDocs(collection(firestore, receiptsPath))));

test("no client reads a stored page", () =>
  expectPermission(yard, null, (firestore) => getDoc(doc(firestore, storedPagePath))));

test("no client writes a stored page", () =>
  expectPermission(yard, null, (firestore) =>
    setDoc(doc(firestore, storedPagePath), { companyId: yard.companyId }),
  ));
