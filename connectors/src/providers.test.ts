import { expect, test } from "vitest";

import { createChannelConnectors } from "./providers";

const EBAY_SETTINGS = {
  EBAY_CLIENT_ID: "id",
  EBAY_CLIENT_SECRET: "secret",
  EBAY_RU_NAME: "name",
  EBAY_VERIFICATION_TOKEN: "t".repeat(32),
};
const WALLAPOP_SETTINGS = { WALLAPOP_CLIENT_ID: "id", WALLAPOP_CLIENT_SECRET: "secret" };

test.each([
  { environment: {}, expectedIds: ["ovoko", "woocommerce"] },
  { environment: EBAY_SETTINGS, expectedIds: ["ebay", "ovoko", "woocommerce"] },
  { environment: WALLAPOP_SETTINGS, expectedIds: ["ovoko", "wallapop", "woocommerce"] },
])("offers only the configured connectors $expectedIds", ({ environment, expectedIds }) => {
  expect(createChannelConnectors(environment).map(({ descriptor }) => descriptor.id)).toEqual(
    expectedIds,
  );
});

test("names the missing setting of a partly configured application", () => {
  expect(() => createChannelConnectors({ WALLAPOP_CLIENT_ID: "id" })).toThrow(
    "WALLAPOP_CLIENT_SECRET",
  );
});
