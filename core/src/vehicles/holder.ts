import { z } from "zod";

import { type CompanyRecord, defineCollection } from "../common/collection";
import { addressSchema, createTextSchema, EMPTY_ADDRESS } from "../common/validation";

export const countryCodeSchema = z.string().regex(/^[A-Z]{2}$/);

export const holderFieldsSchema = z.object({
  name: createTextSchema(120),
  idNumber: createTextSchema(40),
  nationality: countryCodeSchema.nullable(),
  address: addressSchema,
});
export type HolderFields = z.infer<typeof holderFieldsSchema>;

export const EMPTY_HOLDER_FIELDS: HolderFields = {
  name: "",
  idNumber: "",
  nationality: null,
  address: EMPTY_ADDRESS,
};

/** Personal data, stored apart because every member reads Vehicles. Its id is the vehicle's. */
export interface VehicleHolder extends CompanyRecord, HolderFields {
  updatedAt: Date;
  version: number;
}

export const VEHICLE_HOLDERS = defineCollection<VehicleHolder>("vehicleHolders");
