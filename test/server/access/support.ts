import { randomUUID } from "node:crypto";

import type { Dependencies } from "@bielora/backend/dependencies";

import { createOperationCaller } from "../../../dev/seed/accounts";
import { readLatestCode } from "../../support/inbox";
import { ENDPOINTS } from "../../support/stack";

/** A signed-out caller with its own address, so that tests do not share a rate limit. */
export function createAnonymousCaller(dependencies: Dependencies) {
  return createOperationCaller(dependencies, null, randomUUID());
}

export async function signInByCode(call: ReturnType<typeof createOperationCaller>, email: string) {
  await call("access", "requestSignInCode", { email });
  return call("access", "verifySignInCode", { email, code: await readLatestCode(email) });
}

/** Calls a method of the Auth emulator's REST API, as the client SDK does. */
async function callAuthApi(method: string, body: object) {
  const response = await fetch(
    `${ENDPOINTS.authUrl}/identitytoolkit.googleapis.com/v1/accounts:${method}?key=local`,
    {
      method: "POST",
      headers: { "Content-Type": "application/json" },
      body: JSON.stringify({ ...body, returnSecureToken: true }),
    },
  );
  return { isOk: response.ok, body: await response.json() };
}

export async function isPasswordAccepted({ email, password }: { email: string; password: string }) {
  return (await callAuthApi("signInWithPassword", { email, password })).isOk;
}

/** Exchanges a custom token and returns the claims of the resulting ID token. */
export async function getSignedInClaims(customToken: string) {
  const { body } = await callAuthApi("signInWithCustomToken", { token: customToken });
  return JSON.parse(Buffer.from(body.idToken.split(".")[1], "base64url").toString());
}
