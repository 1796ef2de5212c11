import { onDocumentUpdated, onDocumentWritten } from "firebase-functions/firestore";

import type { DependenciesProvider } from "../dependencies";
import { refreshOrderRevenue } from "../domains/reports/refreshOrderRevenue";

export function createReportFunctions(
  getDependencies: DependenciesProvider,
): Record<string, unknown> {
  return {
    recordShippedRevenue: onDocumentUpdated(
      { document: "companies/{companyId}/orders/{orderId}", retry: true },
      async ({ data, params: { companyId, orderId } }) => {
        if (data?.after.get("state") !== "shipped" || data.before.get("state") === "shipped")
          return;
        await refreshOrderRevenue({ ...getDependencies(), companyId }, orderId);
      },
    ),
    recordInvoicedRevenue: onDocumentWritten(
      { document: "companies/{companyId}/invoices/{invoiceId}", retry: true },
      async ({ data, params: { companyId } }) => {
        // The amounts of an issued document never change.
        const wasIssued = data?.before.exists && data.before.get("state") !== "draft";
        if (!data?.after.exists || wasIssued) return;
        await refreshOrderRevenue({ ...getDependencies(), companyId }, data.after.get("orderId"));
      },
    ),
  };
}
