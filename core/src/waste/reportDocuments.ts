import { html } from "hono/html";

import type { RegisterEntry } from "./register";
import {
  buildRegisterTable,
  buildReportTables,
  type ReportCell,
  type ReportTable,
} from "./reportTables";
import { getWasteTexts } from "./wasteTexts";
import type { YearlyReport } from "./yearlyReport";
import { createFormatters } from "../common/formatters";
import { type Language, LOCALES } from "../common/language";
import { type Markup, renderPrintDocument } from "../common/printDocument";
import { type Company, getCompanyLanguage } from "../company/company";
import { formatCsv } from "../transfer/csv";

const REPORT_STYLES = `
  table { font-size: 8.5pt; }
  th { font-size: 8pt; vertical-align: bottom; }
  th, td { padding: 1mm 1.5mm; overflow-wrap: break-word; }
  .code { white-space: nowrap; }
  .note { margin-top: 1.5mm; font-size: 8pt; }
  .short { break-inside: avoid; }
`;

const MAX_UNBROKEN_ROW_COUNT = 12;
const WASTE_CODE_PATTERN = /^\d\d \d\d \d\d\*?$/;

function renderCell(cell: ReportCell, language: Language): Markup {
  if (typeof cell === "string") {
    return html`<td class="${WASTE_CODE_PATTERN.test(cell) ? "code" : ""}">${cell}</td>`;
  }
  const digitCount = Math.min(cell.scale, 1);
  const text = (cell.value / 10 ** cell.scale).toLocaleString(LOCALES[language], {
    minimumFractionDigits: digitCount,
    maximumFractionDigits: digitCount,
  });
  return html`<td class="numeric">${text}</td>`;
}

function renderTable({ title, header, rows, note }: ReportTable, language: Language): Markup {
  const headerCells = header.map((label, columnIndex) => {
    const isNumeric = rows.some((row) => typeof row[columnIndex] === "object");
    return html`<th class="${isNumeric ? "numeric" : ""}" style="white-space: normal">
      ${label}
    </th>`;
  });
  return html`<section class="${rows.length <= MAX_UNBROKEN_ROW_COUNT ? "short" : ""}">
    <h2>${title}</h2>
    <table>
      <thead>
        <tr>
          ${headerCells}
        </tr>
      </thead>
      <tbody>
        ${rows.map(
          (row) =>
            html`<tr>
              ${row.map((cell) => renderCell(cell, language))}
            </tr>`,
        )}
      </tbody>
    </table>
    ${note ? html`<p class="note secondary">${note}</p>` : ""}
  </section>`;
}

/** Reports go to the national authority, so they are in the company's language. */
export function renderReportHtml(report: YearlyReport, company: Company, printedAt: Date): string {
  const language = getCompanyLanguage(company);
  const texts = getWasteTexts(language);
  const { formatDate } = createFormatters({ ...company, language });
  const { street, postcode, city } = company.address;
  const title = `${texts.report.title} ${report.year}`;
  const body = html`<h1>${title}</h1>
    <p><strong>${company.name}</strong></p>
    <p>${[street, `${postcode} ${city}`.trim()].filter(Boolean).join(", ")}</p>
    <p>
      ${texts.fields.taxId}: ${company.taxId} · ${texts.fields.licence}: ${company.wasteLicence}
    </p>
    <p class="secondary">
      ${formatDate(printedAt)} · ${texts.report.lastEntry} ${report.lastEntryNumber}
    </p>
    ${buildReportTables(report, texts).map((table) => renderTable(table, language))}
    ${report.rates ? "" : html`<p class="note secondary">${texts.report.noRates}</p>`}`;
  return renderPrintDocument({ language, title, styles: REPORT_STYLES, body });
}

/** Writes the report's tables one below the other, each under its title. */
export function formatReportCsv(report: YearlyReport, company: Company): string {
  const tables = buildReportTables(report, getWasteTexts(getCompanyLanguage(company)));
  const rows = tables.flatMap((table) => [[table.title], table.header, ...table.rows, []]);
  return formatCsv(rows, company.country);
}

export function formatRegisterCsv(entries: readonly RegisterEntry[], company: Company): string {
  const table = buildRegisterTable(entries, getWasteTexts(getCompanyLanguage(company)));
  return formatCsv([table.header, ...table.rows], company.country);
}
