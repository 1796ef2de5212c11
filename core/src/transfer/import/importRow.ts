import { z } from "zod";

import type { ErrorDetails } from "../../common/errors";
import { addressSchema, documentIdSchema } from "../../common/validation";
import { customerFieldsSchema } from "../../customers/customer";
import { partFieldsSchema, quantitySchema, skuSchema } from "../../stock/part";
import { VEHICLE_STATES, vehicleFieldsSchema } from "../../vehicles/vehicle";

export const IMPORT_ENTITIES = ["parts", "vehicles", "customers"] as const;
export type ImportEntity = (typeof IMPORT_ENTITIES)[number];

/** The quantity of a new part when the file has no quantity column. */
export const DEFAULT_IMPORT_QUANTITY = 1;

const statusSchema = z.enum(["active", "archived"]);

/** An absent field had an empty cell or no column. `vin` and `plate` identify the donor vehicle. */
const partRowSchema = partFieldsSchema
  .omit({ vehicleId: true, isUnlisted: true })
  .extend({
    sku: skuSchema,
    quantity: quantitySchema,
    status: statusSchema,
    vin: vehicleFieldsSchema.shape.vin,
    plate: vehicleFieldsSchema.shape.plate,
  })
  .partial()
  .extend({ title: partFieldsSchema.shape.title });
export type PartImportRow = z.infer<typeof partRowSchema>;

const vehicleRowSchema = vehicleFieldsSchema.extend({ state: z.enum(VEHICLE_STATES) }).partial({
  state: true,
  papers: true,
  pricePaidCents: true,
  mileageKm: true,
  engineCode: true,
  gearboxCode: true,
  colour: true,
});
export type VehicleImportRow = z.infer<typeof vehicleRowSchema>;

/** `id` comes only from this app's own export. */
const customerRowSchema = customerFieldsSchema
  .omit({ address: true })
  .extend({ ...addressSchema.shape, id: documentIdSchema, status: statusSchema })
  .partial()
  .extend({ name: customerFieldsSchema.shape.name });
export type CustomerImportRow = z.infer<typeof customerRowSchema>;

/** Applied by the file reader and again by the server. */
export const ROW_SCHEMAS = {
  parts: partRowSchema,
  vehicles: vehicleRowSchema,
  customers: customerRowSchema,
};

export type RowValues = PartImportRow | VehicleImportRow | CustomerImportRow;

export interface ImportRow<Values = RowValues> {
  /** The row's number in a spreadsheet, from 1. */
  rowNumber: number;
  values: Values;
}

export interface RowError extends ErrorDetails {
  rowNumber: number;
  /** The column's header and the cell's text. Absent when the error concerns the whole row. */
  cell?: { column: string; text: string };
}
