import { CHANNEL_PART_FIELDS } from "@bielora/core/channels/publicPart";
import type { StockQuery } from "@bielora/core/channels/stockApi";
import { PARTS } from "@bielora/core/stock/part";
import { normalizeReference } from "@bielora/core/stock/references";
import { FieldPath, type Query } from "firebase-admin/firestore";

import type { ApiContext } from "./authenticateApiKey";
import { decodeCursor, encodeCursor } from "./stockCursor";
import { type ApiPart, isVisibleToKey, type PartPage, readDonorVehicles } from "./stockItems";
import { getCollection } from "../../../db/references";

/** A page ends early, with a cursor, once it has skipped this many parts that are not on offer. */
const MAX_SKIPPED_COUNT = 5000;

/** Reading this much more than `limit` usually saves a second query. */
const EXPECTED_SKIP_RATIO = 0.1;

const EPOCH = new Date(0);

function buildFullQuery(context: ApiContext, { cursor, reference }: StockQuery): Query {
  let query: Query = getCollection(context, PARTS).orderBy(FieldPath.documentId());
  if (reference) {
    query = query.where("referenceKeys", "array-contains", normalizeReference(reference));
  } else if (!context.apiKey.allowsChanges) {
    query = query.where("isUnlisted", "==", false);
  }
  return cursor ? query.startAfter(decodeCursor(cursor).partId) : query;
}

function buildChangeQuery(context: ApiContext, changedSince: Date, cursor?: string): Query {
  // A change of the terms can alter the price or visibility of every part.
  const includesAllParts = changedSince <= (context.terms.updatedAt ?? EPOCH);
  const query = getCollection(context, PARTS)
    .where("updatedAt", ">=", includesAllParts ? EPOCH : changedSince)
    .orderBy("updatedAt")
    .orderBy(FieldPath.documentId());
  if (!cursor) return query;
  const { updatedAt, partId } = decodeCursor(cursor);
  return query.startAfter(updatedAt, partId);
}

/** Reads `query` until `limit` parts pass `isIncluded`. */
async function scanParts(
  query: Query,
  limit: number,
  isIncluded: (part: ApiPart) => boolean,
): Promise<Omit<PartPage, "vehiclesById">> {
  const parts: ApiPart[] = [];
  // The field mask and the absent converter keep decoding cheap on pages of 1,000 parts.
  let remainingQuery = query.withConverter(null).select(...CHANNEL_PART_FIELDS, "updatedAt");
  let skippedCount = 0;
  while (true) {
    const expectedSkipCount = Math.max(skippedCount, Math.ceil(limit * EXPECTED_SKIP_RATIO));
    const batchSize = limit - parts.length + expectedSkipCount;
    // The extra document detects the end.
    const { docs } = await remainingQuery.limit(batchSize + 1).get();
    for (const [index, snapshot] of docs.slice(0, batchSize).entries()) {
      const fields = snapshot.data();
      const part = { ...fields, updatedAt: fields.updatedAt.toDate() } as ApiPart;
      if (isIncluded(part)) parts.push(part);
      else skippedCount += 1;
      if (parts.length === limit || skippedCount === MAX_SKIPPED_COUNT) {
        const cursor = encodeCursor({ partId: snapshot.id, updatedAt: fields.updatedAt });
        return { parts, nextCursor: index + 1 < docs.length ? cursor : null };
      }
    }
    if (docs.length <= batchSize) return { parts, nextCursor: null };
    remainingQuery = remainingQuery.startAt(docs.at(-1));
  }
}

export async function queryPartPage(context: ApiContext, request: StockQuery): Promise<PartPage> {
  const { changedSince, cursor, limit } = request;
  const isVisible = (part: ApiPart): boolean => isVisibleToKey(context, part);
  const page = changedSince
    ? await scanParts(buildChangeQuery(context, new Date(changedSince), cursor), limit, () => true)
    : await scanParts(buildFullQuery(context, request), limit, isVisible);
  return { ...page, vehiclesById: await readDonorVehicles(context, page.parts) };
}
