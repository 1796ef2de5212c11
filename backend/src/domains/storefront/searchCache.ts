import { CHANNEL_PART_FIELDS, PUBLIC_VEHICLE_FIELDS } from "@bielora/core/channels/publicPart";
import type { Part } from "@bielora/core/stock/part";
import { type StorePart, StoreSearch } from "@bielora/core/storefront/storeSearch";
import { pick } from "es-toolkit";

import type { Store } from "./store";
import { createStockCache } from "../stock/stockCache";

/** How stale a list page can be. Part pages and orders always read Firestore. */
export const REFRESH_INTERVAL_MS = 2000;

function toStorePart(part: Part): StorePart {
  return {
    ...pick(part, CHANNEL_PART_FIELDS),
    id: part.id,
    photos: part.photos.slice(0, 1),
    createdAtMs: part.createdAt.getTime(),
  };
}

const readSearch = createStockCache<Store, StoreSearch>({
  getKey: (store) => `${store.companyId}/${store.channel.conditions.toSorted()}`,
  createView: (store) => new StoreSearch(store.channel, store.company.country),
  setPart: (search, part) => search.setPart(toStorePart(part)),
  setVehicle: (search, vehicle) =>
    search.setVehicle(vehicle.id, pick(vehicle, PUBLIC_VEHICLE_FIELDS)),
  countParts: (search) => search.search("").totalCount,
});

export function getStoreSearch(store: Store): Promise<StoreSearch> {
  return readSearch(store, REFRESH_INTERVAL_MS);
}
