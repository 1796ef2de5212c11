import { html, raw } from "hono/html";

import { type Language, LOCALES } from "./language";

/** Markup built with hono's `html` template, which escapes every interpolated string. */
export type Markup = ReturnType<typeof html>;

const BASE_STYLES = `
  @page { size: A4; margin: 15mm; }
  * { box-sizing: border-box; }
  body { margin: 0; color: #0f172a; font: 10pt/1.4 Inter, -apple-system, Roboto, Arial, sans-serif;
    overflow-wrap: anywhere; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
  h1 { margin: 0 0 2mm; font-size: 18pt; }
  h2 { margin: 6mm 0 2mm; font-size: 11pt; break-after: avoid; }
  p { margin: 0 0 1mm; }
  table { width: 100%; border-collapse: collapse; }
  th, td { padding: 1.5mm 2mm; text-align: left; vertical-align: top; border-bottom: 0.2mm solid #e2e8f0; }
  th { color: #475569; font-size: 9pt; overflow-wrap: normal; }
  tr { break-inside: avoid; }
  .numeric { text-align: right; white-space: nowrap; font-variant-numeric: tabular-nums; }
  .secondary { color: #475569; }
`;

interface PrintDocument {
  language: Language;
  title: string;
  /** Additional CSS. Inserted unescaped, so it must not contain user text. */
  styles?: string;
  body: Markup;
}

/** Renders a complete A4 HTML document for printing or PDF export. */
export function renderPrintDocument({ language, title, styles = "", body }: PrintDocument): string {
  return String(
    html`<!doctype html>
      <html lang="${LOCALES[language]}">
        <head>
          <meta charset="utf-8" />
          <title>${title}</title>
          ${raw(`<style>${BASE_STYLES}${styles}</style>`)}
        </head>
        <body>
          ${body}
        </body>
      </html>`,
  );
}
