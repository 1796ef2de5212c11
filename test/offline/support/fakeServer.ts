import type { CompanyRecord } from "@bielora/core/common/collection";
import type { RecordWrite } from "@bielora/core/offline/command";
import type { ChangesPage, ChangesRequest } from "@bielora/core/offline/contract";
import type { ChangesListener, SyncServer } from "@bielora/core/offline/ports";
import type {
  CommandResult,
  DeviceScope,
  QueuedCommand,
} from "@bielora/core/offline/queuedCommand";
import type { ReplicatedRecord } from "@bielora/core/offline/replicatedCollections";
import { replayCommand } from "@bielora/core/offline/runCommand";
import { encodeRecords } from "@bielora/core/offline/serialization";
import { delay, memoize, sortBy } from "es-toolkit";

export const LATENCY_MS = 50;

/** Longer than `LATENCY_MS`, so that a snapshot arrives before some replies and after others. */
const SNAPSHOT_INTERVAL_MS = 130;

export type Fault = "dropRequest" | "dropReply";

/** An in-memory server for fake timers. Commands run through the real `replayCommand`. */
export class FakeServer {
  /** One entry for each time that a command arrived, and for each time that it wrote. */
  readonly receivedCommandIds: string[] = [];
  readonly appliedCommandIds: string[] = [];
  /** The number of records sent in snapshots and pages. */
  readCount = 0;
  private lastTimestampMs = 0;
  private readonly getCollection = memoize((_name: string) => new Map<string, ReplicatedRecord>());

  getRecords<T>({ name }: { name: string; recordType?: T }): T[] {
    return [...this.getCollection(name).values()] as T[];
  }

  /** Writes `records` as another device or a function would. */
  putRecords(
    { name }: { name: string },
    records: CompanyRecord[],
    updatedAt = this.takeTimestamp(),
  ) {
    for (const record of records) this.getCollection(name).set(record.id, { ...record, updatedAt });
  }

  /** Each command sent through the connection consumes the first of `faults`. */
  createConnection(scope: DeviceScope, faults: Fault[]): SyncServer {
    return {
      watchChanges: (listener) => this.watchChanges(listener),
      listChanges: (request) => this.listChanges(request),
      fetchRecord: async (name, id) => this.getCollection(name).get(id) ?? null,
      sendCommand: async (command) => {
        const fault = faults.shift();
        await delay(LATENCY_MS);
        if (fault === "dropRequest") throw new Error("The request was dropped");
        const result = await this.runCommand(scope, command);
        await delay(LATENCY_MS);
        if (fault === "dropReply") throw new Error("The reply was dropped");
        return result;
      },
    };
  }

  private takeTimestamp(): Date {
    this.lastTimestampMs = Math.max(Date.now(), this.lastTimestampMs + 1);
    return new Date(this.lastTimestampMs);
  }

  private async runCommand(scope: DeviceScope, command: QueuedCommand): Promise<CommandResult> {
    const writes: RecordWrite[] = [];
    const result = await replayCommand(command, scope, {
      serverTime: this.takeTimestamp(),
      readRecord: async (name, id) => this.getCollection(name).get(id) ?? null,
      applyWrite: (write) => writes.push(write),
    });
    for (const { type, collectionName, id, fields } of writes) {
      const collection = this.getCollection(collectionName);
      const previous = type === "update" ? collection.get(id) : {};
      if (type === "delete") collection.delete(id);
      else collection.set(id, { ...previous, ...fields, id } as ReplicatedRecord);
    }
    this.receivedCommandIds.push(command.id);
    if (writes.length > 0) this.appliedCommandIds.push(command.id);
    return result;
  }

  private getChanges(collectionName: string, sinceMs: number): ReplicatedRecord[] {
    const records = [...this.getCollection(collectionName).values()];
    const changes = records.filter((record) => record.updatedAt.getTime() > sinceMs);
    return sortBy(changes, [(record) => record.updatedAt.getTime(), "id"]);
  }

  private watchChanges({ collectionName, sinceMs, limit, onSnapshot }: ChangesListener) {
    let sentRecords: Set<ReplicatedRecord> | undefined;
    const interval = setInterval(() => {
      const records = this.getChanges(collectionName, sinceMs).slice(-limit);
      const changedRecords = records.filter((record) => !sentRecords?.has(record));
      if (sentRecords && changedRecords.length === 0) return;
      sentRecords = new Set(records);
      this.readCount += changedRecords.length;
      onSnapshot({ changedRecords, size: records.length, isCurrent: true });
    }, SNAPSHOT_INTERVAL_MS);
    return () => clearInterval(interval);
  }

  async listChanges({ collectionName, sinceMs, pageToken }: ChangesRequest): Promise<ChangesPage> {
    await delay(LATENCY_MS);
    const afterMs = pageToken ? pageToken.seconds * 1000 + pageToken.nanoseconds / 1e6 : 0;
    const remaining = this.getChanges(collectionName, sinceMs).filter(
      ({ id, updatedAt }) => +updatedAt > afterMs || (+updatedAt === afterMs && id > pageToken!.id),
    );
    const records = remaining.slice(0, 250);
    const last = remaining.length > records.length ? records.at(-1)! : null;
    this.readCount += records.length;
    return {
      records: encodeRecords(records),
      readTimeMs: Date.now(),
      totalCount: pageToken ? null : remaining.length,
      nextPageToken: last && {
        seconds: Math.floor(last.updatedAt.getTime() / 1000),
        nanoseconds: last.updatedAt.getMilliseconds() * 1e6,
        id: last.id,
      },
    };
  }
}
