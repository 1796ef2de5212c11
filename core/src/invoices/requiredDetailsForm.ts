import type { z } from "zod";

import { isItalianPostcode } from "./countries/italy";
import { type RequiredDetails, requiredDetailsSchema } from "./requiredDetails";
import { hasWellFormedTaxId } from "./taxNumbers";
import { withErrorCode } from "../common/validation";

type PartyRole = "seller" | "buyer";

/** Adds the checks that depend on each party's country, so that they fail at their own field. */
export function createRequiredDetailsFormSchema(
  countries: Record<PartyRole, string>,
): z.ZodType<RequiredDetails, RequiredDetails> {
  const addChecks = (schema: typeof requiredDetailsSchema, role: PartyRole): typeof schema => {
    const country = countries[role];
    const needsItalianPostcode = country === "IT" && countries.seller === "IT";
    return schema
      .refine(
        (details) => {
          const taxId = details[`${role}TaxId`];
          return !taxId || hasWellFormedTaxId({ country, taxId });
        },
        { ...withErrorCode("invalid-tax-id"), path: [`${role}TaxId`] },
      )
      .refine(
        (details) => {
          const postcode = details[`${role}Address`]?.postcode;
          return !postcode || !needsItalianPostcode || isItalianPostcode(postcode);
        },
        { ...withErrorCode("invalid-postcode"), path: [`${role}Address`, "postcode"] },
      );
  };
  return addChecks(addChecks(requiredDetailsSchema, "seller"), "buyer");
}
