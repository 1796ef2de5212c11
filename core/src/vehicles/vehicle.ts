import { z } from "zod";

import { type CompanyRecord, defineCollection } from "../common/collection";
import { calendarDateSchema, createTextSchema, withErrorCode } from "../common/validation";
import type { DepollutionSteps } from "../waste/depollution";

export const VEHICLE_STATES = [
  "received",
  "depolluting",
  "depolluted",
  "dismantling",
  "closed",
] as const;
export type VehicleState = (typeof VEHICLE_STATES)[number];

export const FUELS = ["petrol", "diesel", "hybrid", "electric", "lpg", "cng", "other"] as const;

export const vehicleFieldsSchema = z.object({
  plate: createTextSchema(15).toUpperCase().min(1),
  vin: z
    .string()
    .trim()
    .toUpperCase()
    .regex(/^[A-HJ-NPR-Z0-9]{17}$/, withErrorCode("invalid-vin")),
  make: createTextSchema(50).min(1),
  model: createTextSchema(80).min(1),
  year: z.int().min(1900).max(2100),
  fuel: z.enum(FUELS),
  massKg: z.int().min(1).max(50_000),
  entryDate: calendarDateSchema,
});
export type VehicleFields = z.infer<typeof vehicleFieldsSchema>;

export interface Vehicle extends CompanyRecord, VehicleFields {
  state: VehicleState;
  steps: DepollutionSteps;
  closedAt: Date | null;
  createdBy: string;
  createdAt: Date;
  updatedAt: Date;
  version: number;
}

export const VEHICLES = defineCollection<Vehicle>("vehicles");
