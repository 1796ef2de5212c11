import { type Part, PARTS } from "@bielora/core/stock/part";
import { type Vehicle, VEHICLES } from "@bielora/core/vehicles/vehicle";
import { clamp, TimeoutError } from "es-toolkit";
import { LRUCache } from "lru-cache";

import type { CompanyContext } from "../../auth/context";
import { visitChanges } from "../offline/readChanges";

/** Across all entries of one cache. A part takes about 1 KB, with its search index entries. */
const MAX_CACHED_PART_COUNT = 400_000;
const MAX_ENTRY_COUNT = 500;

/** Builds a `View`, an in-memory structure over one company's parts and vehicles. */
interface ViewBuilder<Context, View> {
  /** Contexts with an equal key share a view. */
  getKey(context: Context): string;
  createView(context: Context): View;
  setPart(view: View, part: Part): void;
  setVehicle(view: View, vehicle: Vehicle): void;
  countParts(view: View): number;
  /** A longer load rejects with `TimeoutError`. The pages that it stored speed up the next one. */
  timeoutMs?: number;
}

interface CacheEntry<View> {
  view: View;
  cursorMs: number;
  refreshedAtMs: number;
}

/**
 * Returns a function that reads a view from this instance's memory, after applying the changes in
 * Firestore if the view is `maxAgeMs` old. Concurrent requests share one load or refresh.
 */
export function createStockCache<Context extends CompanyContext, View>(
  builder: ViewBuilder<Context, View>,
): (context: Context, maxAgeMs: number) => Promise<View> {
  async function applyChanges(
    context: Context,
    view: View,
    sinceMs: number,
  ): Promise<CacheEntry<View>> {
    const deadlineMs = context.getNow().getTime() + (builder.timeoutMs ?? Infinity);
    // Vehicles come first, so that a part is indexed with its donor in one pass.
    const cursorMs = await visitChanges(context, VEHICLES, sinceMs, (vehicle) =>
      builder.setVehicle(view, vehicle),
    );
    await visitChanges(context, PARTS, sinceMs, (part) => {
      if (context.getNow().getTime() > deadlineMs) throw new TimeoutError();
      builder.setPart(view, part);
    });
    return { view, cursorMs, refreshedAtMs: context.getNow().getTime() };
  }

  const cache = new LRUCache<string, CacheEntry<View>, { context: Context }>({
    max: MAX_ENTRY_COUNT,
    maxSize: MAX_CACHED_PART_COUNT,
    sizeCalculation: ({ view }) => clamp(builder.countParts(view), 1, MAX_CACHED_PART_COUNT),
    // An entry that is evicted while it loads still answers the requests that wait for it.
    ignoreFetchAbort: true,
    fetchMethod: (_key, entry, { context: { context } }) =>
      applyChanges(context, entry?.view ?? builder.createView(context), entry?.cursorMs ?? 0),
  });

  return async function readView(context, maxAgeMs) {
    const key = builder.getKey(context);
    // This can join a refresh that began before the request, so the age is checked after it.
    const entry = await cache.forceFetch(key, { context: { context } });
    if (context.getNow().getTime() - entry.refreshedAtMs < maxAgeMs) return entry.view;
    return (await cache.forceFetch(key, { context: { context }, forceRefresh: true })).view;
  };
}
