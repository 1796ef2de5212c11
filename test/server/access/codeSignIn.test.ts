import { getCollection } from "@bielora/backend/db/references";
import { MEMBERS } from "@bielora/core/access/member";
import { DomainError } from "@bielora/core/common/errors";
import { countBy, range } from "es-toolkit";
import { expect, test } from "vitest";

import {
  createAnonymousCaller,
  getSignedInClaims,
  isPasswordAccepted,
  signInByCode,
} from "./support";
import { createAccount } from "../../../dev/seed/accounts";
import {
  createTestCompany,
  createTestDependencies,
  createUniqueEmail,
} from "../../support/backend";
import { readLatestCode, readLatestMessage } from "../../support/inbox";

/** Creates an account and requests a code for it, under a clock that the test can advance. */
async function requestCode() {
  const clock = { nowMs: Date.now() };
  const dependencies = createTestDependencies({ getNow: () => new Date(clock.nowMs) });
  const { email } = await createAccount(dependencies, { email: createUniqueEmail() });
  const call = createAnonymousCaller(dependencies);
  await call("access", "requestSignInCode", { email });
  const code = await readLatestCode(email);
  const wrongCode = code === "000000" ? "111111" : "000000";
  const verifyCode = (candidate: string) =>
    call("access", "verifySignInCode", { email, code: candidate });
  return { clock, dependencies, email, code, wrongCode, verifyCode };
}

test("a right code signs the member in with their claims", async () => {
  const yard = await createTestCompany();
  const { customToken } = await signInByCode(createAnonymousCaller(yard), yard.sales.email);
  expect(await getSignedInClaims(customToken)).toMatchObject({
    user_id: yard.sales.userId,
    companyId: yard.companyId,
    role: "sales",
  });
});

test("a member who signs in by code keeps their password", async () => {
  const yard = await createTestCompany();
  await signInByCode(createAnonymousCaller(yard), yard.admin.email);
  expect(await isPasswordAccepted(yard.admin)).toBe(true);
});

test("the mail is in the member's language", async () => {
  const yard = await createTestCompany({ country: "DE" });
  await getCollection(yard, MEMBERS).doc(yard.sales.userId).update({ language: "it" });
  for (const { email } of [yard.admin, yard.sales]) {
    await createAnonymousCaller(yard)("access", "requestSignInCode", { email });
  }
  expect((await readLatestMessage(yard.admin.email)).subject).toBe("Ihr Bielora-Code");
  expect((await readLatestMessage(yard.sales.email)).subject).toBe("Il tuo codice Bielora");
});

test("an unknown address is rejected", async () => {
  const call = createAnonymousCaller(createTestDependencies());
  await expect(
    call("access", "requestSignInCode", { email: createUniqueEmail() }),
  ).rejects.toMatchObject({ code: "unknown-email" });
});

test("only a hash of the code is stored", async () => {
  const { dependencies, email } = await requestCode();
  const stored = await dependencies.firestore
    .collection("oneTimeCodes")
    .where("destination.to", "==", email)
    .get();
  expect(stored.docs[0].data()).toEqual({
    codeHash: expect.stringMatching(/^[0-9a-f]{64}$/),
    destination: { transport: "mail", to: email },
    failedAttemptCount: 0,
    expiresAt: expect.anything(),
  });
});

test("a code works once", async () => {
  const { code, verifyCode } = await requestCode();
  await verifyCode(code);
  await expect(verifyCode(code)).rejects.toMatchObject({ code: "code-expired" });
});

test("a code expires after ten minutes", async () => {
  const { clock, code, verifyCode } = await requestCode();
  clock.nowMs += 10 * 60_000;
  await expect(verifyCode(code)).rejects.toMatchObject({ code: "code-expired" });
  clock.nowMs -= 1;
  await expect(verifyCode(code)).resolves.toHaveProperty("customToken");
});

test("the right code is rejected after five wrong attempts", async () => {
  const { code, wrongCode, verifyCode } = await requestCode();
  for (const remaining of [4, 3, 2, 1, 0]) {
    await expect(verifyCode(wrongCode)).rejects.toMatchObject({
      code: "wrong-code",
      params: { remaining },
    });
  }
  await expect(verifyCode(code)).rejects.toMatchObject({ code: "code-attempts-exceeded" });
});

test("parallel wrong attempts are all counted", async () => {
  const { wrongCode, verifyCode } = await requestCode();
  const attemptOnce = () => verifyCode(wrongCode).catch((error) => error.code);
  const errorCodes = await Promise.all(range(8).map(attemptOnce));
  // Lock contention may reject some without checking the code; sequential attempts use up the rest.
  for (const _attempt of range(5)) errorCodes.push(await attemptOnce());
  expect(countBy(errorCodes, (errorCode) => errorCode)["wrong-code"]).toBe(5);
});

test("the sixth request for one address is rate limited, whoever sends it", async () => {
  const { dependencies, email } = await requestCode();
  const requestAgain = () =>
    createAnonymousCaller(dependencies)("access", "requestSignInCode", { email });
  for (const _request of range(4)) await requestAgain();
  await expect(requestAgain()).rejects.toMatchObject({
    code: "rate-limited",
    params: { minutes: 15 },
  });
});

test("the 61st request from one caller is rate limited, whatever the address", async () => {
  const call = createAnonymousCaller(createTestDependencies());
  const getErrorCode = () =>
    call("access", "requestSignInCode", { email: createUniqueEmail() }).catch(
      (error) => error.code,
    );
  for (const _request of range(60)) expect(await getErrorCode()).toBe("unknown-email");
  expect(await getErrorCode()).toBe("rate-limited");
});

test("a mail failure is reported to the caller", async () => {
  const mailSender = { sendMail: () => Promise.reject(new DomainError("mail-unavailable")) };
  const yard = await createTestCompany({ dependencies: { mailSender } });
  await expect(
    createAnonymousCaller(yard)("access", "requestSignInCode", { email: yard.admin.email }),
  ).rejects.toMatchObject({ code: "mail-unavailable" });
});
