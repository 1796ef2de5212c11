import { sortBy } from "es-toolkit";
import { z } from "zod";

import { WASTE_STEPS } from "./depollution";
import { eventDateSchema } from "./eventDate";
import { getWasteCodeDetails, materialCodeSchema } from "./wasteCodes";
import { type CompanyRecord, defineCollection } from "../common/collection";
import { multiplyAndRound } from "../common/money";

export const GRAMS_PER_KG = 1000;

export const WASTE_UNITS = ["kg", "l", "unit"] as const;
export type WasteUnit = (typeof WASTE_UNITS)[number];

export const STEP_STATUSES = ["done", "na"] as const;

export const wasteEntryFieldsSchema = z.object({
  step: z.enum(WASTE_STEPS),
  status: z.enum(STEP_STATUSES),
  /** Thousandths of `unit`. A step done with 0 yielded no waste: kept for reuse, or fired. */
  quantityThousandths: z.int().min(0).max(5_000_000),
  unit: z.enum(WASTE_UNITS),
  /** The factor that converts the quantity to mass. */
  gramsPerUnit: z.int().min(1).max(1_000_000),
  isWeighed: z.boolean(),
  wasteCode: materialCodeSchema,
  /** The date of the work, which precedes `recordedAt` for an entry queued offline. */
  eventDate: eventDateSchema,
});
export type WasteEntryFields = z.infer<typeof wasteEntryFieldsSchema>;

interface MeasuredWaste extends WasteEntryFields {
  isHazardous: boolean;
  massGrams: number;
}

/** Never updated or deleted. */
export interface WasteEntry extends CompanyRecord, MeasuredWaste {
  vehicleId: string;
  /** For a correction, the id of the original entry (never that of an earlier correction). */
  correctsEntryId: string | null;
  recordedAt: Date;
  recordedBy: string;
}

export const WASTE_ENTRIES = defineCollection<WasteEntry>("wasteEntries");

/** Adds the mass and hazard mark, and resets the values that `status` or `unit` make irrelevant. */
export function measureWaste(fields: WasteEntryFields): MeasuredWaste {
  const quantityThousandths = fields.status === "done" ? fields.quantityThousandths : 0;
  const gramsPerUnit = fields.unit === "kg" ? GRAMS_PER_KG : fields.gramsPerUnit;
  return {
    ...fields,
    quantityThousandths,
    gramsPerUnit,
    isWeighed: fields.isWeighed && fields.unit === "kg",
    isHazardous: getWasteCodeDetails(fields.wasteCode).isHazardous,
    massGrams: multiplyAndRound(quantityThousandths, gramsPerUnit, 1000),
  };
}

export function getOriginalEntryId(entry: WasteEntry): string {
  return entry.correctsEntryId ?? entry.id;
}

/** Replaces each entry by its latest correction, in the order of the originals. */
export function getCurrentWasteEntries(entries: readonly WasteEntry[]): WasteEntry[] {
  // A pending correction has the device's time, which may be earlier than its original's.
  const sortedEntries = sortBy(entries, [
    (entry) => entry.correctsEntryId !== null,
    (entry) => entry.recordedAt.getTime(),
  ]);
  return [...new Map(sortedEntries.map((entry) => [getOriginalEntryId(entry), entry])).values()];
}
