import { isValidIBAN } from "ibantools";
import { z } from "zod";

import { type CompanyRecord, defineCollection } from "../common/collection";
import { createTextSchema, withErrorCode } from "../common/validation";

const MAX_SERIES_CODE_COUNT = 100;

/** `prefix-YYYY`. */
const seriesNameSchema = z.string().regex(/^[A-Z0-9]{1,9}-\d{4}$/);

/** The validation code that the Portuguese tax authority gives a series. Empty means not set. */
export const seriesCodeSchema = z
  .string()
  .trim()
  .toUpperCase()
  .regex(/^([A-Z0-9]{8,40})?$/, withErrorCode("invalid-series-code"));

export const invoicingFieldsSchema = z.object({
  iban: z
    .string()
    .max(50)
    .overwrite((text) => text.replace(/\s/g, "").toUpperCase())
    .refine((iban) => iban === "" || isValidIBAN(iban), withErrorCode("invalid-iban")),
  paymentTermDays: z.int().min(0).max(365),
  /** Legal form, share capital and register entry, as one printed text. */
  registration: createTextSchema(300),
  /** True suggests the margin scheme for used parts. */
  usesMarginScheme: z.boolean(),
  /** Portugal only. */
  seriesCodes: z
    .record(seriesNameSchema, seriesCodeSchema)
    .refine((codes) => Object.keys(codes).length <= MAX_SERIES_CODE_COUNT),
});
export type InvoicingFields = z.infer<typeof invoicingFieldsSchema>;

export interface InvoicingSettings extends InvoicingFields {
  /** Spain only. The public details of the certificate with which Verifactu records are sent. */
  certificate: { subject: string; expiryDate: string } | null;
}

export const DEFAULT_INVOICING_SETTINGS: InvoicingSettings = {
  iban: "",
  paymentTermDays: 30,
  registration: "",
  usesMarginScheme: false,
  seriesCodes: {},
  certificate: null,
};

/** Holds one document, with only the fields that have been saved. */
export const INVOICING_SETTINGS = defineCollection<CompanyRecord & Partial<InvoicingSettings>>(
  "invoicingSettings",
);
export const INVOICING_SETTINGS_ID = "current";

/** A certificate is no longer used on its expiry day, when a record could miss its last valid hour. */
export function hasValidCertificate({ certificate }: InvoicingSettings, today: string): boolean {
  return certificate !== null && certificate.expiryDate > today;
}
