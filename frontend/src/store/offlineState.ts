import type { CompanyRecord } from "@bielora/core/common/collection";
import type { ReplicaStatus } from "@bielora/core/offline/localCollection";
import type { LocalDatabase } from "@bielora/core/offline/localDatabase";
import type { LocalView } from "@bielora/core/offline/localView";
import { Overlay } from "@bielora/core/offline/overlay";
import type { QueuedCommand } from "@bielora/core/offline/queuedCommand";
import { PartSearch } from "@bielora/core/search/partSearch";
import { isEqual, mapValues, memoize, once } from "es-toolkit";
import { create } from "zustand";

interface CollectionView {
  getRecord(id: string): CompanyRecord | null;
  getRecords(): CompanyRecord[];
}

/**
 * The database is mutable, so that a change costs the same at any size. The store exposes it through
 * objects whose identity changes with their data.
 */
interface OfflineState {
  database: LocalDatabase | null;
  /** By collection name. Both are empty until stored data has loaded. */
  views: Record<string, CollectionView>;
  statuses: Record<string, ReplicaStatus>;
  partSearch: Pick<PartSearch, "search" | "getFacets">;
  commands: readonly QueuedCommand[];
  overlay: Overlay;
}

export const useOfflineStore = create<OfflineState>(() => ({
  database: null,
  views: {},
  statuses: {},
  partSearch: new PartSearch(),
  commands: [],
  overlay: new Overlay([]),
}));

function createCollectionView(view: LocalView, name: string): CollectionView {
  return {
    getRecord: memoize((id: string) => view.getRecord({ name }, id)),
    getRecords: once(() => view.getRecords({ name })),
  };
}

function createSearchView({ partSearch }: LocalView): OfflineState["partSearch"] {
  return {
    search: (query, filters) => partSearch.search(query, filters),
    getFacets: memoize((make?: string | null) => partSearch.getFacets(make)),
  };
}

export function publishDatabaseState(database: LocalDatabase, changedNames: string[]): void {
  const { view } = database;
  const statuses = database.getStatuses();
  useOfflineStore.setState((previous) => ({
    views: mapValues(statuses, (_status, name) => {
      const unchangedView = changedNames.includes(name) ? undefined : previous.views[name];
      return unchangedView ?? createCollectionView(view, name);
    }),
    statuses: isEqual(statuses, previous.statuses) ? previous.statuses : statuses,
    partSearch: changedNames.length > 0 ? createSearchView(view) : previous.partSearch,
    commands: view.commands,
    overlay: view.overlay,
  }));
}
