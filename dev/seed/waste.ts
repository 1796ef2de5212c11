import { getCollection } from "@bielora/backend/db/references";
import { runRegisterTransaction } from "@bielora/backend/domains/waste/registerTransaction";
import { saveShredderShares } from "@bielora/backend/domains/waste/yearlyReport";
import { getCalendarDate } from "@bielora/core/common/calendar";
import { type Vehicle, VEHICLES } from "@bielora/core/vehicles/vehicle";
import { isAwaitingDepollution } from "@bielora/core/vehicles/vehicleState";
import { DEPOLLUTION_STEPS } from "@bielora/core/waste/depollution";
import { planLoadChanges } from "@bielora/core/waste/load";
import {
  getBalanceGrams,
  type RegisterChange,
  type RegisterTotals,
} from "@bielora/core/waste/register";
import type { OperationCode } from "@bielora/core/waste/shipment";
import {
  getSuggestedExtraSteps,
  isStepUsuallyAbsent,
  suggestWasteEntry,
} from "@bielora/core/waste/stepDefaults";
import { planVehicleChanges } from "@bielora/core/waste/vehicleMovements";
import type { MaterialCode } from "@bielora/core/waste/wasteCodes";
import { measureWaste, WASTE_ENTRIES, type WasteEntry } from "@bielora/core/waste/wasteEntry";
import { addDays } from "date-fns/addDays";
import { min } from "date-fns/min";
import { groupBy, union } from "es-toolkit";

import type { DemoYard } from "./demoYard";

const DAYS_UNTIL_DEPOLLUTION = 2;
const DAYS_SINCE_COLLECTIONS = [260, 150, 40];

const COLLECTIONS: [MaterialCode, destination: string, permit: string, OperationCode][] = [
  ["13 02 08", "Clearwell Oil Recovery", "W-DEMO-0184", "R9"],
  ["13 07 01", "Clearwell Oil Recovery", "W-DEMO-0184", "R1"],
  ["16 01 13", "Clearwell Oil Recovery", "W-DEMO-0184", "R1"],
  ["16 01 14", "Clearwell Oil Recovery", "W-DEMO-0184", "D9"],
  ["16 01 03", "Crumb Rubber Works", "WFP-DEMO-0077", "R3"],
  ["16 06 01", "Northgate Metal Refiners", "W-DEMO-0052", "R4"],
  ["16 08 01", "Northgate Metal Refiners", "W-DEMO-0052", "R8"],
  ["16 06 05", "Northgate Metal Refiners", "W-DEMO-0052", "R4"],
];

function buildWasteEntries(yard: DemoYard, vehicle: Vehicle): WasteEntry[] {
  const recordedAt = addDays(vehicle.createdAt, DAYS_UNTIL_DEPOLLUTION);
  const eventDate = getCalendarDate(recordedAt, yard.company.timeZone);
  const extraSteps = isAwaitingDepollution(vehicle) ? [] : getSuggestedExtraSteps(vehicle.fuel);
  const steps = [...DEPOLLUTION_STEPS.filter((step) => vehicle.steps[step]), ...extraSteps];
  return steps.map((step, index) => ({
    ...measureWaste({
      ...suggestWasteEntry(step, vehicle.fuel, eventDate),
      status: isStepUsuallyAbsent(step, vehicle.fuel) ? "na" : "done",
    }),
    id: `${vehicle.id}-${step}`,
    companyId: yard.companyId,
    vehicleId: vehicle.id,
    correctsEntryId: null,
    recordedAt: new Date(recordedAt.getTime() + index),
    recordedBy: yard.operator.userId,
  }));
}

/** Sends away everything on site under each collected code. */
function planCollection(
  totals: RegisterTotals,
  eventDate: string,
  userId: string,
): RegisterChange[] {
  return COLLECTIONS.flatMap(
    ([wasteCode, destination, destinationPermit, operationCode], index) => {
      const massGrams = getBalanceGrams(totals, wasteCode);
      if (massGrams === 0) return [];
      const transportDocument = `WTF-${eventDate.replaceAll("-", "")}-${index + 1}`;
      const carrier = "Greenline Waste Transport";
      const shipment = {
        carrier,
        destination,
        destinationPermit,
        operationCode,
        transportDocument,
      };
      const fields = {
        wasteCode,
        massGrams,
        eventDate,
        shipment,
        isWeighed: true,
        clearsBalance: true,
      };
      return planLoadChanges(massGrams, transportDocument, fields, userId);
    },
  );
}

/** Writes the demo vehicles' waste entries, then the register day by day. */
export async function seedWaste(yard: DemoYard): Promise<void> {
  const { userId } = yard.operator;
  const histories = (await getCollection(yard, VEHICLES).get()).docs.map((document) => ({
    vehicle: document.data(),
    wasteEntries: buildWasteEntries(yard, document.data()),
    registerEntries: [],
  }));
  const batch = yard.firestore.batch();
  for (const entry of histories.flatMap((history) => history.wasteEntries)) {
    batch.create(getCollection(yard, WASTE_ENTRIES).doc(entry.id), entry);
  }
  await batch.commit();

  const changes = histories.flatMap((history) => planVehicleChanges(history, userId));
  const changesByDate = groupBy(changes, (change) => change.movement.eventDate);
  const collectionDates = DAYS_SINCE_COLLECTIONS.map((dayCount) =>
    getCalendarDate(addDays(yard.getNow(), -dayCount), yard.company.timeZone),
  );
  for (const date of union(Object.keys(changesByDate), collectionDates).sort()) {
    const context = { ...yard, getNow: () => min([`${date}T15:00Z`, yard.getNow()]) };
    await runRegisterTransaction(context, async ({ append, getTotals }) => {
      append(changesByDate[date] ?? []);
      if (collectionDates.includes(date)) append(planCollection(getTotals(), date, userId));
    });
  }
  const shares = { recycledBps: 8350, energyRecoveredBps: 1150 };
  await saveShredderShares(yard, { year: yard.getNow().getFullYear() - 1, shares });
}
