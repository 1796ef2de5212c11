import { randomUUID } from "node:crypto";

import { getCollection, readRequired } from "@bielora/backend/db/references";
import {
  processRegisterTask,
  sweepRegisterTasks,
} from "@bielora/backend/domains/waste/registerTasks";
import type { VehicleFields } from "@bielora/core/vehicles/vehicle";
import { DEPOLLUTION_STEPS, type WasteStep } from "@bielora/core/waste/depollution";
import type { LoadFields } from "@bielora/core/waste/load";
import {
  getBalanceGrams,
  type MovementKind,
  REGISTER_TOTALS,
  REGISTER_TOTALS_ID,
  type RegisterEntry,
  WASTE_REGISTER,
} from "@bielora/core/waste/register";
import { formatRegisterCsv, renderReportHtml } from "@bielora/core/waste/reportDocuments";
import type { WasteCode } from "@bielora/core/waste/wasteCodes";
import { describe, expect, test } from "vitest";

import type { SeededCompany } from "../../dev/seed/accounts";
import { insertVehicle } from "../../dev/seed/records/vehicles";
import { createTestCompany } from "../support/backend";
import { connectAs } from "../support/rules";
import {
  buildCloseRequest,
  buildCreateRequest,
  buildUpdateRequest,
  buildWasteRequest,
  commitCommand,
  SAMPLE_DATE,
  SAMPLE_SHIPMENT,
} from "../support/vehicleCommands";

const OIL_CODE = "13 02 08";
const OIL_GRAMS = 4400;

async function receiveVehicle(yard: SeededCompany, overrides?: Partial<VehicleFields>) {
  const request = buildCreateRequest(overrides);
  await commitCommand(yard, request);
  return request.input;
}

async function createYardWithOil() {
  const yard = await createTestCompany();
  const { vehicleId, fields } = await receiveVehicle(yard);
  const oilEntryId = await commitCommand(yard, buildWasteRequest(vehicleId, "oil"));
  return { yard, vehicleId, fields, oilEntryId };
}

/** A 1,215 kg car that yields 60 kg of tyres, 15 of oil, 5 of coolant, 20 of fuel and an 850 kg hulk. */
async function createYardWithClosedVehicle(eventDate = SAMPLE_DATE, entryDate = eventDate) {
  const yard = await createTestCompany();
  const firestore = connectAs(yard.operator);
  const { vehicleId } = await receiveVehicle(yard, { entryDate });
  const kgByStep: Partial<Record<WasteStep, number>> = { tyres: 60, oil: 15, coolant: 5, fuel: 20 };
  for (const step of DEPOLLUTION_STEPS) {
    const quantityThousandths = (kgByStep[step] ?? 0) * 1000;
    await commitCommand(
      yard,
      buildWasteRequest(vehicleId, step, { unit: "kg", quantityThousandths, eventDate }),
      { firestore },
    );
  }
  await commitCommand(yard, buildCloseRequest(vehicleId), { firestore });
  return yard;
}

async function readStoredEntries(yard: SeededCompany) {
  const snapshot = await getCollection(yard, WASTE_REGISTER).orderBy("number").get();
  return snapshot.docs.map((document) => document.data());
}

async function readRegister(yard: SeededCompany) {
  await yard.operator.call("waste", "updateRegister", {});
  return readStoredEntries(yard);
}

async function findEntry(yard: SeededCompany, kind: MovementKind) {
  return (await readRegister(yard)).find((entry) => entry.kind === kind)!;
}

async function readBalance(yard: SeededCompany, code: WasteCode) {
  return getBalanceGrams(
    await readRequired(getCollection(yard, REGISTER_TOTALS).doc(REGISTER_TOTALS_ID)),
    code,
  );
}

function recordLoad(yard: SeededCompany, overrides: Partial<LoadFields>, loadId = randomUUID()) {
  const fields: LoadFields = {
    wasteCode: OIL_CODE,
    massGrams: 1000,
    isWeighed: true,
    clearsBalance: false,
    eventDate: SAMPLE_DATE,
    shipment: SAMPLE_SHIPMENT,
    ...overrides,
  };
  return yard.operator.call("waste", "recordLoad", { loadId, fields });
}

function correctMass(yard: SeededCompany, entry: RegisterEntry, massGrams: number) {
  const fields = { ...entry, massGrams, reason: "Weighbridge ticket" };
  return yard.admin.call("waste", "correctEntry", { entryNumber: entry.number, fields });
}

function getReport(yard: SeededCompany) {
  return yard.operator.call("waste", "getYearlyReport", { year: 2026 });
}

describe("vehicle commands", () => {
  test("become numbered entries with their own date and author", async () => {
    const { yard } = await createYardWithOil();
    const origin = { eventDate: SAMPLE_DATE, recordedBy: yard.operator.userId };
    expect(await readRegister(yard)).toMatchObject([
      { ...origin, number: 1, direction: "in", wasteCode: "16 01 04", massGrams: 1_215_000 },
      { ...origin, number: 2, direction: "produced", wasteCode: OIL_CODE, massGrams: OIL_GRAMS },
    ]);
  });

  test("are entered once when their trigger runs twice at the same time", async () => {
    const { yard, vehicleId } = await createYardWithOil();
    await Promise.all([processRegisterTask(yard, vehicleId), processRegisterTask(yard, vehicleId)]);
    expect(await readStoredEntries(yard)).toHaveLength(2);
  });

  test("are entered by the sweep when no trigger ran", async () => {
    const { yard } = await createYardWithOil();
    await sweepRegisterTasks(yard);
    expect(await readStoredEntries(yard)).toHaveLength(2);
  });

  test("reject a second vehicle with the same plate and VIN", async () => {
    const { yard, fields } = await createYardWithOil();
    await expect(receiveVehicle(yard, { vin: fields.vin, plate: "12 d 3456" })).rejects.toThrow(
      "duplicate-vehicle",
    );
  });

  test("reject a step that another device has recorded", async () => {
    const { yard, vehicleId } = await createYardWithOil();
    await expect(commitCommand(yard, buildWasteRequest(vehicleId, "oil"))).rejects.toThrow(
      "step-already-recorded",
    );
  });

  test("correct the arrival when the vehicle's mass is edited", async () => {
    const { yard, vehicleId, fields } = await createYardWithOil();
    const originalEntries = await readRegister(yard);
    await commitCommand(yard, buildUpdateRequest(vehicleId, { ...fields, massKg: 1300 }));
    expect(await readRegister(yard)).toEqual([
      ...originalEntries,
      expect.objectContaining({ number: 3, correctsNumber: 1, massGrams: 1_300_000 }),
    ]);
  });

  test("cancel an entry when its step is corrected to not applicable", async () => {
    const { yard, vehicleId, oilEntryId } = await createYardWithOil();
    await readRegister(yard);
    await commitCommand(yard, buildWasteRequest(vehicleId, "oil", { status: "na" }, oilEntryId));
    expect((await readRegister(yard)).at(-1)).toMatchObject({ correctsNumber: 2, massGrams: 0 });
  });

  test("cancel the arrival of a deleted vehicle", async () => {
    const yard = await createTestCompany();
    const { vehicleId } = await receiveVehicle(yard);
    await readRegister(yard);
    await commitCommand(yard, { type: "deleteVehicle", input: { vehicleId } });
    expect(await getReport(yard)).toMatchObject({
      lastEntryNumber: 2,
      receivedVehicleCount: 0,
      codeRows: [],
    });
  });

  test("enter only the hulk of an imported vehicle", async () => {
    const yard = await createTestCompany();
    const { id } = await insertVehicle(yard, { state: "dismantling", isImported: true });
    await commitCommand(yard, buildCloseRequest(id));
    expect(await readRegister(yard)).toMatchObject([
      { kind: "hulkProduced", massGrams: 850_000 },
      { kind: "hulkSent", massGrams: 850_000, shipment: SAMPLE_SHIPMENT },
    ]);
  });
});

describe("a load", () => {
  test("is recorded once when its request repeats", async () => {
    const { yard } = await createYardWithOil();
    const loadId = randomUUID();
    await recordLoad(yard, { massGrams: 1000 }, loadId);
    await recordLoad(yard, { massGrams: 1000 }, loadId);
    expect(await readBalance(yard, OIL_CODE)).toBe(OIL_GRAMS - 1000);
  });

  test("is refused when its request repeats with other values", async () => {
    const { yard } = await createYardWithOil();
    const loadId = randomUUID();
    await recordLoad(yard, { massGrams: 1000 }, loadId);
    await expect(recordLoad(yard, { massGrams: 2000 }, loadId)).rejects.toThrow(
      "load-already-recorded",
    );
  });

  test("cannot exceed what is on site", async () => {
    const { yard } = await createYardWithOil();
    await expect(recordLoad(yard, { massGrams: OIL_GRAMS + 1 })).rejects.toThrow(
      "load-exceeds-balance",
    );
  });

  test("cannot be dated in the future", async () => {
    const { yard } = await createYardWithOil();
    await expect(recordLoad(yard, { eventDate: "2099-01-01" })).rejects.toThrow("date-in-future");
  });

  test.each([4000, 5000])(
    "of %i g that empties the site books the difference",
    async (massGrams) => {
      const { yard } = await createYardWithOil();
      await recordLoad(yard, { massGrams, clearsBalance: true });
      expect((await findEntry(yard, "weighingDifference")).massGrams).toBe(massGrams - OIL_GRAMS);
      expect(await readBalance(yard, OIL_CODE)).toBe(0);
    },
  );
});

describe("a backdated load", () => {
  const LATER_DATE = "2026-12-01";

  async function createYardWithLaterOil() {
    const { yard } = await createYardWithOil();
    const { vehicleId } = await receiveVehicle(yard);
    const laterEntryId = await commitCommand(
      yard,
      buildWasteRequest(vehicleId, "oil", { eventDate: LATER_DATE }),
    );
    return { yard, vehicleId, laterEntryId };
  }

  test("that empties the site keeps the waste produced after its date", async () => {
    const { yard } = await createYardWithLaterOil();
    await recordLoad(yard, { massGrams: 4000, clearsBalance: true });
    expect(await readBalance(yard, OIL_CODE)).toBe(OIL_GRAMS);
  });

  test("cannot include waste produced after its date", async () => {
    const { yard } = await createYardWithLaterOil();
    await expect(recordLoad(yard, { massGrams: OIL_GRAMS + 1 })).rejects.toThrow(
      "load-exceeds-balance",
    );
  });

  test("can include waste whose date was corrected to an earlier one", async () => {
    const { yard, vehicleId, laterEntryId } = await createYardWithLaterOil();
    await readRegister(yard);
    await commitCommand(yard, buildWasteRequest(vehicleId, "oil", {}, laterEntryId));
    await recordLoad(yard, { massGrams: 2 * OIL_GRAMS });
    expect(await readBalance(yard, OIL_CODE)).toBe(0);
  });

  test("cannot include waste that a later load took", async () => {
    const { yard } = await createYardWithOil();
    await recordLoad(yard, { massGrams: OIL_GRAMS, eventDate: LATER_DATE });
    await expect(recordLoad(yard, { massGrams: 1 })).rejects.toThrow("load-exceeds-balance");
  });
});

describe("a correction", () => {
  test("that lowers waste which has already left keeps the balance at zero", async () => {
    const { yard, vehicleId, oilEntryId } = await createYardWithOil();
    await recordLoad(yard, { massGrams: OIL_GRAMS });
    await commitCommand(
      yard,
      buildWasteRequest(vehicleId, "oil", { quantityThousandths: 1000 }, oilEntryId),
    );
    await readRegister(yard);
    expect(await readBalance(yard, OIL_CODE)).toBe(0);
  });

  test("cannot date a hulk before the vehicle's entry", async () => {
    const yard = await createYardWithClosedVehicle();
    const hulk = { ...(await findEntry(yard, "hulkSent")), eventDate: "2020-01-01" };
    await expect(correctMass(yard, hulk, hulk.massGrams)).rejects.toThrow("date-before-entry");
  });

  test("that cancels a load also cancels its weighing difference", async () => {
    const { yard } = await createYardWithOil();
    await recordLoad(yard, { massGrams: 50_000, clearsBalance: true });
    await correctMass(yard, await findEntry(yard, "loadSent"), 0);
    expect(await readBalance(yard, OIL_CODE)).toBe(OIL_GRAMS);
  });

  test("cannot replace the same entry twice", async () => {
    const { yard } = await createYardWithOil();
    await recordLoad(yard, {});
    const load = await findEntry(yard, "loadSent");
    await correctMass(yard, load, 2000);
    await expect(correctMass(yard, load, 2000)).rejects.toThrow("entry-already-corrected");
  });

  test("of an open vehicle's entry is refused in the register", async () => {
    const { yard } = await createYardWithOil();
    await expect(correctMass(yard, await findEntry(yard, "wasteRemoved"), 1)).rejects.toThrow(
      "entry-not-correctable",
    );
  });

  test("of a hulk also corrects the mass taken off in dismantling", async () => {
    const yard = await createYardWithClosedVehicle();
    const hulk = await findEntry(yard, "hulkSent");
    await correctMass(yard, hulk, 900_000);
    expect((await readRegister(yard)).slice(-2)).toMatchObject([
      { correctsNumber: hulk.number, massGrams: 900_000, recordedBy: yard.admin.userId },
      { kind: "partsRemoved", massGrams: 215_000, correctionReason: "" },
    ]);
  });
});

describe("the yearly report", () => {
  test("gives 85.0% and 94.1% for the documented example", async () => {
    const yard = await createYardWithClosedVehicle();
    const loads = [
      ["16 01 03", 60_000, "R3"],
      [OIL_CODE, 15_000, "R1"],
      ["16 01 14", 5000, "D1"],
      ["13 07 01", 20_000, "R1"],
    ] as const;
    for (const [wasteCode, massGrams, operationCode] of loads) {
      await recordLoad(yard, {
        wasteCode,
        massGrams,
        shipment: { ...SAMPLE_SHIPMENT, operationCode },
      });
    }
    const shares = { recycledBps: 8300, energyRecoveredBps: 1000 };
    await yard.operator.call("waste", "saveShredderShares", { year: 2026, shares });
    expect(await getReport(yard)).toMatchObject({
      massBalance: { vehicleMass: 1_100_000, reused: 170_000 },
      rates: { recycling: 850, recovery: 941 },
    });
  });

  test("has no rates without the shredder's figures", async () => {
    expect((await getReport(await createYardWithClosedVehicle())).rates).toBeNull();
  });

  test("does not count as reuse the waste that was removed in an earlier year", async () => {
    const report = await getReport(await createYardWithClosedVehicle("2025-12-30"));
    expect(report.massBalance).toMatchObject({ vehicleCount: 1, reused: 170_000, stored: 80_000 });
  });

  test("does not count as reuse the waste that was recorded in a later year", async () => {
    const report = await getReport(await createYardWithClosedVehicle("2027-01-05", SAMPLE_DATE));
    expect(report.massBalance).toMatchObject({ reused: 170_000, stored: 80_000 });
  });

  test("keeps a destination as text in the PDF and the CSV file", async () => {
    const { yard } = await createYardWithOil();
    await recordLoad(yard, { shipment: { ...SAMPLE_SHIPMENT, destination: "=<b>Oil</b>" } });
    expect(renderReportHtml(await getReport(yard), yard.company, new Date())).toContain(
      "=&lt;b&gt;Oil",
    );
    expect(formatRegisterCsv(await readRegister(yard), yard.company)).toContain("'=<b>Oil");
  });
});
