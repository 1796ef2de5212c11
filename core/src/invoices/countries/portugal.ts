import { groupBy, sumBy } from "es-toolkit";

import type { ChainInput, CountryRules } from "./countryRules";
import { formatFixedPoint } from "../../common/decimal";
import type {
  FiscalStatus,
  InvoiceContent,
  InvoiceKind,
  NumberedInvoice,
  Seller,
} from "../invoice";
import { formatSequence } from "../numbering";
import { getNationalTaxId, hasWellFormedTaxId } from "../taxNumbers";
import type { SpecialTreatment } from "../taxTreatment";
import type { TaxGroup } from "../totals";

export const SAFT_EXEMPTION_CODES: Record<SpecialTreatment, string> = {
  intraEu: "M16",
  export: "M05",
  margin: "M13",
  reverseCharge: "M30",
};

export const SAFT_DOCUMENT_TYPES: Record<InvoiceKind, string> = { invoice: "FT", creditNote: "NC" };

export const FINAL_CONSUMER_TAX_ID = "999999990";

/** Zero-based indexes of the signature characters that are printed. */
const PRINTED_SIGNATURE_INDEXES = [0, 10, 20, 30];

type TaxRegion = "PT" | "PT-AC" | "PT-MA";
type TaxCode = "ISE" | "RED" | "INT" | "NOR";

/** The rates that identify a region. Madeira and the Azores share a reduced rate of 4%. */
const REGION_BY_RATE: Record<number, TaxRegion> = {
  2300: "PT",
  1300: "PT",
  600: "PT",
  2200: "PT-MA",
  1200: "PT-MA",
  1600: "PT-AC",
  900: "PT-AC",
};

export function getTaxRegion(vatRateBps: number, seller: Seller): TaxRegion {
  const region = REGION_BY_RATE[vatRateBps];
  if (region) return region;
  if (/^9[0-4]/.test(seller.address.postcode)) return "PT-MA";
  return /^9[5-9]/.test(seller.address.postcode) ? "PT-AC" : "PT";
}

/** The thresholds are the Azores' rates, which are the lowest of the three regions. */
export function getTaxCode(vatRateBps: number): TaxCode {
  if (vatRateBps >= 1600) return "NOR";
  if (vatRateBps >= 900) return "INT";
  return vatRateBps > 0 ? "RED" : "ISE";
}

export function getBuyerTaxId({ buyer }: InvoiceContent): string {
  return (buyer && getNationalTaxId(buyer)) || FINAL_CONSUMER_TAX_ID;
}

/** Removes the UTC offset from `FiscalRecord.recordedAt`. */
export function getSystemEntryDate(recordedAt: string): string {
  return recordedAt.slice(0, "YYYY-MM-DDThh:mm:ss".length);
}

export function formatSignedText(
  invoice: Pick<NumberedInvoice, "issueDate" | "legalNumber" | "totalCents">,
  recordedAt: string,
  previousHash: string,
): string {
  const grossTotal = formatFixedPoint(Math.abs(invoice.totalCents), 2);
  const entryDate = getSystemEntryDate(recordedAt);
  return [invoice.issueDate, entryDate, invoice.legalNumber, grossTotal, previousHash].join(";");
}

export function getPrintedSignature(signature: string): string {
  return PRINTED_SIGNATURE_INDEXES.map((index) => signature.charAt(index)).join("");
}

type QrFields = Record<string, string | undefined>;

/** Joins the defined fields in the order of their codes. */
export function formatQrText(fields: QrFields): string {
  return Object.keys(fields)
    .filter((code) => fields[code] !== undefined)
    .sort()
    .map((code) => `${code}:${fields[code]}`)
    .join("*");
}

function formatSum(
  groups: TaxGroup[] | undefined,
  field: "netCents" | "vatCents",
): string | undefined {
  if (!groups?.length) return undefined;
  return formatFixedPoint(Math.abs(sumBy(groups, (group) => group[field])), 2);
}

/** Fields I1 to I8 describe the first tax region in use; J and K describe further ones. */
function getQrTaxFields({ taxGroups, seller }: InvoiceContent): QrFields {
  const regions = groupBy(taxGroups, (group) => getTaxRegion(group.vatRateBps, seller));
  const fields: QrFields = {};
  for (const [index, region] of Object.keys(regions).sort().entries()) {
    const letter = "IJK".charAt(index);
    const taxedGroups = regions[region as TaxRegion].filter(
      (group) => group.treatment !== "margin",
    );
    const byCode = groupBy(taxedGroups, (group) => getTaxCode(group.vatRateBps));
    fields[`${letter}1`] = region;
    fields[`${letter}2`] = formatSum(byCode.ISE, "netCents");
    fields[`${letter}3`] = formatSum(byCode.RED, "netCents");
    fields[`${letter}4`] = formatSum(byCode.RED, "vatCents");
    fields[`${letter}5`] = formatSum(byCode.INT, "netCents");
    fields[`${letter}6`] = formatSum(byCode.INT, "vatCents");
    fields[`${letter}7`] = formatSum(byCode.NOR, "netCents");
    fields[`${letter}8`] = formatSum(byCode.NOR, "vatCents");
  }
  const marginGroups = taxGroups.filter((group) => group.treatment === "margin");
  return { ...fields, L: formatSum(marginGroups, "netCents") };
}

function createRecord(input: ChainInput): FiscalStatus {
  const { invoice, previous, recordedAt, settings } = input;
  const certification = input.fiscalServices.portugal;
  if (!certification) return { isFiscal: false, fiscalRecord: null, submissionStatus: null };

  const { certificateNumber, keyVersion } = certification;
  const hash = certification.signText(formatSignedText(invoice, recordedAt, previous?.hash ?? ""));
  const printedSignature = getPrintedSignature(hash);
  const atcud = `${settings.seriesCodes[invoice.series]}-${formatSequence(invoice.sequence)}`;
  const qrText = formatQrText({
    A: getNationalTaxId(invoice.seller),
    B: getBuyerTaxId(invoice),
    C: invoice.buyer?.country ?? "PT",
    D: SAFT_DOCUMENT_TYPES[invoice.kind],
    E: "N",
    F: invoice.issueDate.replaceAll("-", ""),
    G: invoice.legalNumber,
    H: atcud,
    ...getQrTaxFields(invoice),
    N: formatFixedPoint(Math.abs(invoice.vatCents), 2),
    O: formatFixedPoint(Math.abs(invoice.totalCents), 2),
    Q: printedSignature,
    R: certificateNumber,
  });
  const statement = `${printedSignature}-Processado por programa certificado n.º ${certificateNumber}/AT`;
  return {
    isFiscal: true,
    isOriginalUnprinted: true,
    submissionStatus: null,
    fiscalRecord: {
      hash,
      recordedAt,
      previous,
      qrText,
      qrHeading: `ATCUD:${atcud}`,
      qrCaption: "",
      signature: { atcud, keyVersion, statement },
    },
  };
}

/** Only a signed invoice has the legal number form. */
function correctsUnsignedDocument({ original }: InvoiceContent): boolean {
  return original !== null && !original.number.startsWith(`${SAFT_DOCUMENT_TYPES.invoice} `);
}

export const PORTUGAL: CountryRules = {
  formats: [],
  printsUnsignedAmounts: true,
  requiresExemptionCode: true,
  isSalesRecord: (content, { portugal }) =>
    portugal !== undefined && correctsUnsignedDocument(content),
  findMissingDetails: ({ buyer }) => ({
    buyerTaxId:
      buyer?.country === "PT" &&
      (buyer.isBusiness || buyer.taxId !== "") &&
      !hasWellFormedTaxId(buyer),
  }),
  formatLegalNumber: (kind, { series, sequence }) =>
    `${SAFT_DOCUMENT_TYPES[kind]} ${series}/${formatSequence(sequence)}`,
  chain: {
    getChainId: (series) => series,
    isSeriesCodeMissing: (series, { settings, fiscalServices }) =>
      fiscalServices.portugal !== undefined && !settings.seriesCodes[series],
    createRecord,
  },
};
