import { defineTable } from "./exportTable";
import { MEMBERS } from "../../access/member";
import { API_KEYS } from "../../channels/apiKey";
import { CHANNELS } from "../../channels/channel";
import { ORDER_SYNC_JOBS, SYNC_JOBS } from "../../channels/syncJob";
import type { Company } from "../../company/company";
import { INVOICING_SETTINGS } from "../../invoices/invoicingSettings";
import { STOREFRONTS } from "../../storefront/storefront";

export const COMPANY_TABLES = {
  company: defineTable<Company>(null, {
    fields: [
      "name",
      "country",
      "currency",
      "taxId",
      "wasteLicence",
      "address.street",
      "address.postcode",
      "address.city",
      "email",
      "phone",
      "defaultVatRateBps",
      "pricesIncludeVat",
      "invoicePrefix",
      "nextInvoiceNo",
      "timeZone",
      "createdAt",
      "id",
    ],
  }),
  members: defineTable(MEMBERS, {
    fields: ["displayName", "email", "phone", "role", "language", "status", "createdAt", "userId"],
  }),
  invoicingSettings: defineTable(INVOICING_SETTINGS, {
    fields: ["iban", "paymentTermDays", "registration", "usesMarginScheme", "seriesCodes"],
  }),
  channels: defineTable(CHANNELS, {
    fields: [
      "name",
      "kind",
      "providerId",
      "enabled",
      "markupBps",
      "conditions",
      "lastSyncAt",
      "lastError.code",
      "removedAt",
      "createdAt",
      "id",
    ],
  }),
  storefront: defineTable(STOREFRONTS, {
    fields: [
      "slug",
      "email",
      "phone",
      "openingHours",
      "offersShipping",
      "shipsAcrossEu",
      "shippingCents",
      "iban",
      "legalNotice",
      "terms",
      "privacyPolicy",
      "updatedAt",
    ],
  }),
  syncJobs: defineTable(SYNC_JOBS, {
    instantField: "updatedAt",
    fields: [
      "channelId",
      "partId",
      "sku",
      "action",
      "state",
      "attempts",
      "error.code",
      "updatedAt",
      "id",
    ],
  }),
  orderSyncJobs: defineTable(ORDER_SYNC_JOBS, {
    instantField: "updatedAt",
    fields: [
      "channelId",
      "externalOrderId",
      "action",
      "state",
      "attempts",
      "error.code",
      "updatedAt",
      "id",
    ],
  }),
  apiKeys: defineTable(API_KEYS, {
    fields: [
      "label",
      "scope",
      "allowsChanges",
      "createdBy",
      "createdAt",
      "lastUsedAt",
      "revokedAt",
      "id",
    ],
  }),
};
