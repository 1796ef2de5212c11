import { randomUUID } from "node:crypto";

import { DEFAULT_PART_FIELDS } from "@bielora/core/stock/part";
import { EMPTY_HOLDER_FIELDS } from "@bielora/core/vehicles/holder";
import { EMPTY_INTAKE_FIELDS } from "@bielora/core/vehicles/vehicle";
import { suggestWasteEntry } from "@bielora/core/waste/stepDefaults";

import type { Random } from "../../support/random";
import { pickDevice, pickPart, type SoakContext } from "../soakContext";

const VEHICLE_FIELDS = {
  ...EMPTY_INTAKE_FIELDS,
  plate: "1234 BCD",
  make: "Seat",
  model: "Ibiza",
  year: 2012,
  fuel: "diesel",
  massKg: 1100,
  entryDate: "2026-03-02",
} as const;

export function createPart(context: SoakContext, random: Random): Promise<void> {
  return pickDevice(context, random, "stock.write").submitCommand({
    type: "createPart",
    input: {
      sku: random.fillPattern("D-????####"),
      fields: {
        ...DEFAULT_PART_FIELDS,
        title: "Radiator",
        priceCents: random.nextInt(500, 20_000),
      },
      quantity: random.nextInt(1, 5),
      photos: [],
    },
  });
}

export function adjustQuantity(context: SoakContext, random: Random): Promise<void> {
  const device = pickDevice(context, random, "stock.write");
  const delta = random.pickItem([-1, 1, 1, 2]);
  return device.submitCommand({
    type: "adjustQuantity",
    input: { partId: pickPart(device, random).id, delta, reason: "adjust" },
  });
}

export function setQuantity(context: SoakContext, random: Random): Promise<void> {
  const device = pickDevice(context, random, "stock.write");
  const { id: partId, quantity: expectedQuantity } = pickPart(device, random);
  return device.submitCommand({
    type: "setQuantity",
    input: { partId, expectedQuantity, quantity: random.nextInt(0, 5), reason: "adjust" },
  });
}

export function changePrice(context: SoakContext, random: Random): Promise<void> {
  const device = pickDevice(context, random, "stock.write");
  const { id: partId, version: expectedVersion } = pickPart(device, random);
  const fields = { priceCents: random.nextInt(500, 20_000) };
  return device.submitCommand({
    type: "updatePart",
    input: { partId, expectedVersion, fields, typedQuantity: null },
  });
}

/** Both commands lead to numbered entries in the waste register. */
export async function receiveVehicle(context: SoakContext, random: Random): Promise<void> {
  const device = pickDevice(context, random, "vehicles.write");
  const vehicleId = randomUUID();
  const fields = { ...VEHICLE_FIELDS, vin: random.fillPattern("VSSZZZ6JZCR######") };
  await device.submitCommand({
    type: "createVehicle",
    input: { vehicleId, fields, photos: [], holder: EMPTY_HOLDER_FIELDS },
  });
  const wasteFields = suggestWasteEntry("battery", fields.fuel, fields.entryDate);
  await device.submitCommand({
    type: "recordWaste",
    input: { vehicleId, fields: wasteFields, correctsEntryId: null, expectsOpenStep: true },
  });
}
