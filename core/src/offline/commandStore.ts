import { isEqual, Mutex, sortBy } from "es-toolkit";

import { COMMANDS } from "./commands";
import type { KeyValueStorage } from "./ports";
import type { DeviceScope, QueuedCommand } from "./queuedCommand";
import { decodeDates, encodeDates } from "./serialization";
import { DomainError } from "../common/errors";

const FORMAT_VERSION = 1;

interface CommandStoreOptions {
  scope: DeviceScope;
  storage: KeyValueStorage;
  /** Frees some cached data. Resolves to false when none is left. */
  evictCache(): Promise<boolean>;
  onChange(commands: readonly QueuedCommand[]): void;
}

interface CommandChanges {
  /** Added, or replaced by id. */
  saved?: QueuedCommand[];
  removedIds?: string[];
}

/** An entry that is corrupt, or that a newer release wrote, is skipped and stays in storage. */
function parseStoredCommand(value: string): QueuedCommand[] {
  try {
    const command = decodeDates(JSON.parse(value)) as QueuedCommand;
    return command.type in COMMANDS ? [command] : [];
  } catch {
    return [];
  }
}

/** The durable list of commands. Each has its own key, so two tabs never overwrite each other's. */
export class CommandStore {
  private commands: readonly QueuedCommand[] = [];
  private readonly mutex = new Mutex();
  private readonly options: CommandStoreOptions;
  private readonly keyPrefix: string;

  constructor(options: CommandStoreOptions) {
    this.options = options;
    this.keyPrefix = `v${FORMAT_VERSION}/${options.scope.userId}/${options.scope.companyId}/`;
  }

  /** In replay order. */
  getCommands(): readonly QueuedCommand[] {
    return this.commands;
  }

  /** Reads storage, which another tab may have changed. */
  loadCommands(): Promise<void> {
    return this.runExclusively(async () => {
      const { storage } = this.options;
      const keys = (await storage.getKeys()).filter((key) => key.startsWith(this.keyPrefix));
      const values = (await storage.getValues(keys)).filter((value) => value !== null);
      const commands = sortBy(values.flatMap(parseStoredCommand), ["sequence"]);
      if (!isEqual(commands, this.commands)) this.setCommands(commands);
    });
  }

  /** Stores the changes and only then publishes them. Throws `storage-full` if they do not fit. */
  updateCommands(
    getChanges: (commands: readonly QueuedCommand[]) => CommandChanges,
  ): Promise<void> {
    return this.runExclusively(async () => {
      const { saved = [], removedIds = [] } = getChanges(this.commands);
      const outdatedIds = new Set([...saved.map((command) => command.id), ...removedIds]);
      if (outdatedIds.size === 0) return;
      await this.writeCommands(saved);
      await this.removeIds(removedIds);
      this.setCommands([...this.commands.filter(({ id }) => !outdatedIds.has(id)), ...saved]);
    });
  }

  private async writeCommands(commands: QueuedCommand[]): Promise<void> {
    try {
      await this.options.storage.setEntries(
        commands.map((command) => [
          this.keyPrefix + command.id,
          JSON.stringify(encodeDates(command)),
        ]),
      );
    } catch {
      if (await this.options.evictCache()) return this.writeCommands(commands);
      // A browser stores the entries one by one, so some of a failed submission may remain.
      await this.removeIds(
        commands.filter(({ status }) => status === "pending").map(({ id }) => id),
      );
      throw new DomainError("storage-full");
    }
  }

  private removeIds(ids: string[]): Promise<void> {
    return this.options.storage.removeKeys(ids.map((id) => this.keyPrefix + id));
  }

  private setCommands(commands: QueuedCommand[]): void {
    this.commands = sortBy(commands, ["sequence"]);
    this.options.onChange(this.commands);
  }

  private async runExclusively(task: () => Promise<void>): Promise<void> {
    await this.mutex.acquire();
    try {
      await task();
    } finally {
      this.mutex.release();
    }
  }
}
