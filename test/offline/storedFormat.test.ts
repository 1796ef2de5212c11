import { PARTS } from "@bielora/core/stock/part";
import { afterEach, beforeEach, expect, test, vi } from "vitest";

import sample from "./samples/deviceStorageV1.json";
import { buildPart, createDisk, Device, reconnectDevice } from "./support/device";
import { FakeServer } from "./support/fakeServer";

// The sample is what release 1.0 stored on a device. Never regenerate it; add a newer one beside it.

let server: FakeServer;
let device: Device;

beforeEach(async () => {
  vi.useFakeTimers();
  server = new FakeServer();
  device = new Device(server, {
    ...createDisk(),
    cache: new Map(Object.entries(sample.cache)),
    queue: new Map(Object.entries(sample.queue)),
  });
  await device.database.waitUntilLoaded();
});

afterEach(() => vi.useRealTimers());

test("a version 1 replica opens with its pending commands applied", () => {
  expect(device.database.getStatuses()[PARTS.name]?.isComplete).toBe(true);
  expect(device.getPart("P1")).toMatchObject({ quantity: 4, createdAt: expect.any(Date) });
});

test("a version 1 rejected command keeps its values and reason", () => {
  expect(device.getCommands("rejected")).toMatchObject([
    { input: { fields: { title: "Rejected title" } }, error: { code: "version-conflict" } },
  ]);
});

test("version 1 pending commands replay", async () => {
  server.putRecords(PARTS, [{ ...buildPart("P1", 5), version: 2 }]);
  await reconnectDevice(device);

  expect(server.appliedCommandIds).toHaveLength(5);
});
