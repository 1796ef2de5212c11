import { getCountryRules } from "./countries/getCountryRules";
import type { InvoiceContent } from "./invoice";
import {
  isCompleteAddress,
  type MissingDetails,
  REQUIRED_DETAILS,
  type RequiredDetail,
} from "./requiredDetails";
import { getVatNumber, hasWellFormedTaxId } from "./taxNumbers";
import { listTreatments, type TaxTreatment } from "./taxTreatment";
import type { ErrorDetails } from "../common/errors";

/** Verifactu handles a total of 100 million or more as a special case. */
const MAX_TOTAL_CENTS = 9_999_999_999;

function hasTreatment(content: InvoiceContent, ...treatments: TaxTreatment[]): boolean {
  return content.taxGroups.some((group) => treatments.includes(group.treatment));
}

/** The requirements of article 226 of the EU VAT Directive. */
function findCommonMissingDetails(content: InvoiceContent): MissingDetails {
  const { seller, buyer } = content;
  const isIntraEu = hasTreatment(content, "intraEu");
  const sellerDetails = {
    sellerAddress: !isCompleteAddress(seller.address),
    sellerTaxId: !hasWellFormedTaxId(seller) || (isIntraEu && !getVatNumber(seller)),
  };
  if (!buyer) return sellerDetails;
  const needsAddress = buyer.isBusiness || hasTreatment(content, "export");
  return {
    ...sellerDetails,
    buyerAddress: needsAddress && !isCompleteAddress(buyer.address),
    buyerTaxId:
      (isIntraEu && !getVatNumber(buyer)) ||
      (hasTreatment(content, "reverseCharge") && !hasWellFormedTaxId(buyer)),
  };
}

export function createMissingDetailsError(...findings: MissingDetails[]): ErrorDetails | null {
  const details = REQUIRED_DETAILS.filter((detail) => findings.some((finding) => finding[detail]));
  if (details.length === 0) return null;
  return { code: "invoice-details-missing", params: { details: details.join(",") } };
}

/** Returns the details that an `invoice-details-missing` error names; none for other errors. */
export function listMissingDetails(error: ErrorDetails | null): RequiredDetail[] {
  if (error?.code !== "invoice-details-missing") return [];
  const names = String(error.params.details).split(",");
  return REQUIRED_DETAILS.filter((detail) => names.includes(detail));
}

/** Returns the reason why `content` cannot be issued as an invoice, or null. */
export function findContentError(
  content: InvoiceContent,
  otherMissingDetails: MissingDetails,
): ErrorDetails | null {
  const { seller, buyer, taxGroups, totalCents } = content;
  const rules = getCountryRules(seller.country);
  const treatments = listTreatments(seller.country, buyer);
  const hasInapplicableTreatment = taxGroups.some((group) => !treatments.includes(group.treatment));
  const hasZeroRate = taxGroups.some(
    (group) => group.treatment === "standard" && group.vatRateBps === 0,
  );
  if (totalCents < 0 || totalCents > MAX_TOTAL_CENTS) {
    return { code: "invoice-total-out-of-range", params: {} };
  }
  if (!buyer && (hasInapplicableTreatment || rules.requiresBuyer?.(content))) {
    return { code: "invoice-customer-required", params: {} };
  }
  if (hasInapplicableTreatment) return { code: "invoice-treatment-not-applicable", params: {} };
  if (hasZeroRate && rules.requiresExemptionCode) return { code: "invoice-zero-rate", params: {} };
  return createMissingDetailsError(
    findCommonMissingDetails(content),
    rules.findMissingDetails?.(content) ?? {},
    otherMissingDetails,
  );
}
