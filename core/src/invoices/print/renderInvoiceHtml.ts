import { html } from "hono/html";

import {
  FIGURE_COLUMN_WIDTHS,
  LINE_HEIGHT,
  PAGE_HEIGHT,
  paginateInvoice,
  type PrintedPage,
  QR_SIZE,
  ROW_PADDING,
} from "./paginateInvoice";
import { describePrintedInvoice, type LabeledValue, type PrintedInvoice } from "./printedInvoice";
import { createQrCode } from "./qrCode";
import { type Markup, renderPrintDocument } from "../../common/printDocument";
import type { IssuedInvoice } from "../invoice";

const STYLES = `
  body { font-size: 9pt; line-height: ${LINE_HEIGHT}mm; }
  p, h1 { margin: 0; }
  h1 { font-size: 16pt; line-height: 8mm; color: #2563eb; }
  table { table-layout: fixed; }
  th, td { padding: ${ROW_PADDING}mm 0; }
  .page { display: flex; flex-direction: column; gap: 6mm; min-height: ${PAGE_HEIGHT}mm; }
  .page + .page { page-break-before: always; }
  .columns { display: flex; justify-content: space-between; gap: 6mm; }
  .name { font-size: 12pt; line-height: 6mm; font-weight: 600; }
  .heading { flex: none; text-align: right; }
  .addresses { flex: 1; display: grid; gap: 6mm; align-content: start; }
  .facts { width: 62mm; }
  .qr { width: 42mm; text-align: center; }
  .qr svg { display: block; width: ${QR_SIZE}mm; height: ${QR_SIZE}mm; margin: 2.5mm auto; }
  .totals { width: 80mm; margin-left: auto; }
  .total { margin-top: 1.5mm; padding-top: 1.5mm; border-top: 0.3mm solid; font-size: 11pt; font-weight: 600; }
  .warning { color: #b91c1c; font-weight: 600; }
  footer { margin-top: auto; padding-top: 2mm; border-top: 0.2mm solid #e2e8f0; font-size: 8pt; }
`;

function renderLines(lines: string[]): Markup[] {
  return lines.map((line) => html`<p>${line}</p>`);
}

function renderLabeledValue([label, value]: LabeledValue): Markup {
  return html`<p class="columns"><span>${label}</span><span class="numeric">${value}</span></p>`;
}

function renderQrCode({ text, heading, caption }: NonNullable<PrintedInvoice["qr"]>): Markup {
  const { moduleCount, path } = createQrCode(text);
  return html`<div class="qr">
    <p>${heading}</p>
    <svg viewBox="0 0 ${moduleCount} ${moduleCount}" shape-rendering="crispEdges">
      <path d="${path}" />
    </svg>
    <p>${caption}</p>
  </div>`;
}

function renderParties(invoice: PrintedInvoice): Markup {
  return html`<div class="columns">
    <div class="addresses">
      <div class="secondary">${renderLines(invoice.sellerLines)}</div>
      <div>
        <p class="secondary">${invoice.buyerHeading}</p>
        <p><strong>${invoice.buyerName}</strong></p>
        ${renderLines(invoice.buyerLines)}
      </div>
    </div>
    <div class="facts">${invoice.facts.map(renderLabeledValue)}</div>
    ${invoice.qr && renderQrCode(invoice.qr)}
  </div>`;
}

function renderRunningTotal([label, value]: LabeledValue): Markup {
  return html`<tr class="secondary">
    <td colspan="${FIGURE_COLUMN_WIDTHS.length}">${label}</td>
    <td class="numeric">${value}</td>
  </tr>`;
}

function renderTable(invoice: PrintedInvoice, page: PrintedPage): Markup {
  const headings = invoice.figureHeadings.map(
    (heading, index) =>
      html`<th class="numeric" style="width: ${FIGURE_COLUMN_WIDTHS[index]}mm">${heading}</th>`,
  );
  const rows = page.rows.map(
    (row) =>
      html`<tr>
        <td>
          ${row.title} ${row.details && html`<span class="secondary">· ${row.details}</span>`}
        </td>
        ${row.figures.map((figure) => html`<td class="numeric">${figure}</td>`)}
      </tr>`,
  );
  return html`<table>
    <thead>
      <tr>
        <th>${invoice.descriptionHeading}</th>
        ${headings}
      </tr>
    </thead>
    <tbody>
      ${page.broughtForward && renderRunningTotal(page.broughtForward)} ${rows}
      ${page.carriedForward && renderRunningTotal(page.carriedForward)}
    </tbody>
  </table>`;
}

function renderSummary(invoice: PrintedInvoice): Markup {
  return html`<div class="totals">
      ${invoice.subtotals.map(renderLabeledValue)}
      <div class="total">${renderLabeledValue(invoice.total)}</div>
    </div>
    <div>${renderLines(invoice.notes)}</div>`;
}

function renderPage(invoice: PrintedInvoice, page: PrintedPage): Markup {
  return html`<section class="page">
    <header class="columns">
      <p class="name">${invoice.sellerName}</p>
      <div class="heading">
        <h1>${invoice.title}</h1>
        <p class="name">${invoice.number}</p>
        <p class="warning">${invoice.warning}</p>
        <p>${invoice.copyLabel}</p>
      </div>
    </header>
    ${!page.broughtForward && renderParties(invoice)} ${renderTable(invoice, page)}
    ${!page.carriedForward && renderSummary(invoice)}
    <footer class="secondary">
      ${renderLines(invoice.footerLines)}
      <p class="numeric">${page.pageLabel}</p>
    </footer>
  </section>`;
}

/** Renders only what Issue froze, so a reprint has the content of the original. */
export function renderInvoiceHtml(issuedInvoice: IssuedInvoice): string {
  const { language } = issuedInvoice;
  const invoice = describePrintedInvoice(issuedInvoice);
  return renderPrintDocument({
    language,
    title: `${invoice.title} ${invoice.number}`,
    styles: STYLES,
    body: html`${paginateInvoice(invoice, language).map((page) => renderPage(invoice, page))}`,
  });
}
