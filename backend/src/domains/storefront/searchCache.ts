import { getStockExclusionReason } from "@bielora/core/channels/offer";
import {
  CHANNEL_PART_FIELDS,
  type ChannelPart,
  PUBLIC_VEHICLE_FIELDS,
  type PublicVehicle,
} from "@bielora/core/channels/publicPart";
import { CURSOR_OVERLAP_MS } from "@bielora/core/offline/replicaSync";
import { PARTS } from "@bielora/core/stock/part";
import { type StorePart, StoreSearch } from "@bielora/core/storefront/storeSearch";
import { VEHICLES } from "@bielora/core/vehicles/vehicle";
import { pick } from "es-toolkit";
import type { Query, QueryDocumentSnapshot } from "firebase-admin/firestore";
import { LRUCache } from "lru-cache";

import { readSearchSnapshot, writeSearchSnapshot } from "./searchSnapshot";
import type { Store } from "./store";
import { getCollection } from "../../db/references";

/** How stale a list page can be. Part pages and orders always read Firestore. */
export const REFRESH_INTERVAL_MS = 2000;

/** A cold start reads the snapshot plus at most about this many changed records. */
const MAX_UNSAVED_CHANGE_COUNT = 1000;
const PAGE_SIZE = 5000;

/** Across all stores of one instance. A part takes about 1 KB with its index entries. */
const MAX_CACHED_PART_COUNT = 400_000;

interface CacheEntry {
  search: StoreSearch;
  /** Independent of the channel's conditions, so that changing them rereads no part. */
  partsById: Map<string, StorePart>;
  vehiclesById: Map<string, PublicVehicle>;
  cursorMs: number;
  unsavedIds: Set<string>;
  refreshedAtMs: number;
}

function setPart(entry: CacheEntry, part: StorePart): void {
  if (getStockExclusionReason(part)) entry.partsById.delete(part.id);
  else entry.partsById.set(part.id, part);
  entry.search.setPart(part);
}

function setVehicle(entry: CacheEntry, vehicleId: string, vehicle: PublicVehicle): void {
  entry.vehiclesById.set(vehicleId, vehicle);
  entry.search.setVehicle(vehicleId, vehicle);
}

async function loadEntry(store: Store): Promise<CacheEntry> {
  const snapshot = await readSearchSnapshot(store);
  const entry: CacheEntry = {
    search: new StoreSearch(store.channel, store.company.country),
    partsById: new Map(),
    vehiclesById: new Map(),
    cursorMs: snapshot?.cursorMs ?? 0,
    unsavedIds: new Set(),
    refreshedAtMs: 0,
  };
  for (const [vehicleId, vehicle] of snapshot?.vehicles ?? [])
    setVehicle(entry, vehicleId, vehicle);
  for (const part of snapshot?.parts ?? []) setPart(entry, part);
  return entry;
}

/** Visits the documents that changed after `cursorMs`, and returns the server time of the read. */
async function visitChanges(
  collection: Query,
  fields: readonly string[],
  cursorMs: number,
  visitDocument: (document: QueryDocumentSnapshot) => void,
): Promise<number> {
  const query = collection
    .where("updatedAt", ">", new Date(cursorMs))
    .orderBy("updatedAt")
    .select(...fields, "updatedAt")
    .limit(PAGE_SIZE);
  let page = await query.get();
  const readTimeMs = page.readTime.toMillis();
  page.docs.forEach(visitDocument);
  while (page.size === PAGE_SIZE) {
    page = await query.startAfter(page.docs.at(-1)).get();
    page.docs.forEach(visitDocument);
  }
  return readTimeMs;
}

function toStorePart(document: QueryDocumentSnapshot): StorePart {
  const part = pick(document.data() as ChannelPart, CHANNEL_PART_FIELDS);
  const createdAtMs = document.get("createdAt").toMillis();
  return { ...part, id: document.id, photos: part.photos.slice(0, 1), createdAtMs };
}

async function refreshEntry(store: Store, entry: CacheEntry): Promise<CacheEntry> {
  const { cursorMs, unsavedIds } = entry;
  const partFields = [...CHANNEL_PART_FIELDS, "createdAt"];
  const readTimesMs = await Promise.all([
    visitChanges(getCollection(store, VEHICLES), PUBLIC_VEHICLE_FIELDS, cursorMs, (document) => {
      setVehicle(entry, document.id, pick(document.data() as PublicVehicle, PUBLIC_VEHICLE_FIELDS));
      unsavedIds.add(document.id);
    }),
    visitChanges(getCollection(store, PARTS), partFields, cursorMs, (document) => {
      setPart(entry, toStorePart(document));
      unsavedIds.add(document.id);
    }),
  ]);
  entry.cursorMs = Math.min(...readTimesMs) - CURSOR_OVERLAP_MS;
  entry.refreshedAtMs = store.getNow().getTime();

  if (cursorMs === 0 || unsavedIds.size > MAX_UNSAVED_CHANGE_COUNT) {
    await writeSearchSnapshot(store, {
      cursorMs: entry.cursorMs,
      parts: [...entry.partsById.values()],
      vehicles: [...entry.vehiclesById],
    });
    unsavedIds.clear();
  }
  return entry;
}

const cache = new LRUCache<string, CacheEntry, Store>({
  max: 500,
  maxSize: MAX_CACHED_PART_COUNT,
  sizeCalculation: (entry) => Math.min(entry.partsById.size + 1, MAX_CACHED_PART_COUNT),
  // An entry that is evicted while it loads still answers the requests that wait for it.
  ignoreFetchAbort: true,
  fetchMethod: async (_key, staleEntry, { context: store }) =>
    refreshEntry(store, staleEntry ?? (await loadEntry(store))),
});

/** Returns the store's search index. Concurrent requests share one load or refresh. */
export async function getStoreSearch(store: Store): Promise<StoreSearch> {
  const key = `${store.companyId}/${store.channel.conditions.toSorted()}`;
  const ageMs = store.getNow().getTime() - (cache.peek(key)?.refreshedAtMs ?? 0);
  const forceRefresh = ageMs >= REFRESH_INTERVAL_MS;
  return (await cache.forceFetch(key, { context: store, forceRefresh })).search;
}
