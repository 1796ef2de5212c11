import { compact } from "es-toolkit";

import type { CustomerFields } from "./customer";
import type { Language } from "../common/language";
import { getCountryName } from "../company/countryNames";

/** Returns the street, the town and the country, one per line. */
export function formatPostalAddress(
  { address, country }: Pick<CustomerFields, "address" | "country">,
  language: Language,
): string {
  const town = compact([address.postcode, address.city]).join(" ");
  return compact([address.street, town, getCountryName(country, language)]).join("\n");
}
