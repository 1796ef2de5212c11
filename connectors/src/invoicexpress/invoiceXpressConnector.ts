import type { ProviderConnection } from "@bielora/core/channels/provider";
import { SAFT_DOCUMENT_TYPES } from "@bielora/core/invoices/countries/portugal";
import type {
  InvoicingConnector,
  OutgoingDocument,
  ProviderDocument,
} from "@bielora/core/invoices/invoicingConnector";
import { z } from "zod";

import { INVOICEXPRESS_DESCRIPTOR } from "./descriptor";
import { buildCustomerPayload, buildDocumentPayload, taxSchema } from "./documentPayload";
import { getDocumentReference } from "../common/outgoingDocument";
import { centsSchema, getRequiredValue, idSchema, parseJson, textSchema } from "../common/schemas";
import { ApiClient } from "../http/client";
import type { HttpTransport } from "../http/transport";

const COLLECTION_PATHS = { invoice: "/invoices", creditNote: "/credit_notes" };

const documentSchema = z.object({
  id: idSchema,
  status: z.string(),
  reference: textSchema,
  inverted_sequence_number: textSchema,
  total: centsSchema,
});
type RemoteDocument = z.infer<typeof documentSchema>;

/** The contract always names the root `invoice`, but clients report `credit_note` too. */
const documentResponseSchema = z.union([
  z.object({ invoice: documentSchema }).transform((body) => body.invoice),
  z.object({ credit_note: documentSchema }).transform((body) => body.credit_note),
]);

const taxesSchema = z.object({ taxes: z.array(taxSchema) });

const errorItemSchema = z.object({ error: z.string() }).transform(({ error }) => error);
const errorSchema = z
  .object({ errors: z.union([errorItemSchema, z.array(errorItemSchema)]) })
  .transform(({ errors }) => [errors].flat().join(" "));

function getDocumentPath({ kind }: OutgoingDocument, documentId: string): string {
  return `${COLLECTION_PATHS[kind]}/${documentId}`;
}

function convertDocument({ kind }: OutgoingDocument, remote: RemoteDocument): ProviderDocument {
  const isIssued = !["draft", "deleted"].includes(remote.status);
  return {
    documentId: remote.id,
    number: isIssued ? `${SAFT_DOCUMENT_TYPES[kind]} ${remote.inverted_sequence_number}` : null,
    totalCents: Math.abs(remote.total),
    status: remote.status,
    clearance: remote.status === "canceled" ? "rejected" : "accepted",
  };
}

async function fetchDocument(
  client: ApiClient,
  document: OutgoingDocument,
  documentId: string,
): Promise<ProviderDocument> {
  const path = `${getDocumentPath(document, documentId)}.json`;
  return convertDocument(document, await client.fetchJson({ path }, documentResponseSchema));
}

async function changeState(
  client: ApiClient,
  documentPath: string,
  state: "finalized" | "deleted",
): Promise<void> {
  await client.send({
    method: "PUT",
    path: `${documentPath}/change-state.json`,
    json: { invoice: { state } },
  });
}

/** Creating a document adds an unknown customer, but uses the stored details of a known one. */
async function updateKnownCustomer(client: ApiClient, document: OutgoingDocument): Promise<void> {
  if (!document.buyer) return;
  const customer = buildCustomerPayload(document);
  const existing = await client.findJson(
    { path: "/clients/find-by-code.json", query: { client_code: customer.code } },
    z.object({ client: z.object({ id: idSchema }) }),
  );
  if (!existing) return;
  await client.send({
    method: "PUT",
    path: `/clients/${existing.client.id}.json`,
    json: { client: customer },
  });
}

export function createInvoiceXpressConnector(transport: HttpTransport): InvoicingConnector {
  function getClient({ settings, credentials }: ProviderConnection): ApiClient {
    const accountName = getRequiredValue(settings, "accountName", /^[a-z0-9][a-z0-9-]{0,62}$/i);
    const apiKey = getRequiredValue(credentials, "apiKey");
    return new ApiClient({
      transport,
      providerName: INVOICEXPRESS_DESCRIPTOR.name,
      baseUrl: `https://${accountName}.app.invoicexpress.com`,
      query: { api_key: apiKey },
      getSecrets: () => [apiKey],
      errorSchema,
    });
  }

  return {
    descriptor: INVOICEXPRESS_DESCRIPTOR,
    country: "PT",

    async testConnection(connection) {
      await getClient(connection).fetchJson({ path: "/taxes.json" }, taxesSchema);
    },

    async findDocument(connection, document) {
      const query = {
        reference: getDocumentReference(document),
        "type[]": ["Invoice", "CreditNote"],
        "status[]": ["draft", "sent", "settled", "canceled", "second_copy"],
        non_archived: true,
        archived: true,
      };
      const { invoices } = await getClient(connection).fetchJson(
        { path: "/invoices.json", query },
        z.object({ invoices: z.array(documentSchema) }),
      );
      const remote = invoices.find(({ reference }) => reference === query.reference);
      return remote ? convertDocument(document, remote) : null;
    },

    async createDraft(connection, document) {
      const client = getClient(connection);
      const { taxes } = await client.fetchJson({ path: "/taxes.json" }, taxesSchema);
      const json = buildDocumentPayload(document, taxes);
      await updateKnownCustomer(client, document);
      const path = `${COLLECTION_PATHS[document.kind]}.json`;
      return convertDocument(
        document,
        await client.fetchJson({ method: "POST", path, json }, documentResponseSchema),
      );
    },

    deleteDraft: async (connection, document, documentId) =>
      changeState(getClient(connection), getDocumentPath(document, documentId), "deleted"),

    async finalizeDocument(connection, document, documentId) {
      const client = getClient(connection);
      const current = await fetchDocument(client, document, documentId);
      if (current.number !== null) return current;
      await changeState(client, getDocumentPath(document, documentId), "finalized");
      return fetchDocument(client, document, documentId);
    },

    getDocument: async (connection, document, documentId) =>
      fetchDocument(getClient(connection), document, documentId),

    async downloadPdf(connection, _document, documentId) {
      const client = getClient(connection);
      const response = await client.send({ path: `/api/pdf/${documentId}.json` });
      if (response.status === 202) return null;
      const { output } = client.parseBody(
        parseJson(response.body.toString()),
        z.object({ output: z.object({ pdfUrl: z.url() }) }),
      );
      return client.downloadPdf(output.pdfUrl);
    },
  };
}
