import { TZDate } from "@date-fns/tz";
import { format } from "date-fns/format";

import type { ChainInput, FiscalConfiguration } from "./countries/countryRules";
import {
  getCountryRules,
  getSimplifiedInvoiceTitle,
  isWalkInSalesRecord,
} from "./countries/getCountryRules";
import type { ChainLink, InvoiceContent, IssuedInvoice } from "./invoice";
import { createMissingDetailsError, findContentError } from "./issueChecks";
import { type AllocatedNumber, allocateNumber, type Counters } from "./numbering";
import type { MissingDetails } from "./requiredDetails";
import { getNationalTaxId } from "./taxNumbers";
import type { ErrorDetails } from "../common/errors";
import type { Company } from "../company/company";

/** The last link of each fiscal chain, by chain id. */
export type ChainHeads = Record<string, ChainLink>;

export interface IssuerState extends FiscalConfiguration {
  company: Company;
  chainHeads: ChainHeads;
}

interface IssueResult {
  invoice: IssuedInvoice;
  counterChanges: Partial<Counters>;
  /** Null if the document is not part of a chain. */
  chainHeads: ChainHeads | null;
}

export function formatLocalTime(instant: Date, timeZone: string): string {
  return format(new TZDate(instant, timeZone), "yyyy-MM-dd'T'HH:mm:ssxxx");
}

export function isSalesRecord(content: InvoiceContent, { fiscalServices }: IssuerState): boolean {
  const { country } = content.seller;
  if (isWalkInSalesRecord(country, content.buyer)) return true;
  return getCountryRules(country).isSalesRecord?.(content, fiscalServices) ?? false;
}

function allocateDocumentNumber(content: InvoiceContent, state: IssuerState): AllocatedNumber {
  const isSimplified =
    isSalesRecord(content, state) || getSimplifiedInvoiceTitle(content) !== undefined;
  return allocateNumber(
    state.company,
    isSimplified ? "simplified" : content.kind,
    content.issueDate,
  );
}

function findMissingSeriesCode(content: InvoiceContent, state: IssuerState): MissingDetails {
  if (isSalesRecord(content, state)) return {};
  const { series } = allocateDocumentNumber(content, state);
  const { chain } = getCountryRules(state.company.country);
  return { [`${content.kind}SeriesCode`]: chain?.isSeriesCodeMissing?.(series, state) };
}

/**
 * Returns the reason why `content` cannot be issued, or null. `state` is null when outside software
 * is the issuer. A credit note repeats the parties of its invoice, which were checked then.
 */
export function findIssueError(
  content: InvoiceContent,
  state: IssuerState | null,
): ErrorDetails | null {
  const seriesDetails = state ? findMissingSeriesCode(content, state) : {};
  return content.kind === "invoice"
    ? findContentError(content, seriesDetails)
    : createMissingDetailsError(seriesDetails);
}

/** Numbers `content` and appends it to its country's fiscal chain. */
export function issueDocument(
  content: InvoiceContent,
  state: IssuerState,
  now: Date,
  computeSha256: ChainInput["computeSha256"],
): IssueResult {
  const { company } = state;
  const { chain, formatLegalNumber } = getCountryRules(company.country);
  const allocated = allocateDocumentNumber(content, state);
  const { number, series, sequence, counterChanges } = allocated;
  const numbered = { ...content, number, legalNumber: number, series, sequence };
  const isFiscal = !isSalesRecord(content, state);
  if (!chain || !isFiscal) {
    const status = { isFiscal, fiscalRecord: null, submissionStatus: null };
    return { invoice: { ...numbered, ...status }, counterChanges, chainHeads: null };
  }

  const legalNumber = formatLegalNumber?.(content.kind, allocated) ?? number;
  const chainId = chain.getChainId(series);
  const status = chain.createRecord({
    ...state,
    invoice: { ...numbered, legalNumber },
    previous: state.chainHeads[chainId] ?? null,
    recordedAt: formatLocalTime(now, company.timeZone),
    computeSha256,
  });
  if (!status.fiscalRecord) {
    // The legal number form would make a non-fiscal document look like a certified one.
    return { invoice: { ...numbered, ...status }, counterChanges, chainHeads: null };
  }
  const head: ChainLink = {
    sellerTaxId: getNationalTaxId(content.seller),
    number,
    issueDate: content.issueDate,
    hash: status.fiscalRecord.hash,
  };
  return {
    invoice: { ...numbered, ...status, legalNumber },
    counterChanges,
    chainHeads: { ...state.chainHeads, [chainId]: head },
  };
}
