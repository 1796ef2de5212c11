import { DEFAULT_PART_FIELDS, getPartId, type Part, type PartFields } from "./part";
import { getReferenceKeys } from "./references";
import type { StockMove } from "./stockMove";

export interface NewPart {
  sku: string;
  fields: Partial<PartFields> & Pick<PartFields, "title">;
  quantity: number;
  photos?: string[];
}

interface PartOrigin {
  companyId: string;
  actorId: string;
  /** Document id for the opening move. */
  moveId: string;
  now: Date;
}

/** Builds a part and the move that opens its ledger. `openingMove` is null when `quantity` is 0. */
export function buildNewPart(
  { sku, fields, quantity, photos = [] }: NewPart,
  { companyId, actorId, moveId, now }: PartOrigin,
): { part: Part; openingMove: StockMove | null } {
  const allFields = { ...DEFAULT_PART_FIELDS, ...fields };
  const part: Part = {
    ...allFields,
    id: getPartId(sku),
    companyId,
    sku,
    quantity,
    reserved: 0,
    referenceKeys: getReferenceKeys(allFields),
    photos,
    status: "active",
    lastMoveId: quantity > 0 ? moveId : null,
    createdAt: now,
    updatedAt: now,
    version: 1,
  };
  if (quantity === 0) return { part, openingMove: null };
  return {
    part,
    openingMove: {
      id: moveId,
      companyId,
      partId: part.id,
      delta: quantity,
      reservedDelta: 0,
      reason: part.vehicleId ? "dismantle" : "adjust",
      refId: part.vehicleId,
      at: now,
      by: actorId,
    },
  };
}
