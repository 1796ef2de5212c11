import { PERMISSIONS } from "@bielora/core/access/permissions";
import { expect, test } from "vitest";

import { createAccount, createOperationCaller } from "../../../dev/seed/accounts";
import { createTestCompany, createUniqueEmail } from "../../support/backend";
import { OPERATIONS } from "../../support/operations";

const [yard, otherYard] = await Promise.all([createTestCompany(), createTestCompany()]);
await otherYard.admin.call("access", "changeRole", {
  memberId: otherYard.sales.userId,
  role: "admin",
});
await otherYard.admin.call("access", "removeMember", { memberId: otherYard.sales.userId });

const CALLERS = {
  admin: yard.admin.call,
  operator: yard.operator.call,
  sales: yard.sales.call,
  // Operations take the company from the token, so this is the only way to address another company.
  otherCompanyAdmin: createOperationCaller(yard, {
    ...otherYard.admin.token,
    companyId: yard.companyId,
  }),
  removedAdmin: createOperationCaller(yard, { ...otherYard.sales.token, role: "admin" }),
  noCompany: (await createAccount(yard, { email: createUniqueEmail() })).call,
  signedOut: createOperationCaller(yard, null),
};

function getExpectedCallers(access) {
  const callerNames = Object.keys(CALLERS);
  if (access === "public") return callerNames;
  if (access === "authenticated") return callerNames.filter((name) => name !== "signedOut");
  return PERMISSIONS[access];
}

test.each(OPERATIONS)(
  "$callableName $operationName is limited to $access",
  async ({ callableName, operationName, access }) => {
    const authorizedCallers = [];
    for (const [callerName, call] of Object.entries(CALLERS)) {
      // Validation follows authorization, so only an authorized caller gets `invalid-input`.
      const error = await call(callableName, operationName, "not an input object").catch(
        (thrown) => thrown,
      );
      expect(["invalid-input", "permission-denied", "unauthenticated"]).toContain(error.code);
      if (error.code === "invalid-input") authorizedCallers.push(callerName);
    }
    expect(authorizedCallers).toEqual(getExpectedCallers(access));
  },
);

test("only the sign-in operations are public", () => {
  const publicOperations = OPERATIONS.filter(({ access }) => access === "public");
  expect(publicOperations.map(({ operationName }) => operationName)).toEqual([
    "getSignInOptions",
    "requestSignInCode",
    "verifySignInCode",
  ]);
});
