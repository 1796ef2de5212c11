import type { CountryRules } from "./countryRules";
import { FRANCE } from "./france";
import { GERMANY } from "./germany";
import { ITALY } from "./italy";
import { PORTUGAL } from "./portugal";
import { SPAIN } from "./spain";
import { type CompanyCountry, isEuCountry } from "../../company/countries";
import type { InvoiceContent } from "../invoice";

const RULES_BY_COUNTRY: Partial<Record<CompanyCountry, CountryRules>> = {
  DE: GERMANY,
  ES: SPAIN,
  FR: FRANCE,
  IT: ITALY,
  PT: PORTUGAL,
};

export function getCountryRules(country: CompanyCountry): CountryRules {
  return RULES_BY_COUNTRY[country] ?? { formats: isEuCountry(country) ? ["ubl"] : [] };
}

/** The case of `isSalesRecord` that the app can evaluate before the document is built. */
export function isWalkInSalesRecord(sellerCountry: CompanyCountry, buyer: object | null): boolean {
  return buyer === null && getCountryRules(sellerCountry).usesWalkInSalesRecords === true;
}

/** Returns undefined unless the document is a simplified invoice. */
export function getSimplifiedInvoiceTitle({
  kind,
  seller,
  buyer,
}: InvoiceContent): string | undefined {
  if (kind !== "invoice" || buyer?.taxId) return undefined;
  return getCountryRules(seller.country).simplifiedInvoiceTitle;
}
