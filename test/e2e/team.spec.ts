import { getCollection } from "@bielora/backend/db/references";
import { VEHICLES } from "@bielora/core/vehicles/vehicle";

import { createTestCompany, createUniqueEmail } from "../support/backend";
import { readLatestCode, readLatestMessage } from "../support/inbox";
import { expect, test } from "./support/fixtures";
import { signUp } from "./support/onboarding";
import { findLayoutDefects } from "./support/screenDefects";
import { getButton, getDialog, getField, getText, signIn } from "./support/ui";
import { fillVehicleForm } from "./support/vehicles";

async function enterMailedCode(page, email: string) {
  await getButton(page, "Send code by e-mail").click();
  await expect(getField(page, "Code")).toBeVisible();
  await expect.poll(() => findLayoutDefects(page)).toEqual([]);
  await getField(page, "Code").fill(await readLatestCode(email));
  await getButton(page, "Confirm code").click();
}

test("an invitee joins, works as an operator, moves to sales and is removed", async ({
  page: adminPage,
  openDevice,
}) => {
  const yard = await createTestCompany();
  // The prefix is wider than a phone and has no line break opportunity.
  const email = `accounts.receivable.and.purchasing.department.${createUniqueEmail()}`;
  const staffPage = await openDevice();
  const ordersTab = staffPage.getByRole("tab", { name: "Orders" });

  await test.step("the admin sends an invitation", async () => {
    await signIn(adminPage, yard.admin, "/team");
    await getButton(adminPage, "Invite a colleague").click();
    await getField(adminPage, "E-mail").fill(email);
    await getButton(adminPage, "Send invitation").click();
    await expect(getText(adminPage, `Invitation sent to ${email}`)).toBeVisible();
    expect(await findLayoutDefects(adminPage)).toEqual([]);
  });

  await test.step("the invitee follows the link and signs in by code", async () => {
    const invitation = await readLatestMessage(email);
    await staffPage.goto(/http\S+/.exec(invitation.text)[0]);
    await enterMailedCode(staffPage, email);
    await expect(staffPage.getByRole("tab", { name: "Vehicles" })).toBeVisible();
    await expect(ordersTab).toBeHidden();
  });

  await test.step("the operator registers a vehicle", async () => {
    await staffPage.goto("/vehicles/new");
    await fillVehicleForm(staffPage);
    await getButton(staffPage, "Save").click();
    await expect.poll(async () => (await getCollection(yard, VEHICLES).get()).size).toBe(1);
  });

  await test.step("an operator's deep link to orders is blocked", async () => {
    await staffPage.goto("/orders");
    await expect(getText(staffPage, "Your role cannot open this screen")).toBeVisible();
  });

  await test.step("the member's dialog fits the long address", async () => {
    await adminPage.getByRole("button", { name: email }).click();
    await expect(getDialog(adminPage).getByRole("heading")).toBeVisible();
    await expect.poll(() => findLayoutDefects(adminPage)).toEqual([]);
  });

  await test.step("a role change applies without a restart", async () => {
    await adminPage.getByRole("radio", { name: "Sales" }).click();
    await getButton(adminPage, "Save").click();
    await ordersTab.click();
    await expect(staffPage.getByRole("heading", { name: "Orders" })).toBeVisible();
  });

  await test.step("a removal applies without a restart", async () => {
    await adminPage.getByRole("button", { name: email }).click();
    await getButton(adminPage, "Remove from team").click();
    await getButton(getDialog(adminPage), "Remove from team").click();
    await expect(staffPage.getByRole("heading", { name: "Set up your company" })).toBeVisible();
  });
});

test("signing up with an invited address leads to the invitation instead of Company setup", async ({
  page,
}) => {
  const yard = await createTestCompany();
  const email = createUniqueEmail();
  await yard.admin.call("access", "inviteMember", { email, role: "sales", language: null });

  await signUp(page, email);
  await expect(page.getByRole("heading", { name: "An invitation is waiting" })).toBeVisible();
  await enterMailedCode(page, email);

  await expect(page.getByRole("tab", { name: "Orders" })).toBeVisible();
});
