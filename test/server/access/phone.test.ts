import { expect, test } from "vitest";

import { createAnonymousCaller, getSignedInClaims } from "./support";
import { createTestCompany, createTestDependencies } from "../../support/backend";
import { readLatestCode } from "../../support/inbox";

test("a member with a confirmed number signs in by SMS", async () => {
  const yard = await createTestCompany();
  const { email, userId } = yard.operator;
  await yard.operator.call("access", "requestPhoneCode", { phone: "0044 (0)7700 900123" });
  await yard.operator.call("access", "confirmPhone", {
    code: await readLatestCode("+447700900123"),
  });

  const call = createAnonymousCaller(yard);
  await call("access", "requestSignInCode", { email, transport: "sms" });
  const { customToken } = await call("access", "verifySignInCode", {
    email,
    code: await readLatestCode("+447700900123"),
  });
  expect(await getSignedInClaims(customToken)).toMatchObject({ user_id: userId });
});

test("an unconfirmed number receives no sign-in code", async () => {
  const yard = await createTestCompany();
  await yard.operator.call("access", "requestPhoneCode", { phone: "+447700900124" });
  await expect(
    createAnonymousCaller(yard)("access", "requestSignInCode", {
      email: yard.operator.email,
      transport: "sms",
    }),
  ).rejects.toMatchObject({ code: "phone-not-confirmed" });
});

test("SMS is not offered without a sender", async () => {
  const call = createAnonymousCaller(createTestDependencies({ smsSender: null }));
  expect(await call("access", "getSignInOptions", {})).toEqual({ isSmsAvailable: false });
});
