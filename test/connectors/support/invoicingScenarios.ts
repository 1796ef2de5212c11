import type {
  InvoicingConnector,
  OutgoingDocument,
} from "@bielora/core/invoices/invoicingConnector";
import { mapValues } from "es-toolkit";
import { expect, test } from "vitest";

import { connectProvider, type FakeProvider } from "./connectProvider";
import { dropResponse, respondWith } from "./fakeServer";
import {
  buildOutgoingCreditNote,
  buildOutgoingInvoice,
  type IssuerCountry,
} from "./outgoingDocuments";
import { PDF_CONTENT, PDF_STORAGE_ORIGIN } from "../fakes/pdfStorage";

interface FakeIssuer extends FakeProvider<InvoicingConnector> {
  country: IssuerCountry;
  /** The number of the first document that the provider issues. */
  firstNumber: string;
  /** The routes that create and finalize the first invoice. */
  createRoute: string;
  finalizeRoute: string;
  /** Returns the documents that have not been deleted. */
  getDocuments(): object[];
  buildErrorBody(message: string): unknown;
}

export async function connectIssuer<Fake extends FakeIssuer>(fake: Fake) {
  const context = await connectProvider(fake);
  const { connector, connection } = context;
  return {
    ...context,
    invoice: buildOutgoingInvoice(fake.country),
    /** Makes the calls of one backend attempt. */
    async issueDocument(document: OutgoingDocument) {
      const draft =
        (await connector.findDocument(connection, document)) ??
        (await connector.createDraft(connection, document));
      return connector.finalizeDocument(connection, document, draft.documentId);
    },
  };
}

/** Declares the tests that every invoicing connector must pass. */
export function describeInvoicingScenarios(createFake: () => FakeIssuer) {
  test.each([
    { name: "net prices", order: {} },
    { name: "VAT-inclusive prices", order: { pricesIncludeVat: true } },
    { name: "a discount and shipping", order: { discountCents: 333, shippingCents: 790 } },
    {
      name: "a VAT-inclusive discount and shipping",
      order: {
        pricesIncludeVat: true,
        lines: [{ qty: 7 }],
        discountCents: 1001,
        shippingCents: 790,
      },
    },
    {
      name: "a margin-scheme line",
      order: { lines: [{}, { treatment: "margin" }], discountCents: 500 },
    },
    {
      name: "an intra-EU buyer",
      order: { lines: [{ treatment: "intraEu" }], buyer: { country: "DE", taxId: "DE136695976" } },
    },
  ])("creates an unnumbered draft with the same total for $name", async ({ order }) => {
    const { fake, connector, connection } = await connectIssuer(createFake());
    const invoice = buildOutgoingInvoice(fake.country, order);
    expect(await connector.createDraft(connection, invoice)).toMatchObject({
      number: null,
      totalCents: invoice.totalCents,
    });
  });

  test("returns the provider's number for a finalized invoice", async () => {
    const { fake, connector, connection, invoice, issueDocument } =
      await connectIssuer(createFake());
    const issued = await issueDocument(invoice);
    expect(issued.number).toBe(fake.firstNumber);
    expect(await connector.getDocument(connection, invoice, issued.documentId)).toEqual(issued);
  });

  test("issues a credit note and reports its total as a positive amount", async () => {
    const { invoice, issueDocument } = await connectIssuer(createFake());
    const creditNote = buildOutgoingCreditNote(invoice, await issueDocument(invoice));
    expect(await issueDocument(creditNote)).toMatchObject({
      number: expect.stringContaining("2"),
      totalCents: invoice.totalCents / 2,
    });
  });

  test.each(["createRoute", "finalizeRoute"])(
    "a retry after a lost response of %s makes no second document",
    async (routeName) => {
      const { fake, server, invoice, issueDocument } = await connectIssuer(createFake());
      server.interceptOnce(fake[routeName], dropResponse);
      await expect(issueDocument(invoice)).rejects.toMatchObject({ isRetryable: true });
      expect(await issueDocument(invoice)).toMatchObject({ number: fake.firstNumber });
      expect(fake.getDocuments()).toHaveLength(1);
    },
  );

  test("no longer finds a deleted draft", async () => {
    const { connector, connection, invoice } = await connectIssuer(createFake());
    const { documentId } = await connector.createDraft(connection, invoice);
    await connector.deleteDraft(connection, invoice, documentId);
    expect(await connector.findDocument(connection, invoice)).toBeNull();
  });

  test("downloads the PDF without sending credentials to the file host", async () => {
    const { server, connector, connection, invoice, issueDocument } =
      await connectIssuer(createFake());
    const { documentId } = await issueDocument(invoice);
    expect(String(await connector.downloadPdf(connection, invoice, documentId))).toBe(PDF_CONTENT);
    const fileRequests = server.requests.filter(({ url }) => url.origin === PDF_STORAGE_ORIGIN);
    expect(JSON.stringify(fileRequests)).not.toContain(Object.values(connection.credentials)[0]);
  });

  test("does not return an error page as the PDF", async () => {
    const { server, connector, connection, invoice, issueDocument } =
      await connectIssuer(createFake());
    const { documentId } = await issueDocument(invoice);
    server.interceptOnce("GET /document.pdf", respondWith(200, "<h1>Link expired</h1>"));
    await expect(connector.downloadPdf(connection, invoice, documentId)).rejects.toMatchObject({
      isRetryable: true,
    });
  });

  test("accepts valid credentials", async () => {
    const { connector, connection } = await connectIssuer(createFake());
    await expect(connector.testConnection(connection)).resolves.toBeUndefined();
  });

  test("reports expired credentials", async () => {
    const { connector, connection } = await connectIssuer(createFake());
    await connection.updateCredentials(async (stored) => mapValues(stored, () => "expired"));
    await expect(connector.testConnection(connection)).rejects.toMatchObject({
      code: "provider-unauthorized",
    });
  });

  test.each([
    [429, { code: "provider-rate-limited" }],
    [500, { code: "provider-unavailable" }],
    [422, { code: "provider-rejected", params: { reason: "Invalid tax ID" } }],
    [200, { code: "provider-invalid-response" }],
  ])("classifies an error body with status %i", async (status, expectedError) => {
    const { fake, server, invoice, issueDocument } = await connectIssuer(createFake());
    server.interceptOnce(
      fake.createRoute,
      respondWith(status, fake.buildErrorBody("Invalid tax ID")),
    );
    await expect(issueDocument(invoice)).rejects.toMatchObject(expectedError);
  });

  test("creates nothing for a VAT rate that the provider lacks", async () => {
    const { fake, issueDocument } = await connectIssuer(createFake());
    const invoice = buildOutgoingInvoice(fake.country, { lines: [{ vatRateBps: 1750 }] });
    await expect(issueDocument(invoice)).rejects.toMatchObject({
      code: "provider-tax-missing",
      params: { tax: "17.5%" },
    });
    expect(fake.getDocuments()).toEqual([]);
  });
}
