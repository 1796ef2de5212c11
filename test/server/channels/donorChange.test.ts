import { createDonorTrigger } from "@bielora/backend/api/channels/donorTrigger";
import { getCollection } from "@bielora/backend/db/references";
import { VEHICLES } from "@bielora/core/vehicles/vehicle";
import { expect, test } from "vitest";

import { createApiClient } from "./support/apiClient";
import { createSyncFixture } from "./support/syncFixture";
import { insertVehicle } from "../../../dev/seed/records/vehicles";

const fixture = await createSyncFixture();
const { yard } = fixture;
const channel = await fixture.addChannel();

async function addDonorPart(overrides = {}) {
  return fixture.addPart({ vehicleId: (await insertVehicle(yard)).id, ...overrides });
}

/** Updates the donor of a part, and delivers the trigger's event. */
async function editDonor({ vehicleId }, changes) {
  const reference = getCollection(yard, VEHICLES).doc(vehicleId);
  const before = await reference.get();
  await reference.update(changes);
  await createDonorTrigger(() => yard).run({
    params: { companyId: yard.companyId, vehicleId },
    data: { before, after: await reference.get() },
  });
}

test("a corrected model reaches the listing", async () => {
  const part = await addDonorPart();
  await editDonor(part, { model: "Captur" });
  await fixture.runSweep();
  expect(channel.listings.get(part.sku).vehicle.model).toBe("Captur");
});

test("changedSince returns a part whose donor's year was corrected", async () => {
  const client = await createApiClient(yard);
  const part = await addDonorPart();
  const changedSince = new Date((await fixture.readPart(part)).updatedAt.getTime() + 1);
  await editDonor(part, { year: 2016 });
  const { body } = await client.get(`/v1/stock?changedSince=${changedSince.toISOString()}`);
  expect(body.items).toMatchObject([{ sku: part.sku, vehicle: { year: 2016 } }]);
});

test("a part that is not on offer gets no job", async () => {
  const part = await addDonorPart({ isUnlisted: true });
  await editDonor(part, { model: "Captur" });
  expect(await channel.readJob(part)).toBeUndefined();
});

test("a change of a private vehicle field writes no part", async () => {
  const part = await addDonorPart();
  const expected = await fixture.readPart(part);
  await editDonor(part, { massKg: 1200 });
  expect(await fixture.readPart(part)).toEqual(expected);
});
