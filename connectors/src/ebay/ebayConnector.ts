import type { ChannelCategory, ChannelConnector } from "@bielora/core/channels/connector";
import type { ProviderConnection } from "@bielora/core/channels/provider";

import { createAccountDeletionHandler } from "./accountDeletion";
import {
  createApplicationClient,
  createOAuthFlow,
  createSellerClient,
  createTokenEndpoint,
  type EbayApplication,
} from "./api";
import { fetchCategories } from "./categories";
import { EBAY_DESCRIPTOR } from "./descriptor";
import { EBAY_LISTING_API } from "./listings";
import { pullOrders, sendShipment } from "./orders";
import { fetchPolicyOptions } from "./policies";
import { getSite } from "./sites";
import { createCache } from "../common/cache";
import { createListingMethods } from "../common/listingMethods";
import { parseManufacturers } from "../common/productSafety";
import type { ApiClient } from "../http/client";
import type { HttpTransport } from "../http/transport";

export function createEbayConnector(
  transport: HttpTransport,
  application: EbayApplication,
): ChannelConnector {
  const tokenEndpoint = createTokenEndpoint(transport, application);
  const applicationClient = createApplicationClient(tokenEndpoint);
  const categoryCache = createCache<ChannelCategory[]>();
  const getClient = (connection: ProviderConnection): ApiClient =>
    createSellerClient(tokenEndpoint, connection);

  return {
    descriptor: EBAY_DESCRIPTOR,
    requirements: ["photo", "category", "brand"],
    oauth: createOAuthFlow(tokenEndpoint, application.ruName),
    loadOptions: async (connection) =>
      fetchPolicyOptions(getClient(connection), getSite(connection)),
    async testConnection(connection) {
      parseManufacturers(connection.settings);
      await fetchPolicyOptions(getClient(connection), getSite(connection));
    },
    getPricing: async (connection) => ({
      currency: getSite(connection).currency,
      pricesIncludeVat: true,
    }),
    async listCategories(connection) {
      const site = getSite(connection);
      return categoryCache(site.id, () => fetchCategories(applicationClient, site));
    },
    ...createListingMethods(getClient, EBAY_LISTING_API),
    pullOrders: async (connection, cursor) => pullOrders(getClient(connection), connection, cursor),
    sendShipment: async (connection, shipment) => sendShipment(getClient(connection), shipment),
    handleProviderRequest: createAccountDeletionHandler(
      applicationClient,
      application.verificationToken,
    ),
  };
}
