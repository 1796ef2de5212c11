import { z } from "zod";

import { DEFAULT_PART_FIELDS, type PartFields, partFieldsSchema } from "./part";
import { buildPartTitle } from "./partNames";
import type { Language } from "../common/language";
import type { Vehicle } from "../vehicles/vehicle";

const itemSchema = partFieldsSchema.pick({
  partType: true,
  side: true,
  grade: true,
  priceCents: true,
});

/** Several parts taken from one vehicle and put in one bin. */
export const dismantlingSchema = z.object({
  location: partFieldsSchema.shape.location,
  items: z.array(itemSchema),
});
export type Dismantling = z.infer<typeof dismantlingSchema>;

/** A part type on one side of a vehicle. */
export type PartPosition = Pick<PartFields, "partType" | "side">;

export function isSamePosition(first: PartPosition, second: PartPosition): boolean {
  return first.partType === second.partType && first.side === second.side;
}

export function buildDismantledParts(
  { location, items }: Dismantling,
  vehicle: Vehicle,
  language: Language,
): PartFields[] {
  return items.map((item) => ({
    ...DEFAULT_PART_FIELDS,
    ...item,
    title: buildPartTitle(item, vehicle, language),
    vehicleId: vehicle.id,
    location,
  }));
}
