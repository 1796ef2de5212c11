import { chunk, noop, range } from "es-toolkit";

import type { KeyValueStorage } from "./ports";
import type { DeviceScope } from "./queuedCommand";
import { type Checkpoint, RECORDS_PER_CHUNK, type Replica } from "./replica";
import type { ReplicatedRecord } from "./replicatedCollections";
import { decodeRecords, encodeRecords } from "./serialization";

/** Raise it when stored records can no longer be read: devices then download their copy again. */
export const REPLICA_FORMAT_VERSION = 1;
const KEY_PREFIX = "replica/";

const CHUNKS_PER_BATCH = 20;

/** Written after the chunks, so it never claims more than they hold. */
interface Manifest extends Checkpoint {
  recordCount: number;
}

function getKeyPrefix({ userId, companyId }: DeviceScope, collectionName: string): string {
  return `${KEY_PREFIX}v${REPLICA_FORMAT_VERSION}/${userId}/${companyId}/${collectionName}/`;
}

/** Removes the replicas of other users, companies, format versions and collections. */
export async function removeOtherReplicas(
  storage: KeyValueStorage,
  scope: DeviceScope,
  collectionNames: string[],
): Promise<void> {
  const ownPrefixes = collectionNames.map((name) => getKeyPrefix(scope, name));
  const keys = (await storage.getKeys()).filter(
    (key) => key.startsWith(KEY_PREFIX) && !ownPrefixes.some((prefix) => key.startsWith(prefix)),
  );
  await storage.removeKeys(keys);
}

/** Persists a replica as numbered chunks and a manifest. */
export class ReplicaStorage {
  /** Once storage is full, nothing more is saved until the app restarts. */
  isFull = false;
  private storedManifest: string | null = null;
  private hasSaved = false;
  private readonly replica: Replica;
  private readonly storage: KeyValueStorage;
  private readonly keyPrefix: string;
  private readonly manifestKey: string;

  constructor(replica: Replica, storage: KeyValueStorage, scope: DeviceScope) {
    this.replica = replica;
    this.storage = storage;
    this.keyPrefix = getKeyPrefix(scope, replica.collectionName);
    this.manifestKey = `${this.keyPrefix}manifest`;
  }

  /** Loads what can be read. If records are missing, the checkpoint stays at the start. */
  async loadReplica(signal: AbortSignal): Promise<void> {
    try {
      this.storedManifest = await this.readManifest();
      let isContiguous = true;
      const batches = chunk(await this.listChunkIndexes(), CHUNKS_PER_BATCH);
      let nextRead = this.readChunks(batches[0]);
      for (const [batchIndex, chunkIndexes] of batches.entries()) {
        const currentRead = nextRead;
        // Storage reads the next batch while this one is indexed. An early exit never awaits it.
        nextRead = this.readChunks(batches[batchIndex + 1]);
        nextRead.catch(noop);
        const values = await currentRead;
        if (signal.aborted) return;
        values.forEach((value, position) => {
          isContiguous &&=
            this.replica.records.length === chunkIndexes[position]! * RECORDS_PER_CHUNK;
          if (value) this.replica.mergeRecords(decodeRecords<ReplicatedRecord>(JSON.parse(value)));
        });
      }
      if (!isContiguous || !this.storedManifest) return;
      this.replica.dirtyChunkIndexes.clear();
      const manifest: Manifest = JSON.parse(this.storedManifest);
      if (this.replica.records.length >= manifest.recordCount) {
        this.replica.advanceCheckpoint(manifest);
      }
    } catch (error) {
      console.warn(`Could not load the replica at ${this.keyPrefix}:`, error);
    }
  }

  /** Writes the changed chunks. Only one tab may call it, and one call at a time. */
  async saveReplica(signal: AbortSignal): Promise<void> {
    if (this.isFull) return;
    try {
      // A tab that saved since this one loaded has its own order of records.
      const isForeign = !this.hasSaved && (await this.readManifest()) !== this.storedManifest;
      this.hasSaved = true;
      await this.writeChanges(isForeign, signal);
    } catch {
      await this.evictChunks();
    }
  }

  /** Frees space by removing the last chunks. Resolves to false when none was left. */
  async evictChunks(): Promise<boolean> {
    this.isFull = true;
    const chunkIndexes = (await this.listChunkIndexes()).slice(-CHUNKS_PER_BATCH);
    await this.storage.removeKeys(this.getChunkKeys(chunkIndexes));
    return chunkIndexes.length > 0;
  }

  private async writeChanges(shouldWriteAll: boolean, signal: AbortSignal): Promise<void> {
    const { records, dirtyChunkIndexes, checkpoint } = this.replica;
    const manifest = JSON.stringify({ ...checkpoint, recordCount: records.length });
    const chunkCount = Math.ceil(records.length / RECORDS_PER_CHUNK);
    const chunkIndexes = shouldWriteAll ? range(chunkCount) : [...dirtyChunkIndexes];
    dirtyChunkIndexes.clear();

    for (const batch of chunk(chunkIndexes, CHUNKS_PER_BATCH)) {
      if (signal.aborted || this.isFull) return;
      await this.storage.setEntries(batch.map((chunkIndex) => this.buildChunkEntry(chunkIndex)));
    }
    if (signal.aborted || this.isFull || manifest === this.storedManifest) return;
    await this.storage.setEntries([[this.manifestKey, manifest]]);
    this.storedManifest = manifest;
  }

  private buildChunkEntry(chunkIndex: number): [string, string] {
    const start = chunkIndex * RECORDS_PER_CHUNK;
    const records = this.replica.records.slice(start, start + RECORDS_PER_CHUNK);
    return [this.keyPrefix + chunkIndex, JSON.stringify(encodeRecords(records))];
  }

  private getChunkKeys(chunkIndexes: number[]): string[] {
    return chunkIndexes.map((chunkIndex) => this.keyPrefix + chunkIndex);
  }

  private async listChunkIndexes(): Promise<number[]> {
    return (await this.storage.getKeys())
      .filter((key) => key.startsWith(this.keyPrefix) && key !== this.manifestKey)
      .map((key) => Number(key.slice(this.keyPrefix.length)))
      .sort((first, second) => first - second);
  }

  private async readChunks(chunkIndexes: number[] | undefined): Promise<(string | null)[]> {
    return chunkIndexes ? this.storage.getValues(this.getChunkKeys(chunkIndexes)) : [];
  }

  private async readManifest(): Promise<string | null> {
    const [manifest = null] = await this.storage.getValues([this.manifestKey]);
    return manifest;
  }
}
