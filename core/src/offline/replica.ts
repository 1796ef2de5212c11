import { isEqual } from "es-toolkit";

import type { ChangesRequest } from "./contract";
import type { ReplicatedRecord } from "./replicatedCollections";

export interface Checkpoint {
  /** The replica holds every record whose `updatedAt` is at most this time. */
  cursorMs: number;
  /** False until the first download has reached the end of the collection. */
  isComplete: boolean;
  /** Where an interrupted first download continues. Unlike `cursorMs`, it names a stored page. */
  resumePoint?: { pageToken: ChangesRequest["pageToken"]; totalCount: number };
}

const INITIAL_CHECKPOINT: Checkpoint = { cursorMs: 0, isComplete: false };

/** About 45 kB of typical parts, and under Android's 2 MB per stored value with the largest. */
export const RECORDS_PER_CHUNK = 100;

/** The device's in-memory copy of one collection, as the server last reported it. */
export class Replica {
  readonly collectionName: string;
  /** A record keeps its index, so a change rewrites only one stored chunk. */
  readonly records: ReplicatedRecord[] = [];
  /** Indexes of the chunks that changed since the last save. */
  readonly dirtyChunkIndexes = new Set<number>();
  checkpoint = INITIAL_CHECKPOINT;
  private readonly indexById = new Map<string, number>();
  private readonly onRecordsChange: (ids: string[]) => void;

  constructor(collectionName: string, onRecordsChange: (ids: string[]) => void) {
    this.collectionName = collectionName;
    this.onRecordsChange = onRecordsChange;
  }

  getRecord(id: string): ReplicatedRecord | null {
    const index = this.indexById.get(id);
    return index === undefined ? null : this.records[index]!;
  }

  /** Pages and snapshots overlap and arrive in any order, so the newer version of a record wins. */
  mergeRecords(records: ReplicatedRecord[]): void {
    const changedIds: string[] = [];
    for (const record of records) {
      const index = this.indexById.get(record.id) ?? this.records.length;
      const existing = this.records[index];
      if (existing && (record.updatedAt < existing.updatedAt || isEqual(record, existing)))
        continue;
      this.records[index] = record;
      this.indexById.set(record.id, index);
      this.dirtyChunkIndexes.add(Math.floor(index / RECORDS_PER_CHUNK));
      changedIds.push(record.id);
    }
    if (changedIds.length > 0) this.onRecordsChange(changedIds);
  }

  advanceCheckpoint(next: Checkpoint): void {
    const previous = this.checkpoint;
    const isComplete = next.isComplete || previous.isComplete;
    this.checkpoint = {
      cursorMs: Math.max(next.cursorMs, previous.cursorMs),
      isComplete,
      resumePoint: isComplete ? undefined : (next.resumePoint ?? previous.resumePoint),
    };
  }
}
