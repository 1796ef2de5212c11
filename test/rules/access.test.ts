import { getCollection } from "@bielora/backend/db/references";
import { MEMBERS } from "@bielora/core/access/member";
import { getCollectionPath, getCompanyPath } from "@bielora/core/common/collection";
import { LANGUAGES } from "@bielora/core/common/language";
import { assertFails, assertSucceeds } from "@firebase/rules-unit-testing";
import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  serverTimestamp,
  setDoc,
  updateDoc,
} from "firebase/firestore";
import { describe, test } from "vitest";

import { createTestCompany } from "../support/backend";
import { connectAs, expectPermission } from "../support/rules";

const yard = await createTestCompany();
const membersPath = getCollectionPath(yard.companyId, MEMBERS);

function updateMember(caller, memberId: string, fields: object) {
  return updateDoc(doc(connectAs(caller), membersPath, memberId), {
    updatedAt: serverTimestamp(),
    ...fields,
  });
}

function readCompany(caller) {
  return getDoc(doc(connectAs(caller), getCompanyPath(caller.token.companyId)));
}

test("members list their team", () =>
  expectPermission(yard, "company.read", (firestore) =>
    getDocs(collection(firestore, membersPath)),
  ));

test("each member updates their own name", () =>
  expectPermission(yard, "company.read", (firestore, userId) =>
    updateDoc(doc(firestore, membersPath, userId), {
      displayName: "Counter",
      updatedAt: serverTimestamp(),
    }),
  ));

test.each([...LANGUAGES, null])("a member sets their language to %s", (language) =>
  assertSucceeds(updateMember(yard.sales, yard.sales.userId, { language })),
);

test("an admin cannot update another person's profile", async () => {
  await assertFails(updateMember(yard.admin, yard.sales.userId, { displayName: "Renamed" }));
  await assertSucceeds(updateMember(yard.sales, yard.sales.userId, { displayName: "Renamed" }));
});

test.each([
  { role: "admin" },
  { status: "invited" },
  { plan: "premium" },
  { phone: "+447700900123" },
  { minAuthTime: -1 },
  { companyId: "other" },
  { language: "xx" },
  { displayName: "" },
])("a member cannot write %o to their own record", async (fields) => {
  await assertFails(updateMember(yard.sales, yard.sales.userId, fields));
  await assertSucceeds(updateMember(yard.sales, yard.sales.userId, {}));
});

test("no client creates a member", () =>
  expectPermission(yard, null, (firestore) =>
    setDoc(doc(firestore, membersPath, "new"), { role: "admin", status: "active" }),
  ));

test("no client deletes a member", () =>
  expectPermission(yard, null, (firestore, userId) =>
    deleteDoc(doc(firestore, membersPath, userId)),
  ));

describe("an already issued token", () => {
  test("is rejected after a role change", async () => {
    const { admin, sales } = await createTestCompany();
    await admin.call("access", "changeRole", { memberId: sales.userId, role: "operator" });
    await assertFails(readCompany(sales));
    await assertSucceeds(readCompany({ token: { ...sales.token, role: "operator" } }));
  });

  test("is rejected after a removal", async () => {
    const { admin, sales } = await createTestCompany();
    await assertSucceeds(readCompany(sales));
    await admin.call("access", "removeMember", { memberId: sales.userId });
    await assertFails(readCompany(sales));
  });

  test("is rejected after its session is revoked", async () => {
    const company = await createTestCompany();
    const minAuthTime = company.admin.token.authTime + 1;
    await getCollection(company, MEMBERS).doc(company.admin.userId).update({ minAuthTime });
    await assertFails(readCompany(company.admin));
    await assertSucceeds(readCompany({ token: { ...company.admin.token, authTime: minAuthTime } }));
  });
});

describe.each(["memberships", "mailboxProofs", "oneTimeCodes", "rateLimits"])(
  "%s",
  (collectionName) => {
    test("is unreadable for every client", () =>
      expectPermission(yard, null, (firestore, userId) =>
        getDoc(doc(firestore, collectionName, userId)),
      ));

    test("is unwritable for every client", () =>
      expectPermission(yard, null, (firestore, userId) =>
        setDoc(doc(firestore, collectionName, userId), { companyId: yard.companyId }),
      ));
  },
);
