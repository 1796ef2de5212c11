import { addMonths } from "date-fns/addMonths";
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { endOfMonth } from "date-fns/endOfMonth";
import { lightFormat } from "date-fns/lightFormat";
import { parseISO } from "date-fns/parseISO";
import { z } from "zod";

import type { InvoiceContent } from "./invoice";
import type { TaxTreatment } from "./taxTreatment";
import { calendarDateSchema, withErrorCode } from "../common/validation";

const MAX_PERIOD_DAYS = 366;

/** Both dates are included. */
export const vatPeriodSchema = z
  .object({ from: calendarDateSchema, to: calendarDateSchema })
  .refine(({ from, to }) => from <= to && differenceInCalendarDays(to, from) < MAX_PERIOD_DAYS, {
    ...withErrorCode("invalid-vat-period"),
    path: ["to"],
  });
export type VatPeriod = z.infer<typeof vatPeriodSchema>;

/** Returns the period of `monthCount` months that starts `monthOffset` months after `month` (`YYYY-MM`). */
export function getMonthsPeriod(month: string, monthCount: number, monthOffset = 0): VatPeriod {
  const firstDay = addMonths(parseISO(month), monthOffset);
  const lastDay = endOfMonth(addMonths(firstDay, monthCount - 1));
  return { from: lightFormat(firstDay, "yyyy-MM-dd"), to: lightFormat(lastDay, "yyyy-MM-dd") };
}

interface VatSummaryRow {
  treatment: TaxTreatment;
  vatRateBps: number;
  /** Under the margin scheme, the margin without its VAT. */
  taxableCents: number;
  vatCents: number;
  /** What buyers were charged. */
  totalCents: number;
}

export interface VatSummary {
  rows: VatSummaryRow[];
  invoiceCount: number;
  creditNoteCount: number;
}

type SummarizedDocument = Pick<InvoiceContent, "kind" | "taxGroups" | "margin">;

function listRows({ taxGroups, margin }: SummarizedDocument): VatSummaryRow[] {
  return taxGroups.map(({ treatment, vatRateBps, netCents, vatCents }) => {
    const tax = treatment === "margin" ? margin : { vatRateBps, baseCents: netCents, vatCents };
    return {
      treatment,
      vatRateBps: tax.vatRateBps,
      taxableCents: tax.baseCents,
      vatCents: tax.vatCents,
      totalCents: netCents + vatCents,
    };
  });
}

/** Adds `document` to `summary` in place, so that a long period can be streamed. */
export function addToVatSummary(summary: VatSummary, document: SummarizedDocument): void {
  summary[document.kind === "invoice" ? "invoiceCount" : "creditNoteCount"] += 1;
  for (const row of listRows(document)) {
    const total = summary.rows.find(
      ({ treatment, vatRateBps }) => treatment === row.treatment && vatRateBps === row.vatRateBps,
    );
    if (total) {
      total.taxableCents += row.taxableCents;
      total.vatCents += row.vatCents;
      total.totalCents += row.totalCents;
    } else {
      summary.rows.push(row);
    }
  }
}
