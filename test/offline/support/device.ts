import { randomUUID } from "node:crypto";

import type { CommandInput, CommandType } from "@bielora/core/offline/commands";
import { LocalDatabase } from "@bielora/core/offline/localDatabase";
import type { QueuedCommand } from "@bielora/core/offline/queuedCommand";
import { getReplicatedCollectionNames } from "@bielora/core/offline/replicatedCollections";
import { buildNewPart } from "@bielora/core/stock/newPart";
import { type Part, partFieldsSchema, PARTS } from "@bielora/core/stock/part";
import { memoize, Mutex } from "es-toolkit";
import { vi } from "vitest";

import type { FakeServer, Fault } from "./fakeServer";
import { createMemoryStorage } from "./memoryStorage";

const COMPANY_ID = "company";

export function buildPart(sku: string, quantity = 5): Part {
  const origin = { companyId: COMPANY_ID, actorId: "seed", moveId: `${sku}-move`, now: new Date() };
  return buildNewPart({ sku, quantity, fields: { title: "Alternator" } }, origin).part;
}

/** Advances the fake clock past every retry, snapshot and save. */
export async function waitUntilIdle(): Promise<void> {
  await vi.advanceTimersByTimeAsync(40_000);
}

/** What survives a restart, and what the tabs of one browser share. */
export function createDisk() {
  return {
    cache: new Map<string, string>(),
    queue: new Map<string, string>(),
    getLock: memoize((_name: string) => new Mutex()),
  };
}

/** A running app instance, for tests that use fake timers. */
export class Device {
  readonly faults: Fault[] = [];
  readonly acceptedCommandIds: string[] = [];
  database!: LocalDatabase;
  private process = { isRunning: true };
  private lastCommandId = "";

  constructor(
    private readonly server: FakeServer,
    readonly disk = createDisk(),
    private readonly userId = "user",
  ) {
    this.openDatabase();
  }

  setOnline(isOnline: boolean): Promise<void> {
    return this.database.setOnline(isOnline);
  }

  /** Kills the app without letting it save, and starts it again offline. */
  async restartApp(): Promise<void> {
    this.process.isRunning = false;
    this.database.close();
    this.disk.getLock.cache.clear();
    this.openDatabase();
    await this.database.waitUntilLoaded();
  }

  async submitCommand<Type extends CommandType>(type: Type, input: CommandInput<Type>) {
    await this.database.submitCommands([{ type, input }]);
    this.acceptedCommandIds.push(this.lastCommandId);
  }

  adjustQuantity(partId: string, delta: number): Promise<void> {
    return this.submitCommand("adjustQuantity", { partId, delta, reason: "adjust" });
  }

  /** Saves the part form with the version that this device shows. */
  renamePart(partId: string, title: string): Promise<void> {
    const part = this.getPart(partId)!;
    return this.submitCommand("updatePart", {
      partId,
      expectedVersion: part.version,
      fields: partFieldsSchema.parse({ ...part, title }),
      photos: [],
      typedQuantity: null,
    });
  }

  getPart(partId: string): Part | null {
    return this.database.view.getRecord(PARTS, partId);
  }

  getCommands(status: QueuedCommand["status"]): QueuedCommand[] {
    return this.database.view.commands.filter((command) => command.status === status);
  }

  private openDatabase(): void {
    const process = (this.process = { isRunning: true });
    const scope = { userId: this.userId, companyId: COMPANY_ID };
    this.database = new LocalDatabase({
      scope,
      collectionNames: getReplicatedCollectionNames("operator"),
      server: this.server.createConnection(scope, this.faults),
      cacheStorage: createMemoryStorage(this.disk.cache, () => process.isRunning),
      queueStorage: createMemoryStorage(this.disk.queue, () => process.isRunning),
      isQuotaShared: true,
      runWithLock: async (name, task) => {
        const lock = this.disk.getLock(name);
        await lock.acquire();
        await task().finally(() => lock.release());
      },
      generateId: () => (this.lastCommandId = randomUUID()),
      onChange() {},
    });
  }
}

/** Starts a device, lets it download everything and leaves it online. */
export async function startSyncedDevice(server: FakeServer, disk = createDisk()): Promise<Device> {
  const device = new Device(server, disk);
  await device.setOnline(true);
  await vi.advanceTimersByTimeAsync(2000);
  return device;
}

export async function reconnectDevice(device: Device): Promise<void> {
  await device.setOnline(true);
  await waitUntilIdle();
}
