import { createHash } from "node:crypto";

import { describe, expect, test } from "vitest";

import { createFakeEbay, EBAY_APPLICATION } from "./fakes/ebay";
import {
  connectAndPublish,
  describeChannelScenarios,
  describeQuantityScenarios,
} from "./support/channelScenarios";
import { connectProvider } from "./support/connectProvider";
import { respondWith } from "./support/fakeServer";
import { describeOAuthScenarios, OAUTH_ATTEMPT } from "./support/oauthScenarios";
import {
  buildInboundRequest,
  LISTING,
  PRODUCT_SAFETY_SETTINGS,
  WEBHOOK_URL,
} from "./support/samples";

describe("eBay", () => {
  describeChannelScenarios(createFakeEbay);
  describeQuantityScenarios(createFakeEbay);
  describeOAuthScenarios(createFakeEbay);

  test("sends the RuName as the redirect URI", async () => {
    const { connector } = await connectProvider(createFakeEbay());
    const url = new URL(
      connector.oauth.getAuthorizationUrl({ ...OAUTH_ATTEMPT, state: "state-1" }),
    );
    expect(Object.fromEntries(url.searchParams)).toMatchObject({
      redirect_uri: EBAY_APPLICATION.ruName,
      state: "state-1",
    });
  });

  test("loads the seller's business policies as options", async () => {
    const { connector, connection } = await connectProvider(createFakeEbay());
    expect(await connector.loadOptions(connection)).toEqual({
      fulfillmentPolicyId: [{ value: "61", label: "Standard fulfillment" }],
      paymentPolicyId: [{ value: "61", label: "Standard payment" }],
      returnPolicyId: [{ value: "61", label: "Standard return" }],
    });
  });

  test("names item specifics in the site's language", async () => {
    const { fake, server, connector, connection } = await connectProvider(createFakeEbay());
    connection.settings.marketplaceId = "EBAY_DE";
    await connector.publishListing(connection, LISTING);
    expect(fake.items.get(LISTING.sku).product.aspects).toMatchObject({
      Hersteller: ["Renault"],
      Herstellernummer: ["260601850R"],
      Produktart: ["Scheinwerfer"],
    });
    expect(server.requests.at(-1).headers["content-language"]).toBe("de-DE");
  });

  test("truncates a long title without splitting an emoji", async () => {
    const { fake, connector, connection } = await connectProvider(createFakeEbay());
    await connector.publishListing(connection, {
      ...LISTING,
      title: `${"x".repeat(79)}🚗`,
      oeRef: "9".repeat(60),
    });
    expect(fake.items.get(LISTING.sku).product.title).toBe("x".repeat(79));
  });

  test("escapes markup in the description", async () => {
    const { fake, connector, connection } = await connectProvider(createFakeEbay());
    await connector.publishListing(connection, { ...LISTING, title: "R&D; <b>" });
    expect(fake.offers[0].listingDescription).toContain("R&amp;D; &lt;b&gt;");
  });

  test("sends the manufacturer as regulatory data", async () => {
    const { fake, connector, connection } = await connectProvider(createFakeEbay());
    Object.assign(connection.settings, PRODUCT_SAFETY_SETTINGS);
    await connector.publishListing(connection, LISTING);
    expect(fake.offers[0].regulatory.manufacturer).toMatchObject({
      companyName: "Maker SAS",
      country: "FR",
    });
  });

  test("names the malformed line of the manufacturer contacts", async () => {
    const { connector, connection } = await connectProvider(createFakeEbay());
    connection.settings.manufacturers = `${PRODUCT_SAFETY_SETTINGS.manufacturers}\n\nValeo; Paris`;
    await expect(connector.testConnection(connection)).rejects.toMatchObject({
      code: "provider-manufacturer-invalid",
      params: { line: 3 },
    });
  });

  test("asks for the company's address before listing", async () => {
    const { connector, connection } = await connectProvider(createFakeEbay());
    connection.company.address.postcode = "";
    await expect(connector.publishListing(connection, LISTING)).rejects.toMatchObject({
      code: "listing-needs-company-address",
    });
  });

  test("fails a withdrawal whose 200 response has no listing id", async () => {
    const { server, connector, connection } = await connectAndPublish(createFakeEbay());
    server.interceptOnce(
      "POST /sell/inventory/v1/offer/0/withdraw",
      respondWith(200, { warnings: [] }),
    );
    await expect(connector.withdrawListing(connection, LISTING.sku)).rejects.toMatchObject({
      isRetryable: true,
    });
  });

  test("moves a listing when the connection's site changes", async () => {
    const { fake, connector, connection } = await connectAndPublish(createFakeEbay());
    connection.settings.marketplaceId = "EBAY_DE";
    await connector.publishListing(connection, LISTING);
    expect(fake.offers).toMatchObject([
      { marketplaceId: "EBAY_IE", status: "UNPUBLISHED" },
      { marketplaceId: "EBAY_DE", status: "PUBLISHED" },
    ]);
  });

  test("does not withdraw another channel's listing on another site", async () => {
    const { fake, connector, connection } = await connectAndPublish(createFakeEbay());
    fake.offers.push({ ...fake.offers[0], offerId: "1", marketplaceId: "EBAY_FR" });
    await connector.withdrawListing(connection, LISTING.sku);
    expect(fake.offers.map(({ status }) => status)).toEqual(["UNPUBLISHED", "PUBLISHED"]);
  });

  test("withdraws a listing whose state was stored by release 1.0", async () => {
    const { fake, connector, connection } = await connectAndPublish(createFakeEbay());
    await connection.setRemoteState(`listing:${LISTING.sku}`, { quantity: "1" });
    await connector.withdrawListing(connection, LISTING.sku);
    expect(fake.getActiveListings()).toEqual([]);
  });

  test("withdraws a listing of release 1.0 from both sites after the site has changed", async () => {
    const { fake, connector, connection } = await connectAndPublish(createFakeEbay());
    await connection.setRemoteState(`listing:${LISTING.sku}`, { quantity: "1" });
    connection.settings.marketplaceId = "EBAY_DE";
    await connector.publishListing(connection, LISTING);
    await connector.withdrawListing(connection, LISTING.sku);
    expect(fake.getActiveListings()).toEqual([]);
  });

  test("resumes from a cursor that was stored by release 1.0", async () => {
    const { server, connector, connection } = await connectProvider(createFakeEbay());
    await connector.pullOrders(connection, '{"modifiedSinceMs":0,"pageIndex":0}');
    expect(server.requests.at(-1).url.searchParams.get("filter")).toContain("1970-01-01");
  });

  test("imports amounts that add up to what the buyer paid", async () => {
    const { fake, connector, connection } = await connectAndPublish(createFakeEbay());
    fake.orders[fake.sellUnit()].pricingSummary = {
      deliveryCost: { value: "9.9", currency: "EUR" },
      deliveryDiscount: { value: "-2.0", currency: "EUR" },
      total: { value: "92.4", currency: "EUR" },
    };
    const { orders } = await connector.pullOrders(connection, null);
    expect(orders).toMatchObject([{ shippingCents: 790, discountCents: 500 }]);
  });

  test("skips a modified order that was placed before the connection", async () => {
    const { fake, connector, connection } = await connectAndPublish(createFakeEbay());
    fake.orders[fake.sellUnit()].creationDate = "2020-01-01T00:00:00.000Z";
    expect((await connector.pullOrders(connection, null)).orders).toEqual([]);
  });

  test("sends tracking once, with only letters and digits", async () => {
    const { fake, server, connector, connection } = await connectAndPublish(createFakeEbay());
    const shipment = {
      externalOrderId: fake.sellUnit(),
      carrier: "dhl Paket",
      trackingNumber: "JJD 0001-23",
    };
    await connector.sendShipment(connection, shipment);
    await connector.sendShipment(connection, shipment);
    expect(
      server.getRequests("POST /sell/fulfillment/v1/order/0/shipping_fulfillment"),
    ).toMatchObject([{ body: { shippingCarrierCode: "DHL", trackingNumber: "JJD000123" } }]);
  });
});

describe("eBay account deletion", () => {
  const notice = JSON.stringify({
    metadata: { topic: "MARKETPLACE_ACCOUNT_DELETION" },
    notification: { data: { username: "garage_central", userId: "ma8vp1jySJC" } },
  });

  test("answers the endpoint challenge", async () => {
    const { connector } = await connectProvider(createFakeEbay());
    const request = buildInboundRequest({ method: "GET", query: { challenge_code: "123" } });
    const challengeResponse = createHash("sha256")
      .update(`123${EBAY_APPLICATION.verificationToken}${WEBHOOK_URL}`)
      .digest("hex");
    expect(await connector.handleProviderRequest(request)).toEqual({
      status: 200,
      body: { challengeResponse },
    });
  });

  test("returns the buyer named by a signed notice", async () => {
    const { fake, connector } = await connectProvider(createFakeEbay());
    const request = buildInboundRequest({
      rawBody: notice,
      headers: { "x-ebay-signature": fake.signNotification(notice) },
    });
    expect(await connector.handleProviderRequest(request)).toEqual({
      status: 204,
      deletedBuyerIds: ["garage_central", "ma8vp1jySJC"],
    });
  });

  test("rejects an oversized notice", async () => {
    const { connector } = await connectProvider(createFakeEbay());
    const request = buildInboundRequest({ rawBody: notice.padEnd(4_001) });
    expect(await connector.handleProviderRequest(request)).toEqual({ status: 413 });
  });

  test("rejects a notice that was changed after signing", async () => {
    const { fake, connector } = await connectProvider(createFakeEbay());
    const request = buildInboundRequest({
      rawBody: notice.replace("garage_central", "other_buyer"),
      headers: { "x-ebay-signature": fake.signNotification(notice) },
    });
    expect(await connector.handleProviderRequest(request)).toEqual({ status: 412 });
  });

  test.each([
    undefined,
    "not base64",
    btoa('{"kid":"unknown","signature":"AAAA"}'),
    btoa('{"kid":"key-1","signature":"AAAA"}'),
  ])("rejects the signature header %s", async (header) => {
    const { connector } = await connectProvider(createFakeEbay());
    const request = buildInboundRequest({
      rawBody: notice,
      headers: { "x-ebay-signature": header },
    });
    expect(await connector.handleProviderRequest(request)).toEqual({ status: 412 });
  });
});
