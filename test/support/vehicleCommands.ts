import { randomUUID } from "node:crypto";

import { getCollection } from "@bielora/backend/db/references";
import { getCollectionPath } from "@bielora/core/common/collection";
import type { RecordWrite } from "@bielora/core/offline/command";
import { type CommandRequest, COMMANDS } from "@bielora/core/offline/commands";
import { getCommandReads, getCommandWrites } from "@bielora/core/offline/runCommand";
import { EMPTY_HOLDER_FIELDS } from "@bielora/core/vehicles/holder";
import { EMPTY_INTAKE_FIELDS, type Hulk, type VehicleFields } from "@bielora/core/vehicles/vehicle";
import type { WasteStep } from "@bielora/core/waste/depollution";
import type { Shipment } from "@bielora/core/waste/shipment";
import { suggestWasteEntry } from "@bielora/core/waste/stepDefaults";
import type { WasteEntryFields } from "@bielora/core/waste/wasteEntry";
import { mapValues } from "es-toolkit";
import { doc, type Firestore, serverTimestamp, writeBatch } from "firebase/firestore";

import { connectAs } from "./rules";
import type { SeededCompany } from "../../dev/seed/accounts";

export const SAMPLE_DATE = "2026-03-02";

export const SAMPLE_SHIPMENT: Shipment = {
  carrier: "Bog Road Haulage",
  destination: "Estuary Metal Shredding",
  destinationPermit: "IED-0310",
  operationCode: "R4",
  transportDocument: "WB-1",
};

let nextSerialNumber = 100_000;

export function buildCreateRequest(overrides: Partial<VehicleFields> = {}) {
  const fields: VehicleFields = {
    ...EMPTY_INTAKE_FIELDS,
    plate: "12-D-3456",
    vin: `WVWZZZ1KZAW${nextSerialNumber++}`,
    make: "Volkswagen",
    model: "Golf",
    year: 2012,
    fuel: "diesel",
    massKg: 1215,
    entryDate: SAMPLE_DATE,
    ...overrides,
  };
  const input = { vehicleId: randomUUID(), fields, photos: [], holder: EMPTY_HOLDER_FIELDS };
  return { type: "createVehicle", input } satisfies CommandRequest;
}

export function buildUpdateRequest(vehicleId: string, fields: VehicleFields): CommandRequest {
  return { type: "updateVehicle", input: { vehicleId, fields, photos: [], expectedVersion: 1 } };
}

export function buildWasteRequest(
  vehicleId: string,
  step: WasteStep,
  overrides: Partial<WasteEntryFields> = {},
  correctsEntryId: string | null = null,
): CommandRequest {
  const fields = { ...suggestWasteEntry(step, "diesel", SAMPLE_DATE), ...overrides };
  return {
    type: "recordWaste",
    input: { vehicleId, fields, correctsEntryId, expectsOpenStep: !correctsEntryId },
  };
}

export function buildCloseRequest(
  vehicleId: string,
  overrides: Partial<Hulk> = {},
): CommandRequest {
  const hulk = { sentDate: SAMPLE_DATE, massKg: 850, isWeighed: true, shipment: SAMPLE_SHIPMENT };
  return { type: "closeVehicle", input: { vehicleId, hulk: { ...hulk, ...overrides } } };
}

export function getClientReference(
  firestore: Firestore,
  yard: SeededCompany,
  collection: { name: string },
  id: string,
) {
  return doc(firestore, getCollectionPath(yard.companyId, collection), id);
}

interface CommitOptions {
  firestore?: Firestore;
  userId?: string;
  /** Collection name → fields merged into its writes. Null drops those writes. */
  overrides?: Record<string, object | null>;
  filterWrite?(write: RecordWrite): boolean;
}

/** Commits a command's writes through the security rules, and returns the command's id. */
export async function commitCommand(
  yard: SeededCompany,
  request: CommandRequest,
  {
    firestore = connectAs(yard.operator),
    userId = yard.operator.userId,
    overrides = {},
    filterWrite = () => true,
  }: CommitOptions = {},
): Promise<string> {
  const input = COMMANDS[request.type].input.parse(request.input);
  const command = { type: request.type, input, id: randomUUID(), submittedAt: new Date() };
  // The reads bypass the rules, so that a denial always comes from the write.
  const records = await Promise.all(
    getCommandReads(command).map(
      async ({ collection, id }) =>
        (await getCollection(yard, collection).doc(id).get()).data() ?? null,
    ),
  );
  const serverTime = new Date();
  const writes = getCommandWrites(
    command,
    { companyId: yard.companyId, userId },
    records,
    serverTime,
  );
  const batch = writeBatch(firestore);
  for (const { type, collectionName: name, id, fields } of writes.filter(filterWrite)) {
    if (overrides[name] === null) continue;
    const reference = getClientReference(firestore, yard, { name }, id);
    const data = {
      ...mapValues(fields, (value) => (value === serverTime ? serverTimestamp() : value)),
      ...overrides[name],
    };
    if (type === "delete") batch.delete(reference);
    else if (type === "set") batch.set(reference, data);
    else batch.update(reference, data);
  }
  await batch.commit();
  return command.id;
}
