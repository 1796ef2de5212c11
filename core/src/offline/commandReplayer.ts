import { rejectDependents } from "./commandDependencies";
import type { CommandStore } from "./commandStore";
import type { LockRunner, SyncServer } from "./ports";
import type { QueuedCommand } from "./queuedCommand";
import { RetryTimer } from "./retryTimer";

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
