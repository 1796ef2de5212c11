import { sortBy } from "es-toolkit";

import { getEventYear } from "./eventDate";
import {
  calculateMassBalance,
  calculateRecoveryRates,
  type MassBalance,
  type RecoveryRates,
  type ShredderShares,
} from "./massBalance";
import {
  type Direction,
  DIRECTIONS,
  getBalanceGrams,
  getCurrentEntries,
  type RegisterEntry,
  type RegisterTotals,
  sumMassGrams,
} from "./register";
import type { Shipment } from "./shipment";
import { WASTE_CODES, type WasteCode } from "./wasteCodes";

export const CODE_COLUMNS = ["opening", ...DIRECTIONS, "closing"] as const;

/** All columns are grams. */
export interface CodeRow extends Record<(typeof CODE_COLUMNS)[number], number> {
  wasteCode: WasteCode;
}

export interface DestinationRow extends Pick<
  Shipment,
  "destination" | "destinationPermit" | "operationCode"
> {
  wasteCode: WasteCode;
  loadCount: number;
  massGrams: number;
}

export interface YearlyReport {
  year: number;
  /** The report reflects the register up to this entry. */
  lastEntryNumber: number;
  receivedVehicleCount: number;
  codeRows: CodeRow[];
  destinationRows: DestinationRow[];
  massBalance: MassBalance;
  shredderShares: ShredderShares | null;
  rates: RecoveryRates | null;
}

function buildCodeRows(year: number, entries: RegisterEntry[], totals: RegisterTotals): CodeRow[] {
  return WASTE_CODES.map((wasteCode) => {
    const codeEntries = entries.filter((entry) => entry.wasteCode === wasteCode);
    const sumDirection = (direction: Direction): number =>
      sumMassGrams(codeEntries.filter((entry) => entry.direction === direction));
    return {
      wasteCode,
      opening: getBalanceGrams(totals, wasteCode, year - 1),
      in: sumDirection("in"),
      produced: sumDirection("produced"),
      treated: sumDirection("treated"),
      out: sumDirection("out"),
      closing: getBalanceGrams(totals, wasteCode, year),
    };
  }).filter((row) => CODE_COLUMNS.some((column) => row[column] !== 0));
}

function buildDestinationRows(entries: RegisterEntry[]): DestinationRow[] {
  const rows = new Map<string, DestinationRow>();
  for (const { shipment, wasteCode, massGrams } of entries) {
    if (!shipment || massGrams === 0) continue;
    const { destination, destinationPermit, operationCode } = shipment;
    const identity = { destination, destinationPermit, operationCode, wasteCode };
    const key = JSON.stringify(identity).toLowerCase();
    const row = rows.get(key) ?? { ...identity, loadCount: 0, massGrams: 0 };
    rows.set(key, { ...row, loadCount: row.loadCount + 1, massGrams: row.massGrams + massGrams });
  }
  return sortBy([...rows.values()], ["destination", "wasteCode", "operationCode"]);
}

interface ReportSource {
  year: number;
  /** At least the entries with `year` in `reportYears`, and all entries of that year's hulks. */
  entries: readonly RegisterEntry[];
  totals: RegisterTotals;
  shredderShares: ShredderShares | null;
}

export function buildYearlyReport({
  year,
  entries,
  totals,
  shredderShares,
}: ReportSource): YearlyReport {
  const currentEntries = getCurrentEntries(entries);
  const yearEntries = currentEntries.filter((entry) => getEventYear(entry.eventDate) === year);
  const arrivals = yearEntries.filter(
    ({ kind, massGrams }) => kind === "vehicleReceived" && massGrams > 0,
  );
  const massBalance = calculateMassBalance(yearEntries, currentEntries);
  return {
    year,
    lastEntryNumber: totals.lastNumber,
    receivedVehicleCount: arrivals.length,
    codeRows: buildCodeRows(year, yearEntries, totals),
    destinationRows: buildDestinationRows(yearEntries),
    massBalance,
    shredderShares,
    rates: calculateRecoveryRates(massBalance, shredderShares),
  };
}
