import type { RecordWrite } from "./command";
import type { QueuedCommand } from "./queuedCommand";
import { isReplicated, type ReplicatedRecord } from "./replicatedCollections";
import type { CompanyRecord } from "../common/collection";

interface OverlayEntry {
  command: QueuedCommand;
  write: RecordWrite;
}

/** Whether the server's version of a replicated record already includes `command`. */
export function includesCommand(record: CompanyRecord | null, command: QueuedCommand): boolean {
  if (command.status !== "committed" || !record) return false;
  return (record as ReplicatedRecord).updatedAt.getTime() >= command.minUpdatedAtMs;
}

function applyWrite<T extends CompanyRecord>(record: T | null, write: RecordWrite): T | null {
  if (write.type === "delete") return null;
  if (write.type === "set") return { ...write.fields, id: write.id } as T;
  return record && { ...record, ...write.fields };
}

/**
 * The writes of queued commands, by record. They hold absolute values, so applying one to a record
 * that already includes it (after a lost reply) does not count it twice.
 */
export class Overlay {
  private readonly entriesByCollection = new Map<string, Map<string, OverlayEntry[]>>();

  constructor(commands: readonly QueuedCommand[]) {
    for (const command of commands) {
      if (command.status !== "rejected") this.addCommand(command);
    }
  }

  addCommand(command: QueuedCommand): void {
    for (const write of command.writes) {
      const entriesById = this.entriesByCollection.get(write.collectionName) ?? new Map();
      entriesById.set(write.id, [
        ...this.getEntries(write.collectionName, write.id),
        { command, write },
      ]);
      this.entriesByCollection.set(write.collectionName, entriesById);
    }
  }

  getIds(collectionName: string): string[] {
    return [...(this.entriesByCollection.get(collectionName)?.keys() ?? [])];
  }

  isPending(collectionName: string, id: string): boolean {
    return this.getEntries(collectionName, id).some(({ command }) => command.status === "pending");
  }

  applyToRecord<T extends CompanyRecord>(
    collectionName: string,
    id: string,
    serverRecord: T | null,
  ): T | null {
    let record = serverRecord;
    for (const { command, write } of this.getEntries(collectionName, id)) {
      const isIncluded = isReplicated(collectionName) && includesCommand(serverRecord, command);
      if (!isIncluded) record = applyWrite(record, write);
    }
    return record;
  }

  /** Records that only the overlay holds are appended. */
  applyToRecords<T extends CompanyRecord>(collectionName: string, serverRecords: T[]): T[] {
    const unseenIds = new Set(this.getIds(collectionName));
    if (unseenIds.size === 0) return serverRecords;
    const updated = serverRecords.map((record) =>
      unseenIds.delete(record.id) ? this.applyToRecord(collectionName, record.id, record) : record,
    );
    const created = [...unseenIds].map((id) => this.applyToRecord<T>(collectionName, id, null));
    return updated.concat(created).filter((record) => record !== null);
  }

  private getEntries(collectionName: string, id: string): OverlayEntry[] {
    return this.entriesByCollection.get(collectionName)?.get(id) ?? [];
  }
}
