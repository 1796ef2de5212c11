import { getRootCollection, readRequired } from "@bielora/backend/db/references";
import { renderInvoicePdf } from "@bielora/backend/domains/invoices/files/renderInvoicePdf";
import { createVerifactuService } from "@bielora/connectors/verifactu/verifactuService";
import { COMPANY_COUNTRIES, type CompanyCountry } from "@bielora/core/company/countries";
import type { FiscalServices, SoftwareProducer } from "@bielora/core/invoices/fiscalServices";
import type {
  InvoicingConnector,
  ProviderDocument,
} from "@bielora/core/invoices/invoicingConnector";
import { getApp } from "firebase-admin/app";
import { type DocumentReference, getFirestore } from "firebase-admin/firestore";

import { answerVerifactuRequest } from "./taxAgency";
import { PROJECT_ID } from "../endpoints";

export const DEMO_PRODUCER: SoftwareProducer = {
  name: "Demo Software, S.L.",
  country: "ES",
  taxId: "B00000000",
};

const SUMMARY = {
  en: "Local invoicing software for trying out an outside issuer.",
  pt: "Um programa de faturação local para experimentar um emissor externo.",
  es: "Un programa de facturación local para probar un emisor externo.",
  fr: "Un logiciel de facturation local pour essayer un émetteur externe.",
  de: "Eine lokale Rechnungssoftware zum Ausprobieren eines externen Ausstellers.",
  it: "Un software di fatturazione locale per provare un emittente esterno.",
};

/** The state is in the Firestore emulator, since each emulated function runs in its own process. */
export function getFakeDocumentReference(
  documentId: string,
): DocumentReference<ProviderDocument & { id: string }> {
  const firestore = getFirestore(getApp(PROJECT_ID));
  return getRootCollection<ProviderDocument & { id: string }>(
    firestore,
    "development/invoicing/documents",
  ).doc(documentId);
}

export function createFakeInvoicingConnector(country: CompanyCountry): InvoicingConnector {
  return {
    country,
    descriptor: {
      id: `demo-books-${country.toLowerCase()}`,
      name: "Demo Books",
      kind: "invoicing",
      isBeta: false,
      summary: SUMMARY,
      fields: [],
    },
    async testConnection() {},
    findDocument: async (_connection, { id }) =>
      (await getFakeDocumentReference(id).get()).data() ?? null,
    getDocument: (_connection, { id }) => readRequired(getFakeDocumentReference(id)),
    async createDraft(_connection, { id, totalCents }) {
      const draft: ProviderDocument = {
        documentId: id,
        number: null,
        totalCents: Math.abs(totalCents),
        status: null,
        clearance: "accepted",
      };
      await getFakeDocumentReference(id).create({ ...draft, id });
      return draft;
    },
    async deleteDraft(_connection, { id }) {
      await getFakeDocumentReference(id).delete();
    },
    async finalizeDocument(_connection, { id }) {
      const reference = getFakeDocumentReference(id);
      await reference.update({ number: `DEMO/${id.slice(0, 6).toUpperCase()}` });
      return readRequired(reference);
    },
    async downloadPdf(_connection, document) {
      const { number } = await readRequired(getFakeDocumentReference(document.id));
      if (!number) return null;
      const documentNumber = { number, legalNumber: number, series: "", sequence: null };
      const status = { isFiscal: false, fiscalRecord: null, submissionStatus: null };
      return renderInvoicePdf({ ...document, ...documentNumber, ...status });
    },
  };
}

export function createFakeInvoicingConnectors(): InvoicingConnector[] {
  return COMPANY_COUNTRIES.map(createFakeInvoicingConnector);
}

/** Has no Portuguese certification, like a deployment whose software is not certified. */
export function createFakeFiscalServices(): FiscalServices {
  const settings = { producer: DEMO_PRODUCER, environment: "test" } as const;
  return { verifactu: createVerifactuService(settings, () => answerVerifactuRequest) };
}
