import { randomUUID } from "node:crypto";

import type { RequestHandler } from "express";

export const OAUTH_APPLICATION = { clientId: "client-id", clientSecret: "client-secret" };
export const AUTHORIZATION_CODE = "authorization-code";

/** An authorization server whose refresh tokens are single-use if `rotatesRefreshToken` is set. */
export function createFakeOAuth({ rotatesRefreshToken }: { rotatesRefreshToken: boolean }) {
  const accessTokens = new Set(["initial-access-token"]);
  let refreshToken: string | null = "initial-refresh-token";

  const issueTokens: RequestHandler = ({ body }, response) => {
    const isCodeGrant =
      body.grant_type === "authorization_code" && body.code === AUTHORIZATION_CODE;
    const isRefreshGrant =
      body.grant_type === "refresh_token" && body.refresh_token === refreshToken;
    if (!isCodeGrant && !isRefreshGrant && body.grant_type !== "client_credentials") {
      return response.status(400).json({ error: "invalid_grant" });
    }
    const accessToken = randomUUID();
    accessTokens.add(accessToken);
    const newRefreshToken = isCodeGrant || rotatesRefreshToken ? randomUUID() : undefined;
    refreshToken = newRefreshToken ?? refreshToken;
    response.json({ access_token: accessToken, expires_in: 7200, refresh_token: newRefreshToken });
  };

  const requireAccessToken: RequestHandler = (request, response, next) =>
    accessTokens.has(request.headers.authorization?.replace("Bearer ", ""))
      ? next()
      : response.sendStatus(401);

  return {
    issueTokens,
    requireAccessToken,
    credentials: {
      accessToken: "initial-access-token",
      accessTokenExpiresAt: "2100-01-01T00:00:00.000Z",
      refreshToken,
    },
    expireAccessTokens: () => accessTokens.clear(),
    revokeAccess() {
      accessTokens.clear();
      refreshToken = null;
    },
  };
}
