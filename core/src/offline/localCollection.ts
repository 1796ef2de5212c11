import type { KeyValueStorage, SyncServer } from "./ports";
import type { DeviceScope } from "./queuedCommand";
import { Replica } from "./replica";
import { ReplicaStorage } from "./replicaStorage";
import { type DownloadProgress, ReplicaSync } from "./replicaSync";

/** One replicated collection with its persistence and its synchronization. */
export interface LocalCollection {
  replica: Replica;
  storage: ReplicaStorage;
  sync: ReplicaSync;
}

export interface ReplicaStatus {
  /** False while the device holds only part of the collection. */
  isComplete: boolean;
  /** True when the device could not store all of it for the next start. */
  isStorageFull: boolean;
  progress: DownloadProgress | null;
}

interface LocalCollectionOptions {
  scope: DeviceScope;
  server: SyncServer;
  cacheStorage: KeyValueStorage;
  onRecordsChange(ids: string[]): void;
  /** Called after each snapshot or page from the server. */
  onSyncUpdate(): void;
}

export function createLocalCollection(
  collectionName: string,
  options: LocalCollectionOptions,
): LocalCollection {
  const replica = new Replica(collectionName, options.onRecordsChange);
  return {
    replica,
    storage: new ReplicaStorage(replica, options.cacheStorage, options.scope),
    sync: new ReplicaSync(replica, options.server, options.onSyncUpdate),
  };
}

export function getReplicaStatus({ replica, storage, sync }: LocalCollection): ReplicaStatus {
  return {
    isComplete: replica.checkpoint.isComplete,
    isStorageFull: storage.isFull,
    progress: sync.progress,
  };
}
