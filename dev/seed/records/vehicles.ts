import { randomInt } from "node:crypto";

import type { CompanyContext } from "@bielora/backend/auth/context";
import { getCollection } from "@bielora/backend/db/references";
import { type Vehicle, VEHICLES } from "@bielora/core/vehicles/vehicle";
import { FieldValue } from "firebase-admin/firestore";

export async function insertVehicle(
  context: CompanyContext,
  overrides: Partial<Vehicle> = {},
): Promise<Vehicle> {
  const vehicles = getCollection(context, VEHICLES);
  const vehicle: Vehicle = {
    id: vehicles.doc().id,
    companyId: context.companyId,
    plate: `141-D-${randomInt(10_000, 99_999)}`,
    vin: `VF15RB20A51${randomInt(100_000, 999_999)}`,
    make: "Renault",
    model: "Clio",
    year: 2014,
    fuel: "petrol",
    massKg: 1090,
    entryDate: context.getNow().toISOString().slice(0, 10),
    state: "received",
    steps: {},
    closedAt: null,
    createdBy: context.actorId,
    createdAt: context.getNow(),
    updatedAt: context.getNow(),
    version: 1,
    ...overrides,
  };
  await vehicles.doc(vehicle.id).set({ ...vehicle, updatedAt: FieldValue.serverTimestamp() });
  return vehicle;
}
