import { TZDate } from "@date-fns/tz";
import { format } from "date-fns/format";

import type { ChainInput, FiscalConfiguration } from "./countries/countryRules";
import { getCountryRules } from "./countries/getCountryRules";
import type { ChainLink, InvoiceContent, IssuedInvoice } from "./invoice";
import { createMissingDetailsError, findContentError } from "./issueChecks";
import { allocateNumber, type Counters } from "./numbering";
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

function findMissingSeriesCode(content: InvoiceContent, state: IssuerState): MissingDetails {
  const { series } = allocateNumber(state.company, content.kind, content.issueDate);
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
  const allocated = allocateNumber(company, content.kind, content.issueDate);
  const { number, series, sequence, counterChanges } = allocated;
  const legalNumber = formatLegalNumber?.(content.kind, allocated) ?? number;
  const numbered = { ...content, number, legalNumber, series, sequence };
  if (!chain) {
    const invoice = { ...numbered, isFiscal: true, fiscalRecord: null, submissionStatus: null };
    return { invoice, counterChanges, chainHeads: null };
  }

  const chainId = chain.getChainId(series);
  const status = chain.createRecord({
    ...state,
    invoice: numbered,
    previous: state.chainHeads[chainId] ?? null,
    recordedAt: formatLocalTime(now, company.timeZone),
    computeSha256,
  });
  if (!status.fiscalRecord) {
    // The legal number form would make a non-fiscal document look like a certified one.
    const invoice = { ...numbered, ...status, legalNumber: number };
    return { invoice, counterChanges, chainHeads: null };
  }
  const head: ChainLink = {
    sellerTaxId: getNationalTaxId(content.seller),
    number,
    issueDate: content.issueDate,
    hash: status.fiscalRecord.hash,
  };
  return {
    invoice: { ...numbered, ...status },
    counterChanges,
    chainHeads: { ...state.chainHeads, [chainId]: head },
  };
}
