import { ProviderError } from "@bielora/core/channels/providerError";
import { BASIS_POINTS_PER_UNIT, multiplyAndRound } from "@bielora/core/common/money";
import { INVOICE_TEXTS } from "@bielora/core/invoices/invoiceTexts";
import type { OutgoingDocument } from "@bielora/core/invoices/invoicingConnector";
import { toPositiveAmounts } from "@bielora/core/invoices/netLines";
import { getLineAmount, type TaxCategory } from "@bielora/core/invoices/totals";

import { computeFingerprint } from "./digests";
import { joinNonEmpty } from "./text";

const MICROS_PER_CENT = 10_000;

/** `amountCents` includes VAT if the document's prices do. */
export interface DocumentRow extends TaxCategory {
  sku: string;
  title: string;
  qty: number;
  amountCents: number;
}

/** The text by which a retry finds the document at the provider. */
export function getDocumentReference(document: OutgoingDocument): string {
  return `bielora-${computeFingerprint(document.id)}`;
}

/**
 * Returns the lines, followed by each tax group's shipping and discount. Only a discount is
 * negative, on a credit note too.
 */
export function listDocumentRows(document: OutgoingDocument): DocumentRow[] {
  const { lines, taxGroups } = toPositiveAmounts(document);
  const texts = INVOICE_TEXTS[document.language];
  const adjustments = taxGroups.flatMap(
    ({ treatment, vatRateBps, shippingCents, discountCents }) => {
      const row = { treatment, vatRateBps, sku: "", qty: 1 };
      return [
        { ...row, title: texts.shipping, amountCents: shippingCents },
        { ...row, title: texts.discount, amountCents: -discountCents },
      ];
    },
  );
  return [
    ...lines.map((line) => ({ ...line, amountCents: getLineAmount(line) })),
    ...adjustments.filter((row) => row.amountCents !== 0),
  ];
}

/** Returns the net unit price in millionths, so that adding VAT restores a VAT-inclusive price. */
export function getNetUnitPriceMicros(row: DocumentRow, pricesIncludeVat: boolean): number {
  const priceBasisBps = BASIS_POINTS_PER_UNIT + (pricesIncludeVat ? row.vatRateBps : 0);
  return multiplyAndRound(
    row.amountCents,
    MICROS_PER_CENT * BASIS_POINTS_PER_UNIT,
    priceBasisBps * row.qty,
  );
}

/** The texts that the provider's template cannot derive from the amounts. */
export function buildDocumentNotes({
  language,
  seller,
  mentions,
  note,
  original,
}: OutgoingDocument): string {
  const texts = INVOICE_TEXTS[language];
  return joinNonEmpty(
    [
      original && `${texts.original} ${original.number}`,
      note,
      ...Object.values(mentions),
      `${texts.wasteLicence}: ${seller.wasteLicence}`,
    ],
    "\n",
  );
}

export function createMissingTaxError(
  providerName: string,
  document: OutgoingDocument,
  { treatment, vatRateBps }: TaxCategory,
): ProviderError {
  const tax =
    treatment === "standard"
      ? `${vatRateBps / 100}%`
      : INVOICE_TEXTS[document.language].mentions[treatment];
  return new ProviderError("provider-tax-missing", { provider: providerName, tax });
}
