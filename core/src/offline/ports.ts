import type { ChangesPage, ChangesRequest } from "./contract";
import type { CommandResult, QueuedCommand } from "./queuedCommand";
import type { ReplicatedRecord } from "./replicatedCollections";

export interface KeyValueStorage {
  getKeys(): Promise<string[]>;
  /** Returns null for a missing key. */
  getValues(keys: string[]): Promise<(string | null)[]>;
  /** Rejects when storage is full. */
  setEntries(entries: [key: string, value: string][]): Promise<void>;
  removeKeys(keys: string[]): Promise<void>;
}

export interface ChangesSnapshot {
  /** The records added or modified since the previous snapshot. */
  changedRecords: ReplicatedRecord[];
  /** The number of records that the query now holds. */
  size: number;
  /** False for a snapshot that the server has not confirmed. */
  isCurrent: boolean;
}

export interface ChangesListener {
  collectionName: string;
  sinceMs: number;
  limit: number;
  onSnapshot(snapshot: ChangesSnapshot): void;
  onError(error: unknown): void;
}

export interface SyncServer {
  /** Listens to the `limit` most recently updated records after `sinceMs`. Returns unsubscribe. */
  watchChanges(listener: ChangesListener): () => void;
  listChanges(request: ChangesRequest): Promise<ChangesPage>;
  fetchRecord(collectionName: string, id: string): Promise<ReplicatedRecord | null>;
  /** Rejects when the outcome is unknown, in which case the command is sent again. */
  sendCommand(command: QueuedCommand): Promise<CommandResult>;
}

/** Runs `task` while holding a lock that all browser tabs of the app share. */
export type LockRunner = (lockName: string, task: () => Promise<void>) => Promise<void>;
