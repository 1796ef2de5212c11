import type { PartFacets, PartFilters } from "@bielora/core/search/partSearch";
import { type Part, PARTS } from "@bielora/core/stock/part";
import { useMemo, useState } from "react";

import type { PagedQuery } from "./usePagedQuery";
import { type ReplicaData, useReplicaData } from "./useReplica";
import { useOfflineStore } from "../store/offlineState";

const PAGE_SIZE = 50;

interface PartSearchResult extends PagedQuery<Part>, ReplicaData<Part[]> {
  totalCount: number;
  /** Returns every match, not only the loaded pages. */
  getAll(): Part[];
}

/** Searches the device's copy of the stock. The result follows every local and remote change. */
export function usePartSearch(query: string, filters: PartFilters = {}): PartSearchResult {
  const partSearch = useOfflineStore((state) => state.partSearch);
  // Serialized, so that callers need not memoize `filters`.
  const key = JSON.stringify({ query, filters });
  const [paging, setPaging] = useState({ key, limit: PAGE_SIZE });
  const limit = paging.key === key ? paging.limit : PAGE_SIZE;

  const result = useMemo(() => {
    const request: { query: string; filters: PartFilters } = JSON.parse(key);
    return partSearch.search(request.query, request.filters);
  }, [partSearch, key]);
  const parts = useMemo(() => result.getItems(limit), [result, limit]);

  const hasMore = result.totalCount > limit;
  return {
    ...useReplicaData(PARTS, parts),
    totalCount: result.totalCount,
    hasMore,
    loadMore() {
      if (hasMore) setPaging({ key, limit: limit + PAGE_SIZE });
    },
    getAll: () => result.getItems(),
  };
}

/** The values to offer in the stock filters. A `make` limits the models to that make's. */
export function usePartFacets(make?: string | null): PartFacets {
  // The facets keep their identity until they change, so other changes cause no render.
  return useOfflineStore((state) => state.partSearch.getFacets(make));
}
