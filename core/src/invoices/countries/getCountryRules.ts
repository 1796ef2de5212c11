import type { CountryRules } from "./countryRules";
import { FRANCE } from "./france";
import { GERMANY } from "./germany";
import { ITALY } from "./italy";
import { PORTUGAL } from "./portugal";
import { SPAIN } from "./spain";
import { type CompanyCountry, isEuCountry } from "../../company/countries";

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
