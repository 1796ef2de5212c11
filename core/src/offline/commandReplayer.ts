import type { CommandStore } from "./commandStore";
import type { LockRunner, SyncServer } from "./ports";
import { getRecordKey, type QueuedCommand } from "./queuedCommand";
import { isReplicated } from "./replicatedCollections";
import { RetryTimer } from "./retryTimer";
import { getCommandReads } from "./runCommand";

/**
 * Whether `command` relies on a record that `rejected` would have created, or on a version that it
 * would have written. A colleague's edit may have that same version, so the server cannot tell.
 */
function dependsOn(command: QueuedCommand, rejected: QueuedCommand): boolean {
  const writeByKey = new Map(
    rejected.writes.map((write) => [getRecordKey(write.collectionName, write.id), write]),
  );
  return getCommandReads(command).some(({ collection, id, expectedVersion }) => {
    const write = writeByKey.get(getRecordKey(collection.name, id));
    if (!write) return false;
    const isCreation = write.type === "set" && isReplicated(collection.name);
    return isCreation || (expectedVersion !== undefined && "version" in write.fields);
  });
}

function rejectDependents(
  commands: readonly QueuedCommand[],
  rejected: QueuedCommand,
): QueuedCommand[] {
  return commands
    .filter(({ id, status }) => status === "pending" && id !== rejected.id)
    .filter((command) => dependsOn(command, rejected))
    .map((command) => ({
      ...command,
      status: "rejected",
      error: { code: "earlier-edit-rejected", params: {} },
    }));
}

interface CommandReplayerOptions {
  store: CommandStore;
  server: Pick<SyncServer, "sendCommand">;
  runWithLock: LockRunner;
}

/** Sends pending commands one at a time and in order, from one tab at a time. */
export class CommandReplayer {
  private isOnline = false;
  private isReplaying = false;
  private readonly retryTimer = new RetryTimer();
  private readonly options: CommandReplayerOptions;

  constructor(options: CommandReplayerOptions) {
    this.options = options;
  }

  setOnline(isOnline: boolean): void {
    this.isOnline = isOnline;
    this.retryTimer.reset();
    void this.replayCommands();
  }

  /** Never rejects: after a failure it runs again, with backoff. */
  async replayCommands(): Promise<void> {
    if (this.isReplaying) return;
    this.isReplaying = true;
    try {
      while (this.getNextCommand()) {
        await this.options.runWithLock("command-replay", () => this.sendPendingCommands());
      }
    } catch {
      if (this.isOnline) this.retryTimer.schedule(() => void this.replayCommands());
    } finally {
      this.isReplaying = false;
    }
  }

  private getNextCommand(): QueuedCommand | undefined {
    if (!this.isOnline) return undefined;
    return this.options.store.getCommands().find(({ status }) => status === "pending");
  }

  private async sendPendingCommands(): Promise<void> {
    const { store, server } = this.options;
    // The tab that held the lock before may have sent them.
    await store.loadCommands();
    for (let command = this.getNextCommand(); command; command = this.getNextCommand()) {
      const settled: QueuedCommand = { ...command, ...(await server.sendCommand(command)) };
      await store.updateCommands((commands) => {
        const dependents = settled.status === "rejected" ? rejectDependents(commands, settled) : [];
        return { saved: [...dependents, settled] };
      });
      this.retryTimer.reset();
    }
  }
}
