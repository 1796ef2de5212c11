import { defineCollection } from "@bielora/core/common/collection";
import { DomainError } from "@bielora/core/common/errors";
import type { ChangesPage, ChangesRequest } from "@bielora/core/offline/contract";
import {
  getReplicatedCollectionNames,
  type ReplicatedRecord,
} from "@bielora/core/offline/replicatedCollections";
import { encodeRecords } from "@bielora/core/offline/serialization";
import { FieldPath, Timestamp } from "firebase-admin/firestore";

import type { MemberContext } from "../../auth/context";
import { getCollection } from "../../db/references";

export const CHANGES_PAGE_SIZE = 2500;

/** Returns one page of a replicated collection's records that were updated after `sinceMs`. */
export async function listChanges(
  context: MemberContext,
  { collectionName, sinceMs, pageToken }: ChangesRequest,
): Promise<ChangesPage> {
  if (!getReplicatedCollectionNames(context.role).includes(collectionName)) {
    throw new DomainError("permission-denied");
  }
  const changes = getCollection(context, defineCollection<ReplicatedRecord>(collectionName))
    .where("updatedAt", ">", Timestamp.fromMillis(sinceMs))
    .orderBy("updatedAt")
    .orderBy(FieldPath.documentId());
  const remaining = pageToken
    ? changes.startAfter(new Timestamp(pageToken.seconds, pageToken.nanoseconds), pageToken.id)
    : changes;
  const [page, count] = await Promise.all([
    remaining.limit(CHANGES_PAGE_SIZE + 1).get(),
    pageToken ? null : changes.count().get(),
  ]);

  const documents = page.docs.slice(0, CHANGES_PAGE_SIZE);
  const lastDocument = page.size > CHANGES_PAGE_SIZE ? documents.at(-1) : undefined;
  const lastUpdatedAt: Timestamp = lastDocument?.get("updatedAt");
  return {
    records: encodeRecords(documents.map((document) => document.data())),
    readTimeMs: page.readTime.toMillis(),
    totalCount: count?.data().count ?? null,
    nextPageToken: lastDocument
      ? {
          seconds: lastUpdatedAt.seconds,
          nanoseconds: lastUpdatedAt.nanoseconds,
          id: lastDocument.id,
        }
      : null,
  };
}
