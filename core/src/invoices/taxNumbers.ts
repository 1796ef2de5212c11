import { isEuCountry } from "../company/countries";

export interface TaxParty {
  country: string;
  taxId: string;
}

function getVatPrefix(country: string): string {
  return country === "GR" ? "EL" : country;
}

/** Returns the tax ID in upper case, without separators or an EU country prefix. */
export function getNationalTaxId({ country, taxId }: TaxParty): string {
  const compactId = taxId.toUpperCase().replace(/[^A-Z0-9]/g, "");
  const hasPrefix =
    isEuCountry(country) &&
    compactId.startsWith(getVatPrefix(country)) &&
    !isItalianFiscalCode(compactId);
  return hasPrefix ? compactId.slice(2) : compactId;
}

/** True for the 16-character tax code of an Italian natural person. */
function isItalianFiscalCode(nationalId: string): boolean {
  return /^[A-Z]{6}[A-Z0-9]{10}$/.test(nationalId);
}

/** Extracts the SIREN from a French SIREN, SIRET or VAT number. */
export function getSiren(party: TaxParty): string | null {
  if (party.country !== "FR") return null;
  const nationalId = getNationalTaxId(party);
  if (/^(\d{9}|\d{14})$/.test(nationalId)) return nationalId.slice(0, 9);
  return /^[A-Z0-9]{2}\d{9}$/.test(nationalId) ? nationalId.slice(2) : null;
}

function getFrenchVatNumber(party: TaxParty): string | null {
  const siren = getSiren(party);
  if (!siren) return null;
  const nationalId = getNationalTaxId(party);
  if (nationalId.length === 11) return `FR${nationalId}`;
  const checkKey = (12 + 3 * (Number(siren) % 97)) % 97;
  return `FR${String(checkKey).padStart(2, "0")}${siren}`;
}

/** Returns the EU VAT number with its prefix, or null if `taxId` is another kind of number. */
export function getVatNumber(party: TaxParty): string | null {
  const nationalId = getNationalTaxId(party);
  if (!isEuCountry(party.country) || nationalId === "") return null;
  if (party.country === "FR") return getFrenchVatNumber(party);
  // A German Steuernummer has 10 to 13 digits.
  if (party.country === "DE" && !/^\d{9}$/.test(nationalId)) return null;
  if (isItalianFiscalCode(nationalId)) return null;
  return getVatPrefix(party.country) + nationalId;
}

/** The forms that these countries' file formats accept. Checksums only ever cause a warning. */
const NATIONAL_ID_PATTERNS: Record<string, RegExp> = {
  ES: /^[A-Z0-9]{9}$/,
  FR: /^(\d{9}|[A-Z0-9]{2}\d{9}|\d{14})$/,
  IT: /^(\d{11}|[A-Z]{6}[A-Z0-9]{10})$/,
  PT: /^[1-9]\d{8}$/,
};

export function hasWellFormedTaxId(party: TaxParty): boolean {
  return (NATIONAL_ID_PATTERNS[party.country] ?? /./).test(getNationalTaxId(party));
}
