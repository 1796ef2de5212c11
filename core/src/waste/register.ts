import { cloneDeep, sortBy, sumBy, uniq } from "es-toolkit";

import { getEventYear } from "./eventDate";
import type { Shipment } from "./shipment";
import { getWasteCodeDetails, type WasteCode } from "./wasteCodes";
import { type CompanyRecord, defineCollection } from "../common/collection";

/** `treated` is mass that stops being waste of its code on site, such as a car being depolluted. */
export const DIRECTIONS = ["in", "produced", "treated", "out"] as const;
export type Direction = (typeof DIRECTIONS)[number];

const DIRECTION_BY_KIND = {
  vehicleReceived: "in",
  wasteRemoved: "produced",
  vehicleDepolluted: "treated",
  hulkProduced: "produced",
  partsRemoved: "treated",
  /** The only kind whose mass can be negative: a weighing that was below the estimate. */
  weighingDifference: "produced",
  hulkSent: "out",
  loadSent: "out",
} as const satisfies Record<string, Direction>;
export type MovementKind = keyof typeof DIRECTION_BY_KIND;

export interface Movement {
  /** Identifies the physical event. An entry and its corrections share it. */
  sourceKey: string;
  kind: MovementKind;
  eventDate: string;
  wasteCode: WasteCode;
  massGrams: number;
  isWeighed: boolean;
  vehicleId: string | null;
  plate: string;
  vin: string;
  shipment: Shipment | null;
}

/** Only the server creates entries, and nothing updates or deletes them. */
export interface RegisterEntry extends CompanyRecord, Movement {
  /** Consecutive within the company, in the order of recording. */
  number: number;
  direction: Direction;
  isHazardous: boolean;
  /** The entry that this one replaces in full. */
  correctsNumber: number | null;
  /** Empty unless a person corrected the entry in the register. */
  correctionReason: string;
  /** The years of this entry and of the one it replaces: the reports that must read it. */
  reportYears: number[];
  recordedAt: Date;
  recordedBy: string;
}

export const WASTE_REGISTER = defineCollection<RegisterEntry>("wasteRegister");

/** Written with every vehicle command, and deleted once the register reflects that vehicle. */
interface RegisterTask extends CompanyRecord {
  requestedAt: Date;
  requestedBy: string;
}

/** A task's id is its vehicle's. */
export const REGISTER_TASKS = defineCollection<RegisterTask>("registerTasks");

export interface RegisterTotals extends CompanyRecord {
  lastNumber: number;
  /** Year → code → change of the mass on site. */
  netGramsByYear: Record<string, Partial<Record<WasteCode, number>>>;
}

export const REGISTER_TOTALS = defineCollection<RegisterTotals>("registerTotals");
export const REGISTER_TOTALS_ID = "current";

export function createEmptyTotals(companyId: string): RegisterTotals {
  return { id: REGISTER_TOTALS_ID, companyId, lastNumber: 0, netGramsByYear: {} };
}

/** Returns the mass on site now, or at the end of `lastYear`. */
export function getBalanceGrams(
  totals: RegisterTotals,
  code: WasteCode,
  lastYear = Infinity,
): number {
  return sumBy(Object.entries(totals.netGramsByYear), ([year, gramsByCode]) =>
    Number(year) <= lastYear ? (gramsByCode[code] ?? 0) : 0,
  );
}

export interface RegisterChange {
  movement: Movement;
  recordedBy: string;
  replacedEntry?: RegisterEntry;
  correctionReason?: string;
}

/** Returns the movement's effect on the mass on site. */
export function getSignedMassGrams({ kind, massGrams }: Movement): number {
  const direction = DIRECTION_BY_KIND[kind];
  return direction === "in" || direction === "produced" ? massGrams : -massGrams;
}

function addToTotals(totals: RegisterTotals, movement: Movement, sign: 1 | -1): void {
  const gramsByCode = (totals.netGramsByYear[getEventYear(movement.eventDate)] ??= {});
  gramsByCode[movement.wasteCode] =
    (gramsByCode[movement.wasteCode] ?? 0) + sign * getSignedMassGrams(movement);
}

/** Numbers `changes` and returns their entries with the totals that include them. */
export function applyChanges(
  previousTotals: RegisterTotals,
  changes: readonly RegisterChange[],
  recordedAt: Date,
): { totals: RegisterTotals; entries: RegisterEntry[] } {
  const totals = cloneDeep(previousTotals);
  const entries = changes.map(({ movement, recordedBy, replacedEntry, correctionReason = "" }) => {
    totals.lastNumber += 1;
    addToTotals(totals, movement, 1);
    if (replacedEntry) addToTotals(totals, replacedEntry, -1);
    const eventDates = [movement.eventDate, (replacedEntry ?? movement).eventDate];
    return {
      ...movement,
      id: String(totals.lastNumber),
      companyId: totals.companyId,
      number: totals.lastNumber,
      direction: DIRECTION_BY_KIND[movement.kind],
      isHazardous: getWasteCodeDetails(movement.wasteCode).isHazardous,
      correctsNumber: replacedEntry?.number ?? null,
      correctionReason,
      reportYears: uniq(eventDates.map(getEventYear)),
      recordedAt,
      recordedBy,
    };
  });
  return { totals, entries };
}

/** Drops the entries that a later one in `entries` replaces, and sorts by number. */
export function getCurrentEntries(entries: readonly RegisterEntry[]): RegisterEntry[] {
  const replacedNumbers = new Set(entries.map((entry) => entry.correctsNumber));
  const currentEntries = entries.filter((entry) => !replacedNumbers.has(entry.number));
  return sortBy(currentEntries, ["number"]);
}

export function sumMassGrams(records: readonly { massGrams: number }[]): number {
  return sumBy(records, (record) => record.massGrams);
}
