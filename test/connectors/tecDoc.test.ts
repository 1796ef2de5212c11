import { describe, expect, test } from "vitest";

import { createFakeTecDoc, KNOWN_REFERENCE, KNOWN_VEHICLE } from "./fakes/tecDoc";
import { connectProvider } from "./support/connectProvider";
import { dropResponse, respondWith } from "./support/fakeServer";

const REFERENCE_QUERY = { kind: "reference", reference: KNOWN_REFERENCE, language: "en" } as const;
const VEHICLE_QUERY = {
  kind: "vehicle",
  vehicle: KNOWN_VEHICLE,
  text: "Brake disc Volkswagen Golf 2006",
  language: "en",
} as const;

describe("TecDoc", () => {
  test("groups aftermarket articles under the OE reference that was searched for", async () => {
    const { connector, connection } = await connectProvider(createFakeTecDoc());
    expect(await connector.lookup(connection, REFERENCE_QUERY)).toMatchObject([
      {
        title: "Brake Disc",
        oeRef: KNOWN_REFERENCE,
        iamRefs: ["MAKER A 100", "MAKER B 200", "MAKER C 300"],
      },
    ]);
  });

  test.each([
    ["EUR", 6500],
    ["GBP", null],
  ])("suggests the median list price of one unit in %s", async (currency, suggestedPriceCents) => {
    const { connector, connection } = await connectProvider(createFakeTecDoc());
    connection.company.currency = currency;
    expect(await connector.lookup(connection, REFERENCE_QUERY)).toMatchObject([
      { suggestedPriceCents },
    ]);
  });

  test("finds a vehicle's part with the OE reference of its make", async () => {
    const { connector, connection } = await connectProvider(createFakeTecDoc());
    expect(await connector.lookup(connection, VEHICLE_QUERY)).toMatchObject([
      { oeRef: KNOWN_REFERENCE },
    ]);
  });

  test.each([
    { ...REFERENCE_QUERY, reference: "UNKNOWN" },
    { ...VEHICLE_QUERY, vehicle: { ...KNOWN_VEHICLE, vin: "WVWZZZ1KZ6W999999" } },
  ])("returns no match for an unknown $kind", async (query) => {
    const { connector, connection } = await connectProvider(createFakeTecDoc());
    expect(await connector.lookup(connection, query)).toEqual([]);
  });

  test("sends no request for a vehicle without a VIN", async () => {
    const { server, connector, connection } = await connectProvider(createFakeTecDoc());
    await connector.lookup(connection, {
      ...VEHICLE_QUERY,
      vehicle: { ...KNOWN_VEHICLE, vin: "" },
    });
    expect(server.requests).toEqual([]);
  });

  test("counts an article that fits several engine variants once", async () => {
    const { fake, server, connector, connection } = await connectProvider(createFakeTecDoc());
    const matchingVehicles = { array: [{ carId: 1 }, { carId: 2 }] };
    const [cheap, expensive] = [1000, 3000].map((priceCents) => ({
      mfrName: "MAKER",
      articleNumber: String(priceCents),
      oemNumbers: [{ articleNumber: KNOWN_REFERENCE }],
      prices: [{ priceCents, currencyCode: "EUR", priceUnitKey: 1 }],
    }));
    for (const body of [
      { data: { matchingVehicles } },
      { articles: [cheap, expensive] },
      { articles: [expensive] },
    ]) {
      server.interceptOnce(fake.route, respondWith(200, { status: 200, ...body }));
    }
    expect(await connector.lookup(connection, VEHICLE_QUERY)).toMatchObject([
      { suggestedPriceCents: 2000 },
    ]);
  });

  test("reports an expired licence key that arrives inside a 200 response", async () => {
    const { connector, connection } = await connectProvider(createFakeTecDoc());
    connection.credentials.apiKey = "expired-key";
    await expect(connector.testConnection(connection)).rejects.toMatchObject({
      code: "provider-unauthorized",
    });
  });

  test("refuses a provider id that is not a number", async () => {
    const { connector, connection } = await connectProvider(createFakeTecDoc());
    connection.settings.providerId = "12a";
    await expect(connector.testConnection(connection)).rejects.toMatchObject({
      code: "provider-settings-incomplete",
    });
  });

  test.each([
    ["a 429", respondWith(429)],
    ["a 502", respondWith(502)],
    ["a lost response", dropResponse],
  ])("reports %s as a retryable failure instead of as no match", async (_name, handler) => {
    const { fake, server, connector, connection } = await connectProvider(createFakeTecDoc());
    server.interceptOnce(fake.route, handler);
    await expect(connector.lookup(connection, REFERENCE_QUERY)).rejects.toMatchObject({
      isRetryable: true,
    });
  });
});
