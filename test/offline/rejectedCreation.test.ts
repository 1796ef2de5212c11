import type { QueuedCommand } from "@bielora/core/offline/queuedCommand";
import { DEFAULT_PART_FIELDS, PARTS } from "@bielora/core/stock/part";
import {
  buildVehicle,
  EMPTY_INTAKE_FIELDS,
  type Vehicle,
  VEHICLES,
} from "@bielora/core/vehicles/vehicle";
import { afterEach, beforeEach, describe, expect, test, vi } from "vitest";

import {
  buildPart,
  type Device,
  reconnectDevice,
  startSyncedDevice,
  waitUntilIdle,
} from "./support/device";
import { FakeServer } from "./support/fakeServer";

const SKU = "AB1";
const PART_NOT_CREATED = { code: "part-not-created", params: { sku: SKU } };

let server: FakeServer;
let device: Device;

function putDonor(state: Vehicle["state"]): void {
  const origin = { id: "donor", companyId: "company", createdBy: "seed", createdAt: new Date() };
  server.putRecords(VEHICLES, [{ ...buildVehicle(origin, EMPTY_INTAKE_FIELDS), state }]);
}

function findRejected(type: QueuedCommand["type"]): QueuedCommand {
  return device.getCommands("rejected").find((command) => command.type === type)!;
}

function retryCommand(type: QueuedCommand["type"]): Promise<void> {
  const { id, input } = findRejected(type);
  return device.database.submitCommands([{ type, input }], id);
}

beforeEach(async () => {
  vi.useFakeTimers();
  server = new FakeServer();
  putDonor("dismantling");
  device = await startSyncedDevice(server);
  await device.setOnline(false);

  const fields = { ...DEFAULT_PART_FIELDS, title: "Gearbox", vehicleId: "donor" };
  await device.submitCommand("createPart", { sku: SKU, fields, quantity: 1, photos: [] });
  await device.adjustQuantity(SKU, 2);
  await device.submitCommand("patchPart", { partId: SKU, changes: { location: "B-2" } });
});

afterEach(() => vi.useRealTimers());

describe("when another phone has used the stock number", () => {
  beforeEach(async () => {
    server.putRecords(PARTS, [buildPart(SKU, 5)]);
    await reconnectDevice(device);
  });

  test("the queued quantity change and bin move leave the other part unchanged", () => {
    expect(server.getRecords(PARTS)).toMatchObject([{ quantity: 5, location: "" }]);
    expect(device.getCommands("rejected")).toMatchObject([
      { error: { code: "stock-number-in-use" } },
      { error: PART_NOT_CREATED },
      { error: PART_NOT_CREATED },
    ]);
  });

  test("the quantity change cannot be retried, even after the creation is discarded", async () => {
    await device.database.discardCommands([findRejected("createPart").id]);

    await expect(retryCommand("adjustQuantity")).rejects.toMatchObject(PART_NOT_CREATED);
  });

  test("a form that was open during the rejection cannot save to the other part", async () => {
    await expect(device.renamePart(SKU, "Gearbox JH3")).rejects.toMatchObject(PART_NOT_CREATED);
  });

  test("the other part can be edited once the creation is discarded", async () => {
    await device.database.discardCommands([findRejected("createPart").id]);
    await device.adjustQuantity(SKU, -1);
    await waitUntilIdle();

    expect(server.getRecords(PARTS)).toMatchObject([{ quantity: 4 }]);
  });
});

test("retrying a rejected creation allows its edits to be retried", async () => {
  putDonor("closed");
  await reconnectDevice(device);
  putDonor("dismantling");
  await waitUntilIdle();

  await retryCommand("createPart");
  await retryCommand("adjustQuantity");
  await waitUntilIdle();

  expect(server.getRecords(PARTS)).toMatchObject([{ title: "Gearbox", quantity: 3 }]);
});
