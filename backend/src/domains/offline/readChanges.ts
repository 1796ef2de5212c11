import { type CollectionDefinition, defineCollection } from "@bielora/core/common/collection";
import type { ChangesPage, ChangesRequest } from "@bielora/core/offline/contract";
import { CURSOR_OVERLAP_MS } from "@bielora/core/offline/replicaSync";
import type { ReplicatedRecord } from "@bielora/core/offline/replicatedCollections";
import { decodeRecords, encodeRecords } from "@bielora/core/offline/serialization";
import { PARTS } from "@bielora/core/stock/part";
import { VEHICLES } from "@bielora/core/vehicles/vehicle";
import {
  FieldPath,
  type Query,
  type QueryDocumentSnapshot,
  Timestamp,
} from "firebase-admin/firestore";

import { type PageContent, readStoredPage, writeStoredPage } from "./storedPages";
import type { CompanyContext } from "../../auth/context";
import { getCollection } from "../../db/references";

export const CHANGES_PAGE_SIZE = 2500;

/** Fewer records than this are read from their own documents each time. */
export const MIN_STORED_PAGE_SIZE = 250;

/** Customers are excluded, so that erasing one leaves no copy. */
export const STORED_COLLECTIONS: CollectionDefinition<ReplicatedRecord>[] = [VEHICLES, PARTS];

type RecordDocument = QueryDocumentSnapshot<ReplicatedRecord>;

export function buildChangesQuery(
  context: CompanyContext,
  { collectionName, sinceMs, pageToken }: ChangesRequest,
): Query<ReplicatedRecord> {
  const changes = getCollection(context, defineCollection<ReplicatedRecord>(collectionName))
    .where("updatedAt", ">", Timestamp.fromMillis(sinceMs))
    .orderBy("updatedAt")
    .orderBy(FieldPath.documentId());
  return pageToken
    ? changes.startAfter(new Timestamp(pageToken.seconds, pageToken.nanoseconds), pageToken.id)
    : changes;
}

function toPageContent(documents: RecordDocument[]): PageContent {
  const records = encodeRecords(documents.map((document) => document.data()));
  const lastDocument = documents.at(-1);
  if (!lastDocument) return { records, nextPageToken: null };
  const { seconds, nanoseconds }: Timestamp = lastDocument.get("updatedAt");
  return { records, nextPageToken: { seconds, nanoseconds, id: lastDocument.id } };
}

/** Stores `documents` as one page, halving them until they fit. Returns null if they are too few. */
async function storeDocuments(
  context: CompanyContext,
  request: ChangesRequest,
  documents: RecordDocument[],
): Promise<PageContent | null> {
  if (documents.length < MIN_STORED_PAGE_SIZE) return null;
  const content = toPageContent(documents);
  if (await writeStoredPage(context, request, content)) return content;
  return storeDocuments(context, request, documents.slice(0, Math.ceil(documents.length / 2)));
}

/** Reads one page of changes. A full download, from `sinceMs` 0, reads and writes stored pages. */
export async function readChangesPage(
  context: CompanyContext,
  request: ChangesRequest,
): Promise<Omit<ChangesPage, "totalCount">> {
  const usesStoredPages =
    request.sinceMs === 0 && STORED_COLLECTIONS.some(({ name }) => name === request.collectionName);
  const storedPage = usesStoredPages && (await readStoredPage(context, request));
  if (storedPage) return storedPage;

  // The extra document detects the end.
  const { docs, readTime } = await buildChangesQuery(context, request)
    .limit(CHANGES_PAGE_SIZE + 1)
    .get();
  const documents = docs.slice(0, CHANGES_PAGE_SIZE);
  const readTimeMs = readTime.toMillis();
  // A write that has yet to commit can still appear among the more recent documents.
  const settledDocuments = documents.filter(
    (document) => document.get("updatedAt").toMillis() < readTimeMs - CURSOR_OVERLAP_MS,
  );
  const newPage = usesStoredPages && (await storeDocuments(context, request, settledDocuments));
  const { records, nextPageToken } = newPage || toPageContent(documents);
  const isLastPage = records.rows.length === docs.length;
  return { records, nextPageToken: isLastPage ? null : nextPageToken, readTimeMs };
}

/**
 * Visits the records that were updated after `sinceMs`, and returns the next call's `sinceMs`. An
 * outdated version of a record can be visited before its current one.
 */
export async function visitChanges<T extends ReplicatedRecord>(
  context: CompanyContext,
  collection: CollectionDefinition<T>,
  sinceMs: number,
  visitRecord: (record: T) => void,
): Promise<number> {
  const request = { collectionName: collection.name, sinceMs };
  let page = await readChangesPage(context, { ...request, pageToken: null });
  const nextSinceMs = page.readTimeMs - CURSOR_OVERLAP_MS;
  while (true) {
    for (const record of decodeRecords<T>(page.records)) visitRecord(record);
    if (!page.nextPageToken) return nextSinceMs;
    page = await readChangesPage(context, { ...request, pageToken: page.nextPageToken });
  }
}
