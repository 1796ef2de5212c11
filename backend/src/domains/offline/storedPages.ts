import { promisify } from "node:util";
import { gunzip, gzip } from "node:zlib";

import { type CompanyRecord, defineCollection } from "@bielora/core/common/collection";
import type { ChangesPage, ChangesRequest } from "@bielora/core/offline/contract";
import { REPLICA_FORMAT_VERSION } from "@bielora/core/offline/replicaStorage";

import type { CompanyContext } from "../../auth/context";
import { getCollection } from "../../db/references";

export type PageContent = Pick<ChangesPage, "records" | "nextPageToken">;

/**
 * One page of a full download, which later downloads get for one read. It needs no invalidation: a
 * record that changes gets a later `updatedAt`, so a later page replaces its outdated version.
 */
interface StoredPage extends CompanyRecord {
  createdAt: Date;
  /** A gzipped `PageContent`. */
  bytes: Uint8Array;
}

export const STORED_PAGES = defineCollection<StoredPage>("storedPages");

/** Under Firestore's limit of 1 MiB per document. */
const MAX_PAGE_BYTE_COUNT = 1_000_000;

function getPageId({ collectionName, pageToken }: ChangesRequest): string {
  const start = pageToken ? [pageToken.seconds, pageToken.nanoseconds, pageToken.id] : [];
  return [`v${REPLICA_FORMAT_VERSION}`, collectionName, ...start].join("-");
}

export async function readStoredPage(
  context: CompanyContext,
  request: ChangesRequest,
): Promise<(PageContent & { readTimeMs: number }) | null> {
  const snapshot = await getCollection(context, STORED_PAGES).doc(getPageId(request)).get();
  const page = snapshot.data();
  if (!page) return null;
  const content: PageContent = JSON.parse((await promisify(gunzip)(page.bytes)).toString());
  return { ...content, readTimeMs: snapshot.readTime.toMillis() };
}

/** Returns false, and writes nothing, if `content` does not fit in one document. */
export async function writeStoredPage(
  context: CompanyContext,
  request: ChangesRequest,
  content: PageContent,
): Promise<boolean> {
  const bytes = await promisify(gzip)(JSON.stringify(content));
  if (bytes.length > MAX_PAGE_BYTE_COUNT) return false;
  const id = getPageId(request);
  await getCollection(context, STORED_PAGES)
    .doc(id)
    .set({ id, companyId: context.companyId, createdAt: context.getNow(), bytes });
  return true;
}
