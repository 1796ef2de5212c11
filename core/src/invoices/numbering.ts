import type { InvoiceKind } from "./invoice";
import type { Company } from "../company/company";

/** `simplified` numbers Spain's simplified invoices, and the sales records that are not invoices. */
export type SeriesKind = InvoiceKind | "simplified";

export const SERIES_COUNTERS = {
  invoice: { letter: "", sequenceField: "nextInvoiceNo", yearField: "invoiceYear" },
  creditNote: { letter: "C", sequenceField: "nextCreditNoteNo", yearField: "creditNoteYear" },
  simplified: { letter: "S", sequenceField: "nextSimplifiedNo", yearField: "simplifiedYear" },
} as const;

export type Counters = Pick<
  Company,
  "invoicePrefix" | (typeof SERIES_COUNTERS)[SeriesKind]["sequenceField" | "yearField"]
>;

export interface AllocatedNumber {
  number: string;
  series: string;
  sequence: number;
  /** Must be written to the Company in the transaction that creates the document. */
  counterChanges: Partial<Counters>;
}

export function getSeriesName(invoicePrefix: string, kind: SeriesKind, year: number): string {
  return `${invoicePrefix}${SERIES_COUNTERS[kind].letter}-${year}`;
}

export function formatSequence(sequence: number): string {
  return String(sequence).padStart(5, "0");
}

/** Returns the next number for a document dated `issueDate`. Each year restarts at 1. */
export function allocateNumber(
  counters: Counters,
  kind: SeriesKind,
  issueDate: string,
): AllocatedNumber {
  const { sequenceField, yearField } = SERIES_COUNTERS[kind];
  const issueYear = Number(issueDate.slice(0, 4));
  const counterYear = counters[yearField] ?? issueYear;
  // A server whose clock lags at midnight must not reopen the previous year and repeat a number.
  const year = Math.max(issueYear, counterYear);
  const sequence = year === counterYear ? (counters[sequenceField] ?? 1) : 1;
  const series = getSeriesName(counters.invoicePrefix, kind, year);
  return {
    number: `${series}-${formatSequence(sequence)}`,
    series,
    sequence,
    counterChanges: {
      // The first document of any series fixes the prefix and the starting number.
      ...(counters.invoiceYear === null && { invoiceYear: year }),
      [sequenceField]: sequence + 1,
      [yearField]: year,
    },
  };
}
