import type { ProviderConnection } from "@bielora/core/channels/provider";
import type {
  InvoicingConnector,
  ProviderDocument,
} from "@bielora/core/invoices/invoicingConnector";
import { z } from "zod";

import { createCompanyClient, findByReference } from "./api";
import { upsertCustomer } from "./customers";
import { PENNYLANE_DESCRIPTOR } from "./descriptor";
import { buildDraftPayload } from "./documentPayload";
import { getDocumentReference } from "../common/outgoingDocument";
import { centsSchema, textSchema } from "../common/schemas";
import type { ApiClient } from "../http/client";
import type { HttpTransport } from "../http/transport";

const INVOICES_PATH = "/customer_invoices";

/** By e-invoicing status; every other status, or none, counts as accepted. */
const CLEARANCES: Record<string, ProviderDocument["clearance"]> = {
  submitted: "pending",
  rejected: "rejected",
  refused: "rejected",
};

const documentSchema = z.object({
  id: z.int(),
  draft: z.boolean(),
  status: textSchema,
  invoice_number: textSchema,
  currency_amount: centsSchema,
  public_file_url: z.url().nullish(),
  credited_invoice: z.object({}).nullish(),
  e_invoicing: z.object({ status: z.string() }).nullish(),
});
type RemoteDocument = z.infer<typeof documentSchema>;

function convertDocument(remote: RemoteDocument): ProviderDocument {
  const status = remote.e_invoicing?.status ?? remote.status;
  return {
    documentId: String(remote.id),
    number: remote.draft ? null : remote.invoice_number,
    totalCents: Math.abs(remote.currency_amount),
    status,
    clearance: CLEARANCES[status] ?? "accepted",
  };
}

function fetchDocument(client: ApiClient, documentId: string): Promise<RemoteDocument> {
  return client.fetchJson({ path: `${INVOICES_PATH}/${documentId}` }, documentSchema);
}

export function createPennylaneConnector(transport: HttpTransport): InvoicingConnector {
  const getClient = (connection: ProviderConnection): ApiClient =>
    createCompanyClient(transport, connection);

  return {
    descriptor: PENNYLANE_DESCRIPTOR,
    country: "FR",

    async testConnection(connection) {
      const client = getClient(connection);
      await client.send({ path: INVOICES_PATH, query: { limit: 1 } });
      await client.send({ path: "/customers", query: { limit: 1 } });
    },

    async findDocument(connection, document) {
      const reference = getDocumentReference(document);
      const remote = await findByReference(
        getClient(connection),
        INVOICES_PATH,
        reference,
        documentSchema,
      );
      return remote ? convertDocument(remote) : null;
    },

    async createDraft(connection, document) {
      const client = getClient(connection);
      const json = {
        ...buildDraftPayload(document),
        customer_id: await upsertCustomer(client, document),
      };
      return convertDocument(
        await client.fetchJson({ method: "POST", path: INVOICES_PATH, json }, documentSchema),
      );
    },

    async deleteDraft(connection, _document, documentId) {
      await getClient(connection).send({
        method: "DELETE",
        path: `${INVOICES_PATH}/${documentId}`,
      });
    },

    async finalizeDocument(connection, { originalDocumentId }, documentId) {
      const client = getClient(connection);
      let remote = await fetchDocument(client, documentId);
      if (remote.draft) {
        remote = await client.fetchJson(
          { method: "PUT", path: `${INVOICES_PATH}/${documentId}/finalize` },
          documentSchema,
        );
      }
      if (originalDocumentId && !remote.credited_invoice) {
        const path = `${INVOICES_PATH}/${originalDocumentId}/link_credit_note`;
        await client.send({ method: "POST", path, json: { credit_note_id: remote.id } });
      }
      return convertDocument(remote);
    },

    getDocument: async (connection, _document, documentId) =>
      convertDocument(await fetchDocument(getClient(connection), documentId)),

    async downloadPdf(connection, _document, documentId) {
      const client = getClient(connection);
      const { public_file_url: url } = await fetchDocument(client, documentId);
      return url ? client.downloadPdf(url) : null;
    },
  };
}
