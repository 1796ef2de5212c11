import { DomainError } from "@bielora/core/common/errors";
import type { PartImportRow } from "@bielora/core/transfer/import/importRow";
import { getVehicleKeyId, type Vehicle, VEHICLES } from "@bielora/core/vehicles/vehicle";
import { getNextVehicleState } from "@bielora/core/vehicles/vehicleState";
import { unionBy } from "es-toolkit";
import { FieldValue, type Transaction } from "firebase-admin/firestore";

import { findByFieldValues } from "./writeRows";
import { type CompanyScope, getCollection, readRequired } from "../../db/references";

type DonorColumns = Pick<PartImportRow, "vin" | "plate">;

/** Finds the vehicles that `rows` name: by VIN, or by plate in a row that has no VIN. */
export async function findDonorCandidates(
  scope: CompanyScope,
  rows: DonorColumns[],
): Promise<Vehicle[]> {
  const vehicles = getCollection(scope, VEHICLES);
  const vins = rows.map((row) => row.vin);
  const plates = rows.filter((row) => !row.vin).map((row) => row.plate);
  const [byVin, byPlate] = await Promise.all([
    findByFieldValues(vehicles, "vin", vins),
    findByFieldValues(vehicles, "plate", plates),
  ]);
  return unionBy(byVin, byPlate, (vehicle) => vehicle.id).filter(
    (vehicle) => vehicle.status !== "deleted",
  );
}

/** Rereads in `transaction` the candidates whose state a first part would change. */
export function lockDonorCandidates(
  scope: CompanyScope,
  transaction: Transaction,
  candidates: Vehicle[],
): Promise<Vehicle[]> {
  const vehicles = getCollection(scope, VEHICLES);
  return Promise.all(
    candidates.map((vehicle) =>
      vehicle.state === "depolluted"
        ? readRequired(vehicles.doc(vehicle.id), transaction)
        : vehicle,
    ),
  );
}

/** Returns the one vehicle that a row names, or null if the row names none. */
export function selectDonor(candidates: Vehicle[], { vin, plate }: DonorColumns): Vehicle | null {
  if (!vin && !plate) return null;
  const matches = candidates.filter((vehicle) =>
    vin ? vehicle.vin === vin : vehicle.plate === plate,
  );
  if (matches.length === 0) {
    throw new DomainError("import-donor-not-found", { vehicle: vin ?? plate ?? "" });
  }
  const keyId = vin && plate && getVehicleKeyId({ vin, plate });
  const donor =
    matches.length === 1 ? matches[0] : matches.find((match) => getVehicleKeyId(match) === keyId);
  if (!donor) throw new DomainError("import-donor-ambiguous");
  return donor;
}

/** Applies the state change of taking a part. A historical donor accepts parts even when closed. */
export function writePartTaken(
  scope: CompanyScope,
  transaction: Transaction,
  donor: Vehicle,
): void {
  if (donor.isImported) return;
  const state = getNextVehicleState(donor.state, "takePart");
  if (state === donor.state) return;
  transaction.update(getCollection(scope, VEHICLES).doc(donor.id), {
    state,
    updatedAt: FieldValue.serverTimestamp(),
  });
}
