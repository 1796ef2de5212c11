import { DomainError } from "@bielora/core/common/errors";
import type { InvoiceSeries } from "@bielora/core/company/company";
import { FieldValue } from "firebase-admin/firestore";

import type { CompanyContext } from "../../auth/context";
import { getCompanyReference, readRequired } from "../../db/references";

/** Sets the prefix and starting number. Allowed only before the first invoice is issued. */
export async function updateInvoiceSeries(
  context: CompanyContext,
  series: InvoiceSeries,
): Promise<void> {
  const reference = getCompanyReference(context);
  await context.firestore.runTransaction(async (transaction) => {
    const company = await readRequired(reference, transaction);
    if (company.invoiceYear !== null) throw new DomainError("invoice-series-in-use");
    transaction.update(reference, { ...series, updatedAt: FieldValue.serverTimestamp() });
  });
}
