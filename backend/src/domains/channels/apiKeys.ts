import { hash, randomBytes } from "node:crypto";

import { API_KEYS, type ApiKeyFields } from "@bielora/core/channels/apiKey";
import type { DocumentReference, Firestore } from "firebase-admin/firestore";

import type { CompanyContext } from "../../auth/context";
import { getCollection, getRootCollection, readRequired } from "../../db/references";

/** Its id is the key's SHA-256 hash. No client can read it. */
interface ApiKeyHash {
  id: string;
  companyId: string;
  keyId: string;
}

/** A key has 256 random bits, so a fast unsalted hash is sufficient. */
export function getKeyHashReference(
  firestore: Firestore,
  key: string,
): DocumentReference<ApiKeyHash> {
  return getRootCollection<ApiKeyHash>(firestore, "apiKeyHashes").doc(hash("sha256", key));
}

/** The result is the only place where `key` ever appears. */
export async function createApiKey(
  context: CompanyContext,
  fields: ApiKeyFields,
): Promise<{ keyId: string; key: string }> {
  const { firestore, companyId } = context;
  const key = `blr_${randomBytes(32).toString("hex")}`;
  const keyReference = getCollection(context, API_KEYS).doc();
  const hashReference = getKeyHashReference(firestore, key);
  await firestore
    .batch()
    .create(hashReference, { id: hashReference.id, companyId, keyId: keyReference.id })
    .create(keyReference, {
      ...fields,
      id: keyReference.id,
      companyId,
      allowsChanges: fields.scope === "stock" && fields.allowsChanges,
      suffix: key.slice(-4),
      createdBy: context.actorId,
      createdAt: context.getNow(),
      lastUsedAt: null,
      revokedAt: null,
    })
    .commit();
  return { keyId: keyReference.id, key };
}

export function revokeApiKey(context: CompanyContext, { keyId }: { keyId: string }): Promise<void> {
  const keyReference = getCollection(context, API_KEYS).doc(keyId);
  return context.firestore.runTransaction(async (transaction) => {
    if ((await readRequired(keyReference, transaction)).revokedAt) return;
    transaction.update(keyReference, { revokedAt: context.getNow() });
  });
}
