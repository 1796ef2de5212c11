import { pick, pickBy, sumBy } from "es-toolkit";
import { z } from "zod";

import type { Invoice, InvoiceContent, NumberedInvoice } from "./invoice";
import { computeMarginLedger, type MarginEntry } from "./marginScheme";
import { isSameCategory, splitVat, sumCategoryLines, sumTaxGroups, type TaxGroup } from "./totals";
import { DomainError, type ErrorCode } from "../common/errors";
import { multiplyAndRound } from "../common/money";
import { createTextSchema, withErrorCode } from "../common/validation";
import { MAX_ORDER_LINES } from "../orders/order";

export const creditRequestSchema = z.object({
  /** The quantity to credit of each invoice line, by index. */
  quantities: z
    .array(z.int().min(0).max(10_000))
    .max(MAX_ORDER_LINES)
    .refine(
      (quantities) => quantities.some((quantity) => quantity > 0),
      withErrorCode("credit-lines-required"),
    ),
  reason: createTextSchema(200),
  shouldRestock: z.boolean(),
});
export type CreditRequest = z.infer<typeof creditRequestSchema>;

/** Reports a quantity above `remainingQuantities` at its own field. */
export function createCreditFormSchema(remainingQuantities: number[]): typeof creditRequestSchema {
  return creditRequestSchema.superRefine(({ quantities }, context) => {
    for (const [index, quantity] of quantities.entries()) {
      if (quantity <= (remainingQuantities[index] ?? 0)) continue;
      const message: ErrorCode = "credit-exceeds-invoice";
      context.addIssue({ code: "custom", message, path: ["quantities", index] });
    }
  });
}

type CreditableInvoice = NumberedInvoice & Pick<Invoice, "creditedQuantities">;

export function getRemainingQuantities(invoice: CreditableInvoice): number[] {
  return invoice.lines.map((line, index) => line.qty - (invoice.creditedQuantities[index] ?? 0));
}

export function addCreditedQuantities(invoice: CreditableInvoice, quantities: number[]): number[] {
  return invoice.creditedQuantities.map((credited, index) => credited + (quantities[index] ?? 0));
}

/** True if crediting `quantities` leaves nothing of `invoice`. */
export function isFullCredit(invoice: CreditableInvoice, quantities: number[]): boolean {
  return getRemainingQuantities(invoice).every(
    (remainingQuantity, index) => remainingQuantity === (quantities[index] ?? 0),
  );
}

/** Returns the part of `group` that `quantities` of the invoice's lines stand for. */
function computeGroupShare(
  invoice: InvoiceContent,
  group: TaxGroup,
  quantities: number[],
): TaxGroup {
  const returnedLines = invoice.lines.map((line, index) => ({
    ...line,
    qty: quantities[index] ?? 0,
  }));
  const countUnits = (lines: InvoiceContent["lines"]): number =>
    sumBy(lines, (line) => (isSameCategory(line, group) ? line.qty : 0));
  const linesCents = sumCategoryLines(returnedLines, group);
  const getShare = (cents: number): number =>
    group.linesCents > 0
      ? multiplyAndRound(cents, linesCents, group.linesCents)
      : multiplyAndRound(cents, countUnits(returnedLines), countUnits(invoice.lines));
  const amountCents = getShare(group.linesCents - group.discountCents + group.shippingCents);
  const shippingCents = getShare(group.shippingCents);
  return {
    ...group,
    ...splitVat(amountCents, group.vatRateBps, invoice.pricesIncludeVat),
    linesCents,
    shippingCents,
    discountCents: linesCents + shippingCents - amountCents,
  };
}

/** A note is the step between two running totals, so rounding errors never accumulate. */
function computeGroupCredit(
  invoice: CreditableInvoice,
  group: TaxGroup,
  quantities: number[],
): TaxGroup {
  const before = computeGroupShare(invoice, group, invoice.creditedQuantities);
  const after = computeGroupShare(invoice, group, addCreditedQuantities(invoice, quantities));
  const discountCents = before.discountCents - after.discountCents;
  // Rounding can give the discount's step one cent of the wrong sign, which moves to shipping.
  const excessCents = Math.max(0, discountCents);
  return {
    ...group,
    linesCents: before.linesCents - after.linesCents,
    discountCents: discountCents - excessCents,
    shippingCents: before.shippingCents - after.shippingCents - excessCents,
    netCents: before.netCents - after.netCents,
    vatCents: before.vatCents - after.vatCents,
  };
}

function computeLineCredits(
  invoice: CreditableInvoice,
  quantities: number[],
): { line: InvoiceContent["lines"][number]; margin: MarginEntry }[] {
  const marginLedger = computeMarginLedger(invoice, invoice.margin.vatRateBps);
  return invoice.lines.flatMap((line, index) => {
    const quantity = quantities[index] ?? 0;
    if (quantity === 0) return [];
    const credited = invoice.creditedQuantities[index] ?? 0;
    const getCredit = (cents = 0): number =>
      multiplyAndRound(cents, credited, line.qty) -
      multiplyAndRound(cents, credited + quantity, line.qty);
    return {
      line: { ...line, qty: -quantity, netCents: getCredit(line.netCents) },
      margin: {
        baseCents: getCredit(marginLedger[index]?.baseCents),
        vatCents: getCredit(marginLedger[index]?.vatCents),
      },
    };
  });
}

/** Builds a credit note with negative amounts. Throws if a quantity exceeds what is left. */
export function buildCreditNoteContent(
  invoice: CreditableInvoice,
  { quantities, reason }: Pick<CreditRequest, "quantities" | "reason">,
  issueDate: string,
): InvoiceContent {
  const remainingQuantities = getRemainingQuantities(invoice);
  if (quantities.some((quantity, index) => quantity > (remainingQuantities[index] ?? 0))) {
    throw new DomainError("credit-exceeds-invoice");
  }
  const lineCredits = computeLineCredits(invoice, quantities);
  const lines = lineCredits.map(({ line }) => line);
  const taxGroups = invoice.taxGroups
    .filter((group) => lines.some((line) => isSameCategory(line, group)))
    .map((group) => computeGroupCredit(invoice, group, quantities));
  return {
    ...pick(invoice, ["orderId", "customerId", "seller", "buyer", "language", "currency"]),
    ...pick(invoice, ["supplyDate", "paymentMethod", "pricesIncludeVat", "legalNotes"]),
    ...sumTaxGroups(taxGroups),
    kind: "creditNote",
    issueDate,
    dueDate: issueDate,
    isPrepaid: false,
    lines,
    mentions: pickBy(invoice.mentions, (_text, treatment) =>
      lines.some((line) => line.treatment === treatment),
    ),
    note: reason,
    margin: {
      vatRateBps: invoice.margin.vatRateBps,
      baseCents: sumBy(lineCredits, ({ margin }) => margin.baseCents),
      vatCents: sumBy(lineCredits, ({ margin }) => margin.vatCents),
    },
    original: { number: invoice.legalNumber, issueDate: invoice.issueDate },
  };
}
