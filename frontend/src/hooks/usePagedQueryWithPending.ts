import type { CompanyRecord } from "@bielora/core/common/collection";
import type { QuerySpec } from "@bielora/core/common/query";
import { applyQuery } from "@bielora/core/offline/applyQuery";

import { type PagedQuery, usePagedQuery } from "./usePagedQuery";
import { useOfflineStore } from "../store/offlineState";

/** `usePagedQuery` for a collection that commands write, with their pending writes applied. */
export function usePagedQueryWithPending<T extends CompanyRecord>(
  spec: QuerySpec<T>,
  pageSize?: number,
  isActive?: boolean,
): PagedQuery<T> {
  const result = usePagedQuery(spec, pageSize, isActive);
  const overlay = useOfflineStore((state) => state.overlay);
  const records = applyQuery(spec, overlay.applyToRecords(spec.collection.name, result.data ?? []));
  if (result.data) return { ...result, data: records };
  // Offline with nothing cached, the pending records are all that can be shown.
  const isOffline = result.error?.code === "connection-required";
  return isOffline && records.length > 0 ? { ...result, data: records, error: null } : result;
}
