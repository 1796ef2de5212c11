import { randomUUID } from "node:crypto";

import { createWebhookApp } from "@bielora/backend/api/channels/webhookApp";
import { ProviderError } from "@bielora/core/channels/providerError";
import { ORDER_SYNC_JOBS } from "@bielora/core/channels/syncJob";
import { ORDERS } from "@bielora/core/orders/order";
import { beforeEach, expect, test, vi } from "vitest";

import { createMemoryConnector } from "./support/memoryConnector";
import { createSyncFixture } from "./support/syncFixture";
import { startHttpFunction } from "../../support/httpFunction";
import { listRecords } from "../../support/records";

const CANCELLATION = { externalId: "1001", skus: [] };

let fixture, channel, part;
const webhookUrl = await startHttpFunction(createWebhookApp(() => fixture.yard));

beforeEach(async () => {
  fixture = await createSyncFixture();
  const webhook = { verify: (_connection, request) => request.rawBody === "signed" };
  channel = await fixture.addChannel({}, { ...createMemoryConnector(), webhook });
  part = await fixture.addPart({ quantity: 2 });
});

function buildOrder(externalId: string, overrides = {}) {
  return {
    externalId,
    currency: "EUR",
    pricesIncludeVat: true,
    customer: { name: "Lakeside Motors", email: "" },
    externalBuyerId: null,
    lines: [{ sku: part.sku, title: part.title, qty: 1, unitPriceCents: 8950 }],
    shippingCents: 0,
    discountCents: 0,
    ...overrides,
  };
}

function queuePage(page, { connector } = channel) {
  const emptyPage = { orders: [], cancellations: [], cursor: "next", hasMore: false };
  connector.pullOrders.mockResolvedValueOnce({ ...emptyPage, ...page });
}

async function shipChannelOrder() {
  queuePage({ orders: [buildOrder("1001")] });
  await fixture.runSweep();
  const [order] = await listRecords(fixture.yard, ORDERS);
  const shipment = { orderId: order.id, carrier: "DHL", trackingNumber: "JD0146" };
  await fixture.yard.sales.call("orders", "shipOrder", shipment);
}

function postWebhook(body: string) {
  return fetch(`${webhookUrl}/channels/${fixture.yard.companyId}/${channel.id}`, {
    method: "POST",
    body,
  });
}

test("a sweep imports every page of orders", async () => {
  queuePage({ orders: [buildOrder("1001")], cursor: "page-2", hasMore: true });
  queuePage({ orders: [buildOrder("1002")] });
  await fixture.runSweep();
  expect(await fixture.readPart(part)).toMatchObject({ reserved: 2 });
});

test("polling resumes from the last processed page after an error", async () => {
  queuePage({ cursor: "page-2", hasMore: true });
  channel.connector.pullOrders.mockRejectedValueOnce(new ProviderError("provider-unavailable"));
  await fixture.runSweep();
  channel.connector.pullOrders.mockClear();
  await fixture.runSweep();
  expect(channel.connector.pullOrders).toHaveBeenCalledExactlyOnceWith(expect.anything(), "page-2");
});

test("a cancellation releases stock for an order on the same page", async () => {
  queuePage({ orders: [buildOrder("1001"), buildOrder("1002")], hasMore: true });
  queuePage({ orders: [buildOrder("1003")], cancellations: [CANCELLATION] });
  await fixture.runSweep();
  const states = (await listRecords(fixture.yard, ORDERS)).map(
    (order) => `${order.externalId} ${order.state}`,
  );
  expect(states.sort()).toEqual(["1001 cancelled", "1002 confirmed", "1003 confirmed"]);
});

test("a listing is restored when its sale is cancelled before the trigger has run", async () => {
  channel.listings.delete(part.sku);
  queuePage({ orders: [buildOrder("1001")] });
  const sale = await fixture.captureChange(part, fixture.runSweep);
  queuePage({ cancellations: [CANCELLATION] });
  await fixture.runSweep();
  await fixture.deliverChange(sale);
  expect(channel.listings.get(part.sku)).toMatchObject({ availableQuantity: 2 });
});

test("an order from a slow poll is not stored after its cancellation", async () => {
  let resolveSlowPoll;
  channel.connector.pullOrders.mockImplementationOnce(
    () => new Promise((resolve) => (resolveSlowPoll = resolve)),
  );
  const slowSweep = fixture.runSweep();
  await vi.waitUntil(() => resolveSlowPoll, { timeout: 60_000 });
  queuePage({ cancellations: [CANCELLATION], cursor: "cancelled" });
  await fixture.runSweep();
  resolveSlowPoll({ orders: [buildOrder("1001")], cancellations: [], cursor: "placed" });
  await slowSweep;
  expect(await listRecords(fixture.yard, ORDERS)).toEqual([]);
});

test("an edit between a sale and the next poll does not relist the part", async () => {
  channel.listings.delete(part.sku);
  queuePage({ orders: [buildOrder("1001"), buildOrder("1002")] });
  await fixture.changePart(part, { priceCents: 5000 });
  expect(channel.listings.size).toBe(0);
});

test("an edit is retried later if the channel's orders cannot be read", async () => {
  channel.connector.pullOrders.mockRejectedValueOnce(new ProviderError("provider-unavailable"));
  await fixture.changePart(part, { priceCents: 5000 });
  expect(await channel.readJob(part)).toMatchObject({ state: "pending", attempts: 1 });
  expect(channel.listings.get(part.sku)).toMatchObject({ priceCents: part.priceCents });
});

test("a withdrawal does not wait for the channel's orders", async () => {
  channel.connector.pullOrders.mockRejectedValue(new ProviderError("provider-unavailable"));
  await fixture.changePart(part, { isUnlisted: true });
  expect(channel.listings.size).toBe(0);
});

test("an order in another currency becomes a failed job and does not block the next", async () => {
  queuePage({ orders: [buildOrder("1001", { currency: "GBP" }), buildOrder("1002")] });
  await fixture.runSweep();
  expect(await listRecords(fixture.yard, ORDERS)).toMatchObject([{ externalId: "1002" }]);
  expect(await listRecords(fixture.yard, ORDER_SYNC_JOBS)).toMatchObject([
    { externalOrderId: "1001", state: "failed", error: { code: "order-currency-mismatch" } },
  ]);
});

test("a dismissed order stays dismissed when the provider repeats it", async () => {
  const page = { orders: [buildOrder("1001", { currency: "GBP" })] };
  queuePage(page);
  await fixture.runSweep();
  const [job] = await listRecords(fixture.yard, ORDER_SYNC_JOBS);
  await fixture.callChannels("dismissOrderSyncJob", { jobId: job.id });
  queuePage(page);
  await fixture.runSweep();
  expect(await listRecords(fixture.yard, ORDER_SYNC_JOBS)).toMatchObject([{ state: "dismissed" }]);
});

test("shipping a channel's order sends its tracking number once", async () => {
  await shipChannelOrder();
  await fixture.runSweep();
  await fixture.runSweep();
  expect(channel.connector.sendShipment).toHaveBeenCalledExactlyOnceWith(expect.anything(), {
    externalOrderId: "1001",
    carrier: "DHL",
    trackingNumber: "JD0146",
  });
});

test("a failed shipment notice can be retried", async () => {
  await shipChannelOrder();
  channel.connector.sendShipment.mockRejectedValueOnce(new ProviderError("provider-rejected"));
  await fixture.runSweep();
  const [job] = await listRecords(fixture.yard, ORDER_SYNC_JOBS);
  expect(job.state).toBe("failed");
  await fixture.callChannels("retryOrderSyncJob", { jobId: job.id });
  await fixture.runSweep();
  expect(await listRecords(fixture.yard, ORDER_SYNC_JOBS)).toMatchObject([{ state: "sent" }]);
});

test("a verified webhook imports the orders at once", async () => {
  queuePage({ orders: [buildOrder("1001")] });
  expect((await postWebhook("signed")).status).toBe(200);
  expect(await listRecords(fixture.yard, ORDERS)).toHaveLength(1);
});

test("an unverified webhook is refused", async () => {
  queuePage({ orders: [buildOrder("1001")] });
  expect((await postWebhook("unsigned")).status).toBe(401);
  expect(await listRecords(fixture.yard, ORDERS)).toEqual([]);
});

test.each(["/channels/a%2Fb/c", `/channels/company/${randomUUID()}`, "/providers/unknown"])(
  "an unknown webhook path gets 404 (%#)",
  async (path) => {
    expect((await fetch(`${webhookUrl}${path}`, { method: "POST" })).status).toBe(404);
  },
);

test("an account deletion erases the buyer from that provider's orders only", async () => {
  const externalBuyerId = randomUUID();
  const otherChannel = await fixture.addChannel();
  queuePage({ orders: [buildOrder("own", { externalBuyerId })] });
  await fixture.runSweep();
  queuePage({ orders: [buildOrder("other", { externalBuyerId })] }, otherChannel);
  await fixture.runSweep();

  channel.connector.handleProviderRequest = async () => ({
    status: 204,
    deletedBuyerIds: [externalBuyerId],
  });
  await fetch(`${webhookUrl}/providers/${channel.connector.descriptor.id}`, { method: "POST" });
  const names = (await listRecords(fixture.yard, ORDERS)).map((order) => [
    order.externalId,
    order.customerName,
  ]);
  expect(Object.fromEntries(names)).toEqual({ own: "", other: "Lakeside Motors" });
});
