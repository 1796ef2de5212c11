import { isEqual } from "es-toolkit";
import { z } from "zod";

import {
  EMPTY_HOLDER_FIELDS,
  type HolderFields,
  holderFieldsSchema,
  VEHICLE_HOLDERS,
} from "./holder";
import {
  buildVehicle,
  getVehicleKeyId,
  hulkSchema,
  type Vehicle,
  VEHICLE_KEYS,
  type VehicleFields,
  vehicleFieldsSchema,
  VEHICLES,
} from "./vehicle";
import {
  applyStep,
  assertVehicleIsOpen,
  canDeleteVehicle,
  getNextVehicleState,
} from "./vehicleState";
import { DomainError } from "../common/errors";
import { documentIdSchema } from "../common/validation";
import {
  type CommandContext,
  defineCommand,
  deleteRecord,
  type RecordWrite,
  setRecord,
  updateRecord,
} from "../offline/command";
import { photoIdsSchema } from "../photos/photo";
import { REGISTER_TASKS } from "../waste/register";
import { isWasteCodeValidOn } from "../waste/wasteCodes";
import { measureWaste, WASTE_ENTRIES, wasteEntryFieldsSchema } from "../waste/wasteEntry";

function requireOpenVehicle(context: CommandContext, vehicleId: string): Vehicle {
  const vehicle = context.requireRecord(VEHICLES, vehicleId);
  assertVehicleIsOpen(vehicle);
  return vehicle;
}

function reserveKey(
  context: CommandContext,
  vehicleId: string,
  fields: VehicleFields,
): RecordWrite {
  const keyId = getVehicleKeyId(fields);
  if (context.findRecord(VEHICLE_KEYS, keyId)) throw new DomainError("duplicate-vehicle");
  return setRecord(VEHICLE_KEYS, keyId, { vehicleId });
}

function requestRegisterUpdate(context: CommandContext, vehicleId: string): RecordWrite {
  return setRecord(REGISTER_TASKS, vehicleId, {
    requestedAt: context.serverTime,
    requestedBy: context.userId,
  });
}

function setHolder(
  context: CommandContext,
  vehicleId: string,
  holder: HolderFields,
  version: number,
): RecordWrite {
  return setRecord(VEHICLE_HOLDERS, vehicleId, {
    ...holder,
    version,
    updatedAt: context.serverTime,
  });
}

const vehicleInputSchema = z.object({
  vehicleId: documentIdSchema,
  fields: vehicleFieldsSchema,
  photos: photoIdsSchema,
});

const createVehicle = defineCommand({
  input: vehicleInputSchema.extend({ holder: holderFieldsSchema }),
  getReads: ({ vehicleId, fields }) => [
    { collection: VEHICLES, id: vehicleId },
    { collection: VEHICLE_KEYS, id: getVehicleKeyId(fields) },
  ],
  getWrites({ vehicleId, fields, photos, holder }, context) {
    if (context.findRecord(VEHICLES, vehicleId)) throw new DomainError("duplicate-vehicle");
    const { companyId, userId: createdBy, serverTime: createdAt } = context;
    const { id, ...vehicle } = buildVehicle(
      { id: vehicleId, companyId, createdBy, createdAt },
      fields,
    );
    return [
      setRecord(VEHICLES, id, { ...vehicle, photos }),
      reserveKey(context, id, fields),
      requestRegisterUpdate(context, id),
      ...(isEqual(holder, EMPTY_HOLDER_FIELDS) ? [] : [setHolder(context, id, holder, 1)]),
    ];
  },
});

const updateVehicle = defineCommand({
  input: vehicleInputSchema.extend({ expectedVersion: z.int().min(1) }),
  getReads: ({ vehicleId, fields, expectedVersion }) => [
    { collection: VEHICLES, id: vehicleId, expectedVersion },
    { collection: VEHICLE_KEYS, id: getVehicleKeyId(fields) },
  ],
  getWrites({ vehicleId, fields, photos }, context) {
    const vehicle = requireOpenVehicle(context, vehicleId);
    const writes = [
      updateRecord(VEHICLES, vehicleId, { ...fields, photos, version: vehicle.version + 1 }),
      requestRegisterUpdate(context, vehicleId),
    ];
    const previousKeyId = getVehicleKeyId(vehicle);
    if (getVehicleKeyId(fields) === previousKeyId) return writes;
    return [
      ...writes,
      reserveKey(context, vehicleId, fields),
      deleteRecord(VEHICLE_KEYS, previousKeyId),
    ];
  },
});

const saveHolder = defineCommand({
  input: z.object({
    vehicleId: documentIdSchema,
    holder: holderFieldsSchema,
    /** 0 when the user saw no holder. */
    expectedVersion: z.int().min(0),
  }),
  getReads: ({ vehicleId, expectedVersion }) => [
    { collection: VEHICLES, id: vehicleId },
    { collection: VEHICLE_HOLDERS, id: vehicleId, expectedVersion },
  ],
  getWrites({ vehicleId, holder, expectedVersion }, context) {
    requireOpenVehicle(context, vehicleId);
    // The device has no replica of holders, so its prediction counts on from `expectedVersion`.
    const version = context.findRecord(VEHICLE_HOLDERS, vehicleId)?.version ?? expectedVersion;
    return [setHolder(context, vehicleId, holder, version + 1)];
  },
});

const recordWaste = defineCommand({
  input: z.object({
    vehicleId: documentIdSchema,
    fields: wasteEntryFieldsSchema,
    /** True if the user saw the step as open, so that two devices cannot both count its waste. */
    expectsOpenStep: z.boolean(),
    correctsEntryId: documentIdSchema.nullable(),
  }),
  getReads: ({ vehicleId }) => [{ collection: VEHICLES, id: vehicleId }],
  getWrites({ vehicleId, fields, expectsOpenStep, correctsEntryId }, context) {
    const vehicle = requireOpenVehicle(context, vehicleId);
    if (expectsOpenStep && fields.step in vehicle.steps) {
      throw new DomainError("step-already-recorded");
    }
    if (fields.status === "done" && !isWasteCodeValidOn(fields.wasteCode, fields.eventDate)) {
      throw new DomainError("waste-code-not-valid");
    }
    return [
      updateRecord(VEHICLES, vehicleId, {
        ...applyStep(vehicle, fields),
        lastWasteEntryId: context.commandId,
      }),
      setRecord(WASTE_ENTRIES, context.commandId, {
        ...measureWaste(fields),
        vehicleId,
        correctsEntryId,
        recordedAt: context.serverTime,
        recordedBy: context.userId,
      }),
      requestRegisterUpdate(context, vehicleId),
    ];
  },
});

const closeVehicle = defineCommand({
  input: z.object({ vehicleId: documentIdSchema, hulk: hulkSchema }),
  getReads: ({ vehicleId }) => [{ collection: VEHICLES, id: vehicleId }],
  getWrites({ vehicleId, hulk }, context) {
    const state = getNextVehicleState(context.requireRecord(VEHICLES, vehicleId).state, "close");
    return [
      updateRecord(VEHICLES, vehicleId, { state, hulk, closedAt: context.serverTime }),
      requestRegisterUpdate(context, vehicleId),
    ];
  },
});

const deleteVehicle = defineCommand({
  input: z.object({ vehicleId: documentIdSchema }),
  getReads: ({ vehicleId }) => [{ collection: VEHICLES, id: vehicleId }],
  getWrites({ vehicleId }, context) {
    const vehicle = requireOpenVehicle(context, vehicleId);
    if (!canDeleteVehicle(vehicle)) throw new DomainError("vehicle-not-deletable");
    return [
      updateRecord(VEHICLES, vehicleId, { status: "deleted", photos: [] }),
      deleteRecord(VEHICLE_KEYS, getVehicleKeyId(vehicle)),
      deleteRecord(VEHICLE_HOLDERS, vehicleId),
      requestRegisterUpdate(context, vehicleId),
    ];
  },
});

export const VEHICLE_COMMANDS = {
  createVehicle,
  updateVehicle,
  saveHolder,
  recordWaste,
  closeVehicle,
  deleteVehicle,
};
