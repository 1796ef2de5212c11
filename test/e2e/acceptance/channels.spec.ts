import { getCollection } from "@bielora/backend/db/references";
import { SYNC_JOBS } from "@bielora/core/channels/syncJob";

import { DEMO_AUCTIONS } from "../../../dev/fakes/marketplace/descriptors";
import { connectFakeChannel } from "../../../dev/seed/records/channels";
import { buildOrderLine, insertOrder } from "../../../dev/seed/records/orders";
import { insertPart } from "../../../dev/seed/records/parts";
import { createTestCompany } from "../../support/backend";
import { ENDPOINTS } from "../../support/stack";
import { expect, test } from "../support/fixtures";
import { getButton, getDialog, getField, getText, signIn } from "../support/ui";

test("check 5: shipping the order queues a delete for each enabled marketplace", async ({
  page,
}) => {
  const yard = await createTestCompany();
  const enabledChannels = [
    await connectFakeChannel(yard),
    await connectFakeChannel(yard, { provider: DEMO_AUCTIONS }),
  ];
  const { id: channelId } = await connectFakeChannel(yard, { seller: "disabled" });
  await yard.admin.call("channels", "disableChannel", { channelId, withdrawsListings: false });
  const part = await insertPart(yard, { quantity: 2 });
  const order = await insertOrder(yard, {
    state: "confirmed",
    lines: [buildOrderLine(part, { qty: 2 })],
  });
  await signIn(page, yard.sales, `/orders/${order.id}`);

  await getButton(page, "Ship").click();
  await getButton(getDialog(page), "Ship").click();

  const deleteJobs = getCollection(yard, SYNC_JOBS).where("action", "==", "delete");
  await expect
    .poll(async () => (await deleteJobs.get()).docs.map((job) => job.data().channelId).sort())
    .toEqual(enabledChannels.map(({ id }) => id).sort());
});

test("check 9: an API key returns parts until it is revoked", async ({ page, request }) => {
  const yard = await createTestCompany();
  const { sku } = await insertPart(yard);
  await signIn(page, yard.admin, "/settings/api-keys");

  await getButton(page, "Create a key").click();
  await getField(page, "Label").fill("Website");
  await getButton(page, "Create").click();
  const key = await getText(page, /^blr_/).innerText();
  await getButton(page, "Done").click();
  await expect(page.getByText(key)).toHaveCount(0);

  const getStock = () =>
    request.get(`${ENDPOINTS.functionsUrl}/api/v1/stock`, {
      headers: { Authorization: `Bearer ${key}` },
    });
  expect((await (await getStock()).json()).items).toMatchObject([{ sku, price: "89.50" }]);
  await expect(getText(page, /^Last used/)).toBeVisible();

  await getButton(page, "Revoke Website").click();
  await getButton(getDialog(page), "Revoke").click();
  await expect(getText(page, "Revoked")).toBeVisible();
  expect((await getStock()).status()).toBe(401);
});
