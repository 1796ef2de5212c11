import { getAggregateFromServer, sum } from "firebase/firestore";

import { buildQuery } from "../../../services/firestore";
import { requireActiveSession } from "../../../store/session";
import { buildFilterQuery } from "../../invoices/services/invoiceQueries";

/** Sums on the server what is still owed on the invoices that fell due before `today`. */
export async function sumOverdueAmount(today: string): Promise<number> {
  const query = buildQuery(requireActiveSession().company.id, buildFilterQuery("overdue", today));
  const snapshot = await getAggregateFromServer(query, {
    totalCents: sum("totalCents"),
    creditedCents: sum("creditedCents"),
  });
  const { totalCents, creditedCents } = snapshot.data();
  return totalCents - creditedCents;
}
