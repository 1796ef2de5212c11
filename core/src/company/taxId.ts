import { euVat, validateEntity, validatePerson } from "stdnum";

/** Checks format and checksum. True for an empty `taxId` and for a country with no known check. */
export function isPlausibleTaxId(country: string, taxId: string): boolean {
  const compactId = taxId.replace(/\s/g, "").toUpperCase();
  if (compactId === "") return true;
  if (euVat[country]?.some((validator) => validator.validate(compactId).isValid)) return true;
  const results = [validateEntity(country, compactId), validatePerson(country, compactId)];
  return results.some((result) => result.isValid) || results.every((result) => !result.checked);
}
