import { getCollection } from "@bielora/backend/db/references";
import {
  issueCertificate,
  recordStateCertificate,
} from "@bielora/backend/domains/vehicles/certificates";
import { getCalendarDate } from "@bielora/core/common/calendar";
import type { CertificateFields } from "@bielora/core/vehicles/certificate";
import { VEHICLE_HOLDERS } from "@bielora/core/vehicles/holder";
import { getNationalRules } from "@bielora/core/vehicles/nationalRules";
import { type Hulk, type Vehicle, VEHICLES } from "@bielora/core/vehicles/vehicle";
import { DEPOLLUTION_STEPS, type DepollutionSteps } from "@bielora/core/waste/depollution";
import { isStepUsuallyAbsent } from "@bielora/core/waste/stepDefaults";
import { addDays } from "date-fns/addDays";
import { FieldValue } from "firebase-admin/firestore";

import type { DemoYard } from "./demoYard";
import { insertVehicles } from "./records/vehicles";
import { SAMPLE_VEHICLES, type SampleVehicle } from "./sampleVehicles";

const SMALL_YARD_SAMPLE_INDEXES = [0, 8, 12, 19, 23];
const PARTIAL_STEP_COUNT = 4;

const COLOURS = ["Silver", "Black", "Blue", "Grey", "Red", "White"];
const GERMAN_COLOURS = ["Silber", "Schwarz", "Blau", "Grau", "Rot"];
const IRISH_COUNTY_CODES = ["D", "WH", "G", "RN", "OY", "C", "KE"];

const HOLDERS = [
  { name: "Shannon Fleet Leasing Ltd", street: "2 Harbour Court", city: "Limerick" },
  { name: "Midlands Motor Salvage Ltd", street: "Unit 7, Canal Park", city: "Mullingar" },
  { name: "Lakeside Driving School", street: "31 Abbey Lane", city: "Athlone" },
  { name: "Westway Couriers Ltd", street: "5 Dock Road", city: "Galway" },
];

function getCyclicItem<T>(items: readonly T[], index: number): T {
  return items[index % items.length] as T;
}

function buildPlate(country: string, year: number, index: number): string {
  const serialNumber = 1200 + ((index * 3571) % 8000);
  if (country === "DE") return `DO-AK ${serialNumber}`;
  // Irish plates have carried a half-year digit since 2013.
  const period = String(year).slice(2) + (year >= 2013 ? 1 + (index % 2) : "");
  return `${period}-${getCyclicItem(IRISH_COUNTY_CODES, index)}-${serialNumber}`;
}

function buildSteps({ state, fuel }: Pick<Vehicle, "state" | "fuel">): DepollutionSteps {
  if (state === "received") return {};
  const steps = DEPOLLUTION_STEPS.slice(
    0,
    state === "depolluting" ? PARTIAL_STEP_COUNT : undefined,
  );
  return Object.fromEntries(
    steps.map((step) => [step, isStepUsuallyAbsent(step, fuel) ? "na" : "done"]),
  );
}

function buildHulk(vehicleMassKg: number, sentDate: string, index: number): Hulk {
  return {
    sentDate,
    massKg: Math.round(vehicleMassKg * (0.66 + (index % 4) * 0.02)),
    isWeighed: true,
    shipment: {
      carrier: "Bog Road Haulage",
      destination: "Estuary Metal Shredding",
      destinationPermit: "IED-DEMO-0310",
      operationCode: "R4",
      transportDocument: `WB-${sentDate.replaceAll("-", "")}`,
    },
  };
}

function buildDemoVehicle(yard: DemoYard, sample: SampleVehicle, index: number): Partial<Vehicle> {
  const [daysSinceEntry, state, make, model, year, fuel, massKg, vinPrefix, ...intake] = sample;
  const [engineCode, gearboxCode, pricePaidEuros] = intake;
  const { country, timeZone } = yard.company;
  const createdAt = addDays(yard.getNow(), -daysSinceEntry);
  const closedAt = state === "closed" ? addDays(createdAt, 75 + index * 9) : null;
  return {
    ...{ state, make, model, year, fuel, massKg, engineCode, gearboxCode, createdAt, closedAt },
    plate: buildPlate(country, year, index),
    vin: vinPrefix + String(104_729 + index * 31_337),
    entryDate: getCalendarDate(createdAt, timeZone),
    papers: "received",
    pricePaidCents: pricePaidEuros * 100,
    mileageKm: 142_300 + ((index * 48_731) % 150_000),
    colour: getCyclicItem(country === "DE" ? GERMAN_COLOURS : COLOURS, index),
    steps: buildSteps({ state, fuel }),
    hulk: closedAt && buildHulk(massKg, getCalendarDate(closedAt, timeZone), index),
    createdBy: yard.operator.userId,
  };
}

async function seedPaperwork(yard: DemoYard, vehicle: Vehicle, index: number): Promise<void> {
  const { name, ...address } = getCyclicItem(HOLDERS, index);
  const holder = { name, idNumber: "", nationality: "IE", address: { ...address, postcode: "" } };
  const { id, companyId, createdAt, entryDate } = vehicle;
  await getCollection(yard, VEHICLE_HOLDERS)
    .doc(id)
    .set({ ...holder, id, companyId, updatedAt: createdAt, version: 1 });
  if (vehicle.state === "received") return;

  const context = { ...yard, getNow: () => createdAt };
  const target = { vehicleId: id, expectedRevision: 0 };
  if (getNationalRules(yard.company.country).certificateSystem) {
    const fields = { number: `VN-DEMO-${4100 + index}`, issueDate: entryDate };
    await recordStateCertificate(context, { ...target, fields });
    return;
  }
  const fields: CertificateFields = {
    holder,
    registrationCountry: yard.company.country,
    vehicleClass: "M1",
    papers: "received",
    authorityName: "Demo County Council, Environment Section",
    authorityAddress: "1 Civic Square, Athlone",
  };
  await issueCertificate(context, { ...target, fields });
}

export async function seedVehicles(yard: DemoYard): Promise<void> {
  const entries = SAMPLE_VEHICLES.filter(
    (_sample, index) => yard.size === "full" || SMALL_YARD_SAMPLE_INDEXES.includes(index),
  ).map((sample, index) => buildDemoVehicle(yard, sample, index));
  // A closed vehicle accepts no certificate, so it is closed after its paperwork.
  const openEntries = entries.map((entry) =>
    entry.hulk ? { ...entry, state: "dismantling" as const } : entry,
  );
  for (const [index, vehicle] of (await insertVehicles(yard, openEntries)).entries()) {
    await seedPaperwork(yard, vehicle, index);
    if (vehicle.hulk)
      await getCollection(yard, VEHICLES)
        .doc(vehicle.id)
        .update({ state: "closed", updatedAt: FieldValue.serverTimestamp() });
  }
}
