import { xor } from "es-toolkit";

import { includesCommand, Overlay } from "./overlay";
import type { DeviceScope, QueuedCommand, SubmittedCommand } from "./queuedCommand";
import type { Replica } from "./replica";
import { isReplicated, isTombstone } from "./replicatedCollections";
import { getCommandReads, getCommandWrites, parseCommandInput } from "./runCommand";
import type { CollectionDefinition, CompanyRecord } from "../common/collection";
import { PartSearch } from "../search/partSearch";
import { PARTS } from "../stock/part";
import { VEHICLES } from "../vehicles/vehicle";

/** What the user sees: the replicas with the queued commands applied, and without tombstones. */
export class LocalView {
  readonly partSearch = new PartSearch();
  overlay = new Overlay([]);
  commands: readonly QueuedCommand[] = [];
  private readonly changedCollectionNames = new Set<string>();
  private readonly getReplica: (collectionName: string) => Replica | undefined;

  constructor(getReplica: (collectionName: string) => Replica | undefined) {
    this.getReplica = getReplica;
  }

  getRecord<T extends CompanyRecord>({ name }: CollectionDefinition<T>, id: string): T | null {
    const record = this.overlay.applyToRecord(name, id, this.getServerRecord(name, id) as T | null);
    return record && !isTombstone(record) ? record : null;
  }

  getRecords<T extends CompanyRecord>({ name }: CollectionDefinition<T>): T[] {
    const serverRecords: CompanyRecord[] = this.getReplica(name)?.records ?? [];
    const records = this.overlay.applyToRecords(name, serverRecords as T[]);
    return records.filter((record) => !isTombstone(record));
  }

  /** Returns the replica's record, which can be a tombstone, without the queued commands. */
  getServerRecord(collectionName: string, id: string): CompanyRecord | null {
    return this.getReplica(collectionName)?.getRecord(id) ?? null;
  }

  setCommands(commands: readonly QueuedCommand[]): void {
    const changedWrites = xor(this.commands, commands).flatMap((command) => command.writes);
    this.commands = commands;
    this.overlay = new Overlay(commands);
    for (const { collectionName, id } of changedWrites) this.refreshRecords(collectionName, [id]);
  }

  /** Must be called for every record that changes in a replica. */
  refreshRecords(collectionName: string, ids: string[]): void {
    this.changedCollectionNames.add(collectionName);
    if (collectionName === PARTS.name) ids.forEach((id) => this.indexPart(id));
    if (collectionName === VEHICLES.name) ids.forEach((id) => this.indexVehicle(id));
  }

  /** Returns the names of the collections that changed since the previous call. */
  takeChangedCollectionNames(): string[] {
    const names = [...this.changedCollectionNames];
    this.changedCollectionNames.clear();
    return names;
  }

  /** Whether the replicas have received all writes of a committed `command`. */
  isReplicatedCommand(command: QueuedCommand): boolean {
    return (
      command.status === "committed" &&
      command.writes
        .filter(({ collectionName }) => isReplicated(collectionName))
        .every(({ collectionName, id }) =>
          includesCommand(this.getServerRecord(collectionName, id), command),
        )
    );
  }

  /** Runs each command on the writes of those before it. Throws the first `DomainError`. */
  predictCommands(submitted: SubmittedCommand[], scope: DeviceScope): QueuedCommand[] {
    const overlay = new Overlay(this.commands);
    // Starting from the clock orders the commands of two tabs as the user saved them.
    const firstSequence = Math.max(Date.now(), (this.commands.at(-1)?.sequence ?? 0) + 1);
    return submitted.map((unparsed, index) => {
      const command = { ...unparsed, input: parseCommandInput(unparsed) };
      const records = getCommandReads(command).map(({ collection: { name }, id }) =>
        overlay.applyToRecord(name, id, this.getServerRecord(name, id)),
      );
      const queued: QueuedCommand = {
        ...command,
        sequence: firstSequence + index,
        status: "pending",
        writes: getCommandWrites(command, scope, records, new Date(command.submittedAt)),
      };
      overlay.addCommand(queued);
      return queued;
    });
  }

  private indexPart(id: string): void {
    const part = this.getRecord(PARTS, id);
    if (part) this.partSearch.setPart(part);
    else this.partSearch.deletePart(id);
  }

  private indexVehicle(id: string): void {
    const vehicle = this.getRecord(VEHICLES, id);
    if (vehicle) this.partSearch.setVehicle(vehicle);
  }
}
