import { z } from "zod";

import { COMPANY_COUNTRIES, type CompanyCountry, COUNTRY_DEFAULTS } from "./countries";
import type { CompanyRecord } from "../common/collection";
import type { Language } from "../common/language";
import {
  addressSchema,
  createTextSchema,
  optionalEmailSchema,
  vatRateBpsSchema,
  withErrorCode,
} from "../common/validation";

/** Only the server writes these, because channel markups must change in the same transaction. */
export const vatSettingsSchema = z.object({
  defaultVatRateBps: vatRateBpsSchema,
  pricesIncludeVat: z.boolean(),
});
export type VatSettings = z.infer<typeof vatSettingsSchema>;

/** The Company fields that an admin edits. */
export const companySettingsSchema = z.object({
  name: createTextSchema(120).min(1),
  taxId: createTextSchema(30).min(1),
  wasteLicence: createTextSchema(60).min(1),
  address: addressSchema,
  email: optionalEmailSchema,
  phone: createTextSchema(30),
  ...vatSettingsSchema.shape,
});
export type CompanySettings = z.infer<typeof companySettingsSchema>;

export const invoiceSeriesSchema = z.object({
  invoicePrefix: z
    .string()
    .trim()
    .toUpperCase()
    .regex(/^[A-Z0-9]{1,8}$/, withErrorCode("invalid-invoice-prefix")),
  nextInvoiceNo: z.int().min(1).max(99_999),
});
export type InvoiceSeries = z.infer<typeof invoiceSeriesSchema>;

export const companySetupSchema = companySettingsSchema
  .pick({ name: true, taxId: true, wasteLicence: true })
  .extend({
    country: z.enum(COMPANY_COUNTRIES),
    invoicePrefix: invoiceSeriesSchema.shape.invoicePrefix,
  });
export type CompanySetup = z.infer<typeof companySetupSchema>;

/** The newest layout of stored records that this release understands. See docs/data-model.md. */
export const DATA_FORMAT_VERSION = 1;

export interface Company extends CompanyRecord, CompanySettings, InvoiceSeries {
  /** The layout of all the company's records. */
  formatVersion: number;
  country: CompanyCountry;
  currency: string;
  timeZone: string;
  /** Year that `nextInvoiceNo` counts in; null until the first invoice is issued. */
  invoiceYear: number | null;
  nextCreditNoteNo: number;
  creditNoteYear: number | null;
  /** Absent until the first document of the simplified series is issued. */
  nextSimplifiedNo?: number;
  simplifiedYear?: number;
  /** Time of the last change of `pricesIncludeVat`. Absent if it has never changed. */
  vatBasisChangedAt?: Date;
  /** Set when the sole member closes the company. Its API keys, channels and store stop working. */
  closedAt: Date | null;
  createdAt: Date;
  updatedAt: Date;
}

export function getCompanyLanguage(company: Pick<Company, "country">): Language {
  return COUNTRY_DEFAULTS[company.country].language;
}
