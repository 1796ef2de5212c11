import { z } from "zod";

import { eventDateSchema } from "./eventDate";
import {
  getBalanceGrams,
  type Movement,
  type RegisterChange,
  type RegisterTotals,
} from "./register";
import { shipmentSchema } from "./shipment";
import { materialCodeSchema } from "./wasteCodes";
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

/** Throws `load-exceeds-balance` if more leaves than is on site, unless the load clears it. */
export function planLoadChanges(
  totals: RegisterTotals,
  loadId: string,
  { clearsBalance, ...fields }: LoadFields,
  recordedBy: string,
): RegisterChange[] {
  const differenceGrams = fields.massGrams - getBalanceGrams(totals, fields.wasteCode);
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
