import type { ImportBatch } from "@bielora/core/transfer/contract";
import type { ImportResult } from "@bielora/core/transfer/import/importBatch";
import type { VehicleImportRow } from "@bielora/core/transfer/import/importRow";
import {
  buildImportedVehicle,
  buildVehicle,
  EMPTY_INTAKE_FIELDS,
  getVehicleKeyId,
  type Vehicle,
  VEHICLE_KEYS,
  VEHICLES,
  type VehicleState,
} from "@bielora/core/vehicles/vehicle";
import { isAwaitingDepollution } from "@bielora/core/vehicles/vehicleState";

import { readRowRecords, writeRows } from "./writeRows";
import type { CompanyContext } from "../../auth/context";
import { getCollection } from "../../db/references";
import { writeVehicle } from "../vehicles/writeVehicle";
import { requestRegisterUpdate } from "../waste/registerTasks";

function buildRowVehicle(
  context: CompanyContext,
  values: VehicleImportRow,
  defaultState: VehicleState,
): Vehicle {
  const { state = defaultState, ...rowFields } = values;
  const fields = { ...EMPTY_INTAKE_FIELDS, ...rowFields };
  const origin = {
    id: getCollection(context, VEHICLES).doc().id,
    companyId: context.companyId,
    createdBy: context.actorId,
    createdAt: context.getNow(),
  };
  // A car that still needs depollution is not history: it starts with an empty checklist.
  if (isAwaitingDepollution({ state })) return buildVehicle(origin, fields);
  return buildImportedVehicle(origin, fields, state === "closed" ? "closed" : "dismantling");
}

/** Idempotent: a vehicle whose plate and VIN are already registered is left as it is. */
export function importVehicles(
  context: CompanyContext,
  { rows, donorState }: Extract<ImportBatch, { entity: "vehicles" }>,
): Promise<ImportResult> {
  const keyedRows = rows.map((row) => ({ ...row, documentId: getVehicleKeyId(row.values) }));
  const keys = getCollection(context, VEHICLE_KEYS);
  return context.firestore.runTransaction(async (transaction) => {
    const keysById = await readRowRecords(transaction, keys, keyedRows);
    return writeRows(keyedRows, ({ documentId, values }) => {
      if (keysById.get(documentId)) return "unchanged";
      const vehicle = buildRowVehicle(context, values, donorState);
      writeVehicle(context, transaction, vehicle);
      if (!vehicle.isImported) requestRegisterUpdate(context, transaction, vehicle.id);
      return "created";
    });
  });
}
