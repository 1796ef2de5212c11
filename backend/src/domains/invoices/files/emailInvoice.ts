import { listAvailableFormats } from "@bielora/core/invoices/formats/availableFormats";
import { INVOICE_TEXTS } from "@bielora/core/invoices/invoiceTexts";
import { describePrintedInvoice } from "@bielora/core/invoices/print/printedInvoice";
import { compact } from "es-toolkit";

import {
  buildPdfFile,
  buildXmlFile,
  readIssuedInvoice,
  recordOriginalPrinted,
} from "./invoiceFiles";
import type { CompanyContext } from "../../../auth/context";
import { consumeRateLimit } from "../../../auth/rateLimit";
import { getInvoiceReference, stampChanges } from "../records";

const EMAIL_RATE_LIMIT = { name: "invoice-email", maxCount: 200, windowMs: 3_600_000 };

/** Sends the PDF and, where the country has one, the e-invoice. */
export async function emailInvoice(
  context: CompanyContext,
  { invoiceId, to }: { invoiceId: string; to: string },
): Promise<void> {
  const invoice = await readIssuedInvoice(context, invoiceId);
  await consumeRateLimit(context, EMAIL_RATE_LIMIT, context.companyId);
  // A Verifactu record is for the tax agency, not for the buyer.
  const format = listAvailableFormats(invoice).find((candidate) => candidate !== "verifactu");
  const files = compact([
    await buildPdfFile(context, invoice),
    format && buildXmlFile(context, invoice, format),
  ]);
  const { title, number, total, sellerName, sellerLines } = describePrintedInvoice(invoice);
  const texts = INVOICE_TEXTS[invoice.language].mail;
  const paragraphs = [
    [texts.greeting],
    [texts.body, `${title} ${number}`, total.join(": ")],
    [texts.closing, sellerName, ...sellerLines],
  ];
  await context.mailSender.sendMail({
    to,
    replyTo: invoice.seller.email || undefined,
    subject: `${title} ${number} – ${sellerName}`,
    text: paragraphs.map((lines) => lines.join("\n")).join("\n\n"),
    attachments: files.map(({ fileName, mimeType, contentBase64 }) => ({
      filename: fileName,
      contentType: mimeType,
      contentBase64,
    })),
  });
  await recordOriginalPrinted(context, invoice);
  await getInvoiceReference(context, invoiceId).update(
    stampChanges({ lastEmail: { to, sentAt: context.getNow() } }),
  );
}
