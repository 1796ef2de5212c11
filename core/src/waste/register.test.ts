import { range, sumBy } from "es-toolkit";
import fc from "fast-check";
import { expect, test } from "vitest";

import {
  buildCorrection,
  canCorrectInRegister,
  planLoadCorrection,
  planShortfallChanges,
} from "./correction";
import { getOpenSteps, WASTE_STEPS, type WasteStep } from "./depollution";
import { getAvailableGrams, planLoadChanges } from "./load";
import {
  applyChanges,
  createEmptyTotals,
  type Direction,
  getBalanceGrams,
  getCurrentEntries,
  type RegisterChange,
  type RegisterEntry,
  sumMassGrams,
} from "./register";
import type { Shipment } from "./shipment";
import { suggestWasteEntry } from "./stepDefaults";
import { planVehicleChanges } from "./vehicleMovements";
import { materialCodeSchema, WASTE_CODES } from "./wasteCodes";
import { measureWaste, type WasteEntry } from "./wasteEntry";
import { buildYearlyReport } from "./yearlyReport";
import { buildVehicle, type Vehicle, type VehicleFields } from "../vehicles/vehicle";
import { applyStep, canTakePart, isAwaitingDepollution } from "../vehicles/vehicleState";

const SHIPMENT: Shipment = {
  carrier: "Haulage",
  destination: "Recycler",
  destinationPermit: "",
  operationCode: "R4",
  transportDocument: "",
};

/** Random arguments that every operation interprets in its own way. */
interface OperationArguments {
  index: number;
  amount: number;
  eventDate: string;
}

function selectItem<T>(items: readonly T[], index: number): T | undefined {
  return items[index % items.length];
}

/** An in-memory yard. Its register lags behind its vehicles until a task is processed. */
class YardSimulation {
  vehicles: Vehicle[] = [];
  wasteEntries: WasteEntry[] = [];
  /** The latest values of each waste line, tracked apart from the code under test. */
  wasteLines = new Map<string, { wasteCode: string; massGrams: number }>();
  entries: RegisterEntry[] = [];
  totals = createEmptyTotals("yard");

  receiveVehicle({ amount, eventDate }: OperationArguments) {
    const origin = {
      id: `v${this.vehicles.length}`,
      companyId: "yard",
      createdBy: "user",
      createdAt: new Date(0),
    };
    const fields = { plate: origin.id, vin: "", massKg: amount + 1, entryDate: eventDate };
    this.vehicles.push(buildVehicle(origin, fields as VehicleFields));
  }

  editVehicle({ index, amount, eventDate }: OperationArguments) {
    Object.assign(this.selectOpenVehicle(index) ?? {}, {
      massKg: amount + 1,
      entryDate: eventDate,
    });
  }

  recordStep(args: OperationArguments) {
    const vehicle = this.selectOpenVehicle(args.index);
    if (vehicle) this.addWasteEntry(vehicle, selectItem(WASTE_STEPS, args.amount)!, args, null);
  }

  completeChecklist(args: OperationArguments) {
    const vehicle = this.selectOpenVehicle(args.index);
    if (!vehicle) return;
    for (const step of getOpenSteps(vehicle.steps)) this.addWasteEntry(vehicle, step, args, null);
  }

  correctStep(args: OperationArguments) {
    const vehicle = this.selectOpenVehicle(args.index);
    const originals = this.wasteEntries.filter(
      (entry) => entry.vehicleId === vehicle?.id && !entry.correctsEntryId,
    );
    const original = selectItem(originals, args.amount);
    if (vehicle && original) this.addWasteEntry(vehicle, original.step, args, original.id);
  }

  closeVehicle({ index, amount, eventDate }: OperationArguments) {
    const hulk = { massKg: amount + 1, sentDate: eventDate, isWeighed: true, shipment: SHIPMENT };
    Object.assign(selectItem(this.vehicles.filter(canTakePart), index) ?? {}, {
      state: "closed",
      hulk,
    });
  }

  processTask({ index }: Pick<OperationArguments, "index">) {
    const vehicle = selectItem(this.vehicles, index);
    if (!vehicle) return;
    const wasteEntries = this.wasteEntries.filter((entry) => entry.vehicleId === vehicle.id);
    const registerEntries = this.entries.filter((entry) => entry.vehicleId === vehicle.id);
    this.appendChanges(planVehicleChanges({ vehicle, wasteEntries, registerEntries }, "user"));
  }

  processAllTasks() {
    this.vehicles.forEach((_vehicle, index) => this.processTask({ index }));
  }

  sendLoad({ index, amount, eventDate }: OperationArguments) {
    const wasteCode = selectItem(this.wasteEntries, index)?.wasteCode ?? "15 02 02";
    const massGrams = amount + 1;
    const laterEntries = getCurrentEntries(this.entries).filter(
      (entry) => entry.wasteCode === wasteCode && entry.eventDate > eventDate,
    );
    const availableGrams = getAvailableGrams(this.totals, wasteCode, laterEntries);
    const clearsBalance = index % 2 === 0 || massGrams > availableGrams;
    const fields = {
      wasteCode,
      massGrams,
      eventDate,
      clearsBalance,
      isWeighed: true,
      shipment: SHIPMENT,
    };
    this.appendChanges(
      planLoadChanges(availableGrams, `load${this.entries.length}`, fields, "user"),
    );
  }

  correctEntry({ index, amount, eventDate }: OperationArguments) {
    this.processAllTasks();
    const correctableEntries = getCurrentEntries(this.entries).filter((entry) =>
      canCorrectInRegister(entry, this.vehicles.find(({ id }) => id === entry.vehicleId)?.state),
    );
    const entry = selectItem(correctableEntries, index);
    if (!entry) return;
    const massGrams = entry.kind === "hulkSent" ? amount + 1 : amount;
    if (entry.kind === "wasteRemoved")
      this.wasteLines.set(entry.sourceKey, { ...entry, massGrams });
    const correction = buildCorrection(
      entry,
      { ...entry, massGrams, eventDate, reason: "Typo" },
      "user",
    );
    this.appendChanges(
      entry.vehicleId
        ? [correction]
        : planLoadCorrection(this.totals, entry, this.entries, correction),
    );
  }

  private selectOpenVehicle(index: number) {
    return selectItem(
      this.vehicles.filter(({ state }) => state !== "closed"),
      index,
    );
  }

  private addWasteEntry(
    vehicle: Vehicle,
    step: WasteStep,
    args: OperationArguments,
    correctsEntryId: string | null,
  ) {
    const entry: WasteEntry = {
      ...measureWaste({
        ...suggestWasteEntry(step, "hybrid", args.eventDate),
        quantityThousandths: args.amount,
      }),
      id: `w${this.wasteEntries.length}`,
      companyId: "yard",
      vehicleId: vehicle.id,
      correctsEntryId,
      recordedAt: new Date(this.wasteEntries.length),
      recordedBy: "user",
    };
    this.wasteEntries.push(entry);
    this.wasteLines.set(`wasteRemoved/${correctsEntryId ?? entry.id}`, entry);
    Object.assign(vehicle, applyStep(vehicle, entry));
  }

  private appendChanges(changes: RegisterChange[]) {
    const { totals, entries } = applyChanges(this.totals, changes, new Date(0));
    this.totals = totals;
    this.entries.push(...entries);
    const shortfalls = planShortfallChanges(totals, changes);
    if (shortfalls.length > 0) this.appendChanges(shortfalls);
  }
}

const operationArbitrary = fc.record({
  name: fc.constantFrom(
    "receiveVehicle",
    "editVehicle",
    "recordStep",
    "completeChecklist",
    "correctStep",
    "closeVehicle",
    "processTask",
    "sendLoad",
    "correctEntry",
  ),
  index: fc.nat(50),
  amount: fc.nat(2000),
  eventDate: fc.constantFrom("2026-06-01", "2026-12-31", "2027-01-02"),
});

function checkProperty(assertProperty: (yard: YardSimulation) => void) {
  const operations = fc.array(operationArbitrary, { minLength: 10, maxLength: 80, size: "max" });
  const property = fc.property(operations, (sequence) => {
    const yard = new YardSimulation();
    for (const { name, ...args } of sequence) yard[name](args);
    yard.processAllTasks();
    assertProperty(yard);
  });
  fc.assert(property, { seed: 160_104, numRuns: 100 });
}

test("for every code, what came in or was produced, less what left, is on site", () =>
  checkProperty(({ entries, totals }) => {
    for (const code of WASTE_CODES) {
      const codeEntries = getCurrentEntries(entries).filter((entry) => entry.wasteCode === code);
      const sumDirection = (direction: Direction) =>
        sumMassGrams(codeEntries.filter((entry) => entry.direction === direction));
      expect(getBalanceGrams(totals, code)).toBe(
        sumDirection("in") +
          sumDirection("produced") -
          sumDirection("treated") -
          sumDirection("out"),
      );
    }
  }));

test("the register holds each waste line exactly once", () =>
  checkProperty(({ entries, wasteLines }) => {
    const removals = getCurrentEntries(entries).filter(({ kind }) => kind === "wasteRemoved");
    for (const code of materialCodeSchema.options) {
      const hasCode = (record: { wasteCode: string }) => record.wasteCode === code;
      expect(sumMassGrams(removals.filter(hasCode))).toBe(
        sumMassGrams([...wasteLines.values()].filter(hasCode)),
      );
    }
  }));

test("the hazardous vehicle mass on site is that of the vehicles awaiting depollution", () =>
  checkProperty(({ vehicles, totals }) => {
    const expectedKg = sumBy(vehicles.filter(isAwaitingDepollution), ({ massKg }) => massKg);
    expect(getBalanceGrams(totals, "16 01 04")).toBe(expectedKg * 1000);
  }));

test("no hulk mass stays on site once every depolluted vehicle is closed", () =>
  checkProperty((yard) => {
    while (yard.vehicles.some(canTakePart))
      yard.closeVehicle({ index: 0, amount: 700, eventDate: "2027-01-02" });
    yard.processAllTasks();
    expect(getBalanceGrams(yard.totals, "16 01 06")).toBe(0);
  }));

test("a repeated task adds no entry", () =>
  checkProperty((yard) => {
    const entryCount = yard.entries.length;
    yard.processAllTasks();
    expect(yard.entries).toHaveLength(entryCount);
  }));

test("entry numbers are consecutive", () =>
  checkProperty(({ entries }) => {
    expect(entries.map((entry) => entry.number)).toEqual(range(1, entries.length + 1));
  }));

test("a year's entries lead from its opening stock to its closing stock", () =>
  checkProperty((yard) => {
    for (const year of [2026, 2027]) {
      const entries = yard.entries.filter((entry) => entry.reportYears.includes(year));
      const report = buildYearlyReport({
        year,
        entries,
        totals: yard.totals,
        shredderShares: null,
      });
      for (const row of report.codeRows) {
        expect(row.opening + row.in + row.produced - row.treated - row.out).toBe(row.closing);
      }
    }
  }));

test("no year closes with a negative mass of a material", () =>
  checkProperty(({ totals }) => {
    for (const code of materialCodeSchema.options) {
      expect(getBalanceGrams(totals, code, 2026)).toBeGreaterThanOrEqual(0);
      expect(getBalanceGrams(totals, code, 2027)).toBeGreaterThanOrEqual(0);
    }
  }));

test("a checklist filled in after the hulk left leaves no vehicle mass in the hulk's year", () => {
  const yard = new YardSimulation();
  yard.receiveVehicle({ index: 0, amount: 1200, eventDate: "2026-12-15" });
  yard.completeChecklist({ index: 0, amount: 1000, eventDate: "2027-01-05" });
  yard.closeVehicle({ index: 0, amount: 850, eventDate: "2026-12-28" });
  yard.processAllTasks();
  expect(yard.totals.netGramsByYear[2026]).toEqual({ "16 01 04": 0, "16 01 06": 0 });
});
