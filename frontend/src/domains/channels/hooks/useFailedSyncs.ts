import {
  ORDER_SYNC_JOBS,
  type OrderSyncJob,
  SYNC_JOBS,
  type SyncJob,
} from "@bielora/core/channels/syncJob";

import { type PagedQuery, usePagedQuery } from "../../../hooks/usePagedQuery";

export function useFailedSyncJobs(pageSize?: number): PagedQuery<SyncJob> {
  return usePagedQuery(
    { collection: SYNC_JOBS, where: [["state", "==", "failed"]], orderBy: ["updatedAt", "desc"] },
    pageSize,
  );
}

export function useFailedOrderSyncJobs(pageSize?: number): PagedQuery<OrderSyncJob> {
  return usePagedQuery(
    {
      collection: ORDER_SYNC_JOBS,
      where: [["state", "==", "failed"]],
      orderBy: ["updatedAt", "desc"],
    },
    pageSize,
  );
}
