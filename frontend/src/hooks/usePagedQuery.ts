import type { CompanyRecord } from "@bielora/core/common/collection";
import type { QuerySpec } from "@bielora/core/common/query";
import { limit, onSnapshot, query } from "firebase/firestore";
import { useState } from "react";

import { useSession } from "./useSession";
import { type RemoteData, useSubscription } from "./useSubscription";
import { buildQuery } from "../services/firestore";

export interface PagedQuery<T> extends RemoteData<T[]> {
  hasMore: boolean;
  loadMore(): void;
}

/**
 * A live query whose limit grows by `pageSize` on each `loadMore`. While `isActive` is false, it
 * keeps its last result and reads nothing.
 */
export function usePagedQuery<T extends CompanyRecord>(
  spec: QuerySpec<T>,
  pageSize = 50,
  isActive = true,
): PagedQuery<T> {
  const { company } = useSession();
  const key = `query/${pageSize}/${JSON.stringify(spec)}`;
  const [paging, setPaging] = useState({ key, rowLimit: pageSize });
  const rowLimit = paging.key === key ? paging.rowLimit : pageSize;

  const result = useSubscription<T[]>(
    key,
    (onData, onError) =>
      onSnapshot(
        query(buildQuery(company.id, spec), limit(rowLimit)),
        { includeMetadataChanges: true },
        (snapshot) => {
          if (!snapshot.metadata.fromCache)
            onData(snapshot.docs.map((document) => document.data()));
        },
        onError,
      ),
    rowLimit,
    isActive,
  );

  const hasMore = (result.data?.length ?? 0) >= rowLimit;
  return {
    ...result,
    hasMore,
    loadMore() {
      if (hasMore) setPaging({ key, rowLimit: rowLimit + pageSize });
    },
  };
}
