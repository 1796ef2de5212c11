import { DomainError } from "@bielora/core/common/errors";
import { getVehicleKeyId, type Vehicle, type VehicleFields } from "@bielora/core/vehicles/vehicle";

/** Throws `duplicate-vehicle` from the replica, so that the form shows it before anything is queued. */
export function requireUniqueVehicle(
  vehicles: readonly Vehicle[],
  vehicleId: string,
  fields: VehicleFields,
): void {
  const keyId = getVehicleKeyId(fields);
  if (vehicles.some((vehicle) => vehicle.id !== vehicleId && getVehicleKeyId(vehicle) === keyId)) {
    throw new DomainError("duplicate-vehicle");
  }
}
