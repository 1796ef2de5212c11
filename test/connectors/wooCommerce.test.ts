import { createHmac } from "node:crypto";

import { range } from "es-toolkit";
import { describe, expect, test } from "vitest";

import { createFakeWooCommerce } from "./fakes/wooCommerce";
import {
  connectAndPublish,
  describeChannelScenarios,
  describeQuantityScenarios,
} from "./support/channelScenarios";
import { connectProvider } from "./support/connectProvider";
import { dropResponse, respondWith } from "./support/fakeServer";
import { buildInboundRequest, LISTING, WEBHOOK_URL } from "./support/samples";

describe("WooCommerce", () => {
  describeChannelScenarios(createFakeWooCommerce);
  describeQuantityScenarios(createFakeWooCommerce);

  test.each(["http://shop.example", "shop.example", ""])(
    "refuses the shop address %j",
    async (shopUrl) => {
      const { connector, connection } = await connectProvider(createFakeWooCommerce());
      connection.settings.shopUrl = shopUrl;
      await expect(connector.testConnection(connection)).rejects.toMatchObject({
        code: "provider-address-refused",
      });
    },
  );

  test.each([
    ["yes", "yes", true],
    ["yes", "no", false],
    ["no", "no", true],
  ])(
    "calc_taxes=%s and prices_include_tax=%s give pricesIncludeVat=%s",
    async (calcTaxes, includeTax, pricesIncludeVat) => {
      const { fake, connector, connection } = await connectProvider(createFakeWooCommerce());
      Object.assign(fake.options, {
        woocommerce_calc_taxes: calcTaxes,
        woocommerce_prices_include_tax: includeTax,
      });
      expect(await connector.getPricing(connection)).toEqual({ currency: "EUR", pricesIncludeVat });
    },
  );

  test("reads every page of categories", async () => {
    const { fake, connector, connection } = await connectProvider(createFakeWooCommerce());
    fake.categories.push(
      ...range(100).map((index) => ({ id: index + 2, parent: 1, name: `Lamp ${index}` })),
    );
    expect(await connector.listCategories(connection)).toHaveLength(102);
  });

  test("reads a response that starts with a byte order mark", async () => {
    const { server, connector, connection } = await connectProvider(createFakeWooCommerce());
    server.interceptOnce("GET /wp-json/wc/v3/products/categories", respondWith(200, "\uFEFF[]"));
    expect(await connector.listCategories(connection)).toEqual([]);
  });

  test("converts the weight to the shop's unit", async () => {
    const { fake } = await connectAndPublish(createFakeWooCommerce());
    expect(fake.products[0].weight).toBe("3.2");
  });

  test("escapes markup and shortcodes in the title", async () => {
    const { fake, connector, connection } = await connectProvider(createFakeWooCommerce());
    await connector.publishListing(connection, { ...LISTING, title: "<b> [gallery]" });
    expect(fake.products[0].name).toBe("&lt;b&gt; &#91;gallery&#93;");
  });

  test("does not resend unchanged photos", async () => {
    const { server, connector, connection } = await connectAndPublish(createFakeWooCommerce());
    await connector.publishListing(connection, { ...LISTING, priceCents: 7900 });
    expect(server.requests.at(-1).body).not.toHaveProperty("images");
  });

  test("does not confuse a SKU that contains a comma with its first half", async () => {
    const { fake, connector, connection } = await connectAndPublish(createFakeWooCommerce());
    await connector.publishListing(connection, { ...LISTING, sku: `${LISTING.sku},B` });
    expect(fake.products).toHaveLength(2);
  });

  test("imports VAT-inclusive amounts that add up to the order's total", async () => {
    const { fake, connector, connection } = await connectAndPublish(createFakeWooCommerce());
    fake.sellUnit();
    Object.assign(fake.orders[0], {
      total: "106.15",
      shipping_total: "5.00",
      shipping_tax: "1.15",
    });
    Object.assign(fake.orders[0].line_items[0], {
      quantity: 3,
      subtotal: "81.30",
      subtotal_tax: "18.70",
    });
    const { orders } = await connector.pullOrders(connection, null);
    expect(orders).toMatchObject([
      { lines: [{ qty: 3, unitPriceCents: 3334 }], shippingCents: 615, discountCents: 2 },
    ]);
  });

  test("takes a credit that exceeds the lines off the shipping", async () => {
    const { fake, connector, connection } = await connectAndPublish(createFakeWooCommerce());
    fake.sellUnit();
    Object.assign(fake.orders[0], { total: "4.00", shipping_total: "10.00" });
    const { orders } = await connector.pullOrders(connection, null);
    expect(orders).toMatchObject([{ discountCents: 8950, shippingCents: 400 }]);
  });

  test("imports the shipping address as the recipient", async () => {
    const { fake, connector, connection } = await connectAndPublish(createFakeWooCommerce());
    fake.sellUnit();
    fake.orders[0].shipping = { company: "Depot Nord", address_1: "Kai 3", city: "Hamburg" };
    const [order] = (await connector.pullOrders(connection, null)).orders;
    expect(order.recipient).toMatchObject({ name: "Depot Nord", address: { city: "Hamburg" } });
  });

  test("restores a quantity after a decrease whose response was lost", async () => {
    const { fake, server, connector, connection } = await connectAndPublish(
      createFakeWooCommerce(),
      2,
    );
    server.interceptOnce("PUT /wp-json/wc/v3/products/1", dropResponse);
    await expect(connector.publishListing(connection, LISTING)).rejects.toThrow("unavailable");
    await connector.publishListing(connection, { ...LISTING, availableQuantity: 2 });
    expect(fake.getActiveListings()).toMatchObject([{ quantity: 2 }]);
  });

  test("skips an order that is awaiting payment", async () => {
    const { fake, connector, connection } = await connectAndPublish(createFakeWooCommerce());
    fake.sellUnit();
    fake.orders[0].status = "pending";
    expect((await connector.pullOrders(connection, null)).orders).toEqual([]);
  });

  test("completes a shipped order with one tracking note", async () => {
    const { fake, connector, connection } = await connectAndPublish(createFakeWooCommerce());
    const shipment = { externalOrderId: fake.sellUnit(), carrier: "DPD", trackingNumber: "0123" };
    await connector.sendShipment(connection, shipment);
    await connector.sendShipment(connection, shipment);
    expect(fake.orders[0].status).toBe("completed");
    expect(fake.notes).toMatchObject([{ note: "Tracking number: DPD 0123", customer_note: true }]);
  });

  test("registers each webhook once", async () => {
    const { fake, connector, connection } = await connectProvider(createFakeWooCommerce());
    await connector.webhook.register(connection, WEBHOOK_URL);
    await connector.webhook.register(connection, WEBHOOK_URL);
    expect(fake.webhooks.map(({ topic }) => topic)).toEqual(["order.created", "order.updated"]);
  });

  test.each([
    ['{"id":1}', true],
    ['{"id":2}', false],
  ])("verifies the body %s against the signature of order 1 as %s", async (rawBody, expected) => {
    const { fake, connector, connection } = await connectProvider(createFakeWooCommerce());
    await connector.webhook.register(connection, WEBHOOK_URL);
    const signature = createHmac("sha256", fake.webhooks[0].secret)
      .update('{"id":1}')
      .digest("base64");
    const request = buildInboundRequest({
      rawBody,
      headers: { "x-wc-webhook-signature": signature },
    });
    expect(connector.webhook.verify(connection, request)).toBe(expected);
  });
});
