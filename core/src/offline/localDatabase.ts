import { delay } from "es-toolkit";

import { assertPartsCreated, unblockDependents } from "./commandDependencies";
import { CommandReplayer } from "./commandReplayer";
import type { CommandType } from "./commands";
import { CommandStore } from "./commandStore";
import {
  createLocalCollection,
  getReplicaStatus,
  type LocalCollection,
  type ReplicaStatus,
} from "./localCollection";
import { LocalView } from "./localView";
import type { KeyValueStorage, LockRunner, SyncServer } from "./ports";
import type { DeviceScope } from "./queuedCommand";
import { removeOtherReplicas } from "./replicaStorage";
import type { CollectionDefinition, CompanyRecord } from "../common/collection";
import { DomainError } from "../common/errors";
import { documentIdSchema } from "../common/validation";

export const MAX_PENDING_COMMANDS = 5000;
const SAVE_INTERVAL_MS = 1000;

export interface LocalDatabaseOptions {
  scope: DeviceScope;
  /** The collections to replicate, in loading order. */
  collectionNames: string[];
  server: SyncServer;
  cacheStorage: KeyValueStorage;
  queueStorage: KeyValueStorage;
  /** Whether the two storages share one quota, so that evicting the cache helps the queue. */
  isQuotaShared: boolean;
  runWithLock: LockRunner;
  generateId(): string;
  /** Called when records, commands or statuses changed. */
  onChange(changedCollectionNames: string[]): void;
}

/** One user's offline data on one device: the replicas, the command queue and their combined view. */
export class LocalDatabase {
  readonly view = new LocalView((name) => this.collections.get(name)?.replica);
  private readonly collections = new Map<string, LocalCollection>();
  private readonly lifetime = new AbortController();
  private readonly options: LocalDatabaseOptions;
  private readonly commandStore: CommandStore;
  private readonly replayer: CommandReplayer;
  private readonly loading: Promise<void>;
  private isLoaded = false;
  private isOnline = false;
  private bulkWriteCount = 0;

  /** Starts loading from storage. The database stays offline until `setOnline(true)`. */
  constructor(options: LocalDatabaseOptions) {
    this.options = options;
    for (const name of options.collectionNames) {
      const collection = createLocalCollection(name, {
        ...options,
        onRecordsChange: (ids) => this.view.refreshRecords(name, ids),
        onSyncUpdate: () => this.publishChanges(),
      });
      this.collections.set(name, collection);
    }
    this.commandStore = new CommandStore({
      scope: options.scope,
      storage: options.queueStorage,
      evictCache: async () => options.isQuotaShared && this.evictCache(),
      onChange: (commands) => {
        this.view.setCommands(commands);
        this.publishChanges();
      },
    });
    this.replayer = new CommandReplayer({ ...options, store: this.commandStore });
    this.loading = this.loadStoredData();
  }

  waitUntilLoaded(): Promise<void> {
    return this.loading;
  }

  /** Stops all listeners, replays and cache writes at once. */
  close(): void {
    this.lifetime.abort();
    this.applyConnectivity(false);
  }

  async setOnline(isOnline: boolean): Promise<void> {
    await this.loading;
    this.applyConnectivity(isOnline && !this.lifetime.signal.aborted);
  }

  /** Pauses the replicas during `write`, so that its records are downloaded once, in pages. */
  async runBulkWrite<T>(write: () => Promise<T>): Promise<T> {
    this.bulkWriteCount += 1;
    this.applyConnectivity(this.isOnline);
    try {
      return await write();
    } finally {
      this.bulkWriteCount -= 1;
      this.applyConnectivity(this.isOnline);
    }
  }

  getStatuses(): Record<string, ReplicaStatus> {
    return Object.fromEntries(
      [...this.collections].map(([name, collection]) => [name, getReplicaStatus(collection)]),
    );
  }

  /** Reads a record that the replica may not have received yet from the server. */
  async fetchRecord<T extends CompanyRecord>(
    collection: CollectionDefinition<T>,
    id: string,
  ): Promise<T | null> {
    await this.loading;
    if (!documentIdSchema.safeParse(id).success) return null;
    const record = await this.options.server.fetchRecord(collection.name, id);
    if (record) this.collections.get(collection.name)?.replica.mergeRecords([record]);
    this.publishChanges();
    return this.view.getRecord(collection, id);
  }

  /**
   * Checks the commands against the view and stores them, all or none. `replacedId` names a
   * rejected command that they supersede.
   */
  async submitCommands(
    requests: { type: CommandType; input: unknown }[],
    replacedId?: string,
  ): Promise<void> {
    await this.loading;
    const { scope, generateId } = this.options;
    const submittedAt = new Date();
    const submitted = requests.map((request) => ({ ...request, id: generateId(), submittedAt }));
    await this.commandStore.updateCommands((commands) => {
      const pendingCount = commands.filter(({ status }) => status === "pending").length;
      if (pendingCount + submitted.length > MAX_PENDING_COMMANDS) {
        throw new DomainError("queue-full", { maximum: MAX_PENDING_COMMANDS });
      }
      const queued = this.view.predictCommands(submitted, scope);
      const replaced = commands.find(({ id }) => id === replacedId);
      assertPartsCreated(commands, queued, replaced);
      if (!replaced) return { saved: queued };
      const unblocked = unblockDependents(commands, queued);
      return { saved: [...queued, ...unblocked], removedIds: [replaced.id] };
    });
    void this.replayer.replayCommands();
  }

  discardCommands(rejectedIds: string[]): Promise<void> {
    return this.commandStore.updateCommands(() => ({ removedIds: rejectedIds }));
  }

  /** Picks up the commands that another tab stored, sent or discarded. */
  async reloadCommands(): Promise<void> {
    await this.loading;
    await this.commandStore.loadCommands();
    void this.replayer.replayCommands();
  }

  private async loadStoredData(): Promise<void> {
    const { signal } = this.lifetime;
    for (const { storage } of this.collections.values()) await storage.loadReplica(signal);
    await this.commandStore.loadCommands();
    this.isLoaded = true;
    this.publishChanges();
    // The lock is held until `close`, so one tab saves and another takes over when it ends.
    void this.options.runWithLock("replica-storage", () => this.savePeriodically());
  }

  private async savePeriodically(): Promise<void> {
    const { cacheStorage, scope, collectionNames } = this.options;
    const { signal } = this.lifetime;
    const logFailure = (error: unknown): void => console.warn("Could not save replicas:", error);
    if (signal.aborted) return;
    await removeOtherReplicas(cacheStorage, scope, collectionNames).catch(logFailure);
    while (!signal.aborted) {
      await this.saveReplicas().catch(logFailure);
      await delay(SAVE_INTERVAL_MS);
    }
  }

  /** A committed command is removed only once the stored replicas show its effect. */
  private async saveReplicas(): Promise<void> {
    const { view, lifetime } = this;
    const removedIds = view.commands
      .filter((command) => view.isReplicatedCommand(command))
      .map((command) => command.id);
    for (const { storage } of this.collections.values()) {
      const wasFull = storage.isFull;
      await storage.saveReplica(lifetime.signal);
      if (storage.isFull !== wasFull) this.publishChanges();
    }
    if (!lifetime.signal.aborted) await this.commandStore.updateCommands(() => ({ removedIds }));
  }

  private async evictCache(): Promise<boolean> {
    for (const { storage } of [...this.collections.values()].reverse()) {
      if (await storage.evictChunks()) return true;
    }
    const remainingKeys = await this.options.cacheStorage.getKeys();
    await this.options.cacheStorage.removeKeys(remainingKeys);
    return remainingKeys.length > 0;
  }

  private applyConnectivity(isOnline: boolean): void {
    this.isOnline = isOnline;
    const isReplicating = isOnline && this.bulkWriteCount === 0;
    for (const { sync } of this.collections.values()) sync.setOnline(isReplicating);
    this.replayer.setOnline(isOnline);
    this.publishChanges();
  }

  private publishChanges(): void {
    if (!this.isLoaded || this.lifetime.signal.aborted) return;
    this.options.onChange(this.view.takeChangedCollectionNames());
  }
}
