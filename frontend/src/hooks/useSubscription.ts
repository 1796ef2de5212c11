import type { ErrorDetails } from "@bielora/core/common/errors";
import { noop } from "es-toolkit";
import { useEffect, useEffectEvent, useState } from "react";

import { useIsOnline } from "./useIsOnline";
import { useSession } from "./useSession";
import { toDomainError } from "../services/errors";
import { readSnapshot, writeSnapshot } from "../services/storage/snapshotCache";

/** `data` is undefined while loading. */
export interface RemoteData<T> {
  data: T | undefined;
  error: ErrorDetails | null;
  retry(): void;
}

type Subscribe<T> = (onData: (data: T) => void, onError: (error: unknown) => void) => () => void;

interface SubscriptionState<T> {
  cacheKey: string | null;
  data?: T;
  error?: ErrorDetails;
}

const OFFLINE_ERROR: ErrorDetails = { code: "connection-required", params: {} };

/**
 * Subscribes to server data and shows the last cached value until the server answers.
 * A null `key` disables it. A change of `revision` resubscribes and keeps the current data.
 * While `isActive` is false, it keeps the last value and reads nothing from the server.
 */
export function useSubscription<T>(
  key: string | null,
  subscribe: Subscribe<T>,
  revision: unknown = null,
  isActive = true,
): RemoteData<T> {
  const { userId, company } = useSession();
  const isOnline = useIsOnline();
  const cacheKey = key && `${userId}/${company.id}/${key}`;
  const [state, setState] = useState<SubscriptionState<T>>({ cacheKey: null });
  const [retryCount, setRetryCount] = useState(0);
  const startSubscription = useEffectEvent<Subscribe<T>>((onData, onError) =>
    isActive ? subscribe(onData, onError) : noop,
  );

  useEffect(() => {
    if (!cacheKey) return;
    let isCurrent = true;
    void readSnapshot<T>(cacheKey).then((data) => {
      if (isCurrent)
        setState((current) => (current.cacheKey === cacheKey ? current : { cacheKey, data }));
    });
    const unsubscribe = startSubscription(
      (data) => {
        if (!isCurrent) return;
        setState({ cacheKey, data });
        void writeSnapshot(cacheKey, data);
      },
      async (thrown) => {
        const error = toDomainError(thrown);
        const data =
          error.code === "connection-required" ? await readSnapshot<T>(cacheKey) : undefined;
        if (isCurrent) setState(data === undefined ? { cacheKey, error } : { cacheKey, data });
      },
    );
    return () => {
      isCurrent = false;
      unsubscribe();
    };
  }, [cacheKey, revision, isActive, retryCount]);

  const { data, error } =
    state.cacheKey === cacheKey ? state : { data: undefined, error: undefined };
  const isUnavailable = cacheKey !== null && data === undefined && !isOnline;
  return {
    data,
    error: error ?? (isUnavailable ? OFFLINE_ERROR : null),
    retry() {
      setState((current) => ({ ...current, error: undefined }));
      setRetryCount((count) => count + 1);
    },
  };
}
