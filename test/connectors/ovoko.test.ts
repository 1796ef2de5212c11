import { describe, expect, test } from "vitest";

import { createFakeOvoko } from "./fakes/ovoko";
import {
  connectAndPublish,
  describeChannelScenarios,
  pullAllPages,
} from "./support/channelScenarios";
import { connectProvider } from "./support/connectProvider";
import { dropResponse, respondWith } from "./support/fakeServer";
import { buildInboundRequest, LISTING } from "./support/samples";

const getDateDaysAgo = (dayCount: number) => new Date(Date.now() - dayCount * 24 * 60 * 60 * 1000);

describe("Ovoko", () => {
  describeChannelScenarios(createFakeOvoko);

  test("loads options from dictionaries sent as a keyed object or as an array", async () => {
    const { connector, connection } = await connectProvider(createFakeOvoko());
    expect(await connector.loadOptions(connection)).toMatchObject({
      usedQualityId: [
        { value: "0", label: "Used" },
        { value: "1", label: "New" },
      ],
      carStatusId: [{ value: "2", label: "Dismantled" }],
    });
  });

  test.each([
    ["R400", { code: "provider-rejected", params: { reason: "Invalid category" } }],
    ["R002", { code: "provider-rejected" }],
    ["R500", { code: "provider-unavailable" }],
  ])("fails on status code %s inside a 200 response", async (statusCode, expectedError) => {
    const { fake, server, connector, connection } = await connectProvider(createFakeOvoko());
    server.interceptOnce(
      fake.createRoute,
      respondWith(200, { status_code: statusCode, msg: "Invalid category" }),
    );
    await expect(connector.publishListing(connection, LISTING)).rejects.toMatchObject(
      expectedError,
    );
  });

  test("imports a donor car once for parts that are published concurrently", async () => {
    const { fake, connector, connection } = await connectProvider(createFakeOvoko());
    await Promise.all(
      ["A-1", "A-2", "A-3"].map((sku) => connector.publishListing(connection, { ...LISTING, sku })),
    );
    expect(fake.cars).toMatchObject([{ car_model: "31", car_years: "2014" }]);
  });

  test("imports no second car after a lost response", async () => {
    const { fake, server, connector, connection } = await connectProvider(createFakeOvoko());
    server.interceptOnce("POST /crm/importCar", dropResponse);
    await expect(connector.publishListing(connection, LISTING)).rejects.toMatchObject({
      isRetryable: true,
    });
    await connector.publishListing(connection, LISTING);
    expect(fake.cars).toHaveLength(1);
  });

  test("names a vehicle whose model Ovoko does not have", async () => {
    const { connector, connection } = await connectProvider(createFakeOvoko());
    const listing = { ...LISTING, vehicle: { ...LISTING.vehicle, model: "Avantime" } };
    await expect(connector.publishListing(connection, listing)).rejects.toMatchObject({
      code: "listing-model-unknown",
      params: { vehicle: "Renault Avantime 2014" },
    });
  });

  test("lists a vehicle under the model that its alias names", async () => {
    const { fake, connector, connection } = await connectProvider(createFakeOvoko());
    connection.settings.modelAliases =
      "Dacia Logan 2014; Dacia; Logan II\nrenault lutecia 2014; Renault; Clio IV";
    const vehicle = { ...LISTING.vehicle, model: "Lutecia" };
    await connector.publishListing(connection, { ...LISTING, vehicle });
    expect(fake.cars).toMatchObject([{ car_model: "31" }]);
  });

  test("removes a form-encoded password from an error", async () => {
    const { server, connector, connection } = await connectProvider(createFakeOvoko());
    const body = { status_code: "R400", msg: "Invalid: password=ovoko+password%261" };
    server.interceptOnce("POST /v2/get/parts", respondWith(200, body));
    await expect(connector.testConnection(connection)).rejects.toMatchObject({
      params: { reason: "Invalid: password=***" },
    });
  });

  test("fails on an unreadable order date instead of skipping the order", async () => {
    const { fake, connector, connection } = await connectAndPublish(createFakeOvoko());
    fake.orders[fake.sellUnit()].order_date += " EET";
    await expect(connector.pullOrders(connection, null)).rejects.toThrow("invalid-response");
  });

  test("maps the sale of a second unit to the same SKU", async () => {
    const { fake, connector, connection } = await connectAndPublish(createFakeOvoko(), 2);
    fake.sellUnit();
    await connector.publishListing(connection, LISTING);
    fake.sellUnit();
    const { orders } = await connector.pullOrders(connection, null);
    expect(orders.map(({ lines }) => lines[0].sku)).toEqual([LISTING.sku, LISTING.sku]);
  });

  test("withdraws a unit that Ovoko put back on sale beside its successor", async () => {
    const { fake, connector, connection } = await connectAndPublish(createFakeOvoko(), 2);
    const orderId = fake.sellUnit();
    await connector.publishListing(connection, LISTING);
    fake.cancelOrder(orderId);
    await connector.withdrawListing(connection, LISTING.sku);
    expect(fake.getActiveListings()).toEqual([]);
  });

  test("leaves a buyer's reservation in place when offering the next unit", async () => {
    const { fake, connector, connection } = await connectAndPublish(createFakeOvoko(), 2);
    fake.parts[0].status = "1";
    await connector.publishListing(connection, LISTING);
    expect(fake.parts.map(({ status }) => status)).toEqual(["1", "0"]);
  });

  test("pages through a long period and reports each order once", async () => {
    const { fake, connector, connection } = await connectAndPublish(createFakeOvoko(), 2);
    connection.connectedAt = getDateDaysAgo(40);
    const olderOrderId = fake.sellUnit(getDateDaysAgo(15));
    await connector.publishListing(connection, LISTING);
    const newerOrderId = fake.sellUnit();
    expect(await pullAllPages(connector, connection)).toEqual([[olderOrderId], [newerOrderId]]);
  });

  test.each([
    { secret: "webhook-secret", header: "webhook-secret", expected: true },
    { secret: "webhook-secret", header: "other", expected: false },
    { secret: "", header: "", expected: false },
  ])(
    "verifies header $header against secret $secret as $expected",
    async ({ secret, header, expected }) => {
      const { connector, connection } = await connectProvider(createFakeOvoko());
      connection.credentials.webhookSecret = secret;
      const request = buildInboundRequest({ headers: { "x-bielora-token": header } });
      expect(connector.webhook.verify(connection, request)).toBe(expected);
    },
  );
});
