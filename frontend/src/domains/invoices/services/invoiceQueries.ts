import { type QuerySpec } from "@bielora/core/common/query";
import { type Invoice, INVOICES, UNPAID_INVOICES_QUERY } from "@bielora/core/invoices/invoice";

export const INVOICE_FILTERS = [
  "all",
  "unpaid",
  "overdue",
  "paid",
  "credited",
  "creditNotes",
  "failed",
] as const;
type InvoiceFilter = (typeof INVOICE_FILTERS)[number];

const NEWEST_FIRST = {
  collection: INVOICES,
  orderBy: ["createdAt", "desc"],
} satisfies QuerySpec<Invoice>;

export const FAILED_INVOICES_QUERY: QuerySpec<Invoice> = {
  ...NEWEST_FIRST,
  where: [["hasFailure", "==", true]],
};

export function buildFilterQuery(filter: InvoiceFilter, today: string): QuerySpec<Invoice> {
  switch (filter) {
    case "all":
      return NEWEST_FIRST;
    case "unpaid":
      return { ...NEWEST_FIRST, ...UNPAID_INVOICES_QUERY };
    case "overdue":
      return {
        collection: INVOICES,
        where: [...UNPAID_INVOICES_QUERY.where, ["dueDate", "<", today]],
        orderBy: ["dueDate", "asc"],
      };
    case "paid":
    case "credited":
      return {
        ...NEWEST_FIRST,
        where: [
          ["kind", "==", "invoice"],
          ["state", "==", filter],
        ],
      };
    case "creditNotes":
      return { ...NEWEST_FIRST, where: [["kind", "==", "creditNote"]] };
    case "failed":
      return FAILED_INVOICES_QUERY;
  }
}

export function buildSearchQuery(searchTerm: string): QuerySpec<Invoice> {
  return { ...NEWEST_FIRST, where: [["searchTerms", "array-contains", searchTerm]] };
}

export function buildOrderQuery(orderId: string): QuerySpec<Invoice> {
  return { ...NEWEST_FIRST, where: [["orderId", "==", orderId]] };
}
