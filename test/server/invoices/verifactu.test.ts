import { readRequired } from "@bielora/backend/db/references";
import { computeSha256, getSettingsReference } from "@bielora/backend/domains/invoices/records";
import { getSenderReference } from "@bielora/backend/domains/invoices/verifactu/certificate";
import {
  sendCompanyRecords,
  sweepVerifactuRecords,
} from "@bielora/backend/domains/invoices/verifactu/sendRecords";
import { createVerifactuService } from "@bielora/connectors/verifactu/verifactuService";
import { formatSequence } from "@bielora/core/invoices/numbering";
import { renderInvoiceHtml } from "@bielora/core/invoices/print/renderInvoiceHtml";
import { range, sortBy } from "es-toolkit";
import { describe, expect, test, vi } from "vitest";

import { DEMO_PRODUCER } from "../../../dev/fakes/invoicing";
import { answerVerifactuRequest } from "../../../dev/fakes/taxAgency";
import { insertCustomer } from "../../../dev/seed/records/customers";
import { createTestCompany } from "../../support/backend";
import { creditInvoice, issueNewInvoice, readInvoice } from "../../support/invoices";
import { createCertificateUpload } from "../../support/pkcs12";

const CERTIFICATE_UPLOAD = createCertificateUpload();

async function createYard({ hasCertificate = true } = {}) {
  let nowMs = Date.parse("2027-03-15T10:00:00Z");
  const agency = vi.fn((request) => answerVerifactuRequest(request));
  const verifactu = createVerifactuService(
    { producer: DEMO_PRODUCER, environment: "test" },
    () => agency,
  );
  const yard = await createTestCompany({
    country: "ES",
    dependencies: { getNow: () => new Date(nowMs), fiscalServices: { verifactu } },
  });
  if (hasCertificate) await yard.admin.call("invoices", "saveCertificate", CERTIFICATE_UPLOAD);
  return { ...yard, agency, advanceSeconds: (seconds: number) => (nowMs += seconds * 1000) };
}

test("twenty invoices issued at once form one hash chain", async () => {
  const yard = await createYard();
  const invoices = sortBy(await Promise.all(range(20).map(() => issueNewInvoice(yard))), [
    "sequence",
  ]);
  const hashes = invoices.map((invoice) => invoice.fiscalRecord.hash);
  const expected = range(20).map((index) =>
    computeSha256(
      `IDEmisorFactura=B12345674&NumSerieFactura=FTS-2027-${formatSequence(index + 1)}` +
        "&FechaExpedicionFactura=15-03-2027&TipoFactura=F2&CuotaTotal=9.20&ImporteTotal=49.20" +
        `&Huella=${hashes[index - 1] ?? ""}&FechaHoraHusoGenRegistro=2027-03-15T11:00:00+01:00`,
    ).toUpperCase(),
  );
  expect(hashes).toEqual(expected);
});

describe("a full invoice after a simplified one", async () => {
  const yard = await createYard({ hasCertificate: false });
  const customer = await insertCustomer(yard, { country: "ES", taxId: "B12345674" });
  const simplifiedInvoice = await issueNewInvoice(yard);
  const fullInvoice = await issueNewInvoice(yard, { customerId: customer.id });

  test("is numbered in a separate series", () => {
    expect([simplifiedInvoice.number, fullInvoice.number]).toEqual([
      "FTS-2027-00001",
      "FT-2027-00001",
    ]);
  });

  test("continues the same chain", () => {
    expect(fullInvoice.fiscalRecord.previous.hash).toBe(simplifiedInvoice.fiscalRecord.hash);
  });
});

test("a credit note continues the chain of the invoices", async () => {
  const yard = await createYard();
  const invoice = await issueNewInvoice(yard);
  const creditNote = await creditInvoice(yard, invoice);
  expect(creditNote.fiscalRecord.previous).toMatchObject({
    number: invoice.number,
    hash: invoice.fiscalRecord.hash,
  });
});

test.each([true, false])(
  "the VERI*FACTU mention is printed only with a certificate: %s",
  async (hasCertificate) => {
    const invoice = await issueNewInvoice(await createYard({ hasCertificate }));
    expect(renderInvoiceHtml(invoice).includes("VERI*FACTU")).toBe(hasCertificate);
  },
);

test("the sweep sends a pending record and stores the agency's answer", async () => {
  const yard = await createYard();
  const invoice = await issueNewInvoice(yard);
  await sweepVerifactuRecords(yard);
  expect(await readInvoice(yard, invoice.id)).toMatchObject({ submissionStatus: "accepted" });
});

test("the next request waits for the interval that the agency gave", async () => {
  const yard = await createYard();
  await issueNewInvoice(yard);
  await sendCompanyRecords(yard);
  await issueNewInvoice(yard);
  yard.advanceSeconds(59);
  await sendCompanyRecords(yard);
  expect(yard.agency).toHaveBeenCalledTimes(1);
  yard.advanceSeconds(1);
  await sendCompanyRecords(yard);
  expect(yard.agency).toHaveBeenCalledTimes(2);
});

test("a rejected record shows the agency's reason as a failure", async () => {
  const yard = await createYard();
  const invoice = await issueNewInvoice(yard);
  const result =
    "<EstadoRegistro>Incorrecto</EstadoRegistro><DescripcionErrorRegistro>NIF no identificado</DescripcionErrorRegistro>";
  yard.agency.mockImplementation((request) => answerVerifactuRequest(request, result));
  await sendCompanyRecords(yard);
  expect(await readInvoice(yard, invoice.id)).toMatchObject({
    submissionStatus: "rejected",
    hasFailure: true,
    failure: { params: { reason: "NIF no identificado" } },
  });
});

test("a retry sends a rejected record again", async () => {
  const yard = await createYard();
  const { id: invoiceId } = await issueNewInvoice(yard);
  yard.agency.mockImplementationOnce((request) =>
    answerVerifactuRequest(request, "<EstadoRegistro>Incorrecto</EstadoRegistro>"),
  );
  await sendCompanyRecords(yard);
  yard.advanceSeconds(60);
  await yard.sales.call("invoices", "retryInvoice", { invoiceId });
  expect(await readInvoice(yard, invoiceId)).toMatchObject({ submissionStatus: "accepted" });
});

test("a dismissed failure keeps its reason", async () => {
  const yard = await createYard();
  const { id: invoiceId } = await issueNewInvoice(yard);
  yard.agency.mockRejectedValue(new Error("timeout"));
  await sendCompanyRecords(yard);
  await yard.sales.call("invoices", "dismissInvoiceFailure", { invoiceId });
  expect(await readInvoice(yard, invoiceId)).toMatchObject({
    hasFailure: false,
    failure: { code: "provider-unavailable" },
  });
});

test("a SOAP fault leaves the record pending, with a failure", async () => {
  const yard = await createYard();
  const invoice = await issueNewInvoice(yard);
  const body = Buffer.from(
    "<Envelope><Body><Fault><faultstring>Codigo[4104]</faultstring></Fault></Body></Envelope>",
  );
  yard.agency.mockResolvedValue({ status: 500, headers: {}, body });
  await sendCompanyRecords(yard);
  expect(await readInvoice(yard, invoice.id)).toMatchObject({
    submissionStatus: "pending",
    failure: { params: { reason: "Codigo[4104]" } },
  });
});

test("a record resent after a lost response counts as accepted", async () => {
  const yard = await createYard();
  const invoice = await issueNewInvoice(yard);
  const result =
    "<EstadoRegistro>Incorrecto</EstadoRegistro><RegistroDuplicado><EstadoRegistroDuplicado>Correcta</EstadoRegistroDuplicado></RegistroDuplicado>";
  yard.agency
    .mockRejectedValueOnce(new Error("timeout"))
    .mockImplementation((request) => answerVerifactuRequest(request, result));
  await sendCompanyRecords(yard);
  yard.advanceSeconds(300);
  await sendCompanyRecords(yard);
  expect(await readInvoice(yard, invoice.id)).toMatchObject({
    submissionStatus: "accepted",
    hasFailure: false,
  });
});

describe("the certificate", async () => {
  const yard = await createYard();

  test("is stored without its key in plain text", async () => {
    expect(JSON.stringify(await readRequired(getSenderReference(yard)))).not.toContain(
      "PRIVATE KEY",
    );
  });

  test("shows its subject and expiry date in the settings", async () => {
    expect((await readRequired(getSettingsReference(yard))).certificate).toEqual({
      subject: "Desguaces La Ribera",
      expiryDate: "2099-01-01",
    });
  });

  test.each([
    ["certificate-invalid", { ...CERTIFICATE_UPLOAD, password: "wrong" }],
    ["certificate-invalid", { ...CERTIFICATE_UPLOAD, pkcs12Base64: btoa("not a certificate") }],
    [
      "certificate-expired",
      createCertificateUpload({ expiryDate: "2027-01-01", algorithm: "aes256" }),
    ],
  ])("is refused as %s", async (code, upload) => {
    await expect(yard.admin.call("invoices", "saveCertificate", upload)).rejects.toThrow(code);
  });

  test("cannot be removed while a record is pending", async () => {
    await issueNewInvoice(yard);
    await expect(yard.admin.call("invoices", "removeCertificate", null)).rejects.toThrow(
      "certificate-in-use",
    );
  });
});
