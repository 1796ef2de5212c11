import { orderFieldsSchema } from "./order";
import type { CompanyCountry } from "../company/countries";
import { getCountryRules } from "../invoices/countries/getCountryRules";

/** Also rejects a line that `country` could not invoice, since a confirmed order cannot be edited. */
export function createOrderSchema(country: CompanyCountry): typeof orderFieldsSchema {
  if (!getCountryRules(country).requiresExemptionCode) return orderFieldsSchema;
  return orderFieldsSchema.superRefine(({ lines }, context) => {
    for (const [index, { treatment, vatRateBps }] of lines.entries()) {
      if (treatment !== "standard" || vatRateBps !== 0) continue;
      context.addIssue({
        code: "custom",
        message: "invoice-zero-rate",
        path: ["lines", index, "vatRateBps"],
      });
    }
  });
}
