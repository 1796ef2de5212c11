import { getCompanyPath } from "@bielora/core/common/collection";
import { doc, getDoc, setDoc } from "firebase/firestore";
import { test } from "vitest";

import { createTestCompany } from "../support/backend";
import { expectPermission } from "../support/rules";

const yard = await createTestCompany();
const companyPath = getCompanyPath(yard.companyId);
const STOREFRONT_PATH = `${companyPath}/storefronts/store`;
const SERVER_ONLY_PATHS = {
  storeAddresses: "storeAddresses/some-yard",
  storeOrderRequests: `${companyPath}/storeOrderRequests/request`,
};

test("only an admin reads the store's settings", () =>
  expectPermission(yard, "channels.manage", (firestore) =>
    getDoc(doc(firestore, STOREFRONT_PATH)),
  ));

test.each(Object.entries(SERVER_ONLY_PATHS))("no client reads %s", (_name, path) =>
  expectPermission(yard, null, (firestore) => getDoc(doc(firestore, path))),
);

test.each(Object.entries({ ...SERVER_ONLY_PATHS, storefronts: STOREFRONT_PATH }))(
  "no client writes %s",
  (_name, path) =>
    expectPermission(yard, null, (firestore) =>
      setDoc(doc(firestore, path), { companyId: yard.companyId }),
    ),
);
