import { getCollection, getCompanyReference, readRequired } from "@bielora/backend/db/references";
import { MEMBERS } from "@bielora/core/access/member";
import { CHANNELS } from "@bielora/core/channels/channel";
import { expect, test } from "vitest";

import { getSignedInClaims, isPasswordAccepted, signInByCode } from "./support";
import { createTestCompany } from "../../support/backend";

async function createSoleMemberCompany() {
  const yard = await createTestCompany();
  await yard.admin.call("access", "removeMember", { memberId: yard.operator.userId });
  await yard.admin.call("access", "removeMember", { memberId: yard.sales.userId });
  return yard;
}

test("a role change updates the custom claims", async () => {
  const yard = await createTestCompany();
  await yard.admin.call("access", "changeRole", { memberId: yard.operator.userId, role: "sales" });
  expect((await yard.auth.getUser(yard.operator.userId)).customClaims).toEqual({
    companyId: yard.companyId,
    role: "sales",
  });
});

test("a role change invalidates tokens with the earlier role", async () => {
  const yard = await createTestCompany();
  await yard.admin.call("access", "changeRole", { memberId: yard.operator.userId, role: "sales" });
  await expect(yard.operator.call("access", "removePhone", {})).rejects.toMatchObject({
    code: "permission-denied",
  });
});

test("an admin cannot change another company's member", async () => {
  const [yard, otherYard] = await Promise.all([createTestCompany(), createTestCompany()]);
  await expect(
    otherYard.admin.call("access", "changeRole", { memberId: yard.sales.userId, role: "admin" }),
  ).rejects.toMatchObject({ code: "not-found" });
});

test.each(["changeRole", "removeMember", "deleteAccount"] as const)(
  "%s keeps the last admin",
  async (operation) => {
    const { admin } = await createTestCompany();
    await expect(
      admin.call("access", operation, { memberId: admin.userId, role: "sales" }),
    ).rejects.toMatchObject({ code: "last-admin" });
  },
);

test("an admin can step down once there is another", async () => {
  const yard = await createTestCompany();
  await yard.admin.call("access", "changeRole", { memberId: yard.sales.userId, role: "admin" });
  await yard.admin.call("access", "changeRole", { memberId: yard.admin.userId, role: "operator" });
  expect(await readRequired(getCollection(yard, MEMBERS).doc(yard.admin.userId))).toMatchObject({
    role: "operator",
  });
});

test("deleting an account keeps only the member's name", async () => {
  const yard = await createTestCompany();
  await yard.sales.call("access", "deleteAccount", {});
  expect(await isPasswordAccepted(yard.sales)).toBe(false);
  expect(await readRequired(getCollection(yard, MEMBERS).doc(yard.sales.userId))).toMatchObject({
    status: "removed",
    displayName: "Demo sales",
    email: "",
  });
});

test("a sole member must close the company before deleting their account", async () => {
  const { admin } = await createSoleMemberCompany();
  await expect(admin.call("access", "deleteAccount", {})).rejects.toMatchObject({
    code: "company-still-open",
  });
});

test("a company with other members cannot be closed", async () => {
  const { admin } = await createTestCompany();
  await expect(admin.call("access", "closeCompany", {})).rejects.toMatchObject({
    code: "company-has-members",
  });
});

test("a company with an enabled channel cannot be closed", async () => {
  const yard = await createSoleMemberCompany();
  await getCollection(yard, CHANNELS).add({ kind: "website", enabled: true });
  await expect(yard.admin.call("access", "closeCompany", {})).rejects.toMatchObject({
    code: "company-has-channels",
  });
});

test("a sole member closes the company and then joins another", async () => {
  const [yard, otherYard] = await Promise.all([createSoleMemberCompany(), createTestCompany()]);
  const { email, call } = yard.admin;
  await otherYard.admin.call("access", "inviteMember", { email, role: "sales", language: null });

  await call("access", "closeCompany", {});
  const { customToken } = await signInByCode(call, email);

  expect((await readRequired(getCompanyReference(yard))).closedAt).toBeInstanceOf(Date);
  expect(await getSignedInClaims(customToken)).toMatchObject({
    companyId: otherYard.companyId,
    role: "sales",
  });
});
