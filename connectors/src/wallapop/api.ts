import { createHash } from "node:crypto";

import type { OAuthFlow, ProviderConnection } from "@bielora/core/channels/provider";
import { getCompanyLanguage } from "@bielora/core/company/company";

import { WALLAPOP_DESCRIPTOR } from "./descriptor";
import { messageSchema } from "../common/schemas";
import { ApiClient, encodeParameters } from "../http/client";
import {
  createAccessTokenSource,
  type OAuthApplication,
  requestTokens,
  type TokenEndpoint,
} from "../http/oauth";
import type { HttpTransport } from "../http/transport";

const OPENID_URL = "https://iam.wallapop.com/realms/wallapop-connect/protocol/openid-connect";

export function createTokenEndpoint(
  transport: HttpTransport,
  application: OAuthApplication,
): TokenEndpoint {
  return {
    ...application,
    transport,
    providerName: WALLAPOP_DESCRIPTOR.name,
    url: `${OPENID_URL}/token`,
    credentialsLocation: "body",
  };
}

export function createOAuthFlow(endpoint: TokenEndpoint): OAuthFlow {
  return {
    getAuthorizationUrl({ state, redirectUri, codeVerifier }) {
      const query = encodeParameters({
        client_id: endpoint.clientId,
        response_type: "code",
        redirect_uri: redirectUri,
        code_challenge: createHash("sha256").update(codeVerifier).digest("base64url"),
        code_challenge_method: "S256",
        state,
      });
      return `${OPENID_URL}/auth?${query}`;
    },
    exchangeCode: ({ code, redirectUri, codeVerifier }) =>
      requestTokens(endpoint, {
        grant_type: "authorization_code",
        code,
        redirect_uri: redirectUri,
        code_verifier: codeVerifier,
      }),
  };
}

export function createSellerClient(
  endpoint: TokenEndpoint,
  connection: ProviderConnection,
): ApiClient {
  return new ApiClient({
    transport: endpoint.transport,
    providerName: endpoint.providerName,
    baseUrl: "https://connect.wallapop.com",
    headers: { "accept-language": getCompanyLanguage(connection.company) },
    getAccessToken: createAccessTokenSource(endpoint, connection),
    getSecrets: () => Object.values(connection.credentials),
    errorSchema: messageSchema,
  });
}
