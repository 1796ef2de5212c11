import type { companyContract } from "@bielora/core/company/contract";

import { createCompany } from "./createCompany";
import { updateInvoiceSeries } from "./updateInvoiceSeries";
import { updateVatSettings } from "./updateVatSettings";
import type { Handlers } from "../../auth/context";

export const companyHandlers: Handlers<typeof companyContract> = {
  createCompany,
  updateInvoiceSeries,
  updateVatSettings,
};
