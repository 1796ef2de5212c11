import type { QuerySpec } from "../common/query";
import { type Invoice, UNPAID_INVOICES_QUERY } from "../invoices/invoice";

/** Returns the query of the unpaid invoices that fell due before `today`, oldest first. */
export function getOverdueInvoicesQuery(today: string): QuerySpec<Invoice> {
  return {
    ...UNPAID_INVOICES_QUERY,
    where: [...UNPAID_INVOICES_QUERY.where, ["dueDate", "<", today]],
    orderBy: ["dueDate", "asc"],
  };
}
