import { DomainError } from "@bielora/core/common/errors";
import { DEFAULT_PART_FIELDS, PARTS } from "@bielora/core/stock/part";
import { STOCK_MOVES } from "@bielora/core/stock/stockMove";
import { EMPTY_HOLDER_FIELDS } from "@bielora/core/vehicles/holder";
import { vehicleFieldsSchema, VEHICLES } from "@bielora/core/vehicles/vehicle";
import { suggestWasteEntry } from "@bielora/core/waste/stepDefaults";
import { sortBy, sumBy } from "es-toolkit";
import fc from "fast-check";
import { afterEach, expect, test, vi } from "vitest";

import { buildPart, type Device, startSyncedDevice, waitUntilIdle } from "./support/device";
import { FakeServer, LATENCY_MS } from "./support/fakeServer";
import { generateYardData } from "../bench/support/yardData";

const VEHICLE_FIELDS = vehicleFieldsSchema.parse(generateYardData(1, 1).vehicles[0]);

/** `choice` is 0, 1 or 2, so that the two devices often act on the same record. */
const ACTIONS: Record<string, (device: Device, choice: number) => unknown> = {
  addStock: (device, choice) => device.adjustQuantity(`P${choice}`, 2),
  removeStock: (device, choice) => device.adjustQuantity(`P${choice}`, -1),
  renamePart: (device, choice) => device.renamePart(`P${choice}`, `Title ${Date.now()}`),
  movePart: (device, choice) =>
    device.submitCommand("patchPart", { partId: `P${choice}`, changes: { location: "B-1" } }),
  createPart: (device, choice) =>
    device.submitCommand("createPart", {
      sku: `N${choice}`,
      fields: { ...DEFAULT_PART_FIELDS, title: "Door" },
      quantity: 1,
      photos: [],
    }),
  removeCreatedStock: (device, choice) => device.adjustQuantity(`N${choice}`, -1),
  createVehicle: (device) =>
    device.submitCommand("createVehicle", {
      vehicleId: "vehicle",
      fields: VEHICLE_FIELDS,
      photos: [],
      holder: EMPTY_HOLDER_FIELDS,
    }),
  recordWaste: (device, choice) =>
    device.submitCommand("recordWaste", {
      vehicleId: "vehicle",
      fields: suggestWasteEntry(
        (["oil", "fuel", "tyres"] as const)[choice]!,
        "petrol",
        "2026-01-05",
      ),
      expectsOpenStep: true,
      correctsEntryId: null,
    }),
  dropRequest: (device) => device.faults.push("dropRequest"),
  dropReply: (device) => device.faults.push("dropReply"),
  setConnection: (device, choice) => device.setOnline(choice > 0),
  async restartApp(device, choice) {
    await device.restartApp();
    await device.setOnline(choice > 0);
  },
};

const stepArbitrary = fc.record({
  deviceIndex: fc.nat(1),
  action: fc.constantFrom(...Object.keys(ACTIONS)),
  choice: fc.nat(2),
  // 1.5 latencies ends between a commit and its reply.
  pauseMs: fc.constantFrom(0, 10, 1.5 * LATENCY_MS, 200, 1500),
});

afterEach(() => vi.useRealTimers());

test("two devices converge, and every command is applied once or is rejected", async () => {
  vi.useFakeTimers();
  const totals = { resentCount: 0, rejectedCount: 0 };
  const scenario = fc.array(stepArbitrary, { maxLength: 60, size: "max" });

  const property = fc.asyncProperty(scenario, async (steps) => {
    vi.clearAllTimers();
    const server = new FakeServer();
    server.putRecords(PARTS, [buildPart("P0", 0), buildPart("P1", 0), buildPart("P2", 0)]);
    const devices = [await startSyncedDevice(server), await startSyncedDevice(server)];

    for (const { deviceIndex, action, choice, pauseMs } of steps) {
      try {
        await ACTIONS[action]!(devices[deviceIndex]!, choice);
      } catch (error) {
        // The local check refused the edit, so it was never queued.
        if (!(error instanceof DomainError) || error.code === "invalid-input") throw error;
      }
      await vi.advanceTimersByTimeAsync(pauseMs);
    }
    for (const device of devices) {
      device.faults.length = 0;
      await device.setOnline(true);
    }
    await waitUntilIdle();
    for (const device of devices) await device.restartApp();

    const acceptedIds = devices.flatMap((device) => device.acceptedCommandIds);
    const rejectedIds = devices
      .flatMap((device) => device.getCommands("rejected"))
      .map(({ id }) => id);
    expect([...server.appliedCommandIds, ...rejectedIds].sort()).toEqual(acceptedIds.sort());
    for (const { view } of devices.map((device) => device.database)) {
      expect(view.commands.filter(({ status }) => status !== "rejected")).toEqual([]);
      expect(sortBy(view.getRecords(PARTS), ["id"])).toEqual(
        sortBy(server.getRecords(PARTS), ["id"]),
      );
      expect(view.getRecords(VEHICLES)).toEqual(server.getRecords(VEHICLES));
    }
    for (const part of server.getRecords(PARTS)) {
      const moves = server.getRecords(STOCK_MOVES).filter((move) => move.partId === part.id);
      expect(sumBy(moves, (move) => move.delta)).toBe(part.quantity);
    }
    totals.rejectedCount += rejectedIds.length;
    totals.resentCount +=
      server.receivedCommandIds.length - new Set(server.receivedCommandIds).size;
  });
  await fc.assert(property, { seed: 20270108, numRuns: 60 });

  expect(totals.rejectedCount).toBeGreaterThan(20);
  expect(totals.resentCount).toBeGreaterThan(20);
});
