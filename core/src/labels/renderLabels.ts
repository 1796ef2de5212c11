import { chunk, range } from "es-toolkit";
import { html, raw } from "hono/html";
import QRCode from "qrcode";

import type { Label } from "./label";
import { getLabelsPerPage, type LabelFormat } from "./labelFormats";
import { formatLabelPayload } from "./labelPayload";
import { DomainError } from "../common/errors";
import type { Language } from "../common/language";
import { type Markup, renderPrintDocument } from "../common/printDocument";

export const MAX_LABELS_PER_JOB = 1000;

/** Headings longer than this are set smaller, so that they are never cut off. */
const MAX_LARGE_HEADING_LENGTH = 12;

interface LabelJob {
  labels: Label[];
  format: LabelFormat;
  /** Positions left blank at the start of a partly used sheet. */
  skippedCount: number;
  yardDetails: string;
  language: Language;
  title: string;
}

function buildStyles(format: LabelFormat): string {
  const { pageWidthMm, pageHeightMm, labelWidthMm, labelHeightMm } = format;
  const topMarginMm = (pageHeightMm - format.rowCount * labelHeightMm) / 2;
  // Sizes inside a label are in em; the layout needs 24 em of width and 11 em of height.
  const fontSizeMm = Math.min(labelWidthMm / 24, labelHeightMm / 11);
  return `
    @page { size: ${pageWidthMm}mm ${pageHeightMm}mm; margin: 0; }
    body { color: #000; }
    /* 0.5 mm short of the page, so that rounding never adds a blank page. */
    .page { height: ${pageHeightMm - 0.5}mm; padding-top: ${topMarginMm}mm; overflow: hidden;
      display: grid; justify-content: center; column-gap: ${format.columnGapMm}mm;
      grid-template-columns: repeat(${format.columnCount}, ${labelWidthMm}mm);
      grid-auto-rows: ${labelHeightMm}mm; }
    .page + .page { break-before: page; page-break-before: always; }
    .label { display: flex; flex-direction: column; justify-content: center; gap: 0.5em;
      padding: 0.7em 1em; overflow: hidden; font-size: ${fontSizeMm}mm; line-height: 1.15; }
    .main { display: flex; align-items: center; gap: 1em; }
    .main svg { flex: none; width: 6.8em; height: 6.8em; }
    .heading { font: bold 1.8em/1.1 monospace; }
    .heading.long { font-size: 1em; }
    .description { display: -webkit-box; -webkit-box-orient: vertical; -webkit-line-clamp: 3;
      overflow: hidden; }
    .vin { font: 1em/1.3 monospace; }
    .yard { max-height: 3.45em; overflow: hidden; font-size: 0.65em; }
  `;
}

async function renderLabel(label: Label, yardDetails: string): Promise<string> {
  const qrCode = await QRCode.toString(formatLabelPayload(label.target), {
    type: "svg",
    margin: 0,
    // Level Q stays readable with a quarter of the code covered by oil or scratches.
    errorCorrectionLevel: "Q",
  });
  const isHeadingLong = label.heading.length > MAX_LARGE_HEADING_LENGTH;
  return html`<div class="label">
    <div class="main">
      ${raw(qrCode)}
      <div>
        <div class="heading ${isHeadingLong ? "long" : ""}">${label.heading}</div>
        <div class="description">${label.description}</div>
        <div class="vin">${label.vin}</div>
      </div>
    </div>
    <div class="yard">${yardDetails}</div>
  </div>`;
}

/** Renders the HTML document to print. Throws `too-many-labels` past `MAX_LABELS_PER_JOB`. */
export async function renderLabels({
  labels,
  format,
  skippedCount,
  yardDetails,
  language,
  title,
}: LabelJob): Promise<string> {
  if (labels.length > MAX_LABELS_PER_JOB) {
    throw new DomainError("too-many-labels", { maximum: MAX_LABELS_PER_JOB });
  }
  const labelsPerPage = getLabelsPerPage(format);
  const blankCells: Markup[] = range(skippedCount % labelsPerPage).map(() => html`<div></div>`);
  const labelCells = await Promise.all(labels.map((label) => renderLabel(label, yardDetails)));
  const pages = chunk([...blankCells, ...labelCells], labelsPerPage);
  return renderPrintDocument({
    language,
    title,
    styles: buildStyles(format),
    body: html`${pages.map((cells) => html`<div class="page">${cells}</div>`)}`,
  });
}
