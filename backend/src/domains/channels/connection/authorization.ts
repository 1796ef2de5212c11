import { hash, randomBytes } from "node:crypto";

import type { OAuthFlow } from "@bielora/core/channels/provider";
import { DomainError } from "@bielora/core/common/errors";
import { addMinutes } from "date-fns/addMinutes";
import type { DocumentReference } from "firebase-admin/firestore";

import { getConnectionReference, updateStoredCredentials } from "./connectionRecord";
import { getAllProviders, requireProvider } from "./providers";
import type { CompanyContext } from "../../../auth/context";
import { getRootCollection, readRequired } from "../../../db/references";
import type { Dependencies } from "../../../dependencies";

const ATTEMPT_LIFETIME_MINUTES = 30;
const RETURN_PATH = "channels/authorize";
const NATIVE_RETURN_URL = `bielora://${RETURN_PATH}`;

interface StoredAttempt {
  id: string;
  companyId: string;
  userId: string;
  connectionId: string;
  codeVerifier: string;
  returnUrl: string;
  expiresAt: Date;
}

function getAttemptReference(
  { firestore }: Dependencies,
  state: string,
): DocumentReference<StoredAttempt> {
  return getRootCollection<StoredAttempt>(firestore, "oauthAttempts").doc(hash("sha256", state));
}

function getRedirectUri({ functionsUrl }: Dependencies): string {
  return `${functionsUrl}/oauthCallback`;
}

function getWebReturnUrl({ appUrl }: Dependencies): string {
  return `${appUrl}/${RETURN_PATH}`;
}

async function requireOAuthFlow(context: CompanyContext, connectionId: string): Promise<OAuthFlow> {
  const { providerId } = await readRequired(getConnectionReference(context, connectionId));
  const { oauth } = requireProvider(getAllProviders(context), providerId);
  if (!oauth) throw new DomainError("invalid-input", { field: "connectionId" });
  return oauth;
}

export async function startAuthorization(
  context: CompanyContext,
  { connectionId, platform }: { connectionId: string; platform: "web" | "native" },
): Promise<{ authorizationUrl: string; returnUrl: string }> {
  const oauth = await requireOAuthFlow(context, connectionId);
  const state = randomBytes(32).toString("base64url");
  const codeVerifier = randomBytes(32).toString("base64url");
  const returnUrl = platform === "web" ? getWebReturnUrl(context) : NATIVE_RETURN_URL;
  const reference = getAttemptReference(context, state);
  await reference.create({
    id: reference.id,
    companyId: context.companyId,
    userId: context.actorId,
    connectionId,
    codeVerifier,
    returnUrl,
    expiresAt: addMinutes(context.getNow(), ATTEMPT_LIFETIME_MINUTES),
  });
  const redirectUri = getRedirectUri(context);
  return {
    authorizationUrl: oauth.getAuthorizationUrl({ redirectUri, codeVerifier, state }),
    returnUrl,
  };
}

/**
 * Returns the app URL to which the OAuth callback forwards `state` and `code`. The callback does
 * not exchange the code itself: it cannot tell whether the browser belongs to the user who started
 * the attempt, so a forwarded consent link would bind a stranger's account to that user's company.
 */
export async function getAuthorizationReturnUrl(
  dependencies: Dependencies,
  callback: { state: string; code: string },
): Promise<string> {
  const attempt = (await getAttemptReference(dependencies, callback.state).get()).data();
  return `${attempt?.returnUrl ?? getWebReturnUrl(dependencies)}?${new URLSearchParams(callback)}`;
}

/** Exchanges `code` and stores the tokens. Only the user who started the attempt may, and once. */
export async function completeAuthorization(
  context: CompanyContext,
  { state, code }: { state: string; code: string },
): Promise<{ connectionId: string }> {
  const reference = getAttemptReference(context, state);
  const { connectionId, codeVerifier } = await context.firestore.runTransaction(
    async (transaction) => {
      const attempt = (await transaction.get(reference)).data();
      if (
        attempt?.userId !== context.actorId ||
        attempt.companyId !== context.companyId ||
        attempt.expiresAt <= context.getNow()
      ) {
        throw new DomainError("connection-authorization-expired");
      }
      transaction.delete(reference);
      return attempt;
    },
  );

  const oauth = await requireOAuthFlow(context, connectionId);
  const redirectUri = getRedirectUri(context);
  const tokens = await oauth.exchangeCode({ redirectUri, codeVerifier, code });
  await updateStoredCredentials(context, connectionId, async (stored) => ({
    ...stored,
    ...tokens,
  }));
  return { connectionId };
}
