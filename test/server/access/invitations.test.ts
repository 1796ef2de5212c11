import { findInvitations } from "@bielora/backend/domains/access/invitations";
import { describe, expect, test } from "vitest";

import {
  createAnonymousCaller,
  getSignedInClaims,
  isPasswordAccepted,
  signInByCode,
} from "./support";
import { createAccount, createOperationCaller } from "../../../dev/seed/accounts";
import {
  createTestCompany,
  createTestDependencies,
  createUniqueEmail,
} from "../../support/backend";
import { readLatestMessage } from "../../support/inbox";

async function inviteOperator(email = createUniqueEmail()) {
  const yard = await createTestCompany();
  await yard.admin.call("access", "inviteMember", { email, role: "operator", language: "pt" });
  return { yard, email };
}

async function inviteRegisteredAddress() {
  const registrant = await createAccount(createTestDependencies(), { email: createUniqueEmail() });
  return { registrant, ...(await inviteOperator(registrant.email)) };
}

test("the invitation is mailed in the invitee's language", async () => {
  const { email } = await inviteOperator();
  expect((await readLatestMessage(email)).subject).toBe(
    "Junte-se a Quarry Road Auto Dismantlers no Bielora",
  );
});

test("an invitee joins by signing in with a code", async () => {
  const { yard, email } = await inviteOperator();
  const { customToken } = await signInByCode(createAnonymousCaller(yard), email);
  expect(await getSignedInClaims(customToken)).toMatchObject({
    companyId: yard.companyId,
    role: "operator",
  });
});

test("inviting an address twice keeps one invitation", async () => {
  const { yard, email } = await inviteOperator();
  await yard.admin.call("access", "inviteMember", {
    email: email.toUpperCase(),
    role: "sales",
    language: null,
  });
  expect(await findInvitations(yard.firestore, email)).toMatchObject([{ role: "sales" }]);
});

test("an active member cannot be invited again", async () => {
  const yard = await createTestCompany();
  await expect(
    yard.admin.call("access", "inviteMember", {
      email: yard.sales.email,
      role: "admin",
      language: null,
    }),
  ).rejects.toMatchObject({ code: "already-member" });
});

test("a withdrawn invitation no longer allows a sign-in", async () => {
  const { yard, email } = await inviteOperator();
  const [invitation] = await findInvitations(yard.firestore, email);
  await yard.admin.call("access", "removeMember", { memberId: invitation.id });
  await expect(signInByCode(createAnonymousCaller(yard), email)).rejects.toMatchObject({
    code: "unknown-email",
  });
});

test("an invitee of two companies chooses one", async () => {
  const { registrant, email } = await inviteRegisteredAddress();
  const { yard: chosenYard } = await inviteOperator(email);
  await signInByCode(registrant.call, email);
  expect((await registrant.call("access", "listInvitations", {})).invitations).toHaveLength(2);

  await registrant.call("access", "acceptInvitation", { companyId: chosenYard.companyId });
  expect((await chosenYard.auth.getUser(registrant.userId)).customClaims).toEqual({
    companyId: chosenYard.companyId,
    role: "operator",
  });
});

describe("an account registered before its mailbox was confirmed", () => {
  test("cannot accept the invitation", async () => {
    const { yard, registrant } = await inviteRegisteredAddress();
    await expect(
      registrant.call("access", "acceptInvitation", { companyId: yard.companyId }),
    ).rejects.toMatchObject({ code: "email-not-verified" });
  });

  test("does not learn which company invited it", async () => {
    const { registrant } = await inviteRegisteredAddress();
    expect(await registrant.call("access", "listInvitations", {})).toEqual({
      count: 1,
      invitations: [],
    });
  });

  test("loses its password and sessions when the mailbox owner joins", async () => {
    const { yard, email, registrant } = await inviteRegisteredAddress();
    await signInByCode(createAnonymousCaller(yard), email);
    expect(await isPasswordAccepted(registrant)).toBe(false);
    await expect(registrant.call("access", "refreshClaims", {})).rejects.toMatchObject({
      code: "unauthenticated",
    });
  });

  test("loses its password and sessions even if it has a company", async () => {
    const { admin: registrant } = await createTestCompany();
    const { yard, email } = await inviteOperator(registrant.email);
    const earlierSession = createOperationCaller(yard, {
      ...registrant.token,
      authTime: registrant.token.authTime - 60,
    });
    await earlierSession("access", "removePhone", {});

    await signInByCode(createAnonymousCaller(yard), email);
    expect(await isPasswordAccepted(registrant)).toBe(false);
    await expect(earlierSession("access", "removePhone", {})).rejects.toMatchObject({
      code: "permission-denied",
    });
  });

  test("keeps its password when its own session enters the code", async () => {
    const { yard, email, registrant } = await inviteRegisteredAddress();
    const { customToken } = await signInByCode(registrant.call, email);
    expect(await getSignedInClaims(customToken)).toMatchObject({
      user_id: registrant.userId,
      companyId: yard.companyId,
    });
    expect(await isPasswordAccepted(registrant)).toBe(true);
  });
});
