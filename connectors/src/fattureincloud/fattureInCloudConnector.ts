import type { ProviderConnection } from "@bielora/core/channels/provider";
import { formatFixedPoint } from "@bielora/core/common/decimal";
import { DomainError } from "@bielora/core/common/errors";
import type {
  InvoicingConnector,
  OutgoingDocument,
  ProviderDocument,
} from "@bielora/core/invoices/invoicingConnector";
import { z } from "zod";

import { FATTURE_IN_CLOUD_DESCRIPTOR, VAT_TYPE_FIELDS } from "./descriptor";
import { buildDocumentData, DOCUMENT_TYPES, type VatType, vatTypeSchema } from "./documentPayload";
import { getDocumentReference } from "../common/outgoingDocument";
import { centsSchema, getRequiredValue, idSchema, textSchema } from "../common/schemas";
import { ApiClient } from "../http/client";
import type { HttpTransport } from "../http/transport";

const DOCUMENTS_PATH = "/issued_documents";

const UNSENT_STATUSES = ["", "missing", "not_sent"];
const PENDING_STATUSES = [...UNSENT_STATUSES, "attempt", "pending", "processing"];
const REJECTED_STATUSES = ["error", "discarded", "rejected", "manual_rejected"];

const documentSchema = z.object({
  id: idSchema,
  number: idSchema,
  numeration: textSchema,
  subject: textSchema,
  amount_gross: centsSchema,
  ei_status: textSchema,
  url: z.url().nullable().catch(null),
});
type RemoteDocument = z.infer<typeof documentSchema>;

const documentResponseSchema = z.object({ data: documentSchema }).transform(({ data }) => data);

const errorSchema = z
  .object({
    error: z.object({
      message: textSchema,
      validation_result: z.record(z.string(), z.array(z.string())).catch({}),
    }),
  })
  .transform(({ error }) =>
    [error.message, ...Object.values(error.validation_result).flat()].join(" "),
  );

/** A document is numbered on creation, but is issued only by sending it to SdI. */
function convertDocument({ ei_status: status, ...remote }: RemoteDocument): ProviderDocument {
  const finalClearance = REJECTED_STATUSES.includes(status) ? "rejected" : "accepted";
  return {
    documentId: remote.id,
    number: UNSENT_STATUSES.includes(status) ? null : remote.number + remote.numeration,
    totalCents: Math.abs(remote.amount_gross),
    status: status || null,
    clearance: PENDING_STATUSES.includes(status) ? "pending" : finalClearance,
  };
}

function fetchDocument(client: ApiClient, documentId: string): Promise<RemoteDocument> {
  return client.fetchJson(
    { path: `${DOCUMENTS_PATH}/${documentId}`, query: { fieldset: "detailed" } },
    documentResponseSchema,
  );
}

async function fetchVatTypes(client: ApiClient): Promise<VatType[]> {
  const { data } = await client.fetchJson(
    { path: "/info/vat_types", query: { fieldset: "detailed" } },
    z.object({ data: z.array(vatTypeSchema) }),
  );
  return data.filter((vatType) => !vatType.is_disabled);
}

/** Compares before creating, because deleting a mismatched document can leave a gap in the numbers. */
async function assertSameTotal(
  client: ApiClient,
  document: OutgoingDocument,
  data: object,
): Promise<void> {
  const totals = await client.fetchJson(
    { method: "POST", path: `${DOCUMENTS_PATH}/totals`, json: { data } },
    z.object({ data: documentSchema.pick({ amount_gross: true }) }),
  );
  const totalCents = Math.abs(totals.data.amount_gross);
  if (totalCents === Math.abs(document.totalCents)) return;
  throw new DomainError("invoice-total-mismatch", {
    provider: FATTURE_IN_CLOUD_DESCRIPTOR.name,
    total: formatFixedPoint(totalCents, 2, ","),
  });
}

export function createFattureInCloudConnector(transport: HttpTransport): InvoicingConnector {
  function getClient({ settings, credentials }: ProviderConnection): ApiClient {
    const accessToken = getRequiredValue(credentials, "accessToken");
    return new ApiClient({
      transport,
      providerName: FATTURE_IN_CLOUD_DESCRIPTOR.name,
      baseUrl: `https://api-v2.fattureincloud.it/c/${getRequiredValue(settings, "companyId", /^\d+$/)}`,
      headers: { authorization: `Bearer ${accessToken}` },
      getSecrets: () => [accessToken],
      errorSchema,
    });
  }

  return {
    descriptor: FATTURE_IN_CLOUD_DESCRIPTOR,
    country: "IT",

    async loadOptions(connection) {
      const vatTypes = await fetchVatTypes(getClient(connection));
      const options = vatTypes
        .filter(({ value }) => value === 0)
        .map(({ id, description }) => ({ value: String(id), label: description || "0%" }));
      return Object.fromEntries(VAT_TYPE_FIELDS.map(({ key }) => [key, options]));
    },

    async testConnection(connection) {
      await getClient(connection).send({
        path: DOCUMENTS_PATH,
        query: { type: DOCUMENT_TYPES.invoice },
      });
    },

    async findDocument(connection, document) {
      const reference = getDocumentReference(document);
      const query = {
        type: DOCUMENT_TYPES[document.kind],
        fieldset: "detailed",
        q: `any_subject contains '${reference}'`,
      };
      const { data } = await getClient(connection).fetchJson(
        { path: DOCUMENTS_PATH, query },
        z.object({ data: z.array(documentSchema) }),
      );
      const remote = data.find(({ subject }) => subject === reference);
      return remote ? convertDocument(remote) : null;
    },

    async createDraft(connection, document) {
      const client = getClient(connection);
      const data = buildDocumentData(document, connection.settings, await fetchVatTypes(client));
      await assertSameTotal(client, document, data);
      return convertDocument(
        await client.fetchJson(
          { method: "POST", path: DOCUMENTS_PATH, json: { data } },
          documentResponseSchema,
        ),
      );
    },

    async deleteDraft(connection, _document, documentId) {
      await getClient(connection).send({
        method: "DELETE",
        path: `${DOCUMENTS_PATH}/${documentId}`,
      });
    },

    async finalizeDocument(connection, _document, documentId) {
      const client = getClient(connection);
      const remote = await fetchDocument(client, documentId);
      if (!UNSENT_STATUSES.includes(remote.ei_status)) return convertDocument(remote);
      const eInvoicePath = `${DOCUMENTS_PATH}/${documentId}/e_invoice`;
      await client.fetchJson(
        { path: `${eInvoicePath}/xml_verify` },
        z.object({ data: z.object({ success: z.literal(true) }) }),
      );
      await client.fetchJson(
        { method: "POST", path: `${eInvoicePath}/send`, json: { data: {} } },
        z.object({ data: z.object({}) }),
      );
      return convertDocument({ ...remote, ei_status: "pending" });
    },

    getDocument: async (connection, _document, documentId) =>
      convertDocument(await fetchDocument(getClient(connection), documentId)),

    async downloadPdf(connection, _document, documentId) {
      const client = getClient(connection);
      const { url } = await fetchDocument(client, documentId);
      return url ? client.downloadPdf(url) : null;
    },
  };
}
