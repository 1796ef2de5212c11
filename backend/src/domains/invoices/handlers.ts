import type { invoicesContract } from "@bielora/core/invoices/contract";

import { discardInvoiceDraft, dismissInvoiceFailure, retryInvoice } from "./failures";
import { emailInvoice } from "./files/emailInvoice";
import { getInvoiceFile } from "./files/invoiceFiles";
import { issueCreditNote } from "./issueCreditNote";
import { issueInvoice, previewInvoice } from "./issueInvoice";
import { getInvoicingStatus } from "./issuer";
import { markInvoicePaid, markInvoiceUnpaid } from "./payments";
import { saveInvoicingSettings, saveRequiredDetails } from "./saveDetails";
import { getSaftFile, getVatSummary } from "./taxReports";
import { removeCertificate, saveCertificate } from "./verifactu/certificate";
import type { Handlers } from "../../auth/context";

export const invoicesHandlers: Handlers<typeof invoicesContract> = {
  previewInvoice,
  saveRequiredDetails,
  issueInvoice,
  issueCreditNote,
  markInvoicePaid,
  markInvoiceUnpaid,
  getInvoiceFile,
  emailInvoice,
  retryInvoice,
  discardInvoiceDraft,
  dismissInvoiceFailure,
  getVatSummary,
  getSaftFile,
  getInvoicingStatus,
  saveInvoicingSettings,
  saveCertificate,
  removeCertificate,
};
