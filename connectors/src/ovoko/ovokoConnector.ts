import type { ChannelConnector } from "@bielora/core/channels/connector";
import type { ProviderConnection } from "@bielora/core/channels/provider";
import { getCompanyLanguage } from "@bielora/core/company/company";

import { getCurrency, OvokoClient } from "./api";
import { OVOKO_DESCRIPTOR, WEBHOOK_HEADER, WEBHOOK_INSTRUCTIONS } from "./descriptor";
import { fetchCategories, fetchSettingOptions } from "./dictionaries";
import { OVOKO_LISTING_API } from "./listings";
import { pullOrders } from "./orders";
import { isSameSecret } from "../common/digests";
import { createListingMethods } from "../common/listingMethods";
import { parseManufacturers } from "../common/productSafety";
import type { HttpTransport } from "../http/transport";

export function createOvokoConnector(transport: HttpTransport): ChannelConnector {
  const getClient = (connection: ProviderConnection): OvokoClient =>
    new OvokoClient(transport, connection);

  return {
    descriptor: OVOKO_DESCRIPTOR,
    requirements: ["vehicle", "photo", "category"],
    loadOptions: async (connection) =>
      fetchSettingOptions(getClient(connection), getCompanyLanguage(connection.company)),
    async testConnection(connection) {
      parseManufacturers(connection.settings);
      await getClient(connection).send({ path: "/v2/get/parts", query: { page: 1, limit: 1 } });
    },
    getPricing: async (connection) => ({
      currency: getCurrency(connection),
      pricesIncludeVat: true,
    }),
    listCategories: async (connection) =>
      fetchCategories(getClient(connection), getCompanyLanguage(connection.company)),
    ...createListingMethods(getClient, OVOKO_LISTING_API),
    pullOrders: async (connection, cursor) => pullOrders(getClient(connection), connection, cursor),
    webhook: {
      instructions: WEBHOOK_INSTRUCTIONS,
      verify: ({ credentials }, { headers }) =>
        isSameSecret(headers[WEBHOOK_HEADER.toLowerCase()], credentials.webhookSecret),
    },
  };
}
