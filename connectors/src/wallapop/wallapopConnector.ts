import type { ChannelConnector } from "@bielora/core/channels/connector";
import type { ProviderConnection } from "@bielora/core/channels/provider";

import { createOAuthFlow, createSellerClient, createTokenEndpoint } from "./api";
import { type CategoryAttribute, fetchAttributes, fetchCategories } from "./categories";
import { WALLAPOP_DESCRIPTOR } from "./descriptor";
import { publishListing, withdrawListing } from "./listings";
import { pullOrders, sendShipment } from "./orders";
import { registerWebhook, verifyWebhook } from "./webhook";
import { createCache } from "../common/cache";
import { parseManufacturers } from "../common/productSafety";
import type { ApiClient } from "../http/client";
import type { OAuthApplication } from "../http/oauth";
import type { HttpTransport } from "../http/transport";

export function createWallapopConnector(
  transport: HttpTransport,
  application: OAuthApplication,
): ChannelConnector {
  const tokenEndpoint = createTokenEndpoint(transport, application);
  const attributeCache = createCache<CategoryAttribute[]>();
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
    async publishListing(connection, listing) {
      const client = getClient(connection);
      const categoryId = listing.categoryId ?? "";
      const attributes = await attributeCache(categoryId, () =>
        fetchAttributes(client, categoryId),
      );
      await publishListing(client, connection, listing, attributes);
    },
    withdrawListing: (connection, sku) => withdrawListing(getClient(connection), connection, sku),
    pullOrders: (connection, cursor) => pullOrders(getClient(connection), cursor),
    sendShipment: (connection, shipment) => sendShipment(getClient(connection), shipment),
    webhook: {
      register: (connection, url) => registerWebhook(getClient(connection), connection, url),
      verify: verifyWebhook,
    },
  };
}
