import { getCompanyPath } from "@bielora/core/common/collection";
import {
  collection,
  collectionGroup,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  setDoc,
  updateDoc,
} from "firebase/firestore";
import { beforeAll, describe, test } from "vitest";

import { createTestCompany } from "../support/backend";
import { expectPermission } from "../support/rules";

const yard = await createTestCompany();
const companyPath = `${getCompanyPath(yard.companyId)}/`;
const record = { companyId: yard.companyId };

describe.each([
  { name: "channels", parentPath: companyPath, readPermission: "channels.read" },
  { name: "syncJobs", parentPath: companyPath, readPermission: "channels.read" },
  { name: "orderSyncJobs", parentPath: companyPath, readPermission: "channels.read" },
  { name: "apiKeys", parentPath: companyPath, readPermission: "channels.manage" },
  { name: "connections", parentPath: companyPath, readPermission: null },
  { name: "remoteStates", parentPath: companyPath, readPermission: null },
  { name: "locks", parentPath: companyPath, readPermission: null },
  { name: "apiKeyHashes", parentPath: "", readPermission: null },
  { name: "oauthAttempts", parentPath: "", readPermission: null },
])("$name", ({ name, parentPath, readPermission }) => {
  const path = parentPath + name;
  const documentPath = `${path}/${yard.companyId}`;
  beforeAll(() => yard.firestore.doc(documentPath).set(record));

  test(`reading a document requires ${readPermission ?? "the server"}`, () =>
    expectPermission(yard, readPermission, (firestore) => getDoc(doc(firestore, documentPath))));

  test(`listing requires ${readPermission ?? "the server"}`, () =>
    expectPermission(yard, readPermission, (firestore) => getDocs(collection(firestore, path))));

  test("no client creates a document", () =>
    expectPermission(yard, null, (firestore) => setDoc(doc(firestore, path, "new"), record)));

  test("no client updates a document", () =>
    expectPermission(yard, null, (firestore) => updateDoc(doc(firestore, documentPath), record)));

  test("no client deletes a document", () =>
    expectPermission(yard, null, (firestore) => deleteDoc(doc(firestore, documentPath))));
});

test("no client lists channels across companies", () =>
  expectPermission(yard, null, (firestore) => getDocs(collectionGroup(firestore, "channels"))));
