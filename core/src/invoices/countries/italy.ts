import { getVatNumber, hasWellFormedTaxId } from "../taxNumbers";
import type { SpecialTreatment } from "../taxTreatment";
import type { CountryRules } from "./countryRules";
import { type Address, emailSchema } from "../../common/validation";
import type { Buyer } from "../invoice";
import type { PaymentMethod } from "../paymentMethod";
import { isCompleteAddress } from "../requiredDetails";

/** None of these owes stamp duty. N1, N2, N3.5, N3.6 and N4 would, and need `DatiBollo`. */
export const NATURA_CODES: Record<SpecialTreatment, string> = {
  intraEu: "N3.2",
  export: "N3.1",
  margin: "N5",
  reverseCharge: "N6.1",
};

export const PAYMENT_CODES: Record<PaymentMethod, string> = {
  cash: "MP01",
  transfer: "MP05",
  card: "MP08",
  marketplace: "MP08",
};

/** Tells SdI where to deliver: a recipient code, a PEC address, or the buyer's tax account. */
export function getSdiRouting({ country, eInvoiceAddress }: Buyer): {
  recipientCode: string;
  pecAddress?: string;
} {
  if (country !== "IT") return { recipientCode: "XXXXXXX" };
  if (/^[A-Z0-9]{7}$/i.test(eInvoiceAddress))
    return { recipientCode: eInvoiceAddress.toUpperCase() };
  return { recipientCode: "0000000", pecAddress: emailSchema.safeParse(eInvoiceAddress).data };
}

export function isItalianPostcode(postcode: string): boolean {
  return /^\d{5}$/.test(postcode);
}

function hasValidAddress({ country, address }: { country: string; address: Address }): boolean {
  return isCompleteAddress(address) && (country !== "IT" || isItalianPostcode(address.postcode));
}

export const ITALY: CountryRules = {
  formats: ["fatturapa"],
  requiresExemptionCode: true,
  // FatturaPA has no anonymous buyer. A cash register's receipt documents a walk-in sale.
  usesWalkInSalesRecords: true,
  findMissingDetails: ({ seller, buyer }) => ({
    sellerAddress: !hasValidAddress(seller),
    sellerTaxId: getVatNumber(seller) === null,
    buyerAddress: buyer !== null && !hasValidAddress(buyer),
    buyerTaxId: buyer?.country === "IT" && !hasWellFormedTaxId(buyer),
  }),
};
