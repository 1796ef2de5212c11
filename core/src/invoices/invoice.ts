import type { PaymentMethod } from "./paymentMethod";
import type { SpecialTreatment } from "./taxTreatment";
import type { PricedLine, Totals } from "./totals";
import { type CompanyRecord, defineCollection } from "../common/collection";
import type { ErrorDetails } from "../common/errors";
import type { Language } from "../common/language";
import type { QuerySpec } from "../common/query";
import type { Address } from "../common/validation";
import type { CompanyCountry } from "../company/countries";
import type { CustomerFields } from "../customers/customer";

export type InvoiceKind = "invoice" | "creditNote";

/** A stored document is `draft` only while outside invoicing software has yet to issue it. */
type InvoiceState = "draft" | "issued" | "paid" | "credited";

export interface Seller {
  name: string;
  taxId: string;
  wasteLicence: string;
  country: CompanyCountry;
  address: Address;
  email: string;
  phone: string;
  iban: string;
  /** Legal form, share capital and register entry, as one printed text. */
  registration: string;
}

export type Buyer = CustomerFields;

/** On a credit note `qty` and `netCents` are negative; `unitPriceCents` stays positive. */
export interface InvoiceLine extends PricedLine {
  /** Null for a free-text line, whose `sku` is empty. */
  partId: string | null;
  vehicleId: string | null;
  sku: string;
  title: string;
  unitCostCents: number;
  /** Revenue without VAT, after the line's share of the discount and without shipping. */
  netCents: number;
}

/** Everything that Issue freezes. JSON only; dates are `YYYY-MM-DD` in the company's time zone. */
export interface InvoiceContent extends Totals {
  kind: InvoiceKind;
  orderId: string;
  customerId: string | null;
  language: Language;
  currency: string;
  issueDate: string;
  supplyDate: string;
  dueDate: string;
  paymentMethod: PaymentMethod;
  /** True if the buyer had paid in full when the invoice was issued. */
  isPrepaid: boolean;
  seller: Seller;
  /** Null for a walk-in sale. */
  buyer: Buyer | null;
  lines: InvoiceLine[];
  pricesIncludeVat: boolean;
  /** The legal mention of each special treatment in use. */
  mentions: Partial<Record<SpecialTreatment, string>>;
  /** Other statements that the seller's country requires, with their UNTDID 4451 subject codes. */
  legalNotes: { subjectCode: string; text: string }[];
  /** The issuer's remark on an invoice, or the reason for a credit note. */
  note: string;
  /** VAT owed on margin-scheme lines. Reported to the accountant and never printed. */
  margin: { vatRateBps: number; baseCents: number; vatCents: number };
  /** The invoice that a credit note corrects. */
  original: { number: string; issueDate: string } | null;
}

interface DocumentNumber {
  /** `prefix-YYYY-NNNNN`, or the outside software's number. Empty while the state is `draft`. */
  number: string;
  /** The number as printed and reported. Differs from `number` only in Portugal. */
  legalNumber: string;
  /** `prefix-YYYY`. Empty, with a null `sequence`, when outside software issues the document. */
  series: string;
  sequence: number | null;
}

export type NumberedInvoice = InvoiceContent & DocumentNumber;

export interface ChainLink {
  sellerTaxId: string;
  number: string;
  issueDate: string;
  hash: string;
}

/** A record of the Spanish hash chain or the Portuguese signature chain. */
export interface FiscalRecord {
  hash: string;
  /** Local time with its UTC offset: `2027-01-01T00:10:00+01:00`. */
  recordedAt: string;
  previous: ChainLink | null;
  qrText: string;
  /** Printed directly above and below the QR code. */
  qrHeading: string;
  qrCaption: string;
  /** Portugal only. `statement` names the software's certificate and is printed on every page. */
  signature: { atcud: string; keyVersion: string; statement: string } | null;
}

/** Progress of a document that outside invoicing software issues. */
export interface ExternalIssue {
  providerId: string;
  providerName: string;
  documentId: string | null;
  /** The provider's own status text, such as the SdI delivery state. */
  providerStatus: string | null;
  /** Consecutive failed attempts. */
  attempts: number;
  nextAttemptAt: Date | null;
}

/** Progress of a Verifactu record at the Spanish tax agency. */
export type SubmissionStatus = "pending" | "accepted" | "acceptedWithErrors" | "rejected";

export interface FiscalStatus {
  /** False for a sales record: an Italian walk-in sale, or a Portuguese document without a signature. */
  isFiscal: boolean;
  /** Portugal only. True from signing until the first PDF. Every later PDF is marked as a reprint. */
  isOriginalUnprinted?: boolean;
  fiscalRecord: FiscalRecord | null;
  submissionStatus: SubmissionStatus | null;
}

/** The part of an invoice from which its PDF and XML files are built. */
export type IssuedInvoice = NumberedInvoice & FiscalStatus;

/** An invoice or a credit note. All of a credit note's totals are negative. */
export interface Invoice extends CompanyRecord, IssuedInvoice {
  state: InvoiceState;
  creditOf: string | null;
  /**
   * Per line of the invoice, the quantity that its issued credit notes have taken back. A credit
   * note stores its own share here.
   */
  creditedQuantities: number[];
  /** Sum of the credit notes' totals, as a positive amount. */
  creditedCents: number;
  /** True once goods of this document have gone back into stock. */
  isRestocked: boolean;
  payment: { date: string; method: PaymentMethod } | null;
  external: ExternalIssue | null;
  /** The latest failure at the outside software or the tax agency. `hasFailure` is its query key. */
  failure: ErrorDetails | null;
  hasFailure: boolean;
  lastEmail: { to: string; sentAt: Date } | null;
  /** See `listSearchTerms`. */
  searchTerms: string[];
  createdBy: string;
  createdAt: Date;
  updatedAt: Date;
}

export const INVOICES = defineCollection<Invoice>("invoices");

export const UNPAID_INVOICES_QUERY = {
  collection: INVOICES,
  where: [
    ["kind", "==", "invoice"],
    ["state", "==", "issued"],
  ],
} satisfies QuerySpec<Invoice>;

export function isUnpaid(invoice: Invoice): boolean {
  return invoice.kind === "invoice" && invoice.state === "issued";
}

export function isOverdue(invoice: Invoice, today: string): boolean {
  return isUnpaid(invoice) && invoice.dueDate < today;
}

/** Returns what the buyer still owes, after partial credit notes. */
export function getOutstandingAmount(invoice: Invoice): number {
  return isUnpaid(invoice) ? invoice.totalCents - invoice.creditedCents : 0;
}
