import { describe, expect, test } from "vitest";

import { findViolations, validateRequestsAfterEachTest } from "./providerContracts";
import { createFakeEbay } from "../../connectors/fakes/ebay";
import { createFakeOvoko } from "../../connectors/fakes/ovoko";
import { createFakeTecDoc } from "../../connectors/fakes/tecDoc";
import { createFakeWallapop } from "../../connectors/fakes/wallapop";
import { createFakeWooCommerce } from "../../connectors/fakes/wooCommerce";
import { connectAndPublish } from "../../connectors/support/channelScenarios";
import { connectProvider } from "../../connectors/support/connectProvider";

// Importing a scenario file declares its tests here, where their requests are also validated.
import "../../connectors/ebay.test";
import "../../connectors/ovoko.test";
import "../../connectors/tecDoc.test";
import "../../connectors/wallapop.test";
import "../../connectors/wooCommerce.test";

validateRequestsAfterEachTest();

describe.each([
  {
    name: "eBay",
    createFake: createFakeEbay,
    invalidFields: { sku: "x".repeat(51) },
    expectedViolation: "body/sku",
  },
  {
    name: "Ovoko",
    createFake: createFakeOvoko,
    invalidFields: { original_currency: "GBP" },
    expectedViolation: "body/original_currency",
  },
  {
    name: "Wallapop",
    createFake: createFakeWallapop,
    invalidFields: { main_image: {} },
    expectedViolation: "body/main_image",
  },
  {
    name: "WooCommerce",
    createFake: createFakeWooCommerce,
    invalidFields: { regular_price: 89.5 },
    expectedViolation: "body/regular_price",
  },
])("the $name contract", ({ createFake, invalidFields, expectedViolation }) => {
  async function recordCreateRequest() {
    const { fake, server } = await connectAndPublish(createFake());
    return server.getRequests(fake.createRoute)[0];
  }

  test("rejects an invalid value", async () => {
    const request = await recordCreateRequest();
    const body = { ...request.body, ...invalidFields };
    expect(findViolations({ ...request, body })).toEqual([
      expect.stringContaining(expectedViolation),
    ]);
  });

  test("rejects a misspelled field", async () => {
    const request = await recordCreateRequest();
    const body = { ...request.body, pirce: "1" };
    expect(findViolations({ ...request, body })).toEqual([
      expect.stringContaining("additional properties"),
    ]);
  });

  test("rejects an undeclared query parameter", async () => {
    const request = await recordCreateRequest();
    const url = new URL("?undeclared=1", request.url);
    expect(findViolations({ ...request, url })).toEqual([expect.stringContaining("query")]);
  });
});

test("the TecDoc contract rejects a value of the wrong type", async () => {
  const { server, connector, connection } = await connectProvider(createFakeTecDoc());
  await connector.testConnection(connection);
  const [request] = server.requests;
  const body = { getArticles: { ...request.body.getArticles, searchType: "oe" } };
  expect(findViolations({ ...request, body })).toEqual([expect.stringContaining("searchType")]);
});
