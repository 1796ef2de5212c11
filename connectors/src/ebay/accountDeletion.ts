import { createHash, verify } from "node:crypto";

import type { InboundRequest, ProviderEndpointResult } from "@bielora/core/channels/connector";
import { compact, uniq } from "es-toolkit";
import { z } from "zod";

import { createCache } from "../common/cache";
import { parseJson, textSchema } from "../common/schemas";
import type { ApiClient } from "../http/client";

/** A real notice has about 500 characters. */
const MAX_NOTICE_LENGTH = 4_000;

const signatureHeaderSchema = z.object({
  kid: z.string().regex(/^[\w-]{1,100}$/),
  signature: z.base64(),
});

const notificationSchema = z.object({
  metadata: z.object({ topic: z.literal("MARKETPLACE_ACCOUNT_DELETION") }),
  notification: z.object({ data: z.object({ username: textSchema, userId: textSchema }) }),
});

/** Serves eBay's marketplace account deletion endpoint: the setup challenge and signed notices. */
export function createAccountDeletionHandler(
  applicationClient: ApiClient,
  verificationToken: string,
): (request: InboundRequest) => Promise<ProviderEndpointResult> {
  const publicKeyCache = createCache<string>();

  /** Returns the base64 SPKI key, or "" for an unknown `keyId`. */
  async function fetchPublicKey(keyId: string): Promise<string> {
    const body = await applicationClient.findJson(
      { path: `/notification/v1/public_key/${keyId}` },
      z.object({ key: z.string() }),
    );
    // eBay sends PEM without line breaks, which OpenSSL cannot parse.
    return body?.key.replace(/-----[A-Z ]+-----/g, "") ?? "";
  }

  async function hasValidSignature({ headers, rawBody }: InboundRequest): Promise<boolean> {
    const headerJson = Buffer.from(headers["x-ebay-signature"] ?? "", "base64").toString();
    const header = signatureHeaderSchema.safeParse(parseJson(headerJson)).data;
    if (!header) return false;
    const publicKey = await publicKeyCache(header.kid, () => fetchPublicKey(header.kid));
    if (publicKey === "") return false;
    // The signature covers the compact JSON form of the body.
    return verify(
      "sha1",
      Buffer.from(JSON.stringify(parseJson(rawBody))),
      { key: Buffer.from(publicKey, "base64"), format: "der", type: "spki" },
      Buffer.from(header.signature, "base64"),
    );
  }

  function answerChallenge({ query, url }: InboundRequest): ProviderEndpointResult {
    if (!query.challenge_code) return { status: 400 };
    const challengeResponse = createHash("sha256")
      .update(query.challenge_code + verificationToken + url)
      .digest("hex");
    return { status: 200, body: { challengeResponse } };
  }

  return async (request) => {
    if (request.method === "GET") return answerChallenge(request);
    if (request.rawBody.length > MAX_NOTICE_LENGTH) return { status: 413 };
    const notice = notificationSchema.safeParse(parseJson(request.rawBody)).data;
    if (!notice) return { status: 400 };
    if (!(await hasValidSignature(request))) return { status: 412 };
    // An order's `buyer.username` holds either of these, depending on the buyer's region.
    const { username, userId } = notice.notification.data;
    return { status: 204, deletedBuyerIds: uniq(compact([username, userId])) };
  };
}
