import { z } from "zod";

import { countryCodeSchema, holderFieldsSchema } from "./holder";
import { PAPERS_STATUSES, type Vehicle } from "./vehicle";
import { type CompanyRecord, defineCollection } from "../common/collection";
import { addressSchema, createTextSchema } from "../common/validation";
import type { Company } from "../company/company";
import { eventDateSchema } from "../waste/eventDate";

/** EU type-approval categories. */
export const VEHICLE_CLASSES = ["M1", "N1", "L", "M2", "M3", "N2", "N3"] as const;

const completeAddressSchema = addressSchema.extend({
  street: addressSchema.shape.street.min(1),
  city: addressSchema.shape.city.min(1),
});

/** What Decision 2002/151/EC requires beyond the company's and the vehicle's own data. */
export const certificateFieldsSchema = z.object({
  holder: holderFieldsSchema.extend({
    name: holderFieldsSchema.shape.name.min(1),
    nationality: countryCodeSchema,
    address: completeAddressSchema,
  }),
  registrationCountry: countryCodeSchema,
  vehicleClass: z.enum(VEHICLE_CLASSES),
  papers: z.enum(PAPERS_STATUSES),
  authorityName: createTextSchema(120).min(1),
  authorityAddress: createTextSchema(250).min(1),
});
export type CertificateFields = z.infer<typeof certificateFieldsSchema>;

export const stateCertificateSchema = z.object({
  number: createTextSchema(60).min(1),
  issueDate: eventDateSchema,
});
export type CertificateNumber = z.infer<typeof stateCertificateSchema>;

/** Frozen at issue. */
export interface CertificateContent extends CertificateFields {
  issuer: Pick<Company, "name" | "address" | "country" | "taxId" | "wasteLicence">;
  vehicle: Pick<Vehicle, "plate" | "vin" | "make" | "model" | "entryDate">;
}

/** Never updated. A mistake is fixed by a new revision, and the highest revision is in force. */
export interface Certificate extends CompanyRecord, CertificateNumber {
  vehicleId: string;
  revision: number;
  replacesNumber: string | null;
  /** Null when a state system issued the certificate. */
  content: CertificateContent | null;
  createdAt: Date;
  createdBy: string;
}

export const CERTIFICATES = defineCollection<Certificate>("destructionCertificates");

export function formatCertificateNumber(year: number, sequenceNumber: number): string {
  return `COD-${year}-${String(sequenceNumber).padStart(5, "0")}`;
}
