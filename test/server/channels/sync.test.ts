import { getCompanyReference } from "@bielora/backend/db/references";
import { advanceBackfill } from "@bielora/backend/domains/channels/sync/backfill";
import { syncPartChange } from "@bielora/backend/domains/channels/sync/syncPartChange";
import { ProviderError } from "@bielora/core/channels/providerError";
import { range } from "es-toolkit";
import { beforeEach, describe, expect, test, vi } from "vitest";

import { createMemoryConnector } from "./support/memoryConnector";
import { createSyncFixture } from "./support/syncFixture";
import { buildOrderLine, insertOrder } from "../../../dev/seed/records/orders";
import { insertPart, insertParts } from "../../../dev/seed/records/parts";
import { insertVehicle } from "../../../dev/seed/records/vehicles";

const UNAVAILABLE = new ProviderError("provider-unavailable", { provider: "Memory" });
const POLL_OPTIONS = { timeout: 60_000 };

let fixture: Awaited<ReturnType<typeof createSyncFixture>>;
beforeEach(async () => void (fixture = await createSyncFixture()));

async function confirmSale(part) {
  const order = await insertOrder(fixture.yard, { lines: [buildOrderLine(part)] });
  await runOrderAction(part, "confirmOrder", { orderId: order.id, version: 1 });
  return order;
}

async function runOrderAction(part, operation, input) {
  const callOrders = () => fixture.yard.sales.call("orders", operation, input);
  await fixture.deliverChange(await fixture.captureChange(part, callOrders));
}

/** Blocks the next `callCount` calls of `method`, and returns the function that resumes them. */
function blockCalls(method, callCount = 1) {
  let resume;
  const resumed = new Promise((resolve) => (resume = resolve));
  const implementation = method.getMockImplementation();
  for (let index = 0; index < callCount; index += 1) {
    method.mockImplementationOnce((...args) => resumed.then(() => implementation(...args)));
  }
  return resume;
}

describe("part changes", () => {
  test("a new part is listed at the marked-up price", async () => {
    const channel = await fixture.addChannel({ markupBps: 1250 });
    const part = await fixture.addPart({ priceCents: 8950 });
    expect(channel.listings.get(part.sku)).toMatchObject({ priceCents: 10_069 });
    expect(await channel.readJob(part)).toMatchObject({ action: "upsert", state: "sent" });
  });

  test("a listing has no cost, notes, bin, plate or VIN", async () => {
    const channel = await fixture.addChannel();
    const { id: vehicleId, plate, vin, make } = await insertVehicle(fixture.yard);
    const privateFields = { costCents: 777_777, notes: "Private note", location: "BIN-42" };
    const part = await fixture.addPart({ ...privateFields, vehicleId });
    const payload = JSON.stringify(channel.listings.get(part.sku));
    expect(payload).toContain(make);
    for (const value of [...Object.values(privateFields), plate, vin]) {
      expect(payload).not.toContain(value);
    }
  });

  test("a channel gets no job for a condition that it does not take", async () => {
    const channel = await fixture.addChannel({ conditions: ["new"] });
    expect(await channel.readJob(await fixture.addPart({ condition: "used" }))).toBeUndefined();
  });

  test("a listed part whose condition stops matching is deleted", async () => {
    const channel = await fixture.addChannel({ conditions: ["used"] });
    const part = await fixture.addPart({ condition: "used" });
    await fixture.changePart(part, { condition: "reman" });
    expect(await channel.readJob(part)).toMatchObject({ action: "delete", state: "sent" });
    expect(channel.listings.size).toBe(0);
  });

  test("confirming the last unit withdraws the listing with an upsert", async () => {
    const channel = await fixture.addChannel();
    const part = await fixture.addPart();
    await confirmSale(part);
    expect(await channel.readJob(part)).toMatchObject({ action: "upsert", isListed: false });
    expect(channel.listings.size).toBe(0);
  });

  test("cancelling the order relists the part", async () => {
    const channel = await fixture.addChannel();
    const part = await fixture.addPart();
    await runOrderAction(part, "cancelOrder", { orderId: (await confirmSale(part)).id });
    expect(channel.listings.get(part.sku)).toMatchObject({ availableQuantity: 1 });
  });

  test("an invisible change makes no Firestore request", async () => {
    const before = await insertPart(fixture.yard);
    const change = { before, after: { ...before, location: "B-2" } };
    await expect(
      syncPartChange({ ...fixture.yard, firestore: null }, change),
    ).resolves.toBeUndefined();
  });

  test("a repeated event sends nothing again", async () => {
    const channel = await fixture.addChannel();
    await fixture.deliverChange({ before: undefined, after: await fixture.addPart() });
    expect(channel.connector.publishListing).toHaveBeenCalledOnce();
  });

  test("a late event does not relist a sold part", async () => {
    const channel = await fixture.addChannel();
    const part = await fixture.addPart();
    const lateChange = await fixture.writePart(part, { priceCents: 5000 });
    await confirmSale(part);
    await fixture.deliverChange(lateChange);
    expect(channel.listings.size).toBe(0);
  });

  test("a sale during a send is withdrawn as soon as that send ends", async () => {
    const { connector, listings } = await fixture.addChannel();
    const part = await insertPart(fixture.yard);
    const resume = blockCalls(connector.publishListing);
    const delivery = fixture.deliverChange({ before: undefined, after: part });
    await vi.waitFor(() => expect(connector.publishListing).toHaveBeenCalled(), POLL_OPTIONS);
    await confirmSale(part);
    resume();
    await delivery;
    expect(listings.size).toBe(0);
  });

  test("a closed company sends nothing", async () => {
    const channel = await fixture.addChannel();
    await fixture.callChannels("resendStock", { channelId: channel.id });
    await getCompanyReference(fixture.yard).update({ closedAt: new Date() });
    await fixture.addPart();
    await fixture.runSweep();
    expect(channel.listings.size).toBe(0);
  });
});

describe("bulk writes", () => {
  /** Adds 25 parts while every send is blocked. Resolves once the 5 surplus triggers have ended. */
  async function startBulkWrite({ connector }) {
    const resume = blockCalls(connector.publishListing, 20);
    connector.publishListing.mockClear();
    const deliveries = range(20).map(() => fixture.addPart());
    await vi.waitFor(
      () => expect(connector.publishListing).toHaveBeenCalledTimes(20),
      POLL_OPTIONS,
    );
    await Promise.all(range(5).map(() => fixture.addPart()));
    return async function finishBulkWrite() {
      resume();
      await Promise.all(deliveries);
    };
  }

  test("jobs beyond a backlog of 20 are left to the sweep", async () => {
    const channel = await fixture.addChannel();
    const finishBulkWrite = await startBulkWrite(channel);
    await finishBulkWrite();
    expect(channel.listings.size).toBe(20);
    await fixture.runSweep();
    expect(channel.listings.size).toBe(25);
  });

  test("a sale is withdrawn at once despite the backlog", async () => {
    const channel = await fixture.addChannel();
    const part = await fixture.addPart();
    const finishBulkWrite = await startBulkWrite(channel);
    await confirmSale(part);
    expect(channel.listings.has(part.sku)).toBe(false);
    await finishBulkWrite();
  });
});

describe("failures", () => {
  test("a job is retried after 1, 5 and 30 minutes, and then fails", async () => {
    const channel = await fixture.addChannel();
    channel.connector.publishListing.mockRejectedValue(UNAVAILABLE);
    const part = await fixture.addPart();
    const attemptCounts = [];
    for (const seconds of [59, 1, 299, 1, 1799, 1, 86_400]) {
      fixture.advanceSeconds(seconds);
      await fixture.runSweep();
      attemptCounts.push(channel.connector.publishListing.mock.calls.length);
    }
    expect(attemptCounts).toEqual([1, 2, 2, 3, 3, 4, 4]);
    expect(await channel.readJob(part)).toMatchObject({
      state: "failed",
      attempts: 4,
      error: { code: "provider-unavailable" },
    });
  });

  test("a part that lacks a requirement fails at once and names it", async () => {
    const channel = await fixture.addChannel(
      {},
      { ...createMemoryConnector(), requirements: ["photo"] },
    );
    expect(await channel.readJob(await fixture.addPart())).toMatchObject({
      state: "failed",
      error: { code: "listing-needs-photo" },
    });
    expect((await channel.readChannel()).lastError).toBeNull();
  });

  test("Retry sends a failed job at once", async () => {
    const channel = await fixture.addChannel();
    channel.connector.publishListing.mockRejectedValueOnce(new ProviderError("provider-rejected"));
    const part = await fixture.addPart();
    await fixture.callChannels("retrySyncJob", { jobId: (await channel.readJob(part)).id });
    expect(await channel.readJob(part)).toMatchObject({ state: "sent", error: null });
  });

  test("Retry all queues every failed job for the next sweep", async () => {
    const { connector, listings } = await fixture.addChannel();
    const rejection = new ProviderError("provider-rejected");
    connector.publishListing.mockRejectedValueOnce(rejection).mockRejectedValueOnce(rejection);
    await Promise.all([fixture.addPart(), fixture.addPart()]);
    await fixture.callChannels("retryFailedSyncJobs", null);
    await fixture.runSweep();
    expect(listings.size).toBe(2);
  });

  test("Retry-After pauses the whole channel", async () => {
    const { connector, listings } = await fixture.addChannel();
    connector.publishListing.mockRejectedValueOnce(
      new ProviderError("provider-rate-limited", {}, 600_000),
    );
    await fixture.addPart();
    await fixture.addPart();
    fixture.advanceSeconds(599);
    await fixture.runSweep();
    expect(listings.size).toBe(0);
    fixture.advanceSeconds(1);
    await fixture.runSweep();
    expect(listings.size).toBe(2);
  });

  test("a channel shows its error until a sync succeeds", async () => {
    const channel = await fixture.addChannel();
    channel.connector.publishListing.mockRejectedValueOnce(UNAVAILABLE);
    await fixture.addPart();
    expect((await channel.readChannel()).lastError).toMatchObject({ code: "provider-unavailable" });
    fixture.advanceSeconds(60);
    await fixture.runSweep();
    expect(await channel.readChannel()).toMatchObject({
      lastError: null,
      lastSyncAt: fixture.yard.getNow(),
    });
  });

  test("a blocked channel does not delay another in the trigger", async () => {
    const [blocked, healthy] = [await fixture.addChannel(), await fixture.addChannel()];
    const resume = blockCalls(blocked.connector.publishListing);
    const delivery = fixture.addPart();
    await expect.poll(() => healthy.listings.size, POLL_OPTIONS).toBe(1);
    resume();
    await delivery;
  });

  test("a blocked channel does not delay another in the sweep", async () => {
    const [blocked, healthy] = [await fixture.addChannel(), await fixture.addChannel()];
    await insertPart(fixture.yard);
    await fixture.callChannels("resendStock", { channelId: healthy.id });
    const resume = blockCalls(blocked.connector.pullOrders);
    const sweep = fixture.runSweep();
    await expect.poll(() => healthy.listings.size, POLL_OPTIONS).toBe(1);
    resume();
    await sweep;
  });

  test("the job of a crashed worker is sent once its lease expires", async () => {
    const { connector, listings } = await fixture.addChannel();
    blockCalls(connector.publishListing);
    void fixture.addPart();
    await vi.waitFor(() => expect(connector.publishListing).toHaveBeenCalled(), POLL_OPTIONS);
    await fixture.runSweep();
    expect(listings.size).toBe(0);
    fixture.advanceSeconds(300);
    await fixture.runSweep();
    expect(listings.size).toBe(1);
  });

  test("an outage stops a sweep before every queued job has used an attempt", async () => {
    const connector = createMemoryConnector();
    connector.publishListing.mockRejectedValue(UNAVAILABLE);
    await insertParts(
      fixture.yard,
      range(30).map(() => ({})),
    );
    await fixture.addChannel({}, connector);
    expect(connector.publishListing.mock.calls.length).toBeLessThan(15);
  });
});

describe("backfill", () => {
  test("enabling a channel lists only the parts on offer", async () => {
    await insertParts(fixture.yard, [
      { sku: "OFFERED" },
      { priceCents: 0 },
      { isUnlisted: true },
      { quantity: 0 },
      { status: "archived" },
      { partType: "driverAirbag" },
    ]);
    expect([...(await fixture.addChannel()).listings.keys()]).toEqual(["OFFERED"]);
  });

  test("a backfill records its progress and resumes from it", async () => {
    const channel = await fixture.addChannel();
    const unlistedParts = range(120).map((index) => ({ sku: `A-${index}`, isUnlisted: true }));
    await insertParts(fixture.yard, [...unlistedParts, { sku: "Z-LAST" }]);
    await fixture.callChannels("resendStock", { channelId: channel.id });
    await advanceBackfill(fixture.yard, channel.id);
    expect((await channel.readChannel()).backfill).toMatchObject({
      scannedCount: 100,
      totalCount: 121,
    });
    await fixture.runSweep();
    expect([...channel.listings.keys()]).toEqual(["Z-LAST"]);
    expect((await channel.readChannel()).backfill).toBeNull();
  });

  test("a new markup reprices the listings", async () => {
    const channel = await fixture.addChannel();
    const part = await fixture.addPart({ priceCents: 1000 });
    await channel.saveSettings({ markupBps: 2300 });
    await fixture.runSweep();
    expect(channel.listings.get(part.sku)).toMatchObject({ priceCents: 1230 });
  });

  test("a sale withdraws a part that only the previous conditions offered", async () => {
    const channel = await fixture.addChannel();
    const part = await fixture.addPart({ condition: "used" });
    await channel.saveSettings({ conditions: ["new"] });
    await confirmSale(part);
    expect(channel.listings.size).toBe(0);
  });

  test("a due withdrawal is sent before a queued backfill page", async () => {
    const channel = await fixture.addChannel();
    const { publishListing, withdrawListing } = channel.connector;
    const soldPart = await fixture.addPart();
    await insertParts(fixture.yard, [{}, {}]);
    await fixture.callChannels("resendStock", { channelId: channel.id });
    await advanceBackfill(fixture.yard, channel.id);
    withdrawListing.mockRejectedValueOnce(UNAVAILABLE);
    await confirmSale(soldPart);
    vi.clearAllMocks();
    fixture.advanceSeconds(60);
    await fixture.runSweep();
    expect(withdrawListing).toHaveBeenCalledBefore(publishListing);
  });

  test("resending restores a listing that was ended at the provider", async () => {
    const channel = await fixture.addChannel();
    await fixture.addPart();
    channel.listings.clear();
    await fixture.callChannels("resendStock", { channelId: channel.id });
    await fixture.runSweep();
    expect(channel.listings.size).toBe(1);
  });

  test("a new category mapping updates the listings", async () => {
    const channel = await fixture.addChannel();
    const part = await fixture.addPart({ partType: "alternator" });
    const categories = { alternator: { id: "177697", name: "Alternators" } };
    await fixture.callChannels("saveCategories", { channelId: channel.id, categories });
    await fixture.runSweep();
    expect(channel.listings.get(part.sku)).toMatchObject({ categoryId: "177697" });
  });

  test.each([
    { withdrawsListings: true, listingCount: 0 },
    { withdrawsListings: false, listingCount: 1 },
  ])(
    "disabling with withdrawsListings $withdrawsListings leaves $listingCount listed",
    async (row) => {
      const channel = await fixture.addChannel();
      await fixture.addPart();
      await fixture.callChannels("disableChannel", { channelId: channel.id, ...row });
      await fixture.runSweep();
      await fixture.addPart();
      expect(channel.listings.size).toBe(row.listingCount);
    },
  );
});
