import { uniqBy } from "es-toolkit";
import { z } from "zod";

import { eventDateSchema, getEventYear } from "./eventDate";
import { buildWeighingDifference, getDifferenceSourceKey, massGramsSchema } from "./load";
import {
  getBalanceGrams,
  getCurrentEntries,
  type Movement,
  type RegisterChange,
  type RegisterEntry,
  type RegisterTotals,
  sumMassGrams,
} from "./register";
import { shipmentSchema } from "./shipment";
import { isWasteCodeValidOn, materialCodeSchema, wasteCodeSchema } from "./wasteCodes";
import { DomainError } from "../common/errors";
import { createTextSchema, parseInput } from "../common/validation";
import type { VehicleState } from "../vehicles/vehicle";

export const correctionFieldsSchema = z.object({
  /** 0 cancels the entry. */
  massGrams: massGramsSchema,
  isWeighed: z.boolean(),
  eventDate: eventDateSchema,
  /** Applied only to waste removed from a vehicle. */
  wasteCode: wasteCodeSchema,
  /** Applied only to an entry that has a shipment. */
  shipment: shipmentSchema.nullable(),
  reason: createTextSchema(200).min(1),
});
export type CorrectionFields = z.infer<typeof correctionFieldsSchema>;

/** An open vehicle's entries are corrected on the vehicle, and computed entries follow their inputs. */
export function canCorrectInRegister({ kind }: Movement, vehicleState?: VehicleState): boolean {
  if (kind === "wasteRemoved") return vehicleState === "closed";
  return kind === "loadSent" || kind === "hulkSent";
}

export function buildCorrection(
  entry: RegisterEntry,
  { reason, wasteCode, shipment, ...values }: CorrectionFields,
  recordedBy: string,
): RegisterChange {
  // A closed vehicle cannot be reopened, so its hulk cannot be cancelled.
  if (entry.kind === "hulkSent" && values.massGrams === 0)
    throw new DomainError("number-too-small");
  const movement: Movement = { ...entry, ...values };
  if (entry.shipment && shipment) movement.shipment = shipment;
  if (entry.kind === "wasteRemoved") {
    if (!isWasteCodeValidOn(wasteCode, values.eventDate))
      throw new DomainError("waste-code-not-valid");
    movement.wasteCode = parseInput(materialCodeSchema, wasteCode);
  }
  return { movement, recordedBy, replacedEntry: entry, correctionReason: reason };
}

/**
 * Corrects a load and its weighing difference: a load that emptied the site still does, a cancelled
 * load leaves no difference behind, and a heavier load never takes the balance below zero.
 */
export function planLoadCorrection(
  totals: RegisterTotals,
  load: RegisterEntry,
  relatedEntries: readonly RegisterEntry[],
  correction: RegisterChange,
): RegisterChange[] {
  const { movement } = correction;
  const difference = getCurrentEntries(relatedEntries).find(
    (entry) => entry.sourceKey === getDifferenceSourceKey(load),
  );
  const addedGrams = movement.massGrams - load.massGrams;

  function getDifferenceGrams(): number {
    if (movement.massGrams === 0) return 0;
    if (difference && load.massGrams > 0) return difference.massGrams + addedGrams;
    return Math.max(0, addedGrams - Math.max(0, getBalanceGrams(totals, load.wasteCode)));
  }

  const differenceGrams = getDifferenceGrams();
  const isUnchanged = difference
    ? difference.massGrams === differenceGrams && difference.eventDate === movement.eventDate
    : differenceGrams === 0;
  if (isUnchanged) return [correction];
  const differenceMovement = buildWeighingDifference(movement, differenceGrams);
  return [{ ...correction, movement: differenceMovement, replacedEntry: difference }, correction];
}

/** Returns a weighing difference for each year that closes below zero for `replacedEntry`'s code. */
function listShortfalls(
  totals: RegisterTotals,
  replacedEntry: RegisterEntry,
  correctedDate: string,
): Movement[] {
  const { number, wasteCode } = replacedEntry;
  const dates = [correctedDate, replacedEntry.eventDate];
  const shortfalls: Movement[] = [];
  for (const year of Object.keys(totals.netGramsByYear).sort().map(Number)) {
    const balanceGrams = getBalanceGrams(totals, wasteCode, year) + sumMassGrams(shortfalls);
    if (balanceGrams >= 0) continue;
    shortfalls.push({
      sourceKey: `weighingDifference/${number}/${year}`,
      kind: "weighingDifference",
      eventDate: dates.find((date) => getEventYear(date) === year) ?? `${year}-01-01`,
      wasteCode,
      massGrams: -balanceGrams,
      isWeighed: false,
      vehicleId: null,
      plate: "",
      vin: "",
      shipment: null,
    });
  }
  return shortfalls;
}

/**
 * A correction can lower waste that a load has already taken. The load is the better measurement, so
 * the shortfall is entered as a weighing difference. `totals` must include `changes`.
 */
export function planShortfallChanges(
  totals: RegisterTotals,
  changes: readonly RegisterChange[],
): RegisterChange[] {
  const changePerCode = uniqBy(changes, (change) => change.replacedEntry?.wasteCode);
  return changePerCode.flatMap(({ movement, replacedEntry, recordedBy }) => {
    if (!replacedEntry || !materialCodeSchema.safeParse(replacedEntry.wasteCode).success) return [];
    const shortfalls = listShortfalls(totals, replacedEntry, movement.eventDate);
    return shortfalls.map((shortfall) => ({ movement: shortfall, recordedBy }));
  });
}
