import { omit } from "es-toolkit";
import { z } from "zod";

import { partPatchSchema } from "./bulkChange";
import { buildNewPart } from "./newPart";
import {
  getPartId,
  MAX_QUANTITY,
  type Part,
  partFieldsSchema,
  PARTS,
  quantitySchema,
  skuSchema,
} from "./part";
import { getReferenceKeys } from "./references";
import { applyMove, getRestockChanges, STOCK_MOVES } from "./stockMove";
import { DomainError } from "../common/errors";
import { documentIdSchema } from "../common/validation";
import {
  type CommandContext,
  defineCommand,
  type RecordRead,
  type RecordWrite,
  setRecord,
  updateRecord,
} from "../offline/command";
import { photoIdsSchema } from "../photos/photo";
import { VEHICLES } from "../vehicles/vehicle";
import { getNextVehicleState } from "../vehicles/vehicleState";

export const ADJUSTMENT_REASONS = ["adjust", "return"] as const;
type AdjustmentReason = (typeof ADJUSTMENT_REASONS)[number];

/** An absolute quantity, with the one that was displayed when the user entered it. */
const typedQuantitySchema = z.object({
  quantity: quantitySchema,
  expectedQuantity: quantitySchema,
});

function requirePart(context: CommandContext, partId: string): Part {
  const part = context.requireRecord(PARTS, partId);
  if (part.status === "deleted") throw new DomainError("not-found");
  return part;
}

function getDonorReads(vehicleId: string | null): RecordRead[] {
  return vehicleId ? [{ collection: VEHICLES, id: vehicleId }] : [];
}

/** The first part moves its donor to `dismantling`. Throws unless the donor is depolluted and open. */
function getDonorWrites(context: CommandContext, vehicleId: string | null): RecordWrite[] {
  if (!vehicleId) return [];
  const vehicle = context.requireRecord(VEHICLES, vehicleId);
  const state = getNextVehicleState(vehicle.state, "takePart");
  return state === vehicle.state ? [] : [updateRecord(VEHICLES, vehicleId, { state })];
}

function getTypedDelta(part: Part, typed: z.infer<typeof typedQuantitySchema>): number {
  if (part.quantity !== typed.expectedQuantity) throw new DomainError("version-conflict");
  return typed.quantity - part.quantity;
}

/** Updates the part with `changes`, and changes its quantity together with a move unless `delta` is 0. */
function getPartWrites(
  context: CommandContext,
  part: Part,
  { delta, reason }: { delta: number; reason: AdjustmentReason },
  changes: Partial<Part> = {},
): RecordWrite[] {
  if (delta === 0) return [updateRecord(PARTS, part.id, changes)];
  const move = { partId: part.id, delta, reservedDelta: 0, reason, refId: null };
  const { quantity } = applyMove(part, move);
  if (quantity > MAX_QUANTITY) throw new DomainError("number-too-large");
  return [
    updateRecord(PARTS, part.id, {
      ...changes,
      ...getRestockChanges(part, move),
      quantity,
      lastMoveId: context.commandId,
    }),
    setRecord(STOCK_MOVES, context.commandId, {
      ...move,
      at: context.serverTime,
      by: context.userId,
    }),
  ];
}

const createPart = defineCommand({
  input: z.object({
    sku: skuSchema,
    fields: partFieldsSchema,
    quantity: quantitySchema,
    photos: photoIdsSchema,
  }),
  getReads: ({ sku, fields }) => [
    { collection: PARTS, id: getPartId(sku) },
    ...getDonorReads(fields.vehicleId),
  ],
  getWrites(input, context) {
    const { part, openingMove } = buildNewPart(input, {
      companyId: context.companyId,
      actorId: context.userId,
      moveId: context.commandId,
      now: context.serverTime,
    });
    if (context.findRecord(PARTS, part.id))
      throw new DomainError("stock-number-in-use", { sku: part.sku });
    const writes = [
      setRecord(PARTS, part.id, omit(part, ["id"])),
      ...getDonorWrites(context, part.vehicleId),
    ];
    if (openingMove) writes.push(setRecord(STOCK_MOVES, openingMove.id, omit(openingMove, ["id"])));
    return writes;
  },
});

/** Saves the part form. The input holds only what the user changed. */
const updatePart = defineCommand({
  input: z.object({
    partId: documentIdSchema,
    expectedVersion: z.int().min(1),
    fields: partFieldsSchema.partial(),
    photos: photoIdsSchema.optional(),
    typedQuantity: typedQuantitySchema.nullable(),
  }),
  getReads: ({ partId, expectedVersion, fields }) => [
    { collection: PARTS, id: partId, expectedVersion },
    ...getDonorReads(fields.vehicleId ?? null),
  ],
  getWrites({ partId, fields, photos, typedQuantity }, context) {
    const part = requirePart(context, partId);
    const editedPart = { ...part, ...fields };
    const delta = typedQuantity ? getTypedDelta(part, typedQuantity) : 0;
    const changes = {
      ...fields,
      photos: photos ?? part.photos,
      referenceKeys: getReferenceKeys(editedPart),
      version: part.version + 1,
    };
    return [
      ...getPartWrites(context, part, { delta, reason: "adjust" }, changes),
      ...(editedPart.vehicleId === part.vehicleId
        ? []
        : getDonorWrites(context, editedPart.vehicleId)),
    ];
  },
});

/** Sets single fields. It expects no version, because it cannot overwrite the other fields. */
const patchPart = defineCommand({
  input: partPatchSchema,
  getReads: ({ partId }) => [{ collection: PARTS, id: partId }],
  getWrites({ partId, changes }, context) {
    const { version } = requirePart(context, partId);
    return [updateRecord(PARTS, partId, { ...changes, version: version + 1 })];
  },
});

/** The ± control. Deltas from several devices add up, and leave `version` unchanged. */
const adjustQuantity = defineCommand({
  input: z.object({
    partId: documentIdSchema,
    delta: z.int().min(-MAX_QUANTITY).max(MAX_QUANTITY),
    reason: z.enum(ADJUSTMENT_REASONS),
  }),
  getReads: ({ partId }) => [{ collection: PARTS, id: partId }],
  getWrites: (input, context) => getPartWrites(context, requirePart(context, input.partId), input),
});

/** A typed or counted quantity. It conflicts if the stored quantity is no longer the expected one. */
const setQuantity = defineCommand({
  input: typedQuantitySchema.extend({
    partId: documentIdSchema,
    reason: z.enum(ADJUSTMENT_REASONS),
  }),
  getReads: ({ partId }) => [{ collection: PARTS, id: partId }],
  getWrites(input, context) {
    const part = requirePart(context, input.partId);
    return getPartWrites(context, part, {
      delta: getTypedDelta(part, input),
      reason: input.reason,
    });
  },
});

export const STOCK_COMMANDS = { createPart, updatePart, patchPart, adjustQuantity, setQuantity };
