import { verify } from "node:crypto";

import { getPrintedSignature } from "@bielora/core/invoices/countries/portugal";
import { formatSequence } from "@bielora/core/invoices/numbering";
import { describePrintedInvoice } from "@bielora/core/invoices/print/printedInvoice";
import { renderInvoiceHtml } from "@bielora/core/invoices/print/renderInvoiceHtml";
import { omit, range, sortBy } from "es-toolkit";
import { describe, expect, test } from "vitest";

import { createTestCompany, createUniqueEmail } from "../../support/backend";
import { creditInvoice, issueNewInvoice, readInvoice } from "../../support/invoices";
import { TEST_CERTIFICATION, TEST_PUBLIC_KEY } from "../../support/portugueseCertification";

function createYard(portugal) {
  const dependencies = {
    getNow: () => new Date("2027-07-15T10:00:00Z"),
    fiscalServices: { portugal },
  };
  return createTestCompany({ country: "PT", details: { invoicePrefix: "A" }, dependencies });
}

async function createCertifiedYard() {
  const yard = await createYard(TEST_CERTIFICATION);
  const details = { invoiceSeriesCode: "TESTCODE", creditNoteSeriesCode: "TESTNOTE" };
  await yard.admin.call("invoices", "saveRequiredDetails", { customerId: null, details });
  return yard;
}

test("without a certificate the document says that it is not an invoice", async () => {
  const html = renderInvoiceHtml(await issueNewInvoice(await createYard(undefined)));
  expect(html).toContain("Este documento não serve de fatura");
  expect(html).not.toMatch(/ATCUD|certificado|<svg/);
});

test("the series' validation code is asked for before a number is used", async () => {
  await expect(issueNewInvoice(await createYard(TEST_CERTIFICATION))).rejects.toMatchObject({
    params: { details: "invoiceSeriesCode" },
  });
});

test("twenty invoices issued at once form one signature chain", async () => {
  const yard = await createCertifiedYard();
  const invoices = sortBy(await Promise.all(range(20).map(() => issueNewInvoice(yard))), [
    "sequence",
  ]);
  const verifications = invoices.map(({ fiscalRecord }, index) => {
    const previousHash = invoices[index - 1]?.fiscalRecord.hash ?? "";
    const text = `2027-07-15;2027-07-15T11:00:00;FT A-2027/${formatSequence(index + 1)};49.20;${previousHash}`;
    return verify(
      "sha1",
      Buffer.from(text),
      TEST_PUBLIC_KEY,
      Buffer.from(fiscalRecord.hash, "base64"),
    );
  });
  expect(verifications).toEqual(Array(20).fill(true));
});

test("a discount is not printed as a negative amount", async () => {
  const invoice = await issueNewInvoice(await createCertifiedYard(), { discountCents: 500 });
  expect(Object.fromEntries(describePrintedInvoice(invoice).subtotals).Desconto).toMatch(/^5,00/);
});

test("a signed document is printed as the original at first", async () => {
  const invoice = await issueNewInvoice(await createCertifiedYard());
  expect(describePrintedInvoice(invoice).copyLabel).toBe("Original");
});

test.each([
  ["getInvoiceFile", { format: "pdf" }],
  ["emailInvoice", { to: createUniqueEmail() }],
])("after %s a signed document is printed as a reprint", async (operation, input) => {
  const yard = await createCertifiedYard();
  const { id: invoiceId } = await issueNewInvoice(yard);
  await yard.sales.call("invoices", operation, { ...input, invoiceId });
  expect(renderInvoiceHtml(await readInvoice(yard, invoiceId))).toContain("2.ª via");
});

test("a document stored without isOriginalUnprinted is printed as a reprint", async () => {
  const invoice = await issueNewInvoice(await createCertifiedYard());
  expect(describePrintedInvoice(omit(invoice, ["isOriginalUnprinted"])).copyLabel).toBe("2.ª via");
});

test("a sales record from before certification is not corrected by a fiscal credit note", async () => {
  const yard = await createYard(undefined);
  const salesRecord = await issueNewInvoice(yard);
  yard.fiscalServices.portugal = TEST_CERTIFICATION;
  expect(await creditInvoice(yard, salesRecord)).toMatchObject({
    isFiscal: false,
    legalNumber: "AS-2027-00001",
  });
});

describe("a certified invoice and its credit note", async () => {
  const yard = await createCertifiedYard();
  const invoice = await issueNewInvoice(yard);
  const creditNote = await creditInvoice(yard, invoice);

  test("the QR code holds the parties, number, ATCUD and amounts", () => {
    expect(invoice.fiscalRecord.qrText).toBe(
      "A:599999993*B:999999990*C:PT*D:FT*E:N*F:20270715*G:FT A-2027/00001*H:TESTCODE-00001" +
        `*I1:PT*I7:40.00*I8:9.20*N:9.20*O:49.20*Q:${getPrintedSignature(invoice.fiscalRecord.hash)}*R:9999`,
    );
  });

  test("credit notes start a chain of their own", () => {
    expect(creditNote).toMatchObject({
      legalNumber: "NC AC-2027/00001",
      fiscalRecord: { previous: null },
    });
  });

  test("the credit note prints positive amounts", () => {
    expect(describePrintedInvoice(creditNote).total[1]).toMatch(/^49,20/);
  });

  test("the month's SAF-T file lists both", async () => {
    const file = await yard.sales.call("invoices", "getSaftFile", { month: "2027-07" });
    expect(atob(file.contentBase64).match(/(?<=<InvoiceNo>)[^<]+/g)).toEqual([
      "FT A-2027/00001",
      "NC AC-2027/00001",
    ]);
  });
});
