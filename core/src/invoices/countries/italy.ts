import { getVatNumber, hasWellFormedTaxId } from "../taxNumbers";
import type { SpecialTreatment } from "../taxTreatment";
import type { CountryRules } from "./countryRules";
import type { Address } from "../../common/validation";
import { isCompleteAddress } from "../requiredDetails";

export const NATURA_CODES: Record<SpecialTreatment, string> = {
  intraEu: "N3.2",
  export: "N3.1",
  margin: "N5",
  reverseCharge: "N6.1",
};

export function isItalianPostcode(postcode: string): boolean {
  return /^\d{5}$/.test(postcode);
}

function hasValidAddress({ country, address }: { country: string; address: Address }): boolean {
  return isCompleteAddress(address) && (country !== "IT" || isItalianPostcode(address.postcode));
}

export const ITALY: CountryRules = {
  formats: ["fatturapa"],
  requiresExemptionCode: true,
  // FatturaPA has no anonymous buyer.
  requiresBuyer: () => true,
  findMissingDetails: ({ seller, buyer }) => ({
    sellerAddress: !hasValidAddress(seller),
    sellerTaxId: getVatNumber(seller) === null,
    buyerAddress: buyer !== null && !hasValidAddress(buyer),
    buyerTaxId: buyer?.country === "IT" && !hasWellFormedTaxId(buyer),
  }),
};
