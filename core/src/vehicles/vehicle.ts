import { z } from "zod";

import { type CompanyRecord, defineCollection } from "../common/collection";
import { amountCentsSchema, createTextSchema, withErrorCode } from "../common/validation";
import type { DepollutionSteps } from "../waste/depollution";
import { eventDateSchema } from "../waste/eventDate";
import { shipmentSchema } from "../waste/shipment";

export const VEHICLE_STATES = [
  "received",
  "depolluting",
  "depolluted",
  "dismantling",
  "closed",
] as const;
export type VehicleState = (typeof VEHICLE_STATES)[number];

export const FUELS = ["petrol", "diesel", "hybrid", "electric", "lpg", "cng", "other"] as const;
export type Fuel = (typeof FUELS)[number];

/** What became of the registration document. `paperless` is a registration that has none. */
export const PAPERS_STATUSES = ["received", "destroyed", "paperless"] as const;
export type PapersStatus = (typeof PAPERS_STATUSES)[number];

export const vinSchema = z
  .string()
  .overwrite((vin) => vin.replace(/\s/g, ""))
  .toUpperCase()
  .regex(/^[A-HJ-NPR-Z0-9]{17}$/, withErrorCode("invalid-vin"));

const intakeFieldsSchema = z.object({
  papers: z.enum(PAPERS_STATUSES).nullable(),
  pricePaidCents: amountCentsSchema.nullable(),
  mileageKm: z.int().min(0).max(9_999_999).nullable(),
  engineCode: createTextSchema(30).toUpperCase(),
  gearboxCode: createTextSchema(30).toUpperCase(),
  colour: createTextSchema(40),
});

export const EMPTY_INTAKE_FIELDS: z.infer<typeof intakeFieldsSchema> = {
  papers: null,
  pricePaidCents: null,
  mileageKm: null,
  engineCode: "",
  gearboxCode: "",
  colour: "",
};

/** The fields that a person edits; `Vehicle.version` guards them. */
export const vehicleFieldsSchema = z.object({
  plate: createTextSchema(15).toUpperCase().min(1),
  vin: vinSchema,
  make: createTextSchema(50).min(1),
  model: createTextSchema(80).min(1),
  year: z.int().min(1900).max(2100),
  fuel: z.enum(FUELS),
  massKg: z.int().min(1).max(50_000),
  entryDate: eventDateSchema,
  ...intakeFieldsSchema.shape,
});
export type VehicleFields = z.infer<typeof vehicleFieldsSchema>;

export const hulkSchema = z.object({
  sentDate: eventDateSchema,
  massKg: vehicleFieldsSchema.shape.massKg,
  isWeighed: z.boolean(),
  shipment: shipmentSchema,
});
export type Hulk = z.infer<typeof hulkSchema>;

export interface Vehicle extends CompanyRecord, VehicleFields {
  state: VehicleState;
  /** `deleted` marks a tombstone, kept so that replicas learn of the removal. */
  status: "active" | "deleted";
  steps: DepollutionSteps;
  /** Id of the WasteEntry written with the latest change of `steps`. */
  lastWasteEntryId: string | null;
  /** Photo ids; the first is the cover. */
  photos: string[];
  /** True for a donor car treated before the yard used this app: no checklist, no arrival entry. */
  isImported: boolean;
  /** Issue date of the certificate of destruction. Only the server sets it. */
  certificateDate: string | null;
  hulk: Hulk | null;
  closedAt: Date | null;
  createdBy: string;
  createdAt: Date;
  updatedAt: Date;
  version: number;
}

export const VEHICLES = defineCollection<Vehicle>("vehicles");

/** Reserves a plate and VIN within a company. Its id comes from `getVehicleKeyId`. */
interface VehicleKey extends CompanyRecord {
  vehicleId: string;
}

export const VEHICLE_KEYS = defineCollection<VehicleKey>("vehicleKeys");

/** Ignores the plate's separators. Expects upper case, and must agree with the security rules. */
export function getVehicleKeyId({ plate, vin }: Pick<Vehicle, "plate" | "vin">): string {
  return `${vin}-${plate.replace(/[^A-Z0-9]/g, "")}`;
}

export function buildVehicleKey(vehicle: Vehicle): VehicleKey {
  return { id: getVehicleKeyId(vehicle), companyId: vehicle.companyId, vehicleId: vehicle.id };
}

type VehicleOrigin = Pick<Vehicle, "id" | "companyId" | "createdBy" | "createdAt">;

/** Builds a newly received vehicle. */
export function buildVehicle(origin: VehicleOrigin, fields: VehicleFields): Vehicle {
  return {
    ...fields,
    ...origin,
    state: "received",
    status: "active",
    steps: {},
    lastWasteEntryId: null,
    photos: [],
    isImported: false,
    certificateDate: null,
    hulk: null,
    closedAt: null,
    updatedAt: origin.createdAt,
    version: 1,
  };
}

/** Builds a historical donor car. In the `dismantling` state, parts can still be taken from it. */
export function buildImportedVehicle(
  origin: VehicleOrigin,
  fields: VehicleFields,
  state: "dismantling" | "closed",
): Vehicle {
  return { ...buildVehicle(origin, fields), state, isImported: true };
}

export function getVehicleName(vehicle: Pick<Vehicle, "make" | "model" | "year">): string {
  return `${vehicle.make} ${vehicle.model} ${vehicle.year}`;
}
