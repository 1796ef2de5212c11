import de from "i18n-iso-countries/langs/de.json";
import en from "i18n-iso-countries/langs/en.json";
import es from "i18n-iso-countries/langs/es.json";
import fr from "i18n-iso-countries/langs/fr.json";
import it from "i18n-iso-countries/langs/it.json";
import pt from "i18n-iso-countries/langs/pt.json";

import type { Language } from "../common/language";

// Hermes has no Intl.DisplayNames, so the names come from a data package.
const CATALOGS: Record<Language, { countries: Record<string, string | string[]> }> = {
  de,
  en,
  es,
  fr,
  it,
  pt,
};

/** All ISO 3166-1 alpha-2 codes. */
export const COUNTRY_CODES = Object.keys(en.countries);

export function getCountryName(country: string, language: Language): string {
  const names = CATALOGS[language].countries[country];
  return (Array.isArray(names) ? names[0] : names) ?? country;
}
