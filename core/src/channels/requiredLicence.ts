import type { Company } from "../company/company";
import type { PartFields } from "../stock/part";

/**
 * Returns the licence number that an offer of `part` must show, or null.
 * Portugal: Decree-Law 152-D/2017, article 87(9)(e).
 */
export function getRequiredLicence(
  part: Pick<PartFields, "condition">,
  company: Pick<Company, "country" | "wasteLicence">,
): string | null {
  return company.country === "PT" && part.condition !== "new" ? company.wasteLicence : null;
}
