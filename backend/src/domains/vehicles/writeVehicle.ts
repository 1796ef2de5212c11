import {
  buildVehicleKey,
  type Vehicle,
  VEHICLE_KEYS,
  VEHICLES,
} from "@bielora/core/vehicles/vehicle";
import { type DocumentReference, FieldValue, type WithFieldValue } from "firebase-admin/firestore";

import { type CompanyScope, getCollection } from "../../db/references";

/** A `Transaction` or a `WriteBatch`. */
interface DocumentWriter {
  create<T>(reference: DocumentReference<T>, data: WithFieldValue<T>): unknown;
}

/** Creates a vehicle and its key. The commit fails if the plate and VIN are already in use. */
export function writeVehicle(scope: CompanyScope, writer: DocumentWriter, vehicle: Vehicle): void {
  const key = buildVehicleKey(vehicle);
  writer.create(getCollection(scope, VEHICLE_KEYS).doc(key.id), key);
  writer.create(getCollection(scope, VEHICLES).doc(vehicle.id), {
    ...vehicle,
    updatedAt: FieldValue.serverTimestamp(),
  });
}
