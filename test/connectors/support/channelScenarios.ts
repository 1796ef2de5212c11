import type { ChannelConnection, ChannelConnector } from "@bielora/core/channels/connector";
import { range } from "es-toolkit";
import { describe, expect, onTestFinished, test, vi } from "vitest";

import { connectProvider, type FakeProvider } from "./connectProvider";
import { dropResponse, respondWith } from "./fakeServer";
import { BUYER_NAME, CATEGORY_ID, LISTING, PRODUCT_SAFETY_SETTINGS } from "./samples";

export interface FakeChannel extends FakeProvider<ChannelConnector> {
  /** The route that creates a listing, such as "POST /items". */
  createRoute: string;
  buildErrorBody(message: string): unknown;
  getActiveListings(): {
    price: string;
    quantity: number;
    description: string;
    photoUrls: string[];
  }[];
  /** Sells one unit of the first active listing and returns the order's external id. */
  sellUnit(): string;
  cancelOrder(externalId: string): void;
  revokeAccess(): void;
}

/** Connects to `fake` and publishes `LISTING` with `availableQuantity` units. */
export async function connectAndPublish<Fake extends FakeChannel>(
  fake: Fake,
  availableQuantity = 1,
) {
  const context = await connectProvider(fake);
  await context.connector.publishListing(context.connection, { ...LISTING, availableQuantity });
  return context;
}

/** Returns the external ids of the orders on each page. */
export async function pullAllPages(connector: ChannelConnector, connection: ChannelConnection) {
  const pages = [await connector.pullOrders(connection, null)];
  while (pages.at(-1).hasMore)
    pages.push(await connector.pullOrders(connection, pages.at(-1).cursor));
  return pages.map(({ orders }) => orders.map((order) => order.externalId));
}

function describeListings(createFake: () => FakeChannel) {
  test("names each category by its path", async () => {
    const { connector, connection } = await connectProvider(createFake());
    expect(await connector.listCategories(connection)).toContainEqual({
      id: CATEGORY_ID,
      name: "Lighting › Headlights",
    });
  });

  test("lists a part with its price, photos and references", async () => {
    const { fake } = await connectAndPublish(createFake());
    expect(fake.getActiveListings()).toEqual([
      {
        price: "89.50",
        quantity: 1,
        photoUrls: LISTING.photoUrls,
        description: expect.stringMatching(/Used.*260601850R.*VALEO 044928/s),
      },
    ]);
  });

  test("shows the manufacturer's contact and the safety notice", async () => {
    const { fake, connector, connection } = await connectProvider(createFake());
    Object.assign(connection.settings, PRODUCT_SAFETY_SETTINGS);
    await connector.publishListing(connection, LISTING);
    expect(fake.getActiveListings()[0].description).toMatch(
      /safety@maker\.example.*qualified mechanic/s,
    );
  });

  test("shows the licence number of a Portuguese dismantler", async () => {
    const { fake, connector, connection } = await connectProvider(createFake());
    Object.assign(connection.company, { country: "PT", wasteLicence: "TUA-0042" });
    await connector.publishListing(connection, LISTING);
    expect(fake.getActiveListings()[0].description).toContain("TUA-0042");
  });

  test("reprices the existing listing", async () => {
    const { fake, connector, connection } = await connectAndPublish(createFake());
    await connector.publishListing(connection, { ...LISTING, priceCents: 7905 });
    expect(fake.getActiveListings()).toMatchObject([{ price: "79.05" }]);
  });

  test("replaces changed photos", async () => {
    const { fake, connector, connection } = await connectAndPublish(createFake());
    const photoUrls = ["https://photos.example/3.jpg", LISTING.photoUrls[0]];
    await connector.publishListing(connection, { ...LISTING, photoUrls });
    expect(fake.getActiveListings()).toMatchObject([{ photoUrls }]);
  });

  test("withdraws a listing idempotently", async () => {
    const { fake, connector, connection } = await connectAndPublish(createFake());
    await connector.withdrawListing(connection, LISTING.sku);
    await connector.withdrawListing(connection, LISTING.sku);
    expect(fake.getActiveListings()).toEqual([]);
  });

  test("relists a withdrawn listing without creating another", async () => {
    const { fake, server, connector, connection } = await connectAndPublish(createFake());
    await connector.withdrawListing(connection, LISTING.sku);
    await connector.publishListing(connection, LISTING);
    expect(fake.getActiveListings()).toHaveLength(1);
    expect(server.getRequests(fake.createRoute)).toHaveLength(1);
  });

  test("sends no request to withdraw a part that was never published", async () => {
    const { server, connector, connection } = await connectProvider(createFake());
    await connector.withdrawListing(connection, LISTING.sku);
    expect(server.requests).toEqual([]);
  });
}

function describeOrders(createFake: () => FakeChannel) {
  test("returns an empty page when nothing was sold", async () => {
    const { connector, connection } = await connectProvider(createFake());
    expect(await connector.pullOrders(connection, null)).toMatchObject({
      orders: [],
      cancellations: [],
      hasMore: false,
    });
  });

  test("imports a sale", async () => {
    const { fake, connector, connection } = await connectAndPublish(createFake());
    const externalId = fake.sellUnit();
    const { orders } = await connector.pullOrders(connection, null);
    expect(orders).toMatchObject([
      {
        externalId,
        currency: "EUR",
        pricesIncludeVat: true,
        customer: { name: BUYER_NAME },
        lines: [{ sku: LISTING.sku, qty: 1, unitPriceCents: 8950 }],
        shippingCents: 0,
        discountCents: 0,
      },
    ]);
  });

  test("repeats no order and keeps its cursor while nothing happens", async () => {
    vi.useFakeTimers({ toFake: ["Date"], now: new Date().setMinutes(20) });
    onTestFinished(() => void vi.useRealTimers());
    const { fake, connector, connection } = await connectAndPublish(createFake());
    fake.sellUnit();
    const { cursor } = await connector.pullOrders(connection, null);
    vi.advanceTimersByTime(60_000);
    expect(await connector.pullOrders(connection, cursor)).toMatchObject({ orders: [], cursor });
  });

  test("reports a cancellation after the saved cursor", async () => {
    const { fake, connector, connection } = await connectAndPublish(createFake());
    const externalId = fake.sellUnit();
    const { cursor } = await connector.pullOrders(connection, null);
    fake.cancelOrder(externalId);
    expect(await connector.pullOrders(connection, cursor)).toMatchObject({
      orders: [],
      cancellations: [{ externalId }],
    });
  });

  test("does not relist a sold unit that is repriced before its order is imported", async () => {
    const { fake, connector, connection } = await connectAndPublish(createFake());
    fake.sellUnit();
    await connector.publishListing(connection, { ...LISTING, priceCents: 7900 });
    expect(fake.getActiveListings()).toEqual([]);
  });

  test("offers the remaining unit after a sale", async () => {
    const { fake, connector, connection } = await connectAndPublish(createFake(), 2);
    fake.sellUnit();
    await connector.publishListing(connection, { ...LISTING, availableQuantity: 1 });
    expect(fake.getActiveListings()).toMatchObject([{ quantity: 1 }]);
  });

  test("relists the unit of a cancelled order that reserved no stock", async () => {
    const { fake, connector, connection } = await connectAndPublish(createFake());
    fake.cancelOrder(fake.sellUnit());
    await connector.publishListing(connection, LISTING, { restoresSoldUnits: true });
    expect(fake.getActiveListings()).toMatchObject([{ quantity: 1 }]);
  });

  test("relists the unit of a cancelled order", async () => {
    const { fake, connector, connection } = await connectAndPublish(createFake());
    const externalId = fake.sellUnit();
    await connector.withdrawListing(connection, LISTING.sku);
    fake.cancelOrder(externalId);
    await connector.publishListing(connection, LISTING);
    expect(fake.getActiveListings()).toMatchObject([{ quantity: 1 }]);
  });
}

function describeFailures(createFake: () => FakeChannel) {
  /** Publishes `LISTING`, with `handler` answering the create request, and returns the error. */
  async function publishWithFailure(handler, fake = createFake()) {
    const context = await connectProvider(fake);
    context.server.interceptOnce(fake.createRoute, handler);
    const error = await context.connector
      .publishListing(context.connection, LISTING)
      .catch((reason) => reason);
    return { ...context, error };
  }

  test("accepts valid credentials", async () => {
    const { connector, connection } = await connectProvider(createFake());
    await expect(connector.testConnection(connection)).resolves.toBeUndefined();
  });

  test("reports revoked credentials as not retryable", async () => {
    const { fake, connector, connection } = await connectProvider(createFake());
    fake.revokeAccess();
    await expect(connector.testConnection(connection)).rejects.toMatchObject({
      code: "provider-unauthorized",
      isRetryable: false,
    });
  });

  test("retries after a 429 with a short Retry-After", async () => {
    const { fake } = await publishWithFailure(respondWith(429, {}, { "Retry-After": "0" }));
    expect(fake.getActiveListings()).toHaveLength(1);
  });

  test("passes a long Retry-After on to the caller", async () => {
    const { error } = await publishWithFailure(respondWith(429, {}, { "Retry-After": "120" }));
    expect(error).toMatchObject({
      code: "provider-rate-limited",
      isRetryable: true,
      retryAfterMs: 120_000,
    });
  });

  test("reports a 503 as retryable", async () => {
    const { error } = await publishWithFailure(respondWith(503));
    expect(error).toMatchObject({ code: "provider-unavailable", isRetryable: true });
  });

  test("fails on a 200 response that is an error page", async () => {
    const { error } = await publishWithFailure(respondWith(200, "<h1>Maintenance</h1>"));
    expect(error).toMatchObject({ code: "provider-invalid-response", isRetryable: true });
  });

  test("reports the reason for a rejection without the credentials that it quotes", async () => {
    const fake = createFake();
    const [secret] = Object.values(fake.credentials);
    const { error } = await publishWithFailure(
      respondWith(400, fake.buildErrorBody(`Invalid category for ${secret}`)),
      fake,
    );
    expect(error).toMatchObject({
      code: "provider-rejected",
      isRetryable: false,
      params: { reason: "Invalid category for ***" },
    });
  });

  test("creates no second listing after a lost response", async () => {
    const { fake, server, connector, connection, error } = await publishWithFailure(dropResponse);
    expect(error).toMatchObject({ isRetryable: true });
    await connector.publishListing(connection, LISTING);
    expect(fake.getActiveListings()).toMatchObject([{ photoUrls: LISTING.photoUrls }]);
    expect(server.getRequests(fake.createRoute)).toHaveLength(1);
  });

  test("withdraws a listing whose create response was lost", async () => {
    const { fake, connector, connection } = await publishWithFailure(dropResponse);
    await connector.withdrawListing(connection, LISTING.sku);
    expect(fake.getActiveListings()).toEqual([]);
  });
}

/** Declares the tests that every channel connector must pass. */
export function describeChannelScenarios(createFake: () => FakeChannel) {
  describe("listings", () => describeListings(createFake));
  describe("orders", () => describeOrders(createFake));
  describe("failures", () => describeFailures(createFake));
}

/** Declares the tests for providers whose listings have a quantity. */
export function describeQuantityScenarios(createFake: () => FakeChannel) {
  test("changes the quantity", async () => {
    const { fake, connector, connection } = await connectAndPublish(createFake());
    await connector.publishListing(connection, { ...LISTING, availableQuantity: 4 });
    expect(fake.getActiveListings()).toMatchObject([{ quantity: 4 }]);
  });

  test("keeps the provider's lower quantity until the order is imported", async () => {
    const { fake, connector, connection } = await connectAndPublish(createFake(), 4);
    fake.sellUnit();
    await connector.publishListing(connection, {
      ...LISTING,
      availableQuantity: 4,
      priceCents: 7900,
    });
    expect(fake.getActiveListings()).toMatchObject([{ quantity: 3, price: "79.00" }]);
  });

  test("imports more orders than fit on one page", async () => {
    const { fake, connector, connection } = await connectAndPublish(createFake(), 101);
    const externalIds = range(101).map(() => fake.sellUnit());
    expect((await pullAllPages(connector, connection)).flat()).toEqual(externalIds);
  });
}
