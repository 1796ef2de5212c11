import { getCompanyPath } from "@bielora/core/common/collection";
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
import { test } from "vitest";

import { createTestCompany } from "../support/backend";
import { connectAs, expectPermission } from "../support/rules";

const yard = await createTestCompany();
const companyPath = getCompanyPath(yard.companyId);

function updateAsAdmin(fields: object) {
  return updateDoc(doc(connectAs(yard.admin), companyPath), {
    name: "Renamed",
    updatedAt: serverTimestamp(),
    ...fields,
  });
}

test("members read their company", () =>
  expectPermission(yard, "company.read", (firestore) => getDoc(doc(firestore, companyPath))));

test("no client lists companies", () =>
  expectPermission(yard, null, (firestore) => getDocs(collection(firestore, "companies"))));

test("only an admin updates the settings", () =>
  expectPermission(yard, "company.manage", (firestore) =>
    updateDoc(doc(firestore, companyPath), {
      phone: "+353209123456",
      updatedAt: serverTimestamp(),
    }),
  ));

test.each([
  { nextInvoiceNo: 7 },
  { nextCreditNoteNo: 7 },
  { invoicePrefix: "X" },
  { plan: "premium" },
  { country: "DE" },
  { companyId: "other" },
  { closedAt: new Date() },
  { name: "" },
  { defaultVatRateBps: 1350 },
  { pricesIncludeVat: true },
  { "address.unknownField": "x" },
  { updatedAt: new Date(0) },
])("an admin cannot write %o", async (fields) => {
  await assertFails(updateAsAdmin(fields));
  await assertSucceeds(updateAsAdmin({}));
});

test("no client creates a company", () =>
  expectPermission(yard, null, (firestore) =>
    setDoc(doc(firestore, "companies/new"), { name: "New" }),
  ));

test("no client deletes a company", () =>
  expectPermission(yard, null, (firestore) => deleteDoc(doc(firestore, companyPath))));
