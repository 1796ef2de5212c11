import type { ChannelConnector } from "@bielora/core/channels/connector";
import type {
  OAuthFlow,
  ProviderConnection,
  ProviderDescriptor,
} from "@bielora/core/channels/provider";
import { ProviderError } from "@bielora/core/channels/providerError";
import { getPartGroupName, getPartTypeName } from "@bielora/core/stock/partNames";
import { PART_TYPES } from "@bielora/core/stock/partTypes";

import { WEBHOOK_SIGNATURE_HEADER } from "./marketplace/buyerActions";
import { DEMO_API_KEY, DEMO_AUCTIONS, DEMO_MARKET, DEMO_SHOP } from "./marketplace/descriptors";
import type { MarketplaceOrder } from "./marketplace/store";

export const OTHER_PARTS_CATEGORY = { id: "other", name: "Car parts › Other parts" };

const CATEGORIES = [
  OTHER_PARTS_CATEGORY,
  ...PART_TYPES.map(({ id, group }) => ({
    id,
    name: `${getPartGroupName(group, "en")} › ${getPartTypeName(id, "en")}`,
  })),
];

export function getSellerAccountId(providerId: string, seller: string): string {
  return `${seller.toLowerCase().replace(/[^a-z0-9]+/g, "-")}-${providerId}`;
}

function createFakeConnector(fakesUrl: string, descriptor: ProviderDescriptor): ChannelConnector {
  const errorParams = { provider: descriptor.name };

  function getSeller({ settings, credentials }: ProviderConnection): string {
    const seller = credentials.apiKey === DEMO_API_KEY ? settings.seller : credentials.accessToken;
    if (!seller) throw new ProviderError("provider-unauthorized", errorParams);
    return seller;
  }

  const getAccountId = (connection: ProviderConnection): string =>
    getSellerAccountId(descriptor.id, getSeller(connection));

  async function sendRequest<Result>(
    connection: ProviderConnection,
    method: string,
    path: string,
    body?: object,
  ): Promise<Result> {
    const response = await fetch(`${fakesUrl}/marketplace/api/${getAccountId(connection)}${path}`, {
      method,
      headers: { "Content-Type": "application/json" },
      body: body && JSON.stringify(body),
    }).catch(() => null);
    if (!response?.ok) throw new ProviderError("provider-unavailable", errorParams);
    return response.json();
  }

  return {
    descriptor,
    requirements: [],
    async testConnection(connection) {
      await sendRequest(connection, "GET", `/orders?since=${Date.now()}`);
    },
    getPricing: async ({ company }) => ({ currency: company.currency, pricesIncludeVat: true }),
    listCategories: async () => CATEGORIES,
    publishListing: (connection, listing) =>
      sendRequest(connection, "PUT", `/listings/${encodeURIComponent(listing.sku)}`, listing),
    withdrawListing: (connection, sku) =>
      sendRequest(connection, "DELETE", `/listings/${encodeURIComponent(sku)}`),
    async pullOrders(connection, cursor) {
      const since = cursor ?? "0";
      const orders: MarketplaceOrder[] = await sendRequest(
        connection,
        "GET",
        `/orders?since=${since}`,
      );
      return {
        orders: orders.filter(({ state }) => state !== "cancelled").map(({ details }) => details),
        cancellations: orders
          .filter(({ state }) => state === "cancelled")
          .map(({ id, details }) => ({
            externalId: id,
            skus: details.lines.map(({ sku }) => sku),
          })),
        cursor: String(orders.at(-1)?.updatedAtMs ?? since),
        hasMore: false,
      };
    },
    sendShipment: (connection, shipment) =>
      sendRequest(connection, "PUT", `/orders/${shipment.externalOrderId}/shipment`, shipment),
    webhook: {
      register: (connection, webhookUrl) =>
        sendRequest(connection, "PUT", "", {
          name: `${descriptor.name}: ${getSeller(connection)}`,
          currency: connection.company.currency,
          webhookUrl,
        }),
      verify: (connection, { headers }) =>
        headers[WEBHOOK_SIGNATURE_HEADER] === getAccountId(connection),
    },
  };
}

function createFakeOAuthFlow(fakesUrl: string): OAuthFlow {
  return {
    getAuthorizationUrl: ({ redirectUri, state }) =>
      `${fakesUrl}/marketplace/authorize?${new URLSearchParams({ redirectUri, state })}`,
    exchangeCode: async ({ code }) => ({ accessToken: code }),
  };
}

export function createFakeChannelConnectors(fakesUrl: string): ChannelConnector[] {
  return [
    createFakeConnector(fakesUrl, DEMO_MARKET),
    {
      ...createFakeConnector(fakesUrl, DEMO_AUCTIONS),
      requirements: ["category"],
      oauth: createFakeOAuthFlow(fakesUrl),
      loadOptions: async () => ({
        shippingProfile: [
          { value: "parcel", label: "Parcel" },
          { value: "pallet", label: "Pallet" },
        ],
      }),
    },
    createFakeConnector(fakesUrl, DEMO_SHOP),
  ];
}
