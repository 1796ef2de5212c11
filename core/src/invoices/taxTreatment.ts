import { isEuCountry } from "../company/countries";
import type { CustomerFields } from "../customers/customer";

export const TAX_TREATMENTS = ["standard", "intraEu", "export", "margin", "reverseCharge"] as const;
export type TaxTreatment = (typeof TAX_TREATMENTS)[number];

/** The treatments that show no VAT, and so need a legal mention and a reason code. */
export type SpecialTreatment = Exclude<TaxTreatment, "standard">;

/** Null stands for a walk-in buyer. */
export type TaxCustomer = Pick<
  CustomerFields,
  "country" | "isBusiness" | "taxId" | "address"
> | null;

/** Las Palmas, Santa Cruz de Tenerife, Ceuta and Melilla. */
const NON_VAT_SPANISH_POSTCODE = /^(35|38|51|52)\d{3}$/;

/** Returns the country whose VAT applies at the customer's address, or null if none does. */
function getVatCountry({ country, address }: NonNullable<TaxCustomer>): string | null {
  if (country === "ES" && NON_VAT_SPANISH_POSTCODE.test(address.postcode)) return null;
  // Monaco is inside the French VAT territory.
  return country === "MC" ? "FR" : country;
}

/** Lists the treatments that can apply to a sale from `sellerCountry` to `customer`. */
export function listTreatments(sellerCountry: string, customer: TaxCustomer): TaxTreatment[] {
  const buyerCountry = customer ? getVatCountry(customer) : sellerCountry;
  const isDomestic = buyerCountry === sellerCountry;
  const isWithinEu =
    isEuCountry(sellerCountry) && buyerCountry !== null && isEuCountry(buyerCountry);
  const isBusiness = customer?.isBusiness ?? false;
  const isApplicable: Record<TaxTreatment, boolean> = {
    standard: true,
    intraEu: !isDomestic && isWithinEu && isBusiness,
    export: !isDomestic && !isWithinEu,
    margin: true,
    reverseCharge: isDomestic && isWithinEu && isBusiness,
  };
  return TAX_TREATMENTS.filter((treatment) => isApplicable[treatment]);
}

/**
 * Returns the default treatment of a line. The margin scheme excludes the intra-EU exemption but
 * not the export exemption. Reverse charge covers scrap only, so it is never a part's default.
 */
export function suggestTreatment(
  sellerCountry: string,
  customer: TaxCustomer,
  { isMarginEligible = false } = {},
): TaxTreatment {
  const treatments = listTreatments(sellerCountry, customer);
  if (treatments.includes("export")) return "export";
  if (isMarginEligible) return "margin";
  return treatments.includes("intraEu") && customer?.taxId ? "intraEu" : "standard";
}
