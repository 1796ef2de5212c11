import { randomUUID } from "node:crypto";

import { getCollection, readRequired } from "@bielora/backend/db/references";
import { sweepChannels } from "@bielora/backend/domains/channels/sync/sweepChannels";
import { syncPartChange } from "@bielora/backend/domains/channels/sync/syncPartChange";
import { CHANNELS, type ChannelSettings } from "@bielora/core/channels/channel";
import { getSyncJobId, SYNC_JOBS } from "@bielora/core/channels/syncJob";
import { type Part, PART_CONDITIONS, PARTS } from "@bielora/core/stock/part";

import { createMemoryConnector, type MemoryConnector } from "./memoryConnector";
import { insertPart } from "../../../../dev/seed/records/parts";
import { createTestCompany } from "../../../support/backend";

/** A company with an injected clock, and helpers that stand in for the trigger and the schedule. */
export async function createSyncFixture() {
  const channelConnectors: MemoryConnector[] = [];
  let nowMs = Date.now();
  const yard = await createTestCompany({
    dependencies: { channelConnectors, getNow: () => new Date(nowMs) },
  });
  const callChannels = (operation, input) => yard.admin.call("channels", operation, input);
  const readPart = (part: Part) => readRequired(getCollection(yard, PARTS).doc(part.id));
  const runSweep = () => sweepChannels(yard);

  async function createChannel(connector = createMemoryConnector()) {
    const id = randomUUID();
    channelConnectors.push(connector);
    await callChannels("createChannel", { channelId: id, providerId: connector.descriptor.id });
    return {
      id,
      connector,
      listings: connector.listings,
      readChannel: () => readRequired(getCollection(yard, CHANNELS).doc(id)),
      readJob: async (part: Part) =>
        (await getCollection(yard, SYNC_JOBS).doc(getSyncJobId(id, part.id)).get()).data(),
      saveConnection: (values = {}) => callChannels("saveConnection", { connectionId: id, values }),
      saveSettings: (settings: Partial<ChannelSettings>) =>
        callChannels("saveChannelSettings", {
          channelId: id,
          settings: { name: "Memory", markupBps: 0, conditions: PART_CONDITIONS, ...settings },
        }),
    };
  }

  /** Returns an enabled channel whose first backfill has finished. */
  async function addChannel(settings = {}, connector = createMemoryConnector()) {
    const channel = await createChannel(connector);
    await channel.saveConnection();
    await channel.saveSettings(settings);
    await callChannels("enableChannel", { channelId: channel.id });
    await runSweep();
    return channel;
  }

  /** Runs `write` and returns the trigger event for `part`, without delivering it. */
  async function captureChange(part: Part, write: () => Promise<unknown>) {
    const before = await readPart(part);
    await write();
    return { before, after: await readPart(part) };
  }

  const writePart = (part: Part, changes: Partial<Part>) =>
    captureChange(part, () => getCollection(yard, PARTS).doc(part.id).update(changes));
  const deliverChange = (change) => syncPartChange(yard, change);

  return {
    yard,
    callChannels,
    createChannel,
    addChannel,
    readPart,
    runSweep,
    captureChange,
    writePart,
    deliverChange,
    advanceSeconds: (seconds: number) => void (nowMs += seconds * 1000),
    async addPart(overrides: Partial<Part> = {}) {
      const part = await insertPart(yard, overrides);
      await deliverChange({ before: undefined, after: part });
      return part;
    },
    changePart: async (part: Part, changes: Partial<Part>) =>
      deliverChange(await writePart(part, changes)),
  };
}
