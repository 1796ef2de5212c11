import { VEHICLES } from "@bielora/core/vehicles/vehicle";
import { DEPOLLUTION_STEPS, WASTE_STEPS } from "@bielora/core/waste/depollution";
import { SHREDDER_FIGURES } from "@bielora/core/waste/massBalance";
import { REGISTER_TASKS, REGISTER_TOTALS, WASTE_REGISTER } from "@bielora/core/waste/register";
import { getWasteCodeDetails, materialCodeSchema } from "@bielora/core/waste/wasteCodes";
import { WASTE_ENTRIES } from "@bielora/core/waste/wasteEntry";
import { assertFails, assertSucceeds } from "@firebase/rules-unit-testing";
import { deleteDoc, getDoc, setDoc, updateDoc } from "firebase/firestore";
import { describe, expect, test } from "vitest";

import { insertVehicle } from "../../dev/seed/records/vehicles";
import { createTestCompany } from "../support/backend";
import { connectAs, expectPermission } from "../support/rules";
import {
  buildWasteRequest,
  commitCommand,
  getClientReference,
  SAMPLE_DATE,
} from "../support/vehicleCommands";

const yard = await createTestCompany();

async function buildOilRequest() {
  return buildWasteRequest((await insertVehicle(yard)).id, "oil");
}

test.each([
  [WASTE_ENTRIES.name, "vehicles.read"],
  [WASTE_REGISTER.name, "waste.manage"],
  [REGISTER_TOTALS.name, "waste.manage"],
  [REGISTER_TASKS.name, null],
  [SHREDDER_FIGURES.name, null],
] as const)("reading %s needs %s", (name, permission) =>
  expectPermission(yard, permission, (firestore) =>
    getDoc(getClientReference(firestore, yard, { name }, "1")),
  ),
);

test.each([WASTE_REGISTER, REGISTER_TOTALS, SHREDDER_FIGURES])(
  "no client writes $name",
  (collection) =>
    expectPermission(yard, null, (firestore) =>
      setDoc(getClientReference(firestore, yard, collection, "1"), {
        companyId: yard.companyId,
        number: 1,
      }),
    ),
);

test.each([WASTE_REGISTER, REGISTER_TASKS, WASTE_ENTRIES])(
  "no client deletes $name",
  (collection) =>
    expectPermission(yard, null, (firestore) =>
      deleteDoc(getClientReference(firestore, yard, collection, "1")),
    ),
);

test("no client updates a waste entry", async () => {
  const entryId = await commitCommand(yard, await buildOilRequest());
  await expectPermission(yard, null, (firestore) =>
    updateDoc(getClientReference(firestore, yard, WASTE_ENTRIES, entryId), { isWeighed: true }),
  );
});

describe("recording waste", () => {
  test("needs vehicles.write", () =>
    expectPermission(yard, "vehicles.write", async (firestore, userId) =>
      commitCommand(yard, await buildOilRequest(), { firestore, userId }),
    ));

  test("takes a vehicle through every step to the depolluted state", async () => {
    const firestore = connectAs(yard.operator);
    const { id } = await insertVehicle(yard);
    for (const step of WASTE_STEPS)
      await commitCommand(yard, buildWasteRequest(id, step), { firestore });
    expect((await getDoc(getClientReference(firestore, yard, VEHICLES, id))).get("state")).toBe(
      "depolluted",
    );
  });

  test("accepts every code with its hazard mark", async () => {
    const firestore = connectAs(yard.operator);
    const { id } = await insertVehicle(yard);
    const entryId = await commitCommand(yard, buildWasteRequest(id, "other"), { firestore });
    for (const wasteCode of materialCodeSchema.options) {
      const eventDate = getWasteCodeDetails(wasteCode).validFrom ?? SAMPLE_DATE;
      await assertSucceeds(
        commitCommand(yard, buildWasteRequest(id, "other", { wasteCode, eventDate }, entryId), {
          firestore,
        }),
      );
    }
  });

  test.each([
    { vehicles: null },
    { wasteEntries: null },
    { registerTasks: null },
    { registerTasks: { requestedBy: "other" } },
    { vehicles: { state: "depolluted" } },
    { vehicles: { state: "received" } },
    { vehicles: { steps: { oil: "na" } } },
    {
      vehicles: {
        state: "depolluted",
        steps: Object.fromEntries(DEPOLLUTION_STEPS.map((step) => [step, "done"])),
      },
    },
    { wasteEntries: { massGrams: 1 } },
    { wasteEntries: { isHazardous: false } },
    { wasteEntries: { wasteCode: "16 01 04" } },
    { wasteEntries: { recordedBy: "other" } },
    { wasteEntries: { recordedAt: new Date(0) } },
    { wasteEntries: { number: 1 } },
  ])("is denied with %j", async (overrides) =>
    assertFails(commitCommand(yard, await buildOilRequest(), { overrides })),
  );

  test("cannot correct another vehicle's entry", async () => {
    const foreignEntryId = await commitCommand(yard, await buildOilRequest());
    const { id } = await insertVehicle(yard);
    await assertFails(commitCommand(yard, buildWasteRequest(id, "oil", {}, foreignEntryId)));
  });
});
