import type { ProviderConnection } from "@bielora/core/channels/provider";
import { type CompanyRecord, defineCollection } from "@bielora/core/common/collection";
import { DomainError } from "@bielora/core/common/errors";
import type { ExternalIssue, Invoice } from "@bielora/core/invoices/invoice";
import type {
  InvoicingConnector,
  OutgoingDocument,
  ProviderDocument,
} from "@bielora/core/invoices/invoicingConnector";

import type { CompanyContext } from "../../../auth/context";
import { getCollection, readRequired } from "../../../db/references";
import { openConnection } from "../../channels/connection/openConnection";
import { requireProvider } from "../../channels/connection/providers";
import { listInvoicingChannels } from "../issuer";
import { getInvoiceReference } from "../records";

/** The outside software's PDF of the invoice with the same id. */
const INVOICE_PDFS = defineCollection<CompanyRecord & { content: Uint8Array }>("invoicePdfs");

/** Leaves room below Firestore's limit of 1 MiB a document. A larger PDF is downloaded each time. */
const MAX_STORED_PDF_BYTES = 1_000_000;

export type ExternalInvoice = Invoice & { external: ExternalIssue };

/** Everything needed to call the outside software about one document. */
export interface ExternalSession {
  channelId: string;
  connector: InvoicingConnector;
  connection: ProviderConnection;
  document: OutgoingDocument & ExternalInvoice;
}

export function isExternalInvoice(invoice: Invoice): invoice is ExternalInvoice {
  return invoice.external !== null;
}

/** Works with a disabled channel too, which still has to complete and credit its own invoices. */
export async function openExternalSession(
  context: CompanyContext,
  invoice: ExternalInvoice,
): Promise<ExternalSession> {
  const { providerId, providerName } = invoice.external;
  const channels = await listInvoicingChannels(context);
  const channel = channels.find((candidate) => candidate.providerId === providerId);
  if (!channel?.isConnected) {
    throw new DomainError("invoice-issuer-disconnected", { provider: providerName });
  }
  const [connection, original] = await Promise.all([
    openConnection(context, channel.id),
    invoice.creditOf ? readRequired(getInvoiceReference(context, invoice.creditOf)) : null,
  ]);
  return {
    channelId: channel.id,
    connector: requireProvider(context.invoicingConnectors, providerId),
    connection,
    document: { ...invoice, originalDocumentId: original?.external?.documentId ?? null },
  };
}

export function findProviderDocument({
  connector,
  connection,
  document,
}: ExternalSession): Promise<ProviderDocument | null> {
  const { documentId } = document.external;
  // Someone can delete a draft in the outside software, so only an issued document is read by id.
  return documentId && document.state !== "draft"
    ? connector.getDocument(connection, document, documentId)
    : connector.findDocument(connection, document);
}

export async function readStoredPdf(
  context: CompanyContext,
  invoiceId: string,
): Promise<Uint8Array | null> {
  const snapshot = await getCollection(context, INVOICE_PDFS).doc(invoiceId).get();
  return snapshot.data()?.content ?? null;
}

/** Downloads and stores the provider's PDF. Returns null while the provider is rendering it. */
export async function downloadPdf(
  context: CompanyContext,
  { connector, connection, document }: ExternalSession,
  documentId: string,
): Promise<Uint8Array | null> {
  const content = await connector.downloadPdf(connection, document, documentId);
  if (content && content.length <= MAX_STORED_PDF_BYTES) {
    const { id, companyId } = document;
    await getCollection(context, INVOICE_PDFS).doc(id).set({ id, companyId, content });
  }
  return content;
}
