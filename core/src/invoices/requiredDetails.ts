import { z } from "zod";

import { seriesCodeSchema } from "./invoicingSettings";
import { type Address, addressSchema, createTextSchema, emailSchema } from "../common/validation";

const completeAddressSchema = z.object({
  street: addressSchema.shape.street.min(1),
  postcode: addressSchema.shape.postcode.min(1),
  city: addressSchema.shape.city.min(1),
});

/** The details that Issue can ask for. Only an admin may save those that are not the buyer's. */
export const requiredDetailsSchema = z
  .object({
    sellerAddress: completeAddressSchema,
    sellerTaxId: createTextSchema(30).min(1),
    sellerEmail: emailSchema,
    sellerPhone: createTextSchema(30).min(1),
    invoiceSeriesCode: seriesCodeSchema.min(1),
    creditNoteSeriesCode: seriesCodeSchema.min(1),
    buyerAddress: completeAddressSchema,
    buyerTaxId: createTextSchema(30).min(1),
    buyerEmail: emailSchema,
  })
  .partial();
export type RequiredDetails = z.infer<typeof requiredDetailsSchema>;
export type RequiredDetail = keyof RequiredDetails;

export const REQUIRED_DETAILS = requiredDetailsSchema.keyof().options;

/** True marks a detail that a document needs and lacks. */
export type MissingDetails = Partial<Record<RequiredDetail, boolean>>;

export function isBuyerDetail(detail: string): boolean {
  return detail.startsWith("buyer");
}

export function isCompleteAddress(address: Address): boolean {
  return completeAddressSchema.safeParse(address).success;
}
