import { type Channel, CHANNELS } from "@bielora/core/channels/channel";
import type { InvoicingStatus } from "@bielora/core/invoices/contract";
import type { ExternalIssue } from "@bielora/core/invoices/invoice";
import { DEFAULT_INVOICING_SETTINGS } from "@bielora/core/invoices/invoicingSettings";
import type { IssuerState } from "@bielora/core/invoices/issueDocument";
import type { Transaction } from "firebase-admin/firestore";

import { getChainsReference, getSettingsReference } from "./records";
import type { CompanyContext } from "../../auth/context";
import {
  type CompanyScope,
  getCollection,
  getCompanyReference,
  readRequired,
} from "../../db/references";
import { requireProvider } from "../channels/connection/providers";

export type ExternalIssuer = Pick<ExternalIssue, "providerId" | "providerName">;

export async function listInvoicingChannels(scope: CompanyScope): Promise<Channel[]> {
  const snapshot = await getCollection(scope, CHANNELS).where("kind", "==", "invoicing").get();
  return snapshot.docs.map((document) => document.data()).filter((channel) => !channel.removedAt);
}

/** Returns the outside software that issues the company's new invoices, or null. */
export async function findExternalIssuer(context: CompanyContext): Promise<ExternalIssuer | null> {
  const channel = (await listInvoicingChannels(context)).find(({ enabled }) => enabled);
  if (!channel?.providerId) return null;
  const { descriptor } = requireProvider(context.invoicingConnectors, channel.providerId);
  return { providerId: descriptor.id, providerName: descriptor.name };
}

export async function readIssuerState(
  context: CompanyContext,
  transaction: Transaction,
): Promise<IssuerState> {
  const [company, settings, chains] = await Promise.all([
    readRequired(getCompanyReference(context), transaction),
    transaction.get(getSettingsReference(context)),
    transaction.get(getChainsReference(context)),
  ]);
  return {
    company,
    settings: { ...DEFAULT_INVOICING_SETTINGS, ...settings.data() },
    chainHeads: chains.data()?.heads ?? {},
    fiscalServices: context.fiscalServices,
  };
}

export async function getInvoicingStatus(context: CompanyContext): Promise<InvoicingStatus> {
  const externalIssuer = await findExternalIssuer(context);
  return {
    issuerName: externalIssuer?.providerName ?? null,
    isCertifiedInPortugal: context.fiscalServices.portugal !== undefined,
    canSendVerifactu: context.fiscalServices.verifactu !== undefined,
  };
}
