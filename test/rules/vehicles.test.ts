import { getCollection } from "@bielora/backend/db/references";
import { CERTIFICATES } from "@bielora/core/vehicles/certificate";
import { EMPTY_HOLDER_FIELDS, VEHICLE_HOLDERS } from "@bielora/core/vehicles/holder";
import {
  FUELS,
  getVehicleKeyId,
  PAPERS_STATUSES,
  type Vehicle,
  VEHICLE_KEYS,
  VEHICLE_STATES,
  VEHICLES,
} from "@bielora/core/vehicles/vehicle";
import { canTakePart } from "@bielora/core/vehicles/vehicleState";
import { REGISTER_TASKS } from "@bielora/core/waste/register";
import { OPERATION_CODES } from "@bielora/core/waste/shipment";
import { assertFails, assertSucceeds } from "@firebase/rules-unit-testing";
import {
  deleteDoc,
  type Firestore,
  getDoc,
  serverTimestamp,
  setDoc,
  updateDoc,
  writeBatch,
} from "firebase/firestore";
import { describe, test } from "vitest";

import { insertVehicle } from "../../dev/seed/records/vehicles";
import { createTestCompany } from "../support/backend";
import { connectAs, expectPermission } from "../support/rules";
import {
  buildCloseRequest,
  buildCreateRequest,
  buildUpdateRequest,
  commitCommand,
  getClientReference,
  SAMPLE_DATE,
  SAMPLE_SHIPMENT,
} from "../support/vehicleCommands";

const yard = await createTestCompany();
const { companyId } = yard;

function getReference(firestore: Firestore, collection: { name: string }, id: string) {
  return getClientReference(firestore, yard, collection, id);
}

/** Writes fields that no command would, together with a valid register task. */
function updateWithTask(vehicleId: string, fields: object) {
  const firestore = connectAs(yard.operator);
  const task = { companyId, requestedAt: serverTimestamp(), requestedBy: yard.operator.userId };
  return writeBatch(firestore)
    .update(getReference(firestore, VEHICLES, vehicleId), {
      ...fields,
      updatedAt: serverTimestamp(),
    })
    .set(getReference(firestore, REGISTER_TASKS, vehicleId), task)
    .commit();
}

test.each([
  [VEHICLES.name, "vehicles.read"],
  [VEHICLE_KEYS.name, "vehicles.write"],
  [VEHICLE_HOLDERS.name, "vehicles.write"],
  [CERTIFICATES.name, "vehicles.write"],
  ["certificateCounters", null],
] as const)("reading %s needs %s", (name, permission) =>
  expectPermission(yard, permission, (firestore) =>
    getDoc(getReference(firestore, { name }, "id")),
  ),
);

test.each([CERTIFICATES.name, "certificateCounters"])("no client writes %s", (name) =>
  expectPermission(yard, null, (firestore) =>
    setDoc(getReference(firestore, { name }, "id"), { companyId }),
  ),
);

describe("creating a vehicle", () => {
  test("needs vehicles.write", () =>
    expectPermission(yard, "vehicles.write", (firestore, userId) =>
      commitCommand(yard, buildCreateRequest(), { firestore, userId }),
    ));

  test("accepts every value that the form offers", async () => {
    const firestore = connectAs(yard.operator);
    const variants = [
      ...FUELS.map((fuel) => ({ fuel })),
      ...PAPERS_STATUSES.map((papers) => ({ papers })),
      { plate: "tü-ab 12/3", entryDate: "2024-02-29" },
    ];
    for (const fields of variants)
      await assertSucceeds(commitCommand(yard, buildCreateRequest(fields), { firestore }));
  });

  test.each([
    { vehicles: { state: "depolluted" } },
    { vehicles: { steps: { oil: "done" } } },
    { vehicles: { isImported: true } },
    { vehicles: { certificateDate: SAMPLE_DATE } },
    { vehicles: { createdBy: "other" } },
    { vehicles: { companyId: "other" } },
    { vehicles: { massKg: 0 } },
    { vehicles: { entryDate: "2026-02-29" } },
    { vehicles: { photos: [{}] } },
    { vehicles: { updatedAt: new Date(0) } },
    { vehicles: { plan: "premium" } },
    { vehicleKeys: null },
    { registerTasks: null },
  ])("is denied with %j", (overrides) =>
    assertFails(commitCommand(yard, buildCreateRequest(), { overrides })),
  );
});

describe("editing a vehicle", () => {
  async function buildPlateChange() {
    const vehicle = await insertVehicle(yard);
    return buildUpdateRequest(vehicle.id, { ...vehicle, plate: "99-D-1" });
  }

  test("needs vehicles.write", () =>
    expectPermission(yard, "vehicles.write", async (firestore, userId) =>
      commitCommand(yard, await buildPlateChange(), { firestore, userId }),
    ));

  test.each([
    { vehicles: { version: 1 } },
    { vehicles: { state: "depolluted" } },
    { vehicles: { certificateDate: SAMPLE_DATE } },
    { vehicles: { make: "" } },
    { registerTasks: null },
  ])("is denied with %j", async (overrides) =>
    assertFails(commitCommand(yard, await buildPlateChange(), { overrides })),
  );

  test.each(["set", "delete"])("is denied without the %s of its key", async (writeType) =>
    assertFails(
      commitCommand(yard, await buildPlateChange(), {
        filterWrite: (write) =>
          write.collectionName !== VEHICLE_KEYS.name || write.type !== writeType,
      }),
    ),
  );

  test.each(VEHICLE_STATES)("in the state %s is allowed unless it is closed", async (state) => {
    const request = updateWithTask((await insertVehicle(yard, { state })).id, {
      colour: "Red",
      version: 2,
    });
    await (state === "closed" ? assertFails(request) : assertSucceeds(request));
  });

  test("no client removes the document", async () => {
    const { id } = await insertVehicle(yard);
    await expectPermission(yard, null, (firestore) =>
      deleteDoc(getReference(firestore, VEHICLES, id)),
    );
  });
});

describe("deleting a vehicle", () => {
  async function writeTombstone(overrides: Partial<Vehicle>) {
    const vehicle = await insertVehicle(yard, overrides);
    await getCollection(yard, VEHICLE_KEYS).doc(getVehicleKeyId(vehicle)).delete();
    await updateWithTask(vehicle.id, { status: "deleted" });
  }

  test("needs vehicles.write", () =>
    expectPermission(yard, "vehicles.write", async (firestore, userId) => {
      const input = { vehicleId: (await insertVehicle(yard)).id };
      await commitCommand(yard, { type: "deleteVehicle", input }, { firestore, userId });
    }));

  test.each([{ state: "depolluting" }, { certificateDate: SAMPLE_DATE }] as const)(
    "is denied with %j",
    async (overrides) => {
      await assertFails(writeTombstone(overrides));
      await assertSucceeds(writeTombstone({}));
    },
  );
});

describe("a key in use", () => {
  test("cannot be deleted", async () => {
    const keyId = getVehicleKeyId(await insertVehicle(yard));
    await expectPermission(yard, null, (firestore) =>
      deleteDoc(getReference(firestore, VEHICLE_KEYS, keyId)),
    );
  });

  test("cannot be claimed by a second vehicle", async () => {
    const { plate, vin } = await insertVehicle(yard);
    const overrides = { vehicles: { plate, vin }, vehicleKeys: null };
    await assertFails(commitCommand(yard, buildCreateRequest(), { overrides }));
  });

  test("cannot be reassigned", async () => {
    const keyId = getVehicleKeyId(await insertVehicle(yard));
    await expectPermission(yard, null, (firestore) =>
      updateDoc(getReference(firestore, VEHICLE_KEYS, keyId), { vehicleId: "other" }),
    );
  });
});

describe("the move to dismantling", () => {
  async function startDismantling(firestore: Firestore, state: (typeof VEHICLE_STATES)[number]) {
    const { id } = await insertVehicle(yard, { state });
    await updateDoc(getReference(firestore, VEHICLES, id), {
      state: "dismantling",
      updatedAt: serverTimestamp(),
    });
  }

  test("needs stock.write", () =>
    expectPermission(yard, "stock.write", (firestore) =>
      startDismantling(firestore, "depolluted"),
    ));

  test.each(["received", "depolluting", "closed"] as const)("is denied from %s", (state) =>
    assertFails(startDismantling(connectAs(yard.admin), state)),
  );
});

describe("closing a vehicle", () => {
  const hulk = { sentDate: SAMPLE_DATE, massKg: 850, isWeighed: true, shipment: SAMPLE_SHIPMENT };

  async function buildClosing(shipment = SAMPLE_SHIPMENT) {
    return buildCloseRequest((await insertVehicle(yard, { state: "dismantling" })).id, {
      shipment,
    });
  }

  test("needs vehicles.write", () =>
    expectPermission(yard, "vehicles.write", async (firestore, userId) =>
      commitCommand(yard, await buildClosing(), { firestore, userId }),
    ));

  test.each(VEHICLE_STATES)("from %s follows the state table", async (state) => {
    const { id } = await insertVehicle(yard, { state });
    const request = updateWithTask(id, { state: "closed", hulk, closedAt: serverTimestamp() });
    await (canTakePart({ state }) ? assertSucceeds(request) : assertFails(request));
  });

  test("accepts every R/D code", async () => {
    const firestore = connectAs(yard.operator);
    for (const operationCode of OPERATION_CODES) {
      await assertSucceeds(
        commitCommand(yard, await buildClosing({ ...SAMPLE_SHIPMENT, operationCode }), {
          firestore,
        }),
      );
    }
  });

  test.each([
    { vehicles: { hulk: null } },
    { vehicles: { hulk: { ...hulk, massKg: 0 } } },
    { vehicles: { closedAt: new Date(0) } },
    { registerTasks: null },
  ])("is denied with %j", async (overrides) =>
    assertFails(commitCommand(yard, await buildClosing(), { overrides })),
  );
});

describe("saving a holder", () => {
  const holder = { ...EMPTY_HOLDER_FIELDS, name: "Westway Couriers Ltd" };

  function writeHolder(firestore: Firestore, vehicleId: string, overrides: object = {}) {
    const fields = { ...holder, companyId, version: 1, updatedAt: serverTimestamp(), ...overrides };
    return setDoc(getReference(firestore, VEHICLE_HOLDERS, vehicleId), fields);
  }

  test("needs vehicles.write", () =>
    expectPermission(yard, "vehicles.write", async (firestore, userId) => {
      const input = { vehicleId: (await insertVehicle(yard)).id, holder, expectedVersion: 0 };
      await commitCommand(yard, { type: "saveHolder", input }, { firestore, userId });
    }));

  test("must increment the version", async () => {
    const firestore = connectAs(yard.operator);
    const { id } = await insertVehicle(yard);
    await writeHolder(firestore, id);
    await assertFails(writeHolder(firestore, id));
    await assertSucceeds(writeHolder(firestore, id, { version: 2 }));
  });

  test("is denied for a closed vehicle", async () => {
    const { id } = await insertVehicle(yard, { state: "closed" });
    await assertFails(writeHolder(connectAs(yard.operator), id));
  });
});
