import type { Credentials, ProviderConnection } from "@bielora/core/channels/provider";
import { ProviderError } from "@bielora/core/channels/providerError";
import { z } from "zod";

import { type AccessTokenSource, ApiClient, encodeBasicCredentials } from "./client";
import type { HttpTransport } from "./transport";

/** The application that the deployment's operator registered with a provider. */
export interface OAuthApplication {
  clientId: string;
  clientSecret: string;
}

export interface TokenEndpoint extends OAuthApplication {
  transport: HttpTransport;
  providerName: string;
  url: string;
  /** Where the provider expects the client id and secret. */
  credentialsLocation: "header" | "body";
}

const EXPIRY_MARGIN_MS = 30_000;

const tokenResponseSchema = z.object({
  access_token: z.string(),
  refresh_token: z.string().optional(),
  expires_in: z.number(),
});

/** Sends an RFC 6749 token request. The result omits `refreshToken` if none was issued. */
export async function requestTokens(
  { transport, providerName, url, clientId, clientSecret, credentialsLocation }: TokenEndpoint,
  grant: Record<string, string>,
): Promise<Credentials & { accessToken: string }> {
  const usesHeader = credentialsLocation === "header";
  const form = usesHeader ? grant : { ...grant, client_id: clientId, client_secret: clientSecret };
  const authorization = `Basic ${encodeBasicCredentials(clientId, clientSecret)}`;
  const client = new ApiClient({
    transport,
    providerName,
    baseUrl: url,
    headers: usesHeader ? { authorization } : {},
    getSecrets: () => [],
    errorSchema: z.never(),
  });
  try {
    const tokens = await client.fetchJson({ method: "POST", path: "", form }, tokenResponseSchema);
    return {
      accessToken: tokens.access_token,
      accessTokenExpiresAt: new Date(Date.now() + tokens.expires_in * 1000).toISOString(),
      ...(tokens.refresh_token && { refreshToken: tokens.refresh_token }),
    };
  } catch (error) {
    // An expired or revoked grant has status 400, and only a new authorization resolves it.
    const isRejected = error instanceof ProviderError && error.code === "provider-rejected";
    throw isRejected
      ? new ProviderError("provider-unauthorized", { provider: providerName })
      : error;
  }
}

function findUsableToken(credentials: Credentials, rejectedToken?: string): string | undefined {
  const { accessToken, accessTokenExpiresAt = "" } = credentials;
  const isCurrent = Date.parse(accessTokenExpiresAt) - EXPIRY_MARGIN_MS > Date.now();
  return isCurrent && accessToken !== rejectedToken ? accessToken : undefined;
}

export function createAccessTokenSource(
  endpoint: TokenEndpoint,
  connection: ProviderConnection,
): AccessTokenSource {
  return async (rejectedToken) => {
    const currentToken = findUsableToken(connection.credentials, rejectedToken);
    if (currentToken) return currentToken;

    const { accessToken = "" } = await connection.updateCredentials(async (stored) => {
      // Another process may have refreshed the token while this one waited for the lock.
      if (findUsableToken(stored, rejectedToken)) return stored;
      if (!stored.refreshToken) {
        throw new ProviderError("provider-unauthorized", { provider: endpoint.providerName });
      }
      const grant = { grant_type: "refresh_token", refresh_token: stored.refreshToken };
      return { ...stored, ...(await requestTokens(endpoint, grant)) };
    });
    return accessToken;
  };
}
