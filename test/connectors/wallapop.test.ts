import { createHmac } from "node:crypto";

import { range } from "es-toolkit";
import { describe, expect, test } from "vitest";

import { createFakeWallapop } from "./fakes/wallapop";
import {
  connectAndPublish,
  describeChannelScenarios,
  describeQuantityScenarios,
} from "./support/channelScenarios";
import { connectProvider } from "./support/connectProvider";
import { dropResponse, respondWith } from "./support/fakeServer";
import { describeOAuthScenarios, OAUTH_ATTEMPT } from "./support/oauthScenarios";
import { buildInboundRequest, LISTING, WEBHOOK_URL } from "./support/samples";

describe("Wallapop", () => {
  describeChannelScenarios(createFakeWallapop);
  describeQuantityScenarios(createFakeWallapop);
  describeOAuthScenarios(createFakeWallapop);

  test("derives the PKCE challenge from the verifier", async () => {
    const { connector } = await connectProvider(createFakeWallapop());
    const url = new URL(
      connector.oauth.getAuthorizationUrl({ ...OAUTH_ATTEMPT, state: "state-1" }),
    );
    expect(url.searchParams.get("code_challenge")).toBe(
      "E9Melhoa2OwvFrEMTJguCHaoeK1t8URWbuGJSstw-cM",
    );
  });

  test("sends only the attributes that the category has", async () => {
    const { fake } = await connectAndPublish(createFakeWallapop());
    expect(fake.items[0].attributes).toEqual({ brand: "Renault", condition: "good" });
  });

  test.each([
    [3200, { allowed_by_user: true, max_weight_kg: 5 }],
    [30_001, { allowed_by_user: false }],
    [null, { allowed_by_user: false }],
  ])("derives the delivery option from weightGrams=%s", async (weightGrams, delivery) => {
    const { fake, connector, connection } = await connectProvider(createFakeWallapop());
    await connector.publishListing(connection, { ...LISTING, weightGrams });
    expect(fake.items[0].delivery).toEqual(delivery);
  });

  test("reports an item that the plan's limit left inactive", async () => {
    const { fake, connector, connection } = await connectProvider(createFakeWallapop());
    fake.plan.listingLimit = 0;
    await expect(connector.publishListing(connection, LISTING)).rejects.toMatchObject({
      code: "listing-limit-reached",
    });
  });

  test("finds a lost item on a later page, among other items with its title", async () => {
    const { fake, server, connector, connection } = await connectProvider(createFakeWallapop());
    const otherItem = {
      title: LISTING.title,
      description: "Headlight\nSKU: OTHER",
      price: { cash_amount: 10 },
      images: [],
    };
    fake.items.push(...range(40).map((index) => ({ ...otherItem, id: String(index) })));
    server.interceptOnce(fake.createRoute, dropResponse);
    await expect(connector.publishListing(connection, LISTING)).rejects.toMatchObject({
      isRetryable: true,
    });
    await connector.withdrawListing(connection, LISTING.sku);
    expect(fake.items.filter((item) => item.inactive)).toMatchObject([{ id: "40" }]);
  });

  test("does not scan the seller's items after a rate-limited create", async () => {
    const { fake, server, connector, connection } = await connectProvider(createFakeWallapop());
    server.interceptOnce(fake.createRoute, respondWith(429));
    await expect(connector.publishListing(connection, LISTING)).rejects.toThrow("rate-limited");
    await connector.publishListing(connection, LISTING);
    expect(server.getRequests("GET /items")).toEqual([]);
  });

  test("does not report a request again once it is accepted", async () => {
    const { fake, connector, connection } = await connectAndPublish(createFakeWallapop());
    const requestId = fake.sellUnit();
    const { cursor } = await connector.pullOrders(connection, null);
    fake.acceptRequest(requestId);
    expect(await connector.pullOrders(connection, cursor)).toMatchObject({
      orders: [],
      cancellations: [],
    });
  });

  test.each([
    ["cancelled by seller", 1],
    ["expired", 1],
    ["delivered", 0],
    ["failed", 0],
  ])(
    "a transaction that ends as %j gives %i cancellations",
    async (deliveryStatus, expectedCount) => {
      const { fake, connector, connection } = await connectAndPublish(createFakeWallapop());
      const transaction = fake.acceptRequest(fake.sellUnit());
      const { cursor } = await connector.pullOrders(connection, null);
      transaction.delivery_status = deliveryStatus;
      expect((await connector.pullOrders(connection, cursor)).cancellations).toHaveLength(
        expectedCount,
      );
    },
  );

  test("registers the seller's own tracking code once", async () => {
    const { fake, server, connector, connection } = await connectAndPublish(createFakeWallapop());
    const transaction = fake.acceptRequest(fake.sellUnit());
    const shipment = {
      externalOrderId: transaction.request_id,
      carrier: "MRW",
      trackingNumber: "0123",
    };
    await connector.sendShipment(connection, shipment);
    await connector.sendShipment(connection, shipment);
    expect(
      server.getRequests(`POST /transactions/${transaction.id}/delivery/register`),
    ).toMatchObject([{ body: { shipment_to_buyer: { tracking_code: "0123" } } }]);
  });

  test("registers its webhook once", async () => {
    const { fake, connector, connection } = await connectProvider(createFakeWallapop());
    await connector.webhook.register(connection, WEBHOOK_URL);
    await connector.webhook.register(connection, WEBHOOK_URL);
    expect(fake.webhooks).toMatchObject([{ url: WEBHOOK_URL }]);
  });

  test.each([
    { name: "signed", rawBody: "{}", ageMs: 0, expected: true },
    { name: "modified", rawBody: '{"id":2}', ageMs: 0, expected: false },
    { name: "replayed", rawBody: "{}", ageMs: 3_600_000, expected: false },
  ])("verifies a $name notification as $expected", async ({ rawBody, ageMs, expected }) => {
    const { fake, connector, connection } = await connectProvider(createFakeWallapop());
    await connector.webhook.register(connection, WEBHOOK_URL);
    const timestamp = String(Date.now() - ageMs);
    const signature = createHmac("sha256", fake.webhooks[0].token)
      .update(`{}:${timestamp}`)
      .digest("hex");
    const headers = { "x-wallapop-timestamp": timestamp, "x-wallapop-signature": signature };
    expect(connector.webhook.verify(connection, buildInboundRequest({ rawBody, headers }))).toBe(
      expected,
    );
  });
});
