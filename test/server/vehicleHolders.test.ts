import { getCollection } from "@bielora/backend/db/references";
import { EMPTY_HOLDER_FIELDS, VEHICLE_HOLDERS } from "@bielora/core/vehicles/holder";
import { expect, test } from "vitest";

import { insertVehicle } from "../../dev/seed/records/vehicles";
import { createTestCompany } from "../support/backend";

test("the last holder of a closed vehicle can be erased", async () => {
  const yard = await createTestCompany();
  const { id: vehicleId } = await insertVehicle(yard, { state: "closed" });
  const reference = getCollection(yard, VEHICLE_HOLDERS).doc(vehicleId);
  await reference.set({ ...EMPTY_HOLDER_FIELDS, name: "Westway Couriers Ltd" });

  await yard.operator.call("vehicles", "eraseHolder", { vehicleId });

  expect((await reference.get()).exists).toBe(false);
});
