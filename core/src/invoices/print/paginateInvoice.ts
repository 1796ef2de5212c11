import { sumBy } from "es-toolkit";

import type { LabeledValue, PrintedInvoice, PrintedRow } from "./printedInvoice";
import type { Language } from "../../common/language";
import { INVOICE_TEXTS } from "../invoiceTexts";

export interface PrintedPage {
  rows: PrintedRow[];
  /** Null on the first page, which has the parties instead. */
  broughtForward: LabeledValue | null;
  /** Null on the last page, which has the totals instead. */
  carriedForward: LabeledValue | null;
  pageLabel: string;
}

// Sizes are in millimetres. They assume the smallest page area among the renderers, which is
// WebKit's: it prints a CSS millimetre about 7% larger than Chromium does.
export const PAGE_HEIGHT = 246;
export const LINE_HEIGHT = 4.4;
export const ROW_PADDING = 1.2;
export const QR_SIZE = 32;
export const FIGURE_COLUMN_WIDTHS = [14, 26, 16, 28];
const PAGE_WIDTH = 168;
const DESCRIPTION_WIDTH = 82;
const PARTY_WIDTH = 52;
const SECTION_GAP = 6;

/** Overestimates the height of 9-point text that wraps at `width`. */
function estimateTextHeight(text: string, width: number): number {
  const textWidth = sumBy([...text], (character) => {
    if (/[MW\u2E80-\u{10FFFF}]/u.test(character)) return 3.4;
    return /[a-z\s.,'-]/.test(character) ? 1.75 : 2.3;
  });
  return Math.max(1, Math.ceil(textWidth / width)) * LINE_HEIGHT;
}

function estimateBlockHeight(lines: string[], width: number): number {
  return sumBy(lines, (line) => estimateTextHeight(line, width)) + SECTION_GAP;
}

function estimateRowHeight({ title, sku }: PrintedRow): number {
  return estimateTextHeight(`${title} ${sku}`, DESCRIPTION_WIDTH) + 2 * ROW_PADDING + 0.3;
}

/** The height left for rows after the title, table heading, running totals and footer. */
function estimateBodyHeight(invoice: PrintedInvoice): number {
  const titleHeight = 14 + estimateBlockHeight([invoice.sellerName], PARTY_WIDTH);
  const warningHeight = invoice.warning ? 2 * LINE_HEIGHT : 0;
  const fixedRowsHeight = 3 * (LINE_HEIGHT + 2 * ROW_PADDING);
  const footerHeight = estimateBlockHeight(invoice.footerLines, PAGE_WIDTH) + LINE_HEIGHT;
  return PAGE_HEIGHT - titleHeight - warningHeight - fixedRowsHeight - footerHeight;
}

function estimatePartiesHeight(invoice: PrintedInvoice): number {
  const { sellerLines, buyerHeading, buyerName, buyerLines, qr } = invoice;
  const addressesHeight =
    estimateBlockHeight(sellerLines, PARTY_WIDTH) +
    estimateBlockHeight([buyerHeading, buyerName, ...buyerLines], PARTY_WIDTH);
  return Math.max(addressesHeight, qr ? QR_SIZE + 4 * LINE_HEIGHT + SECTION_GAP : 0);
}

function estimateSummaryHeight({ subtotals, notes }: PrintedInvoice): number {
  return (subtotals.length + 3) * LINE_HEIGHT + estimateBlockHeight(notes, PAGE_WIDTH);
}

function splitRows(invoice: PrintedInvoice): PrintedRow[][] {
  const bodyHeight = estimateBodyHeight(invoice);
  let pageRows: PrintedRow[] = [];
  const pages = [pageRows];
  let usedHeight = estimatePartiesHeight(invoice);
  for (const row of invoice.rows) {
    // The last row stays with the totals, so that they never stand alone on a page.
    const isLast = row === invoice.rows.at(-1);
    const height = estimateRowHeight(row) + (isLast ? estimateSummaryHeight(invoice) : 0);
    if (usedHeight + height > bodyHeight && pageRows.length > 0) {
      pageRows = [];
      pages.push(pageRows);
      usedHeight = 0;
    }
    pageRows.push(row);
    usedHeight += height;
  }
  return pages;
}

/**
 * Breaks the document into pages. A print engine cannot do this, because each page must carry the
 * page count and running totals.
 */
export function paginateInvoice(invoice: PrintedInvoice, language: Language): PrintedPage[] {
  const texts = INVOICE_TEXTS[language];
  const pages = splitRows(invoice);
  return pages.map((rows, index) => {
    const previousRow = pages[index - 1]?.at(-1);
    const carriedRow = index < pages.length - 1 ? rows.at(-1) : undefined;
    return {
      rows,
      broughtForward: previousRow ? [texts.broughtForward, previousRow.runningTotal] : null,
      carriedForward: carriedRow ? [texts.carriedForward, carriedRow.runningTotal] : null,
      pageLabel: `${texts.page} ${index + 1} / ${pages.length}`,
    };
  });
}
