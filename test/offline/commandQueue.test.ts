import { MAX_PENDING_COMMANDS } from "@bielora/core/offline/localDatabase";
import { DEFAULT_PART_FIELDS, PARTS } from "@bielora/core/stock/part";
import { STOCK_MOVES } from "@bielora/core/stock/stockMove";
import { afterEach, beforeEach, expect, test, vi } from "vitest";

import {
  buildPart,
  Device,
  reconnectDevice,
  startSyncedDevice,
  waitUntilIdle,
} from "./support/device";
import { FakeServer } from "./support/fakeServer";

let server: FakeServer;
let device: Device;

beforeEach(async () => {
  vi.useFakeTimers();
  server = new FakeServer();
  server.putRecords(PARTS, [buildPart("P1", 5)]);
  device = await startSyncedDevice(server);
  await device.setOnline(false);
});

afterEach(() => vi.useRealTimers());

function buildAdjustment(delta: number) {
  return { type: "adjustQuantity" as const, input: { partId: "P1", delta, reason: "adjust" } };
}

test("an offline edit shows at once as pending and survives a restart", async () => {
  await device.adjustQuantity("P1", -1);
  await device.restartApp();

  expect(device.getPart("P1")?.quantity).toBe(4);
  expect(device.database.view.overlay.isPending(PARTS.name, "P1")).toBe(true);
});

test("a part created offline is found by search", async () => {
  const fields = { ...DEFAULT_PART_FIELDS, title: "Gearbox" };
  await device.submitCommand("createPart", { sku: "P2", fields, quantity: 1, photos: [] });

  expect(device.database.view.partSearch.search("gearbox").getItems()).toMatchObject([
    { id: "P2" },
  ]);
});

test("the local check counts earlier pending edits", async () => {
  await device.adjustQuantity("P1", -3);

  await expect(device.adjustQuantity("P1", -3)).rejects.toMatchObject({
    code: "insufficient-stock",
    params: { available: 2 },
  });
});

test("a batch with one invalid command queues nothing", async () => {
  const submission = device.database.submitCommands([buildAdjustment(-1), buildAdjustment(-5)]);

  await expect(submission).rejects.toMatchObject({ code: "insufficient-stock" });
  expect(device.disk.queue.size).toBe(0);
});

test("a submission past the queue limit is refused", async () => {
  const requests = Array.from({ length: MAX_PENDING_COMMANDS + 1 }, () => buildAdjustment(1));

  await expect(device.database.submitCommands(requests)).rejects.toMatchObject({
    code: "queue-full",
  });
});

test("a command that is resent after a lost reply is applied once", async () => {
  await device.adjustQuantity("P1", -1);
  device.faults.push("dropReply");
  await reconnectDevice(device);

  expect(server.receivedCommandIds).toHaveLength(2);
  expect(server.getRecords(PARTS)).toMatchObject([{ quantity: 4 }]);
  expect(server.getRecords(STOCK_MOVES)).toHaveLength(1);
  expect(device.database.view.commands).toEqual([]);
});

test.each([[[]], [["dropReply" as const]]])(
  "the displayed quantity never changes during a replay with faults %j",
  async (faults) => {
    await device.adjustQuantity("P1", -1);
    device.faults.push(...faults);
    await device.setOnline(true);

    const quantities = new Set();
    for (let elapsedMs = 0; elapsedMs < 4000; elapsedMs += 10) {
      await vi.advanceTimersByTimeAsync(10);
      quantities.add(device.getPart("P1")?.quantity);
    }
    expect([...quantities]).toEqual([4]);
  },
);

test("a device's successive edits of one record do not conflict", async () => {
  await device.renamePart("P1", "First");
  await device.submitCommand("patchPart", { partId: "P1", changes: { location: "B-2" } });
  await device.renamePart("P1", "Second");
  await reconnectDevice(device);

  expect(device.getCommands("rejected")).toEqual([]);
  expect(server.getRecords(PARTS)).toMatchObject([
    { title: "Second", location: "B-2", version: 4 },
  ]);
});

test("an edit built on a rejected edit does not overwrite a colleague's", async () => {
  await device.renamePart("P1", "First");
  await device.renamePart("P1", "Second");
  server.putRecords(PARTS, [{ ...buildPart("P1"), title: "Colleague's", version: 2 }]);
  await reconnectDevice(device);

  expect(device.getPart("P1")?.title).toBe("Colleague's");
  expect(device.getCommands("rejected")).toMatchObject([
    { error: { code: "version-conflict" }, input: { fields: { title: "First" } } },
    { error: { code: "earlier-edit-rejected" }, input: { fields: { title: "Second" } } },
  ]);
});

test("a rejected edit does not hold back an independent one", async () => {
  await device.renamePart("P1", "First");
  await device.adjustQuantity("P1", 2);
  server.putRecords(PARTS, [{ ...buildPart("P1", 5), version: 2 }]);
  await reconnectDevice(device);

  expect(server.getRecords(PARTS)).toMatchObject([{ title: "Alternator", quantity: 7 }]);
});

test("a replacement removes the rejected command", async () => {
  await device.adjustQuantity("P1", -5);
  server.putRecords(PARTS, [buildPart("P1", 2)]);
  await reconnectDevice(device);
  const [rejected] = device.getCommands("rejected");

  await device.database.submitCommands([buildAdjustment(-2)], rejected!.id);
  await device.restartApp();

  expect(device.database.view.commands).toMatchObject([{ input: { delta: -2 } }]);
});

test.each(["{", '{"type":"futureCommand"}'])(
  "the stored entry %s is kept and blocks nothing",
  async (value) => {
    await device.adjustQuantity("P1", -1);
    device.disk.queue.set("v1/user/company/unreadable", value);
    await device.restartApp();
    await reconnectDevice(device);

    expect(server.getRecords(PARTS)).toMatchObject([{ quantity: 4 }]);
    expect([...device.disk.queue.values()]).toEqual([value]);
  },
);

test("two tabs send each command once", async () => {
  await device.adjustQuantity("P1", -1);
  const otherTab = new Device(server, device.disk);
  await otherTab.adjustQuantity("P1", -2);
  await otherTab.setOnline(true);
  await reconnectDevice(device);

  expect(server.receivedCommandIds).toEqual([
    ...device.acceptedCommandIds,
    ...otherTab.acceptedCommandIds,
  ]);
});

test("another user of the device neither sees nor sends the waiting commands", async () => {
  await device.adjustQuantity("P1", -1);
  device.database.close();
  const nextUser = new Device(server, device.disk, "next-user");
  await nextUser.setOnline(true);
  await waitUntilIdle();

  expect(nextUser.database.view.commands).toEqual([]);
  expect(server.receivedCommandIds).toEqual([]);
  expect(device.disk.queue.size).toBe(1);
});
