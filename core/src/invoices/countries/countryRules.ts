import type { FiscalServices } from "../fiscalServices";
import type { Buyer, ChainLink, FiscalStatus, InvoiceContent, NumberedInvoice } from "../invoice";
import type { InvoicingSettings } from "../invoicingSettings";
import type { AllocatedNumber } from "../numbering";
import type { MissingDetails } from "../requiredDetails";

export const XML_FORMATS = ["xrechnung", "cii", "ubl", "fatturapa", "verifactu"] as const;
export type XmlFormat = (typeof XML_FORMATS)[number];

type Parties = Pick<InvoiceContent, "seller" | "buyer">;

export interface FiscalConfiguration {
  settings: InvoicingSettings;
  fiscalServices: FiscalServices;
}

export interface ChainInput extends FiscalConfiguration {
  invoice: NumberedInvoice & { sequence: number };
  previous: ChainLink | null;
  /** Local time with its UTC offset. */
  recordedAt: string;
  /** Returns the hex SHA-256 of the UTF-8 `text`. */
  computeSha256(text: string): string;
}

/** Links each document to the one before it, inside the transaction that numbers it. */
interface FiscalChain {
  /** Documents with the same chain id form one chain. */
  getChainId(series: string): string;
  /** True if the tax authority's code for `series` must be entered before its first document. */
  isSeriesCodeMissing?(series: string, configuration: FiscalConfiguration): boolean;
  createRecord(input: ChainInput): FiscalStatus;
}

/** What a country adds to the invoice rules of the EU VAT Directive. */
export interface CountryRules {
  /** The first is the one attached to e-mails. */
  formats: readonly XmlFormat[];
  /** Replaces the language's default wording. */
  mentions?: InvoiceContent["mentions"];
  printsUnsignedAmounts?: boolean;
  /** Where set, an invoice without an identified buyer has this title and a series of its own. */
  simplifiedInvoiceTitle?: string;
  /** True if a line without VAT must use a special treatment, which supplies its reason code. */
  requiresExemptionCode?: boolean;
  /** True if a sale without a buyer gets a sales record instead of an invoice. */
  usesWalkInSalesRecords?: boolean;
  /** True if `content` has no fiscal effect, and so must not use a number of a fiscal series. */
  isSalesRecord?(content: InvoiceContent, fiscalServices: FiscalServices): boolean;
  requiresBuyer?(content: InvoiceContent): boolean;
  findMissingDetails?(content: InvoiceContent): MissingDetails;
  listLegalNotes?(parties: Parties): InvoiceContent["legalNotes"];
  formatLegalNumber?(kind: InvoiceContent["kind"], allocated: AllocatedNumber): string;
  chain?: FiscalChain;
}

export function getDomesticBusinessBuyer({ seller, buyer }: Parties): Buyer | null {
  return buyer?.isBusiness && buyer.country === seller.country ? buyer : null;
}
