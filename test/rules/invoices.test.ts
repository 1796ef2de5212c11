import { getCompanyPath } from "@bielora/core/common/collection";
import { collection, deleteDoc, doc, getDoc, getDocs, setDoc, updateDoc } from "firebase/firestore";
import { test } from "vitest";

import { createTestCompany } from "../support/backend";
import { issueNewInvoice } from "../support/invoices";
import { expectPermission } from "../support/rules";

const yard = await createTestCompany();
const companyPath = getCompanyPath(yard.companyId);
const invoicePath = `${companyPath}/invoices/${(await issueNewInvoice(yard)).id}`;
const settingsPath = `${companyPath}/invoicingSettings/current`;
const SERVER_ONLY_COLLECTIONS = ["fiscalChains", "verifactuSenders", "invoicePdfs"];

test("admins and sales staff read an invoice", () =>
  expectPermission(yard, "invoices.manage", (firestore) => getDoc(doc(firestore, invoicePath))));

test("admins and sales staff list invoices", () =>
  expectPermission(yard, "invoices.manage", (firestore) =>
    getDocs(collection(firestore, companyPath, "invoices")),
  ));

test("admins and sales staff read the invoicing settings", () =>
  expectPermission(yard, "invoices.manage", (firestore) => getDoc(doc(firestore, settingsPath))));

test.each([{ state: "paid" }, { totalCents: 1 }])(
  "no client updates an invoice with %o",
  (fields) =>
    expectPermission(yard, null, (firestore) => updateDoc(doc(firestore, invoicePath), fields)),
);

test("no client deletes an invoice", () =>
  expectPermission(yard, null, (firestore) => deleteDoc(doc(firestore, invoicePath))));

test.each(["invoices", "invoicingSettings", ...SERVER_ONLY_COLLECTIONS])(
  "no client creates a document in %s",
  (name) =>
    expectPermission(yard, null, (firestore) =>
      setDoc(doc(firestore, companyPath, name, "current"), { companyId: yard.companyId }),
    ),
);

test.each(SERVER_ONLY_COLLECTIONS)("no client reads %s", (name) =>
  expectPermission(yard, null, (firestore) => getDoc(doc(firestore, companyPath, name, "current"))),
);
