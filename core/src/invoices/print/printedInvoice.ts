import { compact } from "es-toolkit";
import { friendlyFormatIBAN } from "ibantools";

import { createFormatters, type Formatters } from "../../common/formatters";
import type { Language } from "../../common/language";
import { getCountryName } from "../../company/countryNames";
import { getCountryRules, getSimplifiedInvoiceTitle } from "../countries/getCountryRules";
import type { Buyer, InvoiceContent, InvoiceLine, IssuedInvoice, Seller } from "../invoice";
import { INVOICE_TEXTS } from "../invoiceTexts";
import { toPositiveAmounts } from "../netLines";
import { getLineAmount, splitVat, type TaxCategory } from "../totals";

export type LabeledValue = [label: string, value: string];

export interface PrintedRow {
  title: string;
  /** The stock number and, where prices include VAT, the unit price without it. */
  details: string;
  /** Quantity, unit price, VAT rate and amount. */
  figures: string[];
  /** The sum of the amounts up to and including this row. */
  runningTotal: string;
}

/** Every text of a printed document, shared by the HTML and the server's PDF renderer. */
export interface PrintedInvoice {
  title: string;
  number: string;
  warning: string | null;
  /** Says whether a signed Portuguese document is the original or a reprint. */
  copyLabel: string | null;
  sellerName: string;
  sellerLines: string[];
  buyerHeading: string;
  buyerName: string;
  buyerLines: string[];
  facts: LabeledValue[];
  qr: { text: string; heading: string; caption: string } | null;
  descriptionHeading: string;
  figureHeadings: string[];
  rows: PrintedRow[];
  subtotals: LabeledValue[];
  total: LabeledValue;
  notes: string[];
  footerLines: string[];
}

/** Page breaks are computed from text lengths, which a typed line break would falsify. */
function collapseWhitespace(text: string): string {
  return text.replace(/\s+/g, " ");
}

export function listAddressLines(
  { address, country }: Seller | Buyer,
  language: Language,
): string[] {
  const locality = `${address.postcode} ${address.city}`.trim();
  return compact([address.street, locality, getCountryName(country, language)]);
}

function getDocumentTitle(invoice: IssuedInvoice): string {
  const texts = INVOICE_TEXTS[invoice.language];
  if (!invoice.isFiscal) return invoice.kind === "invoice" ? texts.salesRecord : texts.returnRecord;
  return getSimplifiedInvoiceTitle(invoice) ?? texts[invoice.kind];
}

function getCopyLabel({ fiscalRecord, isOriginalUnprinted }: IssuedInvoice): string | null {
  if (!fiscalRecord?.signature) return null;
  return isOriginalUnprinted ? "Original" : "2.ª via";
}

/** Returns the rate, or the number of the note that explains why there is none. */
function formatRate(
  invoice: InvoiceContent,
  category: TaxCategory,
  formatters: Formatters,
): string {
  if (category.treatment === "standard") return formatters.formatPercent(category.vatRateBps);
  const specialGroups = invoice.taxGroups.filter((group) => group.treatment !== "standard");
  return `(${specialGroups.findIndex((group) => group.treatment === category.treatment) + 1})`;
}

function listFacts(invoice: IssuedInvoice, { formatDate }: Formatters): LabeledValue[] {
  const texts = INVOICE_TEXTS[invoice.language];
  const { original } = invoice;
  const dates: LabeledValue[] = [
    [texts.issueDate, formatDate(invoice.issueDate)],
    [texts.supplyDate, formatDate(invoice.supplyDate)],
  ];
  if (original) {
    const label = invoice.isFiscal ? texts.original : texts.salesRecord;
    return [...dates, [label, original.number], ["", formatDate(original.issueDate)]];
  }
  return [
    ...dates,
    [texts.dueDate, formatDate(invoice.dueDate)],
    [texts.paymentMethod, texts.paymentMethods[invoice.paymentMethod]],
  ];
}

/** An invoice to a named buyer must state each unit price without VAT. */
function formatNetUnitPrice(
  invoice: InvoiceContent,
  line: InvoiceLine,
  { formatMoney }: Formatters,
): string | null {
  if (!invoice.pricesIncludeVat || !invoice.buyer || line.vatRateBps === 0) return null;
  const { netCents } = splitVat(line.unitPriceCents, line.vatRateBps, true);
  return `${INVOICE_TEXTS[invoice.language].netUnitPrice} ${formatMoney(netCents)}`;
}

function listRows(invoice: InvoiceContent, formatters: Formatters): PrintedRow[] {
  const { formatMoney, formatNumber } = formatters;
  let runningCents = 0;
  return invoice.lines.map((line) => {
    runningCents += getLineAmount(line);
    return {
      title: collapseWhitespace(line.title),
      details: compact([line.sku, formatNetUnitPrice(invoice, line, formatters)]).join(" · "),
      figures: [
        formatNumber(line.qty),
        formatMoney(line.unitPriceCents),
        formatRate(invoice, line, formatters),
        formatMoney(getLineAmount(line)),
      ],
      runningTotal: formatMoney(runningCents),
    };
  });
}

function listSubtotals(invoice: InvoiceContent, formatters: Formatters): LabeledValue[] {
  const texts = INVOICE_TEXTS[invoice.language];
  const { linesCents, discountCents, shippingCents } = invoice;
  const discountSign = getCountryRules(invoice.seller.country).printsUnsignedAmounts ? 1 : -1;
  const rows: [string, number][] = [];
  if (discountCents !== 0 || shippingCents !== 0) rows.push([texts.subtotal, linesCents]);
  if (discountCents !== 0) rows.push([texts.discount, discountSign * discountCents]);
  if (shippingCents !== 0) rows.push([texts.shipping, shippingCents]);
  for (const group of invoice.taxGroups) {
    const rate = formatRate(invoice, group, formatters);
    // A margin-scheme price contains VAT that must not be shown, so it is not a net amount.
    rows.push([
      `${group.treatment === "margin" ? texts.amount : texts.net} ${rate}`,
      group.netCents,
    ]);
    if (group.treatment === "standard") rows.push([`${texts.vat} ${rate}`, group.vatCents]);
  }
  return rows.map(([label, cents]) => [label, formatters.formatMoney(cents)]);
}

function listNotes(invoice: InvoiceContent, formatters: Formatters): string[] {
  const texts = INVOICE_TEXTS[invoice.language];
  const { seller, mentions } = invoice;
  const isPayable = invoice.kind === "invoice" && !invoice.isPrepaid;
  return compact([
    collapseWhitespace(invoice.note),
    ...invoice.taxGroups.map(
      (group) =>
        group.treatment !== "standard" &&
        `${formatRate(invoice, group, formatters)} ${mentions[group.treatment]}`,
    ),
    invoice.pricesIncludeVat && invoice.vatCents !== 0 && texts.pricesIncludeVat,
    invoice.isPrepaid && texts.prepaid,
    isPayable && seller.iban && `IBAN: ${friendlyFormatIBAN(seller.iban)}`,
    ...invoice.legalNotes.map((note) => note.text),
  ]);
}

export function formatLegalFooter(seller: Seller, language: Language): string {
  const texts = INVOICE_TEXTS[language];
  return compact([
    seller.name,
    `${texts.taxId}: ${seller.taxId}`,
    `${texts.wasteLicence}: ${seller.wasteLicence}`,
    collapseWhitespace(seller.registration),
  ]).join(" · ");
}

export function describePrintedInvoice(storedInvoice: IssuedInvoice): PrintedInvoice {
  const { seller, buyer, language, currency, fiscalRecord } = storedInvoice;
  const { printsUnsignedAmounts } = getCountryRules(seller.country);
  const invoice = printsUnsignedAmounts ? toPositiveAmounts(storedInvoice) : storedInvoice;
  const texts = INVOICE_TEXTS[language];
  // Only calendar dates are printed, and they do not depend on the time zone.
  const formatters = createFormatters({ language, currency, timeZone: "UTC" });
  const signature = fiscalRecord?.signature;
  return {
    title: getDocumentTitle(invoice),
    number: invoice.legalNumber,
    warning: invoice.isFiscal ? null : texts.notFiscal,
    copyLabel: getCopyLabel(invoice),
    sellerName: seller.name,
    sellerLines: compact([...listAddressLines(seller, language), seller.phone, seller.email]),
    buyerHeading: texts.buyer,
    buyerName: buyer?.name ?? texts.walkInBuyer,
    buyerLines: buyer
      ? compact([
          ...listAddressLines(buyer, language),
          buyer.taxId && `${texts.taxId}: ${buyer.taxId}`,
        ])
      : [],
    facts: listFacts(invoice, formatters),
    qr: fiscalRecord && {
      text: fiscalRecord.qrText,
      heading: fiscalRecord.qrHeading,
      caption: fiscalRecord.qrCaption,
    },
    descriptionHeading: texts.description,
    figureHeadings: [texts.quantity, texts.unitPrice, texts.vat, texts.amount],
    rows: listRows(invoice, formatters),
    subtotals: listSubtotals(invoice, formatters),
    total: [texts.total, formatters.formatMoney(invoice.totalCents)],
    notes: listNotes(invoice, formatters),
    footerLines: compact([
      formatLegalFooter(seller, language),
      signature && `ATCUD:${signature.atcud} · ${signature.statement}`,
    ]),
  };
}
