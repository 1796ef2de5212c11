import type { InvoiceKind } from "./invoice";
import type { Company } from "../company/company";

export type Counters = Pick<
  Company,
  "invoicePrefix" | "nextInvoiceNo" | "invoiceYear" | "nextCreditNoteNo" | "creditNoteYear"
>;

const COUNTER_FIELDS = {
  invoice: { sequence: "nextInvoiceNo", year: "invoiceYear" },
  creditNote: { sequence: "nextCreditNoteNo", year: "creditNoteYear" },
} as const;

export interface AllocatedNumber {
  number: string;
  series: string;
  sequence: number;
  /** Must be written to the Company in the transaction that creates the document. */
  counterChanges: Partial<Counters>;
}

/** Credit notes have their own series, whose prefix ends in `C`. */
export function getSeriesName(invoicePrefix: string, kind: InvoiceKind, year: number): string {
  return `${invoicePrefix}${kind === "creditNote" ? "C" : ""}-${year}`;
}

export function formatSequence(sequence: number): string {
  return String(sequence).padStart(5, "0");
}

/** Returns the next number for a document dated `issueDate`. Each year restarts at 1. */
export function allocateNumber(
  counters: Counters,
  kind: InvoiceKind,
  issueDate: string,
): AllocatedNumber {
  const fields = COUNTER_FIELDS[kind];
  const issueYear = Number(issueDate.slice(0, 4));
  const counterYear = counters[fields.year] ?? issueYear;
  // A server whose clock lags at midnight must not reopen the previous year and repeat a number.
  const year = Math.max(issueYear, counterYear);
  const sequence = year === counterYear ? counters[fields.sequence] : 1;
  const series = getSeriesName(counters.invoicePrefix, kind, year);
  return {
    number: `${series}-${formatSequence(sequence)}`,
    series,
    sequence,
    counterChanges: { [fields.sequence]: sequence + 1, [fields.year]: year },
  };
}
