import { hasPermission } from "@bielora/core/access/permissions";
import { getCalendarDate } from "@bielora/core/common/calendar";
import { DomainError } from "@bielora/core/common/errors";
import type { Company } from "@bielora/core/company/company";
import { CUSTOMERS } from "@bielora/core/customers/customer";
import type { InvoicingFields } from "@bielora/core/invoices/invoicingSettings";
import { allocateNumber } from "@bielora/core/invoices/numbering";
import { isBuyerDetail, type RequiredDetails } from "@bielora/core/invoices/requiredDetails";
import { isUndefined, omitBy } from "es-toolkit";

import { stampChanges, writeSettings } from "./records";
import type { CompanyContext, MemberContext } from "../../auth/context";
import { getCollection, getCompanyReference, readRequired } from "../../db/references";

export function saveInvoicingSettings(
  context: CompanyContext,
  fields: InvoicingFields,
): Promise<void> {
  return context.firestore.runTransaction(async (transaction) =>
    writeSettings(context, transaction, fields),
  );
}

/** Assigns each code in `details` to the series in which the next document will be numbered. */
function getSeriesCodes(
  details: RequiredDetails,
  company: Company,
  now: Date,
): Record<string, string> {
  const today = getCalendarDate(now, company.timeZone);
  const entries = (["invoice", "creditNote"] as const).flatMap((kind) => {
    const code = details[`${kind}SeriesCode`];
    return code ? [[allocateNumber(company, kind, today).series, code]] : [];
  });
  return Object.fromEntries(entries);
}

/** Stores the details that Issue asked for on the company, its settings and the customer. */
export async function saveRequiredDetails(
  context: MemberContext,
  { customerId, details }: { customerId: string | null; details: RequiredDetails },
): Promise<void> {
  const detailNames = Object.keys(details);
  const hasSellerDetails = !detailNames.every(isBuyerDetail);
  if (hasSellerDetails && !hasPermission(context.role, "company.manage")) {
    throw new DomainError("permission-denied");
  }
  const companyReference = getCompanyReference(context);
  await context.firestore.runTransaction(async (transaction) => {
    const company = await readRequired(companyReference, transaction);
    if (detailNames.some(isBuyerDetail)) {
      if (!customerId) throw new DomainError("invoice-customer-required");
      const customerReference = getCollection(context, CUSTOMERS).doc(customerId);
      const { version, status } = await readRequired(customerReference, transaction);
      if (status === "deleted") throw new DomainError("customer-deleted");
      const { buyerAddress: address, buyerTaxId: taxId, buyerEmail: email } = details;
      const changes = omitBy({ address, taxId, email, version: version + 1 }, isUndefined);
      transaction.update(customerReference, stampChanges(changes));
    }
    if (!hasSellerDetails) return;
    const {
      sellerAddress: address,
      sellerTaxId: taxId,
      sellerEmail: email,
      sellerPhone: phone,
    } = details;
    const changes = omitBy({ address, taxId, email, phone }, isUndefined);
    transaction.update(companyReference, stampChanges(changes));
    const seriesCodes = getSeriesCodes(details, company, context.getNow());
    if (Object.keys(seriesCodes).length > 0) writeSettings(context, transaction, { seriesCodes });
  });
}
