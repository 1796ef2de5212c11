import { randomUUID } from "node:crypto";

import type { Role } from "@bielora/core/access/permissions";
import type { CommandRequest } from "@bielora/core/offline/commands";
import { LocalDatabase } from "@bielora/core/offline/localDatabase";
import type { SyncServer } from "@bielora/core/offline/ports";
import type { QueuedCommand } from "@bielora/core/offline/queuedCommand";
import { getReplicatedCollectionNames } from "@bielora/core/offline/replicatedCollections";
import pLimit from "p-limit";
import pWaitFor from "p-wait-for";

import type { ClientSession } from "./clientSession";
import { createMemoryStorage } from "../offline/support/memoryStorage";

/** One client: the app's replica and command queue, on storage that survives a restart. */
export class Device {
  /** The commands for which the app told its user that the edit was saved. */
  readonly acceptedCommandIds: string[] = [];
  database!: LocalDatabase;
  isOnline = true;
  private readonly cacheEntries = new Map<string, string>();
  private readonly queueEntries = new Map<string, string>();
  private readonly runExclusively = pLimit(1);
  private appProcess = { isRunning: true };
  private lastCommandId = "";

  constructor(
    readonly role: Role,
    readonly session: ClientSession,
    private readonly server: SyncServer,
  ) {}

  async startApp(): Promise<void> {
    const appProcess = (this.appProcess = { isRunning: true });
    this.database = new LocalDatabase({
      scope: this.session.scope,
      collectionNames: getReplicatedCollectionNames(this.role),
      server: this.server,
      cacheStorage: createMemoryStorage(this.cacheEntries, () => appProcess.isRunning),
      queueStorage: createMemoryStorage(this.queueEntries, () => appProcess.isRunning),
      isQuotaShared: false,
      runWithLock: (_lockName, task) => task(),
      generateId: () => (this.lastCommandId = randomUUID()),
      onChange() {},
    });
    await this.database.setOnline(this.isOnline);
  }

  /** Stops the app without letting it save, and starts it again. */
  restartApp(): Promise<void> {
    return this.runExclusively(() => {
      this.appProcess.isRunning = false;
      this.database.close();
      return this.startApp();
    });
  }

  setOnline(isOnline: boolean): Promise<void> {
    this.isOnline = isOnline;
    return this.database.setOnline(isOnline);
  }

  /** Queues `request` and, while the device is online, waits for the server's answer. */
  async submitCommand(request: CommandRequest): Promise<void> {
    await this.runExclusively(async () => {
      await this.database.submitCommands([request]);
      this.acceptedCommandIds.push(this.lastCommandId);
    });
    await this.waitUntilQueueIsSent();
  }

  getCommands(status: QueuedCommand["status"]): QueuedCommand[] {
    return this.database.view.commands.filter((command) => command.status === status);
  }

  waitUntilQueueIsSent(): Promise<void> {
    return pWaitFor(() => !this.isOnline || this.getCommands("pending").length === 0);
  }

  waitUntilDownloaded(): Promise<void> {
    return pWaitFor(() =>
      Object.values(this.database.getStatuses()).every((status) => status.isComplete),
    );
  }
}
