import { sendDueJobs } from "@bielora/backend/domains/channels/sync/sendDueJobs";

import { expect, test } from "./support/fixtures";
import {
  fillFields,
  getButton,
  getDialog,
  getField,
  getText,
  selectOption,
  signIn,
} from "./support/ui";
import { DEMO_AUCTIONS } from "../../dev/fakes/marketplace/descriptors";
import { connectFakeChannel } from "../../dev/seed/records/channels";
import { insertPart } from "../../dev/seed/records/parts";
import { createTestCompany } from "../support/backend";
import { ENDPOINTS } from "../support/stack";

test("an admin connects a marketplace by OAuth and lists the stock", async ({ page }) => {
  const yard = await createTestCompany();
  await insertPart(yard, { partType: "alternator" });
  await signIn(page, yard.admin, "/channels");

  await getButton(page, "Connect a marketplace").click();
  await getButton(page, /^Demo Auctions/).click();
  await getButton(page, "Sign in to Demo Auctions").click();
  await getField(page, "Seller name").fill(yard.companyId);
  await getButton(page, "Allow").click();
  await selectOption(page, "Shipping profile", "Parcel");
  await getButton(page, "Test and save").click();

  await getButton(page, "Choose categories").click();
  await getButton(page, "Match by name").click();
  await getButton(page, "Save").click();
  await getButton(page, "Switch on").click();
  await expect(getDialog(page)).toContainText("€123.00");
  await getButton(getDialog(page), "Switch on").click();
  await expect(getText(page, "Parts checked: 0 of 1")).toBeVisible();

  await sendDueJobs(yard, new URL(page.url()).pathname.split("/")[2], new AbortController().signal);
  await expect(getButton(page, /^Alternator/)).toContainText("Listed");
});

test("a refused key is explained and the form keeps its values", async ({ page }) => {
  const yard = await createTestCompany();
  await signIn(page, yard.admin, "/channels");
  await getButton(page, "Connect a store").click();
  await getButton(page, /^Demo Shop/).click();
  await fillFields(page, { "Seller name": "Quarry Road", "API key": "wrong" });
  await getButton(page, "Test and save").click();

  await expect(page.getByRole("alert")).toContainText("Demo Shop refused access");
  await expect(getField(page, "Seller name")).toHaveValue("Quarry Road");
});

test("a purchase on one marketplace arrives as an order and leaves the other", async ({ page }) => {
  const yard = await createTestCompany();
  const { sku } = await insertPart(yard);
  await connectFakeChannel(yard);
  const otherChannel = await connectFakeChannel(yard, { provider: DEMO_AUCTIONS });
  expect(await otherChannel.findListing(sku)).toBeDefined();

  await page.goto(`${ENDPOINTS.fakesUrl}/marketplace`);
  await getButton(
    page.getByRole("region", { name: `Demo Market: ${yard.companyId}` }),
    "Buy",
  ).click();

  await expect.poll(() => otherChannel.findListing(sku)).toBeUndefined();
  await signIn(page, yard.sales, "/orders");
  await expect(getButton(page, /Lakeside Motors/)).toContainText("Confirmed");
});

test("a failed sync shows its reason on the Dashboard until Retry succeeds", async ({ page }) => {
  const yard = await createTestCompany();
  const channel = await connectFakeChannel(yard, { provider: DEMO_AUCTIONS });
  const saveCategories = (categories) =>
    yard.admin.call("channels", "saveCategories", { channelId: channel.id, categories });
  await saveCategories({});
  await signIn(page, yard.admin);
  await expect(getButton(page, "Failed syncs: 0")).toBeVisible();

  const { sku } = await insertPart(yard);
  await expect(getText(page, /^This channel needs a category/)).toBeVisible();
  await expect(getButton(page, "Failed syncs: 1")).toBeVisible();

  await saveCategories({ fallback: { id: "other", name: "Other parts" } });
  await getButton(page, "Retry").click();
  await expect(getButton(page, "Failed syncs: 0")).toBeVisible();
  await expect.poll(() => channel.findListing(sku)).toBeDefined();
});
