import { type InvoiceFile } from "@bielora/core/invoices/contract";
import { type XmlFormat } from "@bielora/core/invoices/countries/countryRules";
import { type Invoice } from "@bielora/core/invoices/invoice";
import { renderInvoiceHtml } from "@bielora/core/invoices/print/renderInvoiceHtml";

import { callOperation } from "../../../services/callOperation";
import { shareFile, sharePdf } from "../../../services/sharing";

export function shareInvoiceFile({
  fileName,
  mimeType,
  contentBase64,
}: InvoiceFile): Promise<void> {
  const bytes = Uint8Array.from(atob(contentBase64), (character) => character.charCodeAt(0));
  return shareFile({ fileName, mimeType, chunks: [bytes] });
}

/**
 * Bielora's own PDF is rendered on the device, so sharing it needs no connection. A Portuguese
 * original comes from the server, which records that it has been printed.
 */
export async function shareInvoice(invoice: Invoice, format: XmlFormat | "pdf"): Promise<void> {
  if (format === "pdf" && !invoice.external && !invoice.isOriginalUnprinted) {
    return sharePdf(renderInvoiceHtml(invoice), invoice.number);
  }
  return shareInvoiceFile(
    await callOperation("invoices", "getInvoiceFile", { invoiceId: invoice.id, format }),
  );
}
