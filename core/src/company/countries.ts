import type { Language } from "../common/language";

interface CountryDefaults {
  currency: string;
  vatRateBps: number;
  timeZone: string;
  language: Language;
}

/** Countries in which a company can be set up. Standard VAT rates as of September 2026. */
export const COUNTRY_DEFAULTS = {
  AT: { currency: "EUR", vatRateBps: 2000, timeZone: "Europe/Vienna", language: "de" },
  BE: { currency: "EUR", vatRateBps: 2100, timeZone: "Europe/Brussels", language: "en" },
  BG: { currency: "EUR", vatRateBps: 2000, timeZone: "Europe/Sofia", language: "en" },
  CH: { currency: "CHF", vatRateBps: 810, timeZone: "Europe/Zurich", language: "de" },
  CY: { currency: "EUR", vatRateBps: 1900, timeZone: "Asia/Nicosia", language: "en" },
  CZ: { currency: "CZK", vatRateBps: 2100, timeZone: "Europe/Prague", language: "en" },
  DE: { currency: "EUR", vatRateBps: 1900, timeZone: "Europe/Berlin", language: "de" },
  DK: { currency: "DKK", vatRateBps: 2500, timeZone: "Europe/Copenhagen", language: "en" },
  EE: { currency: "EUR", vatRateBps: 2400, timeZone: "Europe/Tallinn", language: "en" },
  ES: { currency: "EUR", vatRateBps: 2100, timeZone: "Europe/Madrid", language: "es" },
  FI: { currency: "EUR", vatRateBps: 2550, timeZone: "Europe/Helsinki", language: "en" },
  FR: { currency: "EUR", vatRateBps: 2000, timeZone: "Europe/Paris", language: "fr" },
  GB: { currency: "GBP", vatRateBps: 2000, timeZone: "Europe/London", language: "en" },
  GR: { currency: "EUR", vatRateBps: 2400, timeZone: "Europe/Athens", language: "en" },
  HR: { currency: "EUR", vatRateBps: 2500, timeZone: "Europe/Zagreb", language: "en" },
  HU: { currency: "HUF", vatRateBps: 2700, timeZone: "Europe/Budapest", language: "en" },
  IE: { currency: "EUR", vatRateBps: 2300, timeZone: "Europe/Dublin", language: "en" },
  IT: { currency: "EUR", vatRateBps: 2200, timeZone: "Europe/Rome", language: "it" },
  LT: { currency: "EUR", vatRateBps: 2100, timeZone: "Europe/Vilnius", language: "en" },
  LU: { currency: "EUR", vatRateBps: 1700, timeZone: "Europe/Luxembourg", language: "fr" },
  LV: { currency: "EUR", vatRateBps: 2100, timeZone: "Europe/Riga", language: "en" },
  MT: { currency: "EUR", vatRateBps: 1800, timeZone: "Europe/Malta", language: "en" },
  NL: { currency: "EUR", vatRateBps: 2100, timeZone: "Europe/Amsterdam", language: "en" },
  NO: { currency: "NOK", vatRateBps: 2500, timeZone: "Europe/Oslo", language: "en" },
  PL: { currency: "PLN", vatRateBps: 2300, timeZone: "Europe/Warsaw", language: "en" },
  PT: { currency: "EUR", vatRateBps: 2300, timeZone: "Europe/Lisbon", language: "pt" },
  RO: { currency: "RON", vatRateBps: 2100, timeZone: "Europe/Bucharest", language: "en" },
  SE: { currency: "SEK", vatRateBps: 2500, timeZone: "Europe/Stockholm", language: "en" },
  SI: { currency: "EUR", vatRateBps: 2200, timeZone: "Europe/Ljubljana", language: "en" },
  SK: { currency: "EUR", vatRateBps: 2300, timeZone: "Europe/Bratislava", language: "en" },
} satisfies Record<string, CountryDefaults>;

export type CompanyCountry = keyof typeof COUNTRY_DEFAULTS;
export const COMPANY_COUNTRIES = Object.keys(COUNTRY_DEFAULTS) as CompanyCountry[];

const NON_EU_COMPANY_COUNTRIES = ["CH", "GB", "NO"];

export function isEuCountry(country: string): boolean {
  return country in COUNTRY_DEFAULTS && !NON_EU_COMPANY_COUNTRIES.includes(country);
}
