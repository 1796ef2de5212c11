import { type InvoicingStatus } from "@bielora/core/invoices/contract";

import { useRequest } from "../../../hooks/useRequest";
import { type RemoteData } from "../../../hooks/useSubscription";
import { callOperation } from "../../../services/callOperation";

export function useInvoicingStatus(isEnabled = true): RemoteData<InvoicingStatus> {
  return useRequest(isEnabled ? "invoicingStatus" : null, () =>
    callOperation("invoices", "getInvoicingStatus", null),
  );
}
