import { getCollection, getCompanyReference, readRequired } from "@bielora/backend/db/references";
import { sweepExternalDocuments } from "@bielora/backend/domains/invoices/external/submitExternalDocument";
import { CHANNELS } from "@bielora/core/channels/channel";
import { ProviderError } from "@bielora/core/channels/providerError";
import { ORDERS } from "@bielora/core/orders/order";
import { PARTS } from "@bielora/core/stock/part";
import { describe, expect, test, vi } from "vitest";

import {
  createFakeInvoicingConnector,
  getFakeDocumentReference,
} from "../../../dev/fakes/invoicing";
import { buildOrderLine } from "../../../dev/seed/records/orders";
import { insertPart } from "../../../dev/seed/records/parts";
import { createTestCompany } from "../../support/backend";
import {
  connectInvoicingSoftware,
  creditInvoice,
  issueNewInvoice,
  readInvoice,
} from "../../support/invoices";

const UNAVAILABLE = new ProviderError("provider-unavailable", { provider: "Demo Books" });

async function createYard() {
  let nowMs = Date.parse("2027-03-15T10:00:00Z");
  const provider = createFakeInvoicingConnector("PT");
  const connector = {
    ...provider,
    createDraft: vi.fn(provider.createDraft),
    finalizeDocument: vi.fn(provider.finalizeDocument),
    downloadPdf: vi.fn(async () => Buffer.from("%PDF-provider")),
  };
  const yard = await createTestCompany({
    country: "PT",
    dependencies: { getNow: () => new Date(nowMs), invoicingConnectors: [connector] },
  });
  const channelId = await connectInvoicingSoftware(yard);
  async function sweepAfter(minutes: number) {
    nowMs += minutes * 60_000;
    await sweepExternalDocuments(yard);
  }
  return { ...yard, provider, connector, channelId, sweepAfter };
}

async function issueWithWrongTotal(yard) {
  yard.connector.createDraft.mockImplementationOnce((connection, document) =>
    yard.provider.createDraft(connection, { ...document, totalCents: document.totalCents + 1 }),
  );
  return issueNewInvoice(yard);
}

test("the invoice takes the provider's number and none of ours", async () => {
  const yard = await createYard();
  expect(await issueNewInvoice(yard)).toMatchObject({
    state: "issued",
    number: expect.stringMatching(/^DEMO\//),
    fiscalRecord: null,
  });
  expect(await readRequired(getCompanyReference(yard))).toMatchObject({ nextInvoiceNo: 1 });
});

test("the provider's PDF is kept", async () => {
  const yard = await createYard();
  const invoice = await issueNewInvoice(yard);
  yard.connector.downloadPdf.mockRejectedValue(UNAVAILABLE);
  const file = await yard.sales.call("invoices", "getInvoiceFile", {
    invoiceId: invoice.id,
    format: "pdf",
  });
  expect(atob(file.contentBase64)).toBe("%PDF-provider");
});

test.each(["createDraft", "finalizeDocument"])(
  "a retry after a lost %s response makes no second document",
  async (method) => {
    const yard = await createYard();
    yard.connector[method].mockImplementationOnce(async (...args) => {
      await yard.provider[method](...args);
      throw UNAVAILABLE;
    });
    const draft = await issueNewInvoice(yard);
    await yard.sweepAfter(1);
    expect([draft.state, (await readInvoice(yard, draft.id)).state]).toEqual(["draft", "issued"]);
    expect(yard.connector.createDraft).toHaveBeenCalledTimes(1);
  },
);

test("an unavailable provider is retried after 1, 5 and 30 minutes, and then shown as failed", async () => {
  const yard = await createYard();
  yard.connector.createDraft.mockRejectedValue(UNAVAILABLE);
  const { id } = await issueNewInvoice(yard);
  const failureFlags = [];
  for (const minutes of [1, 5, 29, 1]) {
    await yard.sweepAfter(minutes);
    failureFlags.push((await readInvoice(yard, id)).hasFailure);
  }
  expect(failureFlags).toEqual([false, false, false, true]);
});

test("a draft with another total is not finalized", async () => {
  const yard = await createYard();
  expect(await issueWithWrongTotal(yard)).toMatchObject({
    state: "draft",
    hasFailure: true,
    failure: { code: "invoice-total-mismatch" },
  });
  expect(yard.connector.finalizeDocument).not.toHaveBeenCalled();
});

test("a retry issues a draft that was corrected at the provider", async () => {
  const yard = await createYard();
  const { id: invoiceId, totalCents } = await issueWithWrongTotal(yard);
  await getFakeDocumentReference(invoiceId).update({ totalCents });
  await yard.sales.call("invoices", "retryInvoice", { invoiceId });
  expect(await readInvoice(yard, invoiceId)).toMatchObject({ state: "issued", hasFailure: false });
});

test("discarding a draft deletes it at the provider and frees the order", async () => {
  const yard = await createYard();
  const { id: invoiceId, orderId } = await issueWithWrongTotal(yard);
  await yard.sales.call("invoices", "discardInvoiceDraft", { invoiceId });
  expect((await getFakeDocumentReference(invoiceId).get()).exists).toBe(false);
  expect(await readRequired(getCollection(yard, ORDERS).doc(orderId))).toMatchObject({
    invoiceId: null,
  });
});

test("a draft that the provider has issued cannot be discarded", async () => {
  const yard = await createYard();
  const { id: invoiceId } = await issueWithWrongTotal(yard);
  await getFakeDocumentReference(invoiceId).update({ number: "DEMO/1" });
  await expect(yard.sales.call("invoices", "discardInvoiceDraft", { invoiceId })).rejects.toThrow(
    "invoice-already-issued",
  );
});

test("an authority's later rejection shows as a failure", async () => {
  const yard = await createYard();
  yard.connector.finalizeDocument.mockImplementationOnce(async (...args) => ({
    ...(await yard.provider.finalizeDocument(...args)),
    clearance: "pending",
  }));
  const { id } = await issueNewInvoice(yard);
  await getFakeDocumentReference(id).update({ clearance: "rejected", status: "discarded" });
  await yard.sweepAfter(120);
  expect(await readInvoice(yard, id)).toMatchObject({
    hasFailure: true,
    external: { providerStatus: "discarded" },
  });
});

test("a credit note goes to its invoice's issuer after the channel is disabled", async () => {
  const yard = await createYard();
  const invoice = await issueNewInvoice(yard);
  await getCollection(yard, CHANNELS).doc(yard.channelId).update({ enabled: false });
  expect((await creditInvoice(yard, invoice)).number).toMatch(/^DEMO\//);
  expect(yard.connector.createDraft).toHaveBeenLastCalledWith(
    expect.anything(),
    expect.objectContaining({
      kind: "creditNote",
      originalDocumentId: invoice.external.documentId,
    }),
  );
});

describe("a credit note that the provider has not issued", () => {
  async function createDraftCreditNote({ shouldRestock = true } = {}) {
    const yard = await createYard();
    const part = await insertPart(yard, { quantity: 1 });
    const invoice = await issueNewInvoice(yard, { lines: [buildOrderLine(part)] });
    yard.connector.finalizeDocument.mockRejectedValueOnce(UNAVAILABLE);
    const draft = await creditInvoice(yard, invoice, { shouldRestock });
    const readSale = async () => ({
      state: (await readInvoice(yard, invoice.id)).state,
      quantity: (await readRequired(getCollection(yard, PARTS).doc(part.id))).quantity,
    });
    const callOnDraft = (operation) =>
      yard.sales.call("invoices", operation, { invoiceId: draft.id });
    const reissueOrder = () =>
      yard.sales.call("invoices", "issueInvoice", { orderId: invoice.orderId });
    return { yard, invoice, readSale, callOnDraft, reissueOrder };
  }

  test("changes neither the invoice nor the stock", async () => {
    const { readSale } = await createDraftCreditNote();
    expect(await readSale()).toEqual({ state: "issued", quantity: 0 });
  });

  test("does not let the order get a second invoice", async () => {
    const { invoice, reissueOrder } = await createDraftCreditNote({ shouldRestock: false });
    expect((await reissueOrder()).invoiceId).toBe(invoice.id);
  });

  test("blocks another credit note", async () => {
    const { yard, invoice } = await createDraftCreditNote();
    await expect(creditInvoice(yard, invoice)).rejects.toThrow("credit-note-pending");
  });

  test("credits and restocks once, however often it is retried", async () => {
    const { readSale, callOnDraft } = await createDraftCreditNote();
    await callOnDraft("retryInvoice");
    await callOnDraft("retryInvoice");
    expect(await readSale()).toEqual({ state: "credited", quantity: 1 });
  });

  test("can be discarded and replaced", async () => {
    const { yard, invoice, callOnDraft } = await createDraftCreditNote();
    await callOnDraft("discardInvoiceDraft");
    expect(await creditInvoice(yard, invoice)).toMatchObject({
      state: "issued",
      totalCents: -invoice.totalCents,
    });
  });

  test("leaves the order its invoice when it is discarded", async () => {
    const { invoice, callOnDraft, reissueOrder } = await createDraftCreditNote();
    await callOnDraft("discardInvoiceDraft");
    expect((await reissueOrder()).invoiceId).toBe(invoice.id);
  });
});
