import { range } from "es-toolkit";
import { expect, test } from "vitest";

import type { FakeChannel } from "./channelScenarios";
import { connectProvider } from "./connectProvider";
import { AUTHORIZATION_CODE } from "../fakes/oauth";

interface FakeOAuthChannel extends FakeChannel {
  tokenRoute: string;
  expireAccessTokens(): void;
}

/** The verifier is the example in RFC 7636, appendix B. */
export const OAUTH_ATTEMPT = {
  redirectUri: "https://functions.example/oauthCallback",
  codeVerifier: "dBjftJeZ4CVP-mB92K27uhbUJU1p1r_wW1gFWFOEjXk",
};

export function describeOAuthScenarios(createFake: () => FakeOAuthChannel) {
  test("exchanges an authorization code for working tokens", async () => {
    const { fake, connector, connection } = await connectProvider(createFake());
    fake.revokeAccess();
    await connection.updateCredentials(() =>
      connector.oauth.exchangeCode({ ...OAUTH_ATTEMPT, code: AUTHORIZATION_CODE }),
    );
    await expect(connector.testConnection(connection)).resolves.toBeUndefined();
  });

  test("refreshes a token past its expiry time before using it", async () => {
    const { fake, server, connector, connection } = await connectProvider(createFake());
    connection.credentials.accessTokenExpiresAt = new Date().toISOString();
    await connector.testConnection(connection);
    expect(server.getRequests(fake.tokenRoute)).toEqual([server.requests[0]]);
  });

  test("refreshes a rejected token once for concurrent calls", async () => {
    const { fake, server, connector, connection } = await connectProvider(createFake());
    fake.expireAccessTokens();
    await Promise.all(range(5).map(() => connector.testConnection(connection)));
    expect(server.getRequests(fake.tokenRoute)).toHaveLength(1);
  });

  test("keeps a valid refresh token after a refresh", async () => {
    const { fake, connector, connection } = await connectProvider(createFake());
    fake.expireAccessTokens();
    await connector.testConnection(connection);
    fake.expireAccessTokens();
    await expect(connector.testConnection(connection)).resolves.toBeUndefined();
  });
}
