import type { OAuthFlow, ProviderConnection } from "@bielora/core/channels/provider";
import { z } from "zod";

import { EBAY_DESCRIPTOR } from "./descriptor";
import { getSite } from "./sites";
import { textSchema } from "../common/schemas";
import { ApiClient, encodeParameters } from "../http/client";
import {
  createAccessTokenSource,
  type OAuthApplication,
  requestTokens,
  type TokenEndpoint,
} from "../http/oauth";
import type { HttpTransport } from "../http/transport";

export interface EbayApplication extends OAuthApplication {
  /** eBay's name for the registered redirect URL, sent in place of that URL. */
  ruName: string;
  /** The token registered with the account-deletion endpoint. */
  verificationToken: string;
}

const API_URL = "https://api.ebay.com";
const BASE_SCOPE = "https://api.ebay.com/oauth/api_scope";
const SELLER_SCOPES = ["sell.inventory", "sell.fulfillment", "sell.account.readonly"];

const errorSchema = z
  .object({ errors: z.array(z.object({ message: textSchema, longMessage: textSchema })) })
  .transform(({ errors }) => errors.map((error) => error.longMessage || error.message).join(" "));

export function createTokenEndpoint(
  transport: HttpTransport,
  application: OAuthApplication,
): TokenEndpoint {
  const url = `${API_URL}/identity/v1/oauth2/token`;
  return {
    ...application,
    transport,
    providerName: EBAY_DESCRIPTOR.name,
    url,
    credentialsLocation: "header",
  };
}

export function createOAuthFlow(endpoint: TokenEndpoint, ruName: string): OAuthFlow {
  return {
    getAuthorizationUrl({ state }) {
      const query = encodeParameters({
        client_id: endpoint.clientId,
        response_type: "code",
        redirect_uri: ruName,
        scope: SELLER_SCOPES.map((scope) => `${BASE_SCOPE}/${scope}`).join(" "),
        state,
      });
      return `https://auth.ebay.com/oauth2/authorize?${query}`;
    },
    exchangeCode: ({ code }) =>
      requestTokens(endpoint, { grant_type: "authorization_code", code, redirect_uri: ruName }),
  };
}

export function createSellerClient(
  endpoint: TokenEndpoint,
  connection: ProviderConnection,
): ApiClient {
  const { locale } = getSite(connection);
  return new ApiClient({
    transport: endpoint.transport,
    providerName: endpoint.providerName,
    baseUrl: `${API_URL}/sell`,
    headers: { "accept-language": locale, "content-language": locale },
    getAccessToken: createAccessTokenSource(endpoint, connection),
    getSecrets: () => Object.values(connection.credentials),
    errorSchema,
  });
}

/** The Taxonomy and Notification APIs take the application's own token, renewed after a 401. */
export function createApplicationClient(endpoint: TokenEndpoint): ApiClient {
  let accessToken = "";
  return new ApiClient({
    transport: endpoint.transport,
    providerName: endpoint.providerName,
    baseUrl: `${API_URL}/commerce`,
    async getAccessToken(rejectedToken) {
      if (accessToken === "" || accessToken === rejectedToken) {
        const grant = { grant_type: "client_credentials", scope: BASE_SCOPE };
        ({ accessToken } = await requestTokens(endpoint, grant));
      }
      return accessToken;
    },
    getSecrets: () => [accessToken],
    errorSchema,
  });
}
