import type { ChannelConnector } from "@bielora/core/channels/connector";
import type { ProviderConnection } from "@bielora/core/channels/provider";

import { createOAuthFlow, createSellerClient, createTokenEndpoint } from "./api";
import { fetchCategories } from "./categories";
import { WALLAPOP_DESCRIPTOR } from "./descriptor";
import { createWallapopListingApi } from "./listings";
import { pullOrders, sendShipment } from "./orders";
import { registerWebhook, verifyWebhook } from "./webhook";
import { createListingMethods } from "../common/listingMethods";
import { parseManufacturers } from "../common/productSafety";
import type { ApiClient } from "../http/client";
import type { OAuthApplication } from "../http/oauth";
import type { HttpTransport } from "../http/transport";

export function createWallapopConnector(
  transport: HttpTransport,
  application: OAuthApplication,
): ChannelConnector {
  const tokenEndpoint = createTokenEndpoint(transport, application);
  const getClient = (connection: ProviderConnection): ApiClient =>
    createSellerClient(tokenEndpoint, connection);

  return {
    descriptor: WALLAPOP_DESCRIPTOR,
    requirements: ["photo", "category"],
    oauth: createOAuthFlow(tokenEndpoint),
    async testConnection(connection) {
      parseManufacturers(connection.settings);
      await getClient(connection).send({ path: "/items/limits" });
    },
    getPricing: async () => ({ currency: "EUR", pricesIncludeVat: true }),
    listCategories: (connection) => fetchCategories(getClient(connection)),
    ...createListingMethods(getClient, createWallapopListingApi()),
    pullOrders: (connection, cursor) => pullOrders(getClient(connection), cursor),
    sendShipment: (connection, shipment) => sendShipment(getClient(connection), shipment),
    webhook: {
      register: (connection, url) => registerWebhook(getClient(connection), connection, url),
      verify: verifyWebhook,
    },
  };
}
