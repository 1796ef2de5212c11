import { z } from "zod";

import { companySetupSchema, invoiceSeriesSchema, vatSettingsSchema } from "./company";
import type { Contract } from "../common/operation";

export const companyContract = {
  createCompany: {
    access: "authenticated",
    input: companySetupSchema,
    output: z.object({ companyId: z.string() }),
  },
  updateInvoiceSeries: { access: "company.manage", input: invoiceSeriesSchema, output: z.void() },
  updateVatSettings: {
    access: "company.manage",
    input: vatSettingsSchema.partial(),
    output: z.void(),
  },
} satisfies Contract;
