import { SALES_MONTHS, type SalesMonth } from "@bielora/core/reports/revenue";
import { MAX_REPORT_YEARS } from "@bielora/core/reports/salesReport";

import { usePagedQuery } from "../../../hooks/usePagedQuery";
import type { RemoteData } from "../../../hooks/useSubscription";

/** Listens to one document per month, from `firstMonth` until today. */
export function useSalesMonths(firstMonth: string): RemoteData<SalesMonth[]> {
  return usePagedQuery(
    { collection: SALES_MONTHS, where: [["month", ">=", firstMonth]] },
    MAX_REPORT_YEARS * 12,
  );
}
