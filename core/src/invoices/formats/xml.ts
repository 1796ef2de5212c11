import { deburr } from "es-toolkit";
import XmlBuilder from "fast-xml-builder";

import { formatFixedPoint } from "../../common/decimal";
import { multiplyAndRound } from "../../common/money";

/** Keys are element names in order, or `@name` for attributes. Undefined values are left out. */
export type XmlNode = Record<string, unknown>;

const NON_XML_CHARACTERS = /[^\t\n\r\u0020-\uD7FF\uE000-\uFFFD\u{10000}-\u{10FFFF}]/gu;

export function serializeXml(root: XmlNode, encoding = "UTF-8"): string {
  const builder = new XmlBuilder({ ignoreAttributes: false, attributeNamePrefix: "@" });
  const body = builder.build(root).replace(NON_XML_CHARACTERS, "");
  return `<?xml version="1.0" encoding="${encoding}"?>\n${body}`;
}

/** Formats cents as an amount, or basis points as a percentage, with two decimals. */
export function formatDecimal(hundredths: number): string {
  return formatFixedPoint(hundredths, 2);
}

/** Uses eight decimals, so that price × `quantity` rounds back to `amountCents`. */
export function formatUnitPrice(amountCents: number, quantity: number): string {
  return formatFixedPoint(multiplyAndRound(amountCents, 1_000_000, quantity), 8);
}

const NON_LATIN1_CHARACTERS = /[^\u0020-\u007E\u00A0-\u00FF]/gu;

/** Transliterates `text` to Latin-1 and drops what has no equivalent. Never returns empty text. */
export function toLatin1(text: string, maxLength: number, fallback = "-"): string {
  const latin1Text = text
    .normalize("NFC")
    .replace(/[‘’‚]/g, "'")
    .replace(/[“”„]/g, '"')
    .replace(/[–—]/g, "-")
    .replace(/€/g, "EUR")
    .replace(/\s/g, " ")
    .replace(NON_LATIN1_CHARACTERS, deburr)
    .replace(NON_LATIN1_CHARACTERS, "")
    .replace(/ +/g, " ");
  return latin1Text.trim().slice(0, maxLength) || fallback;
}
