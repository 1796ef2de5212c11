import { isEqual, keyBy, pick, sortBy } from "es-toolkit";

import { DEPOLLUTION_STEPS } from "./depollution";
import {
  getCurrentEntries,
  type Movement,
  type MovementKind,
  type RegisterChange,
  type RegisterEntry,
  sumMassGrams,
} from "./register";
import { DEPOLLUTED_VEHICLE_CODE, RECEIVED_VEHICLE_CODE } from "./wasteCodes";
import {
  getCurrentWasteEntries,
  getOriginalEntryId,
  GRAMS_PER_KG,
  type WasteEntry,
} from "./wasteEntry";
import type { Hulk, Vehicle } from "../vehicles/vehicle";
import { isAwaitingDepollution } from "../vehicles/vehicleState";

export interface VehicleHistory {
  vehicle: Vehicle;
  wasteEntries: readonly WasteEntry[];
  registerEntries: readonly RegisterEntry[];
}

type MovementValues = Pick<Movement, "eventDate" | "massGrams"> & Partial<Movement>;

function buildMovement(vehicle: Vehicle, kind: MovementKind, values: MovementValues): Movement {
  const isWholeVehicle = kind === "vehicleReceived" || kind === "vehicleDepolluted";
  return {
    sourceKey: `${kind}/${vehicle.id}`,
    kind,
    wasteCode: isWholeVehicle ? RECEIVED_VEHICLE_CODE : DEPOLLUTED_VEHICLE_CODE,
    isWeighed: false,
    vehicleId: vehicle.id,
    plate: vehicle.plate,
    vin: vehicle.vin,
    shipment: null,
    ...values,
  };
}

function getWasteSourceKey(entry: WasteEntry): string {
  return `wasteRemoved/${getOriginalEntryId(entry)}`;
}

function buildWasteMovement(vehicle: Vehicle, entry: WasteEntry): Movement {
  return buildMovement(vehicle, "wasteRemoved", {
    ...pick(entry, ["eventDate", "wasteCode", "massGrams", "isWeighed"]),
    sourceKey: getWasteSourceKey(entry),
  });
}

function buildHulkSentMovement(vehicle: Vehicle, hulk: Hulk): Movement {
  return buildMovement(vehicle, "hulkSent", {
    eventDate: hulk.sentDate,
    massGrams: hulk.massKg * GRAMS_PER_KG,
    isWeighed: hulk.isWeighed,
    shipment: hulk.shipment,
  });
}

/** Returns the date on which the last of the nine steps was first recorded. */
function getChecklistDate(vehicle: Vehicle, wasteEntries: WasteEntry[]): string {
  return DEPOLLUTION_STEPS.map(
    (step) => wasteEntries.find((entry) => entry.step === step)?.eventDate ?? "",
  ).reduce((latestDate, date) => (date > latestDate ? date : latestDate), vehicle.entryDate);
}

/** Depollution turns a hazardous vehicle into its removed waste and a non-hazardous remainder. */
function buildDepollutionMovements(
  vehicle: Vehicle,
  checklistDate: string,
  removals: Movement[],
  hulkSent: Movement | null,
): Movement[] {
  // A checklist that was filled in late can be dated after the hulk left.
  const eventDate =
    hulkSent && hulkSent.eventDate < checklistDate ? hulkSent.eventDate : checklistDate;
  const massGrams = vehicle.massKg * GRAMS_PER_KG;
  const removedGrams = sumMassGrams(
    removals.filter((removal) => removal.eventDate <= checklistDate),
  );
  return [
    buildMovement(vehicle, "vehicleDepolluted", { eventDate, massGrams }),
    buildMovement(vehicle, "hulkProduced", {
      eventDate,
      massGrams: Math.max(0, massGrams - removedGrams),
    }),
  ];
}

/** Books the difference between the estimated remainder and the hulk, so that nothing stays on site. */
function buildClosingMovements(
  vehicle: Vehicle,
  hulkSent: Movement,
  estimateGrams: number,
): Movement[] {
  const { eventDate, massGrams } = hulkSent;
  // An imported vehicle has no estimate, so its whole hulk is produced on the day that it leaves.
  const surplusKind = vehicle.isImported ? "hulkProduced" : "weighingDifference";
  return [
    buildMovement(vehicle, "partsRemoved", {
      eventDate,
      massGrams: Math.max(0, estimateGrams - massGrams),
    }),
    buildMovement(vehicle, surplusKind, {
      eventDate,
      massGrams: Math.max(0, massGrams - estimateGrams),
    }),
    hulkSent,
  ];
}

/** Returns every movement that the register must hold for the vehicle, including those of no mass. */
function getExpectedMovements(
  vehicle: Vehicle,
  wasteEntries: WasteEntry[],
  currentEntries: Partial<Record<string, RegisterEntry>>,
): Movement[] {
  function applyManualCorrection(movement: Movement): Movement {
    const entry = currentEntries[movement.sourceKey];
    return entry?.correctionReason ? entry : movement;
  }

  const removals = wasteEntries.map((entry) =>
    applyManualCorrection(buildWasteMovement(vehicle, entry)),
  );
  const hulkSent =
    vehicle.hulk && applyManualCorrection(buildHulkSentMovement(vehicle, vehicle.hulk));
  const movements = [...removals];
  if (!vehicle.isImported) {
    const massGrams = vehicle.status === "deleted" ? 0 : vehicle.massKg * GRAMS_PER_KG;
    const arrival = { eventDate: vehicle.entryDate, massGrams };
    movements.unshift(buildMovement(vehicle, "vehicleReceived", arrival));
  }
  if (!vehicle.isImported && !isAwaitingDepollution(vehicle)) {
    const checklistDate = getChecklistDate(vehicle, wasteEntries);
    movements.push(...buildDepollutionMovements(vehicle, checklistDate, removals, hulkSent));
  }
  if (hulkSent) {
    const estimateGrams = sumMassGrams(movements.filter(({ kind }) => kind === "hulkProduced"));
    movements.push(...buildClosingMovements(vehicle, hulkSent, estimateGrams));
  }
  return sortBy(movements, ["eventDate"]);
}

function isRecorded(movement: Movement, entry: RegisterEntry | undefined): boolean {
  return entry ? isEqual({ ...entry, ...movement }, entry) : movement.massGrams === 0;
}

/**
 * Returns the entries and corrections that bring the register up to date with a vehicle. The result
 * depends only on stored state, so repeated, late and reordered calls all converge.
 */
export function planVehicleChanges(history: VehicleHistory, actorId: string): RegisterChange[] {
  const { vehicle } = history;
  const wasteEntries = getCurrentWasteEntries(history.wasteEntries);
  const wasteEntriesByKey = keyBy(wasteEntries, getWasteSourceKey);
  const currentEntries = keyBy(
    getCurrentEntries(history.registerEntries),
    (entry) => entry.sourceKey,
  );

  function getAuthor({ kind, sourceKey }: Movement): string {
    if (kind === "vehicleReceived" && !currentEntries[sourceKey]) return vehicle.createdBy;
    return wasteEntriesByKey[sourceKey]?.recordedBy ?? actorId;
  }

  return getExpectedMovements(vehicle, wasteEntries, currentEntries)
    .filter((movement) => !isRecorded(movement, currentEntries[movement.sourceKey]))
    .map((movement) => ({
      movement,
      recordedBy: getAuthor(movement),
      replacedEntry: currentEntries[movement.sourceKey],
    }));
}
