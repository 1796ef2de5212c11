import type { StockPage, StockQuery } from "@bielora/core/channels/stockApi";
import { subSeconds } from "date-fns/subSeconds";

import type { ApiContext } from "./authenticateApiKey";
import { queryPartPage } from "./queryPartPage";
import { readCachedPartPage } from "./readCachedPartPage";
import { isVisibleToKey, toStockItem } from "./stockItems";

/** Covers the age of a cached page, and writes that commit after their timestamp. */
const CHANGE_OVERLAP_SECONDS = 30;

/** Below this `limit`, a query is cheaper than loading the whole stock into the cache. */
const MIN_CACHED_PAGE_LIMIT = 500;

export async function listStock(context: ApiContext, request: StockQuery): Promise<StockPage> {
  const nextChangedSince = subSeconds(context.getNow(), CHANGE_OVERLAP_SECONDS).toISOString();
  const isBulkRead =
    request.limit >= MIN_CACHED_PAGE_LIMIT && !request.changedSince && !request.reference;
  const { parts, vehiclesById, nextCursor } = isBulkRead
    ? await readCachedPartPage(context, request)
    : await queryPartPage(context, request);

  const items = parts.map((part): StockPage["items"][number] =>
    isVisibleToKey(context, part)
      ? toStockItem(context, part, vehiclesById)
      : { sku: part.sku, removed: true, available: 0, updatedAt: part.updatedAt.toISOString() },
  );
  return { items, nextCursor, nextChangedSince };
}
