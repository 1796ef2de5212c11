import { VEHICLE_HOLDERS } from "@bielora/core/vehicles/holder";

import { type CompanyScope, getCollection } from "../../db/references";

/** Allowed in every vehicle state. An issued certificate keeps its own copy of the holder. */
export async function eraseHolder(
  scope: CompanyScope,
  { vehicleId }: { vehicleId: string },
): Promise<void> {
  await getCollection(scope, VEHICLE_HOLDERS).doc(vehicleId).delete();
}
