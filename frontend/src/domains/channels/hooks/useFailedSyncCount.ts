import { ORDER_SYNC_JOBS, SYNC_JOBS } from "@bielora/core/channels/syncJob";

import { useFailedOrderSyncJobs, useFailedSyncJobs } from "./useFailedSyncs";
import { useThrottledValue } from "./useThrottledValue";
import { useQueryCount } from "../../../hooks/useQueryCount";
import type { RemoteData } from "../../../hooks/useSubscription";

export const LATEST_FAILURE_COUNT = 3;

/** Counts failed listing and order jobs, and counts again when the latest failures change. */
export function useFailedSyncCount(): RemoteData<number> {
  const { data: latestJobs = [] } = useFailedSyncJobs(LATEST_FAILURE_COUNT);
  const { data: latestOrderJobs = [] } = useFailedOrderSyncJobs(LATEST_FAILURE_COUNT);
  const revision = useThrottledValue(
    [...latestJobs, ...latestOrderJobs].map(({ id }) => id).join(),
  );
  const jobs = useQueryCount(
    { collection: SYNC_JOBS, where: [["state", "==", "failed"]] },
    revision,
  );
  const orderJobs = useQueryCount(
    { collection: ORDER_SYNC_JOBS, where: [["state", "==", "failed"]] },
    revision,
  );
  return {
    data:
      jobs.data === undefined || orderJobs.data === undefined
        ? undefined
        : jobs.data + orderJobs.data,
    error: jobs.error ?? orderJobs.error,
    retry() {
      jobs.retry();
      orderJobs.retry();
    },
  };
}
