import { getCollectionPath } from "@bielora/core/common/collection";
import { ORDER_REVENUES, SALES_MONTHS } from "@bielora/core/reports/revenue";
import { collection, doc, getDocs, setDoc } from "firebase/firestore";
import { test } from "vitest";

import { createTestCompany } from "../support/backend";
import { expectPermission } from "../support/rules";

const yard = await createTestCompany();

test("only an admin reads the monthly sales totals", () =>
  expectPermission(yard, "reports.read", (firestore) =>
    getDocs(collection(firestore, getCollectionPath(yard.companyId, SALES_MONTHS))),
  ));

test("no client reads the revenue of single orders", () =>
  expectPermission(yard, null, (firestore) =>
    getDocs(collection(firestore, getCollectionPath(yard.companyId, ORDER_REVENUES))),
  ));

test.each([SALES_MONTHS, ORDER_REVENUES])("no client writes $name", (definition) =>
  expectPermission(yard, null, (firestore) =>
    setDoc(doc(firestore, getCollectionPath(yard.companyId, definition), "2026-01"), {
      companyId: yard.companyId,
    }),
  ),
);
