import { clamp } from "es-toolkit";
import { z } from "zod";

import { type Part, partFieldsSchema } from "./part";
import { BASIS_POINTS_PER_UNIT, multiplyAndRound } from "../common/money";
import { documentIdSchema, MAX_AMOUNT_CENTS } from "../common/validation";

export const MAX_PATCHES_PER_REQUEST = 400;

/** Fields that are set without opening the form. The values are absolute, so a retry is harmless. */
export const partPatchSchema = z.object({
  partId: documentIdSchema,
  changes: partFieldsSchema
    .pick({ location: true, priceCents: true, isUnlisted: true })
    .extend({ status: z.enum(["active", "archived"]) })
    .partial(),
});
export type PartPatch = z.infer<typeof partPatchSchema>;

export type BulkChange =
  { kind: "set"; changes: PartPatch["changes"] } | { kind: "scalePrice"; changeBps: number };

type PatchablePart = Pick<Part, "id" | keyof PartPatch["changes"]>;

/** An unpriced part stays unpriced, and a priced part never becomes unpriced. */
function scalePrice(priceCents: number, changeBps: number): number {
  if (priceCents === 0) return 0;
  const scaledCents = multiplyAndRound(
    priceCents,
    BASIS_POINTS_PER_UNIT + changeBps,
    BASIS_POINTS_PER_UNIT,
  );
  return clamp(scaledCents, 1, MAX_AMOUNT_CENTS);
}

export function isChangedBy(part: PatchablePart, changes: PartPatch["changes"]): boolean {
  const fieldNames = Object.keys(changes) as (keyof typeof changes)[];
  return fieldNames.some((fieldName) => part[fieldName] !== changes[fieldName]);
}

/** Returns one patch for each part that `change` would alter. */
export function planBulkChange(parts: readonly PatchablePart[], change: BulkChange): PartPatch[] {
  return parts.flatMap((part) => {
    const changes =
      change.kind === "set"
        ? change.changes
        : { priceCents: scalePrice(part.priceCents, change.changeBps) };
    return isChangedBy(part, changes) ? [{ partId: part.id, changes }] : [];
  });
}
