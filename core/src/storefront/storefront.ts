import { deburr, kebabCase } from "es-toolkit";
import { z } from "zod";

import { channelSettingsSchema } from "../channels/channel";
import { getVatMarkupBps } from "../channels/vatMarkup";
import { type CompanyRecord, defineCollection } from "../common/collection";
import {
  amountCentsSchema,
  createTextSchema,
  emailSchema,
  withErrorCode,
} from "../common/validation";
import type { Company } from "../company/company";
import { COMPANY_COUNTRIES, isEuCountry } from "../company/countries";
import { invoicingFieldsSchema } from "../invoices/invoicingSettings";
import { photoIdsSchema } from "../photos/photo";
import { PART_CONDITIONS } from "../stock/part";

/** The store's path segment, unique across companies. */
export const slugSchema = z
  .string()
  .trim()
  .toLowerCase()
  .regex(/^[a-z0-9][a-z0-9-]{1,38}[a-z0-9]$/, withErrorCode("invalid-store-address"));

export const LEGAL_TEXTS = ["legalNotice", "terms", "privacyPolicy"] as const;
export type LegalText = (typeof LEGAL_TEXTS)[number];

const storefrontFieldsSchema = z.object({
  slug: slugSchema,
  /** The id of the logo, if there is one. */
  photos: photoIdsSchema.max(1),
  email: emailSchema,
  phone: createTextSchema(30),
  openingHours: createTextSchema(300),
  /** True offers delivery after a bank transfer. Collection is always offered. */
  offersShipping: z.boolean(),
  /** False limits delivery to the company's country. */
  shipsAcrossEu: z.boolean(),
  /** Per order, VAT included. */
  shippingCents: amountCentsSchema,
  iban: invoicingFieldsSchema.shape.iban,
  legalNotice: createTextSchema(5000),
  terms: createTextSchema(30_000),
  privacyPolicy: createTextSchema(30_000),
});
type StorefrontFields = z.infer<typeof storefrontFieldsSchema>;

/** The settings form, which edits the Storefront and its Channel together. */
export const storefrontSettingsSchema = storefrontFieldsSchema
  .extend({ ...channelSettingsSchema.shape, enabled: z.boolean() })
  .refine((settings) => !settings.offersShipping || settings.iban !== "", {
    ...withErrorCode("required"),
    path: ["iban"],
  });
export type StorefrontSettings = z.infer<typeof storefrontSettingsSchema>;

/** A company has at most one. It shares `STORE_CHANNEL_ID` with its Channel. */
export interface Storefront extends CompanyRecord, StorefrontFields {
  updatedAt: Date;
}

export const STOREFRONTS = defineCollection<Storefront>("storefronts");

export function getStoreUrl(functionsUrl: string, slug: string): string {
  return `${functionsUrl}/store/${slug}`;
}

/** Buyers see prices with VAT, so a company whose prices are net starts with its VAT rate as markup. */
export function buildDefaultSettings(company: Company): StorefrontSettings {
  const slug = kebabCase(deburr(company.name).toLowerCase()).slice(0, 40).replace(/-$/, "");
  return {
    enabled: false,
    name: company.name.slice(0, 40).trim(),
    slug,
    photos: [],
    conditions: [...PART_CONDITIONS],
    markupBps: getVatMarkupBps(company, true),
    email: company.email,
    phone: company.phone,
    openingHours: "",
    offersShipping: false,
    shipsAcrossEu: false,
    shippingCents: 0,
    iban: "",
    legalNotice: "",
    terms: "",
    privacyPolicy: "",
  };
}

export function listShippingCountries(storefront: Storefront, company: Company): string[] {
  if (!storefront.offersShipping) return [];
  return COMPANY_COUNTRIES.filter(
    (country) => country === company.country || (storefront.shipsAcrossEu && isEuCountry(country)),
  );
}
