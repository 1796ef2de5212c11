import type { StockPage, StockQuery } from "@bielora/core/channels/stockApi";
import { subSeconds } from "date-fns/subSeconds";
import { TimeoutError } from "es-toolkit";

import type { ApiContext } from "./authenticateApiKey";
import { queryPartPage } from "./queryPartPage";
import { readCachedPartPage } from "./readCachedPartPage";
import { isVisibleToKey, type PartPage, toStockItem } from "./stockItems";

/** Covers the age of a cached page, and writes that commit after their timestamp. */
const CHANGE_OVERLAP_SECONDS = 30;

/** Below this `limit`, a query is cheaper than loading the whole stock into the cache. */
const MIN_CACHED_PAGE_LIMIT = 500;

async function readPartPage(context: ApiContext, request: StockQuery): Promise<PartPage> {
  const { limit, changedSince, reference } = request;
  if (limit < MIN_CACHED_PAGE_LIMIT || changedSince || reference) {
    return queryPartPage(context, request);
  }
  try {
    return await readCachedPartPage(context, request);
  } catch (error) {
    // A large stock with no stored pages takes several requests to load.
    if (error instanceof TimeoutError) return queryPartPage(context, request);
    throw error;
  }
}

export async function listStock(context: ApiContext, request: StockQuery): Promise<StockPage> {
  const nextChangedSince = subSeconds(context.getNow(), CHANGE_OVERLAP_SECONDS).toISOString();
  const { parts, vehiclesById, nextCursor } = await readPartPage(context, request);
  const items = parts.map((part): StockPage["items"][number] =>
    isVisibleToKey(context, part)
      ? toStockItem(context, part, vehiclesById)
      : { sku: part.sku, removed: true, available: 0, updatedAt: part.updatedAt.toISOString() },
  );
  return { items, nextCursor, nextChangedSince };
}
