import type { CollectionDefinition, CompanyRecord } from "@bielora/core/common/collection";
import type { ErrorDetails } from "@bielora/core/common/errors";
import { useEffect, useState } from "react";

import { useIsOnline } from "./useIsOnline";
import type { RemoteData } from "./useSubscription";
import { toDomainError } from "../services/errors";
import { findRecord } from "../store/offline";
import { useOfflineStore } from "../store/offlineState";

const OFFLINE_ERROR: ErrorDetails = { code: "connection-required", params: {} };

export interface ReplicaData<T> extends RemoteData<T> {
  /** False while the device holds only part of the collection. */
  isComplete: boolean;
}

/** Withholds `data` while an empty replica could still be mistaken for an empty collection. */
export function useReplicaData<T>({ name }: { name: string }, data: T | undefined): ReplicaData<T> {
  const isOnline = useIsOnline();
  const database = useOfflineStore((state) => state.database);
  const isLoaded = useOfflineStore((state) => name in state.statuses);
  const isComplete = useOfflineStore((state) => state.statuses[name]?.isComplete ?? false);
  const isUsable = useOfflineStore(
    // `getRecords` copies the replica, and the `isComplete` above is stale until the next render.
    (state) =>
      state.statuses[name]?.isComplete || (state.views[name]?.getRecords().length ?? 0) > 0,
  );
  return {
    data: isUsable ? data : undefined,
    error: isLoaded && !isUsable && !isOnline ? OFFLINE_ERROR : null,
    retry: () => void database?.setOnline(isOnline),
    isComplete,
  };
}

/** Every part, vehicle or customer, unordered, with pending commands applied and no tombstones. */
export function useReplicaRecords<T extends CompanyRecord>(
  collection: CollectionDefinition<T>,
): ReplicaData<T[]> {
  const records = useOfflineStore((state) => state.views[collection.name]?.getRecords());
  return useReplicaData(collection, records as T[] | undefined);
}

/** A record if the device holds it. It never asks the server, so it suits list rows. */
export function useLocalRecord<T extends CompanyRecord>(
  collection: CollectionDefinition<T>,
  id: string | null | undefined,
): T | null {
  return useOfflineStore((state) => {
    const record = id ? state.views[collection.name]?.getRecord(id) : null;
    return (record ?? null) as T | null;
  });
}

/**
 * A live part, vehicle or customer with pending commands applied, offline too. `data` is null if it
 * does not exist or was deleted. A null `id` loads nothing.
 */
export function useReplicaRecord<T extends CompanyRecord>(
  collection: CollectionDefinition<T>,
  id: string | null,
): RemoteData<T | null> {
  const record = useLocalRecord(collection, id);
  const isOnline = useIsOnline();
  const [retryCount, setRetryCount] = useState(0);
  const [failedLookup, setFailedLookup] = useState<{ key: string; error: ErrorDetails | null }>();
  const missingId = record ? null : id;
  const lookupKey = `${missingId}/${isOnline}/${retryCount}`;

  useEffect(() => {
    if (!missingId) return;
    let isActive = true;
    findRecord(collection, missingId).then(
      (found) => isActive && !found && setFailedLookup({ key: lookupKey, error: null }),
      (error) => isActive && setFailedLookup({ key: lookupKey, error: toDomainError(error) }),
    );
    return () => {
      isActive = false;
    };
  }, [collection, missingId, lookupKey]);

  const retry = (): void => setRetryCount((count) => count + 1);
  if (failedLookup?.key !== lookupKey) return { data: record ?? undefined, error: null, retry };
  return { data: failedLookup.error ? undefined : null, error: failedLookup.error, retry };
}

/** Whether a command that writes the record has yet to reach the server. */
export function useIsPending(collection: { name: string }, id: string): boolean {
  return useOfflineStore((state) => state.overlay.isPending(collection.name, id));
}
