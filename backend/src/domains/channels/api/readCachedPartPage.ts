import type { StockQuery } from "@bielora/core/channels/stockApi";
import type { Part } from "@bielora/core/stock/part";
import type { Vehicle } from "@bielora/core/vehicles/vehicle";
import { Timestamp } from "firebase-admin/firestore";

import type { ApiContext } from "./authenticateApiKey";
import { decodeCursor, encodeCursor } from "./stockCursor";
import { isVisibleToKey, type PartPage } from "./stockItems";
import { createStockCache } from "../../stock/stockCache";

/** The first page of a pass is always current. */
const MAX_LATER_PAGE_AGE_MS = 10_000;

/** Under the 30 s after which many HTTP clients give up. */
export const LOAD_TIMEOUT_MS = 20_000;

interface Stock {
  partsById: Map<string, Part>;
  vehiclesById: Map<string, Vehicle>;
  /** In Firestore's order. Null after a part is added, until the next read. */
  sortedPartIds: string[] | null;
}

const readStock = createStockCache<ApiContext, Stock>({
  getKey: (context) => context.companyId,
  createView: () => ({ partsById: new Map(), vehiclesById: new Map(), sortedPartIds: null }),
  setPart(stock, part) {
    if (!stock.partsById.has(part.id)) stock.sortedPartIds = null;
    stock.partsById.set(part.id, part);
  },
  setVehicle: (stock, vehicle) => stock.vehiclesById.set(vehicle.id, vehicle),
  countParts: (stock) => stock.partsById.size,
  timeoutMs: LOAD_TIMEOUT_MS,
});

/** Returns the same page as `queryPartPage` does for a request without filters. */
export async function readCachedPartPage(
  context: ApiContext,
  { cursor, limit }: StockQuery,
): Promise<PartPage> {
  const previousId = cursor ? decodeCursor(cursor).partId : "";
  const stock = await readStock(context, cursor ? MAX_LATER_PAGE_AGE_MS : 0);
  const { partsById, vehiclesById } = stock;
  stock.sortedPartIds ??= [...partsById.keys()].sort();

  const remainingIds = stock.sortedPartIds.filter((partId) => partId > previousId);
  const parts: Part[] = [];
  for (const partId of remainingIds) {
    const part = partsById.get(partId)!;
    if (isVisibleToKey(context, part)) parts.push(part);
    if (parts.length === limit && partId !== remainingIds.at(-1)) {
      const nextCursor = encodeCursor({ partId, updatedAt: Timestamp.fromDate(part.updatedAt) });
      return { parts, vehiclesById, nextCursor };
    }
  }
  return { parts, vehiclesById, nextCursor: null };
}
