import type { ChannelConnector } from "@bielora/core/channels/connector";
import type { ProviderConnection } from "@bielora/core/channels/provider";

import { createShopClient } from "./api";
import { WOOCOMMERCE_DESCRIPTOR } from "./descriptor";
import { createShopListingApi } from "./listings";
import { pullOrders, sendShipment } from "./orders";
import { fetchCategories, fetchPricing } from "./shop";
import { registerWebhooks, verifyWebhook } from "./webhook";
import { createListingMethods } from "../common/listingMethods";
import { parseManufacturers } from "../common/productSafety";
import type { ApiClient } from "../http/client";
import type { HttpTransport } from "../http/transport";

export function createWooCommerceConnector(transport: HttpTransport): ChannelConnector {
  const getClient = (connection: ProviderConnection): ApiClient =>
    createShopClient(transport, connection);

  return {
    descriptor: WOOCOMMERCE_DESCRIPTOR,
    requirements: [],
    async testConnection(connection) {
      parseManufacturers(connection.settings);
      await fetchPricing(getClient(connection));
    },
    getPricing: async (connection) => fetchPricing(getClient(connection)),
    listCategories: async (connection) => fetchCategories(getClient(connection)),
    ...createListingMethods(getClient, createShopListingApi()),
    pullOrders: async (connection, cursor) => pullOrders(getClient(connection), connection, cursor),
    sendShipment: async (connection, shipment) =>
      sendShipment(getClient(connection), connection, shipment),
    webhook: {
      register: async (connection, url) => registerWebhooks(getClient(connection), connection, url),
      verify: verifyWebhook,
    },
  };
}
