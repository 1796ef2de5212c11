import { randomUUID } from "node:crypto";

import { getCollectionPath } from "@bielora/core/common/collection";
import { PHOTO_SIZES, PHOTOS } from "@bielora/core/photos/photo";
import { assertFails, assertSucceeds } from "@firebase/rules-unit-testing";
import {
  Bytes,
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
const photosPath = getCollectionPath(yard.companyId, PHOTOS);

function createBytes(length: number): Bytes {
  return Bytes.fromUint8Array(new Uint8Array(length));
}

function buildPhoto(createdBy: string) {
  const sizes = { full: createBytes(10), thumbnail: createBytes(10) };
  return { ...sizes, companyId: yard.companyId, createdBy, checkAfter: serverTimestamp() };
}

async function createAsAdmin(overrides = {}, id: string = randomUUID()) {
  const photo = { ...buildPhoto(yard.admin.userId), ...overrides };
  await setDoc(doc(connectAs(yard.admin), photosPath, id), photo);
  return id;
}

test("members upload photos", () =>
  expectPermission(yard, "stock.write", (firestore, userId) =>
    setDoc(doc(firestore, photosPath, randomUUID()), buildPhoto(userId)),
  ));

test("members read a photo", async () => {
  const id = await createAsAdmin();
  await expectPermission(yard, "stock.read", (firestore) => getDoc(doc(firestore, photosPath, id)));
});

test.each(Object.entries(PHOTO_SIZES))(
  "the %s size has a byte limit",
  async (size, { maxBytes }) => {
    await assertFails(createAsAdmin({ [size]: createBytes(maxBytes + 1) }));
    await assertSucceeds(createAsAdmin({ [size]: createBytes(maxBytes) }));
  },
);

test.each([
  { createdBy: "another-user" },
  { companyId: "other" },
  { checkAfter: new Date("2999-01-01") },
  { full: "text" },
  { plan: "premium" },
])("a photo cannot have %o", async (overrides) => {
  await assertFails(createAsAdmin(overrides));
  await assertSucceeds(createAsAdmin());
});

test("a photo cannot have a short id", async () => {
  await assertFails(createAsAdmin({}, "1"));
  await assertSucceeds(createAsAdmin());
});

test("a photo cannot be replaced", async () => {
  await assertFails(createAsAdmin({}, await createAsAdmin()));
});

test("no client deletes a photo", async () => {
  const id = await createAsAdmin();
  await expectPermission(yard, null, (firestore) => deleteDoc(doc(firestore, photosPath, id)));
});

test("no client lists photos", () =>
  expectPermission(yard, null, (firestore) => getDocs(collection(firestore, photosPath))));
