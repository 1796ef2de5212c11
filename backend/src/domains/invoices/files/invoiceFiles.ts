import { DomainError } from "@bielora/core/common/errors";
import type { InvoiceFile } from "@bielora/core/invoices/contract";
import type { XmlFormat } from "@bielora/core/invoices/countries/countryRules";
import { listAvailableFormats } from "@bielora/core/invoices/formats/availableFormats";
import { buildFrenchCii, buildXRechnung } from "@bielora/core/invoices/formats/cii";
import { buildFatturaPa, getFatturaPaFileName } from "@bielora/core/invoices/formats/fatturaPa";
import { buildUbl } from "@bielora/core/invoices/formats/ubl";
import type { Invoice } from "@bielora/core/invoices/invoice";

import { renderInvoicePdf } from "./renderInvoicePdf";
import type { CompanyContext } from "../../../auth/context";
import { readRequired } from "../../../db/references";
import {
  downloadPdf,
  type ExternalInvoice,
  isExternalInvoice,
  openExternalSession,
  readStoredPdf,
} from "../external/externalSession";
import { getInvoiceReference, stampChanges } from "../records";
import { buildSubmissionXml } from "../verifactu/sendRecords";

const XML_BUILDERS: Record<XmlFormat, (invoice: Invoice, context: CompanyContext) => string> = {
  xrechnung: buildXRechnung,
  cii: buildFrenchCii,
  ubl: buildUbl,
  fatturapa: buildFatturaPa,
  verifactu: (invoice, context) => buildSubmissionXml(context, [invoice]),
};

function getBaseName(invoice: Invoice): string {
  return invoice.legalNumber.replace(/[^\w-]+/g, "-");
}

export async function readIssuedInvoice(
  context: CompanyContext,
  invoiceId: string,
): Promise<Invoice> {
  const invoice = await readRequired(getInvoiceReference(context, invoiceId));
  if (invoice.state === "draft") throw new DomainError("invoice-not-issued");
  return invoice;
}

async function loadExternalPdf(
  context: CompanyContext,
  invoice: ExternalInvoice,
): Promise<Uint8Array> {
  const storedPdf = await readStoredPdf(context, invoice.id);
  if (storedPdf) return storedPdf;
  const { documentId, providerName } = invoice.external;
  const session = await openExternalSession(context, invoice);
  const pdf = documentId && (await downloadPdf(context, session, documentId));
  if (!pdf) throw new DomainError("invoice-pdf-not-ready", { provider: providerName });
  return pdf;
}

export async function buildPdfFile(
  context: CompanyContext,
  invoice: Invoice,
): Promise<InvoiceFile> {
  const content = isExternalInvoice(invoice)
    ? await loadExternalPdf(context, invoice)
    : await renderInvoicePdf(invoice);
  return {
    fileName: `${getBaseName(invoice)}.pdf`,
    mimeType: "application/pdf",
    contentBase64: Buffer.from(content).toString("base64"),
  };
}

export function buildXmlFile(
  context: CompanyContext,
  invoice: Invoice,
  format: XmlFormat,
): InvoiceFile {
  if (!listAvailableFormats(invoice).includes(format))
    throw new DomainError("invoice-format-unavailable");
  return {
    fileName:
      format === "fatturapa"
        ? getFatturaPaFileName(invoice)
        : `${getBaseName(invoice)}-${format}.xml`,
    mimeType: "application/xml",
    contentBase64: Buffer.from(XML_BUILDERS[format](invoice, context)).toString("base64"),
  };
}

/** Marks every later PDF of a signed Portuguese document as a reprint. */
export async function recordOriginalPrinted(
  context: CompanyContext,
  invoice: Invoice,
): Promise<void> {
  if (!invoice.isOriginalUnprinted) return;
  await getInvoiceReference(context, invoice.id).update(
    stampChanges({ isOriginalUnprinted: false }),
  );
}

export async function getInvoiceFile(
  context: CompanyContext,
  { invoiceId, format }: { invoiceId: string; format: XmlFormat | "pdf" },
): Promise<InvoiceFile> {
  const invoice = await readIssuedInvoice(context, invoiceId);
  if (format !== "pdf") return buildXmlFile(context, invoice, format);
  const file = await buildPdfFile(context, invoice);
  await recordOriginalPrinted(context, invoice);
  return file;
}
