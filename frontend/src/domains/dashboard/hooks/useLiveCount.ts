import type { CompanyRecord } from "@bielora/core/common/collection";
import type { QuerySpec } from "@bielora/core/common/query";
import { throttle } from "es-toolkit";
import { useIsFocused } from "expo-router";
import { getCountFromServer, limit, onSnapshot, query } from "firebase/firestore";

import { useIsOnline } from "../../../hooks/useIsOnline";
import { useSession } from "../../../hooks/useSession";
import { type RemoteData, useSubscription } from "../../../hooks/useSubscription";
import { buildQuery } from "../../../services/firestore";

const RECOUNT_INTERVAL_MS = 2000;

type TimestampedRecord = CompanyRecord & { updatedAt: Date };

/** Firestore cannot listen to a count, so this recounts when the last updated record changes. */
function subscribeToCount<T extends TimestampedRecord>(
  companyId: string,
  spec: QuerySpec<T>,
  onCount: (count: number) => void,
  onError: (error: unknown) => void,
): () => void {
  // Requests run in sequence, so that a slow reply cannot overwrite a newer one.
  let lastRequest = Promise.resolve();
  const requestCount = throttle(() => {
    lastRequest = lastRequest
      .then(() => getCountFromServer(buildQuery(companyId, spec)))
      .then((snapshot) => onCount(snapshot.data().count), onError);
  }, RECOUNT_INTERVAL_MS);

  requestCount();
  const byLastUpdate = buildQuery<T>(companyId, {
    collection: spec.collection,
    orderBy: ["updatedAt", "desc"],
  });
  const unsubscribe = onSnapshot(query(byLastUpdate, limit(1)), () => requestCount(), onError);
  return () => {
    unsubscribe();
    requestCount.cancel();
  };
}

/** A server count that stays current while the screen has focus. */
export function useLiveCount<T extends TimestampedRecord>(spec: QuerySpec<T>): RemoteData<number> {
  const { company } = useSession();
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const isActive = isFocused && isOnline;
  return useSubscription<number>(
    `liveCount/${JSON.stringify(spec)}`,
    (onCount, onError) => subscribeToCount(company.id, spec, onCount, onError),
    null,
    isActive,
  );
}
