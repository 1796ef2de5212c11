import type { Invoice, InvoiceContent } from "./invoice";
import type { Provider, ProviderConnection } from "../channels/provider";
import type { CompanyCountry } from "../company/countries";

/** An invoice or credit note that outside software is to issue. It has no number yet. */
export interface OutgoingDocument extends InvoiceContent, Pick<Invoice, "payment"> {
  /** Unique and stable across retries. Stored at the provider so that `findDocument` finds it. */
  id: string;
  /** The provider's id of the invoice that a credit note corrects. */
  originalDocumentId: string | null;
}

export interface ProviderDocument {
  documentId: string;
  /** The fiscal number. Null until the document is finalized. */
  number: string | null;
  /** The total that the provider computed, as a positive amount for credit notes too. */
  totalCents: number;
  /** The provider's own status text, such as the SdI delivery state. */
  status: string | null;
  /** `pending` while an authority has yet to answer; `accepted` where none is involved. */
  clearance: "pending" | "accepted" | "rejected";
}

/**
 * Invoicing software that is the fiscal issuer of a company's sales. The backend calls
 * `findDocument`, `createDraft` if nothing was found, compares the totals, and only then calls
 * `finalizeDocument`. It never runs two calls for one document concurrently.
 */
export interface InvoicingConnector extends Provider {
  /** Only companies in this country can connect it. */
  country: CompanyCountry;
  /** Finds what an earlier `createDraft` created, also if its response was lost. */
  findDocument(
    connection: ProviderConnection,
    document: OutgoingDocument,
  ): Promise<ProviderDocument | null>;
  /** Creates a document that has no fiscal effect yet. */
  createDraft(
    connection: ProviderConnection,
    document: OutgoingDocument,
  ): Promise<ProviderDocument>;
  deleteDraft(
    connection: ProviderConnection,
    document: OutgoingDocument,
    documentId: string,
  ): Promise<void>;
  /** Issues the draft and forwards it to the authority where the provider does that. Idempotent. */
  finalizeDocument(
    connection: ProviderConnection,
    document: OutgoingDocument,
    documentId: string,
  ): Promise<ProviderDocument>;
  getDocument(
    connection: ProviderConnection,
    document: OutgoingDocument,
    documentId: string,
  ): Promise<ProviderDocument>;
  /** Returns null while the provider is still rendering the PDF. */
  downloadPdf(
    connection: ProviderConnection,
    document: OutgoingDocument,
    documentId: string,
  ): Promise<Uint8Array | null>;
}
