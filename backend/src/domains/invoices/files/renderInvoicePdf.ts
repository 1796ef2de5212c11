import { buffer } from "node:stream/consumers";

import type { IssuedInvoice } from "@bielora/core/invoices/invoice";
import {
  FIGURE_COLUMN_WIDTHS,
  paginateInvoice,
  type PrintedPage,
  QR_SIZE,
  ROW_PADDING,
} from "@bielora/core/invoices/print/paginateInvoice";
import {
  describePrintedInvoice,
  type LabeledValue,
  type PrintedInvoice,
} from "@bielora/core/invoices/print/printedInvoice";
import { createQrCode } from "@bielora/core/invoices/print/qrCode";
import { compact, sum } from "es-toolkit";

type Pdf = PDFKit.PDFDocument;

// Layout values are in millimetres from the page's top left corner.
const POINTS_PER_MILLIMETER = 72 / 25.4;
const LEFT = 15;
const RIGHT = 195;
const TOP = 15;
const BOTTOM = 282;
const GAP = 6;
const QR_COLUMN_WIDTH = 42;
const FACTS_WIDTH = 62;
const TOTALS_WIDTH = 80;

const FONT_FILES = {
  regular: "@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf",
  bold: "@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf",
};

const TEXT_STYLES = {
  body: { font: "regular", size: 9, color: "#0f172a" },
  secondary: { font: "regular", size: 9, color: "#475569" },
  strong: { font: "bold", size: 9, color: "#0f172a" },
  name: { font: "bold", size: 12, color: "#0f172a" },
  title: { font: "bold", size: 16, color: "#2563eb" },
  warning: { font: "bold", size: 9, color: "#b91c1c" },
  footer: { font: "regular", size: 8, color: "#475569" },
};

interface Column {
  left: number;
  right: number;
  align?: "left" | "center" | "right";
}

const FULL_WIDTH: Column = { left: LEFT, right: RIGHT };

function toPoints(millimeters: number): number {
  return millimeters * POINTS_PER_MILLIMETER;
}

/** Like every `draw` function, returns the vertical position below what it drew. */
function drawText(
  pdf: Pdf,
  text: string,
  { left, right, align }: Column,
  top: number,
  styleName: keyof typeof TEXT_STYLES = "body",
): number {
  const { font, size, color } = TEXT_STYLES[styleName];
  // Inter has no glyphs for emoji.
  const printableText = text.replace(/\p{Emoji_Presentation}|\uFE0F|\u200D/gu, "");
  pdf.font(font).fontSize(size).fillColor(color);
  pdf.text(printableText, toPoints(left), toPoints(top), {
    width: toPoints(right - left),
    align,
    lineGap: 1.5,
  });
  return pdf.y / POINTS_PER_MILLIMETER;
}

function drawRule(pdf: Pdf, { left, right }: Column, top: number): number {
  pdf.moveTo(toPoints(left), toPoints(top)).lineTo(toPoints(right), toPoints(top));
  pdf.lineWidth(0.5).stroke("#cbd5e1");
  return top + ROW_PADDING;
}

function drawLabeledValues(
  pdf: Pdf,
  rows: LabeledValue[],
  column: Column,
  top: number,
  styleName?: keyof typeof TEXT_STYLES,
): number {
  return rows.reduce((rowTop, [label, value]) => {
    drawText(pdf, label, column, rowTop, styleName);
    return drawText(pdf, value, { ...column, align: "right" }, rowTop, styleName);
  }, top);
}

function drawHeader(pdf: Pdf, invoice: PrintedInvoice): number {
  const heading: Column = { left: RIGHT - TOTALS_WIDTH, right: RIGHT, align: "right" };
  const nameBottom = drawText(
    pdf,
    invoice.sellerName,
    { left: LEFT, right: heading.left },
    TOP,
    "name",
  );
  let bottom = drawText(pdf, invoice.title, heading, TOP, "title");
  bottom = drawText(pdf, invoice.number, heading, bottom, "name");
  if (invoice.warning) bottom = drawText(pdf, invoice.warning, heading, bottom, "warning");
  if (invoice.copyLabel) bottom = drawText(pdf, invoice.copyLabel, heading, bottom);
  return Math.max(nameBottom, bottom) + GAP;
}

function drawQrCode(pdf: Pdf, qr: NonNullable<PrintedInvoice["qr"]>, top: number): number {
  const column: Column = { left: RIGHT - QR_COLUMN_WIDTH, right: RIGHT, align: "center" };
  const quietZone = GAP / 2;
  const codeTop = drawText(pdf, qr.heading, column, top) + quietZone;
  const { moduleCount, path } = createQrCode(qr.text);
  pdf.save();
  pdf.translate(toPoints(column.left + (QR_COLUMN_WIDTH - QR_SIZE) / 2), toPoints(codeTop));
  pdf.scale(toPoints(QR_SIZE) / moduleCount);
  pdf.path(path).fill("black").restore();
  return drawText(pdf, qr.caption, column, codeTop + QR_SIZE + quietZone);
}

function drawParties(pdf: Pdf, invoice: PrintedInvoice, top: number): number {
  const factsRight = invoice.qr ? RIGHT - QR_COLUMN_WIDTH - GAP : RIGHT;
  const facts = { left: factsRight - FACTS_WIDTH, right: factsRight };
  const addresses = { left: LEFT, right: facts.left - GAP };
  let bottom = drawText(pdf, invoice.sellerLines.join("\n"), addresses, top, "secondary");
  bottom = drawText(pdf, invoice.buyerHeading, addresses, bottom + GAP, "secondary");
  bottom = drawText(pdf, invoice.buyerName, addresses, bottom, "strong");
  bottom = drawText(pdf, invoice.buyerLines.join("\n"), addresses, bottom);
  const factsBottom = drawLabeledValues(pdf, invoice.facts, facts, top);
  const qrBottom = invoice.qr ? drawQrCode(pdf, invoice.qr, top) : top;
  return Math.max(bottom, factsBottom, qrBottom) + GAP;
}

function drawRow(
  pdf: Pdf,
  [description = "", ...figures]: string[],
  top: number,
  styleName?: keyof typeof TEXT_STYLES,
): number {
  let left = RIGHT - sum(FIGURE_COLUMN_WIDTHS);
  let bottom = drawText(pdf, description, { left: LEFT, right: left }, top, styleName);
  for (const [index, width] of FIGURE_COLUMN_WIDTHS.entries()) {
    const column: Column = { left, right: left + width, align: "right" };
    bottom = Math.max(bottom, drawText(pdf, figures[index] ?? "", column, top, styleName));
    left += width;
  }
  return drawRule(pdf, FULL_WIDTH, bottom + ROW_PADDING);
}

function drawTable(pdf: Pdf, invoice: PrintedInvoice, page: PrintedPage, top: number): number {
  let bottom = drawRow(pdf, [invoice.descriptionHeading, ...invoice.figureHeadings], top, "strong");
  if (page.broughtForward) {
    bottom = drawLabeledValues(pdf, [page.broughtForward], FULL_WIDTH, bottom, "secondary");
    bottom = drawRule(pdf, FULL_WIDTH, bottom + ROW_PADDING);
  }
  for (const { title, details, figures } of page.rows) {
    bottom = drawRow(pdf, [compact([title, details]).join(" · "), ...figures], bottom);
  }
  return drawLabeledValues(pdf, compact([page.carriedForward]), FULL_WIDTH, bottom, "secondary");
}

function drawSummary(pdf: Pdf, invoice: PrintedInvoice, top: number): number {
  const column = { left: RIGHT - TOTALS_WIDTH, right: RIGHT };
  let bottom = drawLabeledValues(pdf, invoice.subtotals, column, top);
  bottom = drawRule(pdf, column, bottom + ROW_PADDING);
  bottom = drawLabeledValues(pdf, [invoice.total], column, bottom, "name");
  return drawText(pdf, invoice.notes.join("\n"), FULL_WIDTH, bottom + GAP);
}

function drawFooter(pdf: Pdf, invoice: PrintedInvoice, page: PrintedPage): number {
  const text = invoice.footerLines.join("\n");
  pdf.font(TEXT_STYLES.footer.font).fontSize(TEXT_STYLES.footer.size);
  const height =
    pdf.heightOfString(text, { width: toPoints(RIGHT - LEFT) }) / POINTS_PER_MILLIMETER;
  const top = drawRule(pdf, FULL_WIDTH, BOTTOM - height - GAP);
  const bottom = drawText(pdf, text, FULL_WIDTH, top, "footer");
  return drawText(pdf, page.pageLabel, { ...FULL_WIDTH, align: "right" }, bottom, "footer");
}

/** Draws the pages of `renderInvoiceHtml` for e-mail, since the server has no print engine. */
export async function renderInvoicePdf(issuedInvoice: IssuedInvoice): Promise<Buffer> {
  const { default: PdfDocument } = await import("pdfkit");
  const invoice = describePrintedInvoice(issuedInvoice);
  const pdf = new PdfDocument({
    size: "A4",
    margin: 0,
    autoFirstPage: false,
    lang: issuedInvoice.language,
    info: { Title: `${invoice.title} ${invoice.number}`, Author: invoice.sellerName },
  });
  for (const [name, file] of Object.entries(FONT_FILES))
    pdf.registerFont(name, require.resolve(file));
  for (const page of paginateInvoice(invoice, issuedInvoice.language)) {
    pdf.addPage();
    const headerBottom = drawHeader(pdf, invoice);
    const tableTop = page.broughtForward ? headerBottom : drawParties(pdf, invoice, headerBottom);
    const tableBottom = drawTable(pdf, invoice, page, tableTop);
    if (!page.carriedForward) drawSummary(pdf, invoice, tableBottom + GAP / 2);
    drawFooter(pdf, invoice, page);
  }
  pdf.end();
  return buffer(pdf);
}
