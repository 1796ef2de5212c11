import { hash } from "node:crypto";

import { type CompanyRecord, defineCollection } from "@bielora/core/common/collection";
import { type Invoice, INVOICES } from "@bielora/core/invoices/invoice";
import {
  INVOICING_SETTINGS,
  INVOICING_SETTINGS_ID,
  type InvoicingSettings,
} from "@bielora/core/invoices/invoicingSettings";
import type { ChainHeads } from "@bielora/core/invoices/issueDocument";
import { type DocumentReference, FieldValue, type Transaction } from "firebase-admin/firestore";

import { type CompanyScope, getCollection } from "../../db/references";

type FiscalChains = CompanyRecord & { heads: ChainHeads };

const FISCAL_CHAINS = defineCollection<FiscalChains>("fiscalChains");

export function getInvoiceReference(
  scope: CompanyScope,
  invoiceId: string,
): DocumentReference<Invoice> {
  return getCollection(scope, INVOICES).doc(invoiceId);
}

export function getChainsReference(scope: CompanyScope): DocumentReference<FiscalChains> {
  return getCollection(scope, FISCAL_CHAINS).doc("current");
}

export function getSettingsReference(
  scope: CompanyScope,
): DocumentReference<CompanyRecord & Partial<InvoicingSettings>> {
  return getCollection(scope, INVOICING_SETTINGS).doc(INVOICING_SETTINGS_ID);
}

/** Merges `changes` into the settings. `seriesCodes` is merged key by key. */
export function writeSettings(
  scope: CompanyScope,
  transaction: Transaction,
  changes: Partial<InvoicingSettings>,
): void {
  transaction.set(
    getSettingsReference(scope),
    { ...changes, companyId: scope.companyId },
    { merge: true },
  );
}

/** Adds the server's `updatedAt` to the fields of an update. */
export function stampChanges<Changes extends object>(
  changes: Changes,
): Changes & { updatedAt: FieldValue } {
  return { ...changes, updatedAt: FieldValue.serverTimestamp() };
}

export function computeSha256(text: string): string {
  return hash("sha256", text);
}
