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

// Sizes are in millimetres. The page area is about 7% below A4's 180 × 267, so that a page still
// fits when a phone's print engine scales CSS units up.
export const PAGE_HEIGHT = 246;
export const LINE_HEIGHT = 4.4;
export const ROW_PADDING = 1.2;
export const QR_SIZE = 32;
export const FIGURE_COLUMN_WIDTHS = [14, 26, 16, 28];
const PAGE_WIDTH = 168;
const DESCRIPTION_WIDTH = 82;
const ADDRESS_WIDTH = 100;
const ADDRESS_WIDTH_BESIDE_QR = 52;
/** The width at which 9-point text wraps like the 12-point seller name. */
const SELLER_NAME_WIDTH = 70;
const TITLE_HEIGHT = 14;
const TOTAL_HEIGHT = 8;
const SECTION_GAP = 6;
const ROW_SPACING = 2 * ROW_PADDING + 0.3;
const SINGLE_ROW_HEIGHT = LINE_HEIGHT + ROW_SPACING;

function estimateCharacterWidth(character: string): number {
  if (/[MW\u2E80-\u{10FFFF}]/u.test(character)) return 3.4;
  if (/[ijlt\s.,:']/.test(character)) return 1.1;
  return /[a-z\u00DF-\u00FF]/.test(character) ? 1.9 : 2.3;
}

/** Overestimates the height of 9-point paragraphs that wrap at `width`. */
function estimateTextHeight(paragraphs: string[], width: number): number {
  const lineCount = sumBy(paragraphs, (text) =>
    Math.ceil(sumBy([...text], estimateCharacterWidth) / width),
  );
  return lineCount * LINE_HEIGHT;
}

function estimateRowHeight({ title, details }: PrintedRow): number {
  return estimateTextHeight([`${title} ${details}`], DESCRIPTION_WIDTH) + ROW_SPACING;
}

/** The height that the header, table heading and footer leave on each page. */
function estimateBodyHeight({
  sellerName,
  warning,
  copyLabel,
  footerLines,
}: PrintedInvoice): number {
  const nameHeight = 1.4 * estimateTextHeight([sellerName], SELLER_NAME_WIDTH);
  const headerHeight = Math.max(
    nameHeight,
    TITLE_HEIGHT + (warning || copyLabel ? LINE_HEIGHT : 0),
  );
  const footerHeight = estimateTextHeight(footerLines, PAGE_WIDTH) + SINGLE_ROW_HEIGHT;
  return PAGE_HEIGHT - headerHeight - SINGLE_ROW_HEIGHT - footerHeight - 2 * SECTION_GAP;
}

function estimatePartiesHeight(invoice: PrintedInvoice): number {
  const { sellerLines, buyerHeading, buyerName, buyerLines, qr } = invoice;
  const addressLines = [...sellerLines, buyerHeading, buyerName, ...buyerLines];
  const addressWidth = qr ? ADDRESS_WIDTH_BESIDE_QR : ADDRESS_WIDTH;
  const qrHeight = qr ? QR_SIZE + 2 * LINE_HEIGHT : 0;
  return Math.max(estimateTextHeight(addressLines, addressWidth), qrHeight) + 2 * SECTION_GAP;
}

function estimateSummaryHeight({ subtotals, notes }: PrintedInvoice): number {
  const totalsHeight = subtotals.length * LINE_HEIGHT + TOTAL_HEIGHT;
  return totalsHeight + estimateTextHeight(notes, PAGE_WIDTH) + 2 * SECTION_GAP;
}

function splitRows(invoice: PrintedInvoice): PrintedRow[][] {
  const bodyHeight = estimateBodyHeight(invoice);
  let pageRows: PrintedRow[] = [];
  const pages = [pageRows];
  let usedHeight = estimatePartiesHeight(invoice);
  for (const row of invoice.rows) {
    const rowHeight = estimateRowHeight(row);
    // The last row stays with the totals, so that they never stand alone on a page.
    const closingHeight =
      row === invoice.rows.at(-1) ? estimateSummaryHeight(invoice) : SINGLE_ROW_HEIGHT;
    if (usedHeight + rowHeight + closingHeight > bodyHeight && pageRows.length > 0) {
      pageRows = [];
      pages.push(pageRows);
      usedHeight = SINGLE_ROW_HEIGHT;
    }
    pageRows.push(row);
    usedHeight += rowHeight;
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
