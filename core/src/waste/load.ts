import { groupBy, sumBy } from "es-toolkit";
import { z } from "zod";

import { eventDateSchema } from "./eventDate";
import {
  getBalanceGrams,
  getSignedMassGrams,
  type Movement,
  type RegisterChange,
  type RegisterTotals,
} from "./register";
import { shipmentSchema } from "./shipment";
import { materialCodeSchema, type WasteCode } from "./wasteCodes";
import { DomainError } from "../common/errors";

export const massGramsSchema = z.int().min(0).max(100_000_000);

export const loadFieldsSchema = z.object({
  wasteCode: materialCodeSchema,
  massGrams: massGramsSchema.min(1),
  isWeighed: z.boolean(),
  /** True if none of this waste is left. The difference to the balance is then booked. */
  clearsBalance: z.boolean(),
  eventDate: eventDateSchema,
  shipment: shipmentSchema,
});
export type LoadFields = z.infer<typeof loadFieldsSchema>;

export function getLoadSourceKey(loadId: string): string {
  return `loadSent/${loadId}`;
}

export function getDifferenceSourceKey(load: Movement): string {
  return `weighingDifference/${load.sourceKey}`;
}

export function buildWeighingDifference(load: Movement, massGrams: number): Movement {
  const sourceKey = getDifferenceSourceKey(load);
  return { ...load, sourceKey, kind: "weighingDifference", massGrams, shipment: null };
}

/**
 * Returns the most that a load can take: the lowest balance at the end of its date or any later day.
 * `laterMovements` are the current entries of `code` that are dated after the load.
 */
export function getAvailableGrams(
  totals: RegisterTotals,
  code: WasteCode,
  laterMovements: Movement[],
): number {
  const movementsByDate = groupBy(laterMovements, (movement) => movement.eventDate);
  let balanceGrams = getBalanceGrams(totals, code);
  let availableGrams = balanceGrams;
  for (const date of Object.keys(movementsByDate).sort().reverse()) {
    balanceGrams -= sumBy(movementsByDate[date] ?? [], getSignedMassGrams);
    availableGrams = Math.min(availableGrams, balanceGrams);
  }
  return availableGrams;
}

/** Throws `load-exceeds-balance` if the load exceeds `availableGrams`, unless it clears the balance. */
export function planLoadChanges(
  availableGrams: number,
  loadId: string,
  { clearsBalance, ...fields }: LoadFields,
  recordedBy: string,
): RegisterChange[] {
  const differenceGrams = fields.massGrams - availableGrams;
  if (differenceGrams > 0 && !clearsBalance) throw new DomainError("load-exceeds-balance");
  const load: Movement = {
    ...fields,
    sourceKey: getLoadSourceKey(loadId),
    kind: "loadSent",
    vehicleId: null,
    plate: "",
    vin: "",
  };
  const hasDifference = clearsBalance && differenceGrams !== 0;
  const movements = hasDifference ? [buildWeighingDifference(load, differenceGrams), load] : [load];
  return movements.map((movement) => ({ movement, recordedBy }));
}
