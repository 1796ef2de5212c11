import type { CategoryMap } from "@bielora/core/channels/categoryMap";
import type { Credentials, ProviderSettings } from "@bielora/core/channels/provider";
import { type CompanyRecord, defineCollection } from "@bielora/core/common/collection";
import type { DocumentReference } from "firebase-admin/firestore";

import type { CompanyContext } from "../../../auth/context";
import { decryptSecret, encryptSecret } from "../../../auth/crypto";
import { runWithLock } from "../../../db/lock";
import { getCollection, readRequired } from "../../../db/references";

/** A company's account at a provider. No client can read it. */
export interface ConnectionRecord extends CompanyRecord {
  providerId: string;
  settings: ProviderSettings;
  encryptedCredentials: string | null;
  categories: CategoryMap;
  /** Time of the first successful connection test. */
  connectedAt: Date | null;
  orderCursor: string | null;
}

export const CONNECTIONS = defineCollection<ConnectionRecord>("connections");

export function getConnectionReference(
  context: CompanyContext,
  connectionId: string,
): DocumentReference<ConnectionRecord> {
  return getCollection(context, CONNECTIONS).doc(connectionId);
}

export function buildConnectionRecord(
  identity: Pick<ConnectionRecord, "id" | "companyId" | "providerId">,
): ConnectionRecord {
  return {
    ...identity,
    settings: {},
    encryptedCredentials: null,
    categories: {},
    connectedAt: null,
    orderCursor: null,
  };
}

export function decryptCredentials(context: CompanyContext, record: ConnectionRecord): Credentials {
  if (record.encryptedCredentials === null) return {};
  const { path } = getConnectionReference(context, record.id);
  return JSON.parse(decryptSecret(context.secretKey, path, record.encryptedCredentials));
}

/** Uses a lock instead of a transaction, which could run `update` more than once. */
export function updateStoredCredentials(
  context: CompanyContext,
  connectionId: string,
  update: (stored: Credentials) => Promise<Credentials>,
): Promise<Credentials> {
  const reference = getConnectionReference(context, connectionId);
  return runWithLock(context, reference.path, async () => {
    const credentials = await update(decryptCredentials(context, await readRequired(reference)));
    const plaintext = JSON.stringify(credentials);
    await reference.update({
      encryptedCredentials: encryptSecret(context.secretKey, reference.path, plaintext),
    });
    return credentials;
  });
}
