import { sumBy, uniq } from "es-toolkit";
import { z } from "zod";

import { type Movement, sumMassGrams } from "./register";
import type { OperationCode } from "./shipment";
import { isFuelCode } from "./wasteCodes";
import { type CompanyRecord, defineCollection } from "../common/collection";
import { BASIS_POINTS_PER_UNIT, multiplyAndRound } from "../common/money";
import { withErrorCode } from "../common/validation";

/** Decision 2005/293/EC deducts a 75 kg driver and 40 kg of fuel from the registered mass. */
const DRIVER_AND_FUEL_GRAMS = 115_000;

const shareBpsSchema = z.int().min(0).max(BASIS_POINTS_PER_UNIT);

/** The shares of the hulks' mass that the shredder reports for a year. */
export const shredderSharesSchema = z
  .object({ recycledBps: shareBpsSchema, energyRecoveredBps: shareBpsSchema })
  .refine((shares) => shares.recycledBps + shares.energyRecoveredBps <= BASIS_POINTS_PER_UNIT, {
    ...withErrorCode("shares-exceed-total"),
    path: ["energyRecoveredBps"],
  });
export type ShredderShares = z.infer<typeof shredderSharesSchema>;

/** Its id is the year. */
export interface ShredderFigures extends CompanyRecord, ShredderShares {
  updatedAt: Date;
  updatedBy: string;
}

export const SHREDDER_FIGURES = defineCollection<ShredderFigures>("shredderFigures");

/** The outputs add up to `vehicleMass`. All values are grams. */
export const MASS_BALANCE_OUTPUTS = [
  "reused",
  "recycled",
  "energyRecovered",
  "disposed",
  "stored",
  "hulks",
] as const;

export interface MassBalance extends Record<(typeof MASS_BALANCE_OUTPUTS)[number], number> {
  vehicleCount: number;
  vehicleMass: number;
}

type Treatment = "recycled" | "energyRecovered" | "disposed";

function getTreatment(operationCode: OperationCode): Treatment {
  if (operationCode.startsWith("D")) return "disposed";
  return operationCode === "R1" ? "energyRecovered" : "recycled";
}

/** Tanks mix the waste of many cars, so each code is split as that code's `loads` were. */
function sumTreatedGrams(removals: Movement[], loads: Movement[], treatment: Treatment): number {
  return sumBy(uniq(removals.map((removal) => removal.wasteCode)), (code) => {
    const codeLoads = loads.filter((load) => load.wasteCode === code);
    const sentGrams = sumMassGrams(codeLoads);
    if (sentGrams === 0) return 0;
    const removedGrams = sumMassGrams(removals.filter((removal) => removal.wasteCode === code));
    const treatedGrams = sumMassGrams(
      codeLoads.filter(
        ({ shipment }) => shipment && getTreatment(shipment.operationCode) === treatment,
      ),
    );
    return multiplyAndRound(Math.min(removedGrams, sentGrams), treatedGrams, sentGrams);
  });
}

/**
 * Balances the vehicles whose hulk is among `yearMovements`. `allMovements` also holds those
 * vehicles' movements from other years. Imported vehicles have no arrival and are left out.
 */
export function calculateMassBalance(
  yearMovements: Movement[],
  allMovements: Movement[],
): MassBalance {
  const sentHulks = yearMovements.filter(({ kind }) => kind === "hulkSent");
  const sentVehicleIds = new Set(sentHulks.map((hulk) => hulk.vehicleId));
  const arrivals = allMovements.filter(
    ({ kind, vehicleId }) => kind === "vehicleReceived" && sentVehicleIds.has(vehicleId),
  );
  const vehicleIds = new Set(arrivals.map((arrival) => arrival.vehicleId));
  const removals = allMovements.filter(
    ({ kind, vehicleId, wasteCode }) =>
      kind === "wasteRemoved" && vehicleIds.has(vehicleId) && !isFuelCode(wasteCode),
  );
  const loads = yearMovements.filter(({ kind }) => kind === "loadSent");

  const vehicleMass = sumBy(arrivals, ({ massGrams }) =>
    Math.max(0, massGrams - DRIVER_AND_FUEL_GRAMS),
  );
  const hulks = sumMassGrams(sentHulks.filter(({ vehicleId }) => vehicleIds.has(vehicleId)));
  const removed = sumMassGrams(removals);
  const recycled = sumTreatedGrams(removals, loads, "recycled");
  const energyRecovered = sumTreatedGrams(removals, loads, "energyRecovered");
  const disposed = sumTreatedGrams(removals, loads, "disposed");
  return {
    vehicleCount: arrivals.length,
    vehicleMass,
    reused: vehicleMass - hulks - removed,
    recycled,
    energyRecovered,
    disposed,
    stored: removed - recycled - energyRecovered - disposed,
    hulks,
  };
}

export const RATE_NAMES = ["recycling", "recovery"] as const;

/** Tenths of a percent. Both rates include reuse. */
export type RecoveryRates = Record<(typeof RATE_NAMES)[number], number>;

/** Directive 2000/53/EC, article 7. */
export const TARGET_RATES: RecoveryRates = { recycling: 850, recovery: 950 };

/** Rounds down, so that a rate just under its target never reads as the target. */
export function calculateRecoveryRates(
  balance: MassBalance,
  shares: ShredderShares | null,
): RecoveryRates | null {
  if (!shares || balance.vehicleMass === 0) return null;
  const getHulkShare = (shareBps: number): number =>
    multiplyAndRound(balance.hulks, shareBps, BASIS_POINTS_PER_UNIT);
  const recycledGrams = balance.reused + balance.recycled + getHulkShare(shares.recycledBps);
  const recoveredGrams =
    recycledGrams + balance.energyRecovered + getHulkShare(shares.energyRecoveredBps);
  return {
    recycling: Math.floor((recycledGrams * 1000) / balance.vehicleMass),
    recovery: Math.floor((recoveredGrams * 1000) / balance.vehicleMass),
  };
}
