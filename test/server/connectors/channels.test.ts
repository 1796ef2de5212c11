import { getCollection } from "@bielora/backend/db/references";
import { FALLBACK_CATEGORY_KEY } from "@bielora/core/channels/categoryMap";
import { ORDERS } from "@bielora/core/orders/order";
import { describe, expect, onTestFinished, test } from "vitest";

import { insertVehicle } from "../../../dev/seed/records/vehicles";
import { createFakeEbay } from "../../connectors/fakes/ebay";
import { AUTHORIZATION_CODE } from "../../connectors/fakes/oauth";
import { createFakeOvoko } from "../../connectors/fakes/ovoko";
import { createFakeWallapop } from "../../connectors/fakes/wallapop";
import { createFakeWooCommerce } from "../../connectors/fakes/wooCommerce";
import type { FakeChannel } from "../../connectors/support/channelScenarios";
import { startFakeServer } from "../../connectors/support/fakeServer";
import { CATEGORY_ID } from "../../connectors/support/samples";
import { createSyncFixture } from "../channels/support/syncFixture";

/** Connects and enables the real connector for `fake`, through the callables that the app uses. */
async function connectChannel({ createChannel, callChannels }, fake: FakeChannel) {
  const server = await startFakeServer(fake.router);
  const channel = await createChannel(fake.createConnector(server.transport));
  const channelId = channel.id;
  if (channel.connector.oauth) {
    const { authorizationUrl } = await callChannels("startAuthorization", {
      connectionId: channelId,
      platform: "web",
    });
    const state = new URL(authorizationUrl).searchParams.get("state");
    await callChannels("completeAuthorization", { state, code: AUTHORIZATION_CODE });
  }
  await channel.saveConnection({ ...fake.settings, ...fake.credentials });
  const categories = { [FALLBACK_CATEGORY_KEY]: { id: CATEGORY_ID, name: "Headlights" } };
  await callChannels("saveCategories", { channelId, categories });
  await callChannels("enableChannel", { channelId });
  // The sweep of a later test would otherwise send this channel to that test's server.
  onTestFinished(() => callChannels("disableChannel", { channelId, withdrawsListings: false }));
}

test("a part sold on eBay leaves the other three providers, and returns when the order is cancelled", async () => {
  const fixture = await createSyncFixture();
  const ebay = createFakeEbay();
  const fakes = [ebay, createFakeOvoko(), createFakeWallapop(), createFakeWooCommerce()];
  const countListings = () => fakes.map((fake) => fake.getActiveListings().length);
  for (const fake of fakes) await connectChannel(fixture, fake);
  const vehicle = await insertVehicle(fixture.yard, { make: "Renault", model: "Clio", year: 2014 });
  const part = await fixture.addPart({ quantity: 1, vehicleId: vehicle.id, photos: ["photo-1"] });
  const importOrders = async () =>
    fixture.deliverChange(await fixture.captureChange(part, fixture.runSweep));
  expect(countListings()).toEqual([1, 1, 1, 1]);

  const externalId = ebay.sellUnit();
  await importOrders();
  const orders = await getCollection(fixture.yard, ORDERS).get();
  expect(orders.docs.map((order) => order.data())).toMatchObject([
    { externalId, state: "confirmed" },
  ]);
  expect(countListings()).toEqual([0, 0, 0, 0]);

  ebay.cancelOrder(externalId);
  await importOrders();
  expect(countListings()).toEqual([1, 1, 1, 1]);
});

describe("an eBay order that reserved no stock relists its part", () => {
  async function sellOnEbay() {
    const fixture = await createSyncFixture();
    const ebay = createFakeEbay();
    await connectChannel(fixture, ebay);
    await fixture.addPart({ brand: "Valeo", photos: ["photo-1"] });
    await fixture.runSweep();
    return { ...fixture, ebay, externalId: ebay.sellUnit() };
  }

  test("when the buyer cancels it between two polls", async () => {
    const { ebay, externalId, runSweep } = await sellOnEbay();
    ebay.cancelOrder(externalId);
    await runSweep();
    expect(ebay.getActiveListings()).toHaveLength(1);
  });

  test("when staff cancel its flagged draft", async () => {
    const { yard, ebay, externalId, runSweep } = await sellOnEbay();
    const { lineItems } = ebay.orders[externalId];
    lineItems.push({ ...lineItems[0], sku: "UNKNOWN" });
    await runSweep();
    expect(ebay.getActiveListings()).toEqual([]);

    const [draft] = (await getCollection(yard, ORDERS).get()).docs;
    await yard.sales.call("orders", "cancelOrder", { orderId: draft.id });
    await runSweep();
    expect(ebay.getActiveListings()).toHaveLength(1);
  });
});

test("a cancellation does not relist a unit that a flagged draft has bought", async () => {
  const fixture = await createSyncFixture();
  const ebay = createFakeEbay();
  await connectChannel(fixture, ebay);
  await fixture.addPart({ quantity: 2, brand: "Valeo", photos: ["photo-1"] });
  await fixture.runSweep();
  const { lineItems } = ebay.orders[ebay.sellUnit()];
  lineItems.push({ ...lineItems[0], sku: "UNKNOWN" });
  await fixture.runSweep();

  ebay.cancelOrder(ebay.sellUnit());
  await fixture.runSweep();

  expect(ebay.getActiveListings()).toEqual([]);
});
