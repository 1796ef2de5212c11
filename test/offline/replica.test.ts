import { CURSOR_OVERLAP_MS, LISTENER_LIMIT } from "@bielora/core/offline/replicaSync";
import { PARTS } from "@bielora/core/stock/part";
import { range, sortBy } from "es-toolkit";
import { afterEach, beforeEach, expect, test, vi } from "vitest";

import {
  buildPart,
  Device,
  reconnectDevice,
  startSyncedDevice,
  waitUntilIdle,
} from "./support/device";
import { FakeServer } from "./support/fakeServer";

const PART_COUNT = 3 * LISTENER_LIMIT;

let server: FakeServer;

function buildParts(count: number, quantity = 5) {
  return range(count).map((index) => buildPart(`P${index}`, quantity));
}

function getStatus(device: Device) {
  return device.database.getStatuses()[PARTS.name];
}

function expectEqualToServer(device: Device): void {
  expect(sortBy(device.database.view.getRecords(PARTS), ["id"])).toEqual(
    sortBy(server.getRecords(PARTS), ["id"]),
  );
}

async function downloadFirstPage(): Promise<Device> {
  const device = new Device(server);
  await device.setOnline(true);
  while (!getStatus(device)?.progress) await vi.advanceTimersToNextTimerAsync();
  return device;
}

/** Returns a new device that was restarted after it stored the first page of its download. */
async function interruptFirstDownload(): Promise<Device> {
  const device = await downloadFirstPage();
  await device.setOnline(false);
  await waitUntilIdle();
  await device.restartApp();
  return device;
}

beforeEach(async () => {
  vi.useFakeTimers();
  server = new FakeServer();
  server.putRecords(PARTS, buildParts(PART_COUNT));
  await waitUntilIdle();
});

afterEach(() => vi.useRealTimers());

test("the first download reports progress and is usable as it arrives", async () => {
  const device = await downloadFirstPage();

  expect(getStatus(device)).toMatchObject({
    isComplete: false,
    progress: { receivedCount: 250, totalCount: PART_COUNT },
  });
  expect(device.getPart("P0")).not.toBeNull();
});

test("the second page is requested before the first is indexed", async () => {
  const device = new Device(server);
  const listChanges = server.listChanges.bind(server);
  const hasFirstPartByRequest: boolean[] = [];
  vi.spyOn(server, "listChanges").mockImplementation(async (request) => {
    // The Firebase SDK also yields before it sends a request.
    await Promise.resolve();
    hasFirstPartByRequest.push(device.getPart("P0") !== null);
    return listChanges(request);
  });
  await reconnectDevice(device);

  expect(hasFirstPartByRequest).toEqual([false, false, true]);
});

test("an interrupted first download continues as a full download after its last page", async () => {
  const device = await interruptFirstDownload();
  const listSpy = vi.spyOn(server, "listChanges");
  await reconnectDevice(device);

  expect(listSpy.mock.calls.map(([request]) => request)).toMatchObject([
    { sinceMs: 0, pageToken: { id: expect.any(String) } },
    { sinceMs: 0, pageToken: { id: expect.any(String) } },
  ]);
});

test("a record that changes while the first download is interrupted arrives", async () => {
  const device = await interruptFirstDownload();
  server.putRecords(PARTS, buildParts(100, 9));
  await waitUntilIdle();
  await reconnectDevice(device);

  expectEqualToServer(device);
});

test("a late commit before the last page of an interrupted first download arrives", async () => {
  const earlierTimestamp = new Date(Date.now() - CURSOR_OVERLAP_MS / 2);
  server.putRecords(PARTS, buildParts(PART_COUNT, 9));
  const device = await interruptFirstDownload();
  server.putRecords(PARTS, [buildPart("LATE")], earlierTimestamp);
  await reconnectDevice(device);

  expectEqualToServer(device);
});

test("an offline restart loads every record from storage", async () => {
  const device = await startSyncedDevice(server);
  await device.restartApp();

  expect(getStatus(device)?.isComplete).toBe(true);
  expectEqualToServer(device);
});

test("a restart reads only the records that changed", async () => {
  const device = await startSyncedDevice(server);
  await device.restartApp();
  server.putRecords(PARTS, buildParts(10, 9));
  server.readCount = 0;
  await reconnectDevice(device);

  expect(server.readCount).toBe(10);
});

test("more changes than the listener holds all arrive", async () => {
  const device = await startSyncedDevice(server);
  server.putRecords(PARTS, buildParts(LISTENER_LIMIT + 100, 9));
  await waitUntilIdle();

  expectEqualToServer(device);
});

test("a replica reads nothing during a bulk write", async () => {
  const device = await startSyncedDevice(server);
  server.readCount = 0;
  await device.database.runBulkWrite(async () => {
    server.putRecords(PARTS, buildParts(10, 9));
    await waitUntilIdle();
    expect(server.readCount).toBe(0);
  });
});

test("a replica catches up after a bulk write that failed", async () => {
  const device = await startSyncedDevice(server);
  const writing = device.database.runBulkWrite(async () => {
    server.putRecords(PARTS, buildParts(10, 9));
    throw new Error("Connection lost");
  });
  await expect(writing).rejects.toThrow("Connection lost");
  await waitUntilIdle();

  expectEqualToServer(device);
});

test("a write that commits after one with a later timestamp still arrives", async () => {
  const device = await startSyncedDevice(server);
  const earlierTimestamp = new Date(Date.now() - CURSOR_OVERLAP_MS / 2);
  server.putRecords(PARTS, [buildPart("P1", 9)]);
  await vi.advanceTimersByTimeAsync(2000);
  await device.restartApp();
  server.putRecords(PARTS, [buildPart("P2", 9)], earlierTimestamp);
  await reconnectDevice(device);

  expect(device.getPart("P2")?.quantity).toBe(9);
});

test("a tombstone removes the part from lookups and search", async () => {
  const device = await startSyncedDevice(server);
  server.putRecords(PARTS, [{ ...buildPart("P1"), status: "deleted" }]);
  await waitUntilIdle();

  expect(device.getPart("P1")).toBeNull();
  expect(device.database.view.partSearch.search("").totalCount).toBe(PART_COUNT - 1);
});

test("a change rewrites only its chunk and the manifest", async () => {
  const device = await startSyncedDevice(server);
  const writeSpy = vi.spyOn(device.disk.cache, "set");
  server.putRecords(PARTS, [buildPart("P1", 9)]);
  await waitUntilIdle();

  expect(writeSpy).toHaveBeenCalledTimes(2);
});

test.each([
  ["missing", (cache: Map<string, string>, key: string) => cache.delete(key)],
  ["corrupt", (cache: Map<string, string>, key: string) => cache.set(key, "{")],
])("a %s chunk is downloaded and stored again", async (_name, damageEntry) => {
  vi.spyOn(console, "warn").mockImplementationOnce(() => {});
  const device = await startSyncedDevice(server);
  damageEntry(device.disk.cache, "replica/v1/user/company/parts/1");
  await device.restartApp();
  expect(getStatus(device)?.isComplete).toBe(false);

  await reconnectDevice(device);
  await device.restartApp();
  expectEqualToServer(device);
});

test("a second tab takes over saving when the first one closes", async () => {
  const firstTab = await startSyncedDevice(server);
  const secondTab = await startSyncedDevice(server, firstTab.disk);
  firstTab.database.close();
  server.putRecords(PARTS, [buildPart("NEW")]);
  await waitUntilIdle();
  await secondTab.restartApp();

  expectEqualToServer(secondTab);
});

test("starting as another user removes the previous user's replica", async () => {
  const { database, disk } = await startSyncedDevice(server);
  database.close();
  const nextUser = new Device(server, disk, "next");
  await waitUntilIdle();

  expect(nextUser.database.view.getRecords(PARTS)).toEqual([]);
  expect([...disk.cache.keys()].filter((key) => key.includes("/user/"))).toEqual([]);
});
