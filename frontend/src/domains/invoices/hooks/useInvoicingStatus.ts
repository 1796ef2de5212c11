import { type InvoicingStatus } from "@bielora/core/invoices/contract";

import { useRequest } from "../../../hooks/useRequest";
import { type RemoteData } from "../../../hooks/useSubscription";
import { callOperation } from "../../../services/callOperation";

export function useInvoicingStatus(): RemoteData<InvoicingStatus> {
  return useRequest("invoicingStatus", () => callOperation("invoices", "getInvoicingStatus", null));
}
