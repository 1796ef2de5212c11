import { randomInt, randomUUID } from "node:crypto";

import type { CompanyContext } from "@bielora/backend/auth/context";
import { writeVehicle } from "@bielora/backend/domains/vehicles/writeVehicle";
import { buildVehicle, EMPTY_INTAKE_FIELDS, type Vehicle } from "@bielora/core/vehicles/vehicle";
import { chunk } from "es-toolkit";

function buildSampleVehicle(
  { companyId, actorId, getNow }: CompanyContext,
  overrides: Partial<Vehicle> = {},
): Vehicle {
  const origin = { id: randomUUID(), companyId, createdBy: actorId, createdAt: getNow() };
  const vehicle = buildVehicle(origin, {
    ...EMPTY_INTAKE_FIELDS,
    plate: `141-D-${randomInt(10_000, 99_999)}`,
    vin: `VF15RB20A51${randomInt(100_000, 999_999)}`,
    make: "Renault",
    model: "Clio",
    year: 2014,
    fuel: "petrol",
    massKg: 1090,
    entryDate: getNow().toISOString().slice(0, 10),
  });
  return { ...vehicle, ...overrides };
}

/** Inserts one vehicle and its key per entry, without waste or register entries. */
export async function insertVehicles(
  context: CompanyContext,
  entries: Partial<Vehicle>[],
): Promise<Vehicle[]> {
  const vehicles = entries.map((overrides) => buildSampleVehicle(context, overrides));
  for (const page of chunk(vehicles, 250)) {
    const batch = context.firestore.batch();
    for (const vehicle of page) writeVehicle(context, batch, vehicle);
    await batch.commit();
  }
  return vehicles;
}

export async function insertVehicle(
  context: CompanyContext,
  overrides: Partial<Vehicle> = {},
): Promise<Vehicle> {
  return (await insertVehicles(context, [overrides]))[0] as Vehicle;
}
